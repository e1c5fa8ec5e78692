import { z } from 'zod';
import { SHIFT_LIMITS } from '../roster/shift';
import type { Endpoints } from './endpoint';
import { byId, dateRange, id, instant, note, text } from './fields';

const shiftFields = z.object({
  memberId: id,
  start: instant,
  end: instant,
  breakMin: z
    .int()
    .min(0)
    .max(SHIFT_LIMITS.hours * 60),
  roleLabel: text(SHIFT_LIMITS.roleLength),
  note,
  /** The shift's tasks: the checklist templates that are attached to it. */
  templateIds: z.array(id).max(SHIFT_LIMITS.tasks),
});

const newShift = shiftFields.extend({
  id: id.optional(),
  breakMin: shiftFields.shape.breakMin.default(0),
  roleLabel: shiftFields.shape.roleLabel.default(''),
  note: note.default(''),
  templateIds: shiftFields.shape.templateIds.default([]),
});

export const shift = z.object({
  id: z.string(),
  businessId: z.string(),
  memberId: z.string(),
  /** The business's date at the start. */
  date: z.string(),
  start: z.string(),
  end: z.string(),
  breakMin: z.number(),
  roleLabel: z.string(),
  note: z.string(),
  templateIds: z.array(z.string()),
  updatedAt: z.string(),
});
export type Shift = z.output<typeof shift>;

export const shiftEndpoints = {
  'GET /shifts': {
    summary: 'The shifts that start on the given days, earliest first',
    query: dateRange.extend({ memberId: id.optional() }),
    answer: z.array(shift),
  },
  'POST /shifts': { summary: 'Plan a shift', body: newShift, answer: shift, status: 201 },
  'PATCH /shifts/:id': {
    summary: 'Change a shift, or give it to someone else',
    params: byId,
    body: shiftFields.partial(),
    answer: shift,
  },
  'DELETE /shifts/:id': { summary: 'Delete a shift', params: byId },
  'POST /shifts/add-many': {
    summary: 'Plan several shifts, all or none',
    body: z.object({ shifts: z.array(newShift).min(1).max(SHIFT_LIMITS.atOnce) }),
  },
  'POST /shifts/delete-many': {
    summary: 'Delete those of the shifts that still exist',
    body: z.object({ ids: z.array(id).min(1).max(SHIFT_LIMITS.atOnce) }),
  },
} satisfies Endpoints;
