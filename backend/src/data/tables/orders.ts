import { sql } from 'drizzle-orm';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { belongsTo, tenantColumns, tenantKey } from '../tenant-table';
import { items, quantity } from './items';
import { suppliers } from './suppliers';

export const orders = pgTable(
  'orders',
  { ...tenantColumns(), supplierId: uuid(), sentAt: instant().notNull(), deliveredAt: instant() },
  (order) => [tenantKey(order), belongsTo(order, order.supplierId, suppliers)],
);
export type OrderRow = typeof orders.$inferSelect;

export const orderLines = pgTable(
  'order_lines',
  {
    ...tenantColumns(),
    orderId: uuid().notNull(),
    /** Null for a free-text line. */
    itemId: uuid(),
    text: text(),
    amount: quantity().notNull(),
    /** What is still coming. An item's `onOrder` is the sum of these. */
    outstanding: quantity().notNull(),
  },
  (line) => [
    tenantKey(line),
    belongsTo(line, line.orderId, orders).onDelete('cascade'),
    belongsTo(line, line.itemId, items).onDelete('cascade'),
    index('order_lines_order').on(line.businessId, line.orderId),
    index('order_lines_coming')
      .on(line.businessId, line.itemId)
      .where(sql`${line.outstanding} > 0`),
  ],
);
