import type { Item } from '../api/items';

export interface Named {
  id: string;
  name: string;
}

/** An item as a file shows it, with names in place of ids. */
export type ListedItem = Pick<
  Item,
  | 'id'
  | 'name'
  | 'quantity'
  | 'unit'
  | 'minQuantity'
  | 'targetQuantity'
  | 'packSize'
  | 'packUnit'
  | 'packPriceCents'
  | 'barcode'
  | 'archived'
> & { supplier: string | null; areas: string[] };

export function listedItems(
  items: readonly Item[],
  suppliers: readonly Named[],
  areas: readonly Named[],
): ListedItem[] {
  const supplierNames = new Map(suppliers.map(({ id, name }) => [id, name]));
  return items.map((item) => ({
    ...item,
    supplier: supplierNames.get(item.supplierId ?? '') ?? null,
    areas: areas
      .filter(({ id }) => item.placements.some(({ areaId }) => areaId === id))
      .map(({ name }) => name),
  }));
}
