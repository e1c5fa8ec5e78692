import { randomUUID } from 'node:crypto';
import type { BodyOf } from '@shift/domain/api/catalogue';
import type { ChecklistItem, ChecklistTemplate } from '@shift/domain/api/checklists';
import { CHECKLIST_LIMITS, DAILY_KINDS } from '@shift/domain/checklists/checklist';
import { and, eq, inArray, isNotNull, isNull, notInArray } from 'drizzle-orm';
import { checklistRuns, checklistTemplates, type ChecklistTemplateRow } from '../../data/tables/checklists';
import { announce } from '../announcements';
import { today } from '../date-range';
import { editStamp, editWins } from '../last-write';
import { found, notFound, Refusal } from '../refusal';
import type { Caller, Tenant } from '../scope';

type NewTemplate = BodyOf<'POST /checklists/templates'>;

const isInUse = isNull(checklistTemplates.deletedAt);

const withIds = (items: NewTemplate['items']): ChecklistItem[] =>
  items.map((item) => ({ ...item, id: item.id ?? randomUUID() }));

export function listTemplates({ db }: Tenant): Promise<ChecklistTemplate[]> {
  return db.select().from(checklistTemplates).where(isInUse).orderBy(checklistTemplates.title);
}

/** The opening, hygiene and closing checklists that have no completed run today. */
export function dueChecklists(tenant: Tenant): Promise<Pick<ChecklistTemplate, 'id' | 'kind' | 'title'>[]> {
  const { id, kind, title } = checklistTemplates;
  const completed = tenant.db
    .select({ id: checklistRuns.templateId })
    .from(checklistRuns)
    .where(and(eq(checklistRuns.date, today(tenant)), isNotNull(checklistRuns.completedAt)));
  return tenant.db
    .select({ id, kind, title })
    .from(checklistTemplates)
    .where(and(isInUse, inArray(kind, DAILY_KINDS), notInArray(id, completed)));
}

async function lockTemplate({ db }: Tenant, id: string): Promise<ChecklistTemplateRow> {
  return found(
    await db.select().from(checklistTemplates).where(eq(checklistTemplates.id, id)).for('no key update'),
  );
}

async function store(
  caller: Caller,
  current: ChecklistTemplateRow,
  changes: Partial<ChecklistTemplateRow>,
): Promise<ChecklistTemplate> {
  announce(caller, 'checklist.changed', current.id);
  return found(
    await caller.db
      .update(checklistTemplates)
      .set({ ...changes, ...editStamp(caller, current) })
      .where(eq(checklistTemplates.id, current.id))
      .returning(),
  );
}

export async function createTemplate(
  caller: Caller,
  { id = randomUUID(), items, ...fields }: NewTemplate,
): Promise<ChecklistTemplate> {
  const [created] = await caller.db
    .insert(checklistTemplates)
    .values({ id, ...fields, items: withIds(items), ...editStamp(caller) })
    .onConflictDoNothing()
    .returning();
  if (!created) return lockTemplate(caller, id);
  const limit = CHECKLIST_LIMITS.templates;
  if ((await caller.db.$count(checklistTemplates, isInUse)) > limit) {
    throw new Refusal(422, 'too_many_templates', `A business has at most ${limit} checklists.`, { limit });
  }
  announce(caller, 'checklist.changed', id);
  return created;
}

export async function changeTemplate(
  caller: Caller,
  id: string,
  { items, ...fields }: BodyOf<'PATCH /checklists/templates/:id'>,
): Promise<ChecklistTemplate> {
  const current = await lockTemplate(caller, id);
  if (current.deletedAt) throw notFound();
  return editWins(caller, current)
    ? store(caller, current, { ...fields, items: items && withIds(items) })
    : current;
}

export async function deleteTemplate(caller: Caller, id: string): Promise<void> {
  await store(caller, await lockTemplate(caller, id), { deletedAt: caller.now });
}

export async function restoreTemplate(caller: Caller, id: string): Promise<ChecklistTemplate> {
  return store(caller, await lockTemplate(caller, id), { deletedAt: null });
}
