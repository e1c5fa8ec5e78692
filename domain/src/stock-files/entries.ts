import { STOCK_LIMITS } from '../inventory/limits';
import { MAX_QUANTITY, roundQuantity } from '../inventory/quantity';
import { LIMITS } from '../limits';
import { filledCells, isBlank, textOf, type TableRow } from './cells';
import {
  AMOUNT_FIELDS,
  NUMBER_FIELDS,
  type ImportDoubt,
  type ImportField,
  type ImportProblem,
  type NumberField,
} from './fields';
import { decimalMarkOf, spelledNumber, valueOf, type DecimalMark } from './numbers';
import type { Table } from './table';

/** What one row says of an item. What it leaves empty is undefined. Prices are euros. */
export interface Entry {
  row: number;
  name: string;
  quantity?: number;
  unit?: string;
  minQuantity?: number;
  targetQuantity?: number;
  packSize?: number;
  packUnit?: string;
  packPrice?: number;
  unitPrice?: number;
  supplier?: string;
  areas?: string[];
  barcode?: string;
  doubts: ImportDoubt[];
}

export interface EntryRules {
  /** The app's name for a unit as the file spells it. */
  unitOf(text: string): string;
  /** The names of the areas that a cell lists. */
  areasOf(text: string): string[];
  decimalMark?: DecimalMark;
}

type Marks = Map<NumberField, DecimalMark | null>;

const SHOWN_VALUE_LENGTH = 40;
const OTHER_CURRENCY = /[$£₺]|zł|\b(usd|gbp|chf|pln|ron|lei|tl)\b/i;
/** What Excel makes of a long barcode. The digits are gone for good. */
const SCIENTIFIC = /^\d([.,]\d+)?e\+\d+$/i;

export const differsBeyondNoise = (one: number, other: number): boolean => Math.abs(one - other) > 1e-6;

/** A column's own numbers decide first, then those of the whole file, and last the person who was asked. */
function decimalMarks({ rows, mapping }: Table, answer: DecimalMark | null): Marks {
  const columns = NUMBER_FIELDS.map((field) => {
    const column = mapping[field];
    return {
      field,
      numbers: column === undefined ? [] : rows.map(({ cells }) => spelledNumber(cells[column])),
    };
  });
  const ofFile = decimalMarkOf(columns.flatMap(({ numbers }) => numbers));
  return new Map(columns.map(({ field, numbers }) => [field, decimalMarkOf(numbers) ?? ofFile ?? answer]));
}

function readEntry(
  { number: row, cells }: TableRow,
  table: Table,
  marks: Marks,
  rules: EntryRules,
): Entry | ImportProblem {
  const problems: ImportProblem[] = [];
  const doubts = new Set<ImportDoubt>();
  const columnOf = (field: ImportField): number => table.mapping[field] ?? -1;

  function refuse(code: ImportProblem['code'], field: ImportField): undefined {
    const value = textOf(cells[columnOf(field)]).slice(0, SHOWN_VALUE_LENGTH);
    problems.push({ code, row, column: table.titles[columnOf(field)], value });
  }

  function text(field: ImportField, maxLength: number = LIMITS.nameLength): string | undefined {
    const cell = cells[columnOf(field)];
    if (isBlank(cell)) return undefined;
    return textOf(cell).length > maxLength ? refuse('import_too_long', field) : textOf(cell);
  }

  function unitIn(field: ImportField): string | undefined {
    const spelled = text(field, STOCK_LIMITS.unitLength);
    return spelled && rules.unitOf(spelled);
  }

  let unit = unitIn('unit');

  function number(field: NumberField, max: number): number | undefined {
    if (isBlank(cells[columnOf(field)])) return undefined;
    const spelled = spelledNumber(cells[columnOf(field)]);
    if (OTHER_CURRENCY.test(textOf(cells[columnOf(field)]))) return refuse('import_other_currency', field);
    const takesUnit = AMOUNT_FIELDS.some((each) => each === field);
    if (!spelled || (spelled.unit && !takesUnit)) return refuse('import_not_a_number', field);
    if (spelled.unit) {
      unit ??= rules.unitOf(spelled.unit.slice(0, STOCK_LIMITS.unitLength));
      if (rules.unitOf(spelled.unit).toLowerCase() !== unit.toLowerCase())
        return refuse('import_other_unit', field);
    }
    const value = valueOf(spelled, marks.get(field) ?? null);
    if (value === null) return refuse('import_ambiguous_number', field);
    return value < 0 || value > max ? refuse('import_out_of_range', field) : value;
  }

  function amount(field: NumberField): number | undefined {
    const value = number(field, MAX_QUANTITY);
    if (value && differsBeyondNoise(value, roundQuantity(value))) doubts.add('rounded');
    return value && roundQuantity(value);
  }

  function areas(): string[] | undefined {
    const listed = text('areas', LIMITS.noteLength);
    const names = listed === undefined ? [] : rules.areasOf(listed);
    const fits =
      names.length <= STOCK_LIMITS.areas && names.every((name) => name.length <= LIMITS.nameLength);
    if (!fits) return refuse('import_too_long', 'areas');
    return names.length > 0 ? names : undefined;
  }

  function barcode(): string | undefined {
    const code = text('barcode', STOCK_LIMITS.barcodeLength);
    if (!SCIENTIFIC.test(code ?? '')) return code;
    doubts.add('barcodeLost');
    return undefined;
  }

  if (table.header && filledCells(cells.slice(table.header.cells.length)).length > 0)
    return { code: 'import_extra_cells', row };
  if (Object.keys(table.mapping).length > 1 && filledCells(cells).length === 1) doubts.add('onlyName');
  const entry = {
    row,
    name: text('name') ?? refuse('import_name_missing', 'name') ?? '',
    quantity: amount('quantity'),
    minQuantity: amount('minQuantity'),
    targetQuantity: amount('targetQuantity'),
    // Spreadsheets hold a 0 where there is no pack.
    packSize: amount('packSize') || undefined,
    packUnit: unitIn('packUnit'),
    packPrice: number('packPriceCents', LIMITS.cents / 100),
    unitPrice: number('unitPriceCents', LIMITS.cents / 100),
    supplier: text('supplier'),
    areas: areas(),
    barcode: barcode(),
  };
  return problems[0] ?? { ...entry, unit, doubts: [...doubts] };
}

export function readEntries(
  table: Table,
  rules: EntryRules,
): { entries: Entry[]; problems: ImportProblem[] } {
  if (table.mapping.name === undefined) {
    return { entries: [], problems: [{ code: 'import_no_name_column', row: table.header?.number ?? 1 }] };
  }
  const marks = decimalMarks(table, rules.decimalMark ?? null);
  const results = table.rows.map((row) => readEntry(row, table, marks, rules));
  return {
    entries: results.filter((result) => 'name' in result),
    problems: results.filter((result) => 'code' in result),
  };
}
