import type { ResourceState } from './use-resource';

/** Several queries as one, which has data once all of them have. */
export function together<Data extends object>(queries: {
  [Name in keyof Data]: ResourceState<Data[Name]>;
}): ResourceState<Data> {
  const entries = Object.entries<ResourceState<unknown>>(queries);
  const missing = entries.map(([, query]) => query).filter(({ data }) => data === undefined);
  return {
    data:
      missing.length === 0
        ? (Object.fromEntries(entries.map(([name, { data }]) => [name, data])) as Data)
        : undefined,
    error: missing.find(({ error }) => error)?.error ?? null,
    isLoading: missing.some(({ isLoading }) => isLoading),
    refetch: async () => void (await Promise.all(entries.map(([, query]) => query.refetch()))),
  };
}
