import type { Item } from '@shift/domain/api/items';
import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

interface SteadyRows {
  /** The state of the item that decides where its row stands. It is a new function whenever rows may have moved. */
  asPlaced(item: Item): Item;
  hold(item: Item): void;
  release(): void;
}

/** A row stays where it is while it is tapped. Otherwise it would jump as it turns low, and the next tap hit another. */
export function useSteadyRows(): SteadyRows {
  // Not state, which renders later: a row must be held before any render that has its new quantity.
  const held = useRef(new Map<string, Item>());
  const newLookUp = useCallback(() => (item: Item) => held.current.get(item.id) ?? item, []);
  const [asPlaced, setAsPlaced] = useState(newLookUp);

  const hold = useCallback((item: Item) => {
    if (!held.current.has(item.id)) held.current.set(item.id, item);
  }, []);
  const release = useCallback(() => {
    if (held.current.size === 0) return;
    held.current.clear();
    setAsPlaced(newLookUp);
  }, [newLookUp]);
  useFocusEffect(release);
  return { asPlaced, hold, release };
}
