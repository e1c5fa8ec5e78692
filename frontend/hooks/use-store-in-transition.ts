import { useEffect, useReducer } from 'react';
import type { StoreApi } from 'zustand';

/**
 * Like zustand's `useStore`, but a change that is made inside a transition is also rendered in it.
 * `useStore` would render every reader before the tap that made the change is painted.
 */
export function useStoreInTransition<State, Value>(
  store: StoreApi<State>,
  select: (state: State) => Value,
): Value {
  const [, renderAgain] = useReducer((renders: number) => renders + 1, 0);
  const value = select(store.getState());

  useEffect(() => {
    let known = value;
    function follow(): void {
      const latest = select(store.getState());
      if (latest !== known) renderAgain();
      known = latest;
    }
    follow();
    return store.subscribe(follow);
  });
  return value;
}
