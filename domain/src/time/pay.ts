import { epochMsOf, MINUTE_MS, type Instant, type Moment } from '../calendar';
import type { EntryTimes } from './entry';

const minuteOf = (moment: Moment): number => Math.floor(epochMsOf(moment) / MINUTE_MS);

/** Stamps are paid as they are shown: each is cut to its minute before they are subtracted. */
export function minutesBetween(start: Moment, end: Moment): number {
  return minuteOf(end) - minuteOf(start);
}

/** An entry earns nothing until it has an end. */
export function workedMinutes({ clockIn, clockOut, breakMin }: EntryTimes<Moment>): number {
  return clockOut === null ? 0 : Math.max(0, minutesBetween(clockIn, clockOut) - breakMin);
}

/** What a running entry shows. It stands still during a break. */
export function minutesSoFar(entry: EntryTimes & { breakStartedAt: Instant | null }, now: Instant): number {
  return workedMinutes({ ...entry, clockOut: entry.clockOut ?? entry.breakStartedAt ?? now });
}

/** Rounds half up in integers: 69 min at 13.90 are 15.99, where floating point gives 15.98. */
export function payCents(minutes: number, hourlyWageCents: number | null): number | null {
  return hourlyWageCents === null ? null : Math.floor((minutes * hourlyWageCents + 30) / 60);
}

export interface Totals {
  workedMin: number;
  breakMin: number;
  earningsCents: number | null;
}

/** The one place where an entry becomes hours and money, for lists, reports, files and print alike. */
export function payOf(entry: EntryTimes<Moment>, hourlyWageCents: number | null): Totals {
  const workedMin = workedMinutes(entry);
  return { workedMin, breakMin: entry.breakMin, earningsCents: payCents(workedMin, hourlyWageCents) };
}

/** Adds up the rows as they are shown. Money that no row knows stays unknown, and never becomes 0. */
export function totalOf(rows: readonly Totals[]): Totals {
  const total: Totals = { workedMin: 0, breakMin: 0, earningsCents: rows.length === 0 ? 0 : null };
  for (const row of rows) {
    total.workedMin += row.workedMin;
    total.breakMin += row.breakMin;
    if (row.earningsCents !== null) total.earningsCents = (total.earningsCents ?? 0) + row.earningsCents;
  }
  return total;
}
