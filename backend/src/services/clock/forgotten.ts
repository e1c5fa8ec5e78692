import type { StatedEnd } from '@shift/domain/api/clock';
import type { TimeEntryRow } from '../../data/tables/time-entries';
import type { Tenant } from '../scope';
import { changeEntry, requireValidTimes } from '../time/history';
import { lockOpenEntry } from './open-entry';

/** Needs no location, because whoever forgot has left. The mark tells the manager to look. */
export async function settleForgotten(
  tenant: Tenant,
  memberId: string,
  { clockOut, breakMin }: StatedEnd,
): Promise<TimeEntryRow> {
  const entry = await lockOpenEntry(tenant, memberId, { type: 'settle', clockOut, breakMin });
  requireValidTimes({ clockIn: entry.clockIn, clockOut, breakMin }, tenant.now);
  return changeEntry(
    tenant,
    entry,
    { clockOut, breakMin, breakStartedAt: null, status: 'edited', selfReported: true },
    { action: 'self_reported', byMemberId: memberId },
  );
}
