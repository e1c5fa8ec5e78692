import { tzOffset } from '@date-fns/tz/tzOffset';

/** A day in the business's timezone, as `YYYY-MM-DD`. */
export type LocalDate = string;
/** A wall-clock time in the business's timezone, as `HH:MM`. */
export type LocalTime = string;
/** A moment, as ISO 8601 in UTC with milliseconds. Two of them compare as strings. */
export type Instant = string;
/** An instant, or its milliseconds since 1970, which spare a long report the parsing. */
export type Moment = Instant | number;

export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function epochMsOf(moment: Moment): number {
  return typeof moment === 'number' ? moment : Date.parse(moment);
}

export function toInstant(moment: Moment): Instant {
  return new Date(moment).toISOString();
}

export function addMs(instant: Instant, ms: number): Instant {
  return toInstant(Date.parse(instant) + ms);
}

export function msBetween(earlier: Instant, later: Instant): number {
  return Date.parse(later) - Date.parse(earlier);
}

const OFFSET_STEP_MS = 15 * MINUTE_MS;
const MAX_KNOWN_OFFSETS = 100_000;
const knownOffsets = new Map<string, Map<number, number>>();
let knownOffsetCount = 0;

// Asking Intl costs microseconds, which a year's report multiplies by every stamp.
// Clocks only ever change on a quarter hour, so one answer serves the whole quarter.
function offsetMs(epochMs: number, timezone: string): number {
  const step = Math.floor(epochMs / OFFSET_STEP_MS);
  let offset = knownOffsets.get(timezone)?.get(step);
  if (offset === undefined) {
    if (++knownOffsetCount % MAX_KNOWN_OFFSETS === 0) knownOffsets.clear();
    offset = Math.round(tzOffset(timezone, new Date(step * OFFSET_STEP_MS)) * MINUTE_MS);
    knownOffsets.set(timezone, (knownOffsets.get(timezone) ?? new Map<number, number>()).set(step, offset));
  }
  return offset;
}

/** The milliseconds at which a clock in UTC reads like the business's wall clock. */
function wallMsOf(moment: Moment, timezone: string): number {
  const epochMs = epochMsOf(moment);
  return epochMs + offsetMs(epochMs, timezone);
}

/** What the business's wall clock shows, as `YYYY-MM-DDTHH:MM:SS`. */
export function wallClock(instant: Instant, timezone: string): string {
  return toInstant(wallMsOf(instant, timezone)).slice(0, 19);
}

export function localDate(instant: Instant, timezone: string): LocalDate {
  return wallClock(instant, timezone).slice(0, 10);
}

const twoDigits = (number: number): string => (number < 10 ? `0${number}` : `${number}`);

/** The wall clock's time, and its day counted from 1970. Several times quicker than `wallClock`. */
export function localDayAndTime(moment: Moment, timezone: string): { day: number; time: LocalTime } {
  const wallMs = wallMsOf(moment, timezone);
  const day = Math.floor(wallMs / DAY_MS);
  const minutes = Math.floor((wallMs - day * DAY_MS) / MINUTE_MS);
  return { day, time: `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}` };
}

export function localTime(instant: Instant, timezone: string): LocalTime {
  return localDayAndTime(instant, timezone).time;
}

/** A time that occurs twice means its first occurrence; one that the clocks skip moves forward. */
export function instantAt(date: LocalDate, time: LocalTime, timezone: string): Instant {
  const wallMs = Date.parse(`${date}T${time}:00Z`);
  const withEarlierOffset = wallMs - offsetMs(wallMs - DAY_MS, timezone);
  const withLaterOffset = wallMs - offsetMs(wallMs + DAY_MS, timezone);
  const showsThatTime = (epochMs: number): boolean => epochMs + offsetMs(epochMs, timezone) === wallMs;
  return toInstant([withEarlierOffset, withLaterOffset].find(showsThatTime) ?? withEarlierOffset);
}

export function addDays(date: LocalDate, days: number): LocalDate {
  return toInstant(Date.parse(date) + days * DAY_MS).slice(0, 10);
}

export function daysBetween(earlier: LocalDate, later: LocalDate): number {
  return Math.round((Date.parse(later) - Date.parse(earlier)) / DAY_MS);
}

/** 1 is Monday and 7 is Sunday. */
export function weekday(date: LocalDate): number {
  return new Date(date).getUTCDay() || 7;
}

export function weekOf(date: LocalDate): DateRange {
  const from = addDays(date, 1 - weekday(date));
  return { from, to: addDays(from, 6) };
}

/** The month that holds the date, or the one that many months later. */
export function monthOf(date: LocalDate, monthsLater = 0): DateRange {
  const day = new Date(date);
  const firstOf = (months: number): LocalDate =>
    toInstant(Date.UTC(day.getUTCFullYear(), day.getUTCMonth() + months)).slice(0, 10);
  return { from: firstOf(monthsLater), to: addDays(firstOf(monthsLater + 1), -1) };
}

export function covers({ from, to }: DateRange, date: LocalDate): boolean {
  return from <= date && date <= to;
}

export function dayCount({ from, to }: DateRange): number {
  return daysBetween(from, to) + 1;
}

export function datesIn(range: DateRange): LocalDate[] {
  return Array.from({ length: dayCount(range) }, (_, days) => addDays(range.from, days));
}

/** The moments that the days cover: from `start` up to, but without, `end`. */
export function instantsOf({ from, to }: DateRange, timezone: string): { start: Instant; end: Instant } {
  return { start: instantAt(from, '00:00', timezone), end: instantAt(addDays(to, 1), '00:00', timezone) };
}
