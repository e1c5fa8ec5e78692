import { textOf, type Cell } from './cells';

export const DECIMAL_MARKS = ['.', ','] as const;
export type DecimalMark = (typeof DECIMAL_MARKS)[number];

export interface SpelledNumber {
  /** The value under each decimal mark with which the text is a well-formed number. */
  readings: Partial<Record<DecimalMark, number>>;
  /** The word after the digits, as in `5 kg`. */
  unit: string;
}

const SPELLINGS: Record<DecimalMark, RegExp> = {
  '.': /^(\d*|[1-9]\d{0,2}([, '’])\d{3}(?:\2\d{3})*)(?:\.(\d*))?$/,
  ',': /^(\d*|[1-9]\d{0,2}([. '’])\d{3}(?:\2\d{3})*)(?:,(\d*))?$/,
};

const PARTS = /^([+-]?) ?([.,]?\d(?:[\d., '’]*\d)?)(?:[.,][-–]*)?(e[+-]?\d+)? ?(\p{L}[\p{L}. ]*)?$/iu;
const MAX_LENGTH = 60;

/** Null for what is no number under either mark. */
export function spelledNumber(cell: Cell | undefined): SpelledNumber | null {
  if (typeof cell === 'number' || /^\d+$/.test(cell ?? ''))
    return { readings: { '.': Number(cell), ',': Number(cell) }, unit: '' };
  const text = textOf(cell)
    .replace('−', '-')
    .replace(/€|euros?|eur/i, '')
    .trim();
  const parts = text.length <= MAX_LENGTH && PARTS.exec(text);
  if (!parts) return null;

  const [, sign, digits = '', exponent = '', unit = ''] = parts;
  const readings: SpelledNumber['readings'] = {};
  for (const mark of DECIMAL_MARKS) {
    const [, whole, , decimals = ''] = SPELLINGS[mark].exec(digits) ?? [];
    if (whole !== undefined)
      readings[mark] = Number(`${sign}0${whole.replace(/\D/g, '')}.${decimals}0${exponent}`) + 0;
  }
  return Object.keys(readings).length > 0 ? { readings, unit } : null;
}

export function isNumber(cell: Cell | undefined): boolean {
  return spelledNumber(cell)?.unit === '';
}

/** The mark that the numbers give away, such as the comma by `13,75`. Null if none does, or if they disagree. */
export function decimalMarkOf(numbers: readonly (SpelledNumber | null)[]): DecimalMark | null {
  const [mark, other] = DECIMAL_MARKS.filter((each) =>
    numbers.every((number) => number === null || number.readings[each] !== undefined),
  );
  return mark && !other ? mark : null;
}

/** Null for a number like `1.375` while the mark is unknown. */
export function valueOf({ readings }: SpelledNumber, mark: DecimalMark | null): number | null {
  const [value, other] = new Set(Object.values(readings));
  return (other === undefined ? value : mark && readings[mark]) ?? null;
}
