import { randomUUID } from 'node:crypto';
import type { BodyOf } from '@shift/domain/api/catalogue';
import type { ShoppingLine } from '@shift/domain/api/shopping';
import { amountToList } from '@shift/domain/inventory/reorder';
import { lowItemsToList, unlisted } from '@shift/domain/shopping/list';
import { eq } from 'drizzle-orm';
import { isAmong } from '../../data/queries';
import { items } from '../../data/tables/items';
import { shoppingLines } from '../../data/tables/shopping';
import { findItems, readItem } from '../inventory/item-views';
import { found } from '../refusal';
import type { Caller } from '../scope';
import {
  addAmounts,
  announceLines,
  announceList,
  insertLines,
  lockLine,
  lockList,
  lockShopping,
  presentLine,
  requireRoomForNotes,
} from './lines';
import { listLines } from './list';

/** Makes sure that the item is listed. `reportedBy` names who said that it is running out. */
export async function putOnList(
  caller: Caller,
  line: { itemId: string; amount: number; reportedBy?: string },
): Promise<void> {
  const listed = (await lockLine(caller, line)).find(line);
  if (!listed) return insertLines(caller, [line]);
  if (!line.reportedBy) return;
  await caller.db
    .update(shoppingLines)
    .set({ reportedBy: line.reportedBy })
    .where(eq(shoppingLines.id, listed.id));
  announceList(caller);
}

export async function addToList(caller: Caller, body: BodyOf<'POST /shopping-list'>): Promise<ShoppingLine> {
  const { id = randomUUID(), itemId } = body;
  const list = await lockLine(caller, { itemId });
  if (body.amount !== undefined || !list.find({ itemId })) {
    const amount = body.amount ?? (itemId ? amountToList(await readItem(caller, itemId)) : 1);
    const lines = [{ ...body, id, amount }];
    requireRoomForNotes(list, lines);
    await addAmounts(caller, list, lines);
  }
  const { open } = await lockLine(caller, { itemId });
  return presentLine(found(open.filter((line) => itemId || line.id === id)));
}

export async function addLines(
  caller: Caller,
  { lines }: BodyOf<'POST /shopping-list/lines'>,
): Promise<void> {
  const list = await lockList(caller, lines);
  const missing = unlisted(
    list.open,
    lines.map((line) => ({ ...line, ...list.find({ id: line.id }) })),
  );
  requireRoomForNotes(list, missing);

  const cleared = missing.filter((line) => line.outcome === 'cleared');
  if (cleared.length > 0) {
    const ids = cleared.map(({ id }) => id);
    await caller.db
      .update(shoppingLines)
      .set({ closedAt: null, outcome: null })
      .where(isAmong(shoppingLines.id, ids));
    await announceLines(caller, cleared);
  }
  const fresh = missing.filter((line) => line.outcome === undefined);
  await insertLines(
    caller,
    fresh.map((line) => ({ ...line, tickedAt: line.ticked ? caller.edit.madeAt : null })),
  );
}

export async function fillList(caller: Caller): Promise<ShoppingLine[]> {
  await lockShopping(caller);
  await insertLines(caller, lowItemsToList(await findItems(caller, eq(items.low, true))));
  return listLines(caller);
}
