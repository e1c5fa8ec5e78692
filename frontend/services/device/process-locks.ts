import type { WithLock } from './device';

/** Locks that hold within one running app. */
export function createProcessLocks(): WithLock {
  const lastInLine = new Map<string, Promise<unknown>>();
  return (name, work) => {
    const turn = (lastInLine.get(name) ?? Promise.resolve()).then(work);
    lastInLine.set(
      name,
      turn.catch(() => undefined),
    );
    return turn;
  };
}
