import { localDate, MINUTE_MS, toInstant, type Instant, type LocalDate } from '@shift/domain/calendar';
import { useSyncExternalStore } from 'react';
import { serverNow } from '@/services/client';
import { useMe } from './session';

const GLANCE_MS = 500;
const watchers = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

/** One timer for all. A component renders again only when the value that it asked for has changed. */
function watchClock(onGlance: () => void): () => void {
  if (watchers.size === 0) timer = setInterval(() => watchers.forEach((watcher) => watcher()), GLANCE_MS);
  watchers.add(onGlance);
  return () => {
    watchers.delete(onGlance);
    if (watchers.size === 0) clearInterval(timer);
  };
}

/** The server's time, cut to the step. */
export function useNow(stepMs: number = MINUTE_MS): Instant {
  return useSyncExternalStore(watchClock, () =>
    toInstant(Math.floor(Date.parse(serverNow()) / stepMs) * stepMs),
  );
}

export function useToday(): LocalDate {
  const { timezone } = useMe().business;
  return useSyncExternalStore(watchClock, () => localDate(serverNow(), timezone));
}
