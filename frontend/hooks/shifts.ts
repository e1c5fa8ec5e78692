import type { Input, SentBody } from '@shift/domain/api/catalogue';
import type { Shift } from '@shift/domain/api/shifts';
import { localDate, type DateRange } from '@shift/domain/calendar';
import { byStart } from '@shift/domain/roster/shift';
import { defineResource, type OverlayContext } from '@/services/cache/resource';
import { patched, withoutRow } from '@/services/cache/rows';
import { enqueue, newId, submit } from '@/services/client';
import { useResource, type ResourceOptions, type ResourceState } from './use-resource';

export type ShiftFields = Omit<Shift, 'id' | 'businessId' | 'date' | 'updatedAt'>;

type SentShift = SentBody<'POST /shifts'>;

const BLANK = { breakMin: 0, roleLabel: '', note: '', templateIds: [] };

/** Replaces or adds the shifts. One that has moved to another week, or to someone else, leaves the list. */
function withShifts(
  shifts: Shift[],
  sent: SentShift[],
  { input: { query }, me, madeAt }: OverlayContext<Input<'GET /shifts'>>,
): Shift[] {
  const changed = sent.map(({ id = '', memberId, start, end, ...details }) => {
    const date = localDate(start, me.business.timezone);
    return patched<Shift>(
      { ...BLANK, id, businessId: me.business.id, memberId, date, start, end, updatedAt: madeAt },
      details,
    );
  });
  const isListed = ({ date, memberId }: Shift): boolean =>
    date >= (query.from ?? date) && date <= (query.to ?? date) && memberId === (query.memberId ?? memberId);
  return [
    ...withoutShifts(
      shifts,
      changed.map(({ id }) => id),
    ),
    ...changed.filter(isListed),
  ].sort(byStart);
}

function withoutShifts(shifts: Shift[], ids: string[]): Shift[] {
  const gone = new Set(ids);
  return shifts.filter(({ id }) => !gone.has(id));
}

const shiftsResource = defineResource('GET /shifts', {
  refreshOn: ['shift.changed', 'business.changed'],
  overlays: {
    'POST /shifts': (shifts, { body }, context) => withShifts(shifts, [body], context),
    'POST /shifts/add-many': (shifts, { body }, context) => withShifts(shifts, body.shifts, context),
    // `saveShift` sends every field, so a shift can also appear in a week that did not hold it.
    'PATCH /shifts/:id': (shifts, { params, body }, context) =>
      withShifts(shifts, [{ ...(body as ShiftFields), id: params.id }], context),
    'DELETE /shifts/:id': (shifts, { params }) => withoutRow(shifts, params.id),
    'POST /shifts/delete-many': (shifts, { body }) => withoutShifts(shifts, body.ids),
  },
});

/** The shifts that start on those days, earliest first. */
export function useShifts(
  query: DateRange & { memberId?: string },
  options?: ResourceOptions,
): ResourceState<Shift[]> {
  return useResource(shiftsResource, { query }, options);
}

export async function saveShift(fields: ShiftFields, label: string, existing?: Shift): Promise<void> {
  if (existing) {
    await submit(
      'PATCH /shifts/:id',
      { params: { id: existing.id }, body: fields },
      { label, seenVersion: existing.updatedAt },
    );
  } else {
    await submit('POST /shifts', { body: { ...fields, id: newId() } }, { label });
  }
}

const underNewId = ({ businessId, date, updatedAt, ...fields }: Shift): ShiftFields & { id: string } => ({
  ...fields,
  id: newId(),
});

export function deleteShift({ id }: Shift, label: string): void {
  enqueue('DELETE /shifts/:id', { params: { id } }, { label });
}

/** A deleted id stays deleted, so the shift returns under a new one. */
export function restoreShift(shift: Shift, label: string): void {
  enqueue('POST /shifts', { body: underNewId(shift) }, { label });
}

/** A note is about its day, so a copy has none. Answers the way to undo it. */
export function addCopies(copies: Shift[], label: string): () => void {
  const shifts = copies.map((copy) => ({ ...underNewId(copy), note: '' }));
  enqueue('POST /shifts/add-many', { body: { shifts } }, { label });
  return () =>
    void enqueue('POST /shifts/delete-many', { body: { ids: shifts.map(({ id }) => id) } }, { label });
}
