import type { Scope, Server, Tenant } from '../services/scope';
import { systemTransaction, tenantTransaction } from '../services/transactions';

export interface Job {
  name: string;
  /** A cron pattern in UTC. A run that was missed while the server was down is made up once. */
  schedule: string;
  run(server: Server): Promise<unknown>;
}

/**
 * Gives each business a transaction of its own, so that one that fails does not stop the others.
 * `findBusinesses` has the system handle, and should pick only those where there is work.
 */
export async function forEachBusiness(
  server: Server,
  findBusinesses: (scope: Scope) => Promise<{ businessId: string }[]>,
  work: (tenant: Tenant) => Promise<unknown>,
): Promise<void> {
  const failures: unknown[] = [];
  for (const { businessId } of await systemTransaction(server, findBusinesses)) {
    await tenantTransaction(server, businessId, work).catch((error: unknown) => failures.push(error));
  }
  if (failures.length > 0) throw failures[0];
}
