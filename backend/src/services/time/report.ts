import type { EntryFilter } from '@shift/domain/api/time-entries';
import type { TimeReport } from '@shift/domain/api/time-reports';
import type { DateRange } from '@shift/domain/calendar';
import { groupBy } from '@shift/domain/group-by';
import { can } from '@shift/domain/permissions';
import { absenceTotals, type AbsenceTotals } from '@shift/domain/roster/absence';
import { totalOf } from '@shift/domain/time/pay';
import { dayRowsOf, type PaidEntry, type Timesheet } from '@shift/domain/time/report';
import { and, eq } from 'drizzle-orm';
import { packedRows } from '../../data/packed-rows';
import { isAmong } from '../../data/queries';
import { timeEntries } from '../../data/tables/time-entries';
import { found } from '../refusal';
import { absencesIn } from '../roster/absences';
import type { Caller, Tenant, Transact } from '../scope';
import { inBatches, peopleOf, type Person } from './batches';
import { countPendingCorrections } from './corrections';
import { isOf, isUnconfirmed, isWithin, rangeOf } from './filters';
import { wagesSeenBy } from './present';
import { wagesByMember } from './wages';

/** Null for those who may not know. Leave alone would betray sickness, as the rest of "unavailable". */
type Absences = Map<string, AbsenceTotals> | null;

async function confirmedByMember(
  { db }: Tenant,
  memberIds: string[],
  range: DateRange,
): Promise<Map<string, PaidEntry[]>> {
  const { id, memberId, date, clockIn, clockOut, breakMin, editNote } = timeEntries;
  const packed = await db
    .select({ rows: packedRows({ id, memberId, date, clockIn, clockOut, breakMin, editNote }) })
    .from(timeEntries)
    .where(and(isAmong(memberId, memberIds), isWithin(range), eq(timeEntries.status, 'confirmed')));
  const ended = found(packed).rows.filter(
    (entry): entry is typeof entry & PaidEntry => entry.clockOut !== null,
  );
  return groupBy(ended, (entry) => entry.memberId);
}

async function readTimesheets(
  caller: Caller,
  people: Person[],
  range: DateRange,
  absences: Absences,
): Promise<Timesheet[]> {
  const memberIds = people.map(({ id }) => id);
  // Wages first: a change that lands between the two reads then only takes its reopened entries out.
  const wages = await wagesByMember(caller, memberIds);
  const entries = await confirmedByMember(caller, memberIds, range);

  return people.map(({ id: memberId, ...person }) => {
    const knownWages = wagesSeenBy(caller.member, wages, memberId);
    const days = dayRowsOf(memberId, entries.get(memberId) ?? [], knownWages, caller.business.timezone);
    const member = {
      memberId,
      ...person,
      ...totalOf(days),
      daysWorked: days.length,
      leaveDays: absences && (absences.get(memberId)?.leaveDays ?? 0),
      sickDays: absences && (absences.get(memberId)?.sickDays ?? 0),
      wageMissing: days.length > 0 && !wages.has(memberId),
    };
    return { member, days };
  });
}

export async function buildReport(
  transact: Transact,
  { memberId, ...asked }: EntryFilter,
): Promise<TimeReport> {
  const { range, people, absences, seesAllPay, ...leftOut } = await transact(async (caller) => {
    const range = rangeOf(caller, asked);
    return {
      range,
      people: await peopleOf(caller, memberId),
      absences: can(caller.member, 'requests')
        ? absenceTotals(await absencesIn(caller, range, memberId), range)
        : null,
      unconfirmedCount: await caller.db.$count(
        timeEntries,
        and(isUnconfirmed, isWithin(range), isOf(memberId)),
      ),
      pendingCorrectionCount: await countPendingCorrections(caller, range, memberId),
      seesAllPay: can(caller.member, 'wages') || memberId === caller.member.id,
    };
  });
  const batches = await inBatches(transact, people, range, (caller, batch) =>
    readTimesheets(caller, batch, range, absences),
  );

  const sheets = batches
    .flat()
    .filter(({ member }) => member.daysWorked || member.leaveDays || member.sickDays);
  const members = sheets.map(({ member }) => member);
  return {
    ...range,
    rows: sheets.flatMap(({ days }) => days),
    members,
    totals: { ...totalOf(members), ...(!seesAllPay && { earningsCents: null }) },
    ...leftOut,
  };
}
