import type { AssistantMessage } from '@shift/domain/api/assistant';
import { CHAT_LIMITS } from '@shift/domain/assistant/chat';
import { useState } from 'react';
import { defineResource } from '@/services/cache/resource';
import { api } from '@/services/client';
import { useLanguage } from './i18n';
import { useAction, type Action } from './use-action';
import { useResource, type ResourceState } from './use-resource';

/** The server gives up on a model first, so that a slow one does not look like a lost connection. */
const TIMEOUT_MS = CHAT_LIMITS.modelTimeoutMs + 10_000;

const messages = defineResource('GET /assistant/messages', { refreshOn: [] });

export interface Chat {
  history: ResourceState<AssistantMessage[]>;
  /** The question that was sent, until it is part of the history. */
  openQuestion: string | undefined;
  asking: Action<[question: string]>;
}

export function useChat(): Chat {
  const language = useLanguage();
  const history = useResource(messages);
  const lastId = history.data?.at(-1)?.id;
  const [sent, setSent] = useState<{ question: string; afterId: string | undefined }>();

  const asking = useAction(
    async (question: string) => {
      setSent({ question, afterId: lastId });
      await api('POST /assistant', { body: { question, language } }, { timeoutMs: TIMEOUT_MS });
      await history.refetch();
    },
    { showsErrorInline: true },
  );

  return {
    history,
    asking,
    openQuestion: asking.isPending && sent?.afterId === lastId ? sent?.question : undefined,
  };
}
