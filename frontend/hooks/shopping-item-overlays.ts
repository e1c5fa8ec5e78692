import type { Item } from '@shift/domain/api/items';
import type { Instant } from '@shift/domain/calendar';
import { withMovement } from '@shift/domain/inventory/item-edits';
import { add, subtract } from '@shift/domain/inventory/quantity';
import { missingOf } from '@shift/domain/shopping/delivery';
import type { Overlays } from '@/services/cache/resource';
import { asServerTime } from './stock-previews';

function changeItemsOf<Line extends { itemId?: string | null }>(
  items: Item[],
  lines: readonly Line[] = [],
  change: (item: Item, line: Line) => Item,
): Item[] {
  const byItem = new Map(lines.map((line) => [line.itemId, line]));
  return items.map((item) => {
    const line = byItem.get(item.id);
    return line ? change(item, line) : item;
  });
}

const listed = (item: Item): Item => ({ ...item, onShoppingList: true });
const unlisted = (item: Item): Item => ({ ...item, onShoppingList: false });

function received(item: Item, amount: number, madeAt: Instant, alreadyCounted = false): Item {
  return alreadyCounted
    ? item
    : withMovement(item, { kind: 'receive', amount, occurredAt: asServerTime(madeAt) });
}

/** What queued edits of the shopping list and of orders do to the items. */
export const shoppingItemOverlays: Overlays<void, Item[]> = {
  'POST /shopping-list': (items, { body }) => changeItemsOf(items, [body], listed),
  'POST /shopping-list/lines': (items, { body }) => changeItemsOf(items, body.lines, listed),
  'POST /shopping-list/clear': (items, { body }) => changeItemsOf(items, body.lines, unlisted),
  'POST /shopping-list/finish': (items, { body }, { madeAt }) =>
    changeItemsOf(items, body.lines, (item, line) =>
      item.onShoppingList ? received(unlisted(item), line.amount, madeAt, line.alreadyCounted) : item,
    ),
  'POST /orders': (items, { body }) =>
    changeItemsOf(items, body.lines, (item, line) => ({
      ...unlisted(item),
      onOrder: add(item.onOrder, line.amount),
    })),
  'POST /orders/:id/receive': (items, { body }, { madeAt }) =>
    changeItemsOf(items, body.lines, (item, line) => {
      const isRelisted = body.shortfall === 'relist' && missingOf(line) > 0;
      const settled = isRelisted ? line.outstanding : Math.min(line.arrived, line.outstanding);
      return {
        ...received(item, line.arrived, madeAt, line.alreadyCounted),
        onOrder: Math.max(0, subtract(item.onOrder, settled)),
        onShoppingList: item.onShoppingList || isRelisted,
      };
    }),
};
