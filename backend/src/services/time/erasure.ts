import { addMs, DAY_MS } from '@shift/domain/calendar';
import { COORDINATES_KEPT_DAYS } from '@shift/domain/time/entry';
import { and, eq, inArray, isNotNull, lt, or } from 'drizzle-orm';
import { corrections, entryChanges, timeEntries } from '../../data/tables/time-entries';
import { announce } from '../announcements';
import type { Scope, Tenant } from '../scope';
import { flagOpenEntryOf } from './flags';
import { announcePayroll } from './history';

const NO_COORDINATES = { inLat: null, inLng: null, outLat: null, outLng: null };

/** The distance and the fence stay, as the proof that the punch was checked. */
export async function eraseOldCoordinates({ db, now }: Scope): Promise<void> {
  await db
    .update(timeEntries)
    .set(NO_COORDINATES)
    .where(
      and(
        or(isNotNull(timeEntries.inLat), isNotNull(timeEntries.outLat)),
        lt(timeEntries.clockIn, addMs(now, -COORDINATES_KEPT_DAYS * DAY_MS)),
      ),
    );
}

/** What a deleted account leaves for payroll: hours and pay, without positions and without anyone's words. */
export async function anonymiseEntries(tenant: Tenant, memberId: string): Promise<void> {
  const { db } = tenant;
  const areTheirs = eq(timeEntries.memberId, memberId);
  await flagOpenEntryOf(tenant, memberId);
  await db.delete(corrections).where(eq(corrections.memberId, memberId));
  await db
    .update(timeEntries)
    .set({ ...NO_COORDINATES, editNote: '' })
    .where(areTheirs);
  await db
    .update(entryChanges)
    .set({ note: '' })
    .where(
      inArray(entryChanges.entryId, db.select({ id: timeEntries.id }).from(timeEntries).where(areTheirs)),
    );
  announce(tenant, 'timeentry.changed', null, { permission: 'time' });
  announce(tenant, 'correction.changed', null, { permission: 'time' });
  announcePayroll(tenant);
}
