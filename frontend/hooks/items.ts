import type { BodyOf } from '@shift/domain/api/catalogue';
import type { Item, NewItem } from '@shift/domain/api/items';
import { createNameSorter } from '@shift/domain/inventory/search';
import { LANGUAGES, type Language } from '@shift/domain/languages';
import { remembered } from '@shift/domain/remembered';
import type { OverlayContext, Overlays, Resource } from '@/services/cache/resource';
import { enqueue, newId, submit } from '@/services/client';
import { currentLanguage, t } from '@/services/i18n';
import { toast } from '@/services/toast';
import { useLanguage } from './i18n';
import { itemOverlays } from './item-overlays';
import { useResource, type ResourceState } from './use-resource';

/** Every item, archived or not, as of the cursor. */
interface Stock {
  cursor: string;
  items: Item[];
}

// Several open screens show the same list, and share what is made from it.
const sorters = new Map(
  LANGUAGES.map((language) => [language, remembered<Item[], Item[]>(createNameSorter(language))]),
);
const sorted = (items: Item[], language: Language): Item[] => sorters.get(language)?.(items) ?? items;
const inUse = remembered((items: Item[]) => items.filter((item) => !item.archived));
const low = remembered((items: Item[]) => items.filter((item) => item.low));
export const itemsById = remembered((items: Item[]) => new Map(items.map((item) => [item.id, item])));
const NO_ITEMS: Item[] = [];

const stockOverlays: Overlays<void, Stock> = Object.fromEntries(
  Object.entries(itemOverlays).map(([name, overlay]) => [
    name,
    ({ cursor, items }: Stock, edit: never, context: OverlayContext<void>) => ({
      cursor,
      items: overlay(items, edit, context),
    }),
  ]),
);

const stock: Resource<void, Stock> = {
  name: 'stock',
  refreshOn: ['inventory.changed'],
  overlays: stockOverlays,
  async read({ api, previous }) {
    const { cursor, complete, items } = await api('GET /inventory/changes', {
      query: { cursor: previous?.cursor },
    });
    const changed = new Map(items.map((item) => [item.id, item]));
    const known = (complete ? [] : (previous?.items ?? [])).map((item) => {
      const latest = changed.get(item.id) ?? item;
      changed.delete(item.id);
      return latest;
    });
    return { cursor, items: sorted([...known, ...changed.values()], currentLanguage()) };
  },
};

/** Keeps the device's copy fresh, without the cost of sorting it. */
export function useItemsOnDevice(): void {
  useResource(stock);
}

/** By name, with the archived ones. */
export function useAllItems(): ResourceState<Item[]> {
  const language = useLanguage();
  const { data, ...state } = useResource(stock);
  return { ...state, data: data && sorted(data.items, language) };
}

/** Unlike the server's count, it knows what was booked without a signal. */
export function useLowItems(): Item[] | undefined {
  const { data } = useAllItems();
  return data && low(data);
}

/** The items in use, by name. */
export function useItems(): ResourceState<Item[]> {
  const { data, ...state } = useAllItems();
  return { ...state, data: data && inUse(data) };
}

/** With the archived ones, and empty while the list loads. */
export function useItemsById(): Map<string, Item> {
  return itemsById(useResource(stock).data?.items ?? NO_ITEMS);
}

export function createItem(fields: NewItem): Promise<unknown> {
  return submit('POST /inventory/items', { body: { ...fields, id: newId() } }, { label: fields.name });
}

export function changeItem(
  { id, name, updatedAt }: Item,
  body: BodyOf<'PATCH /inventory/items/:id'>,
): Promise<unknown> {
  return submit(
    'PATCH /inventory/items/:id',
    { params: { id }, body },
    { label: name, seenVersion: updatedAt },
  );
}

export function setArchived(item: Item, archived: boolean): void {
  const label = t(archived ? 'inventory.archivedNamed' : 'inventory.restoredNamed', { name: item.name });
  enqueue(
    'PATCH /inventory/items/:id',
    { params: { id: item.id }, body: { archived } },
    { label, seenVersion: item.updatedAt },
  );
  toast.show(label, { onUndo: () => setArchived(item, !archived) });
}
