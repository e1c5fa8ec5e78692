import type { Cell, Sheet } from '@shift/domain/stock-files/cells';
import { IMPORT_LIMITS } from '@shift/domain/stock-files/limits';
import { sumBy } from '@shift/domain/sum-by';
import { Unzip, UnzipInflate, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import { Refusal } from '../refusal';
import { oversizedFile, unreadableFile } from './refusals';

/** Deflate expands about a thousandfold at most, so one step overshoots the limit by 16 MB or less. */
const STEP_BYTES = 16 * 1024;
const ADDRESS = /<(?:\w+:)?(?:row|c)\s[^<>]*?\br\s*=\s*["']([^"'<>\d]*)([^"'<>]*)["'][^<>]*?(\/?)>/g;
const EXCEL_ROWS = 1_048_576;

/** Counts the bytes that really come out, since the sizes that an archive declares can be wrong. */
function unpack(archive: Buffer): Record<string, Buffer> {
  const parts = new Map<string, Uint8Array[]>();
  let unpackedBytes = 0;
  const unzip = new Unzip((part) => {
    if (!/\.(xml|rels)$/.test(part.name)) return;
    const chunks: Uint8Array[] = [];
    parts.set(part.name, chunks);
    part.ondata = (error, chunk) => {
      if (error) throw error;
      unpackedBytes += chunk.length;
      chunks.push(chunk);
    };
    part.start();
  });
  unzip.register(UnzipInflate);
  for (let start = 0; start < archive.length; start += STEP_BYTES) {
    unzip.push(archive.subarray(start, start + STEP_BYTES), start + STEP_BYTES >= archive.length);
    if (unpackedBytes > IMPORT_LIMITS.unpackedBytes) throw oversizedFile();
  }
  return Object.fromEntries([...parts].map(([name, chunks]) => [name, Buffer.concat(chunks)]));
}

/** The reader fills in every cell up to the farthest value, so one stray value in a far corner would take gigabytes. */
function cellsSpannedBy(xml: Buffer): number {
  let [rows, columns, lastRow] = [0, 0, 0];
  for (const [, letters = '', digits, isEmpty] of xml.toString().matchAll(ADDRESS)) {
    const row = Number(digits);
    if (!(row <= EXCEL_ROWS)) return Infinity;
    lastRow = Math.max(lastRow, row);
    if (isEmpty || !letters) continue;
    rows = Math.max(rows, row);
    columns = Math.max(
      columns,
      [...letters].reduce((index, letter) => index * 26 + letter.charCodeAt(0) - 64, 0),
    );
  }
  return Math.max(rows * columns, lastRow);
}

function toCell(value: unknown): Cell {
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  return typeof value === 'number' ? value : String(value ?? '');
}

export async function readWorkbook(archive: Buffer): Promise<Sheet[]> {
  try {
    const parts = unpack(archive);
    const worksheets = Object.values(parts).filter((xml) => xml.includes('sheetData'));
    if (sumBy(worksheets, cellsSpannedBy) > IMPORT_LIMITS.cells) throw oversizedFile();
    // The reader gets only what has been measured.
    const sheets = await readExcelFile(Buffer.from(zipSync(parts, { level: 0 })));
    return sheets.map(({ sheet, data }) => ({ name: sheet, rows: data.map((row) => row.map(toCell)) }));
  } catch (error) {
    throw error instanceof Refusal ? error : unreadableFile();
  }
}
