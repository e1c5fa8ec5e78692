import { LANGUAGE_NAMES } from '@shift/domain/i18n/locales';
import { LANGUAGES } from '@shift/domain/languages';

export const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));
