import type { TimeEntry } from '@shift/domain/api/time-entries';
import type { Instant } from '@shift/domain/calendar';
import type { Actor } from '@shift/domain/permissions';
import { maySeePayOf } from '@shift/domain/time/access';
import { ranTooLong } from '@shift/domain/time/entry';
import { payOf } from '@shift/domain/time/pay';
import { wageOn, type Wage } from '@shift/domain/time/wages';
import type { TimeEntryRow } from '../../data/tables/time-entries';
import { found } from '../refusal';
import type { Tenant } from '../scope';
import { wagesByMember } from './wages';

/** The member's wages as far as the viewer may know them. */
export function wagesSeenBy(viewer: Actor | null, wages: Map<string, Wage[]>, memberId: string): Wage[] {
  return (viewer && maySeePayOf(viewer, memberId) && wages.get(memberId)) || [];
}

export function pricedEntry(row: TimeEntryRow, hourlyWageCents: number | null, now: Instant): TimeEntry {
  const paid = row.status === 'voided' ? { ...row, clockOut: null } : row;
  return {
    ...row,
    ...payOf(paid, hourlyWageCents),
    hourlyWageCents,
    flagged: row.flag !== null || (row.status === 'open' && ranTooLong(row, now)),
  };
}

/** Entries as the API answers them. A viewer of null, such as a shared tablet, sees no money. */
export async function presentEntries(
  tenant: Tenant,
  rows: TimeEntryRow[],
  viewer: Actor | null,
): Promise<TimeEntry[]> {
  const memberIds = [...new Set(rows.map((row) => row.memberId))];
  const wages =
    viewer && rows.length > 0 ? await wagesByMember(tenant, memberIds) : new Map<string, Wage[]>();
  return rows.map((row) =>
    pricedEntry(row, wageOn(wagesSeenBy(viewer, wages, row.memberId), row.date), tenant.now),
  );
}

export async function presentEntry(
  tenant: Tenant,
  row: TimeEntryRow,
  viewer: Actor | null,
): Promise<TimeEntry> {
  return found(await presentEntries(tenant, [row], viewer));
}
