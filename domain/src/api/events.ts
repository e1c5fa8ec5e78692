import { z } from 'zod';
import type { Endpoints } from './endpoint';
import { byId, date, dateRange, id, name, note } from './fields';

const eventFields = z.object({ title: name, date, note });
export type EventFields = z.output<typeof eventFields>;

const businessEvent = z.object({
  id: z.string(),
  businessId: z.string(),
  title: z.string(),
  date: z.string(),
  note: z.string(),
  updatedAt: z.string(),
});
export type BusinessEvent = z.output<typeof businessEvent>;

export const eventEndpoints = {
  'GET /events': {
    summary:
      "The events on the given days, earliest first; without dates, the past year's and all coming ones",
    query: dateRange,
    answer: z.array(businessEvent),
  },
  'POST /events': {
    summary: 'Add an event',
    body: eventFields.extend({ id: id.optional(), note: note.default('') }),
    answer: businessEvent,
    status: 201,
  },
  'PATCH /events/:id': {
    summary: 'Change an event',
    params: byId,
    body: eventFields.partial(),
    answer: businessEvent,
  },
  'DELETE /events/:id': { summary: 'Delete an event', params: byId },
} satisfies Endpoints;
