import { createTranslator, type Translator } from '@shift/domain/i18n/translator';
import { LANGUAGES, type Language } from '@shift/domain/languages';
import de from '../../../frontend/locales/de.json' with { type: 'json' };
import en from '../../../frontend/locales/en.json' with { type: 'json' };
import es from '../../../frontend/locales/es.json' with { type: 'json' };
import fr from '../../../frontend/locales/fr.json' with { type: 'json' };
import it from '../../../frontend/locales/it.json' with { type: 'json' };
import pl from '../../../frontend/locales/pl.json' with { type: 'json' };
import pt from '../../../frontend/locales/pt.json' with { type: 'json' };
import ro from '../../../frontend/locales/ro.json' with { type: 'json' };
import tr from '../../../frontend/locales/tr.json' with { type: 'json' };

export type Texts = Translator<typeof en>;

const MESSAGES: Record<Language, object> = { de, en, pt, es, tr, pl, ro, it, fr };

const translators = Object.fromEntries(
  LANGUAGES.map((language) => [language, createTranslator(language, MESSAGES[language] as typeof en)]),
) as Record<Language, Texts>;

/** The app's own locale files, for what the server writes: exports, the assistant's answers and the demo. */
export function textsIn(language: Language): Texts {
  return translators[language];
}
