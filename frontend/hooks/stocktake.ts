import type { Item } from '@shift/domain/api/items';
import type { CountedPart, FinishedStocktake } from '@shift/domain/api/stocktakes';
import { sum } from '@shift/domain/inventory/quantity';
import type { Review } from '@shift/domain/inventory/stocktake';
import { defineResource } from '@/services/cache/resource';
import { enqueue, newId } from '@/services/client';
import { t } from '@/services/i18n';
import { useCan } from './session';
import { asServerTime, happeningNow, type QueuedFinish, type QueuedPart } from './stock-previews';
import { useResource, type ResourceState } from './use-resource';

const countedParts = defineResource('GET /inventory/stocktake/parts', {
  refreshOn: ['stocktake.changed', 'area.changed'],
  overlays: {
    'PUT /inventory/stocktake/parts': (
      parts,
      { body: { itemId, areaId = null, amount }, expected = 0 }: QueuedPart,
      { me, madeAt },
    ) => {
      const others = parts.filter((part) => part.itemId !== itemId || part.areaId !== areaId);
      if (amount === null) return others;
      return [
        ...others,
        { itemId, areaId, amount, expected, countedAt: asServerTime(madeAt), memberId: me.member.id },
      ];
    },
    'POST /inventory/stocktake/finish': (parts, { effect = [] }: QueuedFinish) => {
      const bookedIds = new Set(effect.map(({ itemId }) => itemId));
      return parts.filter(({ itemId }) => !bookedIds.has(itemId));
    },
    'DELETE /inventory/stocktake/parts': () => [],
  },
});

const lastResult = defineResource('GET /inventory/stocktake/result', {
  refreshOn: ['stocktake.finished'],
  overlays: {
    'POST /inventory/stocktake/finish': (
      _,
      { body: { id = '' }, effect = [] }: QueuedFinish,
      { me, madeAt },
    ) => ({
      last: { id, finishedAt: asServerTime(madeAt), memberId: me.member.id, lines: effect },
    }),
  },
});

/** Oldest first. Stays without data for those who lack the `inventory` permission. */
export function useCountedParts(): ResourceState<CountedPart[]> {
  return useResource(countedParts, undefined, { enabled: useCan()('inventory') });
}

export function useLastStocktake(): ResourceState<FinishedStocktake | null> {
  const { data, ...state } = useResource(lastResult, undefined, { enabled: useCan()('inventory') });
  return { ...state, data: data?.last };
}

/** A null amount makes the place uncounted again. */
export function countPart(item: Item, areaId: string | null, amount: number | null): void {
  const input: QueuedPart = {
    body: { ...happeningNow(), itemId: item.id, areaId, amount },
    expected: item.quantity,
  };
  enqueue('PUT /inventory/stocktake/parts', input, { label: `${t('count.title')}: ${item.name}` });
}

export function finishStocktake({ lines }: Review<Item>): void {
  const effect = lines.map(({ item, counted, expected, countedAt }) => {
    const leftNow = Math.max(0, sum([counted, item.quantity, -expected]));
    return { itemId: item.id, counted, expected, leftNow, countedAt };
  });
  const input: QueuedFinish = { body: { id: newId() }, effect };
  enqueue('POST /inventory/stocktake/finish', input, { label: t('count.book', { count: lines.length }) });
}

export function discardStocktake(): void {
  enqueue('DELETE /inventory/stocktake/parts', {}, { label: t('count.discard') });
}
