import { addMs, MINUTE_MS, msBetween } from '@shift/domain/calendar';
import { eq, sql } from 'drizzle-orm';
import { throttles } from '../data/tables/accounts';
import { found, Refusal } from './refusal';
import type { Scope, Server } from './scope';
import { systemTransaction } from './transactions';

export interface Throttle {
  /** What is counted, and for whom: `['sign-in', email]`. */
  key: string[];
  attempts: number;
  minutes: number;
  /** In place of the 429, for a limit that is not worth waiting out. */
  refusal?: () => Refusal;
}

const hashOf = ({ server }: Scope, { key }: Throttle): string =>
  server.keys.digest('throttle', JSON.stringify(key));

/** Counts one attempt in the database, so that the limit holds across nodes and parallel calls. */
export async function countAttempt(scope: Scope, throttle: Throttle): Promise<void> {
  const resetsAt = addMs(scope.now, throttle.minutes * MINUTE_MS);
  const isOver = sql`${throttles.resetsAt} <= ${scope.now}`;
  const counted = found(
    await scope.db
      .insert(throttles)
      .values({ keyHash: hashOf(scope, throttle), attempts: 1, resetsAt })
      .onConflictDoUpdate({
        target: throttles.keyHash,
        set: {
          attempts: sql`case when ${isOver} then 1 else ${throttles.attempts} + 1 end`,
          resetsAt: sql`case when ${isOver} then ${resetsAt} else ${throttles.resetsAt} end`,
        },
      })
      .returning(),
  );
  if (counted.attempts <= throttle.attempts) return;
  if (throttle.refusal) throw throttle.refusal();
  const minutes = Math.ceil(msBetween(scope.now, counted.resetsAt) / MINUTE_MS);
  throw new Refusal(429, 'too_many_attempts', `Too many attempts. Try again in ${minutes} min.`, { minutes });
}

/**
 * Runs a guess, such as a password check, outside any transaction. It counts against the throttles
 * before it starts, and is forgiven if it succeeds.
 */
export async function limitGuesses<Result>(
  server: Server,
  limits: Throttle[],
  guess: () => Promise<Result>,
): Promise<Result> {
  await systemTransaction(server, async (scope) => {
    for (const throttle of limits) await countAttempt(scope, throttle);
  });
  const result = await guess();
  await systemTransaction(server, async (scope) => {
    for (const throttle of limits) {
      await scope.db
        .update(throttles)
        .set({ attempts: sql`greatest(${throttles.attempts} - 1, 0)` })
        .where(eq(throttles.keyHash, hashOf(scope, throttle)));
    }
  });
  return result;
}
