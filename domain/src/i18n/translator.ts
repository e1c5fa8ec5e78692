import { I18n } from 'i18n-js';
import { de, en, es, fr, it, pl, pt_PT, ro, tr } from 'make-plural';
import type { Language } from '../languages';
import { LOCALES } from './locales';

/** The dotted path of every text in a locale file. A group of plural forms counts as one text. */
export type MessageKey<Messages> = {
  [Key in keyof Messages & string]: Messages[Key] extends string | { one: string; other: string }
    ? Key
    : `${Key}.${MessageKey<Messages[Key]>}`;
}[keyof Messages & string];

export type MessageValues = Record<string, string | number>;

export interface Translator<Messages> {
  (key: MessageKey<Messages>, values?: MessageValues): string;
  /** For keys that are made from what a server sent, such as an error code. */
  has: (key: string) => key is MessageKey<Messages>;
}

const PLURAL_RULES: Record<Language, (count: number) => string> = {
  de,
  en,
  pt: pt_PT,
  es,
  tr,
  pl,
  ro,
  it,
  fr,
};
const PLACEHOLDER = /%\{(\w+)\}/g;

export function createTranslator<Messages extends object>(
  language: Language,
  messages: Messages,
): Translator<Messages> {
  const i18n = new I18n({}, { locale: language });
  // The constructor would copy every text.
  i18n.translations = { [language]: messages };
  const numbers = new Intl.NumberFormat(LOCALES[language], { useGrouping: false });

  i18n.pluralization.register(language, (_, count) => [PLURAL_RULES[language](count), 'other']);
  // One pass, so that a user's text that looks like a placeholder stays text.
  i18n.interpolate = (_, message, values) =>
    message.replace(PLACEHOLDER, (placeholder, name: string) => {
      const value: unknown = values[name];
      return typeof value === 'number' ? numbers.format(value) : String(value ?? placeholder);
    });

  return Object.assign((key: MessageKey<Messages>, values?: MessageValues) => i18n.t(key, values), {
    has: (key: string): key is MessageKey<Messages> => i18n.get(key) !== undefined,
  });
}
