import type { Query, QueryClient } from '@tanstack/react-query';

const GATHER_MS = 80;

export interface Refresher {
  refresh(isAffected: (query: Query) => boolean): void;
  stop(): void;
}

/**
 * Gathers a burst of changes into one read per query. A read that is under way may predate the change, so another
 * follows it. Cancelling it instead would let a busy business starve a slow phone.
 */
export function createRefresher(queries: QueryClient): Refresher {
  const due = new Set<Query>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function flush(): void {
    timer = undefined;
    const idle = new Set([...due].filter((query) => query.state.fetchStatus === 'idle'));
    idle.forEach((query) => due.delete(query));
    void queries.invalidateQueries({ predicate: (query) => idle.has(query) });
  }

  function flushSoon(): void {
    timer ??= setTimeout(flush, GATHER_MS);
  }

  queries.getQueryCache().subscribe(({ type, query }) => {
    if (type === 'removed') due.delete(query as Query);
    else if (due.has(query as Query) && query.state.fetchStatus === 'idle') flushSoon();
  });

  return {
    refresh(isAffected) {
      queries
        .getQueryCache()
        .findAll({ predicate: isAffected })
        .forEach((query) => due.add(query));
      flushSoon();
    },
    stop() {
      clearTimeout(timer);
      timer = undefined;
    },
  };
}
