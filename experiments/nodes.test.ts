import { expect, onTestFinished, test } from 'vitest';
import { openServer } from '../backend/src/cli/open-server';
import { runDueJobs } from '../backend/src/jobs/runner';
import { readSettings } from '../backend/src/settings';
import { prepareRush } from './support/rush';
import { createPostgresSite } from './support/site';

/** Both start at once on an empty database, so a migration that ran twice would fail every test. */
async function twoNodes() {
  const site = await createPostgresSite({ JWT_SECRET: 'the same on every node' });
  return Promise.all([site.serve(), site.serve()]);
}

async function countCodes(nodes, calls, attempt) {
  const answers = await Promise.all(Array.from({ length: calls }, (_, call) => attempt(nodes[call % 2])));
  return answers.reduce(
    (counts, { error }) => ({ ...counts, [error.code]: (counts[error.code] ?? 0) + 1 }),
    {},
  );
}

test('an edit and a sign-out on one node reach a socket on the other', async () => {
  const [one, other] = await twoNodes();
  const owner = await one.firstBusiness();
  const { events, closed } = await other.as(owner).listen();

  const { id } = await owner.call('POST /inventory/items', { body: { name: 'Butter' } });
  await expect.poll(() => events).toContainEqual({ type: 'inventory.changed', id });
  await owner.call('POST /auth/logout');
  expect(await closed).toBe(4401);
});

test("a node's kept list has the other node's movements at once", async () => {
  const [one, other] = await twoNodes();
  const owner = await one.firstBusiness();
  const { id: itemId } = await owner.call('POST /inventory/items', {
    body: { name: 'Butter', quantity: 200 },
  });

  async function useAndLook() {
    for (let use = 0; use < 25; use++) {
      const { item } = await owner.call('POST /inventory/movements', {
        body: { itemId, kind: 'use', amount: 1 },
      });
      const [listed] = await other.as(owner).call('GET /inventory/items');
      expect(listed.quantity).toBeLessThanOrEqual(item.quantity);
    }
  }
  await Promise.all(Array.from({ length: 8 }, useAndLook));
  expect(await other.as(owner).call('GET /inventory/items')).toMatchObject([{ quantity: 0 }]);
});

test('wrong PINs and wrong passwords are counted across both nodes', async () => {
  const nodes = await twoNodes();
  const owner = await nodes[0].firstBusiness();
  await owner.call('PUT /me/pin', { body: { pin: '0070' } });
  const { kioskToken } = await owner.call('POST /kiosks', { body: { deviceId: 'tablet', label: 'Bar' } });

  const kiosk = { tokens: { accessToken: kioskToken } };
  const punch = (pin) => (node) =>
    node.as(kiosk).attempt('POST /kiosk/clock', { body: { memberId: owner.id, pin, direction: 'in' } });
  expect(await countCodes(nodes, 12, punch('1111'))).toEqual({ wrong_pin: 4, pin_locked: 8 });
  expect(await countCodes(nodes, 2, punch('0070'))).toEqual({ pin_locked: 2 });

  const signIn = (node) =>
    node.as().attempt('POST /auth/login', { body: { email: owner.email, password: 'wrong' } });
  expect(await countCodes(nodes, 16, signIn)).toEqual({ wrong_credentials: 10, too_many_attempts: 6 });
});

test.each(['SIGTERM', 'SIGKILL'])('after %s to one node, the other has every write once', async (signal) => {
  const [one, other] = await twoNodes();
  const rush = await prepareRush(one);
  await rush.interrupt(one, () => one.stop(signal));
  await rush.verify(other);
});

test('a timed job runs on one node only', async () => {
  const { postgres } = await createPostgresSite();
  const settings = readSettings({ DATABASE_URL: postgres.url, JWT_SECRET: 'the same on every node' });
  const servers = await Promise.all([openServer(settings), openServer(settings)]);
  for (const { driver } of servers) onTestFinished(driver.close);

  const minutes = Array.from({ length: 50 }, (_, minute) =>
    new Date(Date.UTC(2027, 0, 6, 10, minute)).toISOString(),
  );
  const runs = [];
  const jobs = [
    { name: 'every minute', schedule: '* * * * *', run: async ({ clock }) => runs.push(clock()) },
  ];
  for (const now of minutes)
    await Promise.all(
      servers.map((server) => runDueJobs({ ...server, clock: () => now }, expect.unreachable, jobs)),
    );
  expect(runs).toEqual(minutes);
});
