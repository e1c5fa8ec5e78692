import { add, packsToUnits, splitIntoPacks } from '../inventory/quantity';

/** An amount as a form shows it. An item without a pack has only loose units. */
export interface AmountParts {
  packs: number | null;
  loose: number | null;
}

export function partsOf(amount: number, packSize: number | null): AmountParts {
  if (packSize === null) return { packs: null, loose: amount };
  const { packs, loose } = splitIntoPacks(amount, packSize);
  return { packs, loose: loose || null };
}

export function amountOf({ packs, loose }: AmountParts, packSize: number | null): number {
  return add(packsToUnits(packs ?? 0, packSize ?? 0), loose ?? 0);
}
