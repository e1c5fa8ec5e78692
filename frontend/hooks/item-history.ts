import type { BodyOf } from '@shift/domain/api/catalogue';
import { withEntry, withUndone, type History } from '@shift/domain/inventory/history';
import { STOCK_LIMITS } from '@shift/domain/inventory/limits';
import type { OverlayContext, Resource } from '@/services/cache/resource';
import { asServerTime } from './stock-previews';
import { useResource, type ResourceState } from './use-resource';

interface Wanted {
  id: string;
  pages: number;
}

function withQueued(
  history: History,
  { id = '', itemId, kind, amount, reason }: BodyOf<'POST /inventory/movements'>,
  { input, me, madeAt }: OverlayContext<Wanted>,
): History {
  if (itemId !== input.id) return history;
  const occurredAt = asServerTime(madeAt);
  return withEntry(history, {
    id,
    itemId,
    kind,
    amount,
    reason: reason ?? null,
    occurredAt,
    memberId: me.member.id,
    undoneAt: null,
  });
}

const itemHistory: Resource<Wanted, History> = {
  name: 'item history',
  refreshOn: ['inventory.changed'],
  overlays: {
    'POST /inventory/movements': (history, { body }, context) => withQueued(history, body, context),
    'POST /inventory/items/:id/running-out': (history, { params, body }, context) =>
      withQueued(history, { id: body.id, itemId: params.id, kind: 'count', amount: body.left }, context),
    'POST /inventory/movements/:id/undo': (history, { params }, { madeAt }) =>
      withUndone(history, params.id, madeAt),
  },
  async read({ api, input: { id, pages } }) {
    const params = { id };
    const movements: History['movements'] = [];
    for (let page = 0; page < pages && movements.length === page * STOCK_LIMITS.historyPage; page++) {
      movements.push(
        ...(await api('GET /inventory/items/:id/movements', {
          params,
          query: { before: movements.at(-1)?.id },
        })),
      );
    }
    const opening =
      movements.at(-1)?.expected ?? (await api('GET /inventory/items/:id', { params })).quantity;
    return { opening, movements, isWhole: movements.length < pages * STOCK_LIMITS.historyPage };
  },
};

/** At least that many of the latest movements, if there are so many. The first page stays while more are fetched. */
export function useItemHistory(id: string, length = 1): ResourceState<History> {
  const pages = Math.ceil(length / STOCK_LIMITS.historyPage);
  const latest = useResource(itemHistory, { id, pages: 1 });
  const longer = useResource(itemHistory, { id, pages });
  return longer.data ? longer : latest;
}
