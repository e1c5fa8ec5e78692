import type { BodyOf } from '@shift/domain/api/catalogue';
import type { ChecklistBoard, ChecklistRun, ItemAnswer, ItemResult } from '@shift/domain/api/checklists';
import { addDays, type DateRange } from '@shift/domain/calendar';
import { isShiftAtHand, runDate } from '@shift/domain/checklists/day';
import { isCompliant, obstacleToCompleting, resultOf, withAnswer } from '@shift/domain/checklists/results';
import { and, between, eq, sql } from 'drizzle-orm';
import { checklistRuns, checklistTemplates, type ChecklistRunRow } from '../../data/tables/checklists';
import { shifts, type ShiftRow } from '../../data/tables/shifts';
import { announce } from '../announcements';
import { resolveRange, today } from '../date-range';
import { nextVersion } from '../last-write';
import { found, Refusal } from '../refusal';
import { shiftsIn } from '../roster/shifts';
import type { Caller, Tenant } from '../scope';
import { listTemplates } from './templates';

type Recording = BodyOf<'PUT /checklists/runs/:id'>;

const present = (run: ChecklistRunRow): ChecklistRun => ({ ...run, compliant: isCompliant(run) });

export async function listRuns(tenant: Tenant, asked: Partial<DateRange>): Promise<ChecklistRun[]> {
  const { from, to } = resolveRange(tenant, asked, { daysBack: 7, daysAhead: 0 });
  const runs = await tenant.db
    .select()
    .from(checklistRuns)
    .where(between(checklistRuns.date, from, to))
    .orderBy(checklistRuns.date, checklistRuns.completedAt, checklistRuns.updatedAt);
  return runs.map(present);
}

export async function readBoard(caller: Caller): Promise<ChecklistBoard> {
  const from = addDays(today(caller), -1);
  return {
    templates: await listTemplates(caller),
    shifts: await shiftsIn(caller, { from, to: addDays(today(caller), 7) }, caller.member.id),
    runs: await listRuns(caller, { from }),
  };
}

function lockRuns({ db }: Tenant, id: string): Promise<ChecklistRunRow[]> {
  return db.select().from(checklistRuns).where(eq(checklistRuns.id, id)).for('update');
}

/** A shift that was moved or deleted while the phone was offline must not cost the measurements. */
async function ownShift({ db, member, edit, business }: Caller, id: string): Promise<ShiftRow | undefined> {
  const rows = await db
    .select()
    .from(shifts)
    .where(and(eq(shifts.id, id), eq(shifts.memberId, member.id)));
  return rows.find((shift) => isShiftAtHand(shift, edit.madeAt, business.timezone));
}

async function beginRun(
  caller: Caller,
  id: string,
  { templateId, shiftId }: Recording,
): Promise<ChecklistRunRow> {
  const { db, member, edit, business } = caller;
  const { kind, title, items } = found(
    await db.select().from(checklistTemplates).where(eq(checklistTemplates.id, templateId)),
  );
  const shift = shiftId ? await ownShift(caller, shiftId) : undefined;
  const origin = { templateId, shiftId: shift?.id, memberId: member.id };
  const date = runDate(kind, shift, edit.madeAt, business.timezone);
  await db
    .insert(checklistRuns)
    .values({ id, kind, title, items, ...origin, date, results: [], updatedAt: caller.now })
    .onConflictDoNothing();
  return found(await lockRuns(caller, id));
}

async function store(
  caller: Caller,
  run: ChecklistRunRow,
  changes: Partial<ChecklistRunRow>,
): Promise<ChecklistRun> {
  const stamped = { ...changes, updatedAt: nextVersion(run.updatedAt, caller.now) };
  await caller.db.update(checklistRuns).set(stamped).where(eq(checklistRuns.id, run.id));
  announce(caller, 'checklist.changed', run.id);
  return present({ ...run, ...stamped });
}

/** Colleagues share a run, so the later answer wins item by item. */
function resultsAfter({ edit, member }: Caller, run: ChecklistRunRow, answer: ItemAnswer): ItemResult[] {
  const item = run.items.find(({ id }) => id === answer.itemId);
  if (!item) throw new Refusal(422, 'unknown_checklist_item', 'That item is not on the checklist.');
  const standing = resultOf(run, item);
  if (!standing || standing.answeredBy === member.id || standing.answeredAt <= edit.madeAt) {
    return withAnswer(run, item, answer, { answeredAt: edit.madeAt, answeredBy: member.id });
  }
  edit.conflict = 'lost';
  return run.results;
}

export async function recordResults(caller: Caller, id: string, recording: Recording): Promise<ChecklistRun> {
  const run = (await lockRuns(caller, id))[0] ?? (await beginRun(caller, id, recording));
  if (run.completedAt) throw new Refusal(409, 'run_completed', 'A completed run cannot change.');
  const results = recording.results.reduce(
    (soFar, answer) => resultsAfter(caller, { ...run, results: soFar }, answer),
    run.results,
  );
  return store(caller, run, { results });
}

export async function completeRun(caller: Caller, id: string): Promise<ChecklistRun> {
  const run = found(await lockRuns(caller, id));
  if (run.completedAt) return present(run);
  const obstacle = obstacleToCompleting(run);
  if (obstacle) {
    throw new Refusal(
      422,
      obstacle,
      'Every temperature must be measured, and explained if it is out of range.',
    );
  }
  return store(caller, run, { completedAt: caller.edit.madeAt, memberId: caller.member.id });
}

export async function dropRunAuthorship(tenant: Tenant, memberId: string): Promise<void> {
  await tenant.db.update(checklistRuns).set({ memberId: null }).where(eq(checklistRuns.memberId, memberId));
  await tenant.db
    .update(checklistRuns)
    .set({
      results: sql`replace(${checklistRuns.results}::text, ${`"answeredBy": "${memberId}"`}, '"answeredBy": null')::jsonb`,
    })
    .where(sql`${checklistRuns.results} @> ${JSON.stringify([{ answeredBy: memberId }])}::text::jsonb`);
  announce(tenant, 'checklist.changed', null);
}
