import type { TimeReport } from '@shift/domain/api/time-reports';
import type { Language } from '@shift/domain/languages';
import type { Api } from '@/services/api/typed-calls';
import type { Resource } from '@/services/cache/resource';
import { api, download } from '@/services/client';
import { confirm } from '@/services/confirm';
import { printPage } from '@/services/print';
import { saveFile } from '@/services/save-file';
import { leftOutTexts, timesheetsHtml } from '@/services/timesheets';
import { useFormat, useT } from './i18n';
import { useMe } from './session';
import type { HoursFilter } from './time-entries';
import { useAction, type Action } from './use-action';
import { useResource, type ResourceState } from './use-resource';

const FILES = { days: 'GET /reports/time.csv', totals: 'GET /reports/time-totals.csv' } as const;
export type PayrollFile = keyof typeof FILES;

/** A large team's year takes longer than an ordinary call may. */
const REPORT_TIMEOUT_MS = 120_000;

const readReport = (query: HoursFilter, call: Api = api): Promise<TimeReport> =>
  call('GET /reports/time', { query }, { timeoutMs: REPORT_TIMEOUT_MS });

const report: Resource<HoursFilter, TimeReport> = {
  name: 'GET /reports/time',
  refreshOn: ['payroll.changed', 'correction.changed', 'member.changed', 'request.changed'],
  read: (context) => readReport(context.input, context.api),
};

export function useTimeReport(query: HoursFilter): ResourceState<TimeReport> {
  return useResource(report, query);
}

export async function exportPayrollFile(
  file: PayrollFile,
  filter: HoursFilter,
  language: Language,
): Promise<void> {
  await saveFile(await download(FILES[file], { query: { ...filter, language } }));
}

/** People sign these sheets, so they are read afresh instead of from the device's copy. */
export function usePrintTimesheets(): Action<[HoursFilter]> {
  const t = useT();
  const format = useFormat();
  const { business } = useMe();
  return useAction(async (query) => {
    const current = await readReport(query);
    const leftOut = leftOutTexts(t, current);
    const question = {
      title: t('timeReport.timesheet'),
      text: leftOut.join(' '),
      confirmLabel: t('common.print'),
    };
    if (leftOut.length > 0 && !(await confirm(question))) return;
    await printPage(t('timeReport.timesheet'), timesheetsHtml({ t, format }, business.name, current));
  });
}
