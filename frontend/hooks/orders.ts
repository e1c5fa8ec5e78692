import type { DeliveredLine, Order, OrderLine, Shortfall } from '@shift/domain/api/orders';
import type { ShoppingLine, WantedLine } from '@shift/domain/api/shopping';
import { afterDelivery, allArrived } from '@shift/domain/shopping/delivery';
import { defineResource } from '@/services/cache/resource';
import { patchRow, withRow } from '@/services/cache/rows';
import { enqueue, newId } from '@/services/client';
import { t } from '@/services/i18n';
import type { QueuedEdit } from '@/services/outbox/editing';
import { toast } from '@/services/toast';
import { BOOKING_HOLD_MS, offerUndoOfBooking, wantedOf } from './shopping';
import { asServerTime } from './stock-previews';
import { useResource, type ResourceState } from './use-resource';

function orderLineOf({
  id,
  itemId = null,
  text = null,
  amount,
}: Pick<WantedLine, 'id' | 'amount'> & Partial<WantedLine>): OrderLine {
  return { id, itemId, text, amount, outstanding: amount };
}

const orders = defineResource('GET /orders', {
  refreshOn: ['order.changed'],
  overlays: {
    'POST /orders': (rows, { body: { id = '', supplierId = null, lines } }, { madeAt }) =>
      withRow(rows, {
        id,
        supplierId,
        sentAt: asServerTime(madeAt),
        deliveredAt: null,
        lines: lines.map(orderLineOf),
      }),
    'POST /orders/:id/receive': (rows, { params, body: { lines = [], shortfall = 'coming' } }, { madeAt }) =>
      patchRow(rows, params.id, (order) =>
        afterDelivery(order, lines, shortfall, asServerTime(madeAt)),
      ).filter((order) => order.lines.length > 0),
  },
});

export function useOrders(): ResourceState<Order[]> {
  return useResource(orders);
}

function settle(id: string, delivered: DeliveredLine[], shortfall: Shortfall, label: string): QueuedEdit {
  const lines = delivered.map((line) => ({ ...line, relistId: newId() }));
  return enqueue(
    'POST /orders/:id/receive',
    { params: { id }, body: { lines, shortfall } },
    { label, holdMs: BOOKING_HOLD_MS },
  );
}

function relistAll({ id, lines }: Pick<Order, 'id' | 'lines'>): QueuedEdit {
  return settle(
    id,
    allArrived(lines).map((line) => ({ ...line, arrived: 0 })),
    'relist',
    t('orders.cancelled'),
  );
}

export function placeOrder(supplierId: string | null, listed: readonly ShoppingLine[]): void {
  const [id, lines, label] = [newId(), listed.map(wantedOf), t('orders.placed', { count: listed.length })];
  enqueue('POST /orders', { body: { id, supplierId, lines } }, { label });
  toast.show(label, { onUndo: () => relistAll({ id, lines: lines.map(orderLineOf) }) });
}

export function receiveOrder(order: Order, delivered: DeliveredLine[], shortfall: Shortfall): void {
  const label = t('orders.received');
  offerUndoOfBooking(label, settle(order.id, delivered, shortfall, label));
}

export function cancelOrder(order: Order): void {
  offerUndoOfBooking(t('orders.cancelled'), relistAll(order));
}
