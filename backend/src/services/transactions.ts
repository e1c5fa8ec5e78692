import { eq } from 'drizzle-orm';
import { businesses, type BusinessRow } from '../data/tables/businesses';
import { confineTo, inTransaction } from '../data/transaction';
import { sendAnnouncements } from './announcements';
import { found, Refusal } from './refusal';
import type { Scope, Server, Tenant } from './scope';

/** Runs the work with the system handle, which sees accounts and every business. */
export async function systemTransaction<Result>(
  server: Server,
  work: (scope: Scope) => Promise<Result>,
): Promise<Result> {
  const outcome = await inTransaction(server.driver, async (transaction) => {
    const scope: Scope = { server, db: transaction.db, now: server.clock(), announcements: [] };
    const result = await work(scope).catch((error: unknown) => {
      if (error instanceof Refusal && error.keepsWrites) return error;
      throw error;
    });
    sendAnnouncements(transaction, scope.announcements);
    return result;
  });
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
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
