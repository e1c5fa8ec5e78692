import {
  createTranslator,
  type MessageKey,
  type MessageValues,
  type Translator,
} from '@shift/domain/i18n/translator';
import { LANGUAGES, type Language } from '@shift/domain/languages';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import type english from '@/locales/en.json';

type Messages = typeof english;
export type TextKey = MessageKey<Messages>;
export type Translate = Translator<Messages>;

const STORAGE_KEY = 'language';

const LOCALE_FILES: Record<Language, () => Promise<{ default: object }>> = {
  de: () => import('@/locales/de.json'),
  en: () => import('@/locales/en.json'),
  pt: () => import('@/locales/pt.json'),
  es: () => import('@/locales/es.json'),
  tr: () => import('@/locales/tr.json'),
  pl: () => import('@/locales/pl.json'),
  ro: () => import('@/locales/ro.json'),
  it: () => import('@/locales/it.json'),
  fr: () => import('@/locales/fr.json'),
};

export const useI18n = create<{ language: Language; t: Translate }>(() => ({
  language: 'en',
  t: createTranslator('en', {} as Messages),
}));

/** For code outside React. Components take `useT()`, which follows a change of language. */
export function t(key: TextKey, values?: MessageValues): string {
  return useI18n.getState().t(key, values);
}

export function currentLanguage(): Language {
  return useI18n.getState().language;
}

/** For a text in another language than the app's, such as an order to a supplier. */
export async function loadTranslator(language: Language): Promise<Translate> {
  return createTranslator(language, (await LOCALE_FILES[language]()).default as Messages);
}

async function load(language: Language): Promise<void> {
  useI18n.setState({ language, t: await loadTranslator(language) });
}

export async function setLanguage(language: Language): Promise<void> {
  await load(language);
  await AsyncStorage.setItem(STORAGE_KEY, language);
}

/** The language chosen on this device, else the first of the device's that the app speaks. */
export async function restoreLanguage(): Promise<void> {
  const wishes = [
    await AsyncStorage.getItem(STORAGE_KEY),
    ...getLocales().map((locale) => locale.languageCode),
  ];
  await load(
    wishes.find((wish): wish is Language => LANGUAGES.some((language) => language === wish)) ?? 'en',
  );
}
