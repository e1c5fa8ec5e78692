interface Shelved {
  placements: readonly { areaId: string; position: number }[];
}

export function positionIn(areaId: string | null, item: Shelved): number | undefined {
  return item.placements.find((placement) => placement.areaId === areaId)?.position;
}

/** An area's items in shelf order. For null, the items that stand in no area, in the order given. */
export function shelfOf<Item extends Shelved>(areaId: string | null, items: readonly Item[]): Item[] {
  if (areaId === null) return items.filter((item) => item.placements.length === 0);
  return items
    .filter((item) => positionIn(areaId, item) !== undefined)
    .sort((a, b) => (positionIn(areaId, a) ?? 0) - (positionIn(areaId, b) ?? 0));
}

export interface ShelfChange {
  itemIds: readonly string[];
  removedIds?: readonly string[];
}

/** The shelf after a change. What a colleague added meanwhile is not named in it, and stays. */
export function rearranged(shelf: readonly string[], { itemIds, removedIds = [] }: ShelfChange): string[] {
  const removed = new Set(removedIds);
  return [...new Set([...itemIds, ...shelf])].filter((id) => !removed.has(id));
}

/** One change that does what the two do in turn. */
export function combined(
  earlier: ShelfChange,
  later: ShelfChange,
): { itemIds: string[]; removedIds: string[] } {
  const itemIds = rearranged(earlier.itemIds, later);
  const named = new Set(itemIds);
  const removedIds = [...(earlier.removedIds ?? []), ...(later.removedIds ?? [])].filter(
    (id) => !named.has(id),
  );
  return { itemIds, removedIds };
}

export function movedTo<Value>(list: readonly Value[], value: Value, index: number): Value[] {
  const others = list.filter((other) => other !== value);
  return [...others.slice(0, index), value, ...others.slice(index)];
}
