import type { Tokens } from '@shift/domain/api/tokens';
import { addMs, DAY_MS, HOUR_MS } from '@shift/domain/calendar';
import { and, eq, gt, lte, ne, sql } from 'drizzle-orm';
import { wholeRow, wholeRowOrNull } from '../../data/json-rows';
import { prepared } from '../../data/queries';
import { sessions, users } from '../../data/tables/accounts';
import { businesses } from '../../data/tables/businesses';
import { members, type MemberRow } from '../../data/tables/members';
import { asSystem, confinementTo } from '../../data/transaction';
import { announce } from '../announcements';
import { found, notSignedIn } from '../refusal';
import type { Account, Scope, Server } from '../scope';
import { isSameSecret } from './keys';

const ACCESS_TOKEN_MS = HOUR_MS;
export const SESSION_IDLE_MS = 90 * DAY_MS;

const accountQuery = prepared((db) =>
  db
    .select({
      sessionId: sessions.id,
      user: wholeRow(users),
      member: wholeRowOrNull(members),
      business: wholeRowOrNull(businesses),
      confined: confinementTo(members.businessId),
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(members, eq(members.userId, users.id))
    .leftJoin(businesses, eq(businesses.id, members.businessId))
    .where(eq(sessions.id, sql.placeholder('sessionId')))
    .prepare('enter_account'),
);

/** Reads who is behind the session, and confines the transaction to their business. */
export async function enterAccount({ db }: Scope, sessionId: string): Promise<Account> {
  const [account] = await accountQuery(db).execute({ sessionId });
  if (!account) throw notSignedIn();
  return account;
}

export function sessionIdOf({ keys, clock }: Server, accessToken: string): string {
  const claims = keys.verify(accessToken);
  if (!claims || claims.exp * 1000 <= Date.parse(clock())) throw notSignedIn();
  return claims.sessionId;
}

function refreshTokenFor({ keys }: Server, sessionId: string, generation: number): string {
  const name = `${sessionId}.${generation}`;
  return `${name}.${keys.digest('refresh', name)}`;
}

async function tokensFor({ server, db, now }: Scope, session: typeof sessions.$inferSelect): Promise<Tokens> {
  const [member] = await db.select().from(members).where(eq(members.userId, session.userId));
  return {
    accessToken: server.keys.sign({
      sub: session.userId,
      sessionId: session.id,
      businessId: member?.businessId ?? null,
      role: member?.role ?? null,
      exp: Math.floor((Date.parse(now) + ACCESS_TOKEN_MS) / 1000),
    }),
    refreshToken: refreshTokenFor(server, session.id, session.generation + 1),
  };
}

export function startSession(scope: Scope, userId: string): Promise<Tokens> {
  return asSystem(scope.db, async () =>
    tokensFor(
      scope,
      found(await scope.db.insert(sessions).values({ userId, refreshedAt: scope.now }).returning()),
    ),
  );
}

/** New tokens for a running session, whose membership has changed. */
export function renewTokens(scope: Scope, sessionId: string): Promise<Tokens> {
  return asSystem(scope.db, async () =>
    tokensFor(scope, found(await scope.db.select().from(sessions).where(eq(sessions.id, sessionId)))),
  );
}

/** A token stays good until its successor is used, so a lost answer signs nobody out. */
export async function refreshSession(scope: Scope, refreshToken: string): Promise<Tokens> {
  const [sessionId = '', number] = refreshToken.split('.');
  const generation = Number(number);
  if (!isSameSecret(refreshToken, refreshTokenFor(scope.server, sessionId, generation))) throw notSignedIn();
  const [session] = await scope.db
    .update(sessions)
    .set({ generation, refreshedAt: scope.now })
    .where(
      and(
        eq(sessions.id, sessionId),
        lte(sessions.generation, generation),
        gt(sessions.refreshedAt, addMs(scope.now, -SESSION_IDLE_MS)),
      ),
    )
    .returning();
  if (!session) throw notSignedIn();
  return tokensFor(scope, session);
}

/** Makes the member's apps read their account again, and their sockets prove it. */
export function announceToSelf(scope: Scope, member: MemberRow | null | undefined): void {
  if (!member) return;
  announce({ ...scope, business: { id: member.businessId } }, 'member.changed', member.id, {
    memberId: member.id,
  });
}

export async function endSession(scope: Scope, { sessionId, member }: Account): Promise<void> {
  await scope.db.delete(sessions).where(eq(sessions.id, sessionId));
  announceToSelf(scope, member);
}

/** Ends the user's tokens and sockets at once. */
export function endAllSessions(scope: Scope, userId: string, keptSessionId?: string): Promise<void> {
  return asSystem(scope.db, async () => {
    await scope.db
      .delete(sessions)
      .where(and(eq(sessions.userId, userId), keptSessionId ? ne(sessions.id, keptSessionId) : undefined));
    const [member] = await scope.db.select().from(members).where(eq(members.userId, userId));
    announceToSelf(scope, member);
  });
}
