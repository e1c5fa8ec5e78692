import { isSQLWrapper } from 'drizzle-orm';
import { sqlErrorOf } from './sql-errors';

const AFTER_AN_EARLIER_FAILURE = '25P02';

type Results<Queries> = { [Index in keyof Queries]: Awaited<Queries[Index]> };

/** Drizzle's builders pass for promises, but are sent whenever they are awaited, be it after the commit. */
export function requireSent(query: unknown): void {
  if (isSQLWrapper(query)) throw new TypeError('Send the query first, with execute().');
}

/**
 * `Promise.all` for queries of one transaction, which then share a round trip and run in the order in which they
 * were sent. On a failure it still waits for all, so that none outlives the transaction, and throws the cause.
 */
export async function together<Queries extends unknown[]>(...queries: Queries): Promise<Results<Queries>> {
  queries.forEach(requireSent);
  const results: unknown[] = [];
  const errors: unknown[] = [];
  for (const outcome of await Promise.allSettled(queries)) {
    if (outcome.status === 'fulfilled') results.push(outcome.value);
    else errors.push(outcome.reason);
  }
  if (errors.length === 0) return results as Results<Queries>;
  throw errors.find((error) => sqlErrorOf(error)?.code !== AFTER_AN_EARLIER_FAILURE) ?? errors[0];
}
