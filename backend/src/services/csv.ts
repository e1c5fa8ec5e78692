import type { Readable } from 'node:stream';
import { setImmediate as letOthersIn } from 'node:timers/promises';
import type { Language } from '@shift/domain/languages';
import { stringify } from 'csv-stringify/sync';

export interface Download {
  name: string;
  type: string;
  content: string | Uint8Array | Readable;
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
 * Lines that open correctly in the Excel of the language: all but English take a decimal comma and
 * semicolons. Text that looks like a formula gets a leading apostrophe, and so stays text.
 */
export function csvLines(language: Language, rows: Cell[][]): string {
  const [delimiter, decimalMark] = language === 'en' ? [',', '.'] : [';', ','];
  const numberCell = (digits: string) => ({
    value: digits.replace('.', decimalMark),
    escape_formulas: false,
  });
  return stringify(rows, {
    delimiter,
    record_delimiter: 'windows',
    quoted_match: /[\r\n]/,
    escape_formulas: true,
    cast: {
      number: (value) => numberCell(String(value)),
      object: ({ value, decimals }) => numberCell(Number(value).toFixed(Number(decimals))),
    },
  });
}

/** Without it, Excel does not read the file as UTF-8. */
export const BYTE_ORDER_MARK = '\uFEFF';

function csvFile(name: string, lines: string): Download {
  return { name: `${name}.csv`, type: 'text/csv; charset=utf-8', content: BYTE_ORDER_MARK + lines };
}

export function csvDownload(name: string, language: Language, rows: Cell[][]): Download {
  return csvFile(name, csvLines(language, rows));
}

/** The same for a file of many parts, between which the server answers other calls. */
export async function longCsvDownload(
  name: string,
  language: Language,
  parts: Iterable<Cell[][]>,
): Promise<Download> {
  let lines = '';
  for (const rows of parts) {
    lines += csvLines(language, rows);
    await letOthersIn();
  }
  return csvFile(name, lines);
}
