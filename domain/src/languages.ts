export const LANGUAGES = ['de', 'en', 'pt', 'es', 'tr', 'pl', 'ro', 'it', 'fr'] as const;

export type Language = (typeof LANGUAGES)[number];
