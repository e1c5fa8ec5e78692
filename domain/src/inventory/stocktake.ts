import type { CountedPart } from '../api/stocktakes';
import type { Instant } from '../calendar';
import { groupBy } from '../group-by';
import { sumBy } from '../sum-by';
import { subtract, sum, valueCents, type Priced } from './quantity';

/** A stocktake that nobody has added to for this long is finished for them, so that it never mixes with the next. */
export const ABANDONED_AFTER_HOURS = 36;

export interface Placed {
  placements: readonly { areaId: string }[];
}

type Part = Pick<CountedPart, 'areaId' | 'amount' | 'expected' | 'countedAt'>;

/** Where an item is counted. Null stands for "no area". */
export function placesOf({ placements }: Placed): (string | null)[] {
  return placements.length > 0 ? placements.map(({ areaId }) => areaId) : [null];
}

function partsByItem<Counted extends { itemId: string }>(parts: readonly Counted[]): Map<string, Counted[]> {
  return groupBy(parts, ({ itemId }) => itemId);
}

export type Tally =
  | { complete: true; counted: number; expected: number; countedAt: Instant }
  | { complete: false; missing: (string | null)[] };

/** Adds up an item's parts. The sum dates from its last part, so that later use comes off it. */
export function tally(item: Placed, parts: readonly Part[]): Tally {
  const places = placesOf(item);
  const inPlace = parts.filter((part) => places.includes(part.areaId));
  const missing = places.filter((place) => !inPlace.some((part) => part.areaId === place));
  if (missing.length > 0) return { complete: false, missing };
  const { expected, countedAt } = inPlace.reduce((last, part) =>
    part.countedAt > last.countedAt ? part : last,
  );
  return { complete: true, counted: sum(inPlace.map((part) => part.amount)), expected, countedAt };
}

/** The books know only an item's total, so an area has an expectation once all the others are counted. */
export function expectedIn(
  areaId: string | null,
  item: Placed & { quantity: number },
  parts: readonly Part[],
): number | null {
  const others = placesOf(item).filter((place) => place !== areaId);
  const counted = parts.filter((part) => others.includes(part.areaId));
  if (counted.length < others.length) return null;
  return Math.max(0, subtract(item.quantity, sum(counted.map((part) => part.amount))));
}

export interface CountLine<Item> {
  item: Item;
  counted: number;
  expected: number;
}

export interface Review<Item> {
  /** What finishing books. */
  lines: (CountLine<Item> & { countedAt: Instant })[];
  /** Items that are counted in some of their areas only. */
  unfinished: { item: Item; missing: (string | null)[] }[];
}

export function reviewOf<Item extends Placed & { id: string }>(
  items: readonly Item[],
  parts: readonly (Part & { itemId: string })[],
): Review<Item> {
  const byItem = partsByItem(parts);
  const review: Review<Item> = { lines: [], unfinished: [] };
  for (const item of items) {
    const own = byItem.get(item.id);
    if (!own) continue;
    const result = tally(item, own);
    if (result.complete) review.lines.push({ item, ...result });
    else review.unfinished.push({ item, missing: result.missing });
  }
  return review;
}

export interface Difference<Item> extends CountLine<Item> {
  difference: number;
  valueCents: number | null;
}

/** The lines that differ from the books, the dearest first, and what the priced ones come to. */
export function differencesOf<Item extends Priced>(
  lines: readonly CountLine<Item>[],
): { differences: Difference<Item>[]; totalCents: number } {
  const differences = lines
    .filter((line) => line.counted !== line.expected)
    .map((line) => {
      const difference = subtract(line.counted, line.expected);
      return { ...line, difference, valueCents: valueCents(difference, line.item) };
    })
    .sort((a, b) => Math.abs(b.valueCents ?? 0) - Math.abs(a.valueCents ?? 0));
  return { differences, totalCents: sumBy(differences, (line) => line.valueCents) };
}

/** The next item along the shelf that nobody has counted. What was skipped lies behind, and does not come again. */
export function nextToCount<Item extends { id: string }>(
  shelf: readonly Item[],
  counted: Pick<ReadonlySet<string>, 'has'>,
  afterId?: string,
): Item | undefined {
  return shelf.slice(shelf.findIndex(({ id }) => id === afterId) + 1).find(({ id }) => !counted.has(id));
}
