import type { LiveEventType } from '@shift/domain/live-events';
import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { tenantColumns } from '../tenant-table';

/** The writes that have been carried out, so that sending one again changes nothing. */
export const handledEdits = pgTable(
  'handled_edits',
  {
    ...tenantColumns(),
    senderId: uuid().notNull(),
    endpoint: text().notNull(),
    /** The JSON that was answered. It can hold personal data, so it is erased long before the row is. */
    answer: text(),
    conflict: text({ enum: ['won', 'lost'] }),
    changed: text().array().$type<LiveEventType[]>().notNull(),
    madeAt: instant().notNull(),
    handledAt: instant().notNull(),
  },
  (edit) => [
    primaryKey({
      name: 'handled_edits_key',
      columns: [edit.businessId, edit.id, edit.senderId, edit.endpoint],
    }),
    index('handled_edits_by_age').on(edit.handledAt),
  ],
);
