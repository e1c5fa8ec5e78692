import { eq } from 'drizzle-orm';
import { businesses, type BusinessRow } from '../data/tables/businesses';
import { confineTo, inSteps } from '../data/transaction';
import { sendAnnouncements } from './announcements';
import { found, Refusal } from './refusal';
import type { Identify, Scope, Server, Tenant } from './scope';

/** Runs the work for whomever `identify` finds. That travels with the transaction's start, and must only read. */
export async function identifiedTransaction<Who extends Scope, Result>(
  server: Server,
  identify: Identify<Who>,
  work: (who: Who) => Promise<Result>,
): Promise<Result> {
  const outcome = await inSteps(server.driver, {
    enter: ({ db, sendAhead }) => identify({ server, db, sendAhead, now: server.clock(), announcements: [] }),
    async work(who, transaction) {
      const result = await work(who).catch((error: unknown) => {
        if (error instanceof Refusal && error.keepsWrites) return error;
        throw error;
      });
      sendAnnouncements(transaction, who.announcements);
      return result;
    },
  });
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}

/** Runs the work with the system handle, which sees accounts and every business. */
export function systemTransaction<Result>(
  server: Server,
  work: (scope: Scope) => Promise<Result>,
): Promise<Result> {
  return identifiedTransaction(server, async (scope) => scope, work);
}

/** Confines the rest of the transaction to the business. */
export async function enterBusiness(scope: Scope, business: BusinessRow): Promise<Tenant> {
  await confineTo(scope.db, business.id);
  return { ...scope, business };
}

export function tenantTransaction<Result>(
  server: Server,
  businessId: string,
  work: (tenant: Tenant) => Promise<Result>,
): Promise<Result> {
  return systemTransaction(server, async (scope) => {
    const business = found(await scope.db.select().from(businesses).where(eq(businesses.id, businessId)));
    return work(await enterBusiness(scope, business));
  });
}
