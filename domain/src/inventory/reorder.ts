import { packsFor, packsToUnits, sum } from './quantity';

export interface StockLevel {
  quantity: number;
  minQuantity: number;
  archived: boolean;
}

export function isLow({ quantity, minQuantity, archived }: StockLevel): boolean {
  return !archived && quantity < minQuantity;
}

export interface Reorderable {
  quantity: number;
  minQuantity: number;
  targetQuantity: number | null;
  packSize: number | null;
  onOrder: number;
}

/** What to buy, in the item's unit and rounded up to whole packs; 0 when nothing is missing. */
export function suggestedAmount(item: Reorderable): number {
  const goal = Math.max(item.targetQuantity ?? 0, item.minQuantity);
  const missing = sum([goal, -item.quantity, -item.onOrder]);
  if (missing <= 0) return 0;
  return item.packSize ? packsToUnits(packsFor(missing, item.packSize), item.packSize) : missing;
}

/** What someone gets who puts an item on the list: the suggestion, or one pack when nothing is missing. */
export function amountToList(item: Reorderable): number {
  return suggestedAmount(item) || (item.packSize ?? 1);
}
