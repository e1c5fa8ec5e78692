import { date, index, pgTable, text } from 'drizzle-orm/pg-core';
import { editColumns } from '../columns';
import { tenantColumns, tenantKey } from '../tenant-table';

export const events = pgTable(
  'events',
  {
    ...tenantColumns(),
    title: text().notNull(),
    date: date().notNull(),
    note: text().notNull(),
    ...editColumns(),
  },
  (event) => [tenantKey(event), index('events_by_date').on(event.businessId, event.date)],
);
