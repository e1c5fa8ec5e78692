import type { Item } from '@shift/domain/api/items';
import type { Order } from '@shift/domain/api/orders';
import type { ShoppingLine } from '@shift/domain/api/shopping';
import { dueDate } from '@shift/domain/shopping/delivery';
import { groupBySupplier, type Described, type SupplierGroup } from '@shift/domain/shopping/groups';
import { lineKey, lowItemsToList } from '@shift/domain/shopping/list';
import { useMemo, useState, type ReactElement } from 'react';
import { List, type ListSection } from '@/components/lists/List';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/States';
import { useFormat, useT } from '@/hooks/i18n';
import { useToday } from '@/hooks/now';
import { useOrders } from '@/hooks/orders';
import { addLowItemsToList } from '@/hooks/shopping';
import { useSuppliers } from '@/hooks/suppliers';
import { OrderDialog } from '../orders/OrderDialog';
import { OrderRow } from '../orders/OrderRow';
import { GroupHeader } from './GroupHeader';
import { LineDialog } from './LineDialog';
import { LineRow } from './LineRow';

type Entry = { group: SupplierGroup } | { line: Described<ShoppingLine> } | { order: Order };

function keyOf(entry: Entry): string {
  if ('group' in entry) return 'supplier';
  return 'line' in entry ? lineKey(entry.line) : entry.order.id;
}

export function GroupedList({ lines, items }: { lines: Described<ShoppingLine>[]; items: Item[] }) {
  const t = useT();
  const { language, timezone } = useFormat();
  const today = useToday();
  const suppliers = useSuppliers().data;
  const orders = useOrders().data ?? [];
  const [edited, setEdited] = useState<Described<ShoppingLine> | null>(null);
  const [ordered, setOrdered] = useState<SupplierGroup | null>(null);
  const groups = useMemo(
    () => groupBySupplier(lines, suppliers ?? [], language),
    [lines, suppliers, language],
  );
  const unlistedLow = useMemo(() => lowItemsToList(items).length, [items]);

  function isDue(order: Order): boolean {
    const deliveryDays = suppliers?.find(({ id }) => id === order.supplierId)?.deliveryDays ?? [];
    const due = dueDate(order, deliveryDays, timezone);
    return due !== null && due <= today;
  }

  // With the driver at the door, nobody should have to scroll for the order.
  const sections: ListSection<Entry>[] = [
    { key: 'due', items: orders.filter(isDue).map((order) => ({ order })) },
    ...groups.map((group) => ({
      key: group.supplier?.id ?? 'anywhere',
      items: [{ group }, ...group.lines.map((line) => ({ line }))],
    })),
    {
      key: 'orders',
      title: t('orders.onOrder'),
      items: orders.filter((order) => !isDue(order)).map((order) => ({ order })),
    },
  ];

  function renderEntry(entry: Entry): ReactElement {
    if ('group' in entry) return <GroupHeader group={entry.group} onOrder={setOrdered} />;
    if ('line' in entry) return <LineRow line={entry.line} onEdit={setEdited} />;
    return <OrderRow order={entry.order} />;
  }

  return (
    <>
      <List
        keepsPlace
        sections={sections}
        keyOf={keyOf}
        renderItem={renderEntry}
        header={
          unlistedLow > 0 && (
            <Button
              kind="tonal"
              icon="cart-plus"
              label={t('shopping.addLowCount', { count: unlistedLow })}
              onPress={() => addLowItemsToList(items)}
            />
          )
        }
        empty={<EmptyState icon="cart-outline" title={t('shopping.empty')} text={t('shopping.emptyHint')} />}
      />
      {edited && <LineDialog line={edited} onClose={() => setEdited(null)} />}
      {ordered && <OrderDialog {...ordered} onClose={() => setOrdered(null)} />}
    </>
  );
}
