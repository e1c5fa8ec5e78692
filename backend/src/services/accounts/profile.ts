import type { Me } from '@shift/domain/api/accounts';
import type { BodyOf } from '@shift/domain/api/catalogue';
import { wageOn } from '@shift/domain/time/wages';
import { eq } from 'drizzle-orm';
import { sessions, users } from '../../data/tables/accounts';
import { members } from '../../data/tables/members';
import { presentBusiness } from '../businesses';
import { today } from '../date-range';
import type { Account, Scope, Server, Tenant } from '../scope';
import { wagesByMember } from '../time/wages';
import { enterBusiness, systemTransaction } from '../transactions';
import { announceToSelf } from './sessions';

async function wageToday(tenant: Tenant, memberId: string): Promise<number | null> {
  return wageOn((await wagesByMember(tenant, [memberId])).get(memberId) ?? [], today(tenant));
}

export async function describeAccount(server: Server, { user, member, business }: Account): Promise<Me> {
  if (!member) return { user, member, business: null };
  const own = { ...member, userId: user.id, language: user.language, hasPin: member.pinHash !== null };
  if (!business || member.status !== 'active')
    return { user, member: { ...own, hourlyWageCents: null }, business: null };

  const hourlyWageCents = await systemTransaction(server, async (scope) =>
    wageToday(await enterBusiness(scope, business), member.id),
  );
  return { user, member: { ...own, hourlyWageCents }, business: presentBusiness(business, member) };
}

export async function changePreferences(
  scope: Scope,
  { user, member }: Account,
  { language, mutedTopics }: BodyOf<'PATCH /me'>,
): Promise<void> {
  if (language) await scope.db.update(users).set({ language }).where(eq(users.id, user.id));
  if (mutedTopics) await scope.db.update(members).set({ mutedTopics }).where(eq(members.userId, user.id));
  announceToSelf(scope, member);
}

/** The token lives on the session, so that signing out removes it. */
export async function storePushToken(
  { db }: Scope,
  { sessionId }: Account,
  device: BodyOf<'POST /devices'>,
): Promise<void> {
  await db
    .update(sessions)
    .set({ pushToken: device.token, pushPlatform: device.platform })
    .where(eq(sessions.id, sessionId));
}
