import type { Item } from '@shift/domain/api/items';
import { byName } from '@shift/domain/i18n/search';
import { can } from '@shift/domain/permissions';
import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../data/driver';
import { packedRows } from '../../data/packed-rows';
import { prepared } from '../../data/queries';
import { items, placements } from '../../data/tables/items';
import { orderLines } from '../../data/tables/orders';
import { shoppingLines } from '../../data/tables/shopping';
import { suppliers } from '../../data/tables/suppliers';
import { found } from '../refusal';
import type { Caller, Tenant } from '../scope';

const { openingQuantity, movedAt, warnedFor, changedIn, editedAt, editedBy, ...shownColumns } =
  getTableColumns(items);

const shownItems = packedRows({
  ...shownColumns,
  deliveryDays: sql<number[]>`coalesce(${suppliers.deliveryDays}, '{}')`,
  placements: sql<Item['placements']>`array(
    select json_build_object('areaId', ${placements.areaId}, 'position', ${placements.position})
    from ${placements} where ${placements.itemId} = ${items.id})`,
  onShoppingList: sql<boolean>`exists (
    select from ${shoppingLines} where ${shoppingLines.itemId} = ${items.id} and ${shoppingLines.closedAt} is null)`,
  onOrder: sql<number>`(
    select coalesce(sum(${orderLines.outstanding}), 0)
    from ${orderLines} where ${orderLines.itemId} = ${items.id} and ${orderLines.outstanding} > 0)`,
});

const selectItems = (db: Db, where?: SQL) =>
  db
    .select({ rows: shownItems })
    .from(items)
    .leftJoin(suppliers, and(eq(suppliers.businessId, items.businessId), eq(suppliers.id, items.supplierId)))
    .where(where);

const selectItem = prepared((db) =>
  selectItems(db, eq(items.id, sql.placeholder('id'))).prepare('read_item'),
);

const asSeenBy = ({ member }: Caller, item: Item): Item =>
  can(member, 'inventory') ? item : { ...item, packPriceCents: null };

/** With prices, so not for answers. */
export async function findItems({ db }: Tenant, where?: SQL): Promise<Item[]> {
  return found(await selectItems(db, where)).rows;
}

export async function readItems(caller: Caller, where?: SQL): Promise<Item[]> {
  return (await findItems(caller, where)).map((item) => asSeenBy(caller, item));
}

export async function readItem(caller: Caller, id: string): Promise<Item> {
  const { rows } = found(await selectItem(caller.db).execute({ id }));
  return asSeenBy(caller, found(rows));
}

export async function listItems(caller: Caller, archived: boolean): Promise<Item[]> {
  return (await readItems(caller, eq(items.archived, archived))).sort(byName(caller.user.language));
}

export async function countLowItems({ db }: Tenant): Promise<number> {
  return db.$count(items, sql`${items.low}`);
}
