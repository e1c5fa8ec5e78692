import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';

/** Calls back after the delay, unless that is null. A change of `restartOn` starts the wait again. */
export function useTimeout(onElapsed: () => void, delayMs: number | null, restartOn?: unknown): void {
  const latest = useLatestCallback(onElapsed);
  useEffect(() => {
    if (delayMs === null) return;
    const timer = setTimeout(latest, delayMs);
    return () => clearTimeout(timer);
  }, [latest, delayMs, restartOn]);
}
