import { randomUUID } from 'node:crypto';
import type { BodyOf } from '@shift/domain/api/catalogue';
import type { Item, NewItem } from '@shift/domain/api/items';
import type { Instant } from '@shift/domain/calendar';
import { ITEM_DEFAULTS } from '@shift/domain/inventory/item-edits';
import { openingBalance } from '@shift/domain/inventory/ledger';
import { statedFields } from '@shift/domain/stated-fields';
import { editStamp, editWins } from '../last-write';
import { found } from '../refusal';
import type { Caller } from '../scope';
import { insertItems, lockItems, saveItems, type NewItemRow } from './item-store';
import { readItem } from './item-views';
import { bookOnLocked, type MovementDraft } from './ledger';
import { placeItems } from './placements';
import { requireRoom } from './room';

export type ItemChange = BodyOf<'PATCH /inventory/items/:id'> & { id: string };

function newRow(caller: Caller, { quantity = 0, areaIds, ...fields }: NewItem & { id: string }): NewItemRow {
  return {
    ...ITEM_DEFAULTS,
    ...statedFields(fields),
    ...openingBalance(quantity),
    ...editStamp(caller),
    openingQuantity: quantity,
    movedAt: null,
    low: false,
    dailyUse: null,
    runsOutAt: null,
    warnedFor: null,
    createdAt: caller.now,
  };
}

export async function createItems(caller: Caller, newItems: NewItem[]): Promise<NewItemRow[]> {
  if (newItems.length === 0) return [];
  await requireRoom(caller, 'items', newItems.length);
  const identified = newItems.map((item) => ({ ...item, id: item.id ?? randomUUID() }));
  const rows = identified.map((item) => newRow(caller, item));
  await insertItems(caller, rows);
  await placeItems(caller, identified);
  return rows;
}

/** A count that waited on a device dates from when it was typed, so that use since then comes off it. */
function timeOfQueuedEdit({ edit, now }: Caller): Instant | undefined {
  return edit.madeAt < now ? edit.madeAt : undefined;
}

/** A field that is left out stays as it is, and a `quantity` is booked as a count. */
export async function changeItems(caller: Caller, changes: ItemChange[]): Promise<void> {
  const locked = await lockItems(
    caller,
    changes.map(({ id }) => id),
  );
  const winning = changes.flatMap(({ id, quantity, areaIds, ...fields }) => {
    const row = locked.get(id);
    const isOnlyCount = !areaIds && Object.keys(fields).length === 0;
    if (!row || isOnlyCount || !editWins(caller, row)) return [];
    return [{ ...row, ...statedFields(fields), ...editStamp(caller, row), areaIds }];
  });
  await placeItems(caller, winning);
  for (const row of winning) locked.set(row.id, row);

  // An item that is also counted is saved with its count, so that the state between the two warns nobody.
  const counts = changes.flatMap(({ id, quantity }): MovementDraft[] =>
    quantity === undefined
      ? []
      : [{ itemId: id, kind: 'count', amount: quantity, occurredAt: timeOfQueuedEdit(caller) }],
  );
  const countedIds = new Set(counts.map(({ itemId }) => itemId));
  await saveItems(
    caller,
    winning.filter(({ id }) => !countedIds.has(id)),
  );
  await bookOnLocked(caller, locked, counts);
}

export async function createItem(caller: Caller, item: NewItem): Promise<Item> {
  return readItem(caller, found(await createItems(caller, [item])).id);
}

export async function changeItem(caller: Caller, change: ItemChange): Promise<Item> {
  await changeItems(caller, [change]);
  return readItem(caller, change.id);
}
