import type { Cell } from '@shift/domain/stock-files/cells';
import { IMPORT_LIMITS, LEGACY_ENCODINGS } from '@shift/domain/stock-files/limits';
import { likeliestTable } from '@shift/domain/stock-files/table';
import Papa from 'papaparse';
import { openQuote, oversizedFile } from './refusals';
import { recognise } from './vocabulary';

/** In order of preference: a comma may just be a decimal mark. */
const DELIMITERS = ['\t', ';', ',', '|'];
const ENCODINGS = ['ascii', 'utf-8', 'utf-16', ...LEGACY_ENCODINGS];
const SAMPLE_LENGTH = 64 * 1024;
/** Leaves room for titles, totals and an empty row after each item. */
const MAX_LINES = 5 * IMPORT_LIMITS.rows;

const ENDS_CELL = Uint8Array.from({ length: 256 }, (_, byte) =>
  Number([...DELIMITERS, '\n', '\r'].includes(String.fromCharCode(byte))),
);

/** A rough count on the bytes, so that millions of cells are refused before any of them takes memory. */
export function requireFewEnoughCells(content: Buffer): void {
  let cells = 0;
  for (let at = 0; at < content.length; at++) {
    cells += ENDS_CELL[content[at] ?? 0] ?? 0;
    if (cells > IMPORT_LIMITS.cells) throw oversizedFile();
  }
}

export async function encodingOf(content: Buffer): Promise<string | null> {
  // Its model takes memory that a server should spend only once somebody imports.
  const { chardet } = await import('jschardet');
  return chardet.detect(content, { includeEncodings: ENCODINGS, maxBytes: content.length + 1 }).encoding;
}

export function readText(anyLineEnds: string): Cell[][] {
  const text = anyLineEnds.replace(/\r\n?/g, '\n');
  // Papa's own guess counts cells per line, which a title above the header or decimal commas mislead.
  const samples = DELIMITERS.map((delimiter) => ({
    delimiter,
    rows: Papa.parse<string[]>(text.slice(0, SAMPLE_LENGTH), { delimiter, newline: '\n' }).data,
  }));
  const delimiter = likeliestTable(samples, recognise)?.delimiter;
  const { data, errors, meta } = Papa.parse<string[]>(text, { delimiter, newline: '\n', preview: MAX_LINES });
  if (meta.truncated && /[^\s,;|"]/.test(text.slice(meta.cursor))) throw oversizedFile();
  if (errors[0]) throw openQuote((errors[0].row ?? 0) + 1);
  return data;
}
