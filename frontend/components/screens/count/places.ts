import type { Area, Item } from '@shift/domain/api/items';
import type { CountedPart } from '@shift/domain/api/stocktakes';
import { shelfOf } from '@shift/domain/inventory/shelves';
import { useMemo } from 'react';
import { useAreas } from '@/hooks/areas';
import { useT } from '@/hooks/i18n';
import { useItems } from '@/hooks/items';
import { useCountedParts } from '@/hooks/stocktake';
import { together } from '@/hooks/together';
import type { ResourceState } from '@/hooks/use-resource';

/** An area that has items, or the items that stand in none. */
export interface Place {
  areaId: string | null;
  /** Its part of the address. */
  slug: string;
  name: string;
  shelf: Item[];
  /** By item. */
  counted: Map<string, CountedPart>;
  countedItems: number;
}

export interface Stocktake {
  items: Item[];
  parts: CountedPart[];
  places: Place[];
}

export const slugOf = (areaId: string | null): string => areaId ?? 'other';

function shelvesOf(
  items: Item[],
  areas: Area[],
  nameOfRest: string,
): Omit<Place, 'counted' | 'countedItems'>[] {
  return [...areas, { id: null, name: nameOfRest }]
    .map(({ id, name }) => ({ areaId: id, slug: slugOf(id), name, shelf: shelfOf(id, items) }))
    .filter(({ shelf }) => shelf.length > 0);
}

export function useStocktake(): ResourceState<Stocktake> {
  const t = useT();
  const { data, ...state } = together({ items: useItems(), areas: useAreas(), parts: useCountedParts() });
  const { items, areas, parts } = data ?? {};
  const shelves = useMemo(
    () =>
      items &&
      areas &&
      shelvesOf(items, areas, t(areas.length > 0 ? 'inventory.otherItems' : 'count.allItems')),
    [items, areas, t],
  );
  const places = useMemo(
    () =>
      shelves?.map((place): Place => {
        const counted = new Map(
          parts?.filter(({ areaId }) => areaId === place.areaId).map((part) => [part.itemId, part]),
        );
        return { ...place, counted, countedItems: place.shelf.filter(({ id }) => counted.has(id)).length };
      }),
    [shelves, parts],
  );
  return { ...state, data: data && places && { ...data, places } };
}

export const isDone = ({ shelf, countedItems }: Place): boolean => countedItems === shelf.length;

export function namesOf(areaIds: readonly (string | null)[], places: Place[]): string {
  return places
    .filter(({ areaId }) => areaIds.includes(areaId))
    .map(({ name }) => name)
    .join(', ');
}
