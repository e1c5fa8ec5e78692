import type { DeliveredLine, Order, Shortfall } from '@shift/domain/api/orders';
import { allArrived, awaitedSince, missingOf } from '@shift/domain/shopping/delivery';
import { describeLines, type Described } from '@shift/domain/shopping/groups';
import { useRef, useState } from 'react';
import { useLeaveGuard } from '@/components/forms/use-leave-guard';
import { Screen } from '@/components/layouts/Screen';
import { List } from '@/components/lists/List';
import { FilterChips } from '@/components/ui/Chip';
import { Heading } from '@/components/ui/Heading';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat, useT } from '@/hooks/i18n';
import { useItemsById } from '@/hooks/items';
import { cancelOrder, receiveOrder } from '@/hooks/orders';
import { useSupplier } from '@/hooks/suppliers';
import { goBack } from '@/services/navigation';
import { BookGoodsButton } from '../shopping/BookGoodsButton';
import { ArrivedDialog } from './ArrivedDialog';
import { DeliveryRow } from './DeliveryRow';

export function Delivery({ order }: { order: Order }) {
  const t = useT();
  const format = useFormat();
  const supplier = useSupplier(order.supplierId);
  const [changed, setChanged] = useState<Record<string, number>>({});
  const [shortfall, setShortfall] = useState<Shortfall>('relist');
  const [edited, setEdited] = useState<Described<DeliveredLine> | null>(null);
  const delivered = allArrived(order.lines).map((line) => ({
    ...line,
    arrived: changed[line.id] ?? line.arrived,
  }));
  const lines = describeLines(delivered, useItemsById(), format.language);
  const setArrived = (id: string, amount: number): void => setChanged({ ...changed, [id]: amount });
  const isComplete = lines.every((line) => line.arrived === line.outstanding);
  const isSettled = useRef(false);
  useLeaveGuard(!isComplete, () => isSettled.current);

  function leave(): void {
    isSettled.current = true;
    goBack('/shopping');
  }

  function book(answers: Record<string, boolean>): void {
    const answered = delivered.map((line) => ({
      ...line,
      alreadyCounted: answers[line.itemId ?? ''] ?? false,
    }));
    leave();
    receiveOrder(order, answered, shortfall);
  }

  function cancel(): void {
    leave();
    cancelOrder(order);
  }

  return (
    <Screen
      title={t('orders.delivery')}
      scroll={false}
      menu={[{ label: t('orders.cancel'), icon: 'cart-arrow-up', onPress: cancel }]}
      footer={
        <Stack gap="s">
          {lines.some(missingOf) && (
            <Stack gap="none" role="radiogroup" aria-label={t('orders.shortfallQuestion')}>
              <Text variant="label">{t('orders.shortfallQuestion')}</Text>
              <FilterChips<Shortfall>
                value={shortfall}
                onChange={setShortfall}
                options={[
                  { value: 'relist', label: t('orders.relist') },
                  { value: 'coming', label: t('orders.stillComing') },
                ]}
              />
            </Stack>
          )}
          <BookGoodsButton
            label={t(isComplete ? 'orders.allArrived' : 'orders.bookDelivery')}
            goods={lines.map((line) => ({
              ...line,
              amount: line.arrived,
              awaitedSince: awaitedSince(order),
            }))}
            onBook={book}
          />
        </Stack>
      }
    >
      <List
        items={lines}
        keyOf={(line) => line.id}
        header={
          <Heading
            title={supplier?.name ?? t('suppliers.none')}
            subtitle={t('orders.deliveryHint', { time: format.dateTime(order.sentAt) })}
          />
        }
        renderItem={(line) => (
          <DeliveryRow
            line={line}
            onChange={(amount) => setArrived(line.id, amount)}
            onEdit={() => setEdited(line)}
          />
        )}
      />
      {edited && (
        <ArrivedDialog
          line={edited}
          onChange={(amount) => setArrived(edited.id, amount)}
          onClose={() => setEdited(null)}
        />
      )}
    </Screen>
  );
}
