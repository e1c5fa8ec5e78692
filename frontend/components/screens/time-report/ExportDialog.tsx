import type { TimeReport } from '@shift/domain/api/time-reports';
import { useState } from 'react';
import { Dialog } from '@/components/modals/Dialog';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { Inline } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { LANGUAGE_OPTIONS } from '@/constants/languages';
import { useLanguage, useT } from '@/hooks/i18n';
import { useReview, type HoursFilter } from '@/hooks/time-entries';
import { exportPayrollFile } from '@/hooks/time-report';
import { useAction } from '@/hooks/use-action';
import { leftOutTexts } from '@/services/timesheets';
import { MissingWages } from './MissingWages';

interface Props {
  report: TimeReport;
  filter: HoursFilter;
  onClose: () => void;
}

/** Stays open after a file is saved, since payroll offices often want both. */
export function ExportDialog({ report, filter, onClose }: Props) {
  const t = useT();
  const [language, setLanguage] = useState(useLanguage());
  const days = useAction(() => exportPayrollFile('days', filter, language), { showsErrorInline: true });
  const totals = useAction(() => exportPayrollFile('totals', filter, language), { showsErrorInline: true });
  const failure = days.errorMessage ?? totals.errorMessage;
  // The queue follows every punch, which the report does not.
  const unconfirmedCount = useReview(filter).data?.entries.length ?? report.unconfirmedCount;
  const leftOut = leftOutTexts(t, { ...report, unconfirmedCount });

  return (
    <Dialog
      title={t('timeReport.export')}
      onClose={onClose}
      actions={[{ label: t('common.close'), kind: 'text', onPress: onClose }]}
      notice={failure && <Banner tone="danger" text={failure} />}
    >
      {leftOut.length > 0 ? (
        <Banner tone="warning" text={leftOut.join(' ')} />
      ) : (
        <Banner tone="success" text={t('timeReport.complete')} />
      )}
      <MissingWages report={report} />
      <Inline wrap gap="none" justify="space-between">
        <Text variant="caption">{t('timeReport.fileLanguage')}</Text>
        <ChoiceChip
          label={t('common.language')}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={setLanguage}
        />
      </Inline>
      <Button icon="download" label={t('timeReport.file.days')} loading={days.isPending} onPress={days.run} />
      <Button
        kind="outlined"
        icon="download"
        label={t('timeReport.file.totals')}
        loading={totals.isPending}
        onPress={totals.run}
      />
    </Dialog>
  );
}
