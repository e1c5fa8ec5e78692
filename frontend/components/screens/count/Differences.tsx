import type { Item } from '@shift/domain/api/items';
import { dotted } from '@shift/domain/i18n/dotted';
import { differencesOf, type CountLine, type Difference } from '@shift/domain/inventory/stocktake';
import type { ReactNode } from 'react';
import { List } from '@/components/lists/List';
import { Row } from '@/components/lists/Row';
import { Card } from '@/components/ui/Card';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat, useT } from '@/hooks/i18n';
import { useStockWording } from '@/hooks/stock-wording';
import { DifferenceTag } from './DifferenceTag';

interface Props {
  lines: CountLine<Item>[];
  /** The top line of the summary. */
  caption: string;
  onOpen: (item: Item) => void;
  /** Between the summary and the differences. */
  children?: ReactNode;
}

const keyOf = ({ item }: Difference<Item>): string => item.id;

export function Differences({ lines, caption, onOpen, children }: Props) {
  const t = useT();
  const format = useFormat();
  const wording = useStockWording();
  const { differences, totalCents } = differencesOf(lines);
  const unpriced = differences.filter(({ valueCents }) => valueCents === null).length;
  const hasValue = unpriced < differences.length;
  const signed = (cents: number): string => `${cents > 0 ? '+' : ''}${format.money(cents)}`;
  const howMany =
    differences.length > 0 ? t('count.differences', { count: differences.length }) : t('count.noDifferences');

  const summary = (
    <Card brand>
      <Stack gap="none">
        <Text variant="label" color="onBrand">
          {dotted(t('inventory.itemCount', { count: lines.length }), caption)}
        </Text>
        <Text variant="heading" color="onBrand">
          {hasValue ? signed(totalCents) : howMany}
        </Text>
        {hasValue && (
          <Text variant="caption" color="onBrand">
            {dotted(t('count.atLastPrices'), unpriced > 0 && t('count.unpriced', { number: unpriced }))}
          </Text>
        )}
      </Stack>
    </Card>
  );

  return (
    <List
      sections={[{ key: 'differences', title: hasValue ? howMany : undefined, items: differences }]}
      keyOf={keyOf}
      header={
        <>
          {lines.length > 0 && summary}
          {children}
        </>
      }
      renderItem={({ item, counted, expected, difference, valueCents }) => (
        <Row
          title={item.name}
          subtitle={dotted(wording.amount(counted, item.unit), t('count.expected', { amount: expected }))}
          right={
            <>
              {valueCents !== null && <Text variant="strong">{signed(valueCents)}</Text>}
              <DifferenceTag difference={difference} />
            </>
          }
          onPress={() => onOpen(item)}
        />
      )}
    />
  );
}
