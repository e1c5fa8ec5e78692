import { addMs, type Instant } from '../calendar';

/** Goods that were ticked or ordered before the item's last count may have stood on the shelf for it. */
export function mayBeInCount(countedAt: Instant | null, awaitedSince: Instant): countedAt is Instant {
  return countedAt !== null && countedAt >= awaitedSince;
}

export interface Arrival {
  awaitedSince: Instant;
  alreadyCounted: boolean;
}

/**
 * Where goods enter the ledger. Those that a count already holds go just before it: the quantity
 * stays as counted, and the forecast still learns of the delivery.
 */
export function arrivalTime(
  { awaitedSince, alreadyCounted }: Arrival,
  countedAt: Instant | null,
  bookedAt: Instant,
): Instant {
  if (!mayBeInCount(countedAt, awaitedSince) || countedAt > bookedAt) return bookedAt;
  if (alreadyCounted) return addMs(countedAt, -1);
  return countedAt === bookedAt ? addMs(countedAt, 1) : bookedAt;
}

/** When each item was last counted, also by a stocktake that is still running. */
export function lastCounts(
  items: Iterable<{ id: string; countedAt: Instant | null }>,
  parts: readonly { itemId: string; countedAt: Instant }[],
): Map<string, Instant | null> {
  const counts = new Map([...items].map(({ id, countedAt }) => [id, countedAt]));
  for (const { itemId, countedAt } of parts) {
    if (countedAt > (counts.get(itemId) ?? '')) counts.set(itemId, countedAt);
  }
  return counts;
}
