import type { TimeEntry } from '../api/time-entries';
import { localDate, type Instant } from '../calendar';
import { withTimes, type NewTimes } from './entry-times';
import { payOf } from './pay';

// What an entry looks like while a manager's edit is still on its way to the server.

export function afterEdit<Entry extends TimeEntry>(
  entry: Entry,
  edit: NewTimes & { editNote: string },
  timezone: string,
): Entry {
  const retimed = withTimes(entry, edit);
  const date = localDate(retimed.clockIn, timezone);
  return { ...entry, ...retimed, ...payOf(retimed, entry.hourlyWageCents), date, editNote: edit.editNote };
}

export function afterVoiding<Entry extends TimeEntry>(entry: Entry, editNote: string): Entry {
  const nothing = payOf({ ...entry, clockOut: null }, entry.hourlyWageCents);
  return { ...entry, ...nothing, status: 'voided', breakStartedAt: null, editNote };
}

const UNPUNCHED = {
  source: 'manual',
  status: 'edited',
  flagged: false,
  selfReported: false,
  mocked: false,
  breakStartedAt: null,
  inLat: null,
  inLng: null,
  inAccuracyM: null,
  inDistanceM: null,
  outLat: null,
  outLng: null,
  outAccuracyM: null,
  outDistanceM: null,
} as const;

/** Its pay stays unknown until the server has looked up the wage. */
export function addedByHand(
  added: Pick<TimeEntry, 'id' | 'memberId' | 'clockIn' | 'clockOut' | 'breakMin' | 'editNote'>,
  business: { id: string; timezone: string },
  now: Instant,
): TimeEntry {
  const date = localDate(added.clockIn, business.timezone);
  return {
    ...UNPUNCHED,
    ...added,
    ...payOf(added, null),
    hourlyWageCents: null,
    businessId: business.id,
    date,
    updatedAt: now,
  };
}
