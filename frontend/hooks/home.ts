import type { Shift } from '@shift/domain/api/shifts';
import { addDays, weekOf } from '@shift/domain/calendar';
import { shiftAtHand } from '@shift/domain/checklists/day';
import { createAbsenceCheck } from '@shift/domain/roster/absence';
import { useMembers } from './members';
import { useNow, useToday } from './now';
import { useUnavailableDays } from './requests';
import { useMe } from './session';
import { useShifts } from './shifts';
import { together } from './together';
import type { ResourceState } from './use-resource';

const DAYS_AHEAD = 28;

export interface OwnShifts {
  atHand: Shift | null;
  next: Shift[];
}

export interface TeamShifts {
  shifts: Shift[];
  isAbsentFrom(shift: Shift): boolean;
}

export function useOwnShifts(): ResourceState<OwnShifts> {
  const { member, business } = useMe();
  const now = useNow();
  // The range moves only once a week, so that yesterday's answer still serves without a signal.
  const week = weekOf(useToday());
  const range = { from: addDays(week.from, -1), to: addDays(week.to, DAYS_AHEAD) };
  const { data, ...state } = useShifts({ ...range, memberId: member.id });
  const atHand = shiftAtHand(data ?? [], now, business.timezone) ?? null;
  return {
    ...state,
    data: data && { atHand, next: data.filter((shift) => shift !== atHand && shift.start > now) },
  };
}

/** Everyone's shifts from yesterday to tomorrow. It waits for the members, so that no row shows without its name. */
export function useTeamShifts(): ResourceState<TeamShifts> {
  const { timezone } = useMe().business;
  const today = useToday();
  const range = { from: addDays(today, -1), to: addDays(today, 1) };
  const { data, ...state } = together({
    shifts: useShifts(range),
    absences: useUnavailableDays(range),
    members: useMembers(),
  });
  const wholeDays = data?.absences.filter(({ halfDay }) => !halfDay) ?? [];
  return {
    ...state,
    data: data && { shifts: data.shifts, isAbsentFrom: createAbsenceCheck(wholeDays, timezone) },
  };
}
