import type { LocalDate } from '../calendar';

/** A member's first wage starts here, so that it covers the days before it was entered. */
export const SINCE_ALWAYS: LocalDate = '1900-01-01';

export interface Wage {
  validFrom: LocalDate;
  hourlyWageCents: number;
}

/** The wage that holds on the date, from one member's wages in any order. */
export function wageOn(wages: readonly Wage[], date: LocalDate): number | null {
  let latest: Wage | undefined;
  for (const wage of wages) {
    if (wage.validFrom <= date && (!latest || wage.validFrom > latest.validFrom)) latest = wage;
  }
  return latest?.hourlyWageCents ?? null;
}

export interface WageChange {
  /** The wage as it is to be stored. */
  wage: Wage;
  /** The days whose known pay changes, without `until`. A first wage only fills in what was missing. */
  repriced: { from: LocalDate; until: LocalDate | null } | null;
}

/** A new wage holds until the next dated one. */
export function planWageChange(wages: readonly Wage[], wanted: Wage): WageChange {
  if (wages.length === 0) return { wage: { ...wanted, validFrom: SINCE_ALWAYS }, repriced: null };
  if (wageOn(wages, wanted.validFrom) === wanted.hourlyWageCents) return { wage: wanted, repriced: null };
  const laterStarts = wages.map((wage) => wage.validFrom).filter((start) => start > wanted.validFrom);
  return { wage: wanted, repriced: { from: wanted.validFrom, until: laterStarts.sort()[0] ?? null } };
}
