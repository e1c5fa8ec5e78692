/** Lets a list be written with conditions: `[canEdit && edit, print]`. */
export type Optional<Item> = Item | false | null | undefined;

export function present<Item>(items: readonly Optional<Item>[] = []): Item[] {
  return items.filter((item): item is Item => Boolean(item));
}
