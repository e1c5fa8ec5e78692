import { MINUTE_MS } from '@shift/domain/calendar';
import type { LiveEventType } from '@shift/domain/live-events';
import { hashKey, QueryClient, type Query, type QueryObserverOptions } from '@tanstack/react-query';
import type { ApiError } from '../api/api-error';
import type { Api } from '../api/typed-calls';
import type { Device } from '../device/device';
import type { Edit } from '../outbox/edit';
import type { Outbox } from '../outbox/outbox';
import { readConsistently } from './consistent-read';
import { createRefresher } from './refresher';
import type { Resource } from './resource';
import { createSavedAnswers } from './saved-answers';
import { concerns, type Snapshot } from './snapshot';

const RETRY_FAILED_MS = 10_000;

type QueryKey = [viewer: string, name: string, input: unknown];

export interface Cache {
  queries: QueryClient;
  /** Drops all that was cached for anyone else, or with other rights. */
  openFor(viewer: string): void;
  queryOf<Key, Data>(
    viewer: string,
    resource: Resource<Key, Data>,
    input: Key,
  ): QueryObserverOptions<Snapshot<Data>, ApiError>;
  /** Reads a saved answer before any screen asks for it. */
  restore<Data>(resource: Resource<void, Data>): Promise<void>;
  /** The same for all that were used lately, so that their pages open with their content. */
  restoreRecent(): Promise<void>;
  refreshOn(type: LiveEventType): void;
  refreshAfter(edit: Edit): void;
  refreshAll(): void;
  close(): void;
}

const resourceOf = (query: Query): Resource<unknown, unknown> | undefined =>
  query.meta?.resource as Resource<unknown, unknown> | undefined;

const keyOf = (viewer: string, name: string, input?: unknown): QueryKey => [viewer, name, input ?? null];

export function createCache(device: Device, api: Api, outbox: Outbox): Cache {
  const queries = new QueryClient({
    defaultOptions: {
      // Events keep answers fresh, and a read must also run offline, to restore its saved answer.
      queries: { networkMode: 'always', retry: false, staleTime: 5 * MINUTE_MS, gcTime: 30 * MINUTE_MS },
    },
  });
  const saved = createSavedAnswers(device);
  const refresher = createRefresher(queries);
  let openViewer: string | undefined;

  const isWanted = ([viewer]: QueryKey): boolean => viewer === openViewer;

  async function restore(queryKey: QueryKey): Promise<void> {
    if (queries.getQueryData(queryKey)) return;
    // Without the queue, the answer would show for a moment as if nothing had been edited.
    const [restored] = await Promise.all([saved.read(hashKey(queryKey)), outbox.latest()]);
    if (restored && isWanted(queryKey) && !queries.getQueryData(queryKey))
      queries.setQueryData(queryKey, restored, { updatedAt: 1 });
  }

  async function fetchSnapshot<Key, Data>(
    queryKey: QueryKey,
    resource: Resource<Key, Data>,
    input: Key,
  ): Promise<Snapshot<Data>> {
    const cached = (): Snapshot<Data> | undefined => queries.getQueryData(queryKey);
    await restore(queryKey);
    const snapshot = await readConsistently(
      outbox,
      (edit) => concerns(resource, edit),
      () => resource.read({ api, input, previous: cached()?.data }),
    );
    if (isWanted(queryKey)) saved.write(hashKey(queryKey), snapshot);
    return snapshot;
  }

  return {
    queries,
    openFor(viewer) {
      if (viewer === openViewer) return;
      openViewer = viewer;
      saved.openFor(viewer);
      queries.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== viewer });
    },
    queryOf(viewer, resource, input) {
      const queryKey = keyOf(viewer, resource.name, input);
      return {
        queryKey,
        queryFn: () => fetchSnapshot(queryKey, resource, input),
        meta: { resource },
        refetchInterval: ({ state }) =>
          resource.refreshEveryMs ?? (state.error?.isPassing ? RETRY_FAILED_MS : false),
      };
    },
    restore: ({ name }) => restore(keyOf(openViewer ?? '', name)),
    async restoreRecent() {
      for (const key of await saved.recentKeys()) await restore(JSON.parse(key) as QueryKey);
    },
    refreshOn: (type) => refresher.refresh((query) => resourceOf(query)?.refreshOn.includes(type) ?? false),
    refreshAfter: (edit) =>
      refresher.refresh((query) => resourceOf(query)?.overlays?.[edit.endpoint] !== undefined),
    refreshAll: () => refresher.refresh(() => true),
    close() {
      openViewer = undefined;
      saved.close();
      refresher.stop();
      queries.clear();
    },
  };
}
