import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { MIGRATIONS_DIR } from '../paths';
import { StartupError } from '../startup-error';
import type { Connection, Db, Driver } from './driver';
import { inTransaction } from './transaction';

const SCHEMA_LOCK = 7_140_001;

export const lockSchema = ({ exec }: Connection): Promise<unknown> =>
  exec(`select pg_advisory_xact_lock(${SCHEMA_LOCK})`);

/** The number of migrations that have been applied. */
export async function schemaVersion(db: Db): Promise<number> {
  return (await db.execute(sql`select number from migrations`)).rows.length;
}

/** Brings the schema up to the version, or all the way. The schema must be locked. */
export async function applyMigrations({ db, exec }: Connection, version?: number): Promise<void> {
  const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR });
  await exec('create table if not exists migrations (number integer primary key)');
  const current = await schemaVersion(db);
  if ((version ?? current) > migrations.length) {
    throw new StartupError('This data was written by a newer release. Install that release or a later one.');
  }
  for (const [number, migration] of [...migrations.entries()].slice(current, version)) {
    for (const statement of migration.sql) await exec(statement);
    await db.execute(sql`insert into migrations values (${number})`);
  }
}

/**
 * Applies the migrations that drizzle-kit wrote. Drizzle's own runner takes no lock and accepts a
 * database from a newer release, so nodes that start together would race, and a downgrade would pass.
 */
export function migrate(driver: Driver): Promise<void> {
  return inTransaction(driver, async (transaction) => {
    await lockSchema(transaction);
    await applyMigrations(transaction);
  });
}
