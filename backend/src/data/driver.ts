import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

/** Drizzle on one connection. `execute` answers `{ rows }` on both databases. */
export type Db = PgDatabase<RowsResult>;

interface RowsResult extends PgQueryResultHKT {
  type: Record<'rows', this['row'][]>;
}

export interface Connection {
  db: Db;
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

export class DatabaseUnavailable extends Error {}
