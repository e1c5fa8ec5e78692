import { setImmediate as letOthersIn } from 'node:timers/promises';
import { dayCount, type DateRange } from '@shift/domain/calendar';
import { chunksOf } from '@shift/domain/chunks';
import { byName } from '@shift/domain/i18n/search';
import { and, eq, ne } from 'drizzle-orm';
import { members, type MemberRow } from '../../data/tables/members';
import type { Caller, Transact } from '../scope';

export type Person = Pick<MemberRow, 'id' | 'name' | 'personnelNumber'>;

const MEMBER_DAYS_PER_BATCH = 2000;

/** Everyone who is or was employed, or only the one, by name. */
export async function peopleOf({ db, user }: Caller, memberId: string | undefined): Promise<Person[]> {
  const people = await db
    .select({ id: members.id, name: members.name, personnelNumber: members.personnelNumber })
    .from(members)
    .where(and(ne(members.status, 'pending'), memberId ? eq(members.id, memberId) : undefined))
    .orderBy(members.id);
  return people.sort(byName(user.language));
}

/**
 * Reads a few people at a time, each batch in a short transaction. The embedded database serves one
 * transaction at a time, so a year's report in a single one would hold up every punch until it is done.
 */
export async function inBatches<Result>(
  transact: Transact,
  people: Person[],
  { from, to }: DateRange,
  read: (caller: Caller, batch: Person[]) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const batch of chunksOf(people, Math.ceil(MEMBER_DAYS_PER_BATCH / dayCount({ from, to })))) {
    results.push(await transact((caller) => read(caller, batch)));
    await letOthersIn();
  }
  return results;
}
