import type { LineRef, ShoppingLine } from '../api/shopping';
import { add } from '../inventory/quantity';
import { suggestedAmount, type Reorderable } from '../inventory/reorder';

type Ref = Pick<LineRef, 'id'> & Partial<LineRef>;

/** An item has one line at most, so the item names it; a note goes by its id. */
export function lineKey({ id, itemId }: Ref): string {
  return itemId ?? id;
}

/** Those of the lines that the list lacks, each once. */
export function unlisted<Line extends Ref>(list: readonly Ref[], lines: readonly Line[]): Line[] {
  const taken = new Set(list.map(lineKey));
  return lines.filter((line) => !taken.has(lineKey(line)) && taken.add(lineKey(line)));
}

export function withLines(list: ShoppingLine[], lines: readonly ShoppingLine[]): ShoppingLine[] {
  return [...list, ...unlisted(list, lines)];
}

export function withoutLines(list: ShoppingLine[], refs: readonly Ref[]): ShoppingLine[] {
  return unlisted(refs, list);
}

/** Like `withLines`, but an item that is listed already gets the amount on top and loses its tick. */
export function withAmounts(list: ShoppingLine[], lines: readonly ShoppingLine[]): ShoppingLine[] {
  const extras = new Map(lines.map((line) => [lineKey(line), line]));
  const raised = list.map((line) => {
    const extra = extras.get(lineKey(line));
    if (!extra || extra.id === line.id) return line;
    return { ...line, amount: add(line.amount, extra.amount), ticked: false, tickedAt: null };
  });
  return withLines(raised, lines);
}

/** What "add all low" adds. An item whose order will cover it needs nothing. */
export function lowItemsToList(
  items: readonly (Reorderable & { id: string; low: boolean; onShoppingList: boolean })[],
): { itemId: string; amount: number }[] {
  return items
    .filter((item) => item.low && !item.onShoppingList)
    .map((item) => ({ itemId: item.id, amount: suggestedAmount(item) }))
    .filter(({ amount }) => amount > 0);
}
