import type { ImportOptions, ImportPreview } from '@shift/domain/api/stock-files';
import type { Cell } from '@shift/domain/stock-files/cells';
import { LEGACY_ENCODINGS } from '@shift/domain/stock-files/limits';
import { likeliestTable } from '@shift/domain/stock-files/table';
import { encodingOf, readText, requireFewEnoughCells } from './read-text';
import { emptyFile, unreadableFile } from './refusals';
import { recognise } from './vocabulary';

export interface Source extends Pick<ImportPreview, 'sheet' | 'sheets' | 'encoding'> {
  rows: Cell[][];
}

const ZIP_SIGNATURE = 'PK\u0003\u0004';

export function sourceOfText(text: string): Source {
  return { rows: readText(text), sheet: '', sheets: [], encoding: null };
}

/** Goes by the content, since phones hand files over under any name and type. Each reader loads on first use. */
export async function sourceOfFile(content: Buffer, options: ImportOptions): Promise<Source> {
  if (content.toString('latin1', 0, ZIP_SIGNATURE.length) === ZIP_SIGNATURE) {
    const { readWorkbook } = await import('./read-workbook');
    const sheets = (await readWorkbook(content)).filter(({ rows }) => rows.length > 0);
    const sheet = options.sheet
      ? sheets.find(({ name }) => name === options.sheet)
      : likeliestTable(sheets, recognise);
    if (!sheet) throw emptyFile();
    return { rows: sheet.rows, sheet: sheet.name, sheets: sheets.map(({ name }) => name), encoding: null };
  }
  requireFewEnoughCells(content);
  const encoding = options.encoding ?? (await encodingOf(content));
  if (encoding === null) throw unreadableFile();
  const { default: iconv } = await import('iconv-lite');
  return {
    ...sourceOfText(iconv.decode(content, encoding)),
    encoding: LEGACY_ENCODINGS.find((legacy) => legacy === encoding.toLowerCase()) ?? null,
  };
}
