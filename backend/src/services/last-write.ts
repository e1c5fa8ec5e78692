import { addMs, type Instant } from '@shift/domain/calendar';
import { CLOCK_DOUBT_MS, inTurn, onServerClock } from '@shift/domain/device-time';
import type { Caller } from './scope';

export interface EditStamp {
  updatedAt: Instant;
  editedAt: Instant | null;
  editedBy: string | null;
}

/** A version that differs from the last one, even within the same millisecond. */
export function nextVersion(previous: Instant | undefined, now: Instant): Instant {
  return previous === undefined || previous < now ? now : addMs(previous, 1);
}

/** A time that the body states, on the server's clock, and between the device's previous edit and its next. */
export function datedInTurn(
  { edit, now }: Caller,
  occurredAt: Instant,
  deviceTime: Instant | undefined,
): Instant {
  const dated = inTurn(onServerClock(occurredAt, deviceTime, now), edit.follows, now);
  return dated < edit.madeAt ? dated : edit.madeAt;
}

/** The `editColumns` of a record that the caller creates or changes. */
export function editStamp({ now, edit, member }: Caller, record?: EditStamp): EditStamp {
  return { updatedAt: nextVersion(record?.updatedAt, now), editedAt: edit.madeAt, editedBy: member.id };
}

/**
 * Whether the caller's edit replaces the record, which must be locked. Where it meets someone else's
 * edit the later one wins, and the answer tells the caller either way. It loses to the caller's own,
 * from another device, only if that is later beyond doubt.
 */
export function editWins({ edit, member }: Caller, { updatedAt, editedAt, editedBy }: EditStamp): boolean {
  if (editedBy === null || edit.seenVersion === updatedAt) return true;
  const isOwn = editedBy === member.id;
  const isLater = editedAt === null || addMs(edit.madeAt, isOwn ? CLOCK_DOUBT_MS : 0) >= editedAt;
  if (!isLater) edit.conflict = 'lost';
  else if (!isOwn && edit.seenVersion !== undefined) edit.conflict = 'won';
  return isLater;
}
