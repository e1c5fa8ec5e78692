import { addDays, monthOf, weekOf, type DateRange, type LocalDate } from '../calendar';

export const ROSTER_VIEWS = ['week', 'month'] as const;
export type RosterView = (typeof ROSTER_VIEWS)[number];

/** The days on screen. A month is filled up to whole weeks. */
export function shownRange(view: RosterView, date: LocalDate): DateRange {
  if (view === 'week') return weekOf(date);
  const { from, to } = monthOf(date);
  return { from: weekOf(from).from, to: weekOf(to).to };
}

/** Holds both views of the date, and the day after them, into which a night shift can reach. */
export function rangeAround(date: LocalDate): DateRange {
  const { from, to } = shownRange('month', date);
  return { from, to: addDays(to, 1) };
}

/** The first day of a later or an earlier week or month. */
export function turnPage(view: RosterView, date: LocalDate, pages: number): LocalDate {
  return view === 'week' ? addDays(weekOf(date).from, 7 * pages) : monthOf(date, pages).from;
}
