import { REQUEST_STATUSES, REQUEST_TYPES } from '@shift/domain/roster/request';
import { sql } from 'drizzle-orm';
import { boolean, check, date, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { bytes, editColumns, instant } from '../columns';
import { belongsTo, tenantColumns, tenantKey } from '../tenant-table';
import { members } from './members';

export const requests = pgTable(
  'requests',
  {
    ...tenantColumns(),
    memberId: uuid().notNull(),
    type: text({ enum: REQUEST_TYPES }).notNull(),
    from: date().notNull(),
    to: date().notNull(),
    halfDay: boolean().notNull().default(false),
    comment: text().notNull().default(''),
    hasSickNote: boolean().notNull().default(false),
    status: text({ enum: REQUEST_STATUSES }).notNull(),
    reply: text().notNull().default(''),
    decidedBy: uuid(),
    decidedAt: instant(),
    createdAt: instant().notNull(),
    ...editColumns(),
  },
  (request) => [
    tenantKey(request),
    belongsTo(request, request.memberId, members).onDelete('cascade'),
    index('requests_by_end').on(request.businessId, request.to),
    index('requests_pending')
      .on(request.businessId)
      .where(sql`status = 'pending'`),
    check('requests_dates', sql`"to" >= "from" and (not half_day or "to" = "from")`),
  ],
);
export type RequestRow = typeof requests.$inferSelect;

/** A note has its request's id. It lies in a table of its own, so that no list of requests reads the file. */
export const sickNotes = pgTable(
  'sick_notes',
  { ...tenantColumns(), mimeType: text().notNull(), extension: text().notNull(), content: bytes().notNull() },
  (note) => [tenantKey(note), belongsTo(note, note.id, requests).onDelete('cascade')],
);
