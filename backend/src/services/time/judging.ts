import type { Review } from '@shift/domain/api/time-entries';
import { addDays, instantsOf, localDate, type DateRange } from '@shift/domain/calendar';
import { groupBy } from '@shift/domain/group-by';
import type { PlannedShift } from '@shift/domain/time/plan';
import { judgeEntries, type JudgedEntry } from '@shift/domain/time/remarks';
import { wageOn } from '@shift/domain/time/wages';
import { and, between, eq, gte, inArray, lt, ne, sql } from 'drizzle-orm';
import { shifts } from '../../data/tables/shifts';
import { corrections, timeEntries, type TimeEntryRow } from '../../data/tables/time-entries';
import type { Caller, Tenant } from '../scope';
import { pricedEntry, wagesSeenBy } from './present';
import { wagesByMember } from './wages';

export type Judgement = Pick<Review, 'entries' | 'missedShifts'>;

/** A day's rest and its plan depend on the days around it. */
const CONTEXT_DAYS = 2;

async function entriesByMember(
  { db, member }: Caller,
  memberIds: string[],
  { from, to }: DateRange,
): Promise<Map<string, JudgedEntry[]>> {
  const { id, memberId, date, clockIn, clockOut, breakMin, flag, selfReported, mocked } = timeEntries;
  // Nobody needs to be warned of their own edit.
  const selfEdited = sql<boolean>`(${timeEntries.editNote} <> '' and ${timeEntries.editedBy} = ${memberId}
    and ${memberId} <> ${member.id}) is true`;
  const rows = await db
    .select({ id, memberId, date, clockIn, clockOut, breakMin, flag, selfReported, selfEdited, mocked })
    .from(timeEntries)
    .where(and(inArray(memberId, memberIds), between(date, from, to), ne(timeEntries.status, 'voided')));
  return groupBy(rows, (entry) => entry.memberId);
}

async function shiftsByMember(
  { db, business }: Tenant,
  memberIds: string[],
  range: DateRange,
): Promise<Map<string, PlannedShift[]>> {
  const { id, memberId, start, end, breakMin } = shifts;
  const span = instantsOf(range, business.timezone);
  const rows = await db
    .select({ id, memberId, start, end, breakMin })
    .from(shifts)
    .where(and(inArray(memberId, memberIds), gte(start, span.start), lt(start, span.end)));
  const dated = rows.map((shift) => ({ ...shift, date: localDate(shift.start, business.timezone) }));
  return groupBy(dated, (shift) => shift.memberId);
}

async function disputedEntryIds({ db }: Tenant): Promise<Set<string>> {
  const rows = await db
    .select({ entryId: corrections.entryId })
    .from(corrections)
    .where(eq(corrections.status, 'pending'));
  return new Set(rows.flatMap(({ entryId }) => entryId ?? []));
}

/** Gives the rows, which lie in the range, their remarks and planned times, and finds the shifts nobody clocked. */
export async function judge(
  caller: Caller,
  memberIds: string[],
  range: DateRange,
  rows: TimeEntryRow[],
): Promise<Judgement> {
  const around = { from: addDays(range.from, -CONTEXT_DAYS), to: addDays(range.to, CONTEXT_DAYS) };
  const clocked = await entriesByMember(caller, memberIds, around);
  const planned = await shiftsByMember(caller, memberIds, around);
  const wages = await wagesByMember(caller, memberIds);
  const disputedIds = await disputedEntryIds(caller);
  const rowsByMember = groupBy(rows, (row) => row.memberId);

  const judgement: Judgement = { entries: [], missedShifts: [] };
  for (const memberId of memberIds) {
    const { verdicts, missed } = judgeEntries(
      {
        entries: clocked.get(memberId) ?? [],
        shifts: planned.get(memberId) ?? [],
        hasWage: wages.has(memberId),
        disputedIds,
      },
      caller.now,
    );
    for (const row of rowsByMember.get(memberId) ?? []) {
      const entry = pricedEntry(
        row,
        wageOn(wagesSeenBy(caller.member, wages, memberId), row.date),
        caller.now,
      );
      judgement.entries.push({ ...entry, remarks: [], planned: null, ...verdicts.get(row.id) });
    }
    for (const shift of missed) judgement.missedShifts.push({ ...shift, memberId });
  }
  return judgement;
}
