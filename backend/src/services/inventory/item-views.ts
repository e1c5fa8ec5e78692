import { item as itemSchema, type Item } from '@shift/domain/api/items';
import { can } from '@shift/domain/permissions';
import { and, eq, gte, lt, or, sql, type Column, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Db } from '../../data/driver';
import { jsonRow, unparsed } from '../../data/json-rows';
import type { JsonText } from '../../data/json-text';
import { prepared } from '../../data/queries';
import { items, placements } from '../../data/tables/items';
import { orderLines } from '../../data/tables/orders';
import { shoppingLines } from '../../data/tables/shopping';
import { suppliers } from '../../data/tables/suppliers';
import { found } from '../refusal';
import type { Caller, Tenant } from '../scope';
import type { Cursor } from './cursors';

export interface ListedItem extends Pick<Item, 'id' | 'name' | 'archived'> {
  item: JsonText<Item>;
}

const shownItem: SQL<Item> = jsonRow({
  id: items.id,
  businessId: items.businessId,
  name: items.name,
  unit: items.unit,
  quantity: items.quantity,
  minQuantity: items.minQuantity,
  targetQuantity: items.targetQuantity,
  packSize: items.packSize,
  packUnit: items.packUnit,
  packPriceCents: sql<
    number | null
  >`case when ${sql.placeholder('withPrices')} then ${items.packPriceCents} end`,
  barcode: items.barcode,
  supplierId: items.supplierId,
  deliveryDays: sql<number[]>`coalesce(${suppliers.deliveryDays}, '{}')`,
  placements: sql<Item['placements']>`array(
    select ${jsonRow({ areaId: placements.areaId, position: placements.position })}
    from ${placements} where ${placements.itemId} = ${items.id})`,
  archived: items.archived,
  low: items.low,
  needsCount: items.needsCount,
  countedAt: items.countedAt,
  onShoppingList: sql<boolean>`exists (
    select from ${shoppingLines} where ${shoppingLines.itemId} = ${items.id} and ${shoppingLines.closedAt} is null)`,
  onOrder: sql<number>`(
    select trim_scale(coalesce(sum(${orderLines.outstanding}), 0))
    from ${orderLines} where ${orderLines.itemId} = ${items.id} and ${orderLines.outstanding} > 0)`,
  dailyUse: items.dailyUse,
  runsOutAt: items.runsOutAt,
  createdAt: items.createdAt,
  updatedAt: items.updatedAt,
} satisfies Record<keyof Item, Column | SQL>);

const selectItems = <Shown>(db: Db, item: SQL<Shown>, where?: SQL) =>
  db
    .select({ id: items.id, name: items.name, archived: items.archived, item })
    .from(items)
    .leftJoin(suppliers, and(eq(suppliers.businessId, items.businessId), eq(suppliers.id, items.supplierId)))
    .where(where);

const selectItem = prepared((db) =>
  selectItems(db, shownItem, eq(items.id, sql.placeholder('id'))).prepare('read_item'),
);

const selectAll = prepared((db) => selectItems(db, unparsed(shownItem)).prepare('all_items'));

const selectChanged = prepared((db) => {
  const isChanged = or(
    and(gte(items.changedIn, sql.placeholder('firstUnseen')), lt(items.changedIn, sql.placeholder('end'))),
    sql`${items.changedIn} = any(${sql.placeholder('running')}::bigint[])`,
  );
  return selectItems(db, unparsed(shownItem), isChanged).prepare('changed_items');
});

const exactItem = z.compile(itemSchema.strict());

/** Their text goes into answers as it is, so the check that any other answer gets on its way out is made here. */
function checked(listed: ListedItem[]): ListedItem[] {
  for (const { item } of listed) exactItem.parse(item.parse());
  return listed;
}

export const seesPrices = ({ member }: Caller): boolean => can(member, 'inventory');

/** With prices, so not for answers. */
export async function findItems({ db }: Tenant, where?: SQL): Promise<Item[]> {
  const rows = await selectItems(db, shownItem, where).execute({ withPrices: true });
  return rows.map(({ item }) => item);
}

export async function readItem(caller: Caller, id: string): Promise<Item> {
  return found(await selectItem(caller.db).execute({ id, withPrices: seesPrices(caller) })).item;
}

export function readAllItems(caller: Caller): Promise<ListedItem[]> {
  return selectAll(caller.db)
    .execute({ withPrices: seesPrices(caller) })
    .then(checked);
}

/** With `until`, an item that has changed again since then is left for the next time. */
export function readChangedItems(caller: Caller, since: Cursor, until?: Cursor): Promise<ListedItem[]> {
  const end = until?.firstUnseen ?? Number.MAX_SAFE_INTEGER;
  return selectChanged(caller.db)
    .execute({ ...since, end, withPrices: seesPrices(caller) })
    .then(checked);
}

export async function countLowItems({ db }: Tenant): Promise<number> {
  return db.$count(items, sql`${items.low}`);
}
