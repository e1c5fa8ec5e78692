import {
  SOCKET_CLOSE,
  type ClientMessage,
  type LiveEvent,
  type ServerMessage,
} from '@shift/domain/live-events';
import { backoffMs } from '../backoff';
import type { Device, Socket } from '../device/device';
import type { AuthorisedSend } from '../session/authorised-send';

const QUIET_MS = 20_000;
const ANSWER_WAIT_MS = 8000;
/** Short, because someone who has just come back to the app is looking at it. */
const WAKE_ANSWER_WAIT_MS = 2000;

export interface LiveListeners {
  onEvent(event: LiveEvent): void;
  /** Events may have been missed up to now. */
  onCatchUp(): void;
  onLost(): void;
}

export interface LiveSocket {
  start(): void;
  stop(): void;
  /** Finds out at once whether the socket still works, and replaces it if not. */
  check(): void;
}

export function createLiveSocket(device: Device, auth: AuthorisedSend, listeners: LiveListeners): LiveSocket {
  const url = `${device.serverUrl.replace(/^http/, 'ws')}/api/ws`;
  let phase: 'stopped' | 'waiting' | 'connecting' | 'ready' = 'stopped';
  let socket: Socket | undefined;
  /** Counts connections, so that a late word from an earlier one is ignored. */
  let generation = 0;
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const say = (message: ClientMessage): void => socket?.send(JSON.stringify(message));

  function after(delayMs: number, action: () => void): void {
    clearTimeout(timer);
    timer = setTimeout(action, delayMs);
  }

  function drop(next: typeof phase): void {
    generation += 1;
    phase = next;
    clearTimeout(timer);
    socket?.close();
    socket = undefined;
  }

  function reconnectLater(): void {
    drop('waiting');
    failures += 1;
    after(backoffMs(failures), connect);
    listeners.onLost();
  }

  function ping(waitMs: number): void {
    say({ type: 'ping' });
    after(waitMs, connect);
  }

  function hear(message: ServerMessage): void {
    phase = 'ready';
    failures = 0;
    after(QUIET_MS, () => ping(ANSWER_WAIT_MS));
    if (message.type === 'ready' || message.type === 'resync') listeners.onCatchUp();
    else if (message.type !== 'pong') listeners.onEvent(message);
  }

  function connect(): void {
    drop('connecting');
    const mine = generation;
    const ifCurrent =
      <Value>(action: (value: Value) => void) =>
      (value: Value) => {
        if (generation === mine) action(value);
      };
    const open = (token: string): void => {
      socket = device.openSocket(url, {
        onOpen: ifCurrent<void>(() => say({ type: 'auth', token })),
        onMessage: ifCurrent((text) => hear(JSON.parse(text) as ServerMessage)),
        onClose: ifCurrent((code) => {
          reconnectLater();
          if (code === SOCKET_CLOSE.notSignedIn) auth.renew(token).catch(() => undefined);
        }),
      });
    };
    after(ANSWER_WAIT_MS, reconnectLater);
    auth.accessToken().then(ifCurrent(open)).catch(ifCurrent(reconnectLater));
  }

  return {
    start() {
      failures = 0;
      connect();
    },
    stop: () => drop('stopped'),
    check() {
      if (phase === 'ready') ping(WAKE_ANSWER_WAIT_MS);
      else if (phase === 'connecting') after(WAKE_ANSWER_WAIT_MS, connect);
      else if (phase === 'waiting') connect();
    },
  };
}
