import type { ShoppingLine } from '@shift/domain/api/shopping';
import type { Instant } from '@shift/domain/calendar';
import { relistedLines } from '@shift/domain/shopping/delivery';
import { lineKey, withAmounts, withLines, withoutLines } from '@shift/domain/shopping/list';
import { defineResource } from '@/services/cache/resource';
import { patched } from '@/services/cache/rows';
import { asServerTime } from './stock-previews';
import { useResource, type ResourceState } from './use-resource';

function queuedLine(fields: Partial<ShoppingLine>, madeAt: Instant): ShoppingLine {
  const blank: ShoppingLine = {
    id: '',
    itemId: null,
    text: null,
    amount: 1,
    supplierId: null,
    ticked: false,
    tickedAt: fields.ticked ? asServerTime(madeAt) : null,
    reportedBy: null,
    updatedAt: madeAt,
  };
  return patched(blank, fields);
}

const shoppingList = defineResource('GET /shopping-list', {
  refreshOn: ['shopping.changed'],
  overlays: {
    'POST /shopping-list': (list, { body }, { madeAt }) => withAmounts(list, [queuedLine(body, madeAt)]),
    'POST /shopping-list/lines': (list, { body }, { madeAt }) =>
      withLines(
        list,
        body.lines.map((line) => queuedLine(line, madeAt)),
      ),
    'PATCH /shopping-list/:id': (list, { params, body }, { madeAt }) => {
      const tickedAt = body.ticked === undefined ? undefined : body.ticked ? asServerTime(madeAt) : null;
      const key = lineKey({ ...params, itemId: body.itemId });
      return list.map((line) => (lineKey(line) === key ? patched(line, { ...body, tickedAt }) : line));
    },
    'POST /shopping-list/clear': (list, { body }) => withoutLines(list, body.lines ?? []),
    'POST /shopping-list/finish': (list, { body }) => withoutLines(list, body.lines ?? []),
    'POST /orders': (list, { body }) => withoutLines(list, body.lines),
    'POST /orders/:id/receive': (list, { body: { lines = [], shortfall } }, { madeAt }) =>
      shortfall === 'relist'
        ? withAmounts(
            list,
            relistedLines(lines, null).map((line) => queuedLine(line, madeAt)),
          )
        : list,
  },
});

export function useShoppingList(): ResourceState<ShoppingLine[]> {
  return useResource(shoppingList);
}
