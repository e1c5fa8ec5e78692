import { nameKey } from '@shift/domain/inventory/search';
import { UNITS, type KnownUnit } from '@shift/domain/inventory/units';
import { LANGUAGES, type Language } from '@shift/domain/languages';
import { createColumnRecogniser } from '@shift/domain/stock-files/columns';
import type { Vocabulary } from '@shift/domain/stock-files/plan';
import { textsIn } from '../texts';

const SHORT_AND_LONG_UNITS: Partial<Record<KnownUnit, string[]>> = {
  piece: ['pc', 'pcs', 'each', 'st', 'stk', 'szt', 'buc', 'pz'],
  kg: ['kilo', 'kilogram', 'kilogramm'],
  g: ['gr', 'gram', 'gramm'],
  l: ['lt', 'ltr', 'liter', 'litre', 'litres', 'litro'],
  bottle: ['btl', 'fl'],
};

export const recognise = createColumnRecogniser((field) =>
  LANGUAGES.map((language) => textsIn(language)(`stockFiles.fields.${field}`)),
);

function unitWordsIn(language: Language): [string, KnownUnit][] {
  return UNITS.flatMap((unit) => {
    const plurals = [1, 2, 5].map((count) => textsIn(language)(`units.${unit}`, { count }));
    return [unit, ...plurals, ...(SHORT_AND_LONG_UNITS[unit] ?? [])].map((word): [string, KnownUnit] => [
      nameKey(word),
      unit,
    ]);
  });
}

const UNIT_WORDS = LANGUAGES.flatMap(unitWordsIn);

/** Knows all nine languages. Where a word is two units, the importer's language decides. */
export function vocabularyFor(language: Language): Vocabulary {
  const units = new Map([...UNIT_WORDS, ...unitWordsIn(language)]);
  return { recognise, unitOf: (text) => units.get(nameKey(text).replace(/\.$/, '')) ?? text };
}
