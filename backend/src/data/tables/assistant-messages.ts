import { CHAT_ROLES } from '@shift/domain/assistant/chat';
import { integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { belongsTo, tenantColumns, tenantKey } from '../tenant-table';
import { members } from './members';

export const assistantMessages = pgTable(
  'assistant_messages',
  {
    ...tenantColumns(),
    memberId: uuid().notNull(),
    /** Orders a member's chat, in which a question and its answer have the same time. */
    position: integer().notNull(),
    role: text({ enum: CHAT_ROLES }).notNull(),
    text: text().notNull(),
    createdAt: instant().notNull(),
  },
  (row) => [
    tenantKey(row),
    belongsTo(row, row.memberId, members).onDelete('cascade'),
    unique('assistant_messages_in_order').on(row.businessId, row.memberId, row.position),
  ],
);
