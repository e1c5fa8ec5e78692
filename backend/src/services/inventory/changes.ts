import type { ItemChanges } from '@shift/domain/api/items';
import { and, gte, inArray, lt, or, sql } from 'drizzle-orm';
import { items } from '../../data/tables/items';
import { found } from '../refusal';
import type { Caller } from '../scope';
import { readItems } from './item-views';

// Each item carries the transaction that last changed it, and a cursor says which transactions had ended when it was
// made. Unlike a time or a counter, this misses no write that commits late, and makes no writer wait for another.

interface Cursor {
  /** Changes with a restart or a restored backup, after which transaction numbers say nothing. */
  era: string;
  firstUnseen: number;
  /** Lower numbers that had not ended yet. */
  running: number[];
}

const currentCursor = sql`
  select concat_ws('_',
    left(md5(extract(epoch from pg_postmaster_start_time())::text || 'items'::regclass::oid::text), 8),
    pg_snapshot_xmax(pg_current_snapshot()),
    (select string_agg(running::text, '_') from pg_snapshot_xip(pg_current_snapshot()) as running)
  ) as cursor`;

function parse(cursor: string): Cursor | null {
  const [era = '', ...numbers] = cursor.split('_');
  const [firstUnseen = NaN, ...running] = numbers.map(Number);
  return [firstUnseen, ...running].every(Number.isSafeInteger) ? { era, firstUnseen, running } : null;
}

export async function itemChanges(caller: Caller, lastCursor = ''): Promise<ItemChanges> {
  const { cursor } = found((await caller.db.execute<{ cursor: string }>(currentCursor)).rows);
  const [last, current] = [parse(lastCursor), parse(cursor)];
  if (!last || last.era !== current?.era) return { cursor, complete: true, items: await readItems(caller) };
  const changedSince = or(
    and(gte(items.changedIn, last.firstUnseen), lt(items.changedIn, current.firstUnseen)),
    inArray(items.changedIn, last.running),
  );
  return { cursor, complete: false, items: await readItems(caller, changedSince) };
}
