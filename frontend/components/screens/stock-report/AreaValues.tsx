import type { StockValue, StockValueLine } from '@shift/domain/api/stock-files';
import { valueByArea, type AreaValue } from '@shift/domain/stock-files/report';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { List } from '@/components/lists/List';
import { Row } from '@/components/lists/Row';
import { EmptyState } from '@/components/ui/States';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useFormat, useT } from '@/hooks/i18n';
import { useStockWording } from '@/hooks/stock-wording';
import { Totals } from './Totals';

/** One row per area, which opens to its items. */
export function AreaValues({ lines, totalCents }: StockValue) {
  const t = useT();
  const format = useFormat();
  const wording = useStockWording();
  const areas = valueByArea(lines);
  const [openName, setOpenName] = useState(areas.length === 1 ? areas[0]?.name : undefined);

  function renderArea({ name, valueCents }: AreaValue): ReactElement {
    const isOpen = name === openName;
    return (
      <Row
        icon={isOpen ? 'chevron-down' : 'chevron-right'}
        title={name || t('stockReport.noArea')}
        right={format.money(valueCents)}
        onPress={() => setOpenName(isOpen ? undefined : name)}
      />
    );
  }

  function renderLine({ itemId, name, quantity, unit, valueCents }: StockValueLine): ReactElement {
    return (
      <Row
        right={
          valueCents === null ? (
            <Tag tone="warning" label={t('stockReport.noPrice')} />
          ) : (
            <Text>{format.money(valueCents)}</Text>
          )
        }
        onPress={() => router.push(`/inventory/${itemId}`)}
      >
        <Text>{name}</Text>
        <Text variant="caption">{wording.amount(quantity, unit)}</Text>
      </Row>
    );
  }

  return (
    <List<AreaValue | StockValueLine>
      sections={areas.map((area) => ({
        key: area.name,
        items: area.name === openName ? [area, ...area.lines] : [area],
      }))}
      keyOf={(entry) => ('itemId' in entry ? entry.itemId : 'area')}
      renderItem={(entry) => ('itemId' in entry ? renderLine(entry) : renderArea(entry))}
      header={
        lines.length > 0 && (
          <Totals
            figures={[{ label: t('stockReport.stockValue'), cents: totalCents }]}
            note={t('stockReport.valueNote')}
            unpriced={lines.filter((line) => line.valueCents === null)}
          />
        )
      }
      empty={
        <EmptyState
          icon="package-variant"
          title={t('stockReport.noStock')}
          text={t('stockReport.noStockHint')}
        />
      }
    />
  );
}
