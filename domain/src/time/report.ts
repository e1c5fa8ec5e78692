import type { DayRow, MemberTotals } from '../api/time-reports';
import { datesIn, type DateRange, type LocalDate } from '../calendar';
import { groupBy } from '../group-by';
import { intervalText } from './intervals';
import { payOf, totalOf } from './pay';
import { wageOn, type Wage } from './wages';

const MAX_DAY_BARS = 62;

export interface PaidEntry {
  id: string;
  date: LocalDate;
  /** Both in milliseconds since 1970. */
  clockIn: number;
  clockOut: number;
  breakMin: number;
  editNote: string;
}

/** One member's confirmed entries, as a row for each day. */
export function dayRowsOf(
  memberId: string,
  entries: readonly PaidEntry[],
  wages: readonly Wage[],
  timezone: string,
): DayRow[] {
  const inOrder = [...entries].sort((one, other) => one.clockIn - other.clockIn);
  return [...groupBy(inOrder, (entry) => entry.date)].map(([date, ofTheDay]) => {
    const hourlyWageCents = wageOn(wages, date);
    const { workedMin, breakMin, earningsCents } = totalOf(
      ofTheDay.map((entry) => payOf(entry, hourlyWageCents)),
    );
    return {
      memberId,
      date,
      entries: ofTheDay.map(({ id, clockIn, clockOut, editNote }) => ({
        id,
        interval: intervalText(clockIn, clockOut, timezone),
        editNote,
      })),
      hourlyWageCents,
      workedMin,
      breakMin,
      earningsCents,
    };
  });
}

export const intervalsOf = (day: DayRow): string => day.entries.map((entry) => entry.interval).join(' / ');

export interface Bar {
  /** The day, or the first day of the month that the range holds. */
  date: LocalDate;
  workedMin: number;
}

/** Everyone's minutes for each day of the range or, where days would be too thin to see, for each month. */
export function barsOf(rows: readonly DayRow[], range: DateRange): { unit: 'day' | 'month'; bars: Bar[] } {
  const dates = datesIn(range);
  const unit = dates.length > MAX_DAY_BARS ? 'month' : 'day';
  const periodOf = (date: LocalDate): string => (unit === 'day' ? date : date.slice(0, 7));
  const rowsByPeriod = groupBy(rows, (row) => periodOf(row.date));
  const bars = dates
    .filter((date) => unit === 'day' || date === range.from || date.endsWith('-01'))
    .map((date) => ({ date, workedMin: totalOf(rowsByPeriod.get(periodOf(date)) ?? []).workedMin }));
  return { unit, bars };
}

export interface Timesheet {
  member: MemberTotals;
  days: DayRow[];
}

export function timesheetsOf(report: { members: MemberTotals[]; rows: DayRow[] }): Timesheet[] {
  const rowsByMember = groupBy(report.rows, (row) => row.memberId);
  return report.members.map((member) => ({ member, days: rowsByMember.get(member.memberId) ?? [] }));
}
