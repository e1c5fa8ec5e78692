import type { TimeEntry } from '../api/time-entries';
import { datesIn, type DateRange, type Instant, type LocalDate } from '../calendar';
import { groupBy } from '../group-by';
import { byClockIn, ranTooLong, type EntryStatus } from './entry';
import { minutesSoFar, payCents, totalOf, type Totals } from './pay';

export interface EarningsDay extends Totals {
  date: LocalDate;
  entries: TimeEntry[];
  /** That of the entry which is furthest from being paid. Null on a day without entries. */
  status: EntryStatus | null;
}

export interface Earnings {
  confirmed: Totals;
  pending: Totals;
  /** Newest first, and none after today. */
  days: EarningsDay[];
}

const FURTHEST_FROM_PAID: EntryStatus[] = ['open', 'edited', 'closed', 'confirmed', 'voided'];

/** A running entry counts up to now. One whose clock-out was forgotten counts nothing, since its end is unknown. */
export function earnedSoFar(entry: TimeEntry, now: Instant): Totals {
  if (entry.status !== 'open' || ranTooLong(entry, now)) return entry;
  const workedMin = minutesSoFar(entry, now);
  return { workedMin, breakMin: entry.breakMin, earningsCents: payCents(workedMin, entry.hourlyWageCents) };
}

/** One member's month, as My Earnings shows it. */
export function earningsOf(
  entries: readonly TimeEntry[],
  month: DateRange,
  today: LocalDate,
  now: Instant,
): Earnings {
  const sum = (some: readonly TimeEntry[]): Totals =>
    totalOf(some.filter((entry) => entry.status !== 'voided').map((entry) => earnedSoFar(entry, now)));
  const entriesByDate = groupBy([...entries].sort(byClockIn), (entry) => entry.date);

  const dayOf = (date: LocalDate): EarningsDay => {
    const ofTheDay = entriesByDate.get(date) ?? [];
    const status = FURTHEST_FROM_PAID.find((wanted) => ofTheDay.some((entry) => entry.status === wanted));
    return { date, entries: ofTheDay, status: status ?? null, ...sum(ofTheDay) };
  };
  return {
    confirmed: sum(entries.filter((entry) => entry.status === 'confirmed')),
    pending: sum(entries.filter((entry) => entry.status !== 'confirmed')),
    days: datesIn(month)
      .filter((date) => date <= today || entriesByDate.has(date))
      .map(dayOf)
      .reverse(),
  };
}
