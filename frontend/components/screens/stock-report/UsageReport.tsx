import type { UsageLine } from '@shift/domain/api/stock-files';
import { addDays, type DateRange } from '@shift/domain/calendar';
import { USAGE_DAYS } from '@shift/domain/stock-files/report';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { List } from '@/components/lists/List';
import { Row } from '@/components/lists/Row';
import { Inline } from '@/components/ui/Stack';
import { EmptyState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useFormat, useT } from '@/hooks/i18n';
import { useToday } from '@/hooks/now';
import { exportStockUsage, useStockUsage } from '@/hooks/stock-report';
import { useStockWording } from '@/hooks/stock-wording';
import { DateChip } from './DateChip';
import { ReportPage } from './ReportPage';
import { Totals } from './Totals';
import { usePrinter } from './use-printer';

interface Figure {
  line: UsageLine;
  detail: string;
  cents: number | null;
}

const dearestFirst = (a: Figure, b: Figure): number => (b.cents ?? 0) - (a.cents ?? 0);

export function UsageReport({ tabs }: { tabs: ReactNode }) {
  const t = useT();
  const format = useFormat();
  const wording = useStockWording();
  const today = useToday();
  const printer = usePrinter();
  const [chosen, setRange] = useState<DateRange | null>(null);
  const range = chosen ?? { from: addDays(today, 1 - USAGE_DAYS), to: today };

  const asUse = (line: UsageLine): Figure => ({
    line,
    cents: line.usedCents,
    detail: wording.amount(line.used, line.unit),
  });
  const asWaste = (line: UsageLine): Figure => ({
    line,
    cents: line.wastedCents,
    detail: line.waste
      .map(
        ({ reason, amount }) => `${t(`inventory.reasons.${reason}`)}: ${wording.amount(amount, line.unit)}`,
      )
      .join(' · '),
  });

  return (
    <ReportPage
      query={useStockUsage(range)}
      onExport={() => exportStockUsage(range)}
      onPrint={printer.usage}
      filters={
        <>
          {tabs}
          <Inline wrap>
            <DateChip
              label={t('common.from')}
              value={range.from}
              onChange={(from) => setRange({ from, to: from > range.to ? from : range.to })}
            />
            <Text aria-hidden>–</Text>
            <DateChip
              label={t('common.to')}
              value={range.to}
              onChange={(to) => setRange({ from: to < range.from ? to : range.from, to })}
            />
          </Inline>
        </>
      }
    >
      {({ lines, usedCents, wastedCents }) => (
        <List
          sections={[
            {
              key: 'waste',
              title: t('stockReport.wasted'),
              note: format.money(wastedCents),
              items: lines
                .filter((line) => line.wasted)
                .map(asWaste)
                .sort(dearestFirst),
            },
            {
              key: 'use',
              title: t('stockReport.used'),
              note: format.money(usedCents),
              items: lines
                .filter((line) => line.used)
                .map(asUse)
                .sort(dearestFirst),
            },
          ]}
          keyOf={({ line }) => line.itemId}
          header={
            lines.length > 0 && (
              <Totals
                figures={[
                  { label: t('stockReport.used'), cents: usedCents },
                  { label: t('stockReport.wasted'), cents: wastedCents },
                ]}
                note={t('stockReport.usageNote')}
                unpriced={lines.filter((line) => line.usedCents === null)}
              />
            )
          }
          renderItem={({ line, detail, cents }) => (
            <Row
              title={line.name}
              subtitle={detail}
              right={format.money(cents)}
              onPress={() => router.push(`/inventory/${line.itemId}`)}
            />
          )}
          empty={
            <EmptyState
              icon="chart-box-outline"
              title={t('stockReport.noUsage')}
              text={t('stockReport.noUsageHint')}
            />
          }
        />
      )}
    </ReportPage>
  );
}
