import { useEffect, useRef } from 'react';

/** Calls back after the delay, unless that is null. A change of `restartOn` starts the wait again. */
export function useTimeout(onElapsed: () => void, delayMs: number | null, restartOn?: unknown): void {
  const latest = useRef(onElapsed);
  useEffect(() => {
    latest.current = onElapsed;
  });
  useEffect(() => {
    if (delayMs === null) return;
    const timer = setTimeout(() => latest.current(), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs, restartOn]);
}
