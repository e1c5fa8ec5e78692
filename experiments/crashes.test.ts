import { fsyncSync, rmSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { describe, expect, test, vi } from 'vitest';
import { openEmbedded } from '../backend/src/data/embedded';
import { createPostgresDatabase } from '../backend/test/support/database';
import { prepareRush } from './support/rush';
import { BOTH_DATABASES, createSite } from './support/site';
import { sized } from './support/size';

vi.mock('node:fs', async (original) => {
  const fs = await original();
  return { ...fs, fsyncSync: vi.fn(fs.fsyncSync) };
});

const KILLS = sized({ quick: 3, full: 50 });
const FIRST_START_KILLS = sized({ quick: 1, full: 12 });

describe.each(BOTH_DATABASES)('on %s', (_, newSite) => {
  test(`${KILLS} kills amid punches and movements lose no acknowledged write`, async () => {
    const site = await newSite();
    let node = await site.serve();
    const rush = await prepareRush(node);
    for (let kill = 0; kill < KILLS; kill++) {
      const killSoon = () => sleep((kill * 37) % 200).then(() => node.stop('SIGKILL'));
      expect(await rush.interrupt(node, killSoon)).toEqual(['no_answer']);
      node = await site.serve();
      await rush.verify(node);
    }
    console.log(`${rush.acknowledged()} acknowledged writes, each stored once`);
  });

  test('a server that is killed during its first start starts again', async () => {
    const site = await newSite();
    const began = performance.now();
    await (await site.serve()).stop();
    const startMs = performance.now() - began;

    for (let kill = 1; kill <= FIRST_START_KILLS; kill++) {
      rmSync(site.dataDir, { recursive: true });
      const settings = site.postgres && {
        DATABASE_URL: (await createPostgresDatabase(site.postgres.url)).url,
      };
      const starting = site.launch([], settings);
      await sleep((startMs * kill) / (FIRST_START_KILLS + 0.5));
      await starting.stop('SIGKILL');

      const node = await site.serve(settings);
      expect((await node.firstBusiness()).business.name).toBe('Café Linde');
      await node.stop();
    }
  });
});

test('a second server on the same folder is refused, and SIGTERM ends the first cleanly', async () => {
  const site = createSite();
  const node = await site.serve();
  expect(await site.run()).toEqual({
    code: 1,
    output: expect.stringMatching(/^Another process is using \S+ Stop it first.*$/),
  });

  const rush = await prepareRush(node);
  await rush.interrupt(node, async () => expect((await node.stop()).code).toBe(0));
  await rush.verify(await site.serve());
});

test('the embedded database syncs every commit to disk', async () => {
  const driver = await openEmbedded(createSite().dataDir);
  await driver.withConnection(async ({ exec }) => {
    await exec('create table punches (number integer)');
    fsyncSync.mockClear();
    for (let number = 0; number < 200; number++) await exec(`insert into punches values (${number})`);
  });
  expect(fsyncSync.mock.calls.length).toBeGreaterThanOrEqual(200);
  await driver.close();
});
