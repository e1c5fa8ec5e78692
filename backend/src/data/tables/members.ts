import type { Questionnaire } from '@shift/domain/api/questionnaire';
import { NOTIFICATION_TOPICS } from '@shift/domain/notifications';
import { MEMBER_STATUSES, PERMISSIONS, ROLES } from '@shift/domain/permissions';
import { boolean, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { editColumns, instant } from '../columns';
import { tenantColumns, tenantKey } from '../tenant-table';
import { users } from './accounts';

export const members = pgTable(
  'members',
  {
    ...tenantColumns(),
    /** Null for someone without a login, who works at the kiosk only. */
    userId: uuid()
      .unique('members_user')
      .references(() => users.id, { onDelete: 'set null' }),
    name: text().notNull(),
    email: text(),
    phone: text(),
    personnelNumber: text(),
    role: text({ enum: ROLES }).notNull(),
    permissions: text({ enum: PERMISSIONS }).array().notNull(),
    status: text({ enum: MEMBER_STATUSES }).notNull(),
    /** The account was deleted. The row stays under a neutral name, for its time entries. */
    anonymised: boolean().notNull().default(false),
    pinHash: text(),
    questionnaire: jsonb().$type<Questionnaire>().notNull().default({}),
    mutedTopics: text({ enum: NOTIFICATION_TOPICS }).array().notNull().default([]),
    joinedAt: instant().notNull(),
    ...editColumns(),
  },
  (member) => [tenantKey(member)],
);
export type MemberRow = typeof members.$inferSelect;
