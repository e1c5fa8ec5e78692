import { randomUUID } from 'node:crypto';
import type { BodyOf } from '@shift/domain/api/catalogue';
import type { Order } from '@shift/domain/api/orders';
import { groupBy } from '@shift/domain/group-by';
import { allArrived, awaitedSince, missingOf, relistedLines } from '@shift/domain/shopping/delivery';
import { and, eq, gt } from 'drizzle-orm';
import { insertMany } from '../../data/queries';
import { rowWriter } from '../../data/row-writer';
import { orderLines, orders } from '../../data/tables/orders';
import { announce } from '../announcements';
import { markItemsChanged } from '../inventory/item-store';
import { found, Refusal } from '../refusal';
import type { Caller, Tenant } from '../scope';
import { bookArrivals } from './arrivals';
import { addAmounts, closeLines, itemIdsOf, lockList, withRows } from './lines';
import { isStillWanted } from './list';

const replaceOrderLines = rowWriter(orderLines).replace;

function announceOrder(tenant: Tenant, id: string): void {
  announce(tenant, 'order.changed', id, { permission: 'inventory' });
}

export async function listOrders({ db }: Tenant): Promise<Order[]> {
  const rows = await db
    .select({ order: orders, line: orderLines })
    .from(orderLines)
    .innerJoin(orders, and(eq(orders.businessId, orderLines.businessId), eq(orders.id, orderLines.orderId)))
    .where(gt(orderLines.outstanding, 0))
    .orderBy(orders.sentAt, orders.id);
  return [...groupBy(rows, ({ order }) => order.id).values()].map((own) => ({
    ...found(own).order,
    lines: own.map(({ line }) => line),
  }));
}

/** The order's lines keep the ids that the phone sent, so that it can go on to receive them while offline. */
export async function placeOrder(
  caller: Caller,
  { id = randomUUID(), supplierId, lines }: BodyOf<'POST /orders'>,
): Promise<Order> {
  const ordered = withRows(await lockList(caller, lines), lines).filter(isStillWanted);
  if (ordered.length === 0) {
    throw new Refusal(409, 'already_ordered', 'These lines were ordered or bought already.');
  }
  if (ordered.length < lines.length) caller.edit.conflict = 'lost';

  const order = { id, supplierId, sentAt: caller.edit.madeAt, deliveredAt: null };
  const rows = ordered.map((line) => ({
    id: line.id,
    orderId: id,
    itemId: line.row.itemId,
    text: line.row.text,
    amount: line.amount,
    outstanding: line.amount,
  }));
  await caller.db.insert(orders).values(order);
  await insertMany(caller.db, orderLines, rows);
  await closeLines(caller, ordered, 'ordered');
  announceOrder(caller, id);
  return { ...order, lines: rows };
}

export async function receiveOrder(
  caller: Caller,
  id: string,
  { lines, shortfall }: BodyOf<'POST /orders/:id/receive'>,
): Promise<Order> {
  const { db, edit } = caller;
  const list = await lockList(caller);
  const order = found(await db.select().from(orders).where(eq(orders.id, id)));
  const isComing = and(eq(orderLines.orderId, id), gt(orderLines.outstanding, 0));
  const coming = await db.select().from(orderLines).where(isComing);

  const stated = new Map((lines ?? allArrived(coming)).map((line) => [line.id, line]));
  const delivered = coming.flatMap((row) => {
    const line = stated.get(row.id);
    return line?.outstanding === row.outstanding ? [{ ...line, ...row }] : [];
  });
  if (delivered.length < stated.size) edit.conflict = 'lost';
  if (delivered.length === 0) return { ...order, lines: coming };

  const times = { awaitedSince: awaitedSince(order), bookedAt: edit.madeAt };
  await bookArrivals(
    caller,
    delivered.map((line) => ({ ...line, ...times, amount: line.arrived })),
  );
  await replaceOrderLines(
    db,
    delivered.map((line) => ({ ...line, outstanding: shortfall === 'coming' ? missingOf(line) : 0 })),
  );
  if (shortfall === 'relist') await addAmounts(caller, list, relistedLines(delivered, order.supplierId));
  await db.update(orders).set({ deliveredAt: edit.madeAt }).where(eq(orders.id, id));
  await markItemsChanged(caller, itemIdsOf(delivered));
  announceOrder(caller, id);
  return { ...order, deliveredAt: edit.madeAt, lines: await db.select().from(orderLines).where(isComing) };
}
