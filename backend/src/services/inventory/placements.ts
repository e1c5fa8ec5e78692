import { rearranged, type ShelfChange } from '@shift/domain/inventory/shelves';
import { eq, max } from 'drizzle-orm';
import { insertMany } from '../../data/queries';
import { areas, placements } from '../../data/tables/items';
import { found } from '../refusal';
import type { Tenant } from '../scope';
import { isAmong, lockItems, markItemsChanged } from './item-store';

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
  const held = await db.select().from(placements).where(isAmong(placements.itemId, itemIds));
  const [wantedKeys, heldKeys] = [new Set(wanted.map(placeKey)), new Set(held.map(placeKey))];

  const leftIds = held.filter((place) => !wantedKeys.has(placeKey(place))).map(({ id }) => id);
  if (leftIds.length > 0) await db.delete(placements).where(isAmong(placements.id, leftIds));

  const ends = await db
    .select({ areaId: placements.areaId, position: max(placements.position) })
    .from(placements)
    .groupBy(placements.areaId);
  const lastPositions = new Map(ends.map(({ areaId, position }) => [areaId, position]));
  const entered = wanted
    .filter((place) => !heldKeys.has(placeKey(place)))
    .map((place) => {
      const position = (lastPositions.get(place.areaId) ?? -1) + 1;
      lastPositions.set(place.areaId, position);
      return { ...place, position };
    });
  await insertMany(db, placements, entered);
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

  const moved = await lockItems(
    tenant,
    [...vacated, ...taken].map(({ itemId }) => itemId),
  );
  await tenant.db.delete(placements).where(
    isAmong(
      placements.id,
      vacated.map(({ id }) => id),
    ),
  );
  await insertMany(tenant.db, placements, taken);
  await markItemsChanged(tenant, [...moved.keys()]);
}
