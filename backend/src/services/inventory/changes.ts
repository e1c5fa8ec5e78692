import type { ItemChanges } from '@shift/domain/api/items';
import { jsonObject, type JsonText } from '../../data/json-text';
import type { Caller } from '../scope';
import { currentCursor, cursorText, parseCursor } from './cursors';
import { allItems, asJson } from './item-list';
import { readChangedItems } from './item-views';

export async function itemChanges(caller: Caller, lastCursor = ''): Promise<JsonText<ItemChanges>> {
  const [last, current] = [parseCursor(lastCursor), await currentCursor(caller)];
  const complete = last?.era !== current.era;
  const items = complete ? await allItems(caller, current) : await readChangedItems(caller, last, current);
  return jsonObject({ cursor: cursorText(current), complete, items: asJson(items) });
}
