import type { EntryFilter, MissedShift, Review } from '@shift/domain/api/time-entries';
import { addDays, covers, msBetween, type DateRange } from '@shift/domain/calendar';
import { memberDayKey, unavailableDays } from '@shift/domain/roster/absence';
import { byClockIn, RECENT_DAYS } from '@shift/domain/time/entry';
import { and, count, inArray, lt, min } from 'drizzle-orm';
import { timeEntries } from '../../data/tables/time-entries';
import { today } from '../date-range';
import { found } from '../refusal';
import { absencesIn } from '../roster/absences';
import type { Caller, Tenant, Transact } from '../scope';
import { inBatches, peopleOf, type Selection } from './batches';
import { isOf, isUnconfirmed, isWithin, rangeOf, requireListable } from './filters';
import { judge, type Judgement } from './judging';

interface Outline extends Selection {
  recent: DateRange;
  excused: Set<string>;
  earlier: Review['earlier'];
}

async function unconfirmedBefore(
  { db }: Tenant,
  range: DateRange,
  memberId?: string,
): Promise<Review['earlier']> {
  const earlier = found(
    await db
      .select({ count: count(), from: min(timeEntries.date) })
      .from(timeEntries)
      .where(and(isUnconfirmed, isOf(memberId), lt(timeEntries.date, range.from))),
  );
  return earlier.from === null ? null : { count: earlier.count, from: earlier.from };
}

/** A year's no-shows would bury the ones that still matter for pay. */
function recentPartOf(tenant: Tenant, { from, to }: DateRange): DateRange {
  const recent = addDays(to < today(tenant) ? to : today(tenant), -RECENT_DAYS);
  return { from: from > recent ? from : recent, to };
}

async function excusedDays(tenant: Tenant, range: DateRange): Promise<Set<string>> {
  const wholeDays = unavailableDays(await absencesIn(tenant, range), range).filter((day) => !day.halfDay);
  return new Set(wholeDays.map(({ memberId, date }) => memberDayKey(memberId, date)));
}

async function readOutline(caller: Caller, { memberId, ...asked }: EntryFilter): Promise<Outline> {
  const range = rangeOf(caller, asked);
  const recent = recentPartOf(caller, range);
  await requireListable(caller, and(isUnconfirmed, isWithin(range), isOf(memberId)));
  return {
    range,
    recent,
    people: await peopleOf(caller, memberId),
    excused: await excusedDays(caller, recent),
    earlier: await unconfirmedBefore(caller, range, memberId),
  };
}

async function reviewBatch(caller: Caller, { people, range, recent }: Outline): Promise<Judgement> {
  const memberIds = people.map(({ id }) => id);
  const rows = await caller.db
    .select()
    .from(timeEntries)
    .where(and(isUnconfirmed, isWithin(range), inArray(timeEntries.memberId, memberIds)));
  const from = rows.reduce((oldest, { date }) => (date < oldest ? date : oldest), recent.from);
  return judge(caller, memberIds, { from, to: range.to }, rows);
}

function whatNeedsALook({ entries, missedShifts, recent, excused }: Outline & Judgement): Judgement {
  const isUnexcused = ({ memberId, date }: MissedShift): boolean =>
    covers(recent, date) && !excused.has(memberDayKey(memberId, date));
  return { entries, missedShifts: missedShifts.filter(isUnexcused) };
}

export async function reviewEntries(transact: Transact, filter: EntryFilter): Promise<Review> {
  const { outline, results } = await inBatches(transact, {
    readOutline: (caller) => readOutline(caller, filter),
    readBatch: async (caller, part) => ({ ...part, ...(await reviewBatch(caller, part)) }),
    workOut: whatNeedsALook,
  });
  return {
    entries: results.flatMap(({ entries }) => entries).sort((a, b) => byClockIn(b, a)),
    missedShifts: results
      .flatMap(({ missedShifts }) => missedShifts)
      .sort((a, b) => msBetween(a.start, b.start)),
    earlier: outline.earlier,
  };
}
