import { valueByArea } from '@shift/domain/stock-files/report';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { List } from '@/components/lists/List';
import { Row } from '@/components/lists/Row';
import { ChipRow } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/States';
import { Tag } from '@/components/ui/Tag';
import { useFormat, useT } from '@/hooks/i18n';
import { useToday } from '@/hooks/now';
import { exportStockValue, useStockValue } from '@/hooks/stock-report';
import { useStockWording } from '@/hooks/stock-wording';
import { DateChip } from './DateChip';
import { ReportPage } from './ReportPage';
import { Totals } from './Totals';
import { usePrinter } from './use-printer';

export function ValueReport({ tabs }: { tabs: ReactNode }) {
  const t = useT();
  const format = useFormat();
  const wording = useStockWording();
  const [date, setDate] = useState(useToday());
  const printer = usePrinter();

  return (
    <ReportPage
      query={useStockValue(date)}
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
      {({ lines, totalCents }) => (
        <List
          sections={valueByArea(lines).map((area) => ({
            key: area.name,
            title: area.name || t('stockReport.noArea'),
            note: format.money(area.valueCents),
            items: area.lines,
          }))}
          keyOf={(line) => line.itemId}
          header={
            lines.length > 0 && (
              <Totals
                figures={[{ label: t('stockReport.stockValue'), cents: totalCents }]}
                note={t('stockReport.valueNote')}
                unpriced={lines.filter((line) => line.valueCents === null)}
              />
            )
          }
          renderItem={({ itemId, name, quantity, unit, valueCents }) => (
            <Row
              title={name}
              subtitle={wording.amount(quantity, unit)}
              right={
                valueCents === null ? (
                  <Tag tone="warning" label={t('stockReport.noPrice')} />
                ) : (
                  format.money(valueCents)
                )
              }
              onPress={() => router.push(`/inventory/${itemId}`)}
            />
          )}
          empty={
            <EmptyState
              icon="package-variant"
              title={t('stockReport.noStock')}
              text={t('stockReport.noStockHint')}
            />
          }
        />
      )}
    </ReportPage>
  );
}
