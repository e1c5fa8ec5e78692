import {
  addDays,
  instantAt,
  localDate,
  localTime,
  MINUTE_MS,
  msBetween,
  type Instant,
  type LocalDate,
  type LocalTime,
} from '../calendar';
import { sumBy } from '../sum-by';

export const SHIFT_LIMITS = { hours: 16, roleLength: 40, tasks: 20, atOnce: 2000 } as const;

export interface Span {
  start: Instant;
  end: Instant;
}

export interface ShiftTimes extends Span {
  breakMin: number;
}

/** A shift as it is typed and read: a day and two times on the business's wall clock. */
export interface WallTimes {
  date: LocalDate;
  start: LocalTime;
  end: LocalTime;
}

export type ShiftProblem =
  | { field: 'end'; code: 'shift_reversed' | 'shift_too_long' }
  | { field: 'breakMin'; code: 'shift_all_break' };

const lengthMin = ({ start, end }: Span): number => msBetween(start, end) / MINUTE_MS;

export function shiftProblem(shift: ShiftTimes): ShiftProblem | null {
  const minutes = lengthMin(shift);
  if (minutes <= 0) return { field: 'end', code: 'shift_reversed' };
  if (minutes > SHIFT_LIMITS.hours * 60) return { field: 'end', code: 'shift_too_long' };
  if (shift.breakMin >= minutes) return { field: 'breakMin', code: 'shift_all_break' };
  return null;
}

export function plannedMin(shifts: readonly ShiftTimes[]): number {
  return sumBy(shifts, (shift) => lengthMin(shift) - shift.breakMin);
}

/** Spans that only touch do not overlap. */
export const overlaps = (one: Span, other: Span): boolean => one.start < other.end && other.start < one.end;

export const byStart = (one: Span, other: Span): number =>
  Number(one.start > other.start) - Number(one.start < other.start);

export function wallTimesOf({ start, end }: Span, timezone: string): WallTimes {
  return {
    date: localDate(start, timezone),
    start: localTime(start, timezone),
    end: localTime(end, timezone),
  };
}

/**
 * An end before the start lies on the next day. Times that `previous` shows already keep their moments,
 * which matters in the hour that the clocks repeat.
 */
export function spanAt({ date, start, end }: WallTimes, timezone: string, previous?: Span): Span {
  const shown = previous && wallTimesOf(previous, timezone);
  const kept = shown?.date === date && shown.start === start ? previous : undefined;
  return {
    start: kept?.start ?? instantAt(date, start, timezone),
    end:
      kept && shown?.end === end ? kept.end : instantAt(end < start ? addDays(date, 1) : date, end, timezone),
  };
}
