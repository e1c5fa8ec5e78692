import { monthOf } from '@shift/domain/calendar';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Screen } from '@/components/layouts/Screen';
import { AddEntryDialog } from '@/components/screens/time-entries/AddEntryDialog';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { ChipRow } from '@/components/ui/Chip';
import { Inline } from '@/components/ui/Stack';
import { Loaded } from '@/components/ui/States';
import { SPACE } from '@/constants/theme';
import { useT } from '@/hooks/i18n';
import { useHasColumns } from '@/hooks/layout';
import { useToday } from '@/hooks/now';
import { useReview, type HoursFilter } from '@/hooks/time-entries';
import { usePrintTimesheets, useTimeReport } from '@/hooks/time-report';
import { useIsAtRest } from '@/hooks/use-is-at-rest';
import { EmployeeChip } from './EmployeeChip';
import { ExportDialog } from './ExportDialog';
import { PeriodChip } from './PeriodChip';
import { ReportTabs, type ReportTab } from './ReportTabs';
import { useConfirmAll } from './use-confirm-all';

export function TimeReportScreen() {
  const t = useT();
  const hasColumns = useHasColumns();
  const today = useToday();
  const [filter, setFilter] = useState<HoursFilter>(() => monthOf(today));
  const [tab, setTab] = useState<ReportTab>('queue');
  const [dialog, setDialog] = useState<'add' | 'export' | null>(null);
  const report = useTimeReport(filter);
  const review = useReview(filter);
  const printing = usePrintTimesheets();
  const confirmAll = useConfirmAll(review.data);
  // An answer that arrives late turns "Export" into "Confirm".
  const isMainActionKnown = useIsAtRest(review.data && confirmAll !== null) && !review.isLoading;

  const add = { icon: 'plus', label: t('time.add'), onPress: () => setDialog('add') } satisfies ButtonProps;
  const print = {
    icon: 'printer-outline',
    label: t('common.print'),
    onPress: () => printing.run(filter),
    disabled: !report.data?.members.length,
  } satisfies ButtonProps;
  const exportFile = {
    icon: 'download',
    label: t('timeReport.export'),
    onPress: () => setDialog('export'),
    disabled: !report.data,
  } satisfies ButtonProps;
  const mainAction = (tab === 'queue' && confirmAll) || exportFile;
  const onPhone = {
    actions: [add],
    menu: [print, exportFile].filter(({ disabled }) => !disabled),
    footer: (
      <Button {...mainAction} disabled={mainAction.disabled || (tab === 'queue' && !isMainActionKnown)} />
    ),
  };

  return (
    <Screen wide scroll={false} title={t('nav.timeReport')} permission="time" {...(!hasColumns && onPhone)}>
      <Inline wrap justify="space-between" style={styles.toolbar}>
        <ChipRow>
          <PeriodChip range={filter} onChange={(range) => setFilter({ ...filter, ...range })} />
          <EmployeeChip
            memberId={filter.memberId}
            onChange={(memberId) => setFilter({ ...filter, memberId })}
          />
        </ChipRow>
        {hasColumns && (
          <Inline>
            <Button kind="outlined" size="small" {...add} />
            <Button kind="outlined" size="small" loading={printing.isPending} {...print} />
            <Button size="small" {...exportFile} />
          </Inline>
        )}
      </Inline>
      <Loaded query={report}>
        {(loaded) => (
          <ReportTabs
            report={loaded}
            review={review}
            filter={filter}
            onFilter={setFilter}
            tab={tab}
            onTab={setTab}
            action={
              hasColumns &&
              tab === 'queue' &&
              confirmAll && <Button kind="tonal" size="small" {...confirmAll} />
            }
          />
        )}
      </Loaded>
      {dialog === 'add' && <AddEntryDialog memberId={filter.memberId} onClose={() => setDialog(null)} />}
      {dialog === 'export' && report.data && (
        <ExportDialog report={report.data} filter={filter} onClose={() => setDialog(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: SPACE.l, paddingTop: SPACE.m, paddingBottom: SPACE.xs },
});
