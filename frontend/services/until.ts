import type { StoreApi } from 'zustand/vanilla';

/** Resolves once the store's state passes the test, or the time is up. */
export function until<State>(
  store: StoreApi<State>,
  test: (state: State) => boolean,
  timeoutMs: number,
): Promise<void> {
  return new Promise((resolve) => {
    if (test(store.getState())) return resolve();
    const finish = (): void => {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    };
    const timer = setTimeout(finish, timeoutMs);
    const unsubscribe = store.subscribe((state) => test(state) && finish());
  });
}
