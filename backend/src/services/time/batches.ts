import { setImmediate as letOthersIn } from 'node:timers/promises';
import { dayCount, type DateRange } from '@shift/domain/calendar';
import { chunksOf } from '@shift/domain/chunks';
import { byName } from '@shift/domain/i18n/search';
import { and, ne } from 'drizzle-orm';
import { jsonRows } from '../../data/json-rows';
import { isGivenOrAny, prepared } from '../../data/queries';
import { members, type MemberRow } from '../../data/tables/members';
import { found } from '../refusal';
import type { Caller, Transact } from '../scope';

export type Person = Pick<MemberRow, 'id' | 'name' | 'personnelNumber'>;

/** Whose hours are read, and on which days. */
export interface Selection {
  people: Person[];
  range: DateRange;
}

const MEMBER_DAYS_PER_BATCH = 2000;

const selectPeople = prepared((db) => {
  const { id, name, personnelNumber } = members;
  return db
    .select({ people: jsonRows({ id, name, personnelNumber }, id) })
    .from(members)
    .where(and(ne(members.status, 'pending'), isGivenOrAny(id, 'memberId')))
    .prepare('people');
});

/** Everyone who is or was employed, or only the one, by name. */
export async function peopleOf({ db, user }: Caller, memberId: string | undefined): Promise<Person[]> {
  return found(await selectPeople(db).execute({ memberId })).people.sort(byName(user.language));
}

interface Reading<Outline, Batch, Result> {
  readOutline(caller: Caller): Promise<Outline>;
  readBatch(caller: Caller, part: Outline): Promise<Batch>;
  /** Runs once the batch's transaction has ended. */
  workOut(batch: Batch): Result;
}

/**
 * Reads an outline, and then its people a few at a time. The embedded database serves one transaction at a time, so
 * a year's report in a single one would hold up every punch. Each batch after the first therefore gets its own.
 */
export async function inBatches<Outline extends Selection, Batch, Result>(
  transact: Transact,
  { readOutline, readBatch, workOut }: Reading<Outline, Batch, Result>,
): Promise<{ outline: Outline; results: Result[] }> {
  const { outline, first, unread } = await transact(async (caller) => {
    const outline = await readOutline(caller);
    const size = Math.ceil(MEMBER_DAYS_PER_BATCH / dayCount(outline.range));
    const [people, ...unread] = chunksOf(outline.people, size);
    return { outline, first: people && (await readBatch(caller, { ...outline, people })), unread };
  });
  const results = first ? [workOut(first)] : [];
  for (const people of unread) {
    await letOthersIn();
    results.push(workOut(await transact((caller) => readBatch(caller, { ...outline, people }))));
  }
  return { outline, results };
}
