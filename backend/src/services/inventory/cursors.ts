import { sql } from 'drizzle-orm';
import { found } from '../refusal';
import type { Tenant } from '../scope';

// Each item carries the transaction that last changed it, and a cursor says which transactions had ended when it was
// made. Unlike a time or a counter, this misses no write that commits late, and makes no writer wait for another.

export interface Cursor {
  /** Changes with a restart or a restored backup, after which transaction numbers say nothing. */
  era: string;
  firstUnseen: number;
  /** Lower numbers that had not ended yet. */
  running: number[];
}

const selectCursor = sql`
  select json_build_object(
    'era', left(md5(extract(epoch from pg_postmaster_start_time())::text || 'items'::regclass::oid::text), 8),
    'firstUnseen', pg_snapshot_xmax(pg_current_snapshot())::text::bigint,
    'running', array(select pg_snapshot_xip(pg_current_snapshot())::text::bigint)
  ) as cursor`;

/** Take it before reading the items that it is to stand for. */
export async function currentCursor({ db }: Tenant): Promise<Cursor> {
  return found((await db.execute<{ cursor: Cursor }>(selectCursor)).rows).cursor;
}

export const cursorText = ({ era, firstUnseen, running }: Cursor): string =>
  [era, firstUnseen, ...running].join('_');

export function parseCursor(text: string): Cursor | null {
  const [era = '', ...numbers] = text.split('_');
  const [firstUnseen = NaN, ...running] = numbers.map(Number);
  return [firstUnseen, ...running].every(Number.isSafeInteger) ? { era, firstUnseen, running } : null;
}
