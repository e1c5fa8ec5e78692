import type { EntryFilter } from '@shift/domain/api/time-entries';
import type { TimeReport } from '@shift/domain/api/time-reports';
import { can } from '@shift/domain/permissions';
import { absenceTotals, type AbsenceTotals } from '@shift/domain/roster/absence';
import { totalOf } from '@shift/domain/time/pay';
import { dayRowsOf, type Timesheet } from '@shift/domain/time/report';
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

async function readTimesheets(caller: Caller, { people, range, absences }: Outline): Promise<Timesheet[]> {
  const memberIds = people.map(({ id }) => id);
  // Wages first: a change that lands between the two reads then only takes its reopened entries out.
  const [wages, entries] = await together(
    wagesByMember(caller, memberIds),
    confirmedByMember(caller, memberIds, range),
  );

  return people.map(({ id: memberId, name, personnelNumber }) => {
    const knownWages = wagesSeenBy(caller.member, wages, memberId);
    const days = dayRowsOf(memberId, entries.get(memberId) ?? [], knownWages, caller.business.timezone);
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
  const { outline, batches } = await inBatches(
    transact,
    (caller) => readOutline(caller, filter),
    readTimesheets,
  );
  const sheets = batches
    .flat()
    .filter(({ member }) => member.daysWorked || member.leaveDays || member.sickDays);
  const members = sheets.map(({ member }) => member);
  return {
    ...outline.range,
    rows: sheets.flatMap(({ days }) => days),
    members,
    totals: { ...totalOf(members), ...(!outline.seesAllPay && { earningsCents: null }) },
    ...outline.leftOut,
  };
}
