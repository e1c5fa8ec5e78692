import { addMs, datesIn, localDate, type DateRange, type LocalDate } from '../calendar';
import type { RequestType } from './request';
import type { Span } from './shift';

/** An approved request for leave, or an approved sickness. */
export interface Absence extends DateRange {
  memberId: string;
  type: RequestType;
  halfDay: boolean;
}

/** All that colleagues learn of an absence. */
export interface UnavailableDay {
  memberId: string;
  date: LocalDate;
  halfDay: boolean;
}

export interface AbsenceTotals {
  leaveDays: number;
  sickDays: number;
}

type AbsentDay = AbsenceTotals & { memberId: string; date: LocalDate };

export const memberDayKey = (memberId: string, date: LocalDate): string => `${date} ${memberId}`;

/** The dates that both ranges hold. */
export function sharedDates(one: DateRange, other: DateRange): LocalDate[] {
  return datesIn({
    from: one.from > other.from ? one.from : other.from,
    to: one.to < other.to ? one.to : other.to,
  });
}

/** Sorted by date and member, so that the order says nothing about the requests behind the days. */
function absentDays(absences: readonly Absence[], range: DateRange): AbsentDay[] {
  const days = new Map<string, AbsentDay>();
  for (const { memberId, type, halfDay, ...dates } of absences) {
    const total = type === 'sick' ? 'sickDays' : 'leaveDays';
    for (const date of sharedDates(dates, range)) {
      const key = memberDayKey(memberId, date);
      const day = days.get(key) ?? { memberId, date, leaveDays: 0, sickDays: 0 };
      day[total] = Math.max(day[total], halfDay ? 0.5 : 1);
      day.leaveDays = Math.min(day.leaveDays, 1 - day.sickDays);
      days.set(key, day);
    }
  }
  return [...days].sort(([one], [other]) => (one < other ? -1 : 1)).map(([, day]) => day);
}

export function unavailableDays(absences: readonly Absence[], range: DateRange): UnavailableDay[] {
  return absentDays(absences, range).map(({ memberId, date, leaveDays, sickDays }) => ({
    memberId,
    date,
    halfDay: leaveDays + sickDays < 1,
  }));
}

/** Calendar days within the range, by member. A day counts once, and sickness during leave counts as sickness. */
export function absenceTotals(absences: readonly Absence[], range: DateRange): Map<string, AbsenceTotals> {
  const totals = new Map<string, AbsenceTotals>();
  for (const day of absentDays(absences, range)) {
    const { leaveDays = 0, sickDays = 0 } = totals.get(day.memberId) ?? {};
    totals.set(day.memberId, { leaveDays: leaveDays + day.leaveDays, sickDays: sickDays + day.sickDays });
  }
  return totals;
}

/** Tells whether a shift reaches into a day on which its member is away, be it only after midnight. */
export function createAbsenceCheck(
  days: readonly UnavailableDay[],
  timezone: string,
): (shift: Span & { memberId: string }) => boolean {
  const absentees = new Set(days.map(({ memberId }) => memberId));
  const keys = new Set(days.map(({ memberId, date }) => memberDayKey(memberId, date)));
  return ({ memberId, start, end }) =>
    absentees.has(memberId) &&
    [start, addMs(end, -1)].some((moment) => keys.has(memberDayKey(memberId, localDate(moment, timezone))));
}
