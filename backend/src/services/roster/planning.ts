import { randomUUID } from 'node:crypto';
import type { BodyOf } from '@shift/domain/api/catalogue';
import type { Shift } from '@shift/domain/api/shifts';
import { localDate } from '@shift/domain/calendar';
import { byStart, SHIFT_LIMITS, shiftProblem, type ShiftTimes, type Span } from '@shift/domain/roster/shift';
import { eq, inArray } from 'drizzle-orm';
import { insertMany } from '../../data/queries';
import { shifts } from '../../data/tables/shifts';
import { announce } from '../announcements';
import { editStamp, editWins } from '../last-write';
import { notifyEach } from '../notifications';
import { found, notFound, Refusal, refuseOn } from '../refusal';
import type { Caller } from '../scope';
import { requireActive } from './active-members';
import { presentShift } from './shifts';

type NewShift = BodyOf<'POST /shifts'>;

const refuseOverlap = refuseOn('shifts_no_overlap', () =>
  new Refusal(409, 'shift_overlap', 'That member has another shift at that time.').at('start'),
);

function checkTimes(shift: ShiftTimes): void {
  const problem = shiftProblem(shift);
  if (!problem) return;
  const rule = `A shift ends after it starts, lasts at most ${SHIFT_LIMITS.hours} h, and is longer than its break.`;
  throw new Refusal(422, problem.code, rule).at(problem.field);
}

/** Every open roster follows. Each member whose coming work changed is told once, of the first day concerned. */
async function publish(caller: Caller, changed: (Span & { id: string; memberId: string })[]): Promise<void> {
  for (const { id } of changed) announce(caller, 'shift.changed', id);
  const coming = changed.filter(({ end, memberId }) => end > caller.now && memberId !== caller.member.id);
  const latestFirst = coming.sort(byStart).reverse();
  await notifyEach(
    caller,
    new Map(
      latestFirst.map(({ memberId, start }) => [
        memberId,
        [{ type: 'shift_changed', date: localDate(start, caller.business.timezone) }],
      ]),
    ),
  );
}

export async function addShifts(caller: Caller, planned: NewShift[]): Promise<Shift[]> {
  planned.forEach(checkTimes);
  await requireActive(
    caller,
    planned.map(({ memberId }) => memberId),
  );
  const rows = planned.map((shift) => ({ ...shift, id: shift.id ?? randomUUID(), ...editStamp(caller) }));
  await insertMany(caller.db, shifts, rows).catch(refuseOverlap);
  await publish(caller, rows);
  return rows.map((row) => presentShift(caller, row));
}

export async function addShift(caller: Caller, shift: NewShift): Promise<Shift> {
  return found(await addShifts(caller, [shift]));
}

export async function changeShift(
  caller: Caller,
  id: string,
  changes: BodyOf<'PATCH /shifts/:id'>,
): Promise<Shift> {
  const current = found(await caller.db.select().from(shifts).where(eq(shifts.id, id)).for('no key update'));
  if (!editWins(caller, current)) return presentShift(caller, current);

  const edit = { ...changes, ...editStamp(caller, current) };
  const changed = { ...current, ...edit };
  checkTimes(changed);
  if (changed.memberId !== current.memberId) await requireActive(caller, [changed.memberId]);
  await caller.db.update(shifts).set(edit).where(eq(shifts.id, id)).catch(refuseOverlap);
  await publish(caller, [current, changed]);
  return presentShift(caller, changed);
}

/** Answers how many of them there were. */
export async function deleteShifts(caller: Caller, ids: string[]): Promise<number> {
  const deleted = await caller.db.delete(shifts).where(inArray(shifts.id, ids)).returning();
  await publish(caller, deleted);
  return deleted.length;
}

export async function deleteShift(caller: Caller, id: string): Promise<void> {
  if ((await deleteShifts(caller, [id])) === 0) throw notFound();
}
