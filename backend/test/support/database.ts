import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { migrate } from '../../src/data/migrate';
import { openPostgres } from '../../src/data/postgres';

/** Set it to run the tests on a PostgreSQL server, as a user who may create databases. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

export async function queryPostgres(url, statement) {
  const client = new pg.Client(url);
  await client.connect();
  return (await client.query(statement).finally(() => client.end())).rows;
}

export async function createPostgresDatabase(serverUrl = POSTGRES_URL) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await queryPostgres(serverUrl, `create database ${name}`);
  const url = Object.assign(new URL(serverUrl), { pathname: name }).href;
  return { url, drop: () => queryPostgres(serverUrl, `drop database ${name}`) };
}

/** A new, migrated database that vanishes when it is closed. */
export async function openTestDatabase() {
  if (!POSTGRES_URL) return (await import('./in-memory')).openInMemory();
  const { url, drop } = await createPostgresDatabase();
  const driver = openPostgres(url);
  await migrate(driver);
  return { ...driver, close: () => driver.close().then(drop) };
}
