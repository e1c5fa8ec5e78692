import type { BodyOf } from '@shift/domain/api/catalogue';
import { can } from '@shift/domain/permissions';
import { maySettlePayOf } from '@shift/domain/time/access';
import { isPending } from '@shift/domain/time/entry';
import { and, eq, inArray, isNotNull, ne, or } from 'drizzle-orm';
import { corrections, timeEntries, type TimeEntryRow } from '../../data/tables/time-entries';
import { notFound, Refusal } from '../refusal';
import type { Caller } from '../scope';
import { isUnconfirmed } from './filters';
import { lockEntries, moveEntries } from './history';

async function lockToSettle(caller: Caller, ids: string[]): Promise<TimeEntryRow[]> {
  const entries = await lockEntries(caller, inArray(timeEntries.id, ids));
  if (entries.length < new Set(ids).size) throw notFound();
  if (!entries.every((entry) => maySettlePayOf(caller.member, entry.memberId)))
    throw new Refusal(403, 'own_hours', 'Only the owner confirms their own hours.');
  return entries;
}

/** What is confirmed already is left alone, so a retry, or a second manager, changes nothing. */
export async function confirmEntries(
  caller: Caller,
  { ids, seen }: BodyOf<'POST /timeentries/confirm'>,
): Promise<{ confirmed: number }> {
  const entries = (await lockToSettle(caller, ids)).filter((entry) => entry.status !== 'confirmed');
  const changedIds = entries
    .filter((entry) => seen && seen[entry.id] !== entry.updatedAt)
    .map(({ id }) => id);
  if (changedIds.length > 0)
    throw new Refusal(409, 'entry_changed', 'An entry changed since it was seen.', { ids: changedIds });
  if (!entries.every((entry) => isPending(entry.status)))
    throw new Refusal(409, 'entry_not_finished', 'An open or voided entry cannot be confirmed.');

  await moveEntries(caller, entries, 'confirmed');
  return { confirmed: entries.length };
}

export async function reopenEntries(caller: Caller, ids: string[]): Promise<{ reopened: number }> {
  const entries = (await lockToSettle(caller, ids)).filter((entry) => entry.status === 'confirmed');
  await moveEntries(caller, entries, 'reopened');
  return { reopened: entries.length };
}

/** What waits for this member: entries that they may confirm or must end, and corrections to decide. */
export async function countToConfirm({ db, member }: Caller): Promise<number> {
  if (!can(member, 'time')) return 0;
  const entries = await db.$count(
    timeEntries,
    and(
      isUnconfirmed,
      or(ne(timeEntries.status, 'open'), isNotNull(timeEntries.flag)),
      maySettlePayOf(member, member.id) ? undefined : ne(timeEntries.memberId, member.id),
    ),
  );
  return entries + (await db.$count(corrections, eq(corrections.status, 'pending')));
}
