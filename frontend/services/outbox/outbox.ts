import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Send } from '../api/http';
import type { Device } from '../device/device';
import { createSignal, type Signal } from '../signal';
import type { Edits } from './edit';
import { createEditLog, type EditLog } from './edit-log';
import { withoutSaved } from './queue-rules';
import { createSender, type Outcome, type Sender } from './sender';

export interface OutboxState {
  edits: Edits;
  /** False just after the start, when no edits does not yet mean that none are stored. */
  isRead: boolean;
  /** The last attempt to send got no verdict. */
  isStalled: boolean;
}

export interface Outbox {
  state: StoreApi<OutboxState>;
  outcomes: Signal<Outcome>;
  /** Turns to that person's edits. Of the person before, only what the server lacks stays stored. */
  openFor(userId: string | null): void;
  close(): void;
  change: EditLog['change'];
  latest: EditLog['latest'];
  erase: EditLog['erase'];
  retryNow(): void;
  otherTabWrote(key: string): void;
}

const EMPTY: OutboxState = { edits: [], isRead: false, isStalled: false };

export function createOutbox(device: Device, send: Send, hasNetwork: () => boolean): Outbox {
  const state = createStore(() => EMPTY);
  const outcomes = createSignal<Outcome>();
  let open: { userId: string; log: EditLog; sender: Sender } | null = null;

  function start(userId: string): NonNullable<typeof open> {
    const show = (part: Partial<OutboxState>): void => {
      if (open?.log === log) state.setState(part);
    };
    const log: EditLog = createEditLog(device, userId, (edits) => show({ edits, isRead: true }));
    const onStalledChange = (isStalled: boolean): void => show({ isStalled });
    return {
      userId,
      log,
      sender: createSender({ device, send, log, hasNetwork, onOutcome: outcomes.emit, onStalledChange }),
    };
  }

  function close(): void {
    open?.sender.stop();
    open = null;
    state.setState(EMPTY);
  }

  return {
    state,
    outcomes,
    openFor(userId) {
      if (userId === (open?.userId ?? null)) return;
      const left = open?.log;
      close();
      left?.change(withoutSaved).catch(() => undefined);
      open = userId ? start(userId) : null;
      open?.sender.poke();
    },
    close,
    async change(change) {
      if (!open) throw new Error('Edits can be queued only while someone is signed in.');
      const { log, sender } = open;
      const changed = await log.change(change);
      sender.poke();
      return changed;
    },
    latest: async () => (await open?.log.latest()) ?? [],
    erase: async () => open?.log.erase(),
    retryNow: () => open?.sender.retryNow(),
    otherTabWrote(key) {
      if (!open?.log.isRevisionKey(key)) return;
      open.log.latest().then(open.sender.poke, () => undefined);
    },
  };
}
