import { columnLetters, filledCells, isBlank, textOf, type Cell, type TableRow } from './cells';
import { titleKey, type ColumnRecogniser } from './columns';
import { IMPORT_FIELDS, type ImportField, type Mapping } from './fields';
import { IMPORT_LIMITS } from './limits';
import { isNumber, spelledNumber } from './numbers';
import { strayRows } from './stray-rows';

/** A column by its title or its index. Null leaves a field out, even if its column is recognised. */
export type ChosenColumns = Partial<Record<ImportField, string | number | null>>;

export interface Table {
  header: TableRow | null;
  titles: string[];
  mapping: Mapping;
  /** Nothing says which column holds the names, so the mapping is only a proposal. */
  isGuessed: boolean;
  rows: TableRow[];
  /** Titles, totals and remarks. */
  passedOver: TableRow[];
}

function numbered(rows: readonly Cell[][], limit = Infinity): TableRow[] {
  const filled: TableRow[] = [];
  for (const [index, cells] of rows.entries()) {
    if (filled.length >= limit) break;
    if (!cells.every(isBlank)) filled.push({ number: index + 1, cells });
  }
  return filled;
}

function firstBest<Value>(values: readonly Value[], scoreOf: (value: Value) => number): Value | undefined {
  const scores = values.map(scoreOf);
  return values[scores.indexOf(Math.max(...scores))];
}

/** Of several readings of a file, such as its sheets, the one with the most known titles, and then the most cells. */
export function likeliestTable<Reading extends { rows: Cell[][] }>(
  readings: readonly Reading[],
  recognise: ColumnRecogniser,
): Reading | undefined {
  return firstBest(readings, ({ rows }) => {
    const top = numbered(rows, IMPORT_LIMITS.headerRows).map(({ cells }) =>
      cells.slice(0, IMPORT_LIMITS.columns),
    );
    const known = Math.max(0, ...top.map((cells) => Object.keys(recognise(cells)).length));
    const splitRows = top.filter((cells) => cells.length > 1).length;
    // Where the only known title stands alone, the list has one column, and a comma in it is part of a name.
    const isOneColumn = known === 1 && top.some((cells) => cells.length === 1 && recognise(cells).name === 0);
    return known * (2 * IMPORT_LIMITS.headerRows + 1) + (isOneColumn ? -splitRows : splitRows);
  });
}

function mappingOf(titles: readonly Cell[], recognised: Mapping, chosen: ChosenColumns): Mapping {
  const columnOf = (choice: string | number | null | undefined): number =>
    typeof choice === 'string'
      ? titles.findIndex((title) => titleKey(title) === titleKey(choice))
      : (choice ?? -1);
  const taken = new Set(Object.values(chosen).map(columnOf));
  const pairs = IMPORT_FIELDS.map((field): [ImportField, number] => {
    const column = recognised[field] ?? -1;
    if (chosen[field] !== undefined) return [field, columnOf(chosen[field])];
    return [field, taken.has(column) ? -1 : column];
  });
  return Object.fromEntries(pairs.filter(([, column]) => column >= 0));
}

function findHeader(
  rows: readonly TableRow[],
  recognise: ColumnRecogniser,
  chosen: ChosenColumns,
): TableRow | null {
  const top = rows.slice(0, IMPORT_LIMITS.headerRows);
  const byTitle = Object.fromEntries(
    Object.entries(chosen).filter(([, choice]) => typeof choice === 'string'),
  );
  function knownIn({ cells }: TableRow): number {
    const mapping = mappingOf(cells, recognise(cells), byTitle);
    const isAnItem = mapping.name === undefined && cells.some(isNumber);
    return isAnItem ? 0 : Object.keys(mapping).length;
  }
  const best = firstBest(top, knownIn);
  if (best && knownIn(best) > 1) return best;

  // With one known title or none, the header is the row of words right above the first row with a number.
  const firstData = top.findIndex(({ cells }) => cells.some(spelledNumber) && filledCells(cells).length > 1);
  if (firstData === -1) return best && knownIn(best) === 1 ? best : null;
  const above = top[firstData - 1];
  return above && (filledCells(above.cells).length > 1 || recognise(above.cells).name !== undefined)
    ? above
    : null;
}

function proposedMapping(rows: readonly TableRow[]): Mapping {
  const cells =
    firstBest(rows.slice(0, IMPORT_LIMITS.headerRows), (row) => filledCells(row.cells).length)?.cells ?? [];
  const name = cells.findIndex((cell) => !isBlank(cell) && !spelledNumber(cell));
  return { name, quantity: cells.findIndex((cell, column) => column > name && spelledNumber(cell)) };
}

/** "Item" heads a column of article numbers as often as one of names, and "Pack" one of sizes as often as one of crates. */
function recogniseByContent(
  titles: readonly Cell[],
  rows: readonly TableRow[],
  recognise: ColumnRecogniser,
): Mapping {
  function holdsNumbers(column: number): boolean {
    const cells = filledCells(rows.slice(0, IMPORT_LIMITS.headerRows).map((row) => row.cells[column] ?? ''));
    return cells.filter(isNumber).length > cells.length / 2;
  }
  const mapping = recognise(titles);
  if (mapping.name !== undefined && holdsNumbers(mapping.name)) {
    mapping.name =
      recognise(titles.map((title, column) => (column === mapping.name ? '' : title))).name ?? mapping.name;
  }
  const { packUnit, ...others } = mapping;
  return packUnit !== undefined && holdsNumbers(packUnit) ? { packSize: packUnit, ...others } : mapping;
}

export function findTable(
  sheetRows: readonly Cell[][],
  {
    recognise,
    chosen = {},
    isItemName,
  }: { recognise: ColumnRecogniser; chosen?: ChosenColumns; isItemName: (name: string) => boolean },
): Table {
  const all = numbered(sheetRows);
  const header = findHeader(all, recognise, chosen);
  const rows = all.filter(({ number }) => number > (header?.number ?? 0));
  const width = all.reduce((widest, { cells }) => Math.max(widest, cells.length), 0);
  const titles = Array.from(
    { length: width },
    (_, column) => textOf(header?.cells[column]) || columnLetters(column),
  );

  const recognised = recogniseByContent(header?.cells ?? [], rows, recognise);
  const isGuessed = recognised.name === undefined && chosen.name === undefined;
  const proposal = isGuessed ? mappingOf(titles, proposedMapping(rows), recognised) : recognised;
  const mapping = mappingOf(titles, proposal, chosen);

  const stray = strayRows({ header, mapping, rows }, isItemName);
  return {
    header,
    titles,
    mapping,
    isGuessed,
    rows: rows.filter((row) => !stray.has(row)),
    passedOver: all.filter((row) => stray.has(row) || row.number < (header?.number ?? 0)),
  };
}
