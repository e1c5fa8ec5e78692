import { randomUUID } from 'node:crypto';
import type { BodyOf } from '@shift/domain/api/catalogue';
import type { Item } from '@shift/domain/api/items';
import type { CountedPart, FinishedStocktake } from '@shift/domain/api/stocktakes';
import { addMs, HOUR_MS, type Instant } from '@shift/domain/calendar';
import { ABANDONED_AFTER_HOURS, reviewOf, type Review } from '@shift/domain/inventory/stocktake';
import { and, desc, eq, gte, isNull, lt, lte, not, or } from 'drizzle-orm';
import { isAmong } from '../../data/queries';
import { items } from '../../data/tables/items';
import { countedParts, movements, stocktakes } from '../../data/tables/movements';
import { announce } from '../announcements';
import { datedInTurn, nextVersion } from '../last-write';
import type { Caller, Tenant } from '../scope';
import { lockItem, lockItems } from './item-store';
import { findItems } from './item-views';
import { bookMovements, nextMoment, type Booker } from './ledger';
import { quantityAt } from './ledger-reads';

const announceChange = (tenant: Tenant): void =>
  announce(tenant, 'stocktake.changed', null, { permission: 'inventory' });

export async function listParts({ db }: Tenant): Promise<CountedPart[]> {
  return db.select().from(countedParts).orderBy(countedParts.countedAt);
}

/** Of two people who count the same place, the later one wins. One's own counts arrive in the order they were made. */
export async function notePart(
  caller: Caller,
  { itemId, areaId, amount, occurredAt, deviceTime }: BodyOf<'PUT /inventory/stocktake/parts'>,
): Promise<void> {
  const { db, member } = caller;
  const item = await lockItem(caller, itemId);
  const countedAt = occurredAt ? datedInTurn(caller, occurredAt, deviceTime) : nextMoment(caller, item);
  const parts = await db.select().from(countedParts).where(eq(countedParts.itemId, itemId));
  const earlier = parts.find((part) => part.areaId === areaId);
  if (earlier && earlier.memberId !== member.id && earlier.countedAt > countedAt) {
    if (earlier.amount !== amount) caller.edit.conflict = 'lost';
    return;
  }
  if (earlier) await db.delete(countedParts).where(eq(countedParts.id, earlier.id));
  if (amount !== null) {
    const expected = await quantityAt(caller, item, countedAt);
    await db
      .insert(countedParts)
      .values({ itemId, areaId, amount, expected, countedAt, memberId: member.id });
  }
  announceChange(caller);
}

const selectLast = ({ db }: Tenant) =>
  db.select().from(stocktakes).orderBy(desc(stocktakes.finishedAt)).limit(1);

export async function lastStocktake(tenant: Tenant): Promise<FinishedStocktake | null> {
  const [last] = await selectLast(tenant);
  if (!last) return null;
  const lines = await tenant.db
    .select({ itemId: movements.itemId, counted: movements.amount, expected: movements.expected })
    .from(movements)
    .where(and(eq(movements.stocktakeId, last.id), isNull(movements.undoneAt)));
  return { ...last, lines };
}

/** Reads the parts again under their items' locks, so that two people who finish at once book them once. */
async function lockedReview(tenant: Tenant): Promise<Review<Item>> {
  const itemIds = (await listParts(tenant)).map(({ itemId }) => itemId);
  await lockItems(tenant, itemIds);
  return reviewOf(await findItems(tenant, isAmong(items.id, itemIds)), await listParts(tenant));
}

/** With nothing to book, as when a colleague was quicker, the last result stands. */
export async function finishStocktake(
  booker: Booker,
  id: string = randomUUID(),
): Promise<FinishedStocktake | null> {
  const { db, member, now } = booker;
  const { lines } = await lockedReview(booker);
  if (lines.length > 0) {
    const [last] = await selectLast(booker);
    await db
      .insert(stocktakes)
      .values({ id, finishedAt: nextVersion(last?.finishedAt, now), memberId: member?.id });
    await bookMovements(
      booker,
      lines.map(({ item, counted, countedAt }) => ({
        itemId: item.id,
        kind: 'count',
        amount: counted,
        occurredAt: countedAt,
        stocktakeId: id,
      })),
    );
    await db.delete(countedParts).where(
      isAmong(
        countedParts.itemId,
        lines.map(({ item }) => item.id),
      ),
    );
    announceChange(booker);
    announce(booker, 'stocktake.finished', id, { permission: 'inventory' });
  }
  return lastStocktake(booker);
}

export async function discardStocktake(caller: Caller): Promise<void> {
  // A discard that waited in a queue must not take with it what colleagues have counted since.
  await caller.db
    .delete(countedParts)
    .where(or(eq(countedParts.memberId, caller.member.id), lte(countedParts.countedAt, caller.edit.madeAt)));
  announceChange(caller);
}

export const abandonedBefore = (now: Instant): Instant => addMs(now, -ABANDONED_AFTER_HOURS * HOUR_MS);

/** Books a stocktake that was left open, and drops old parts whose item was never counted to the end. */
export async function closeAbandonedStocktake(tenant: Tenant): Promise<void> {
  const limit = abandonedBefore(tenant.now);
  const isGoingOn = (await tenant.db.$count(countedParts, gte(countedParts.countedAt, limit))) > 0;
  if (!isGoingOn) await finishStocktake(tenant);
  const completeIds = (await lockedReview(tenant)).lines.map(({ item }) => item.id);
  await tenant.db
    .delete(countedParts)
    .where(and(lt(countedParts.countedAt, limit), not(isAmong(countedParts.itemId, completeIds))));
  announceChange(tenant);
}
