import type { ReviewedEntry, TimeEntry } from '../api/time-entries';
import { can, type Actor } from '../permissions';
import { maySettlePayOf } from './access';
import { isPending } from './entry';

export function mayConfirm(viewer: Actor, entry: TimeEntry): boolean {
  return isPending(entry.status) && can(viewer, 'time') && maySettlePayOf(viewer, entry.memberId);
}

/** What one tap confirms. */
export function withoutRemarks(viewer: Actor, entries: readonly ReviewedEntry[]): ReviewedEntry[] {
  return entries.filter((entry) => entry.remarks.length === 0 && mayConfirm(viewer, entry));
}

/** Someone who is simply at work, and needs nothing from a manager yet. */
export const isAtWork = (entry: TimeEntry): boolean => entry.status === 'open' && !entry.flagged;
