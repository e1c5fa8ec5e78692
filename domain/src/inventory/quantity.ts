// Quantities travel as plain numbers. All arithmetic happens in whole thousandths, so 0.3 − 3 × 0.1 is exactly 0.

export const QUANTITY_DECIMALS = 3;
export const MAX_QUANTITY = 10_000_000;

const SCALE = 10 ** QUANTITY_DECIMALS;

const thousandths = (quantity: number): number => Math.round(quantity * SCALE);

export function roundQuantity(quantity: number): number {
  return thousandths(quantity) / SCALE;
}

export function sum(quantities: readonly number[]): number {
  return quantities.reduce((total, quantity) => total + thousandths(quantity), 0) / SCALE;
}

export function add(quantity: number, more: number): number {
  return sum([quantity, more]);
}

export function subtract(quantity: number, less: number): number {
  return sum([quantity, -less]);
}

/** Rounds half away from zero. Products of thousandths can outgrow a double. */
function scaled(value: number, times: number, per: number): number {
  const product = BigInt(Math.abs(value)) * BigInt(times);
  const rounded = Number((product + BigInt(Math.floor(per / 2))) / BigInt(per));
  return value < 0 && rounded > 0 ? -rounded : rounded;
}

export function packsToUnits(packs: number, packSize: number): number {
  return scaled(thousandths(packs), thousandths(packSize), SCALE) / SCALE;
}

/** The fewest whole packs that hold the quantity. */
export function packsFor(quantity: number, packSize: number): number {
  return Math.ceil(thousandths(quantity) / thousandths(packSize));
}

export function splitIntoPacks(quantity: number, packSize: number): { packs: number; loose: number } {
  const packs = Math.floor(thousandths(quantity) / thousandths(packSize));
  return { packs, loose: subtract(quantity, packsToUnits(packs, packSize)) };
}

export interface Priced {
  packSize: number | null;
  /** Net cents per pack, or per unit for an item without a pack. */
  packPriceCents: number | null;
}

/** What the quantity is worth at the item's last price: negative for a loss, null without a price. */
export function valueCents(quantity: number, { packSize, packPriceCents }: Priced): number | null {
  if (packPriceCents === null) return null;
  return scaled(thousandths(quantity), packPriceCents, thousandths(packSize ?? 1));
}
