import { and, eq, inArray, isNull } from 'drizzle-orm';
import { users } from '../data/tables/accounts';
import { businesses } from '../data/tables/businesses';
import { members } from '../data/tables/members';
import { asSystem } from '../data/transaction';
import { announce } from './announcements';
import type { Scope } from './scope';

/** Removes the business with all its data. Real accounts stay, without a business; sample ones go with it. */
export function eraseBusiness(scope: Scope, businessId: string): Promise<void> {
  const { db } = scope;
  return asSystem(db, async () => {
    const logins = db
      .select({ userId: members.userId })
      .from(members)
      .where(eq(members.businessId, businessId));
    await db.delete(users).where(and(inArray(users.id, logins), isNull(users.passwordHash)));
    await db.delete(businesses).where(eq(businesses.id, businessId));
    announce({ ...scope, business: { id: businessId } }, 'member.changed', null);
  });
}
