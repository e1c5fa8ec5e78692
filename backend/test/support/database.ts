import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { migrate } from '../../src/data/migrate';
import { openPostgres } from '../../src/data/postgres';

/** Set it to run the tests on a PostgreSQL server, as a user who may create databases. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

async function administer(statement) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function createPostgresDatabase() {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = Object.assign(new URL(POSTGRES_URL), { pathname: name }).href;
  return { url, drop: () => administer(`drop database ${name} with (force)`) };
}

async function openEmpty() {
  if (!POSTGRES_URL) return (await import('../../src/data/embedded')).openInMemory();
  const { url, drop } = await createPostgresDatabase();
  const driver = openPostgres(url);
  return { ...driver, close: () => driver.close().then(drop) };
}

/** A new, migrated database that vanishes when it is closed. */
export async function openTestDatabase() {
  const driver = await openEmpty();
  await migrate(driver);
  return driver;
}
