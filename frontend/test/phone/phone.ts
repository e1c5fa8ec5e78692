import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { environmentManager } from '@tanstack/react-query';
import { expect, onTestFinished } from 'vitest';
import { createClient } from '../../services/create-client';
import { createProcessLocks } from '../../services/device/process-locks';
import { isUnsent } from '../../services/outbox/edit';
import { createSignal } from '../../services/signal';
import { cacheDiskOver, storageOver } from './disks';
import { createNetwork, hangs } from './network';

// Without a window, React Query would take Node for a server and set no timers.
environmentManager.setIsServer(() => false);

/** What one run of the app sees of the phone. After `kill`, nothing that it began goes on, and its locks are free. */
function createRun(phone) {
  let isAlive = true;
  let releaseLocks;
  const killed = new Promise((resolve) => (releaseLocks = resolve));
  const unlessKilled = (promise) => promise.finally(() => isAlive || hangs());
  const guard =
    (work) =>
    (...args) =>
      unlessKilled(unlessKilled(nextTurn()).then(() => work(...args)));

  const storage = storageOver(phone.disk, guard, (key) => phone.writes.emit({ key, by: storage }));
  const device = {
    serverUrl: phone.serverUrl,
    transport: guard(phone.network.transport),
    openSocket: phone.network.openSocket,
    storage,
    secrets: { ...storage },
    cacheDisk: cacheDiskOver(phone.answers, guard, phone.now),
    withLock: (name, work) =>
      unlessKilled(phone.locks(name, async () => isAlive && Promise.race([work(), killed]))),
    now: phone.now,
    newId: randomUUID,
    onOtherTabWrite: (listener) => phone.writes.on(({ key, by }) => by !== storage && listener(key)),
    onNetworkChange: phone.network.onChange,
    onForeground: phone.foreground.on,
  };
  function kill() {
    isAlive = false;
    releaseLocks();
  }
  return { device, kill };
}

/** A phone whose clock is `skewMs` off the server's. Apps that are open at the same time are like browser tabs. */
export function createPhone(world, { skewMs = 0 } = {}) {
  const phone = {
    serverUrl: world.url,
    network: createNetwork(),
    /** `room` counts the characters that still fit. */
    disk: { entries: new Map(), room: Infinity },
    answers: new Map(),
    locks: createProcessLocks(),
    writes: createSignal(),
    foreground: createSignal(),
    now: () => Date.parse(world.clock.now()) + skewMs,

    /** Starts the app's real data layer, which `clientOn` makes for a device. */
    async open(clientOn = createClient) {
      const run = createRun(phone);
      const client = await clientOn(run.device);
      const stop = client.start();
      const edits = () => client.outbox.state.getState().edits;
      const app = {
        ...client,
        device: run.device,
        edits,
        told: [],
        status: () => client.session.getState().status,
        signInAs: async ({ email, password }) =>
          client.signIn(await client.api('POST /auth/login', { body: { email, password } })),
        async synced() {
          await client.outbox.latest();
          await expect.poll(() => edits().filter(isUnsent).length, { timeout: 100_000 }).toBe(0);
          await client.outbox.latest();
        },
        kill() {
          run.kill();
          stop();
        },
      };
      client.notices.on((notice) => app.told.push(notice));
      onTestFinished(app.kill);
      await expect.poll(app.status, { interval: 2 }).not.toBe('loading');
      return app;
    },

    /** The signal is back, and the person looks at the app. */
    recover() {
      phone.network.mend();
      phone.foreground.emit();
    },

    /** All that someone with the phone in hand could read. */
    contents: () => JSON.stringify([...phone.disk.entries, ...phone.answers]),
  };
  return phone;
}
