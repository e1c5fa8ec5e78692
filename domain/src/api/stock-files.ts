import { z } from 'zod';
import { WASTE_REASONS } from '../inventory/ledger';
import { IMPORT_DOUBTS, IMPORT_FIELDS, IMPORT_PROBLEMS } from '../stock-files/fields';
import { IMPORT_LIMITS, LEGACY_ENCODINGS } from '../stock-files/limits';
import { DECIMAL_MARKS } from '../stock-files/numbers';
import type { Endpoints } from './endpoint';
import { date, dateRange, language } from './fields';
import { item } from './items';

/** A multipart form carries lists and objects as JSON text. Text that is none fails the schema. */
function orItsJson<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodType<z.output<Schema>, z.input<Schema> | string> {
  return z.preprocess((value: z.input<Schema> | string) => {
    try {
      return typeof value === 'string' ? JSON.parse(value) : value;
    } catch {
      return value;
    }
  }, schema);
}

const field = z.enum(IMPORT_FIELDS);
const column = z.union([z.string().max(200), z.int().min(0).max(IMPORT_LIMITS.columns)]);

const importOptions = z.object({
  /** Field → column, by title or by index from 0. Null leaves a field out; the others are recognised. */
  mapping: orItsJson(z.partialRecord(field, column.nullable())).optional(),
  /** Settles numbers like `1.375` where nothing in the file does. */
  decimalMark: z.enum(DECIMAL_MARKS).optional(),
  skipRows: orItsJson(z.array(z.int().min(1)).max(IMPORT_LIMITS.rows)).optional(),
  sheet: z.string().max(200).optional(),
  encoding: z.enum(LEGACY_ENCODINGS).optional(),
});
export type ImportOptions = z.output<typeof importOptions>;

const itemValues = item
  .pick({
    name: true,
    quantity: true,
    unit: true,
    minQuantity: true,
    targetQuantity: true,
    packSize: true,
    packUnit: true,
    packPriceCents: true,
    barcode: true,
  })
  .extend({ supplier: z.string().nullable(), areas: z.array(z.string()) })
  .partial();
export type ItemValues = z.output<typeof itemValues>;

const plannedRow = z.object({
  row: z.number(),
  name: z.string(),
  unit: z.string(),
  itemId: z.string().nullable(),
  status: z.enum(['created', 'changed', 'unchanged']),
  /** The fields that the row sets, and what the item had in them. */
  values: itemValues,
  before: itemValues,
  doubts: z.array(z.enum(IMPORT_DOUBTS)),
});
export type PlannedRow = z.output<typeof plannedRow>;

const importPreview = z.object({
  sheet: z.string(),
  sheets: z.array(z.string()),
  /** Set where the text is not Unicode, so that its accented letters may have been misread. */
  encoding: z.enum(LEGACY_ENCODINGS).nullable(),
  columns: z.array(z.object({ title: z.string(), samples: z.array(z.string()) })),
  mapping: z.partialRecord(field, z.number()),
  /** The mapping is only a proposal, which an import must repeat. */
  isGuessed: z.boolean(),
  created: z.number(),
  changed: z.number(),
  unchanged: z.number(),
  doubtful: z.number(),
  problemCount: z.number(),
  skippedCount: z.number(),
  /** The counts are complete; the lists hold the first 200 rows of each kind. */
  rows: z.array(plannedRow),
  problems: z.array(
    z.object({
      code: z.enum(IMPORT_PROBLEMS),
      row: z.number(),
      column: z.string().optional(),
      value: z.string().optional(),
      otherRow: z.number().optional(),
    }),
  ),
  skipped: z.array(z.object({ row: z.number(), text: z.string() })),
});
export type ImportPreview = z.output<typeof importPreview>;

const importQuery = z.object({ dryRun: z.stringbool().default(false) });

const reportedItem = z.object({ itemId: z.string(), name: z.string(), unit: z.string() });
/** At the item's last price, and null without one. */
const valueCents = z.number().nullable();

const stockValueLine = reportedItem.extend({ areas: z.array(z.string()), quantity: z.number(), valueCents });
export type StockValueLine = z.output<typeof stockValueLine>;

const stockValue = z.object({ date: z.string(), lines: z.array(stockValueLine), totalCents: z.number() });
export type StockValue = z.output<typeof stockValue>;

const usageLine = reportedItem.extend({
  received: z.number(),
  /** Booked use, plus what counts found missing, less what they found over. */
  used: z.number(),
  wasted: z.number(),
  usedCents: valueCents,
  wastedCents: valueCents,
  waste: z.array(z.object({ reason: z.enum(WASTE_REASONS), amount: z.number(), valueCents })),
});
export type UsageLine = z.output<typeof usageLine>;

const stockUsage = z.object({
  from: z.string(),
  to: z.string(),
  lines: z.array(usageLine),
  usedCents: z.number(),
  wastedCents: z.number(),
});
export type StockUsage = z.output<typeof stockUsage>;

const onDate = z.object({ date: date.optional() });
const inLanguage = { language: language.optional() };

export const stockFileEndpoints = {
  'POST /inventory/import': {
    summary:
      'Import a CSV, TSV or XLSX file, all or nothing. A dry run lists the problems instead of refusing',
    upload: true,
    query: importQuery,
    body: importOptions,
    answer: importPreview,
  },
  'POST /inventory/import/text': {
    summary: 'The same for pasted rows',
    query: importQuery,
    body: importOptions.extend({ text: z.string().min(1) }),
    answer: importPreview,
  },
  'GET /inventory/export.csv': {
    summary: 'The items in use, as a file that imports again unchanged',
    query: z.object(inLanguage),
    answer: 'file',
  },
  'GET /reports/stock': {
    summary: 'The stock and its value at the end of a day',
    query: onDate,
    answer: stockValue,
  },
  'GET /reports/stock.csv': {
    summary: 'The stock value as a file',
    query: onDate.extend(inLanguage),
    answer: 'file',
  },
  'GET /reports/usage': {
    summary: 'Deliveries, use and waste over a period',
    query: dateRange,
    answer: stockUsage,
  },
  'GET /reports/usage.csv': {
    summary: 'Use and waste as a file',
    query: dateRange.extend(inLanguage),
    answer: 'file',
  },
} satisfies Endpoints;
