import type { NotificationContent } from '@shift/domain/notifications';
import { index, jsonb, pgTable, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { belongsTo, tenantColumns, tenantKey } from '../tenant-table';
import { members } from './members';

export const notifications = pgTable(
  'notifications',
  {
    ...tenantColumns(),
    recipientId: uuid().notNull(),
    content: jsonb().$type<NotificationContent>().notNull(),
    createdAt: instant().notNull(),
    readAt: instant(),
  },
  (row) => [
    tenantKey(row),
    belongsTo(row, row.recipientId, members).onDelete('cascade'),
    index('notifications_by_recipient').on(row.businessId, row.recipientId, row.createdAt),
  ],
);
