/** Only a workbook has cells that are numbers already. */
export type Cell = string | number;

export interface Sheet {
  name: string;
  rows: Cell[][];
}

export interface TableRow {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: Cell[];
}

/** What stands between the names of an item's areas. */
export const AREA_SEPARATOR = ' | ';

const MAY_NEED_CLEANING = /^[ '=]| $| {2}|[^ -~¡-ſ]/;
const NOTHING = /^([-–—?]+|n\/a|#n\/[av]|null)?$/i;

/** The cell as one line, without the apostrophe or the `="…"` by which spreadsheets keep text from being read as something else. */
export function textOf(cell: Cell | undefined): string {
  const text = String(cell ?? '');
  if (!MAY_NEED_CLEANING.test(text)) return text;
  return text
    .replace(/[\u200b\ufeff\ud800-\udfff]/gu, '')
    .replace(/[\s\u0000-\u001f]+/g, ' ')
    .trim()
    .replace(/^'(?=[=+\-@＝＋－＠]|\d+$)/, '')
    .replace(/^="(.*)"$/, '$1')
    .normalize('NFC');
}

export function isBlank(cell: Cell | undefined): boolean {
  return cell === undefined || cell === '' || NOTHING.test(textOf(cell));
}

export function filledCells(cells: readonly Cell[]): Cell[] {
  return cells.filter((cell) => !isBlank(cell));
}

/** A, B … Z, AA, as a spreadsheet names its columns. */
export function columnLetters(index: number): string {
  const letter = String.fromCharCode(65 + (index % 26));
  return index < 26 ? letter : columnLetters(Math.floor(index / 26) - 1) + letter;
}
