import { useState } from 'react';
import { FilterChips } from '@/components/ui/Chip';
import { useT } from '@/hooks/i18n';
import { UsageReport } from './UsageReport';
import { ValueReport } from './ValueReport';

const REPORTS = { value: ValueReport, usage: UsageReport };

export function StockReportScreen() {
  const t = useT();
  const [shown, setShown] = useState<keyof typeof REPORTS>('value');
  const Report = REPORTS[shown];
  return (
    <Report
      tabs={
        <FilterChips
          value={shown}
          onChange={setShown}
          options={[
            { value: 'value', label: t('stockReport.stockValue') },
            { value: 'usage', label: t('stockReport.usage') },
          ]}
        />
      }
    />
  );
}
