import { hash, verify } from '@node-rs/argon2';
import type { BodyOf } from '@shift/domain/api/catalogue';
import type { Tokens } from '@shift/domain/api/tokens';
import { addMs, DAY_MS } from '@shift/domain/calendar';
import { and, eq, gt, or } from 'drizzle-orm';
import { passwordResets, users, type UserRow } from '../../data/tables/accounts';
import { businesses } from '../../data/tables/businesses';
import { members, type MemberRow } from '../../data/tables/members';
import { asSystem } from '../../data/transaction';
import { notify } from '../notifications';
import { notInDemo, Refusal } from '../refusal';
import type { Account, Scope, Server } from '../scope';
import { limitGuesses } from '../throttle';
import { enterBusiness, systemTransaction } from '../transactions';
import { hashToken, randomToken } from './keys';
import { endAllSessions, startSession } from './sessions';

const RESET_LINK_MS = DAY_MS;

// Keyboards differ in how they compose accents.
export const hashPassword = (password: string): Promise<string> => hash(password.normalize());

/** Takes as long without a hash as with one, so that the time does not tell whether an account exists. */
export async function isPasswordOf(
  user: Pick<UserRow, 'passwordHash'> | undefined,
  password: string,
): Promise<boolean> {
  if (user?.passwordHash) return verify(user.passwordHash, password.normalize());
  await hashPassword(password);
  return false;
}

/** Asks a signed-in user for their password again. Call it outside any transaction. */
export function confirmPassword(
  server: Server,
  user: UserRow,
  password: string,
  field = 'password',
): Promise<void> {
  if (user.passwordHash === null) throw notInDemo();
  return limitGuesses(server, [{ key: ['password', user.id], attempts: 10, minutes: 15 }], async () => {
    if (await isPasswordOf(user, password)) return;
    throw new Refusal(422, 'wrong_password', 'That password is wrong.').at(field);
  });
}

async function replacePassword(
  scope: Scope,
  userId: string,
  passwordHash: string,
  keptSessionId?: string,
): Promise<void> {
  await scope.db.update(users).set({ passwordHash }).where(eq(users.id, userId));
  await scope.db.delete(passwordResets).where(eq(passwordResets.userId, userId));
  await endAllSessions(scope, userId, keptSessionId);
}

export async function changePassword(
  server: Server,
  { user, sessionId }: Account,
  body: BodyOf<'PUT /me/password'>,
): Promise<void> {
  await confirmPassword(server, user, body.currentPassword, 'currentPassword');
  const passwordHash = await hashPassword(body.password);
  await systemTransaction(server, (scope) => replacePassword(scope, user.id, passwordHash, sessionId));
}

/** A one-time link that replaces any earlier one. Who may ask for it is the caller's to check. */
export async function issueResetLink(
  scope: Scope,
  userId: string,
  issuedByMemberId: string | null,
): Promise<{ url: string; expiresAt: string }> {
  const token = randomToken();
  const reset = {
    userId,
    tokenHash: hashToken(token),
    issuedByMemberId,
    expiresAt: addMs(scope.now, RESET_LINK_MS),
  };
  await asSystem(scope.db, async () => {
    await scope.db
      .insert(passwordResets)
      .values(reset)
      .onConflictDoUpdate({ target: passwordResets.userId, set: reset });
  });
  return { url: `${scope.server.settings.PUBLIC_URL}/reset?token=${token}`, expiresAt: reset.expiresAt };
}

/** A link that was fair to issue stops being so once its member or its issuer changes standing. */
export function revokeResetLinks(scope: Scope, { id, userId }: MemberRow): Promise<void> {
  return asSystem(scope.db, async () => {
    await scope.db
      .delete(passwordResets)
      .where(
        or(eq(passwordResets.issuedByMemberId, id), userId ? eq(passwordResets.userId, userId) : undefined),
      );
  });
}

export async function resetPassword(
  server: Server,
  { token, password }: BodyOf<'POST /auth/reset-password'>,
): Promise<Tokens> {
  const passwordHash = await hashPassword(password);
  return systemTransaction(server, async (scope) => {
    const [reset] = await scope.db
      .delete(passwordResets)
      .where(and(eq(passwordResets.tokenHash, hashToken(token)), gt(passwordResets.expiresAt, scope.now)))
      .returning();
    if (!reset) throw new Refusal(422, 'invalid_reset_link', 'That link has expired or was used.');
    await replacePassword(scope, reset.userId, passwordHash);

    const [membership] = await scope.db
      .select({ memberId: members.id, business: businesses })
      .from(members)
      .innerJoin(businesses, eq(businesses.id, members.businessId))
      .where(eq(members.userId, reset.userId));
    if (membership) {
      const tenant = await enterBusiness(scope, membership.business);
      await notify(
        tenant,
        { memberId: membership.memberId },
        { type: 'password_reset', byMemberId: reset.issuedByMemberId },
      );
    }
    return startSession(scope, reset.userId);
  });
}
