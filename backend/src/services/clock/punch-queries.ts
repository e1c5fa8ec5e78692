import { and, eq, sql, type Column, type SQL } from 'drizzle-orm';
import { wholeRow } from '../../data/json-rows';
import { prepared } from '../../data/queries';
import { timeEntries } from '../../data/tables/time-entries';
import { wages } from '../../data/tables/wages';
import { isOpenEntryOf } from './open-entry';

// A whole team punches in the same minute, so each punch is a single statement that also brings the wage.

const given = sql.placeholder;
const givenFor = (column: Column, name: string): SQL => sql`${sql.param(given(name), column)}`;

const entryWithWage = {
  entry: wholeRow(timeEntries),
  hourlyWageCents: sql<number | null>`(
    select hourly_wage_cents from ${wages}
    where member_id = ${timeEntries}.member_id and valid_from <= ${timeEntries}.date
    order by valid_from desc limit 1)`,
};

/** Answers no row if a constraint stands in the way. */
export const openEntry = prepared((db) =>
  db
    .insert(timeEntries)
    .values({
      id: given('id'),
      memberId: given('memberId'),
      date: given('date'),
      status: 'open',
      clockIn: given('now'),
      updatedAt: given('now'),
      source: given('source'),
      mocked: given('mocked'),
      inLat: given('lat'),
      inLng: given('lng'),
      inAccuracyM: given('accuracyM'),
      inDistanceM: given('distanceM'),
      inFence: given('fence'),
    })
    .onConflictDoNothing()
    .returning(entryWithWage)
    .prepare('clock_in'),
);

/** Also answers the break as it stood before, by which the caller decides whether the write may stay. */
export const closeEntry = prepared((db) => {
  const before = db
    .select({
      id: timeEntries.id,
      breakMin: timeEntries.breakMin,
      breakStartedAt: timeEntries.breakStartedAt,
    })
    .from(timeEntries)
    .where(isOpenEntryOf(given('memberId')))
    .for('no key update')
    .as('before');
  // With the id alone, a table without statistics gets a plan that runs the subquery once for every entry.
  const isThatEntry = and(eq(timeEntries.id, before.id), isOpenEntryOf(given('memberId')));
  return db
    .update(timeEntries)
    .set({
      status: 'closed',
      // The node that stamped the start may be a little ahead of this one.
      clockOut: sql`greatest(${given('now')}, ${timeEntries.clockIn})`,
      updatedAt: sql`greatest(${given('now')}, ${timeEntries.updatedAt} + interval '1 millisecond')`,
      breakMin: sql`coalesce(${given('breakMin')}, ${timeEntries.breakMin})`,
      breakStartedAt: null,
      mocked: sql`${timeEntries.mocked} or ${given('mocked')}`,
      outSource: givenFor(timeEntries.outSource, 'source'),
      outLat: givenFor(timeEntries.outLat, 'lat'),
      outLng: givenFor(timeEntries.outLng, 'lng'),
      outAccuracyM: givenFor(timeEntries.outAccuracyM, 'accuracyM'),
      outDistanceM: givenFor(timeEntries.outDistanceM, 'distanceM'),
      outFence: givenFor(timeEntries.outFence, 'fence'),
    })
    .from(before)
    .where(isThatEntry)
    .returning({ ...entryWithWage, breakMinBefore: before.breakMin, breakStartBefore: before.breakStartedAt })
    .prepare('clock_out');
});
