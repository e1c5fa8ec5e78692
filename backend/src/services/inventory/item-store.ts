import { isLow } from '@shift/domain/inventory/reorder';
import { getTableColumns, sql } from 'drizzle-orm';
import { insertMany, isAmong, prepared } from '../../data/queries';
import { rowWriter } from '../../data/row-writer';
import { currentTransaction, items, type ItemRow } from '../../data/tables/items';
import { announce } from '../announcements';
import { notify } from '../notifications';
import { found, notFound } from '../refusal';
import type { Tenant } from '../scope';

export type NewItemRow = Omit<ItemRow, 'businessId' | 'changedIn'>;

const selectLocked = prepared((db) =>
  db
    .select({ ...getTableColumns(items), changedIn: sql`${currentTransaction}`.mapWith(Number) })
    .from(items)
    .where(isAmong(items.id, sql.placeholder('ids')))
    .orderBy(items.id)
    .for('no key update')
    .prepare('lock_items'),
);

const replaceItems = rowWriter(items).replace;

/** Every change to an item or its movements starts here. The rows come stamped with this transaction, for saving. */
export async function lockItems({ db }: Tenant, ids: readonly string[]): Promise<Map<string, ItemRow>> {
  const rows = ids.length > 0 ? await selectLocked(db).execute({ ids }) : [];
  if (rows.length < new Set(ids).size) throw notFound();
  return new Map(rows.map((row) => [row.id, row]));
}

export async function lockItem(tenant: Tenant, id: string): Promise<ItemRow> {
  return found(await selectLocked(tenant.db).execute({ ids: [id] }));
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
  await replaceItems(tenant.db, await judge(tenant, rows));
}

/** For what an item shows of other tables: its shelves, its line on the list, its orders and its supplier's days. */
export async function markItemsChanged(tenant: Tenant, ids: readonly string[]): Promise<void> {
  if (ids.length === 0) return;
  await tenant.db.update(items).set({ changedIn: currentTransaction }).where(isAmong(items.id, ids));
  for (const id of ids) announce(tenant, 'inventory.changed', id);
}
