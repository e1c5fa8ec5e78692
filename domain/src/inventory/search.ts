/** Letters that do not decompose into a base letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = { ı: 'i', ß: 'ss', ł: 'l', ø: 'o', đ: 'd', æ: 'ae', œ: 'oe' };

/** Text without case, accents and spare spaces. */
export function fold(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ıßłøđæœ]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim();
}

/** A 12-digit UPC and the same code with a leading 0 name the same product. */
export function barcodeKey(barcode: string): string {
  return fold(barcode)
    .replace(/ /g, '')
    .replace(/^0+(?=.)/, '');
}

export interface Searchable {
  name: string;
  barcode: string | null;
}

const MIN_BARCODE_QUERY = 4;

// Folding thousands of names on every key would be felt on a cheap phone.
const foldedNames = new WeakMap<Searchable, string>();

function foldedName(item: Searchable): string {
  const name = foldedNames.get(item) ?? fold(item.name);
  foldedNames.set(item, name);
  return name;
}

/** The items whose name holds every word of the query, or whose barcode starts with it. */
export function searchItems<Item extends Searchable>(items: readonly Item[], query: string): Item[] {
  const words = fold(query).split(' ');
  const code = query.trim().length >= MIN_BARCODE_QUERY ? barcodeKey(query) : null;
  return items.filter(
    (item) =>
      words.every((word) => foldedName(item).includes(word)) ||
      (code !== null && item.barcode !== null && barcodeKey(item.barcode).startsWith(code)),
  );
}

/** Orders names as a dictionary of that language does, with "Cola 2 l" before "Cola 10 l". */
export function byName(language: string): (a: { name: string }, b: { name: string }) => number {
  const collator = new Intl.Collator(language, { numeric: true });
  return (a, b) => collator.compare(a.name, b.name);
}
