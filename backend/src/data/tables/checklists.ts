import type { ChecklistItem, ItemResult } from '@shift/domain/api/checklists';
import { CHECKLIST_KINDS } from '@shift/domain/checklists/checklist';
import { date, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { editColumns, instant } from '../columns';
import { belongsTo, tenantColumns, tenantKey } from '../tenant-table';
import { members } from './members';

const sheetColumns = () => ({
  kind: text({ enum: CHECKLIST_KINDS }).notNull(),
  title: text().notNull(),
  items: jsonb().$type<ChecklistItem[]>().notNull(),
});

export const checklistTemplates = pgTable(
  'checklist_templates',
  { ...tenantColumns(), ...sheetColumns(), deletedAt: instant(), ...editColumns() },
  (template) => [tenantKey(template)],
);
export type ChecklistTemplateRow = typeof checklistTemplates.$inferSelect;

export const checklistRuns = pgTable(
  'checklist_runs',
  {
    ...tenantColumns(),
    ...sheetColumns(),
    templateId: uuid().notNull(),
    /** No foreign key: a run is a hygiene record, and outlives its shift. */
    shiftId: uuid(),
    date: date().notNull(),
    memberId: uuid(),
    results: jsonb().$type<ItemResult[]>().notNull(),
    completedAt: instant(),
    updatedAt: instant().notNull(),
  },
  (run) => [
    tenantKey(run),
    belongsTo(run, run.templateId, checklistTemplates),
    belongsTo(run, run.memberId, members),
    index('checklist_runs_by_date').on(run.businessId, run.date),
  ],
);
export type ChecklistRunRow = typeof checklistRuns.$inferSelect;
