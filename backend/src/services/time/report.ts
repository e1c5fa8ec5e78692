import type { EntryFilter } from '@shift/domain/api/time-entries';
import type { DayRow, TimeReport } from '@shift/domain/api/time-reports';
import { can, type Actor } from '@shift/domain/permissions';
import { absenceTotals, type AbsenceTotals } from '@shift/domain/roster/absence';
import { totalOf } from '@shift/domain/time/pay';
import { dayRowsOf, type PaidEntry, type Timesheet } from '@shift/domain/time/report';
import type { Wage } from '@shift/domain/time/wages';
import type { JsonText } from '../../data/json-text';
import { together } from '../../data/together';
import { absencesIn } from '../roster/absences';
import type { Caller, Transact } from '../scope';
import { inBatches, peopleOf, type Selection } from './batches';
import { countPendingCorrections } from './corrections';
import { rangeOf } from './filters';
import { wagesSeenBy } from './present';
import { confirmedByMember, countUnconfirmed } from './report-queries';
import { wagesByMember } from './wages';

interface Outline extends Selection {
  /** Null for those who may not know. Leave alone would betray sickness, as the rest of "unavailable". */
  absences: Map<string, AbsenceTotals> | null;
  seesAllPay: boolean;
  leftOut: Pick<TimeReport, 'unconfirmedCount' | 'pendingCorrectionCount'>;
}

interface Batch extends Outline {
  viewer: Actor;
  timezone: string;
  wages: Map<string, Wage[]>;
  /** As objects, they would be copied by each garbage collection that falls into the wait for the commit. */
  entries: Map<string, JsonText<PaidEntry[]>>;
}

async function readOutline(caller: Caller, { memberId, ...asked }: EntryFilter): Promise<Outline> {
  const range = rangeOf(caller, asked);
  const [people, absences, unconfirmedCount, pendingCorrectionCount] = await together(
    peopleOf(caller, memberId),
    can(caller.member, 'requests') ? absencesIn(caller, range, memberId) : null,
    countUnconfirmed(caller, range, memberId),
    countPendingCorrections(caller, range, memberId),
  );
  return {
    range,
    people,
    absences: absences && absenceTotals(absences, range),
    seesAllPay: can(caller.member, 'wages') || memberId === caller.member.id,
    leftOut: { unconfirmedCount, pendingCorrectionCount },
  };
}

async function readBatch(caller: Caller, part: Outline): Promise<Batch> {
  const memberIds = part.people.map(({ id }) => id);
  // Wages first: a change that lands between the two reads then only takes its reopened entries out.
  const [wages, entries] = await together(
    wagesByMember(caller, memberIds),
    confirmedByMember(caller, memberIds, part.range),
  );
  return { ...part, wages, entries, viewer: caller.member, timezone: caller.business.timezone };
}

function timesheetsOf({ people, absences, wages, entries, viewer, timezone }: Batch): Timesheet[] {
  return people.map(({ id: memberId, name, personnelNumber }) => {
    const knownWages = wagesSeenBy(viewer, wages, memberId);
    const days = dayRowsOf(memberId, entries.get(memberId)?.parse() ?? [], knownWages, timezone);
    const member = {
      memberId,
      name,
      personnelNumber,
      daysWorked: days.length,
      leaveDays: absences && (absences.get(memberId)?.leaveDays ?? 0),
      sickDays: absences && (absences.get(memberId)?.sickDays ?? 0),
      wageMissing: days.length > 0 && !wages.has(memberId),
      ...totalOf(days),
    };
    return { member, days };
  });
}

export async function buildReport(transact: Transact, filter: EntryFilter): Promise<TimeReport> {
  const { outline, results } = await inBatches(transact, {
    readOutline: (caller) => readOutline(caller, filter),
    readBatch,
    workOut: timesheetsOf,
  });
  const sheets = results
    .flat()
    .filter(({ member }) => member.daysWorked || member.leaveDays || member.sickDays);
  const members = sheets.map(({ member }) => member);
  return {
    ...outline.range,
    // Many times quicker than `flatMap`.
    rows: new Array<DayRow>().concat(...sheets.map(({ days }) => days)),
    members,
    totals: { ...totalOf(members), ...(!outline.seesAllPay && { earningsCents: null }) },
    ...outline.leftOut,
  };
}
