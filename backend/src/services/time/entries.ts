import type { QueryOf } from '@shift/domain/api/catalogue';
import type { EntryChange, EntryDetail, TimeEntry } from '@shift/domain/api/time-entries';
import { can } from '@shift/domain/permissions';
import { maySeeHoursOf } from '@shift/domain/time/access';
import { and, eq, getTableColumns, not } from 'drizzle-orm';
import { members } from '../../data/tables/members';
import { entryChanges, timeEntries } from '../../data/tables/time-entries';
import { found, notAllowed } from '../refusal';
import type { Caller, Tenant } from '../scope';
import { isOf, isWithin, rangeOf, requireListable } from './filters';
import { judge } from './judging';
import { presentEntries } from './present';

const isVoided = eq(timeEntries.status, 'voided');
const VOIDED_FILTERS = { without: not(isVoided), with: undefined, only: isVoided };

export async function listEntries(caller: Caller, query: QueryOf<'GET /timeentries'>): Promise<TimeEntry[]> {
  const { db, member } = caller;
  const memberId = query.memberId ?? (can(member, 'time') ? undefined : member.id);
  if (memberId && !maySeeHoursOf(member, memberId)) throw notAllowed();
  const isListed = and(isWithin(rangeOf(caller, query)), isOf(memberId), VOIDED_FILTERS[query.voided]);
  if (!memberId) await requireListable(caller, isListed);
  const rows = await db
    .select()
    .from(timeEntries)
    .where(isListed)
    .orderBy(timeEntries.clockIn, timeEntries.id);
  return presentEntries(caller, rows, member);
}

function historyOf({ db }: Tenant, entryId: string): Promise<EntryChange[]> {
  return db
    .select({ ...getTableColumns(entryChanges), byName: members.name })
    .from(entryChanges)
    .leftJoin(members, eq(members.id, entryChanges.byMemberId))
    .where(eq(entryChanges.entryId, entryId))
    .orderBy(entryChanges.at);
}

export async function describeEntry(caller: Caller, id: string): Promise<EntryDetail> {
  const entry = found(await caller.db.select().from(timeEntries).where(eq(timeEntries.id, id)));
  if (!maySeeHoursOf(caller.member, entry.memberId)) throw notAllowed();
  const day = { from: entry.date, to: entry.date };
  const { entries } = await judge(caller, [entry.memberId], day, [entry]);
  return { ...entry, ...found(entries), history: await historyOf(caller, id) };
}
