import type { Item } from '@shift/domain/api/items';
import type { Instant } from '@shift/domain/calendar';
import {
  createdItem,
  withFields,
  withMovement,
  withoutArea,
  withQuantityChange,
  withShelfChange,
} from '@shift/domain/inventory/item-edits';
import type { Overlays } from '@/services/cache/resource';
import { patchRow, withRow } from '@/services/cache/rows';
import { shoppingItemOverlays } from './shopping-item-overlays';
import { asServerTime, type QueuedFinish, type QueuedUndo } from './stock-previews';

const counted = (item: Item, amount: number, occurredAt: Instant): Item =>
  withMovement(item, { kind: 'count', amount, occurredAt });

export const itemOverlays: Overlays<void, Item[]> = {
  ...shoppingItemOverlays,
  'POST /inventory/items': (items, { body: { id = '', ...fields } }, { me, madeAt }) =>
    withRow(items, createdItem({ ...fields, id, businessId: me.business.id }, madeAt)),
  'PATCH /inventory/items/:id': (items, { params, body: { quantity, ...fields } }, { madeAt }) =>
    patchRow(items, params.id, (item) =>
      withFields(quantity === undefined ? item : counted(item, quantity, asServerTime(madeAt)), fields),
    ),
  'POST /inventory/movements': (items, { body }, { madeAt }) =>
    patchRow(items, body.itemId, (item) => withMovement(item, { ...body, occurredAt: asServerTime(madeAt) })),
  'POST /inventory/movements/:id/undo': (items, { effect }: QueuedUndo) =>
    effect ? patchRow(items, effect.itemId, (item) => withQuantityChange(item, effect.change)) : items,
  'POST /inventory/items/:id/running-out': (items, { params, body }, { madeAt }) =>
    patchRow(items, params.id, (item) => ({
      ...counted(item, body.left, asServerTime(madeAt)),
      onShoppingList: true,
    })),
  'POST /inventory/stocktake/finish': (items, { effect = [] }: QueuedFinish) => {
    const lines = new Map(effect.map((line) => [line.itemId, line]));
    return items.map((item) => {
      const line = lines.get(item.id);
      return line ? counted(item, line.leftNow, line.countedAt) : item;
    });
  },
  'PUT /inventory/areas/:id/shelf': (items, { params, body }) => withShelfChange(items, params.id, body),
  'DELETE /inventory/areas/:id': (items, { params }) => withoutArea(items, params.id),
};
