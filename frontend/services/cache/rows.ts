import { statedFields } from '@shift/domain/stated-fields';

// What overlays do to lists. Rows that are not touched keep their identity.

interface Row {
  id: string;
}

/** Adds the row unless the list has it already. */
export function withRow<Item extends Row>(rows: Item[], row: Item): Item[] {
  return rows.some(({ id }) => id === row.id) ? rows : [...rows, row];
}

/** Fields that are undefined stay as they are, as they do on the server. */
export function patched<Item extends object>(row: Item, patch: NoInfer<Partial<Item>>): Item {
  return { ...row, ...statedFields(patch) };
}

export function patchRow<Item extends Row>(
  rows: Item[],
  id: string,
  patch: NoInfer<Partial<Item> | ((row: Item) => Item)>,
): Item[] {
  return rows.map((row) => {
    if (row.id !== id) return row;
    return typeof patch === 'function' ? patch(row) : patched(row, patch);
  });
}

export function withoutRow<Item extends Row>(rows: Item[], id: string): Item[] {
  return rows.filter((row) => row.id !== id);
}
