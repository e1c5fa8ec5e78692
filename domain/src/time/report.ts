import type { DayRow, MemberTotals } from '../api/time-reports';
import { datesIn, type DateRange, type Instant, type LocalDate } from '../calendar';
import { groupBy } from '../group-by';
import { byClockIn } from './entry';
import { intervalText } from './intervals';
import { payOf, totalOf } from './pay';
import { wageOn, type Wage } from './wages';

export interface PaidEntry {
  date: LocalDate;
  clockIn: Instant;
  clockOut: Instant;
  breakMin: number;
}

/** One member's confirmed entries, as a row for each day. */
export function dayRowsOf(
  memberId: string,
  entries: readonly PaidEntry[],
  wages: readonly Wage[],
  timezone: string,
): DayRow[] {
  const entriesByDate = groupBy([...entries].sort(byClockIn), (entry) => entry.date);
  return [...entriesByDate].map(([date, ofTheDay]) => {
    const hourlyWageCents = wageOn(wages, date);
    return {
      memberId,
      date,
      intervals: ofTheDay.map((entry) => intervalText(entry.clockIn, entry.clockOut, timezone)),
      hourlyWageCents,
      ...totalOf(ofTheDay.map((entry) => payOf(entry, hourlyWageCents))),
    };
  });
}

export interface Absence extends DateRange {
  type: 'leave' | 'sick';
  halfDay: boolean;
}

function sharesByDate(absences: readonly Absence[], range: DateRange): Map<LocalDate, number> {
  const shares = new Map<LocalDate, number>();
  for (const { from, to, halfDay } of absences) {
    const within = { from: from > range.from ? from : range.from, to: to < range.to ? to : range.to };
    for (const date of datesIn(within))
      shares.set(date, Math.min(1, (shares.get(date) ?? 0) + (halfDay ? 0.5 : 1)));
  }
  return shares;
}

/** Calendar days within the range. Absences of one kind that overlap count once. */
export function absentDays(absences: readonly Absence[], type: Absence['type'], range: DateRange): number {
  const shares = sharesByDate(
    absences.filter((absence) => absence.type === type),
    range,
  );
  return [...shares.values()].reduce((sum, share) => sum + share, 0);
}

/** The chart's bars: everyone's minutes for each day of the range. */
export function minutesPerDay(
  rows: readonly DayRow[],
  range: DateRange,
): { date: LocalDate; workedMin: number }[] {
  const rowsByDate = groupBy(rows, (row) => row.date);
  return datesIn(range).map((date) => ({ date, workedMin: totalOf(rowsByDate.get(date) ?? []).workedMin }));
}

export interface Timesheet {
  member: MemberTotals;
  days: DayRow[];
}

export function timesheetsOf(report: { members: MemberTotals[]; rows: DayRow[] }): Timesheet[] {
  const rowsByMember = groupBy(report.rows, (row) => row.memberId);
  return report.members.map((member) => ({ member, days: rowsByMember.get(member.memberId) ?? [] }));
}
