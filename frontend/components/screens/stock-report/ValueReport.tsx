import type { LocalDate } from '@shift/domain/calendar';
import { useState, type ReactNode } from 'react';
import { ChipRow } from '@/components/ui/Chip';
import { useT } from '@/hooks/i18n';
import { useToday } from '@/hooks/now';
import { exportStockValue, useStockValue } from '@/hooks/stock-report';
import { AreaValues } from './AreaValues';
import { DateChip } from './DateChip';
import { ReportPage } from './ReportPage';
import { usePrinter } from './use-printer';

export function ValueReport({ tabs }: { tabs: ReactNode }) {
  const t = useT();
  const today = useToday();
  const [chosen, setDate] = useState<LocalDate | null>(null);
  const date = chosen ?? today;
  const report = useStockValue(date);
  const printer = usePrinter();

  return (
    <ReportPage
      query={report}
      onExport={() => exportStockValue(date)}
      onPrint={printer.value}
      filters={
        <>
          {tabs}
          <ChipRow>
            <DateChip label={t('common.date')} value={date} onChange={setDate} />
          </ChipRow>
        </>
      }
    >
      {(value) => <AreaValues {...value} />}
    </ReportPage>
  );
}
