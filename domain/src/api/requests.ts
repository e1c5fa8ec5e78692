import { z } from 'zod';
import { REQUEST_STATUSES, REQUEST_TYPES } from '../roster/request';
import type { Endpoints } from './endpoint';
import { byId, date, dateRange, id, note } from './fields';

const staffRequest = z.object({
  id: z.string(),
  businessId: z.string(),
  memberId: z.string(),
  type: z.enum(REQUEST_TYPES),
  from: z.string(),
  to: z.string(),
  halfDay: z.boolean(),
  comment: z.string(),
  /** Where the sick note can be fetched, if there is one. */
  attachmentPath: z.string().nullable(),
  status: z.enum(REQUEST_STATUSES),
  reply: z.string(),
  decidedBy: z.string().nullable(),
  decidedAt: z.string().nullable(),
  createdAt: z.string(),
  updatedAt: z.string(),
});
export type StaffRequest = z.output<typeof staffRequest>;

export const requestEndpoints = {
  'GET /requests': {
    summary:
      'The requests that the caller may see: on the given days, or else the pending, coming and recent ones',
    query: dateRange.extend({ type: z.enum(REQUEST_TYPES).optional(), memberId: id.optional() }),
    answer: z.array(staffRequest),
  },
  'POST /requests': {
    summary: "Make a request. With someone else's `memberId`, enter it for them as approved",
    body: z.object({
      id: id.optional(),
      memberId: id.optional(),
      type: z.enum(REQUEST_TYPES),
      from: date,
      to: date,
      halfDay: z.boolean().default(false),
      comment: note.default(''),
    }),
    answer: staffRequest,
    status: 201,
  },
  'PATCH /requests/:id': {
    summary: 'Approve, decline or reopen a request, or withdraw your own',
    params: byId,
    body: z.object({ status: z.enum(REQUEST_STATUSES), reply: note.default('') }),
    answer: staffRequest,
  },
  'PUT /requests/:id/attachment': {
    summary: 'Attach the sick note, a photo or a PDF, or replace it',
    params: byId,
    upload: true,
    answer: staffRequest,
  },
  'GET /requests/:id/attachment': { summary: 'The sick note', params: byId, answer: 'file' },
  'GET /absences': {
    summary: 'Who is unavailable on which day, without the reason',
    query: dateRange,
    answer: z.array(z.object({ memberId: z.string(), date: z.string(), halfDay: z.boolean() })),
  },
} satisfies Endpoints;
