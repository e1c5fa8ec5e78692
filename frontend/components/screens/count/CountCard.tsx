import type { Item } from '@shift/domain/api/items';
import { dotted } from '@shift/domain/i18n/dotted';
import { subtract } from '@shift/domain/inventory/quantity';
import { placesOf } from '@shift/domain/inventory/stocktake';
import { AmountFields } from '@/components/screens/amount/AmountFields';
import type { Amount } from '@/components/screens/amount/use-amount';
import { Card } from '@/components/ui/Card';
import { Inline, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useT } from '@/hooks/i18n';
import { useStockWording } from '@/hooks/stock-wording';
import { DifferenceTag } from './DifferenceTag';
import { namesOf, type Place } from './places';

interface Props {
  item: Item;
  place: Place;
  places: Place[];
  /** Null while another of the item's areas is uncounted. */
  expected: number | null;
  amount: Amount;
  onEnter: () => void;
}

export function CountCard({ item, place, places, expected, amount, onEnter }: Props) {
  const t = useT();
  const wording = useStockWording();
  const inUnits = (quantity: number): string => wording.amount(quantity, item.unit);
  const total = amount.total ?? place.counted.get(item.id)?.amount ?? null;
  const facts = dotted(
    expected === null
      ? t('count.expectedAcross', { amount: inUnits(item.quantity), areas: namesOf(placesOf(item), places) })
      : t('count.expected', { amount: inUnits(expected) }),
    item.packSize !== null && `${wording.packs(1, item)} = ${inUnits(item.packSize)}`,
  );
  return (
    <Card selected>
      <Stack gap="none">
        <Text role="heading" aria-level={2} variant="title">
          {item.name}
        </Text>
        <Text variant="caption">{facts}</Text>
      </Stack>
      <AmountFields key={item.id} item={item} amount={amount} onEnter={onEnter} />
      <Inline justify="space-between">
        {total === null ? (
          <Text color="muted">{t('count.notCounted')}</Text>
        ) : (
          <Text variant="strong">= {inUnits(total)}</Text>
        )}
        {total !== null && expected !== null && <DifferenceTag difference={subtract(total, expected)} />}
      </Inline>
    </Card>
  );
}
