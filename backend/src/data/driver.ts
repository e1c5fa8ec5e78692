import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type pg from 'pg';

/** Drizzle on one connection. */
export type Db = NodePgDatabase;

export interface Connection {
  db: Db;
  begin(): Promise<unknown>;
  /** Runs fixed SQL, which may hold several statements. */
  exec(sql: string): Promise<unknown>;
}

export interface Listener {
  onMessage(payload: string): void;
  /** The listener was cut off for a while, so messages may be missing. */
  onGap(): void;
}

/** What the embedded database and a PostgreSQL server have in common. */
export interface Driver {
  /** Lends a connection. Never ask for a second one inside: the embedded database has only one. */
  withConnection<Result>(work: (connection: Connection) => Promise<Result>): Promise<Result>;
  listen(channel: string, listener: Listener): Promise<void>;
  close(): Promise<void>;
}

/** Times in UTC are the quickest to read, and compiling a query takes longer than any of ours runs. */
export const SESSION_SETTINGS = "set timezone = 'UTC'; set jit = off";

export class DatabaseUnavailable extends Error {}

// A broken connection also fails its running query, which is where it is handled.
export const ignoreBreak = (): void => {};

export function connectionOn(client: pg.Client | pg.PoolClient): Connection {
  client.on('error', ignoreBreak);
  return {
    db: drizzle({ client, casing: 'snake_case' }),
    // Prepared, so that `GatheringSocket` holds it for the first query.
    begin: () => client.query({ name: 'begin', text: 'begin' }),
    exec: (sql) => client.query(sql),
  };
}
