import { fold } from '../i18n/search';
import { textOf, type Cell } from './cells';
import { COLUMN_WORDS, TOTAL_WORDS } from './column-words';
import { IMPORT_FIELDS, type ImportField, type Mapping } from './fields';

interface Meaning {
  field: ImportField;
  /** The lower, the surer. */
  rank: number;
}

/** Finds the fields in a row of column titles. */
export type ColumnRecogniser = (titles: readonly Cell[]) => Mapping;

const MAX_TITLE_LENGTH = 80;
const REMARKS = /\(.*?\)|\[.*?\]|\b((in )?euro?|net|netto|ht)\b|\bin €/g;

/** `Units_In_Stock` and `unitsInStock` come to the same, and so do `Stückzahl` and `Stueckzahl`. */
export function titleKey(title: Cell | undefined): string {
  return fold(textOf(title).slice(0, MAX_TITLE_LENGTH))
    .replace(REMARKS, '')
    .replace(/[^\p{L}\d#]/gu, '')
    .replace(/([aou])e/g, '$1');
}

const TOTAL_KEYS = new Set(TOTAL_WORDS.split(', ').map(titleKey));

export function isTotalWord(cell: Cell | undefined): boolean {
  return TOTAL_KEYS.has(titleKey(cell));
}

/** `ownTitles` are those that the app's export writes, in every language. */
export function createColumnRecogniser(
  ownTitles: (field: ImportField) => string[] = () => [],
): ColumnRecogniser {
  const meanings = new Map<string, Meaning>();
  for (const field of IMPORT_FIELDS) {
    for (const words of Object.values(COLUMN_WORDS)) {
      words[field].split(', ').forEach((word, rank) => {
        if (!meanings.has(titleKey(word))) meanings.set(titleKey(word), { field, rank });
      });
    }
  }
  for (const field of IMPORT_FIELDS) {
    for (const key of ownTitles(field).map(titleKey)) {
      if (meanings.get(key)?.field !== field) meanings.set(key, { field, rank: 0 });
    }
  }

  return (titles) => {
    const found = titles.flatMap((title, column) => {
      const meaning = meanings.get(titleKey(title));
      return meaning ? [{ ...meaning, column }] : [];
    });
    const surestLast = found.sort((a, b) => b.rank - a.rank || b.column - a.column);
    return Object.fromEntries(surestLast.map(({ field, column }) => [field, column]));
  };
}
