import type { Language } from '../languages';

/** The European variant of each language: day before month, a 24-hour clock. */
export const LOCALES: Record<Language, string> = {
  de: 'de-DE',
  en: 'en-GB',
  pt: 'pt-PT',
  es: 'es-ES',
  tr: 'tr-TR',
  pl: 'pl-PL',
  ro: 'ro-RO',
  it: 'it-IT',
  fr: 'fr-FR',
};

export const LANGUAGE_NAMES: Record<Language, string> = {
  de: 'Deutsch',
  en: 'English',
  pt: 'Português',
  es: 'Español',
  tr: 'Türkçe',
  pl: 'Polski',
  ro: 'Română',
  it: 'Italiano',
  fr: 'Français',
};

/** Yesterday, today and tomorrow, because Hermes has no `Intl.RelativeTimeFormat`. */
export const NEAR_DAYS: Record<Language, readonly [string, string, string]> = {
  de: ['gestern', 'heute', 'morgen'],
  en: ['yesterday', 'today', 'tomorrow'],
  pt: ['ontem', 'hoje', 'amanhã'],
  es: ['ayer', 'hoy', 'mañana'],
  tr: ['dün', 'bugün', 'yarın'],
  pl: ['wczoraj', 'dzisiaj', 'jutro'],
  ro: ['ieri', 'azi', 'mâine'],
  it: ['ieri', 'oggi', 'domani'],
  fr: ['hier', 'aujourd’hui', 'demain'],
};

export function durationUnits(language: Language): { hour: string; minute: string } {
  return language === 'tr' ? { hour: 'sa', minute: 'dk' } : { hour: 'h', minute: 'min' };
}
