import type { Instant } from '../calendar';
import { ranTooLong, type EntryTimes } from '../time/entry';
import { minutesBetween } from '../time/pay';

export interface OpenEntry {
  clockIn: Instant;
  breakMin: number;
  breakStartedAt: Instant | null;
}

export type ClockState = 'out' | 'in' | 'onBreak' | 'forgotten';

/** `settle` ends an entry at a time that the employee states, in place of a forgotten clock-out. */
export type ClockAction =
  | { type: 'in' | 'out'; breakMin?: number }
  | { type: 'startBreak' | 'endBreak' }
  | { type: 'settle'; clockOut: Instant; breakMin: number };

export type Obstacle =
  'already_clocked_in' | 'not_clocked_in' | 'clock_out_forgotten' | 'break_running' | 'no_break_running';

/** Where each action leaves the member. */
export const STATE_AFTER: Record<ClockAction['type'], ClockState> = {
  in: 'in',
  out: 'out',
  startBreak: 'onBreak',
  endBreak: 'in',
  settle: 'out',
};

export function clockStateOf(open: OpenEntry | null | undefined, now: Instant): ClockState {
  if (!open) return 'out';
  if (ranTooLong({ clockIn: open.clockIn, clockOut: null }, now)) return 'forgotten';
  return open.breakStartedAt ? 'onBreak' : 'in';
}

/** Why the action cannot be taken in this state, if it cannot. */
export function obstacleTo(action: ClockAction, state: ClockState): Obstacle | null {
  if (state === 'out') return action.type === 'in' ? null : 'not_clocked_in';
  if (action.type === 'settle') return null;
  if (state === 'forgotten') return 'clock_out_forgotten';
  switch (action.type) {
    case 'in':
      return 'already_clocked_in';
    case 'out':
      return state === 'onBreak' && action.breakMin === undefined ? 'break_running' : null;
    case 'startBreak':
      return state === 'onBreak' ? 'break_running' : null;
    case 'endBreak':
      return state === 'onBreak' ? null : 'no_break_running';
  }
}

/** The finished breaks and the running one together. */
export function breakMinutesSoFar({ breakMin, breakStartedAt }: OpenEntry, now: Instant): number {
  return breakMin + (breakStartedAt ? Math.max(0, minutesBetween(breakStartedAt, now)) : 0);
}

export function breakFits({ clockIn, clockOut, breakMin }: EntryTimes, now: Instant): boolean {
  return breakMin <= Math.max(0, minutesBetween(clockIn, clockOut ?? now));
}
