import { and, eq, gt } from 'drizzle-orm';
import { requests } from '../../data/tables/requests';
import { shifts } from '../../data/tables/shifts';
import { announce } from '../announcements';
import type { Tenant } from '../scope';

/**
 * For a deleted account: its requests go, with their sick notes, and so do its coming shifts and the replies
 * that it wrote. Past shifts stay beside the time entries that payroll keeps, and lose their notes.
 */
export async function eraseFromRoster(tenant: Tenant, memberId: string): Promise<void> {
  const { db, now } = tenant;
  await db.delete(requests).where(eq(requests.memberId, memberId));
  await db.update(requests).set({ decidedBy: null, reply: '' }).where(eq(requests.decidedBy, memberId));
  await db.delete(shifts).where(and(eq(shifts.memberId, memberId), gt(shifts.start, now)));
  await db.update(shifts).set({ note: '' }).where(eq(shifts.memberId, memberId));
  for (const type of ['shift.changed', 'request.changed', 'absence.changed'] as const)
    announce(tenant, type, null);
}
