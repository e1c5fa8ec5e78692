import type { KioskBoard } from '@shift/domain/api/kiosk';
import { and, eq, sql } from 'drizzle-orm';
import { prepared } from '../../data/queries';
import { pinLocks } from '../../data/tables/kiosks';
import { members } from '../../data/tables/members';
import { timeEntries } from '../../data/tables/time-entries';
import type { Tenant } from '../scope';
import { isOpen } from '../time/filters';

const staffQuery = prepared((db) =>
  db
    .select({
      id: members.id,
      name: members.name,
      hasPin: sql<boolean>`${members.pinHash} is not null`,
      lockedUntil: pinLocks.lockedUntil,
      open: {
        clockIn: timeEntries.clockIn,
        breakMin: timeEntries.breakMin,
        breakStartedAt: timeEntries.breakStartedAt,
      },
    })
    .from(members)
    .leftJoin(pinLocks, eq(pinLocks.memberId, members.id))
    .leftJoin(timeEntries, and(eq(timeEntries.memberId, members.id), isOpen))
    .where(eq(members.status, 'active'))
    .orderBy(members.id)
    .prepare('kiosk_staff'),
);

export async function describeBoard({ db, business }: Tenant): Promise<KioskBoard> {
  return { business, staff: await staffQuery(db).execute() };
}
