import { sql } from 'drizzle-orm';
import { check, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { editColumns, instant } from '../columns';
import { belongsTo, tenantColumns, tenantKey } from '../tenant-table';
import { items, quantity } from './items';
import { members } from './members';
import { suppliers } from './suppliers';

export const shoppingLines = pgTable(
  'shopping_lines',
  {
    ...tenantColumns(),
    /** Null for a free-text line. */
    itemId: uuid(),
    text: text(),
    amount: quantity().notNull(),
    /** Overrides the item's supplier. */
    supplierId: uuid(),
    tickedAt: instant(),
    /** When the tick was last set or taken off. Ticks are judged apart from other edits of the line. */
    tickChangedAt: instant(),
    reportedBy: uuid(),
    /** Both are null while the line is on the list. */
    closedAt: instant(),
    outcome: text({ enum: ['bought', 'ordered', 'cleared'] }),
    createdAt: instant().notNull(),
    ...editColumns(),
  },
  (line) => [
    tenantKey(line),
    belongsTo(line, line.itemId, items).onDelete('cascade'),
    belongsTo(line, line.supplierId, suppliers),
    belongsTo(line, line.reportedBy, members),
    check('shopping_lines_item_or_text', sql`num_nonnulls(${line.itemId}, ${line.text}) = 1`),
    uniqueIndex('shopping_lines_open')
      .on(line.businessId, line.itemId)
      .where(sql`${line.closedAt} is null`),
  ],
);
export type ShoppingLineRow = typeof shoppingLines.$inferSelect;
