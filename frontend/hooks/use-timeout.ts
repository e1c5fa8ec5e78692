import { useEffect, useEffectEvent } from 'react';

/** Calls back after the delay, unless that is null. A change of `restartOn` starts the wait again. */
export function useTimeout(onElapsed: () => void, delayMs: number | null, restartOn?: unknown): void {
  const elapse = useEffectEvent(onElapsed);
  useEffect(() => {
    if (delayMs === null) return;
    const timer = setTimeout(() => elapse(), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs, restartOn]);
}
