import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { toApiError, type ApiError } from '@/services/api/api-error';
import type { Resource } from '@/services/cache/resource';
import { viewOf } from '@/services/cache/snapshot';
import { client } from '@/services/client';
import { viewerOf } from '@/services/session/session-state';
import { useSession } from './session';
import { useStoreInTransition } from './use-store-in-transition';

const GONE_STATUSES = [403, 404];

export interface ResourceState<Data> {
  /** The server's last answer with the queued edits applied. Undefined until there is one. */
  data: Data | undefined;
  /** Set only when there is nothing to show instead. */
  error: ApiError | null;
  isLoading: boolean;
  refetch(): Promise<void>;
}

export interface ResourceOptions {
  enabled?: boolean;
}

export function useResource<Data>(
  resource: Resource<void, Data>,
  input?: undefined,
  options?: ResourceOptions,
): ResourceState<Data>;
export function useResource<Key, Data>(
  resource: Resource<Key, Data>,
  input: NoInfer<Key>,
  options?: ResourceOptions,
): ResourceState<Data>;
export function useResource<Key, Data>(
  resource: Resource<Key, Data>,
  input: Key,
  { enabled = true }: ResourceOptions = {},
): ResourceState<Data> {
  const session = useSession();
  const { cache, outbox } = client;
  const query = useQuery({ ...cache.queryOf(viewerOf(session), resource, input), enabled }, cache.queries);
  const failure = query.error && toApiError(query.error);
  const snapshot = failure && GONE_STATUSES.includes(failure.status) ? undefined : query.data;

  const data = useStoreInTransition(outbox.state, ({ edits }) =>
    snapshot && session.status === 'member'
      ? viewOf(resource, input, snapshot, edits, session.me)
      : snapshot?.data,
  );

  const refetchQuery = query.refetch;
  const refetch = useCallback(async () => {
    client.reconnect();
    await refetchQuery();
  }, [refetchQuery]);

  return { data, error: snapshot ? null : failure, isLoading: enabled && !snapshot && !failure, refetch };
}
