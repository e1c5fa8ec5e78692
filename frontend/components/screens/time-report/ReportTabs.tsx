import type { Review } from '@shift/domain/api/time-entries';
import type { TimeReport } from '@shift/domain/api/time-reports';
import { reachingBackTo } from '@shift/domain/time/periods';
import { isAtWork } from '@shift/domain/time/queue';
import { useState, type ReactNode } from 'react';
import { CorrectionSection } from '@/components/screens/corrections/CorrectionSection';
import { Banner } from '@/components/ui/Banner';
import { FilterChips, type Option } from '@/components/ui/Chip';
import { Inline } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useCorrections } from '@/hooks/corrections';
import { useT } from '@/hooks/i18n';
import { useTimeEntries, type HoursFilter } from '@/hooks/time-entries';
import type { ResourceState } from '@/hooks/use-resource';
import { ReportSummary } from './ReportSummary';
import { useDaysLedger } from './use-days-ledger';
import { useMembersLedger } from './use-members-ledger';
import { useQueueLedger } from './use-queue-ledger';
import { useVoidedLedger } from './use-voided-ledger';
import { QueueDialog, type QueueItem } from './QueueParts';

export type ReportTab = 'queue' | 'days' | 'members' | 'voided';

interface Props {
  report: TimeReport;
  review: ResourceState<Review>;
  filter: HoursFilter;
  onFilter: (filter: HoursFilter) => void;
  tab: ReportTab;
  onTab: (tab: ReportTab) => void;
  /** Beside the tabs. */
  action: ReactNode;
}

export function ReportTabs({ report, review, filter, onFilter, tab, onTab, action }: Props) {
  const t = useT();
  const [edited, setEdited] = useState<QueueItem>();
  const corrections = useCorrections(filter.memberId).filter(({ status }) => status === 'pending');
  const voided = useTimeEntries({ ...filter, voided: 'only' }).data ?? [];
  const { entries = [], earlier } = review.data ?? {};

  function showDaysOf(memberId: string): void {
    onFilter({ ...filter, memberId });
    onTab('days');
  }

  const ledgers = {
    queue: useQueueLedger(review, setEdited),
    days: useDaysLedger(report.rows),
    members: useMembersLedger(report.members, showDaysOf),
    voided: useVoidedLedger(voided),
  };
  const waiting = entries.filter((entry) => !isAtWork(entry)).length + corrections.length;
  const tabs: Option<ReportTab>[] = [
    { value: 'queue', label: t('timeReport.toConfirm', { count: waiting }) },
    { value: 'days', label: t('time.status.confirmed') },
    { value: 'members', label: t('timeReport.perEmployee') },
  ];
  if (voided.length > 0 || tab === 'voided') tabs.push({ value: 'voided', label: t('time.status.voided') });

  const chips = <FilterChips bleed={!action} options={tabs} value={tab} onChange={onTab} />;
  const header = (
    <>
      <ReportSummary report={report} />
      {action ? (
        <Inline wrap justify="space-between">
          {chips}
          {action}
        </Inline>
      ) : (
        chips
      )}
      {tab === 'queue' && earlier && (
        <Banner
          tone="warning"
          text={t('timeReport.earlier', { count: earlier.count })}
          action={{
            label: t('common.show'),
            onPress: () => onFilter({ ...filter, ...reachingBackTo(earlier.from, filter) }),
          }}
        />
      )}
      {tab === 'queue' && <CorrectionSection title={t('corrections.title')} corrections={corrections} />}
    </>
  );
  return (
    <>
      {ledgers[tab]({ header, footer: <Text variant="caption">{t('time.grossNote')}</Text> })}
      {edited && <QueueDialog item={edited} onClose={() => setEdited(undefined)} />}
    </>
  );
}
