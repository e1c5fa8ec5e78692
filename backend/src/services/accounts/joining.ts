import type { BodyOf } from '@shift/domain/api/catalogue';
import type { Tokens } from '@shift/domain/api/tokens';
import { normaliseCode } from '@shift/domain/business';
import { defaultPermissions, type Role } from '@shift/domain/permissions';
import { and, eq, gt, isNull } from 'drizzle-orm';
import type { UserRow } from '../../data/tables/accounts';
import { businesses } from '../../data/tables/businesses';
import { invites } from '../../data/tables/invites';
import { members, type MemberRow } from '../../data/tables/members';
import { announce } from '../announcements';
import { notify } from '../notifications';
import { found, Refusal, refuseOn } from '../refusal';
import type { Account, Scope, Server, Tenant } from '../scope';
import { limitGuesses, type Throttle } from '../throttle';
import { enterBusiness, systemTransaction } from '../transactions';
import { hashToken } from './keys';
import { renewTokens } from './sessions';

type JoinWith = BodyOf<'POST /me/join'>;

export const codeGuesses = (address: string): Throttle => ({
  key: ['code', address],
  attempts: 30,
  minutes: 15,
});

const invalidInvite = (): Refusal =>
  new Refusal(422, 'invalid_invite', 'That invite has expired or was used.').at('inviteToken');
const alreadyMember = (): Refusal =>
  new Refusal(409, 'already_member', 'This account belongs to a business.');

export async function addMember(
  tenant: Tenant,
  user: UserRow,
  role: Role,
  status: MemberRow['status'],
): Promise<MemberRow> {
  const { id: userId, name, email } = user;
  const permissions = defaultPermissions(role);
  return found(
    await tenant.db
      .insert(members)
      .values({ userId, name, email, role, status, permissions, joinedAt: tenant.now, updatedAt: tenant.now })
      .returning()
      .catch(refuseOn('members_user', alreadyMember)),
  );
}

async function askToJoin(tenant: Tenant, user: UserRow): Promise<MemberRow> {
  const member = await addMember(tenant, user, 'employee', 'pending');
  announce(tenant, 'member.changed', member.id, { permission: 'staff' });
  await notify(tenant, { permission: 'staff' }, { type: 'member_waiting', memberId: member.id });
  return member;
}

/** The member already works here, so they stay active and need no second approval. */
async function attachLogin(tenant: Tenant, user: UserRow, memberId: string): Promise<MemberRow> {
  const [member] = await tenant.db
    .update(members)
    .set({ userId: user.id, email: user.email, updatedAt: tenant.now })
    .where(and(eq(members.id, memberId), isNull(members.userId), eq(members.status, 'active')))
    .returning()
    .catch(refuseOn('members_user', alreadyMember));
  if (!member) throw invalidInvite();
  announce(tenant, 'member.changed', member.id);
  return member;
}

async function joinByInvite(scope: Scope, user: UserRow, token: string): Promise<void> {
  const [row] = await scope.db
    .select({ invite: invites, business: businesses })
    .from(invites)
    .innerJoin(businesses, eq(businesses.id, invites.businessId))
    .where(
      and(eq(invites.tokenHash, hashToken(token)), isNull(invites.usedBy), gt(invites.expiresAt, scope.now)),
    )
    .for('update', { of: invites });
  if (!row || row.business.isDemo) throw invalidInvite();
  const tenant = await enterBusiness(scope, row.business);
  const member = await (row.invite.memberId
    ? attachLogin(tenant, user, row.invite.memberId)
    : askToJoin(tenant, user));
  await tenant.db.update(invites).set({ usedBy: member.id }).where(eq(invites.id, row.invite.id));
}

async function joinByCode(scope: Scope, user: UserRow, code: string): Promise<void> {
  const [business] = await scope.db
    .select()
    .from(businesses)
    .where(and(eq(businesses.companyCode, normaliseCode(code)), eq(businesses.isDemo, false)));
  if (!business)
    throw new Refusal(422, 'invalid_company_code', 'No business has that code.').at('companyCode');
  await askToJoin(await enterBusiness(scope, business), user);
}

export function joinBusiness(
  scope: Scope,
  user: UserRow,
  { inviteToken, companyCode = '' }: JoinWith,
): Promise<void> {
  return inviteToken ? joinByInvite(scope, user, inviteToken) : joinByCode(scope, user, companyCode);
}

export function joinWithAccount(
  server: Server,
  address: string,
  account: Account,
  joinWith: JoinWith,
): Promise<Tokens> {
  return limitGuesses(server, [codeGuesses(address)], () =>
    systemTransaction(server, async (scope) => {
      await joinBusiness(scope, account.user, joinWith);
      return renewTokens(scope, account.sessionId);
    }),
  );
}
