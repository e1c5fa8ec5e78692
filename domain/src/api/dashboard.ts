import { z } from 'zod';
import { FIRST_STEPS } from '../home/first-steps';
import type { Endpoints } from './endpoint';

const clockedIn = z.object({
  memberId: z.string(),
  clockIn: z.string(),
  breakMin: z.int(),
  breakStartedAt: z.string().nullable(),
});
export type ClockedIn = z.output<typeof clockedIn>;

const dashboard = z.object({
  lowStockCount: z.int(),
  dueChecklistCount: z.int(),
  pendingRequestCount: z.int(),
  timeToConfirmCount: z.int(),
  waitingMemberCount: z.int(),
  clockedIn: z.array(clockedIn).nullable().describe('Null without the time permission'),
  nextSteps: z.array(z.enum(FIRST_STEPS)).describe('What a new business has not set up yet'),
});
export type Dashboard = z.output<typeof dashboard>;

export const dashboardEndpoints = {
  'GET /dashboard': {
    summary:
      'What needs attention. Requests, entries and applicants count only if the caller may decide them',
    answer: dashboard,
  },
} satisfies Endpoints;
