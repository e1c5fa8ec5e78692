import type { Language } from '@shift/domain/languages';
import { stringify } from 'csv-stringify/sync';

export interface Download {
  name: string;
  type: string;
  content: string | Uint8Array;
}

/** A number that is written with a fixed count of decimals, as money and hours are. */
export interface FixedNumber {
  value: number;
  decimals: number;
}

export type Cell = string | number | FixedNumber | null;

export const euros = (cents: number | null): Cell =>
  cents === null ? null : { value: cents / 100, decimals: 2 };

/**
 * A file that opens correctly in the Excel of the language: all but English take a decimal comma and
 * semicolons. Text that looks like a formula gets a leading apostrophe, and so stays text.
 */
export function csvDownload(name: string, language: Language, rows: Cell[][]): Download {
  const [delimiter, decimalMark] = language === 'en' ? [',', '.'] : [';', ','];
  const numberCell = (digits: string) => ({
    value: digits.replace('.', decimalMark),
    escape_formulas: false,
  });
  const content = stringify(rows, {
    bom: true,
    delimiter,
    record_delimiter: 'windows',
    quoted_match: /[\r\n]/,
    escape_formulas: true,
    cast: {
      number: (value) => numberCell(String(value)),
      object: ({ value, decimals }) => numberCell(Number(value).toFixed(Number(decimals))),
    },
  });
  return { name: `${name}.csv`, type: 'text/csv; charset=utf-8', content };
}
