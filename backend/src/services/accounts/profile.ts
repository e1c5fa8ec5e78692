import type { Me } from '@shift/domain/api/accounts';
import type { BodyOf } from '@shift/domain/api/catalogue';
import { eq } from 'drizzle-orm';
import { sessions, users } from '../../data/tables/accounts';
import { members } from '../../data/tables/members';
import { presentBusiness } from '../businesses';
import type { Account, Scope } from '../scope';
import { announceToSelf } from './sessions';

export function describeAccount({ user, member, business }: Account): Me {
  return {
    user,
    member: member && { ...member, hasPin: member.pinHash !== null },
    business: business && member?.status === 'active' ? presentBusiness(business, member) : null,
  };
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
