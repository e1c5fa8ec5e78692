import { sql } from 'drizzle-orm';
import { pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { editColumns, instant } from '../columns';
import { belongsTo, tenantColumns, tenantKey } from '../tenant-table';
import { items, quantity } from './items';
import { members } from './members';

export const shoppingLines = pgTable(
  'shopping_lines',
  {
    ...tenantColumns(),
    /** Null for a free-text line. */
    itemId: uuid(),
    text: text(),
    amount: quantity().notNull(),
    tickedAt: instant(),
    reportedBy: uuid(),
    /** Null while the line is on the list. */
    closedAt: instant(),
    createdAt: instant().notNull(),
    ...editColumns(),
  },
  (line) => [
    tenantKey(line),
    belongsTo(line, line.itemId, items).onDelete('cascade'),
    belongsTo(line, line.reportedBy, members),
    uniqueIndex('shopping_lines_open')
      .on(line.businessId, line.itemId)
      .where(sql`${line.closedAt} is null`),
  ],
);
export type ShoppingLineRow = typeof shoppingLines.$inferSelect;
