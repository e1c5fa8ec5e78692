import type { Item } from '@shift/domain/api/items';
import { useFocusEffect } from 'expo-router';
import { startTransition, useCallback, useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { itemsById } from '@/hooks/items';

const BETWEEN_TAPS_MS = 3000;

interface SteadyRows {
  /** The state of the item that decides where its row stands. It is a new function whenever rows may have moved. */
  asPlaced(item: Item): Item;
  hold(item: Item): void;
  release(): void;
}

/**
 * A row stays where it is once it is tapped. Otherwise it would jump as it turns low, and the next tap hit another.
 * The other rows stay until the tapping pauses, since a colleague's booking can move them just as well.
 */
export function useSteadyRows(items: Item[]): SteadyRows {
  // Not state, which renders later: a row must be held before any render that has its new quantity.
  const tapped = useRef(new Map<string, Item>());
  const others = useRef<ReadonlyMap<string, Item>>(undefined);
  const pause = useRef<ReturnType<typeof setTimeout>>(undefined);
  const newLookUp = useCallback(
    () => (item: Item) => tapped.current.get(item.id) ?? others.current?.get(item.id) ?? item,
    [],
  );
  const [asPlaced, setAsPlaced] = useState(newLookUp);

  const releaseOthers = useCallback(() => {
    clearTimeout(pause.current);
    others.current = undefined;
    startTransition(() => setAsPlaced(newLookUp));
  }, [newLookUp]);
  const hold = useLatestCallback((item: Item) => {
    tapped.current.set(item.id, asPlaced(item));
    others.current ??= itemsById(items);
    clearTimeout(pause.current);
    pause.current = setTimeout(releaseOthers, BETWEEN_TAPS_MS);
  });
  const release = useCallback(() => {
    if (tapped.current.size === 0) return;
    tapped.current.clear();
    releaseOthers();
  }, [releaseOthers]);
  useFocusEffect(release);
  return { asPlaced, hold, release };
}
