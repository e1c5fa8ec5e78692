import type { Answer } from '@shift/domain/api/catalogue';
import { mayTakeOverLogin } from '@shift/domain/permissions';
import { manages } from '@shift/domain/staff/authority';
import { eq, sql } from 'drizzle-orm';
import { members, type MemberRow } from '../../data/tables/members';
import { notifications } from '../../data/tables/notifications';
import { issueResetLink, revokeResetLinks } from '../accounts/passwords';
import { endAllSessions } from '../accounts/sessions';
import { announce } from '../announcements';
import { revokePersonalInvites } from '../invites';
import { endKiosksOf, mayKeepKiosks } from '../kiosk/devices';
import { nextVersion } from '../last-write';
import { found, notAllowed, notInDemo, Refusal } from '../refusal';
import { requireActive } from '../roster/active-members';
import type { Caller, Tenant } from '../scope';
import { flagOpenEntryOf } from '../time/flags';
import { lockMember } from './directory';

/** What decides a member's access. */
export type Standing = Pick<MemberRow, 'status' | 'role' | 'permissions'>;

export async function storeMember(
  tenant: Tenant,
  current: MemberRow,
  changes: Partial<MemberRow>,
): Promise<MemberRow> {
  const stored = found(
    await tenant.db
      .update(members)
      .set({ updatedAt: nextVersion(current.updatedAt, tenant.now), ...changes })
      .where(eq(members.id, current.id))
      .returning(),
  );
  const audience =
    stored.status === 'pending' ? ({ permission: 'staff', memberId: stored.id } as const) : undefined;
  announce(tenant, 'member.changed', stored.id, audience);
  return stored;
}

/** The member must be locked. Who may ask for the change is the caller's to check. */
export async function changeStanding(
  tenant: Tenant,
  current: MemberRow,
  standing: Standing,
): Promise<MemberRow> {
  if (standing.role === 'owner' && (standing.status !== 'active' || !current.userId)) {
    throw new Refusal(422, 'owner_needs_login', 'An owner must be active and have a login.').at('role');
  }
  await revokeResetLinks(tenant, current);
  await revokePersonalInvites(tenant, current.id);
  if (!mayKeepKiosks(standing)) await endKiosksOf(tenant, current.id);
  if (standing.status === 'inactive' && current.status === 'active') {
    await flagOpenEntryOf(tenant, current.id);
    if (current.userId) await endAllSessions(tenant, current.userId);
  }
  return storeMember(tenant, current, standing);
}

/** Someone who was never approved leaves nothing behind. Their account is free to join elsewhere. */
export async function removeApplicant(tenant: Tenant, id: string): Promise<void> {
  await tenant.db.delete(notifications).where(sql`${notifications.content} ->> 'memberId' = ${id}`);
  await tenant.db.delete(members).where(eq(members.id, id));
  announce(tenant, 'member.changed', id, { permission: 'staff', memberId: id });
  announce(tenant, 'notification.changed', null, { permission: 'staff' });
}

export async function rejectApplicant(caller: Caller, id: string): Promise<void> {
  const member = await lockMember(caller, id);
  if (!manages(caller.member, member)) throw notAllowed();
  if (member.status !== 'pending')
    throw new Refusal(409, 'not_waiting', 'That member is not waiting for approval.');
  await removeApplicant(caller, id);
}

export async function createResetLink(
  caller: Caller,
  id: string,
): Promise<Answer<'POST /members/:id/reset-link'>> {
  const member = await lockMember(caller, id);
  if (!mayTakeOverLogin(caller.member, member)) throw notAllowed();
  if (caller.business.isDemo) throw notInDemo();
  await requireActive(caller, [id]);
  if (!member.userId) throw new Refusal(409, 'no_login', 'That member has no login.');
  return issueResetLink(caller, member.userId, caller.member.id);
}
