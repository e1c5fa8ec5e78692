import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { MIGRATIONS_DIR } from '../paths';
import { StartupError } from '../startup-error';
import type { Driver } from './driver';
import { inTransaction } from './transaction';

const MIGRATION_LOCK = 7_140_001;

/**
 * Applies the migrations that drizzle-kit wrote. Drizzle's own runner takes no lock and accepts a
 * database from a newer release, so nodes that start together would race, and a downgrade would pass.
 */
export function migrate(driver: Driver): Promise<void> {
  const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR });
  return inTransaction(driver, async ({ db, exec }) => {
    await exec(`select pg_advisory_xact_lock(${MIGRATION_LOCK})`);
    await exec('create table if not exists migrations (number integer primary key)');
    const { rows: applied } = await db.execute(sql`select number from migrations`);
    if (applied.length > migrations.length) {
      throw new StartupError(
        'This database was written by a newer release. Install that release or a later one.',
      );
    }
    for (const [number, migration] of [...migrations.entries()].slice(applied.length)) {
      for (const statement of migration.sql) await exec(statement);
      await db.execute(sql`insert into migrations values (${number})`);
    }
  });
}
