export const CHAT_ROLES = ['user', 'assistant'] as const;

export const CHAT_LIMITS = {
  questionLength: 500,
  answerLength: 8000,
  messagesKept: 100,
  modelTimeoutMs: 30_000,
} as const;

/** The questions that the chat offers. Their texts are `assistant.suggestions.*`. */
export const SUGGESTIONS = ['nextShift', 'nextWeek', 'hours', 'daysOff', 'requests', 'tips'] as const;
