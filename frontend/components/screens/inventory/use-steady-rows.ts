import type { Item } from '@shift/domain/api/items';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

const NONE = new Map<string, Item>();

interface SteadyRows {
  /** The state of the item that decides where its row stands. */
  asPlaced(item: Item): Item;
  hold(item: Item): void;
  release(): void;
}

/** A row stays where it is while it is tapped. Otherwise it would jump as it turns low, and the next tap hit another. */
export function useSteadyRows(): SteadyRows {
  const [held, setHeld] = useState(NONE);
  const release = useCallback(() => setHeld(NONE), []);
  useFocusEffect(release);
  return {
    asPlaced: useCallback((item) => held.get(item.id) ?? item, [held]),
    hold: useCallback(
      (item) => setHeld((before) => (before.has(item.id) ? before : new Map(before).set(item.id, item))),
      [],
    ),
    release,
  };
}
