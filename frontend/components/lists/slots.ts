import type { VirtualCell } from './virtual-cells';

/** For each drawn cell's key, the React key of the element that shows it. */
export type Slots = ReadonlyMap<string, string>;

/**
 * A cell that stays keeps its element, and with it the focus. A new one takes over an element that is free,
 * because changing one costs less than making one. Gives `held` itself if no cell is new.
 */
export function assignSlots(cells: readonly VirtualCell[], held: Slots): Slots {
  if (cells.every(({ key }) => held.has(key))) return held;

  const taken = new Set(cells.map(({ key }) => held.get(key)));
  function takeFree(type: string): string {
    let number = 0;
    while (taken.has(`${type} ${number}`)) number += 1;
    taken.add(`${type} ${number}`);
    return `${type} ${number}`;
  }
  return new Map(cells.map(({ key, type }) => [key, held.get(key) ?? takeFree(type)]));
}
