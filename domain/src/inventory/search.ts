import { byName, createMatcher, fold } from '../i18n/search';
import type { Language } from '../languages';
import { remembered } from '../remembered';

/** Two names with the same key are the same name: case, accents and spare spaces do not count. */
export function nameKey(name: string): string {
  return fold(name).replace(/\s+/g, ' ').trim();
}

/** A 12-digit UPC and the same code with a leading 0 name the same product. */
export function barcodeKey(barcode: string): string {
  return nameKey(barcode)
    .replace(/ /g, '')
    .replace(/^0+(?=.)/, '');
}

export interface Searchable {
  name: string;
  barcode: string | null;
}

const MIN_BARCODE_QUERY = 4;

// Folding thousands of names on every key would be felt on a cheap phone.
const keysOf = remembered(({ name, barcode }: Searchable) => ({
  name: nameKey(name),
  barcode: barcode && barcodeKey(barcode),
}));

/** The items whose name holds every word of the query, or whose barcode starts with it. */
export function searchItems<Item extends Searchable>(items: readonly Item[], query: string): Item[] {
  const matchesName = createMatcher(query);
  const code = query.trim().length >= MIN_BARCODE_QUERY ? barcodeKey(query) : null;
  return items.filter((item) => {
    const keys = keysOf(item);
    return matchesName(keys.name) || (code !== null && keys.barcode?.startsWith(code));
  });
}

export function findByName<Item extends Searchable>(items: readonly Item[], name: string): Item | undefined {
  const key = nameKey(name);
  return items.find((item) => keysOf(item).name === key);
}

/** Sorts by name again and again. Collating is slow on phones, so it is repeated only when a new name turns up. */
export function createNameSorter(
  language: Language,
): <Named extends { name: string }>(rows: readonly Named[]) => Named[] {
  let ranks = new Map<string, number>();
  return (rows) => {
    if (!rows.every(({ name }) => ranks.has(name))) {
      ranks = new Map([...rows].sort(byName(language)).map(({ name }, rank) => [name, rank]));
    }
    return [...rows].sort((a, b) => (ranks.get(a.name) ?? 0) - (ranks.get(b.name) ?? 0));
  };
}
