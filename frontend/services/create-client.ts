import { HEADERS } from '@shift/domain/headers';
import type { LiveEventType } from '@shift/domain/live-events';
import type { StoreApi } from 'zustand/vanilla';
import { createHttp } from './api/http';
import { createServerClock, type ServerClock } from './api/server-clock';
import { createTypedCalls, type TypedCalls } from './api/typed-calls';
import { createCache, type Cache } from './cache/cache';
import type { Device, Unsubscribe } from './device/device';
import { createConnection, isOnline, type ConnectionState } from './live/connection';
import { createLiveSocket } from './live/live-socket';
import { createEditing, type Editing } from './outbox/editing';
import { createOutbox, type Outbox } from './outbox/outbox';
import { createAuthorisedSend } from './session/authorised-send';
import { createCredentials, isCredentialKey } from './session/credentials';
import { createSessionActions, type SessionActions } from './session/session-actions';
import { userIdOf, viewerOf, type Session } from './session/session-state';
import { throttled } from './throttled';

/** While one call keeps failing and others get through, every answer looks like the end of an outage. */
const CATCH_UP_GAP_MS = 5000;

export interface Client extends TypedCalls, SessionActions, Editing {
  session: StoreApi<Session>;
  connection: StoreApi<ConnectionState>;
  outbox: Outbox;
  cache: Cache;
  clock: ServerClock;
  /** Tries the server again without waiting for the next scheduled attempt. */
  reconnect(): void;
  /** Reads who is signed in, without the server. */
  restoreSession(): Promise<void>;
  /** Restores the session and keeps everything in sync, until the returned function is called. */
  start(): Unsubscribe;
}

/** The app's data layer, without React. */
export function createClient(device: Device): Client {
  const connection = createConnection();
  const http = createHttp(device);
  const clock = createServerClock(device, http);
  const credentials = createCredentials(device);
  const auth = createAuthorisedSend(device, http.send, credentials, clock);
  const calls = createTypedCalls(auth.send);
  const outbox = createOutbox(device, auth.send, () => connection.getState().hasNetwork);
  const editing = createEditing(device, outbox, () => isOnline(connection.getState()));
  const cache = createCache(device, calls.api, outbox);
  const actions = createSessionActions(device, calls.api, credentials, outbox.erase);
  const socket = createLiveSocket(device, auth, {
    onEvent: ({ type }) => changed(type),
    onCatchUp: catchUp,
    // Tells a server that is gone from a proxy that blocks sockets. Behind such a proxy, this becomes polling.
    onLost: () => void actions.refreshMe().then(cache.refreshAll, () => undefined),
  });

  function refreshMe(): void {
    actions.refreshMe().catch(() => undefined);
  }

  function changed(type: LiveEventType): void {
    cache.refreshOn(type);
    if (type === 'member.changed' || type === 'business.changed') refreshMe();
  }

  function catchUp(): void {
    outbox.retryNow();
    cache.refreshAll();
    refreshMe();
  }

  function reconnect(): void {
    socket.check();
    outbox.retryNow();
  }

  function follow(session: Session, before: Session): void {
    if (session.status === 'signedOut' && session.reason === 'demoExpired') void outbox.erase();
    outbox.openFor(userIdOf(session));
    cache.openFor(viewerOf(session));
    if (viewerOf(session) === viewerOf(before)) return;
    if (session.status === 'member' || session.status === 'pending') socket.start();
    else socket.stop();
    if (before.status === 'loading') refreshMe();
  }

  http.heard.on((answer) => {
    connection.setState({ serverAnswers: answer !== null });
    answer?.reply
      .header(HEADERS.changed)
      ?.split(',')
      .forEach((type) => changed(type.trim() as LiveEventType));
  });
  outbox.outcomes.on(({ edit }) => cache.refreshAfter(edit));

  async function restoreSession(): Promise<void> {
    await clock.restore().catch(() => undefined);
    await credentials.reload();
  }

  function start(): Unsubscribe {
    const comingBack = throttled(catchUp, CATCH_UP_GAP_MS);
    const stops = [
      comingBack.cancel,
      credentials.session.subscribe(follow),
      connection.subscribe((now, before) => {
        if (now.hasNetwork && !before.hasNetwork) reconnect();
        if (isOnline(now) && !isOnline(before)) comingBack.run();
      }),
      device.onNetworkChange((hasNetwork) => connection.setState({ hasNetwork })),
      device.onForeground(reconnect),
      device.onOtherTabWrite((key) =>
        isCredentialKey(key) ? void credentials.reload() : outbox.otherTabWrote(key),
      ),
    ];
    // The router can remount the app, which stops and starts this with the session already known.
    const known = credentials.session.getState();
    if (known.status !== 'loading') follow(known, { status: 'loading' });
    void restoreSession();
    return () => {
      stops.forEach((stop) => stop());
      socket.stop();
      outbox.close();
      cache.close();
    };
  }

  return {
    ...calls,
    ...actions,
    ...editing,
    session: credentials.session,
    connection,
    outbox,
    cache,
    clock,
    reconnect,
    restoreSession,
    start,
  };
}
