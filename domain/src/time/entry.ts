import { HOUR_MS, msBetween, type Instant, type LocalDate, type Moment } from '../calendar';

export const ENTRY_SOURCES = ['phone', 'kiosk', 'manual'] as const;
export type EntrySource = (typeof ENTRY_SOURCES)[number];

export const ENTRY_STATUSES = ['open', 'closed', 'edited', 'confirmed', 'voided'] as const;
export type EntryStatus = (typeof ENTRY_STATUSES)[number];

/** Finished, and waiting for a manager. */
const PENDING_STATUSES = ['closed', 'edited'] as const satisfies EntryStatus[];
export const UNCONFIRMED_STATUSES = ['open', ...PENDING_STATUSES] as const satisfies EntryStatus[];

/** Why an entry was brought to the managers' attention while it was open. */
export const ENTRY_FLAGS = ['open_too_long', 'deactivated'] as const;
export type EntryFlag = (typeof ENTRY_FLAGS)[number];

/** What an entry's history records. Ordinary punches are not among them: the entry itself holds those. */
export const ENTRY_ACTIONS = [
  'added',
  'edited',
  'corrected',
  'self_reported',
  'break_entered',
  'confirmed',
  'reopened',
  'wage_changed',
  'voided',
] as const;
export type EntryAction = (typeof ENTRY_ACTIONS)[number];

export const CORRECTION_STATUSES = ['pending', 'approved', 'declined', 'withdrawn'] as const;
export type CorrectionStatus = (typeof CORRECTION_STATUSES)[number];

/** Past this, a clock-out counts as forgotten. */
export const MAX_OPEN_HOURS = 16;
/** No entry that someone types may be longer. */
export const MAX_ENTRY_HOURS = 24;
export const MAX_CONFIRMED_AT_ONCE = 5000;
/** Two months of 400 people. The report has no such limit. */
export const MAX_LISTED_ENTRIES = 20_000;
export const MAX_PENDING_CORRECTIONS = 50;
/** This month and the last, whose pay may still be open. */
export const RECENT_DAYS = 62;
export const COORDINATES_KEPT_DAYS = 90;

export interface EntryTimes<Stamp extends Moment = Instant> {
  clockIn: Stamp;
  clockOut: Stamp | null;
  breakMin: number;
}

export interface DatedEntry extends EntryTimes {
  id: string;
  date: LocalDate;
}

export function timesOf({ clockIn, clockOut, breakMin }: EntryTimes): EntryTimes {
  return { clockIn, clockOut, breakMin };
}

export function byClockIn(a: { clockIn: Instant }, b: { clockIn: Instant }): number {
  return Number(a.clockIn > b.clockIn) - Number(a.clockIn < b.clockIn);
}

export function isPending(status: EntryStatus): boolean {
  return PENDING_STATUSES.some((pending) => pending === status);
}

export function ranTooLong({ clockIn, clockOut }: Omit<EntryTimes, 'breakMin'>, now: Instant): boolean {
  return msBetween(clockIn, clockOut ?? now) > MAX_OPEN_HOURS * HOUR_MS;
}
