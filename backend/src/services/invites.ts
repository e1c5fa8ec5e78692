import type { Answer } from '@shift/domain/api/catalogue';
import { INVITE_DAYS } from '@shift/domain/business';
import { addMs, DAY_MS } from '@shift/domain/calendar';
import { mayTakeOverLogin } from '@shift/domain/permissions';
import { eq } from 'drizzle-orm';
import { invites } from '../data/tables/invites';
import { members } from '../data/tables/members';
import { hashToken, randomToken } from './accounts/keys';
import { found, notAllowed, Refusal } from './refusal';
import type { Caller, Tenant } from './scope';

/** An invite that was fair to issue stops being so once its member gains rank or permissions. */
export async function revokePersonalInvites({ db }: Tenant, memberId: string): Promise<void> {
  await db.delete(invites).where(eq(invites.memberId, memberId));
}

export async function createInvite(caller: Caller, memberId?: string): Promise<Answer<'POST /invites'>> {
  if (memberId) {
    const member = found(await caller.db.select().from(members).where(eq(members.id, memberId)));
    if (!mayTakeOverLogin(caller.member, member)) throw notAllowed();
    if (member.userId) throw new Refusal(409, 'has_login', 'That member has a login.');
    await revokePersonalInvites(caller, memberId);
  }
  const token = randomToken();
  const expiresAt = addMs(caller.now, INVITE_DAYS * DAY_MS);
  const { id } = found(
    await caller.db
      .insert(invites)
      .values({ tokenHash: hashToken(token), memberId, expiresAt })
      .returning(),
  );
  return { id, token, expiresAt, url: `${caller.server.settings.PUBLIC_URL}/join?token=${token}` };
}
