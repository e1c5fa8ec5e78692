import { z } from 'zod';
import type { Endpoints } from './endpoint';
import { language } from './fields';
import { entryFilter } from './time-entries';

const totals = z.object({
  workedMin: z.number(),
  breakMin: z.number(),
  earningsCents: z.number().nullable(),
});

const dayRow = totals.extend({
  memberId: z.string(),
  date: z.string(),
  entries: z.array(
    z.object({
      id: z.string(),
      /** In business time, such as `09:00–11:30` or `17:00–01:00+1`. */
      interval: z.string(),
      editNote: z.string(),
    }),
  ),
  hourlyWageCents: z.number().nullable(),
});
export type DayRow = z.output<typeof dayRow>;

const memberTotals = totals.extend({
  memberId: z.string(),
  name: z.string(),
  personnelNumber: z.string().nullable(),
  daysWorked: z.number(),
  /** Approved calendar days within the range. Both are null without the `requests` permission. */
  leaveDays: z.number().nullable(),
  sickDays: z.number().nullable(),
  wageMissing: z.boolean(),
});
export type MemberTotals = z.output<typeof memberTotals>;

const timeReport = z.object({
  from: z.string(),
  to: z.string(),
  /** One per member and day, in the order of `members` and then by date. */
  rows: z.array(dayRow),
  members: z.array(memberTotals),
  totals,
  /** Open and pending entries in the range, which the report leaves out. */
  unconfirmedCount: z.number(),
  /** Corrections that wait for a reply, and would change the range's hours. */
  pendingCorrectionCount: z.number(),
});
export type TimeReport = z.output<typeof timeReport>;

const fileQuery = entryFilter.extend({ language: language.optional() });

export const timeReportEndpoints = {
  'GET /reports/time': { summary: 'Confirmed hours and pay', query: entryFilter, answer: timeReport },
  'GET /reports/time.csv': {
    summary: 'The payroll file, one row per member and day',
    query: fileQuery,
    answer: 'file',
  },
  'GET /reports/time-totals.csv': {
    summary: 'The payroll file, one row per member',
    query: fileQuery,
    answer: 'file',
  },
} satisfies Endpoints;
