import { add, MAX_QUANTITY, packsToUnits, QUANTITY_DECIMALS, sum } from './quantity';

// A field of the keypad holds a sum as it was typed, such as "12+24.5". Its decimal mark is always a point.

export const DIGIT_KEYS = ['0', '1', '2', '3', '4', '5', '6', '7', '8', '9'] as const;
export type CountKey = (typeof DIGIT_KEYS)[number] | '.' | '+' | 'backspace';

const MAX_TERMS = 12;

export interface CountEntry {
  packs: string;
  loose: string;
}

export const EMPTY_ENTRY: CountEntry = { packs: '', loose: '' };

function totalOf(field: string): number {
  return sum(field.split('+').map(Number));
}

/** The field after a key. A key that would make no number, or too large a one, does nothing. */
export function press(field: string, key: CountKey): string {
  if (key === 'backspace') return field.slice(0, -1);
  const terms = field.split('+');
  const term = terms[terms.length - 1] ?? '';
  const decimals = term.split('.')[1];
  if (key === '+') return term === '' || terms.length >= MAX_TERMS ? field : `${field}+`;
  if (key === '.') return decimals === undefined ? `${field}${term === '' ? '0' : ''}.` : field;
  if (decimals?.length === QUANTITY_DECIMALS) return field;
  const typed = (term === '0' ? field.slice(0, -1) : field) + key;
  return totalOf(typed) <= MAX_QUANTITY ? typed : field;
}

/** Packs and loose units together. Null while nothing is typed, which is not the same as 0. */
export function entryTotal({ packs, loose }: CountEntry, packSize: number | null): number | null {
  if (packs === '' && loose === '') return null;
  return add(packsToUnits(totalOf(packs), packSize ?? 0), totalOf(loose));
}

/** The field for text from a keyboard. What the keypad has no key for is dropped. */
export function fieldFrom(text: string): string {
  const isKey = (character: string): character is CountKey => /[\d.+]/.test(character);
  return [...text.replace(/,/g, '.')].filter(isKey).reduce(press, '');
}
