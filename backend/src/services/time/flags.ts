import { addMs, HOUR_MS, type Instant } from '@shift/domain/calendar';
import { MAX_OPEN_HOURS, type EntryFlag } from '@shift/domain/time/entry';
import { and, eq, isNull, lt, type SQL } from 'drizzle-orm';
import { timeEntries } from '../../data/tables/time-entries';
import { notify } from '../notifications';
import type { Scope, Tenant } from '../scope';
import { isOpen } from './filters';
import { announceEntry } from './history';

function isNewlyOverdue(now: Instant): SQL | undefined {
  return and(
    isOpen,
    isNull(timeEntries.flag),
    lt(timeEntries.clockIn, addMs(now, -MAX_OPEN_HOURS * HOUR_MS)),
  );
}

async function setFlag(
  tenant: Tenant,
  flag: EntryFlag,
  condition: SQL | undefined,
): Promise<{ id: string; memberId: string }[]> {
  const flagged = await tenant.db
    .update(timeEntries)
    .set({ flag })
    .where(condition)
    .returning({ id: timeEntries.id, memberId: timeEntries.memberId });
  for (const entry of flagged) announceEntry(tenant, entry);
  return flagged;
}

/** Someone who is deactivated while clocked in cannot clock out, so a manager has to give the end. */
export async function flagOpenEntryOf(tenant: Tenant, memberId: string): Promise<void> {
  await setFlag(tenant, 'deactivated', and(isOpen, eq(timeEntries.memberId, memberId)));
}

export function businessesWithOverdueEntries({ db, now }: Scope): Promise<{ businessId: string }[]> {
  return db
    .selectDistinct({ businessId: timeEntries.businessId })
    .from(timeEntries)
    .where(isNewlyOverdue(now));
}

export async function flagOverdueEntries(tenant: Tenant): Promise<void> {
  const overdue = await setFlag(tenant, 'open_too_long', isNewlyOverdue(tenant.now));
  await notify(
    tenant,
    { permission: 'time' },
    ...overdue.map(({ id, memberId }) => ({ type: 'entry_open_too_long' as const, entryId: id, memberId })),
  );
}
