import { addDays, monthOf, weekOf, type DateRange, type LocalDate } from '../calendar';
import { LIMITS } from '../limits';

export const PERIODS = ['thisMonth', 'lastMonth', 'thisWeek', 'lastWeek', 'thisYear'] as const;
export type Period = (typeof PERIODS)[number];

export function periodRanges(today: LocalDate): Record<Period, DateRange> {
  const year = today.slice(0, 4);
  return {
    thisMonth: monthOf(today),
    lastMonth: monthOf(today, -1),
    thisWeek: weekOf(today),
    lastWeek: weekOf(addDays(today, -7)),
    thisYear: { from: `${year}-01-01`, to: `${year}-12-31` },
  };
}

export const isSameRange = (one: DateRange, other: DateRange): boolean =>
  one.from === other.from && one.to === other.to;

/** Starts on the earlier day, and ends sooner only if it would get too long. */
export function reachingBackTo(from: LocalDate, { to }: DateRange): DateRange {
  const furthest = addDays(from, LIMITS.rangeDays - 1);
  return { from, to: to < furthest ? to : furthest };
}

/** A range that is under way, without its days to come. */
export function soFar(range: DateRange, today: LocalDate): DateRange {
  return { from: range.from, to: range.from <= today && today < range.to ? today : range.to };
}
