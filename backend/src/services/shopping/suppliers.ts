import { randomUUID } from 'node:crypto';
import type { BodyOf } from '@shift/domain/api/catalogue';
import type { Supplier, SupplierFields } from '@shift/domain/api/orders';
import { SHOPPING_LIMITS } from '@shift/domain/shopping/limits';
import { eq } from 'drizzle-orm';
import { items } from '../../data/tables/items';
import { orders } from '../../data/tables/orders';
import { shoppingLines } from '../../data/tables/shopping';
import { suppliers, type SupplierRow } from '../../data/tables/suppliers';
import { announce } from '../announcements';
import { markItemsChanged } from '../inventory/item-store';
import { editStamp, editWins } from '../last-write';
import { found, Refusal } from '../refusal';
import type { Caller, Tenant } from '../scope';
import { announceList, lockShopping } from './lines';
import { listOrders } from './orders';

type NewSupplier = BodyOf<'POST /suppliers'>;

function announceSupplier(tenant: Tenant, id: string): void {
  announce(tenant, 'supplier.changed', id, { permission: 'inventory' });
}

async function lockSupplier(tenant: Tenant, id: string): Promise<SupplierRow> {
  await lockShopping(tenant);
  return found(await tenant.db.select().from(suppliers).where(eq(suppliers.id, id)).for('update'));
}

/** Items carry their supplier's delivery days. */
async function markItemsOf(tenant: Tenant, supplierId: string): Promise<void> {
  const supplied = await tenant.db
    .select({ id: items.id })
    .from(items)
    .where(eq(items.supplierId, supplierId));
  await markItemsChanged(
    tenant,
    supplied.map(({ id }) => id),
  );
}

export async function listSuppliers({ db }: Tenant): Promise<Supplier[]> {
  return db.select().from(suppliers).orderBy(suppliers.name, suppliers.id);
}

export async function createSuppliers(caller: Caller, newSuppliers: NewSupplier[]): Promise<Supplier[]> {
  if (newSuppliers.length === 0) return [];
  await lockShopping(caller);
  const limit = SHOPPING_LIMITS.suppliers;
  if ((await caller.db.$count(suppliers)) + newSuppliers.length > limit) {
    throw new Refusal(422, 'too_many_suppliers', `A business can have up to ${limit} suppliers.`, { limit });
  }
  const defaults = { contact: '', customerNumber: '', deliveryDays: [], language: caller.user.language };
  const rows = newSuppliers.map(({ id = randomUUID(), ...fields }) => ({
    ...defaults,
    ...fields,
    ...editStamp(caller),
    id,
  }));
  for (const { id } of rows) announceSupplier(caller, id);
  return caller.db.insert(suppliers).values(rows).returning();
}

export async function createSupplier(caller: Caller, supplier: NewSupplier): Promise<Supplier> {
  return found(await createSuppliers(caller, [supplier]));
}

export async function changeSupplier(
  caller: Caller,
  id: string,
  fields: Partial<SupplierFields>,
): Promise<Supplier> {
  const supplier = await lockSupplier(caller, id);
  if (!editWins(caller, supplier)) return supplier;
  if (fields.deliveryDays) await markItemsOf(caller, id);
  announceSupplier(caller, id);
  const changes = { ...fields, ...editStamp(caller, supplier) };
  return found(await caller.db.update(suppliers).set(changes).where(eq(suppliers.id, id)).returning());
}

export async function removeSupplier(caller: Caller, id: string): Promise<void> {
  await lockSupplier(caller, id);
  if ((await listOrders(caller)).some((order) => order.supplierId === id)) {
    throw new Refusal(
      409,
      'supplier_has_orders',
      'Receive or cancel the open orders of this supplier first.',
    );
  }
  await markItemsOf(caller, id);
  for (const table of [items, shoppingLines, orders]) {
    await caller.db.update(table).set({ supplierId: null }).where(eq(table.supplierId, id));
  }
  await caller.db.delete(suppliers).where(eq(suppliers.id, id));
  announceSupplier(caller, id);
  announceList(caller);
}
