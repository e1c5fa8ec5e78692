import { z } from 'zod';
import { CHECKLIST_KINDS, CHECKLIST_LIMITS, ITEM_TYPES } from '../checklists/checklist';
import type { Endpoints } from './endpoint';
import { byId, dateRange, id, name, note, text } from './fields';

const celsius = z.number().min(CHECKLIST_LIMITS.minC).max(CHECKLIST_LIMITS.maxC);

const newItem = z
  .object({
    id: id.optional(),
    label: text(CHECKLIST_LIMITS.labelLength).min(1),
    type: z.enum(ITEM_TYPES),
    minC: celsius.nullable().default(null),
    maxC: celsius.nullable().default(null),
  })
  .refine(({ minC, maxC }) => minC === null || maxC === null || minC <= maxC, {
    path: ['maxC'],
    error: 'max_below_min',
  });

const templateFields = z.object({
  kind: z.enum(CHECKLIST_KINDS),
  title: name,
  items: z
    .array(newItem)
    .min(1)
    .max(CHECKLIST_LIMITS.items)
    .refine(
      (items) => new Set(items.map((item, index) => item.id ?? index)).size === items.length,
      'invalid',
    ),
});

const item = z.object({
  id: z.string(),
  label: z.string(),
  type: z.enum(ITEM_TYPES),
  minC: z.number().nullable(),
  maxC: z.number().nullable(),
});
export type ChecklistItem = z.output<typeof item>;

const template = z.object({
  id: z.string(),
  businessId: z.string(),
  kind: z.enum(CHECKLIST_KINDS),
  title: z.string(),
  items: z.array(item),
  updatedAt: z.string(),
});
export type ChecklistTemplate = z.output<typeof template>;

const itemAnswer = z.object({
  itemId: id,
  done: z.boolean().optional(),
  valueC: celsius.nullish(),
  correctiveNote: note.nullish(),
});
export type ItemAnswer = z.output<typeof itemAnswer>;

const itemResult = z.object({
  itemId: z.string(),
  done: z.boolean(),
  valueC: z.number().nullable(),
  correctiveNote: z.string().nullable(),
  answeredAt: z.string(),
  answeredBy: z.string().nullable(),
});
export type ItemResult = z.output<typeof itemResult>;

/** Kind, title and items are a copy of the template as it was when the run began. */
const run = template.extend({
  templateId: z.string(),
  shiftId: z.string().nullable(),
  date: z.string(),
  /** Who completed the run or, until then, who began it. Null once their account is deleted. */
  memberId: z.string().nullable(),
  results: z.array(itemResult),
  compliant: z.boolean(),
  completedAt: z.string().nullable(),
});
export type ChecklistRun = z.output<typeof run>;

const board = z.object({
  templates: z.array(template),
  /** The caller's own, from yesterday to a week ahead. */
  shifts: z.array(
    z.object({ id: z.string(), start: z.string(), end: z.string(), templateIds: z.array(z.string()) }),
  ),
  /** Yesterday's and today's. */
  runs: z.array(run),
});
export type ChecklistBoard = z.output<typeof board>;

export const checklistEndpoints = {
  'GET /checklists': { summary: 'All that the app needs to run checklists without a signal', answer: board },
  'GET /checklists/templates': { summary: 'The checklist templates', answer: z.array(template) },
  'POST /checklists/templates': {
    summary: 'Add a template',
    body: templateFields.extend({ id: id.optional() }),
    answer: template,
    status: 201,
  },
  'PATCH /checklists/templates/:id': {
    summary: 'Change a template; runs that have begun keep their copy',
    params: byId,
    body: templateFields.partial(),
    answer: template,
  },
  'DELETE /checklists/templates/:id': { summary: 'Delete a template; its runs stay', params: byId },
  'POST /checklists/templates/:id/restore': {
    summary: 'Undo the deletion of a template',
    params: byId,
    answer: template,
  },
  'GET /checklists/runs': {
    summary: 'The runs of a span of days, oldest first',
    query: dateRange,
    answer: z.array(run),
  },
  'PUT /checklists/runs/:id': {
    summary: 'Record results; the first call begins the run, and items that are left out keep theirs',
    params: byId,
    body: z.object({
      templateId: id,
      shiftId: id.nullish(),
      results: z.array(itemAnswer).max(CHECKLIST_LIMITS.items),
    }),
    answer: run,
  },
  'POST /checklists/runs/:id/complete': {
    summary: 'Complete a run, after which it cannot change',
    params: byId,
    answer: run,
  },
} satisfies Endpoints;
