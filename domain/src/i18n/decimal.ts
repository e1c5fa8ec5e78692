const DECIMAL = /^[+-]?(\d+\.?\d*|\.\d+)$/;

/** Takes `1,5` and `1.5` alike. Anything else, thousands separators included, is null. */
export function parseDecimal(typed: string): number | null {
  const text = typed.trim().replace(',', '.').replace('−', '-');
  return DECIMAL.test(text) ? Number(text) + 0 : null;
}

/** Euros as typed to whole cents. A fraction of a cent is null: `1.375` may have meant thousands. */
export function parseCents(typed: string): number | null {
  const euros = parseDecimal(typed);
  return euros === null || /[.,]\d{3}/.test(typed) ? null : Math.round(euros * 100);
}
