import { addMs, DAY_MS, type Instant } from '@shift/domain/calendar';
import { groupBy } from '@shift/domain/group-by';
import { FORECAST } from '@shift/domain/inventory/forecast';
import type { LedgerEntry } from '@shift/domain/inventory/ledger';
import { and, desc, eq, gte, isNull, lte, sql } from 'drizzle-orm';
import { prepared } from '../../data/queries';
import type { ItemRow } from '../../data/tables/items';
import { movements, type MovementRow } from '../../data/tables/movements';
import type { Tenant } from '../scope';

// Each read takes a short stretch of each item's ledger by its index, so its cost does not grow with the history.

export interface Stretch {
  item: string;
  since: Instant;
}

export const newestFirst = [desc(movements.occurredAt), desc(movements.id)];

const stretches = sql`json_to_recordset(${sql.placeholder('stretches')}::text::json) as stretch (item uuid, since timestamptz)`;
const isInStretch = and(
  eq(movements.itemId, sql`stretch.item`),
  gte(movements.occurredAt, sql`stretch.since`),
);

const selectTails = prepared((db) => {
  // Under row-level security only a plain column can bound an index scan, and `offset 0` keeps this one plain.
  const widened = sql`(
    select item, coalesce((
      select max(earlier.occurred_at) from ${movements} as earlier
      where earlier.item_id = item and earlier.occurred_at < since), since) as since
    from ${stretches} offset 0) as stretch`;
  const tail = db
    .select()
    .from(movements)
    .where(isInStretch)
    .orderBy(...newestFirst)
    .as('tail');
  return db.select().from(widened).crossJoinLateral(tail).prepare('ledger_tails');
});

const selectCountsAndDeliveries = prepared((db) => {
  const { id, itemId, kind, amount, occurredAt } = movements;
  const entry = db
    .select({ id, itemId, kind, amount, occurredAt })
    .from(movements)
    .where(and(isInStretch, sql`${kind} in ('count', 'receive')`, isNull(movements.undoneAt)))
    .orderBy(desc(occurredAt))
    .limit(FORECAST.maxEntries)
    .as('entry');
  return db.select().from(stretches).crossJoinLateral(entry).prepare('ledger_counts_and_deliveries');
});

/** By item: its movements from `since` on, and those of the last moment before, which hold the balance to start from. */
export async function readTails({ db }: Tenant, wanted: Stretch[]): Promise<Map<string, MovementRow[]>> {
  if (wanted.length === 0) return new Map();
  const rows = await selectTails(db).execute({ stretches: JSON.stringify(wanted) });
  return groupBy(
    rows.map(({ tail }) => tail),
    ({ itemId }) => itemId,
  );
}

/** By item: what its forecast is made from. */
export async function readForecastHistories(
  { db }: Tenant,
  rows: ItemRow[],
): Promise<Map<string, LedgerEntry[]>> {
  const wanted = rows.flatMap(({ id, countedAt }): Stretch[] =>
    countedAt ? [{ item: id, since: addMs(countedAt, -FORECAST.windowDays * DAY_MS) }] : [],
  );
  if (wanted.length === 0) return new Map();
  const entries = await selectCountsAndDeliveries(db).execute({ stretches: JSON.stringify(wanted) });
  return groupBy(
    entries.map(({ entry }) => entry),
    ({ itemId }) => itemId,
  );
}

export async function quantityAt({ db }: Tenant, item: ItemRow, moment: Instant): Promise<number> {
  if (item.movedAt === null || item.movedAt <= moment) return item.quantity;
  const [last] = await db
    .select({ quantity: movements.quantity })
    .from(movements)
    .where(and(eq(movements.itemId, item.id), lte(movements.occurredAt, moment)))
    .orderBy(...newestFirst)
    .limit(1);
  return last?.quantity ?? item.openingQuantity;
}
