import { CHAT_LIMITS, SUGGESTIONS } from '@shift/domain/assistant/chat';
import { useState } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { SearchBar } from '@/components/ui/SearchBar';
import { Inline, Stack } from '@/components/ui/Stack';
import type { Chat } from '@/hooks/assistant';
import { useT } from '@/hooks/i18n';
import { useIsWide } from '@/hooks/layout';

export function Composer({ asking }: Pick<Chat, 'asking'>) {
  const t = useT();
  const isWide = useIsWide();
  const [draft, setDraft] = useState('');
  const canSend = draft.trim() !== '' && !asking.isPending;

  async function send(): Promise<void> {
    if (!canSend) return;
    setDraft('');
    const wasAnswered = await asking.run(draft.trim());
    if (!wasAnswered) setDraft((typedSince) => typedSince || draft);
  }

  const suggestions = SUGGESTIONS.map((name) => t(`assistant.suggestions.${name}`)).map((question) => (
    <Chip
      key={question}
      label={question}
      disabled={asking.isPending}
      onPress={() => void asking.run(question)}
    />
  ));

  return (
    <>
      {asking.errorMessage ? <Banner tone="danger" text={asking.errorMessage} /> : null}
      {isWide ? <Inline wrap>{suggestions}</Inline> : <ChipRow bleed>{suggestions}</ChipRow>}
      <Inline>
        <Stack grow>
          <SearchBar
            icon="chat-outline"
            placeholder={t('assistant.question')}
            value={draft}
            onChangeText={setDraft}
            maxLength={CHAT_LIMITS.questionLength}
            autoCorrect
            enterKeyHint="send"
            blurOnSubmit={false}
            onSubmitEditing={() => void send()}
          />
        </Stack>
        <IconButton tinted icon="send" label={t('assistant.send')} disabled={!canSend} onPress={send} />
      </Inline>
    </>
  );
}
