import { filledCells, isBlank, textOf, type Cell, type TableRow } from './cells';
import { isTotalWord, titleKey } from './columns';
import type { Mapping } from './fields';
import { isNumber } from './numbers';

interface Body {
  header: TableRow | null;
  mapping: Mapping;
  rows: TableRow[];
}

const cellAt = ({ cells }: TableRow, column = -1): Cell | undefined => cells[column];

function isTotal(row: TableRow, { mapping, rows }: Body): boolean {
  const name = cellAt(row, mapping.name);
  if (!isBlank(cellAt(row, mapping.unit)) && !isNumber(cellAt(row, mapping.unit))) return false;
  if (!isBlank(name)) return isTotalWord(name);
  const isBareLastRow = row === rows.at(-1) && rows.length > 2 && filledCells(row.cells).every(isNumber);
  return isBareLastRow || row.cells.some(isTotalWord);
}

const holds = ({ cells }: TableRow, pattern: RegExp): boolean =>
  cells.some((cell) => pattern.test(String(cell)));

/** A comment, a drawn line, or the header's second row with the units. */
function isTrimming(row: TableRow, { header, mapping }: Body): boolean {
  if (/^(#|\/\/) /.test(textOf(row.cells[0])) || !holds(row, /[\p{L}\d]/u)) return true;
  return row.number - 1 === header?.number && isBlank(cellAt(row, mapping.name)) && !holds(row, /\d/);
}

/** The lone cells at the end that a blank row or a total sets apart from the items. */
function closingRemarks(rows: readonly TableRow[], stray: ReadonlySet<TableRow>): TableRow[] {
  const lastItem = rows.filter((row) => !stray.has(row) && filledCells(row.cells).length > 1).at(-1);
  if (!lastItem) return [];
  const tail = rows.slice(rows.indexOf(lastItem) + 1);
  const firstApart = tail.findIndex(
    (row, index) => stray.has(row) || row.number > lastItem.number + index + 1,
  );
  return firstApart === -1 ? [] : tail.slice(firstApart);
}

/** The rows between and below the items that are none: a repeated header, totals, comments and closing remarks. */
export function strayRows(body: Body, isItemName: (name: string) => boolean): Set<TableRow> {
  const { header, mapping, rows } = body;
  const headerKeys = header?.cells.map(titleKey);
  const isHeader = ({ cells }: TableRow): boolean =>
    headerKeys?.every((key, column) => key === titleKey(cells[column])) ?? false;
  const stray = new Set(rows.filter((row) => isTotal(row, body) || isHeader(row) || isTrimming(row, body)));
  const candidates = [...stray, ...closingRemarks(rows, stray)];
  return new Set(candidates.filter((row) => !isItemName(textOf(cellAt(row, mapping.name)))));
}
