import type { Item, ItemFields, NewItem } from '../api/items';
import { msBetween, type Instant } from '../calendar';
import { CLOCK_DOUBT_MS } from '../device-time';
import { statedFields } from '../stated-fields';
import { forecastAfter } from './forecast';
import { balanceAfter, openingBalance, type LedgerEntry } from './ledger';
import { add } from './quantity';
import { isLow } from './reorder';
import { positionIn, rearranged, shelfOf, type ShelfChange } from './shelves';

// What an edit does to an item, so that the app can show it before the server has answered.

/** All that a new item has unless it is told otherwise. */
export const ITEM_DEFAULTS = {
  unit: '',
  minQuantity: 0,
  targetQuantity: null,
  packSize: null,
  packUnit: '',
  packPriceCents: null,
  barcode: null,
  supplierId: null,
  archived: false,
} satisfies Partial<ItemFields>;

const END_OF_SHELF = Number.MAX_SAFE_INTEGER;

const judged = (item: Item): Item => ({ ...item, low: isLow(item) });

export function withMovement(item: Item, movement: Omit<LedgerEntry, 'id'>): Item {
  const isOvertakenByCount =
    item.countedAt !== null && msBetween(movement.occurredAt, item.countedAt) > CLOCK_DOUBT_MS;
  if (isOvertakenByCount) return item;
  return judged({ ...item, ...balanceAfter(item, movement), ...forecastAfter(item, movement) });
}

export function withQuantityChange(item: Item, change: number): Item {
  return judged({ ...item, quantity: Math.max(0, add(item.quantity, change)) });
}

export function withFields(item: Item, { areaIds, ...fields }: Partial<ItemFields>): Item {
  const placements = areaIds?.map(
    (areaId) =>
      item.placements.find((placement) => placement.areaId === areaId) ?? { areaId, position: END_OF_SHELF },
  );
  return judged({ ...item, ...statedFields(fields), placements: placements ?? item.placements });
}

export function createdItem(
  { quantity = 0, ...fields }: NewItem & Pick<Item, 'id' | 'businessId'>,
  now: Instant,
): Item {
  const blank: Item = {
    ...ITEM_DEFAULTS,
    ...openingBalance(quantity),
    id: fields.id,
    businessId: fields.businessId,
    name: fields.name,
    deliveryDays: [],
    placements: [],
    low: false,
    onShoppingList: false,
    onOrder: 0,
    dailyUse: null,
    runsOutAt: null,
    createdAt: now,
    updatedAt: now,
  };
  return withFields(blank, fields);
}

function withShelf(items: Item[], areaId: string, order: readonly string[]): Item[] {
  const positions = new Map(order.map((id, position) => [id, position]));
  return items.map((item) => {
    const position = positions.get(item.id);
    if (position === positionIn(areaId, item)) return item;
    const elsewhere = item.placements.filter((placement) => placement.areaId !== areaId);
    return { ...item, placements: position === undefined ? elsewhere : [...elsewhere, { areaId, position }] };
  });
}

export function withShelfChange(items: Item[], areaId: string, change: ShelfChange): Item[] {
  const shelf = shelfOf(areaId, items).map(({ id }) => id);
  return withShelf(items, areaId, rearranged(shelf, change));
}

export function withoutArea(items: Item[], areaId: string): Item[] {
  return withShelf(items, areaId, []);
}
