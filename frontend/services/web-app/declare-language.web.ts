import type { Language } from '@shift/domain/languages';

/** Screen readers choose their voice by it, and browsers stop offering a translation. */
export function declareLanguage(language: Language): void {
  document.documentElement.lang = language;
}
