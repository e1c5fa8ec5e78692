import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import pg from 'pg';
import { DatabaseUnavailable, type Connection, type Db, type Driver } from './driver';
import { sqlErrorOf } from './sql-errors';

const TENANT_ROLE = 'shift_tenant';
const DEADLOCK = '40P01';
const MAX_ATTEMPTS = 3;

export interface Transaction extends Connection {
  /** Tells the listeners on every node, if the transaction commits. */
  notify(channel: string, payload: string): void;
}

type Work<Result> = (transaction: Transaction) => Promise<Result>;

async function attempt<Result>(connection: Connection, work: Work<Result>): Promise<Result> {
  const control = (...statements: string[]): Promise<unknown> =>
    connection.exec(statements.join(';')).catch((cause: Error) => {
      throw new DatabaseUnavailable(`Could not ${statements.at(-1)}: ${cause.message}`, { cause });
    });
  const notifications: string[] = [];
  const notify: Transaction['notify'] = (channel, payload) =>
    notifications.push(`notify ${pg.escapeIdentifier(channel)}, ${pg.escapeLiteral(payload)}`);

  await control('begin');
  try {
    const result = await work({ ...connection, notify });
    // After an error that the work has swallowed, a bare `commit` would roll back and report success.
    await control('select', ...notifications, 'commit');
    return result;
  } catch (error) {
    await control('rollback');
    throw error;
  }
}

/** The system handle: the transaction sees every business until `confineTo` narrows it. */
export function inTransaction<Result>(driver: Driver, work: Work<Result>): Promise<Result> {
  return driver.withConnection(async (connection) => {
    for (let attempts = 1; ; attempts++) {
      try {
        return await attempt(connection, work);
      } catch (error) {
        if (attempts === MAX_ATTEMPTS || sqlErrorOf(error)?.code !== DEADLOCK) throw error;
      }
    }
  });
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
