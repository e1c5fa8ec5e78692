import type { Item } from '@shift/domain/api/items';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

interface SteadyRows {
  /** The state of the item that decides where its row stands. */
  asPlaced(item: Item): Item;
  hold(item: Item): void;
  release(): void;
}

/** A row stays where it is while it is tapped. Otherwise it would jump as it turns low, and the next tap hit another. */
export function useSteadyRows(): SteadyRows {
  const [held, setHeld] = useState(new Map<string, Item>());
  const release = useCallback(() => setHeld((before) => (before.size > 0 ? new Map() : before)), []);
  useFocusEffect(release);
  return {
    asPlaced: useCallback((item) => held.get(item.id) ?? item, [held]),
    // Holding moves no row, so it needs no render. It must count before any render that has the new quantity.
    hold: useCallback((item) => void (held.has(item.id) || held.set(item.id, item)), [held]),
    release,
  };
}
