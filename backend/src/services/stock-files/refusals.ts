import type { ImportProblem } from '@shift/domain/stock-files/fields';
import { IMPORT_LIMITS } from '@shift/domain/stock-files/limits';
import { Refusal } from '../refusal';
import { textsIn } from '../texts';

export const unreadableFile = (): Refusal =>
  new Refusal(
    422,
    'import_unreadable',
    'This is no readable CSV, TSV or XLSX file. Save it as one of these.',
  );

export const emptyFile = (): Refusal => new Refusal(422, 'import_empty', 'The file has no rows with items.');

export const openQuote = (row: number): Refusal =>
  new Refusal(422, 'import_open_quote', `Row ${row}: a quotation mark is not closed.`, { row });

export function oversizedFile(): Refusal {
  const { rows, columns, unpackedBytes } = IMPORT_LIMITS;
  const megabytes = unpackedBytes / 1024 ** 2;
  const message = `A file may have ${rows} rows and ${columns} columns, and unpack to ${megabytes} MB.`;
  return new Refusal(413, 'import_too_large', message, { rows, columns, megabytes });
}

export function refusalOf({ code, ...details }: ImportProblem): Refusal {
  return new Refusal(422, code, textsIn('en')(`errors.${code}`, details), details);
}
