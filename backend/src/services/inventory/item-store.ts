import { isLow } from '@shift/domain/inventory/reorder';
import { eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { jsonRow } from '../../data/json-rows';
import { insertMany, isAmong, prepared } from '../../data/queries';
import { rowWriter } from '../../data/row-writer';
import { currentTransaction, items, type ItemRow } from '../../data/tables/items';
import { announce } from '../announcements';
import { notify } from '../notifications';
import { found, notFound } from '../refusal';
import type { Tenant } from '../scope';

export type NewItemRow = Omit<ItemRow, 'businessId' | 'changedIn'>;

const stampedItem = jsonRow({ ...getTableColumns(items), changedIn: sql<number>`${currentTransaction}` });

const lockingQuery = (name: string, where: SQL) =>
  prepared((db) =>
    db
      .select({ item: stampedItem })
      .from(items)
      .where(where)
      .orderBy(items.id)
      .for('no key update')
      .prepare(name),
  );

const lockMany = lockingQuery('lock_items', isAmong(items.id, sql.placeholder('ids')));
// The database plans a list of ids anew each time, even a list of one.
const lockOne = lockingQuery('lock_item', eq(items.id, sql.placeholder('id')));

const replaceItems = rowWriter(items).replace;

/** Every change to an item or its movements starts here. The rows come stamped with this transaction, for saving. */
export async function lockItems({ db }: Tenant, ids: readonly string[]): Promise<Map<string, ItemRow>> {
  const rows = ids.length > 0 ? await lockMany(db).execute({ ids }) : [];
  if (rows.length < new Set(ids).size) throw notFound();
  return new Map(rows.map(({ item }) => [item.id, item]));
}

export async function lockItem(tenant: Tenant, id: string): Promise<ItemRow> {
  return found(await lockOne(tenant.db).execute({ id })).item;
}

/** Sets the low flags. A flag that turns on is a crossing, of which managers hear once. */
async function judge<Row extends NewItemRow>(tenant: Tenant, rows: Row[]): Promise<Row[]> {
  const crossings = rows.filter((row) => !row.low && isLow(row));
  await notify(
    tenant,
    { permission: 'inventory' },
    ...crossings.map(({ id, name }) => ({ type: 'low_stock' as const, itemId: id, itemName: name })),
  );
  for (const { id } of rows) announce(tenant, 'inventory.changed', id);
  return rows.map((row) => ({ ...row, low: isLow(row) }));
}

export async function insertItems(tenant: Tenant, rows: NewItemRow[]): Promise<void> {
  await insertMany(tenant.db, items, await judge(tenant, rows));
}

/** Writes back rows from `lockItems`, whose `low` must be left as it was. */
export async function saveItems(tenant: Tenant, rows: ItemRow[]): Promise<void> {
  tenant.sendAhead(replaceItems(tenant.db, await judge(tenant, rows)));
}

/** For what an item shows of other tables: its shelves, its line on the list, its orders and its supplier's days. */
export async function markItemsChanged(tenant: Tenant, ids: readonly string[]): Promise<void> {
  if (ids.length === 0) return;
  await tenant.db.update(items).set({ changedIn: currentTransaction }).where(isAmong(items.id, ids));
  for (const id of ids) announce(tenant, 'inventory.changed', id);
}
