export const IMPORT_LIMITS = {
  rows: 20_000,
  columns: 200,
  unpackedBytes: 30 * 1024 * 1024,
  /** Over all sheets, counting the empty cells up to the last row and column that hold a value. */
  cells: 2_000_000,
  /** How far down the header is looked for. */
  headerRows: 30,
  /** Rows of each kind that a preview lists. */
  previewRows: 200,
} as const;

/** What Excel's plain CSV is written in: in Western Europe, in Poland and Romania, and in Turkey. */
export const LEGACY_ENCODINGS = ['windows-1252', 'windows-1250', 'windows-1254'] as const;
export type LegacyEncoding = (typeof LEGACY_ENCODINGS)[number];
