import type { BreakPunch } from '@shift/domain/api/clock';
import type { Instant } from '@shift/domain/calendar';
import { breakFits, breakMinutesSoFar } from '@shift/domain/clock/state';
import { isPending, type EntryTimes } from '@shift/domain/time/entry';
import { eq } from 'drizzle-orm';
import { timeEntries, type TimeEntryRow } from '../../data/tables/time-entries';
import { nextVersion } from '../last-write';
import { found, notAllowed, Refusal } from '../refusal';
import type { Caller, Tenant } from '../scope';
import { announceEntry, changeEntry, lockEntry } from '../time/history';
import { lockOpenEntry } from './open-entry';

export function requireBreakFits(times: EntryTimes, now: Instant): void {
  if (!breakFits(times, now))
    throw new Refusal(422, 'break_too_long', 'The break is longer than the entry.').at('breakMin');
}

export async function punchBreak(
  tenant: Tenant,
  memberId: string,
  { action }: BreakPunch,
): Promise<TimeEntryRow> {
  const { db, now } = tenant;
  const entry = await lockOpenEntry(tenant, memberId, { type: action });
  announceEntry(tenant, entry);
  return found(
    await db
      .update(timeEntries)
      .set({
        breakMin: breakMinutesSoFar(entry, now),
        breakStartedAt: action === 'startBreak' ? now : null,
        updatedAt: nextVersion(entry.updatedAt, now),
      })
      .where(eq(timeEntries.id, entry.id))
      .returning(),
  );
}

export async function enterBreak(caller: Caller, entryId: string, breakMin: number): Promise<TimeEntryRow> {
  const entry = await lockEntry(caller, entryId);
  if (entry.memberId !== caller.member.id) throw notAllowed();
  if (entry.status !== 'open' && !isPending(entry.status))
    throw new Refusal(409, 'break_settled', 'The entry is confirmed or voided. Ask for a correction.');
  if (breakMin === entry.breakMin && entry.breakStartedAt === null) return entry;

  requireBreakFits({ ...entry, breakMin }, caller.now);
  return changeEntry(
    caller,
    entry,
    { breakMin, breakStartedAt: null },
    { action: 'break_entered', byMemberId: caller.member.id },
  );
}
