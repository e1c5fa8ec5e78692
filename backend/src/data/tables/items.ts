import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  numeric,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { editColumns, instant } from '../columns';
import { belongsTo, tenantColumns, tenantKey } from '../tenant-table';
import { suppliers } from './suppliers';

export const quantity = () => numeric({ precision: 18, scale: 3, mode: 'number' });

/** The ledger's `Balance`: an item holds its latest, and each movement the one after it. */
export const balanceColumns = () => ({
  quantity: quantity().notNull(),
  needsCount: boolean().notNull(),
  countedAt: instant(),
});

export const currentTransaction = sql`pg_current_xact_id()::text::bigint`;

// Right after a large import the planner still takes a business for tiny, and any index that starts with the business
// looks as good to it as the key. It would then scan all items once per item, so the other indexes start otherwise.

export const items = pgTable(
  'items',
  {
    ...tenantColumns(),
    name: text().notNull(),
    unit: text().notNull(),
    minQuantity: quantity().notNull(),
    targetQuantity: quantity(),
    packSize: quantity(),
    packUnit: text().notNull(),
    packPriceCents: integer(),
    barcode: text(),
    supplierId: uuid(),
    archived: boolean().notNull(),
    /** Stands before all movements, even those dated before the item was created. */
    openingQuantity: quantity().notNull(),
    ...balanceColumns(),
    /** When the latest movement happened. A later one needs no replay. */
    movedAt: instant(),
    low: boolean().notNull(),
    dailyUse: doublePrecision(),
    runsOutAt: instant(),
    /** The delivery day that managers were last warned about. */
    warnedFor: date(),
    /** The transaction that last changed anything that `Item` shows; see `services/inventory/cursors.ts`. */
    changedIn: bigint({ mode: 'number' }).notNull().default(currentTransaction),
    createdAt: instant().notNull(),
    ...editColumns(),
  },
  (item) => [
    tenantKey(item),
    belongsTo(item, item.supplierId, suppliers),
    index('items_changed').on(item.changedIn, item.businessId),
    index('items_low')
      .on(item.businessId)
      .where(sql`${item.low}`),
  ],
);
export type ItemRow = typeof items.$inferSelect;

export const areas = pgTable(
  'areas',
  { ...tenantColumns(), name: text().notNull(), createdAt: instant().notNull(), ...editColumns() },
  (area) => [tenantKey(area)],
);
export type AreaRow = typeof areas.$inferSelect;

export const placements = pgTable(
  'placements',
  {
    businessId: tenantColumns().businessId,
    itemId: uuid().notNull(),
    areaId: uuid().notNull(),
    /** The item's place in the area's shelf order. */
    position: integer().notNull(),
  },
  (placement) => [
    primaryKey({ columns: [placement.businessId, placement.itemId, placement.areaId] }),
    belongsTo(placement, placement.itemId, items).onDelete('cascade'),
    belongsTo(placement, placement.areaId, areas).onDelete('cascade'),
    index('placements_shelf').on(placement.areaId, placement.businessId),
  ],
);
