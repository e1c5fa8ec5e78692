import type { StaffRequest } from '../api/requests';
import type { Shift } from '../api/shifts';
import { covers, type DateRange, type LocalDate } from '../calendar';
import { createAbsenceCheck, memberDayKey, sharedDates, type UnavailableDay } from './absence';

interface Placed {
  key: string;
  memberId: string;
  date: LocalDate;
}

export type ShiftEntry = Placed & { kind: 'shift'; shift: Shift; meetsAbsence: boolean };
export type PreferredEntry = Placed & { kind: 'preferred'; request: StaffRequest };
export type UnavailableEntry = Placed & { kind: 'unavailable'; halfDay: boolean };

/** Something that the roster shows for one member on one day. */
export type RosterEntry = ShiftEntry | PreferredEntry | UnavailableEntry;

export interface RosterSources {
  shifts: readonly Shift[];
  unavailable: readonly UnavailableDay[];
  requests: readonly StaffRequest[];
}

/** A preferred day is marked while it waits for an answer and, once approved, until it has a shift. */
function preferredEntries({ shifts, requests }: RosterSources, range: DateRange): PreferredEntry[] {
  const planned = new Set(shifts.map(({ memberId, date }) => memberDayKey(memberId, date)));
  return requests
    .filter(({ type }) => type === 'preferredDay')
    .flatMap((request) => {
      const { id, memberId, status } = request;
      return sharedDates(request, range)
        .filter(
          (date) =>
            status === 'pending' || (status === 'approved' && !planned.has(memberDayKey(memberId, date))),
        )
        .map((date): PreferredEntry => ({
          kind: 'preferred',
          key: `${id} ${date}`,
          memberId,
          date,
          request,
        }));
    });
}

export function rosterEntries(sources: RosterSources, range: DateRange, timezone: string): RosterEntry[] {
  const meetsAbsence = createAbsenceCheck(sources.unavailable, timezone);
  return [
    ...sources.shifts.map((shift): ShiftEntry => {
      const { id: key, memberId, date } = shift;
      return { kind: 'shift', key, memberId, date, shift, meetsAbsence: meetsAbsence(shift) };
    }),
    ...sources.unavailable
      .filter(({ date }) => covers(range, date))
      .map((day): UnavailableEntry => ({
        kind: 'unavailable',
        key: memberDayKey(day.memberId, day.date),
        ...day,
      })),
    ...preferredEntries(sources, range),
  ];
}

export function shiftsAmong(entries: readonly RosterEntry[]): Shift[] {
  return entries.filter((entry) => entry.kind === 'shift').map(({ shift }) => shift);
}
