export const SHOPPING_LIMITS = {
  linesPerCall: 4000,
  notes: 200,
  suppliers: 500,
  contactLength: 200,
  customerNumberLength: 60,
  /** How long a line that left the list is remembered, so that a phone that was offline cannot book it again. */
  closedLineDays: 180,
} as const;
