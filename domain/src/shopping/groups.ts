import type { Item } from '../api/items';
import type { Supplier } from '../api/orders';
import type { ShoppingLine } from '../api/shopping';
import { groupBy } from '../group-by';
import { byName } from '../i18n/search';
import { valueCents } from '../inventory/quantity';
import type { Language } from '../languages';
import { sumBy } from '../sum-by';

/** A line of the list or of an order, with its item. A note has none. */
export type Described<Line> = Line & { name: string; item: Item | undefined };

export function describeLines<Line extends Pick<ShoppingLine, 'itemId' | 'text'>>(
  lines: readonly Line[],
  items: ReadonlyMap<string, Item>,
  language: Language,
): Described<Line>[] {
  return lines
    .map((line) => {
      const item = items.get(line.itemId ?? '');
      return { ...line, item, name: item?.name ?? line.text ?? '' };
    })
    .sort(byName(language));
}

export interface SupplierGroup {
  supplier: Supplier | undefined;
  lines: Described<ShoppingLine>[];
}

/** By the supplier's name, with the lines that have none at the end. */
export function groupBySupplier(
  lines: readonly Described<ShoppingLine>[],
  suppliers: readonly Supplier[],
  language: Language,
): SupplierGroup[] {
  const byId = new Map(suppliers.map((supplier) => [supplier.id, supplier]));
  const groups = groupBy(lines, (line) => byId.get(line.supplierId ?? line.item?.supplierId ?? ''));
  return [...[...suppliers].sort(byName(language)), undefined]
    .map((supplier) => ({ supplier, lines: groups.get(supplier) ?? [] }))
    .filter((group) => group.lines.length > 0);
}

/** What the priced lines come to. */
export function estimatedCents(lines: readonly Described<{ amount: number }>[]): number {
  return sumBy(lines, ({ item, amount }) => item && valueCents(amount, item));
}
