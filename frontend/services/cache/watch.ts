import { QueryObserver } from '@tanstack/react-query';
import type { Client } from '../create-client';
import type { Unsubscribe } from '../device/device';
import { viewerOf } from '../session/session-state';
import type { Resource } from './resource';
import { viewOf } from './snapshot';

/** `useResource` for code outside React: reports each new view, for as long as the same member is signed in. */
export function watch<Key, Data>(
  { session, cache, outbox }: Client,
  resource: Resource<Key, Data>,
  input: Key,
  listener: (data: Data) => void,
): Unsubscribe {
  const viewer = viewerOf(session.getState());
  const observer = new QueryObserver(cache.queries, cache.queryOf(viewer, resource, input));
  let reported: Data | undefined;

  function report(): void {
    const current = session.getState();
    const snapshot = observer.getCurrentResult().data;
    if (!snapshot || current.status !== 'member' || viewerOf(current) !== viewer) return;
    const view = viewOf(resource, input, snapshot, outbox.state.getState().edits, current.me);
    if (view === reported) return;
    reported = view;
    listener(view);
  }

  const stops = [observer.subscribe(report), outbox.state.subscribe(report)];
  report();
  return () => stops.forEach((stop) => stop());
}
