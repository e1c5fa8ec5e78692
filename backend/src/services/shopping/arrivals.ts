import type { Instant } from '@shift/domain/calendar';
import { arrivalTime, lastCounts, type Arrival } from '@shift/domain/shopping/arrival';
import { lockItems } from '../inventory/item-store';
import { bookOnLocked, type MovementDraft } from '../inventory/ledger';
import { listParts } from '../inventory/stocktake';
import type { Caller } from '../scope';
import { itemIdsOf } from './lines';

interface ArrivedGoods extends Arrival {
  itemId: string | null;
  amount: number;
  bookedAt: Instant;
}

/** Books what was bought or delivered. Notes have no stock, and are passed over. */
export async function bookArrivals(caller: Caller, arrivals: readonly ArrivedGoods[]): Promise<void> {
  const locked = await lockItems(caller, itemIdsOf(arrivals));
  if (locked.size === 0) return;
  const counts = lastCounts(locked.values(), await listParts(caller));
  const drafts = arrivals.flatMap(({ itemId, amount, bookedAt, ...arrival }): MovementDraft[] => {
    if (itemId === null || amount === 0) return [];
    const occurredAt = arrivalTime(arrival, counts.get(itemId) ?? null, bookedAt);
    return [{ itemId, kind: 'receive', amount, occurredAt }];
  });
  await bookOnLocked(caller, locked, drafts);
}
