import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { editColumns, instant } from '../columns';
import { belongsTo, tenantColumns, tenantKey } from '../tenant-table';
import { members } from './members';

/** The migration adds `shifts_no_overlap`, which drizzle cannot express. */
export const shifts = pgTable(
  'shifts',
  {
    ...tenantColumns(),
    memberId: uuid().notNull(),
    start: instant().notNull(),
    end: instant().notNull(),
    breakMin: integer().notNull(),
    roleLabel: text().notNull(),
    note: text().notNull(),
    /** The attached checklist templates. Readers skip an id whose template is gone. */
    templateIds: uuid().array().notNull(),
    ...editColumns(),
  },
  (shift) => [
    tenantKey(shift),
    belongsTo(shift, shift.memberId, members).onDelete('cascade'),
    index('shifts_by_start').on(shift.businessId, shift.start),
    index('shifts_by_member').on(shift.memberId, shift.start),
    check('shifts_length', sql`"end" > start and "end" - start <= interval '16 hours'`),
  ],
);
export type ShiftRow = typeof shifts.$inferSelect;
