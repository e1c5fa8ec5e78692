import { STOCK_LIMITS } from '@shift/domain/inventory/limits';
import { businesses } from '../../data/tables/businesses';
import { areas, items } from '../../data/tables/items';
import { Refusal } from '../refusal';
import type { Tenant } from '../scope';

const TABLES = { items, areas };

/** Refuses what would pass a limit. The lock keeps two callers from both taking the last place. */
export async function requireRoom(
  { db, business }: Tenant,
  kind: keyof typeof TABLES,
  more: number,
): Promise<void> {
  const limit = kind === 'items' && business.isDemo ? STOCK_LIMITS.demoItems : STOCK_LIMITS[kind];
  await db.select({ id: businesses.id }).from(businesses).for('no key update');
  if ((await db.$count(TABLES[kind])) + more > limit) {
    const code = kind === 'items' ? 'too_many_items' : 'too_many_areas';
    throw new Refusal(422, code, `A business can have up to ${limit} ${kind}.`, { limit });
  }
}
