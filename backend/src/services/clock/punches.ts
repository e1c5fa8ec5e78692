import { randomUUID } from 'node:crypto';
import type { Punch } from '@shift/domain/api/clock';
import type { TimeEntry } from '@shift/domain/api/time-entries';
import { timeEntries } from '../../data/tables/time-entries';
import { today } from '../date-range';
import { found, Refusal } from '../refusal';
import type { Tenant } from '../scope';
import { announceEntry, recordStep } from '../time/history';
import { pricedEntry } from '../time/present';
import { requireBreakFits } from './breaks';
import { isOpenEntryOf, requireNoObstacle } from './open-entry';
import type { Place } from './places';
import { closeEntry, openEntry } from './punch-queries';

async function clockIn(tenant: Tenant, memberId: string, place: Place, id: string): Promise<TimeEntry> {
  const { db, now } = tenant;
  const [opened] = await openEntry(db).execute({ ...place, id, memberId, now, date: today(tenant) });
  if (!opened) {
    const [open] = await db.select().from(timeEntries).where(isOpenEntryOf(memberId));
    requireNoObstacle(tenant, { type: 'in' }, open);
    throw new Refusal(409, 'conflict', 'Another entry has this id, or covers this minute.');
  }
  announceEntry(tenant, opened.entry);
  return pricedEntry(opened.entry, opened.hourlyWageCents, now);
}

async function clockOut(
  tenant: Tenant,
  memberId: string,
  place: Place,
  breakMin?: number,
): Promise<TimeEntry> {
  const { db, now } = tenant;
  const closed = await closeEntry(db).execute({ ...place, memberId, now, breakMin: breakMin ?? null });
  const [before] = closed.map((row) => ({
    ...row.entry,
    breakMin: row.breakMinBefore,
    breakStartedAt: row.breakStartBefore,
  }));
  // A refusal rolls the write back.
  requireNoObstacle(tenant, { type: 'out', breakMin }, before);
  const { entry, hourlyWageCents } = found(closed);

  if (before && before.breakMin !== entry.breakMin) {
    requireBreakFits(entry, now);
    await recordStep(tenant, before, entry, { action: 'break_entered', byMemberId: memberId });
  }
  announceEntry(tenant, entry);
  return pricedEntry(entry, hourlyWageCents, now);
}

export function punch(
  tenant: Tenant,
  memberId: string,
  place: Place,
  { id, direction, breakMin }: Punch,
): Promise<TimeEntry> {
  return direction === 'in'
    ? clockIn(tenant, memberId, place, id ?? randomUUID())
    : clockOut(tenant, memberId, place, breakMin);
}
