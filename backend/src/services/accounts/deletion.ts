import { eq } from 'drizzle-orm';
import { users } from '../../data/tables/accounts';
import { members } from '../../data/tables/members';
import { asSystem } from '../../data/transaction';
import { lockBusiness } from '../businesses';
import { eraseStoredAnswers } from '../handled-edits';
import { Refusal } from '../refusal';
import type { Account, Server, Tenant } from '../scope';
import { anonymiseMember } from '../staff/anonymise';
import { lockMember } from '../staff/directory';
import { removeApplicant } from '../staff/standing';
import { systemTransaction } from '../transactions';
import { confirmPassword } from './passwords';
import { enterAccount } from './sessions';

async function leaveBusiness(tenant: Tenant, memberId: string): Promise<void> {
  // Deletions take turns, so that two owners cannot each rely on the other to stay.
  await lockBusiness(tenant);
  const member = await lockMember(tenant, memberId);
  if (member.role === 'owner' && (await tenant.db.$count(members, eq(members.role, 'owner'))) === 1) {
    throw new Refusal(409, 'last_owner', 'Hand the business over or close it first.');
  }
  await (member.status === 'pending' ? removeApplicant(tenant, memberId) : anonymiseMember(tenant, member));
  await eraseStoredAnswers(tenant);
}

export async function deleteAccount(
  server: Server,
  { user, sessionId }: Account,
  password: string,
): Promise<void> {
  await confirmPassword(server, user, password);
  await systemTransaction(server, async (scope) => {
    const { member, business } = await enterAccount(scope, sessionId);
    if (member && business) await leaveBusiness({ ...scope, business }, member.id);
    await asSystem(scope.db, async () => scope.db.delete(users).where(eq(users.id, user.id)));
  });
}
