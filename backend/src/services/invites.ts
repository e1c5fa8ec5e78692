import type { Answer } from '@shift/domain/api/catalogue';
import { INVITE_DAYS } from '@shift/domain/business';
import { addMs, DAY_MS } from '@shift/domain/calendar';
import { mayTakeOverLogin } from '@shift/domain/permissions';
import { and, eq, isNotNull, or } from 'drizzle-orm';
import { invites } from '../data/tables/invites';
import { hashToken, randomToken } from './accounts/keys';
import { found, notAllowed, Refusal } from './refusal';
import { requireActive } from './roster/active-members';
import type { Caller, Tenant } from './scope';
import { lockMember } from './staff/directory';

/** An invite that was fair to issue stops being so once its member or its issuer changes standing. */
export async function revokePersonalInvites({ db }: Tenant, memberId: string): Promise<void> {
  await db
    .delete(invites)
    .where(
      or(eq(invites.memberId, memberId), and(eq(invites.issuedBy, memberId), isNotNull(invites.memberId))),
    );
}

export async function createInvite(caller: Caller, memberId?: string): Promise<Answer<'POST /invites'>> {
  if (memberId) {
    const member = await lockMember(caller, memberId);
    if (!mayTakeOverLogin(caller.member, member)) throw notAllowed();
    await requireActive(caller, [memberId]);
    if (member.userId) throw new Refusal(409, 'has_login', 'That member has a login.');
    await revokePersonalInvites(caller, memberId);
  }
  const token = randomToken();
  const expiresAt = addMs(caller.now, INVITE_DAYS * DAY_MS);
  const { id } = found(
    await caller.db
      .insert(invites)
      .values({ tokenHash: hashToken(token), memberId, issuedBy: caller.member.id, expiresAt })
      .returning(),
  );
  return { id, token, expiresAt, url: `${caller.server.settings.PUBLIC_URL}/join?token=${token}` };
}
