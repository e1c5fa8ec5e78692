import type { Fence } from '@shift/domain/clock/places';
import {
  CORRECTION_STATUSES,
  ENTRY_ACTIONS,
  ENTRY_FLAGS,
  ENTRY_SOURCES,
  ENTRY_STATUSES,
  type EntryTimes,
} from '@shift/domain/time/entry';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { editColumns, instant } from '../columns';
import { belongsTo, tenantColumns, tenantKey } from '../tenant-table';
import { members } from './members';

const fence = () => jsonb().$type<Fence>();

/** The migration adds `time_entries_no_overlap`, which drizzle cannot express. */
export const timeEntries = pgTable(
  'time_entries',
  {
    ...tenantColumns(),
    memberId: uuid().notNull(),
    /** The business day of the clock-in. Stored, so that a change of timezone moves no paid day. */
    date: date().notNull(),
    clockIn: instant().notNull(),
    clockOut: instant(),
    breakMin: integer().notNull().default(0),
    breakStartedAt: instant(),
    status: text({ enum: ENTRY_STATUSES }).notNull(),
    source: text({ enum: ENTRY_SOURCES }).notNull(),
    /** Null unless the end was punched. */
    outSource: text({ enum: ENTRY_SOURCES }),
    editNote: text().notNull().default(''),
    flag: text({ enum: ENTRY_FLAGS }),
    selfReported: boolean().notNull().default(false),
    mocked: boolean().notNull().default(false),
    inLat: doublePrecision(),
    inLng: doublePrecision(),
    inAccuracyM: doublePrecision(),
    inDistanceM: integer(),
    inFence: fence(),
    outLat: doublePrecision(),
    outLng: doublePrecision(),
    outAccuracyM: doublePrecision(),
    outDistanceM: integer(),
    outFence: fence(),
    ...editColumns(),
  },
  (entry) => [
    tenantKey(entry),
    belongsTo(entry, entry.memberId, members),
    // With stale statistics, a foreign key's check would scan any whole index that starts with the business.
    index('time_entries_by_date')
      .on(entry.businessId, entry.date)
      .where(sql`status <> 'voided'`),
    index('time_entries_by_member').on(entry.memberId, entry.date),
    index('time_entries_unconfirmed')
      .on(entry.businessId, entry.date)
      .where(sql`status in ('open', 'closed', 'edited')`),
    index('time_entries_voided')
      .on(entry.businessId, entry.date)
      .where(sql`status = 'voided'`),
    index('time_entries_with_coordinates')
      .on(entry.clockIn)
      .where(sql`in_lat is not null or out_lat is not null`),
    uniqueIndex('time_entries_one_open')
      .on(entry.businessId, entry.memberId)
      .where(sql`status = 'open'`),
    check('time_entries_open_has_no_end', sql`status = 'voided' or (status = 'open') = (clock_out is null)`),
    check('time_entries_ends_after_start', sql`clock_out >= clock_in`),
    check('time_entries_break', sql`break_min >= 0 and (break_started_at is null or status = 'open')`),
  ],
);
export type TimeEntryRow = typeof timeEntries.$inferSelect;
export type NewTimeEntry = typeof timeEntries.$inferInsert;

export const entryChanges = pgTable(
  'entry_changes',
  {
    ...tenantColumns(),
    entryId: uuid().notNull(),
    action: text({ enum: ENTRY_ACTIONS }).notNull(),
    /** The entry's `updatedAt` after the change, which is unique within the entry and so gives the order. */
    at: instant().notNull(),
    byMemberId: uuid(),
    note: text().notNull().default(''),
    before: jsonb().$type<EntryTimes>(),
    after: jsonb().$type<EntryTimes>().notNull(),
  },
  (change) => [
    tenantKey(change),
    belongsTo(change, change.entryId, timeEntries),
    index('entry_changes_by_entry').on(change.businessId, change.entryId),
  ],
);

export const corrections = pgTable(
  'corrections',
  {
    ...tenantColumns(),
    memberId: uuid().notNull(),
    entryId: uuid(),
    before: jsonb().$type<EntryTimes>(),
    clockIn: instant().notNull(),
    clockOut: instant(),
    breakMin: integer(),
    reason: text().notNull(),
    status: text({ enum: CORRECTION_STATUSES }).notNull(),
    reply: text().notNull().default(''),
    decidedBy: uuid(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
  },
  (correction) => [
    tenantKey(correction),
    belongsTo(correction, correction.memberId, members),
    belongsTo(correction, correction.entryId, timeEntries),
    index('corrections_by_entry').on(correction.businessId, correction.entryId),
    uniqueIndex('corrections_one_pending')
      .on(correction.businessId, correction.entryId)
      .where(sql`status = 'pending'`),
  ],
);
export type CorrectionRow = typeof corrections.$inferSelect;
