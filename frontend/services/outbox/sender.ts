import { toInstant } from '@shift/domain/calendar';
import { toApiError, toFailure, type ApiError } from '../api/api-error';
import type { Send } from '../api/http';
import { backoffMs } from '../backoff';
import type { Device } from '../device/device';
import type { Edit, Verdict } from './edit';
import type { EditLog } from './edit-log';
import { acknowledge, dateToFollow, forgetOldSaved, nextInLine, remove, withProgress } from './queue-rules';
import { sendEdit } from './send-edit';

/** An edit that keeps crashing the server is set aside, or it would block those behind it for good. */
const MAX_SERVER_FAULTS = 3;

export type Outcome = { edit: Edit; verdict: Verdict } | { edit: Edit; error: ApiError };

interface SenderParts {
  device: Device;
  send: Send;
  log: EditLog;
  hasNetwork(): boolean;
  onOutcome(outcome: Outcome): void;
  onStalledChange(isStalled: boolean): void;
}

export interface Sender {
  /** Sends what is due, unless it is waiting out a failure. */
  poke(): void;
  /** Sends what is due, now that there is reason to expect an answer. */
  retryNow(): void;
  stop(): void;
}

/** Sends the edits one at a time and in order. Of several tabs, one sends. */
export function createSender({
  device,
  send,
  log,
  hasNetwork,
  onOutcome,
  onStalledChange,
}: SenderParts): Sender {
  const stopped = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isRunning = false;
  let isWanted = false;
  let failures = 0;
  let serverFaults = 0;

  function runIn(delayMs: number): void {
    clearTimeout(timer);
    if (!stopped.signal.aborted) timer = setTimeout(() => void run(), delayMs);
  }

  function setFailures(count: number): void {
    failures = count;
    if (count === 0) serverFaults = 0;
    onStalledChange(count > 0);
  }

  /** Stores that the edit is on its way before it leaves, which also closes it to merging and withdrawing. */
  async function claimNext(): Promise<Edit | undefined> {
    const next = nextInLine(await log.latest(), device.now());
    // Also without a network: reads wait for an edit in doubt until an attempt has failed.
    if (next?.edit.progress.state === 'sent') return next.edit;
    if (next?.waitMs) runIn(next.waitMs);
    if (!next || next.waitMs || !hasNetwork()) return undefined;
    const { id } = next.edit;
    const { after } = await log.change((edits) =>
      nextInLine(edits, device.now())?.edit.id === id ? withProgress(edits, id, { state: 'sent' }) : edits,
    );
    return after.find((edit) => edit.id === id && edit.progress.state === 'sent') ?? claimNext();
  }

  async function attempt(edit: Edit): Promise<Outcome> {
    const sending = {
      follows: dateToFollow(await log.latest(), edit),
      deviceTime: toInstant(device.now()),
      signal: stopped.signal,
    };
    try {
      return { edit, verdict: await sendEdit(send, edit, sending) };
    } catch (thrown) {
      const error = toApiError(thrown);
      if (error.isPassing || error.status === 401) throw error;
      if (error.status >= 500 && ++serverFaults < MAX_SERVER_FAULTS) throw error;
      const isDeletedAlready = error.status === 404 && edit.endpoint.startsWith('DELETE ');
      return isDeletedAlready ? { edit, verdict: {} } : { edit, error };
    }
  }

  async function record(outcome: Outcome): Promise<void> {
    const { id, isQuiet } = outcome.edit;
    const now = device.now();
    await log.change((edits) => {
      if ('verdict' in outcome) return forgetOldSaved(acknowledge(edits, id, now, outcome.verdict), now);
      return isQuiet
        ? remove(edits, id)
        : withProgress(edits, id, { state: 'refused', failure: toFailure(outcome.error) });
    });
    onOutcome(outcome);
  }

  async function drain(): Promise<void> {
    for (let edit = await claimNext(); edit && !stopped.signal.aborted; edit = await claimNext()) {
      await record(await attempt(edit));
      setFailures(0);
    }
    setFailures(0);
  }

  async function run(): Promise<void> {
    isWanted = true;
    if (isRunning) return;
    isRunning = true;
    while (isWanted && !stopped.signal.aborted) {
      isWanted = false;
      await device.withLock('outbox-sender', drain).catch(() => {
        setFailures(failures + 1);
        runIn(backoffMs(failures));
      });
    }
    isRunning = false;
  }

  return {
    poke() {
      if (failures === 0) void run();
    },
    retryNow: () => void run(),
    stop() {
      stopped.abort();
      clearTimeout(timer);
    },
  };
}
