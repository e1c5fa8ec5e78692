import { rearranged, type ShelfChange } from '@shift/domain/inventory/shelves';
import { and, eq, max } from 'drizzle-orm';
import { insertMany, isAmong } from '../../data/queries';
import { areas, placements } from '../../data/tables/items';
import { found } from '../refusal';
import type { Tenant } from '../scope';
import { lockItems, markItemsChanged } from './item-store';

const placeKey = ({ itemId, areaId }: { itemId: string; areaId: string }): string => `${itemId} ${areaId}`;

/** Gives locked items their areas. In an area that is new to it, an item goes to the end of the shelf. */
export async function placeItems(
  { db }: Tenant,
  wishes: { id: string; areaIds?: string[] }[],
): Promise<void> {
  const itemIds = wishes.filter(({ areaIds }) => areaIds).map(({ id }) => id);
  if (itemIds.length === 0) return;
  const wanted = wishes.flatMap(({ id, areaIds }) =>
    [...new Set(areaIds)].map((areaId) => ({ itemId: id, areaId })),
  );
  const ends = await db
    .select({ areaId: placements.areaId, position: max(placements.position) })
    .from(placements)
    .groupBy(placements.areaId);
  const lastPositions = new Map(ends.map(({ areaId, position }) => [areaId, position]));
  const before = await db.delete(placements).where(isAmong(placements.itemId, itemIds)).returning();
  const oldPositions = new Map(before.map((place) => [placeKey(place), place.position]));

  function appendTo(areaId: string): number {
    const position = (lastPositions.get(areaId) ?? -1) + 1;
    lastPositions.set(areaId, position);
    return position;
  }

  const rows = wanted.map((place) => ({
    ...place,
    position: oldPositions.get(placeKey(place)) ?? appendTo(place.areaId),
  }));
  await insertMany(db, placements, rows);
}

/** Locks the area, and reads its places in shelf order. */
export async function lockShelf({ db }: Tenant, areaId: string): Promise<(typeof placements.$inferSelect)[]> {
  found(await db.select().from(areas).where(eq(areas.id, areaId)).for('update'));
  return db.select().from(placements).where(eq(placements.areaId, areaId)).orderBy(placements.position);
}

export async function arrangeShelf(tenant: Tenant, areaId: string, change: ShelfChange): Promise<void> {
  const shelf = await lockShelf(tenant, areaId);
  const order = rearranged(
    shelf.map(({ itemId }) => itemId),
    change,
  );
  const oldPositions = new Map(shelf.map(({ itemId, position }) => [itemId, position]));
  const vacated = shelf.filter(({ itemId, position }) => order[position] !== itemId);
  const taken = order
    .map((itemId, position) => ({ itemId, areaId, position }))
    .filter(({ itemId, position }) => oldPositions.get(itemId) !== position);

  const movedIds = [...vacated, ...taken].map(({ itemId }) => itemId);
  await lockItems(tenant, movedIds);
  await tenant.db
    .delete(placements)
    .where(and(eq(placements.areaId, areaId), isAmong(placements.itemId, movedIds)));
  await insertMany(tenant.db, placements, taken);
  await markItemsChanged(tenant, movedIds);
}
