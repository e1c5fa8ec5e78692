/** Limits that forms, schemas and the docs share. Each lies well above what a real business brings. */
export const LIMITS = {
  nameLength: 120,
  noteLength: 2000,
  /** A company code as it may be typed, with spaces. */
  typedCodeLength: 20,
  minPasswordLength: 8,
  maxPasswordLength: 200,
  rangeDays: 400,
  bodyBytes: 1024 * 1024,
  uploadBytes: 10 * 1024 * 1024,
  cents: 100_000_000,
} as const;
