import { normaliseCode } from '@shift/domain/business';
import { and, eq, isNull } from 'drizzle-orm';
import { accessCodes } from '../data/tables/accounts';
import { businesses } from '../data/tables/businesses';
import { randomCode } from './accounts/keys';
import { Refusal } from './refusal';
import type { Scope } from './scope';

const ACCESS_CODE_LENGTH = 12;

const inGroupsOfFour = (code: string): string => code.replace(/(.{4})(?=.)/g, '$1-');

export async function createAccessCode({ db }: Scope): Promise<string> {
  const code = randomCode(ACCESS_CODE_LENGTH);
  await db.insert(accessCodes).values({ code });
  return inGroupsOfFour(code);
}

/** A code for the first business, which stays the same until it is used. Undefined once there is one. */
export async function firstAccessCode(scope: Scope): Promise<string | undefined> {
  if (await scope.db.$count(businesses, eq(businesses.isDemo, false))) return undefined;
  const [unused] = await scope.db.select().from(accessCodes).where(isNull(accessCodes.usedAt)).limit(1);
  return unused ? inGroupsOfFour(unused.code) : createAccessCode(scope);
}

export async function spendAccessCode({ server, db, now }: Scope, typed: string): Promise<void> {
  const code = normaliseCode(typed);
  // A listed code is stored only as it is spent, so taking it off the list withdraws it.
  if (server.settings.ACCESS_CODES.includes(code))
    await db.insert(accessCodes).values({ code }).onConflictDoNothing();
  const spent = await db
    .update(accessCodes)
    .set({ usedAt: now })
    .where(and(eq(accessCodes.code, code), isNull(accessCodes.usedAt)))
    .returning();
  if (spent.length === 0)
    throw new Refusal(403, 'invalid_access_code', 'That access code is unknown or used.').at('accessCode');
}
