import { MOVEMENT_KINDS, WASTE_REASONS } from '@shift/domain/inventory/ledger';
import { sql } from 'drizzle-orm';
import { index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { belongsTo, tenantColumns, tenantKey } from '../tenant-table';
import { areas, balanceColumns, items, quantity } from './items';
import { members } from './members';

export const stocktakes = pgTable(
  'stocktakes',
  { ...tenantColumns(), finishedAt: instant().notNull(), memberId: uuid() },
  (stocktake) => [
    tenantKey(stocktake),
    belongsTo(stocktake, stocktake.memberId, members),
    index('stocktakes_finished').on(stocktake.businessId, stocktake.finishedAt),
  ],
);

/** What the running stocktake has counted. Finishing turns the parts into movements. */
export const countedParts = pgTable(
  'counted_parts',
  {
    ...tenantColumns(),
    itemId: uuid().notNull(),
    areaId: uuid(),
    amount: quantity().notNull(),
    expected: quantity().notNull(),
    countedAt: instant().notNull(),
    memberId: uuid(),
  },
  (part) => [
    tenantKey(part),
    belongsTo(part, part.itemId, items).onDelete('cascade'),
    belongsTo(part, part.areaId, areas).onDelete('cascade'),
    belongsTo(part, part.memberId, members),
    unique('counted_parts_place').on(part.businessId, part.itemId, part.areaId).nullsNotDistinct(),
  ],
);

export const movements = pgTable(
  'movements',
  {
    ...tenantColumns(),
    itemId: uuid().notNull(),
    kind: text({ enum: MOVEMENT_KINDS }).notNull(),
    amount: quantity().notNull(),
    reason: text({ enum: WASTE_REASONS }),
    occurredAt: instant().notNull(),
    /** The same moment by the clock of the device that queued the movement. */
    stampedAt: instant(),
    memberId: uuid(),
    stocktakeId: uuid(),
    /** An undone movement stays in the history, and passes the balance on unchanged. */
    undoneAt: instant(),
    /** The quantity before the movement. */
    expected: quantity().notNull(),
    ...balanceColumns(),
  },
  (movement) => [
    tenantKey(movement),
    belongsTo(movement, movement.itemId, items).onDelete('cascade'),
    belongsTo(movement, movement.memberId, members),
    belongsTo(movement, movement.stocktakeId, stocktakes),
    index('movements_ledger').on(movement.businessId, movement.itemId, movement.occurredAt, movement.id),
    index('movements_forecast')
      .on(movement.businessId, movement.itemId, movement.occurredAt)
      .where(sql`${movement.kind} in ('count', 'receive')`),
    index('movements_stocktake')
      .on(movement.businessId, movement.stocktakeId)
      .where(sql`${movement.stocktakeId} is not null`),
  ],
);
export type MovementRow = typeof movements.$inferSelect;
