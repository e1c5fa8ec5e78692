import { z } from 'zod';
import {
  CORRECTION_STATUSES,
  ENTRY_ACTIONS,
  ENTRY_SOURCES,
  ENTRY_STATUSES,
  MAX_CONFIRMED_AT_ONCE,
  MAX_ENTRY_HOURS,
} from '../time/entry';
import { REMARKS } from '../time/remark-kinds';
import type { Endpoints } from './endpoint';
import { byId, cents, date, dateRange, id, instant, note } from './fields';

export const breakMinutes = z
  .int()
  .min(0)
  .max(MAX_ENTRY_HOURS * 60);
export const entryFilter = dateRange.extend({ memberId: id.optional() });
export type EntryFilter = z.output<typeof entryFilter>;

const entryIds = z.array(id).min(1).max(MAX_CONFIRMED_AT_ONCE);
const requiredNote = note.min(1);
const maybeNumber = z.number().nullable();
const fence = z.object({ lat: z.number(), lng: z.number(), radiusM: z.number() });
const times = z.object({ clockIn: z.string(), clockOut: z.string().nullable(), breakMin: z.number() });

export const timeEntry = times.extend({
  id: z.string(),
  businessId: z.string(),
  memberId: z.string(),
  /** The day of the clock-in, in the business's timezone. */
  date: z.string(),
  /** Set while a break is running. Its minutes are not in `breakMin` yet. */
  breakStartedAt: z.string().nullable(),
  status: z.enum(ENTRY_STATUSES),
  source: z.enum(ENTRY_SOURCES),
  /** 0 while the entry is open, and once it is voided. */
  workedMin: z.number(),
  hourlyWageCents: maybeNumber,
  earningsCents: maybeNumber,
  editNote: z.string(),
  flagged: z.boolean(),
  selfReported: z.boolean(),
  mocked: z.boolean(),
  inLat: maybeNumber,
  inLng: maybeNumber,
  inAccuracyM: maybeNumber,
  inDistanceM: maybeNumber,
  outLat: maybeNumber,
  outLng: maybeNumber,
  outAccuracyM: maybeNumber,
  outDistanceM: maybeNumber,
  updatedAt: z.string(),
});
export type TimeEntry = z.output<typeof timeEntry>;

const plannedShift = z.object({ id: z.string(), start: z.string(), end: z.string(), breakMin: z.number() });

const reviewedEntry = timeEntry.extend({
  remarks: z.array(z.enum(REMARKS)),
  planned: plannedShift.nullable(),
});
export type ReviewedEntry = z.output<typeof reviewedEntry>;

const missedShift = plannedShift.extend({ memberId: z.string(), date: z.string() });
export type MissedShift = z.output<typeof missedShift>;

const review = z.object({
  /** Open and pending entries, newest first. */
  entries: z.array(reviewedEntry),
  /** Planned, over, and never clocked. */
  missedShifts: z.array(missedShift),
  /** Unconfirmed entries before the range, and the day of the oldest. */
  earlier: z.object({ count: z.number(), from: z.string() }).nullable(),
});
export type Review = z.output<typeof review>;

const entryChange = z.object({
  id: z.string(),
  action: z.enum(ENTRY_ACTIONS),
  at: z.string(),
  byName: z.string().nullable(),
  note: z.string(),
  /** Null when the change created the entry. */
  before: times.nullable(),
  after: times,
});
export type EntryChange = z.output<typeof entryChange>;

const entryDetail = reviewedEntry.extend({
  outSource: z.enum(ENTRY_SOURCES).nullable(),
  inFence: fence.nullable(),
  outFence: fence.nullable(),
  history: z.array(entryChange),
});
export type EntryDetail = z.output<typeof entryDetail>;

const correction = z.object({
  id: z.string(),
  memberId: z.string(),
  /** Null when a missing entry is asked for, until it is approved. */
  entryId: z.string().nullable(),
  /** The entry's times that the correction would replace, or did. */
  before: times.nullable(),
  clockIn: z.string(),
  /** Null leaves the entry's own end, or its break, as it is. */
  clockOut: z.string().nullable(),
  breakMin: maybeNumber,
  reason: z.string(),
  status: z.enum(CORRECTION_STATUSES),
  reply: z.string(),
  createdAt: z.string(),
  updatedAt: z.string(),
});
export type Correction = z.output<typeof correction>;

export const timeEntryEndpoints = {
  'GET /timeentries': {
    summary: "The caller's entries or, with the time permission, everyone's; voided ones on request",
    query: entryFilter.extend({ voided: z.enum(['without', 'with', 'only']).default('without') }),
    answer: z.array(timeEntry),
  },
  'GET /timeentries/review': {
    summary: 'What waits to be confirmed, with planned times and remarks',
    query: entryFilter,
    answer: review,
  },
  'GET /timeentries/:id': { summary: 'One entry with its history', params: byId, answer: entryDetail },
  'POST /timeentries': {
    summary: 'Add an entry by hand',
    body: z.object({
      id: id.optional(),
      memberId: id,
      clockIn: instant,
      clockOut: instant,
      breakMin: breakMinutes.default(0),
      editNote: requiredNote,
    }),
    answer: timeEntry,
    status: 201,
  },
  'PATCH /timeentries/:id': {
    summary: 'Change an entry, which keeps the original in its history and reopens it',
    params: byId,
    body: z.object({
      /** May only repeat the entry's own. Hours of the wrong person are voided, and added for the right one. */
      memberId: id.optional(),
      clockIn: instant.optional(),
      clockOut: instant.optional(),
      breakMin: breakMinutes.optional(),
      editNote: requiredNote,
    }),
    answer: timeEntry,
  },
  'POST /timeentries/:id/void': {
    summary: 'Take a mistaken entry out of pay, without erasing it',
    params: byId,
    body: z.object({ editNote: requiredNote }),
    answer: timeEntry,
  },
  'POST /timeentries/confirm': {
    summary: 'Confirm entries for payroll, all or none',
    body: z.object({
      ids: entryIds,
      /** Each id's `updatedAt`, as the manager saw it. */
      seen: z.record(id, instant).optional(),
    }),
    answer: z.object({ confirmed: z.number() }),
  },
  'POST /timeentries/reopen': {
    summary: 'Take back the confirmation of entries',
    body: z.object({ ids: entryIds }),
    answer: z.object({ reopened: z.number() }),
  },
  'GET /wages/effect': {
    summary: 'How many confirmed entries a dated wage would reopen',
    query: z.object({
      memberId: id,
      hourlyWageCents: z.coerce.number<number>().pipe(cents),
      validFrom: date.optional(),
    }),
    answer: z.object({ reopenedCount: z.number() }),
  },
  'GET /corrections': {
    summary: "Pending and recent corrections: the caller's or, with the time permission, everyone's",
    answer: z.array(correction),
  },
  'POST /corrections': {
    summary: 'Ask for a wrong entry to be corrected, or for a missing one to be added',
    body: z.object({
      id: id.optional(),
      entryId: id.optional(),
      clockIn: instant,
      clockOut: instant.optional(),
      breakMin: breakMinutes.optional(),
      reason: requiredNote,
    }),
    answer: correction,
    status: 201,
  },
  'POST /corrections/:id/decide': {
    summary: 'Approve or decline a correction',
    params: byId,
    body: z.object({ status: z.enum(['approved', 'declined']), reply: requiredNote }),
    answer: correction,
  },
  'POST /corrections/:id/withdraw': {
    summary: 'Take back a pending correction',
    params: byId,
    answer: correction,
  },
} satisfies Endpoints;
