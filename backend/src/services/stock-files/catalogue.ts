import { byName } from '@shift/domain/inventory/search';
import { listedItems, type ListedItem, type Named } from '@shift/domain/stock-files/listed-item';
import { listAreas } from '../inventory/areas';
import { findItems } from '../inventory/item-views';
import type { Caller } from '../scope';
import { listSuppliers } from '../shopping/suppliers';

export interface Catalogue {
  /** By name, archived ones included. */
  items: ListedItem[];
  suppliers: Named[];
  areas: Named[];
}

export async function readCatalogue(caller: Caller): Promise<Catalogue> {
  const suppliers = await listSuppliers(caller);
  const areas = await listAreas(caller);
  const items = listedItems(await findItems(caller), suppliers, areas);
  return { items: items.sort(byName(caller.user.language)), suppliers, areas };
}
