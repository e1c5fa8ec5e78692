import { z } from 'zod';
import { CHAT_LIMITS, CHAT_ROLES } from '../assistant/chat';
import type { Endpoints } from './endpoint';
import { language, text } from './fields';

const message = z.object({
  id: z.string(),
  role: z.enum(CHAT_ROLES),
  text: z.string(),
  createdAt: z.string(),
});
export type AssistantMessage = z.output<typeof message>;

export const assistantEndpoints = {
  'GET /assistant/messages': { summary: "The caller's own chat, oldest first", answer: z.array(message) },
  'POST /assistant': {
    summary: "Ask about your own shifts and requests. The answer is in `language`, or else in the account's",
    body: z.object({ question: text(CHAT_LIMITS.questionLength).min(1), language: language.optional() }),
    answer: message,
  },
} satisfies Endpoints;
