import type { DateRange } from '@shift/domain/calendar';
import type { PaidEntry } from '@shift/domain/time/report';
import { and, count, sql, type Column, type SQL } from 'drizzle-orm';
import { jsonRows, unparsed } from '../../data/json-rows';
import type { JsonText } from '../../data/json-text';
import { GIVEN_RANGE, isAmong, isGivenOrAny, prepared } from '../../data/queries';
import { timeEntries } from '../../data/tables/time-entries';
import { found } from '../refusal';
import type { Tenant } from '../scope';
import { isConfirmed, isUnconfirmed, isWithin } from './filters';

const epochMs = (instant: Column): SQL<number> => sql`(date_part('epoch', ${instant}) * 1000)::bigint`;

const selectConfirmed = prepared((db) => {
  const { id, memberId, date, clockIn, clockOut, breakMin, editNote } = timeEntries;
  const entry = { id, date, clockIn: epochMs(clockIn), clockOut: epochMs(clockOut), breakMin, editNote };
  return db
    .select({ memberId, entries: unparsed(jsonRows(entry)) })
    .from(timeEntries)
    .where(and(isAmong(memberId, sql.placeholder('memberIds')), isWithin(GIVEN_RANGE), isConfirmed))
    .groupBy(memberId)
    .prepare('confirmed_entries');
});

const selectUnconfirmedCount = prepared((db) =>
  db
    .select({ count: count() })
    .from(timeEntries)
    .where(and(isUnconfirmed, isWithin(GIVEN_RANGE), isGivenOrAny(timeEntries.memberId, 'memberId')))
    .prepare('count_unconfirmed'),
);

export async function confirmedByMember(
  { db }: Tenant,
  memberIds: string[],
  range: DateRange,
): Promise<Map<string, JsonText<PaidEntry[]>>> {
  const rows = await selectConfirmed(db).execute({ memberIds, ...range });
  return new Map(rows.map(({ memberId, entries }) => [memberId, entries]));
}

export async function countUnconfirmed({ db }: Tenant, range: DateRange, memberId?: string): Promise<number> {
  return found(await selectUnconfirmedCount(db).execute({ memberId, ...range })).count;
}
