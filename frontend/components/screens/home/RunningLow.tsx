import type { Item } from '@shift/domain/api/items';
import { dotted } from '@shift/domain/i18n/dotted';
import type { Outlook } from '@shift/domain/inventory/forecast';
import { lowItemsToList } from '@shift/domain/shopping/list';
import { router } from 'expo-router';
import { memo } from 'react';
import { Row, Rows } from '@/components/lists/Row';
import { daysLeftText } from '@/components/screens/inventory/item-texts';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { Tag } from '@/components/ui/Tag';
import { useFormat, useT } from '@/hooks/i18n';
import { useLowItems } from '@/hooks/items';
import { useOutlooks } from '@/hooks/outlooks';
import { useCan } from '@/hooks/session';
import { addLowItemsToList } from '@/hooks/shopping';
import { useStockWording } from '@/hooks/stock-wording';

const SHOWN_ITEMS = 4;

const shareLeft = ({ quantity, minQuantity }: Item): number => quantity / minQuantity;

function SupplyTag({ item }: { item: Item }) {
  const t = useT();
  if (item.onOrder > 0) return <Tag tone="info" label={t('home.onOrder')} />;
  if (item.onShoppingList) return <Tag label={t('home.onList')} />;
  return item.quantity === 0 && <Tag tone="danger" label={t('inventory.status.out')} />;
}

const LowItemRow = memo(function LowItemRow({ item, outlook }: { item: Item; outlook: Outlook | null }) {
  const t = useT();
  const quantity = useFormat().number(item.quantity);
  const minimum = useStockWording().amount(item.minQuantity, item.unit);
  return (
    <Row
      title={item.name}
      subtitle={dotted(
        t('home.stockOf', { quantity, minimum }),
        item.quantity > 0 && outlook && daysLeftText(t, outlook),
      )}
      right={<SupplyTag item={item} />}
      onPress={() => router.push(`/inventory/${item.id}`)}
    />
  );
});

/** The items that are furthest below their minimum. */
export function RunningLow() {
  const t = useT();
  const items = useLowItems();
  const can = useCan();
  const outlookOf = useOutlooks();
  if (!items?.length) return null;

  const scarcest = [...items].sort((one, other) => shareLeft(one) - shareLeft(other)).slice(0, SHOWN_ITEMS);
  const mayList = can('inventory') && lowItemsToList(items).length > 0;
  const listAll = { label: t('inventory.listAllLow'), onPress: () => addLowItemsToList(items) };
  return (
    <Section title={t('home.runningLow')} action={mayList ? listAll : undefined}>
      <Rows>
        {scarcest.map((item) => (
          <LowItemRow key={item.id} item={item} outlook={outlookOf(item)} />
        ))}
        {items.length > SHOWN_ITEMS && (
          <Button
            kind="text"
            size="small"
            label={t('home.showAll')}
            onPress={() => router.push('/inventory?filter=low')}
          />
        )}
      </Rows>
    </Section>
  );
}
