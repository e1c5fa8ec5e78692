import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import pg from 'pg';
import { DatabaseUnavailable, type Connection, type Db, type Driver } from './driver';
import { sqlErrorOf } from './sql-errors';
import { requireSent, together } from './together';

const TENANT_ROLE = 'shift_tenant';
const DEADLOCK = '40P01';
const MAX_ATTEMPTS = 3;

export interface Transaction extends Connection {
  /** Tells the listeners on every node, if the transaction commits. */
  notify(channel: string, payload: string): void;
  /**
   * In place of `await`, for a single prepared statement whose result is not needed. It shares the round trip of
   * the next query, which sees what it wrote, or of the commit. If it fails, so does the transaction.
   */
  sendAhead(write: Promise<unknown>): void;
}

interface Steps<Context, Result> {
  /** Shares the round trip of `begin`, and so must not write: it runs before that is known to have worked. */
  enter(transaction: Transaction): Context | Promise<Context>;
  work(context: Context, transaction: Transaction): Promise<Result>;
}

const failTo =
  (action?: string) =>
  (cause: Error): never => {
    throw new DatabaseUnavailable(`Could not ${action}: ${cause.message}`, { cause });
  };

const afterPendingPromises = (): Promise<void> => new Promise((resolve) => process.nextTick(resolve));

async function attempt<Context, Result>(
  connection: Connection,
  { enter, work }: Steps<Context, Result>,
): Promise<Result> {
  const control = (...statements: string[]): Promise<unknown> =>
    connection.exec(statements.join(';')).catch(failTo(statements.at(-1)));
  const notifications: string[] = [];
  const sentAhead: Promise<unknown>[] = [];
  let hasFailedAhead = false;
  const transaction: Transaction = {
    ...connection,
    notify: (channel, payload) =>
      notifications.push(`notify ${pg.escapeIdentifier(channel)}, ${pg.escapeLiteral(payload)}`),
    sendAhead(write) {
      requireSent(write);
      sentAhead.push(write);
      write.catch(() => (hasFailedAhead = true));
    },
  };

  try {
    const [, context] = await together(connection.begin().catch(failTo('begin')), enter(transaction));
    const result = await work(context, transaction);
    // The database stops the commit after a write that it refused, but not after one that never reached it.
    if (sentAhead.length > 0) await afterPendingPromises();
    if (hasFailedAhead) await together(...sentAhead);
    // After an error that the work has swallowed, a bare `commit` would roll back and report success.
    await together(...sentAhead, control('select', ...notifications, 'commit'));
    return result;
  } catch (error) {
    await together(...sentAhead, control('rollback'));
    throw error;
  }
}

/** Like `inTransaction`, with a round trip less for work that starts by reading. */
export function inSteps<Context, Result>(driver: Driver, steps: Steps<Context, Result>): Promise<Result> {
  return driver.withConnection(async (connection) => {
    for (let attempts = 1; ; attempts++) {
      try {
        return await attempt(connection, steps);
      } catch (error) {
        if (attempts === MAX_ATTEMPTS || sqlErrorOf(error)?.code !== DEADLOCK) throw error;
      }
    }
  });
}

/** The system handle: the transaction sees every business until `confineTo` narrows it. */
export function inTransaction<Result>(
  driver: Driver,
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return inSteps(driver, { enter: (transaction) => transaction, work });
}

/** Selecting this confines the rest of the transaction to one business. A null id leaves it no rows at all. */
export function confinementTo(businessId: SQLWrapper | string): SQL<string> {
  return sql`set_config('app.business_id', coalesce(${businessId}::text, ''), true) || set_config('role', ${TENANT_ROLE}, true)`;
}

export async function confineTo(db: Db, businessId: string): Promise<void> {
  await db.execute(sql`select ${confinementTo(businessId)}`);
}

/** Steps out of the business for a moment, to reach accounts. Queries inside must do their own filtering. */
export async function asSystem<Result>(db: Db, work: () => Promise<Result>): Promise<Result> {
  const { rows } = await db.execute<{ role: string }>(sql`select current_setting('role') as role`);
  await db.execute(sql`set local role none`);
  const result = await work();
  await db.execute(sql`select set_config('role', ${rows[0]?.role}, true)`);
  return result;
}
