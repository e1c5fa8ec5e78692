import { z } from 'zod';
import type { Endpoints } from './endpoint';
import { byId, id, instant, latitude, longitude } from './fields';
import { breakMinutes, timeEntry } from './time-entries';

export const punch = z.object({
  id: id.optional(),
  direction: z.enum(['in', 'out']),
  /** With `out`: all of the entry's breaks together. Needed while a break is running. */
  breakMin: breakMinutes.optional(),
});
export const breakPunch = z.object({ id: id.optional(), action: z.enum(['startBreak', 'endBreak']) });
export const statedEnd = z.object({ id: id.optional(), clockOut: instant, breakMin: breakMinutes });

export type Punch = z.output<typeof punch>;
export type BreakPunch = z.output<typeof breakPunch>;
export type StatedEnd = z.output<typeof statedEnd>;

export const clockEndpoints = {
  'GET /timeentries/clock': {
    summary: "The caller's open entry, and those of today and yesterday, newest first",
    answer: z.array(timeEntry),
  },
  'POST /timeentries/clock': {
    summary: 'Clock in or out with a fix from inside the fence. The server stamps the time',
    body: punch.extend({
      lat: latitude,
      lng: longitude,
      accuracy: z.number().min(0).nullish(),
      fixTime: instant,
      deviceTime: instant.optional(),
      mocked: z.boolean().default(false),
    }),
    answer: timeEntry,
    status: 201,
  },
  'POST /timeentries/break': { summary: 'Start or end a break', body: breakPunch, answer: timeEntry },
  'POST /timeentries/settle': {
    summary: 'State the real end of an entry whose clock-out was forgotten',
    body: statedEnd,
    answer: timeEntry,
  },
  'PUT /timeentries/:id/break': {
    summary: "Enter the break minutes of one's own entry, until it is confirmed. A running break ends",
    params: byId,
    body: z.object({ breakMin: breakMinutes }),
    answer: timeEntry,
  },
} satisfies Endpoints;
