import type { MemberTotals, TimeReport } from '@shift/domain/api/time-reports';
import type { Format } from '@shift/domain/i18n/format';
import type { Totals } from '@shift/domain/time/pay';
import { intervalsOf, timesheetsOf, type Timesheet } from '@shift/domain/time/report';
import { html, type Html } from './html';
import type { Translate } from './i18n';

interface Wording {
  t: Translate;
  format: Format;
}

const STYLE = html`<style>
  section + section {
    break-before: page;
  }
  th,
  td {
    padding-block: 2pt;
  }
  .signatures {
    display: flex;
    gap: 24pt;
    margin-top: 40pt;
    break-inside: avoid;
  }
  .signatures p {
    flex: 1;
    margin: 0;
    padding-top: 2pt;
    border-top: 0.5pt solid;
  }
</style>`;

/** Empty for someone who was not away, and for a reader who may not know. */
export function absenceText(t: Translate, { leaveDays, sickDays }: MemberTotals): string {
  const parts = [
    leaveDays && t('timeReport.leaveDays', { count: leaveDays }),
    sickDays && t('timeReport.sickDays', { count: sickDays }),
  ];
  return parts.filter(Boolean).join(' · ');
}

/** What a file or a sheet would miss if it were made now. */
export function leftOutTexts(
  t: Translate,
  { unconfirmedCount, pendingCorrectionCount }: TimeReport,
): string[] {
  return [
    ...(unconfirmedCount > 0 ? [t('timeReport.unconfirmed', { count: unconfirmedCount })] : []),
    ...(pendingCorrectionCount > 0
      ? [t('timeReport.correctionsWait', { number: pendingCorrectionCount })]
      : []),
  ];
}

function hoursTable({ t, format }: Wording, { member, days }: Timesheet): Html {
  const figures = (row: Totals & { hourlyWageCents?: number | null }): Html => html`
    <td class="number">${format.duration(row.breakMin)}</td>
    <td class="number">${format.shortDuration(row.workedMin)}</td>
    <td class="number">${row.hourlyWageCents !== undefined && format.money(row.hourlyWageCents)}</td>
    <td class="number">${format.money(row.earningsCents)}</td>
  `;
  return html`<table>
    <thead>
      <tr>
        <th>${t('common.date')}</th>
        <th>${t('payrollFile.times')}</th>
        <th class="number">${t('time.break')}</th>
        <th class="number">${t('payrollFile.hours')}</th>
        <th class="number">${t('time.wage')}</th>
        <th class="number">${t('time.earnings')}</th>
      </tr>
    </thead>
    <tbody>
      ${days.map(
        (day) =>
          html`<tr>
            <td>${format.date(day.date, 'day')}</td>
            <td>${intervalsOf(day)}</td>
            ${figures(day)}
          </tr>`,
      )}
      <tr class="total">
        <td colspan="2">${t('common.total')}</td>
        ${figures(member)}
      </tr>
    </tbody>
  </table>`;
}

/** A page for each member of the report, with lines to sign. */
export function timesheetsHtml(wording: Wording, businessName: string, report: TimeReport): Html {
  const { t, format } = wording;
  const sheets = timesheetsOf(report).map((sheet) => {
    const { name, personnelNumber, wageMissing } = sheet.member;
    const subject = [t('timeReport.timesheet'), format.dateRange(report), businessName];
    if (personnelNumber) subject.push(t('timeReport.personnelNumber', { number: personnelNumber }));
    return html`<section>
      <h1>${name}</h1>
      <p>${subject.join(' · ')}</p>
      ${hoursTable(wording, sheet)} ${wageMissing && html`<p class="total">${t('time.remark.no_wage')}</p>`}
      <p>${absenceText(t, sheet.member)}</p>
      <p class="muted">${t('time.grossNote')}</p>
      <div class="signatures">
        <p>${t('timeReport.employeeSignature')}</p>
        <p>${t('timeReport.employerSignature')}</p>
      </div>
    </section>`;
  });
  return html`${STYLE}${sheets}`;
}
