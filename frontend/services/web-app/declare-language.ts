import type { Language } from '@shift/domain/languages';

/** Only a web page has a language to declare. */
export function declareLanguage(_language: Language): void {}
