import type { TimeEntry } from '@shift/domain/api/time-entries';
import { addDays } from '@shift/domain/calendar';
import { and, desc, eq, gte, ne, or, sql } from 'drizzle-orm';
import { prepared } from '../../data/queries';
import { timeEntries } from '../../data/tables/time-entries';
import { today } from '../date-range';
import type { Caller } from '../scope';
import { isOpen } from '../time/filters';
import { presentEntries } from '../time/present';

const recentQuery = prepared((db) =>
  db
    .select()
    .from(timeEntries)
    .where(
      and(
        eq(timeEntries.memberId, sql.placeholder('memberId')),
        ne(timeEntries.status, 'voided'),
        or(isOpen, gte(timeEntries.date, sql.placeholder('from'))),
      ),
    )
    .orderBy(desc(timeEntries.clockIn), desc(timeEntries.clockOut))
    .prepare('recent_entries'),
);

/** From yesterday, since a shift that ends after midnight belongs to the day before. */
export async function recentEntries(caller: Caller): Promise<TimeEntry[]> {
  const from = addDays(today(caller), -1);
  const rows = await recentQuery(caller.db).execute({ memberId: caller.member.id, from });
  return presentEntries(caller, rows, caller.member);
}
