import { LANGUAGES } from '@shift/domain/languages';
import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { editColumns } from '../columns';
import { tenantColumns, tenantKey } from '../tenant-table';

export const suppliers = pgTable(
  'suppliers',
  {
    ...tenantColumns(),
    name: text().notNull(),
    contact: text().notNull(),
    customerNumber: text().notNull(),
    /** Weekdays, where 1 is Monday. */
    deliveryDays: integer().array().notNull(),
    language: text({ enum: LANGUAGES }).notNull(),
    ...editColumns(),
  },
  (supplier) => [tenantKey(supplier)],
);
export type SupplierRow = typeof suppliers.$inferSelect;
