/** An item without a figure adds nothing. For stock quantities, which must not drift, see `inventory/quantity`. */
export function sumBy<Item>(
  items: readonly Item[],
  figureOf: (item: Item) => number | null | undefined,
): number {
  return items.reduce((total, item) => total + (figureOf(item) ?? 0), 0);
}
