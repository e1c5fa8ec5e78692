import {
  addDays,
  instantAt,
  localDate,
  localTime,
  type Instant,
  type LocalDate,
  type LocalTime,
} from '../calendar';
import { MAX_ENTRY_HOURS, type EntryStatus, type EntryTimes } from './entry';
import { minutesBetween } from './pay';

export interface TimesProblem {
  field: keyof EntryTimes;
  code: 'time_in_future' | 'end_before_start' | 'entry_too_long' | 'break_too_long';
}

/** What is wrong with times that someone typed, if anything. */
export function timesProblem({ clockIn, clockOut, breakMin }: EntryTimes, now: Instant): TimesProblem | null {
  if (clockIn > now) return { field: 'clockIn', code: 'time_in_future' };
  if (clockOut !== null) {
    if (clockOut <= clockIn) return { field: 'clockOut', code: 'end_before_start' };
    if (clockOut > now) return { field: 'clockOut', code: 'time_in_future' };
    if (minutesBetween(clockIn, clockOut) > MAX_ENTRY_HOURS * 60)
      return { field: 'clockOut', code: 'entry_too_long' };
  }
  if (breakMin > minutesBetween(clockIn, clockOut ?? now))
    return { field: 'breakMin', code: 'break_too_long' };
  return null;
}

/** What is left out, or null, stays as it is. */
export type NewTimes = { [Field in keyof EntryTimes]?: EntryTimes[Field] | null };

type RunningTimes = EntryTimes & { breakStartedAt: Instant | null };

/** An edited entry waits to be confirmed again. One that still has no end keeps running, and so does its break. */
export function withTimes(entry: RunningTimes, times: NewTimes): RunningTimes & { status: EntryStatus } {
  const clockOut = times.clockOut ?? entry.clockOut;
  return {
    clockIn: times.clockIn ?? entry.clockIn,
    clockOut,
    breakMin: times.breakMin ?? entry.breakMin,
    breakStartedAt: clockOut === null ? entry.breakStartedAt : null,
    status: clockOut === null ? 'open' : 'edited',
  };
}

/** Only what differs, so that an edit which arrives late leaves a newer clock-out or break alone. */
export function changedTimes(
  before: EntryTimes | undefined,
  after: EntryTimes,
): { [Field in keyof EntryTimes]?: NonNullable<EntryTimes[Field]> } {
  const changed = <Field extends keyof EntryTimes>(field: Field) =>
    after[field] === before?.[field] ? undefined : (after[field] ?? undefined);
  return { clockIn: changed('clockIn'), clockOut: changed('clockOut'), breakMin: changed('breakMin') };
}

export interface TypedTimes {
  date: LocalDate;
  start: LocalTime;
  /** Null while the entry is still open. */
  end: LocalTime | null;
}

type Stamps = Omit<EntryTimes, 'breakMin'>;

export function typedTimesOf({ clockIn, clockOut }: Stamps, timezone: string): TypedTimes {
  return {
    date: localDate(clockIn, timezone),
    start: localTime(clockIn, timezone),
    end: clockOut && localTime(clockOut, timezone),
  };
}

/**
 * Turns a form's day and times into stamps. An end before the start is on the next day. A time that was not
 * touched keeps its stamp, with its seconds and its side of a clock change.
 */
export function stampsOf(typed: TypedTimes, timezone: string, original?: Stamps): Stamps {
  const before = original && typedTimesOf(original, timezone);
  const keepsStart = original && before?.date === typed.date && before.start === typed.start;
  const clockIn = keepsStart ? original.clockIn : instantAt(typed.date, typed.start, timezone);
  if (typed.end === null) return { clockIn, clockOut: null };

  const endDate = typed.end < typed.start ? addDays(typed.date, 1) : typed.date;
  const oldEnd = before?.end === typed.end ? original?.clockOut : null;
  const keepsEnd = oldEnd && (keepsStart || localDate(oldEnd, timezone) === endDate);
  return { clockIn, clockOut: keepsEnd ? oldEnd : instantAt(endDate, typed.end, timezone) };
}
