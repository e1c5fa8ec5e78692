import type { MemberTotals, TimeReport } from '@shift/domain/api/time-reports';
import type { Language } from '@shift/domain/languages';
import type { Totals } from '@shift/domain/time/pay';
import { intervalsOf, timesheetsOf } from '@shift/domain/time/report';
import { csvDownload, euros, longCsvDownload, type Cell, type Download } from '../csv';
import { textsIn, type Texts } from '../texts';

const PERSON_COLUMNS = ['personnelNumber', 'name'] as const;
const TIME_COLUMNS = ['breakMin', 'workedMin', 'hours'] as const;
const DAY_COLUMNS = [
  ...PERSON_COLUMNS,
  'date',
  'times',
  ...TIME_COLUMNS,
  'wage',
  'earnings',
  'note',
] as const;
const TOTAL_COLUMNS = [
  ...PERSON_COLUMNS,
  'from',
  'to',
  'daysWorked',
  ...TIME_COLUMNS,
  'earnings',
  'leaveDays',
  'sickDays',
  'note',
] as const;

const personCells = (member: MemberTotals): Cell[] => [member.personnelNumber, member.name];

/** Decimal hours are rounded, so the exact minutes stand beside them. */
const timeCells = ({ breakMin, workedMin }: Totals): Cell[] => [
  breakMin,
  workedMin,
  { value: workedMin / 60, decimals: 2 },
];

function noteCell(t: Texts, member: MemberTotals, notes: string[] = []): Cell {
  return [member.wageMissing && t('time.remark.no_wage'), ...notes].filter(Boolean).join(' / ');
}

function* dayLines(t: Texts, report: TimeReport): Generator<Cell[][]> {
  yield [DAY_COLUMNS.map((column) => t(`payrollFile.${column}`))];
  for (const { member, days } of timesheetsOf(report)) {
    yield days.map((day) => [
      ...personCells(member),
      day.date,
      intervalsOf(day),
      ...timeCells(day),
      euros(day.hourlyWageCents),
      euros(day.earningsCents),
      noteCell(
        t,
        member,
        day.entries.map((entry) => entry.editNote),
      ),
    ]);
  }
}

export function daysFile(report: TimeReport, language: Language): Promise<Download> {
  return longCsvDownload(
    `payroll-days_${report.from}_${report.to}`,
    language,
    dayLines(textsIn(language), report),
  );
}

export function totalsFile({ from, to, members }: TimeReport, language: Language): Download {
  const t = textsIn(language);
  return csvDownload(`payroll-totals_${from}_${to}`, language, [
    TOTAL_COLUMNS.map((column) => t(`payrollFile.${column}`)),
    ...members.map((member) => [
      ...personCells(member),
      from,
      to,
      member.daysWorked,
      ...timeCells(member),
      euros(member.earningsCents),
      member.leaveDays,
      member.sickDays,
      noteCell(t, member),
    ]),
  ]);
}
