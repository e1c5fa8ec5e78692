import type { Item } from '@shift/domain/api/items';
import { byName } from '@shift/domain/i18n/search';
import { remembered } from '@shift/domain/remembered';
import { sumBy } from '@shift/domain/sum-by';
import { LRUCache } from 'lru-cache';
import { jsonArray, type JsonText } from '../../data/json-text';
import type { Caller, Server } from '../scope';
import { currentCursor, type Cursor } from './cursors';
import { readAllItems, readChangedItems, seesPrices, type ListedItem } from './item-views';

// A node keeps its latest lists as a phone does, and on every call asks the database what has changed since. So it
// needs no word from other nodes, and never answers with anything old.

const KEPT_CHARACTERS = 4_000_000;

interface KeptList {
  cursor: Cursor;
  items: readonly ListedItem[];
}

const keptListsOf = remembered(
  (_server: Server) =>
    new LRUCache<string, KeptList>({
      max: 100,
      maxSize: KEPT_CHARACTERS,
      sizeCalculation: ({ items }) => 1 + sumBy(items, ({ item }) => item.text.length),
    }),
);

/** Equal names go by id, so that every node has the same order. */
function sorted({ user }: Caller, items: ListedItem[]): ListedItem[] {
  const compareNames = byName(user.language);
  return items.sort((one, other) => compareNames(one, other) || (one.id < other.id ? -1 : 1));
}

async function caughtUp(caller: Caller, { cursor, items }: KeptList): Promise<readonly ListedItem[]> {
  const changed = await readChangedItems(caller, cursor);
  if (changed.length === 0) return items;
  const latest = new Map([...items, ...changed].map((item) => [item.id, item]));
  return sorted(caller, [...latest.values()]);
}

/** By name, with the archived ones, and at least as new as the cursor, which must be the current one. */
export async function allItems(caller: Caller, cursor: Cursor): Promise<readonly ListedItem[]> {
  const keptLists = keptListsOf(caller.server);
  const key = [caller.business.id, caller.user.language, seesPrices(caller)].join();
  const kept = keptLists.get(key);
  const items =
    kept?.cursor.era === cursor.era
      ? await caughtUp(caller, kept)
      : sorted(caller, await readAllItems(caller));
  keptLists.set(key, { cursor, items });
  return items;
}

export const asJson = (items: readonly ListedItem[]): JsonText<Item[]> =>
  jsonArray(items.map(({ item }) => item));

export async function listItems(caller: Caller, archived: boolean): Promise<JsonText<Item[]>> {
  const items = await allItems(caller, await currentCursor(caller));
  return asJson(items.filter((item) => item.archived === archived));
}
