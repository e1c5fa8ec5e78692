import type { Item } from '../api/items';
import { groupBy } from '../group-by';
import type { Outlook } from './forecast';

export type StockStatus = 'archived' | 'out' | 'low' | 'soon' | 'recount';

export function statusOf(item: Item, outlook: Outlook | null): StockStatus | null {
  if (item.archived) return 'archived';
  if (item.low) return item.quantity === 0 ? 'out' : 'low';
  if (outlook?.runsOutFirst) return 'soon';
  return item.needsCount ? 'recount' : null;
}

export interface ItemGroup {
  /** `low`, `soon`, an area's id, or `other`. */
  key: string;
  items: Item[];
}

/** What is low, then what will not last, then the rest by area. Each item shows once, and keeps its order. */
export function groupForOverview(
  items: readonly Item[],
  areaIds: readonly string[],
  statusFor: (item: Item) => StockStatus | null,
): ItemGroup[] {
  const keys = ['low', 'soon', ...areaIds, 'other'];
  const ranks = new Map(keys.map((key, rank) => [key, rank]));
  const groups = groupBy(items, (item) => {
    const status = statusFor(item);
    if (status === 'out' || status === 'low') return 'low';
    if (status === 'soon') return 'soon';
    return keys[
      item.placements.reduce(
        (first, { areaId }) => Math.min(first, ranks.get(areaId) ?? first),
        keys.length - 1,
      )
    ];
  });
  return keys.map((key) => ({ key, items: groups.get(key) ?? [] })).filter((group) => group.items.length > 0);
}
