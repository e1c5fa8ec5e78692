import { byName } from '@shift/domain/i18n/search';
import type { ListedItem } from '@shift/domain/stock-files/listed-item';
import { sql } from 'drizzle-orm';
import { items, placements } from '../../data/tables/items';
import { listAreas } from '../inventory/areas';
import { found } from '../refusal';
import type { Caller } from '../scope';
import { listSuppliers } from '../shopping/suppliers';

export interface Named {
  id: string;
  name: string;
}

export interface Catalogue {
  /** By name, archived ones included. */
  items: ListedItem[];
  suppliers: Named[];
  areas: Named[];
}

type StoredItem = Omit<ListedItem, 'supplier' | 'areas'> & { supplierId: string | null };

// As two JSON values, because the embedded database hands over thousands of rows several times slower.
const everything = sql`
  select
    (select coalesce(json_agg(item), '[]') from (
      select id, name, quantity, unit, barcode, archived, supplier_id as "supplierId",
        min_quantity as "minQuantity", target_quantity as "targetQuantity",
        pack_size as "packSize", pack_unit as "packUnit", pack_price_cents as "packPriceCents"
      from ${items}) as item) as stored,
    (select coalesce(json_object_agg(item_id, area_ids), '{}') from (
      select item_id, array_agg(area_id) as area_ids from ${placements} group by item_id) as placed) as places`;

export async function readCatalogue(caller: Caller): Promise<Catalogue> {
  const suppliers = await listSuppliers(caller);
  const areas = await listAreas(caller);
  const { rows } = await caller.db.execute<{ stored: StoredItem[]; places: Record<string, string[]> }>(
    everything,
  );
  const { stored, places } = found(rows);
  const supplierNames = new Map(suppliers.map(({ id, name }) => [id, name]));
  const listed = stored.map((item) =>
    Object.assign(item, {
      supplier: supplierNames.get(item.supplierId ?? '') ?? null,
      areas: areas.filter(({ id }) => places[item.id]?.includes(id)).map(({ name }) => name),
    }),
  );
  return { items: listed.sort(byName(caller.user.language)), suppliers, areas };
}
