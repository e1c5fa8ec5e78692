import type { ImportPreview, PlannedRow } from '../api/stock-files';
import { nameKey } from '../inventory/search';
import { LIMITS } from '../limits';
import { AREA_SEPARATOR, filledCells, textOf, type Cell } from './cells';
import type { ColumnRecogniser } from './columns';
import { differences } from './differences';
import { readEntries, type EntryRules } from './entries';
import { IMPORT_FIELDS, type ImportProblem } from './fields';
import { IMPORT_LIMITS } from './limits';
import type { ListedItem } from './listed-item';
import { matchEntries, type Match } from './matching';
import type { DecimalMark } from './numbers';
import { findTable, type ChosenColumns, type Table } from './table';

export interface ImportChoices {
  mapping?: ChosenColumns;
  decimalMark?: DecimalMark;
  skipRows?: number[];
}

export interface Vocabulary {
  recognise: ColumnRecogniser;
  unitOf: EntryRules['unitOf'];
}

export interface ImportPlan {
  table: Table;
  rows: PlannedRow[];
  problems: ImportProblem[];
}

const SAMPLES = 2;
const SHOWN_LENGTH = 80;

/** A cell lists areas with commas or the like, unless that is how a known area is named. */
function areaSplitter(items: readonly ListedItem[]): EntryRules['areasOf'] {
  const known = new Set([...new Set(items.flatMap(({ areas }) => areas))].map(nameKey));
  return (text) => {
    const separator = text.includes(AREA_SEPARATOR) ? AREA_SEPARATOR : /[,;|]/;
    const names = known.has(nameKey(text)) ? [text] : text.split(separator).map((name) => name.trim());
    return [...new Map(names.filter(Boolean).map((name) => [nameKey(name), name])).values()];
  };
}

function plannedRow({ entry, item }: Match, rules: EntryRules): PlannedRow {
  const found = differences(entry, item, rules);
  const changesItem = Object.keys(found.values).length > 0 || item?.archived;
  return {
    ...found,
    row: entry.row,
    name: entry.name,
    unit: entry.unit ?? item?.unit ?? '',
    itemId: item?.id ?? null,
    status: !item ? 'created' : changesItem ? 'changed' : 'unchanged',
  };
}

/** What importing a sheet would do to the items. */
export function planImport(
  sheetRows: readonly Cell[][],
  items: readonly ListedItem[],
  { recognise, unitOf }: Vocabulary,
  { mapping, decimalMark, skipRows }: ImportChoices = {},
): ImportPlan {
  const names = new Set(items.map(({ name }) => nameKey(name)));
  const found = findTable(sheetRows, {
    recognise,
    chosen: mapping,
    isItemName: (name) => names.has(nameKey(name)),
  });
  const skipped = new Set(skipRows);
  const table = {
    ...found,
    rows: found.rows.filter(({ number }) => !skipped.has(number)),
    passedOver: [...found.rows.filter(({ number }) => skipped.has(number)), ...found.passedOver],
  };

  const rules = { unitOf, decimalMark, areasOf: areaSplitter(items) };
  const read = readEntries(table, rules);
  const matched = matchEntries(read.entries, items, rules);
  const rows = matched.matches.map((match) => plannedRow(match, rules));
  const tooDear = rows
    .filter(({ values }) => (values.packPriceCents ?? 0) > LIMITS.cents)
    .map(({ row, name }): ImportProblem => ({
      code: 'import_out_of_range',
      row,
      value: name,
      column: table.titles[table.mapping.unitPriceCents ?? -1],
    }));
  const unknown = IMPORT_FIELDS.filter(
    (field) => typeof mapping?.[field] === 'string' && table.mapping[field] === undefined,
  ).map((field): ImportProblem => ({
    code: 'import_unknown_column',
    row: table.header?.number ?? 1,
    column: String(mapping?.[field]),
  }));
  return {
    table,
    rows,
    problems: [...unknown, ...read.problems, ...matched.problems, ...tooDear].sort((a, b) => a.row - b.row),
  };
}

export function previewOf({
  table,
  rows,
  problems,
}: ImportPlan): Omit<ImportPreview, 'sheet' | 'sheets' | 'encoding'> {
  const first = <Row>(all: Row[]): Row[] => all.slice(0, IMPORT_LIMITS.previewRows);
  const shown = (cell: Cell): string => textOf(cell).slice(0, SHOWN_LENGTH);
  const [created, changed] = [
    rows.filter(({ status }) => status === 'created'),
    rows.filter(({ status }) => status === 'changed'),
  ];
  const doubtful = rows.filter(({ doubts }) => doubts.length > 0);
  return {
    columns: table.titles.map((title, column) => ({
      title: shown(title),
      samples: filledCells(first(table.rows).map(({ cells }) => cells[column] ?? ''))
        .slice(0, SAMPLES)
        .map(shown),
    })),
    mapping: table.mapping,
    isGuessed: table.isGuessed,
    created: created.length,
    changed: changed.length,
    unchanged: rows.length - created.length - changed.length,
    doubtful: doubtful.length,
    problemCount: problems.length,
    skippedCount: table.passedOver.length,
    rows: [...new Set([created, changed, doubtful].flatMap(first))].sort((a, b) => a.row - b.row),
    problems: first(problems),
    skipped: first(table.passedOver).map(({ number, cells }) => ({
      row: number,
      text: shown(filledCells(cells).join(' · ')),
    })),
  };
}
