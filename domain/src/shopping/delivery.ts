import type { DeliveredLine, Order, OrderLine, Shortfall } from '../api/orders';
import type { WantedLine } from '../api/shopping';
import { localDate, type Instant, type LocalDate } from '../calendar';
import { nextDelivery } from '../inventory/forecast';
import { subtract } from '../inventory/quantity';

type Amounts = Pick<DeliveredLine, 'outstanding' | 'arrived'>;

export function allArrived(lines: readonly OrderLine[]): DeliveredLine[] {
  return lines.map(({ id, itemId, text, outstanding }) => ({
    id,
    itemId,
    text,
    outstanding,
    arrived: outstanding,
    alreadyCounted: false,
  }));
}

export function missingOf({ outstanding, arrived }: Amounts): number {
  return Math.max(0, subtract(outstanding, arrived));
}

/** What goes back on the list. A note returns to the order's supplier, an item to its own. */
export function relistedLines(
  lines: readonly (Amounts & Partial<DeliveredLine>)[],
  supplierId: string | null,
): (Omit<WantedLine, 'id'> & { id?: string })[] {
  return lines
    .map(({ relistId, itemId = null, text = null, ...amounts }) => ({
      id: relistId,
      itemId,
      text,
      amount: missingOf(amounts),
      supplierId: itemId ? null : supplierId,
    }))
    .filter(({ amount }) => amount > 0);
}

export function afterDelivery(
  order: Order,
  delivered: readonly (Amounts & { id: string })[],
  shortfall: Shortfall,
  deliveredAt: Instant,
): Order {
  const stated = new Map(delivered.map((line) => [line.id, line]));
  const lines = order.lines.map((line) => {
    const amounts = stated.get(line.id);
    if (amounts?.outstanding !== line.outstanding) return line;
    return { ...line, outstanding: shortfall === 'coming' ? missingOf(amounts) : 0 };
  });
  return { ...order, deliveredAt, lines: lines.filter(({ outstanding }) => outstanding > 0) };
}

export function awaitedSince({ sentAt, deliveredAt }: Pick<Order, 'sentAt' | 'deliveredAt'>): Instant {
  return deliveredAt ?? sentAt;
}

/** The supplier's first delivery day after the order, or after its last part arrived. */
export function dueDate(order: Order, deliveryDays: readonly number[], timezone: string): LocalDate | null {
  return nextDelivery(deliveryDays, localDate(awaitedSince(order), timezone));
}
