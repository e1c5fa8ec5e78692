import { text } from '@shift/domain/api/fields';
import { CHAT_LIMITS } from '@shift/domain/assistant/chat';
import { z } from 'zod';
import { fetchJson } from './fetch-json';

const MAX_TOKENS = 800;

const choice = z.object({ message: z.object({ content: text(CHAT_LIMITS.answerLength).min(1) }) });
const completion = z.object({ choices: z.tuple([choice], z.unknown()) });

export async function askModel(baseUrl: string, instructions: string, question: string): Promise<string> {
  const { choices } = await fetchJson(`${baseUrl}/v1/chat/completions`, completion, {
    timeoutMs: CHAT_LIMITS.modelTimeoutMs,
    body: {
      messages: [
        { role: 'system', content: instructions },
        { role: 'user', content: question },
      ],
      max_tokens: MAX_TOKENS,
      temperature: 0,
    },
  });
  return choices[0].message.content;
}
