import type { ItemValues } from '../api/stock-files';

/** An item as a file shows it, with names in place of ids. */
export type ListedItem = Required<ItemValues> & { id: string; archived: boolean };
