/** What a column can hold. In a file, prices are euros, and the supplier and the areas are names. */
export const IMPORT_FIELDS = [
  'name',
  'quantity',
  'unit',
  'minQuantity',
  'targetQuantity',
  'packSize',
  'packUnit',
  'packPriceCents',
  'unitPriceCents',
  'supplier',
  'areas',
  'barcode',
] as const;
export type ImportField = (typeof IMPORT_FIELDS)[number];

export const AMOUNT_FIELDS = ['quantity', 'minQuantity', 'targetQuantity', 'packSize'] as const;
const PRICE_FIELDS = ['packPriceCents', 'unitPriceCents'] as const;
export const NUMBER_FIELDS = [...AMOUNT_FIELDS, ...PRICE_FIELDS] as const;
export type NumberField = (typeof NUMBER_FIELDS)[number];

/** The column of each field, counted from 0. */
export type Mapping = Partial<Record<ImportField, number>>;

/** The mapping with a null for each field that it lacks, so that nothing is recognised anew. */
export function pinned(mapping: Mapping): Record<ImportField, number | null> {
  return Object.fromEntries(IMPORT_FIELDS.map((field) => [field, mapping[field] ?? null])) as Record<
    ImportField,
    number | null
  >;
}

/** What stops an import. Each is also the code of its refusal. */
export const IMPORT_PROBLEMS = [
  'import_no_name_column',
  'import_unknown_column',
  'import_name_missing',
  'import_extra_cells',
  'import_not_a_number',
  'import_ambiguous_number',
  'import_out_of_range',
  'import_too_long',
  'import_other_unit',
  'import_other_currency',
  'import_duplicate',
  'import_several_matches',
] as const;

export interface ImportProblem {
  code: (typeof IMPORT_PROBLEMS)[number];
  /** As a spreadsheet numbers it. */
  row: number;
  column?: string;
  value?: string;
  otherRow?: number;
}

/** What is imported, but deserves a look first. */
export const IMPORT_DOUBTS = [
  'onlyName',
  'addedUp',
  'renamed',
  'unitChanged',
  'barcodeChanged',
  'barcodeLost',
  'rounded',
  'restored',
] as const;
export type ImportDoubt = (typeof IMPORT_DOUBTS)[number];
