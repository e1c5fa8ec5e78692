import type { StockUsage, StockValue, UsageLine } from '@shift/domain/api/stock-files';
import { instantsOf, type DateRange, type LocalDate } from '@shift/domain/calendar';
import { groupBy } from '@shift/domain/group-by';
import type { MovementKind } from '@shift/domain/inventory/ledger';
import { sum, valueCents } from '@shift/domain/inventory/quantity';
import type { ListedItem } from '@shift/domain/stock-files/listed-item';
import { USAGE_DAYS } from '@shift/domain/stock-files/report';
import { sumBy } from '@shift/domain/sum-by';
import { and, eq, gte, isNull, lt, not, or, sql } from 'drizzle-orm';
import { items } from '../../data/tables/items';
import { movements, type MovementRow } from '../../data/tables/movements';
import { resolveRange, today } from '../date-range';
import { newestFirst } from '../inventory/ledger-reads';
import type { Caller } from '../scope';
import { readCatalogue } from './catalogue';

const DEFAULT_PERIOD = { daysBack: USAGE_DAYS - 1, daysAhead: 0 };

/** Reads one running balance per item, however long the history is. */
async function quantitiesOn({ db, business }: Caller, date: LocalDate): Promise<Map<string, number>> {
  const { end } = instantsOf({ from: date, to: date }, business.timezone);
  const last = db
    .select({ quantity: movements.quantity })
    .from(movements)
    .where(and(eq(movements.itemId, items.id), lt(movements.occurredAt, end)))
    .orderBy(...newestFirst)
    .limit(1)
    .as('last');
  const wasInUse = or(eq(items.archived, false), gte(items.editedAt, end));
  const rows = await db
    .select({
      id: items.id,
      moved: last.quantity,
      opening: items.openingQuantity,
      createdAt: items.createdAt,
    })
    .from(items)
    .leftJoinLateral(last, sql`true`)
    .where(wasInUse);
  return new Map(
    rows.map(({ id, moved, opening, createdAt }) => [id, moved ?? (createdAt < end ? opening : 0)]),
  );
}

export async function stockValue(caller: Caller, date: LocalDate = today(caller)): Promise<StockValue> {
  const quantities = await quantitiesOn(caller, date);
  const lines = (await readCatalogue(caller)).items.flatMap((item) => {
    const quantity = quantities.get(item.id);
    return quantity ? [{ ...item, itemId: item.id, quantity, valueCents: valueCents(quantity, item) }] : [];
  });
  return { date, lines, totalCents: sumBy(lines, (line) => line.valueCents) };
}

function usageOf(item: ListedItem, totals: Pick<MovementRow, 'kind' | 'reason' | 'amount'>[]): UsageLine {
  const amountOf = (...kinds: MovementKind[]): number =>
    sum(totals.filter(({ kind }) => kinds.includes(kind)).map(({ amount }) => amount));
  const waste = totals.flatMap(({ reason, amount }) =>
    reason ? [{ reason, amount, valueCents: valueCents(amount, item) }] : [],
  );
  // Counts that find more than was ever booked in point to a delivery, not to negative use.
  const used = Math.max(0, amountOf('use', 'count'));
  return {
    itemId: item.id,
    name: item.name,
    unit: item.unit,
    received: amountOf('receive'),
    used,
    wasted: amountOf('waste'),
    usedCents: valueCents(used, item),
    wastedCents: item.packPriceCents === null ? null : sumBy(waste, (part) => part.valueCents),
    waste,
  };
}

export async function stockUsage(caller: Caller, asked: Partial<DateRange>): Promise<StockUsage> {
  const range = resolveRange(caller, asked, DEFAULT_PERIOD);
  const { start, end } = instantsOf(range, caller.business.timezone);
  const { itemId, kind, reason, amount, expected, occurredAt } = movements;
  const total = sql`sum(case when ${kind} = 'count' then ${expected} - ${amount} else ${amount} end)`.mapWith(
    Number,
  );
  const isOpeningCount = sql`(${kind} = 'count' and ${expected} = 0 and not exists (
    select from ${movements} as earlier where earlier.item_id = ${itemId} and earlier.occurred_at < ${occurredAt}))`;
  const totals = await caller.db
    .select({ itemId, kind, reason, amount: total })
    .from(movements)
    .where(and(gte(occurredAt, start), lt(occurredAt, end), isNull(movements.undoneAt), not(isOpeningCount)))
    .groupBy(itemId, kind, reason);

  const byItem = groupBy(totals, (row) => row.itemId);
  const lines = (await readCatalogue(caller)).items
    .map((item) => usageOf(item, byItem.get(item.id) ?? []))
    .filter(({ received, used, wasted }) => received || used || wasted);
  return {
    ...range,
    lines,
    usedCents: sumBy(lines, (line) => line.usedCents),
    wastedCents: sumBy(lines, (line) => line.wastedCents),
  };
}
