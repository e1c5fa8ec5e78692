import {
  addDays,
  addMs,
  HOUR_MS,
  localDate,
  localTime,
  msBetween,
  type Instant,
  type LocalDate,
} from '../calendar';
import type { Span } from '../roster/shift';
import type { ChecklistKind } from './checklist';

const OVERTIME_MS = 3 * HOUR_MS;
const NIGHT_ENDS = '05:00';

/** A shift's tasks can be done all through the day on which it starts, and until a while after its end. */
export function isShiftAtHand({ start, end }: Span, now: Instant, timezone: string): boolean {
  return (
    localDate(start, timezone) === localDate(now, timezone) ||
    (start <= now && now <= addMs(end, OVERTIME_MS))
  );
}

/** Of one member's shifts, the one that they are working, have just left or are about to begin. */
export function shiftAtHand<Shift extends Span>(
  shifts: Shift[],
  now: Instant,
  timezone: string,
): Shift | undefined {
  const distance = ({ start, end }: Span): number => Math.max(msBetween(now, start), msBetween(end, now), 0);
  return shifts
    .filter((shift) => isShiftAtHand(shift, now, timezone))
    .sort((one, other) => distance(one) - distance(other))[0];
}

/** Closing at 00:30 counts for the evening before, also for someone who is on no shift, or on none yet. */
export function runDate(
  kind: ChecklistKind,
  shift: Span | undefined,
  now: Instant,
  timezone: string,
): LocalDate {
  if (shift && shift.start <= now) return localDate(shift.start, timezone);
  const closesLastNight = kind === 'closing' && localTime(now, timezone) < NIGHT_ENDS;
  return addDays(localDate(now, timezone), closesLastNight ? -1 : 0);
}
