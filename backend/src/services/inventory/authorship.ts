import { eq } from 'drizzle-orm';
import { areas, items } from '../../data/tables/items';
import { countedParts, movements, stocktakes } from '../../data/tables/movements';
import { announce } from '../announcements';
import type { Tenant } from '../scope';

/** The stock history stays when an account is deleted, and no longer says who made it. */
export async function dropStockAuthorship(tenant: Tenant, memberId: string): Promise<void> {
  for (const table of [movements, countedParts, stocktakes]) {
    await tenant.db.update(table).set({ memberId: null }).where(eq(table.memberId, memberId));
  }
  for (const table of [items, areas]) {
    await tenant.db.update(table).set({ editedBy: null }).where(eq(table.editedBy, memberId));
  }
  announce(tenant, 'inventory.changed', null);
}
