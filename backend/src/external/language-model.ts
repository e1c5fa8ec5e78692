import { text } from '@shift/domain/api/fields';
import { z } from 'zod';
import { askServer } from './ask-server';

const TIMEOUT_MS = 30_000;
const MAX_TOKENS = 600;

export interface ChatMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

const choice = z.object({ message: z.object({ content: text(10_000).min(1) }) });
const completion = z.object({ choices: z.tuple([choice], z.unknown()) });

/** A server that holds a single model, as llama.cpp does, needs no `model`. */
export async function completeChat(
  baseUrl: string,
  model: string | undefined,
  messages: ChatMessage[],
): Promise<string> {
  const { choices } = await askServer(`${baseUrl}/v1/chat/completions`, {
    body: { model, messages, max_tokens: MAX_TOKENS, temperature: 0.2 },
    answer: completion,
    timeoutMs: TIMEOUT_MS,
  });
  return choices[0].message.content;
}
