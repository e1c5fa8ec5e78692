import { defaultPermissions, type Role } from '@shift/domain/permissions';
import { isNotNull } from 'drizzle-orm';
import { members, type MemberRow } from '../../data/tables/members';
import { revokeResetLinks } from '../accounts/passwords';
import { eraseBusiness } from '../erase-business';
import { notAllowed, notInDemo } from '../refusal';
import type { Caller } from '../scope';
import { lockMember } from './directory';
import { changeStanding } from './standing';

/** Read again under a lock, so that a business is not handed over twice at once. */
async function lockOwner(caller: Caller): Promise<MemberRow> {
  const member = await lockMember(caller, caller.member.id);
  if (member.role !== 'owner') throw notAllowed();
  if (caller.business.isDemo) throw notInDemo();
  return member;
}

function appoint(caller: Caller, member: MemberRow, role: Role): Promise<MemberRow> {
  return changeStanding(caller, member, {
    status: member.status,
    role,
    permissions: defaultPermissions(role),
  });
}

export async function handOver(caller: Caller, successorId: string): Promise<void> {
  const owner = await lockOwner(caller);
  if (successorId === owner.id) throw notAllowed();
  await appoint(caller, await lockMember(caller, successorId), 'owner');
  await appoint(caller, owner, 'manager');
}

export async function closeBusiness(caller: Caller): Promise<void> {
  await lockOwner(caller);
  // The accounts live on, and must not stay open to a former employer's reset link.
  for (const member of await caller.db.select().from(members).where(isNotNull(members.userId)))
    await revokeResetLinks(caller, member);
  await eraseBusiness(caller, caller.business.id);
}
