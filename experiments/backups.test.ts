import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { openEmbedded } from '../backend/src/data/embedded';
import { openPostgres } from '../backend/src/data/postgres';
import { readTables } from '../backend/test/support/tables';
import { prepareRush } from './support/rush';
import { createPostgresSite, createSite } from './support/site';
import { sized } from './support/size';

const SAMPLE_BUSINESSES = sized({ quick: 1, full: 30 });

const contentOf = (driver) => readTables(driver).finally(driver.close);

async function timed(label, command) {
  const began = performance.now();
  const { code, output } = await command;
  expect(code, output).toBe(0);
  console.log(`${label} took ${((performance.now() - began) / 1000).toFixed(1)} s`);
  return output;
}

test('a backup moves everything from the embedded database to PostgreSQL and back', async () => {
  const old = createSite();
  const before = await old.serve();
  const rush = await prepareRush(before);
  await rush.owner.call('PUT /me/pin', { body: { pin: '0070' } });
  const { kioskToken } = await rush.owner.call('POST /kiosks', {
    body: { deviceId: 'tablet', label: 'Bar' },
  });
  for (let count = 0; count < SAMPLE_BUSINESSES; count++) await before.as().call('POST /demo');
  await expect
    .poll(() => readdirSync(join(old.dataDir, 'backups')))
    .toEqual([expect.stringMatching(/^nightly-.*gz$/)]);
  await rush.interrupt(before, before.stop);

  const file = await timed('The backup', old.run('backup'));
  const moved = await createPostgresSite({ JWT_SECRET: readFileSync(join(old.dataDir, 'secret'), 'utf8') });
  await timed('The restore into PostgreSQL', moved.run('restore', file));
  const content = await contentOf(await openEmbedded(old.dataDir));
  expect(await contentOf(openPostgres(moved.postgres.url))).toEqual(content);
  console.log(
    `${Object.values(content).flat().length} rows are the same, from ${readFileSync(file).length} bytes`,
  );

  const after = await moved.serve();
  await rush.verify(after);
  const kiosk = after.as({ tokens: { accessToken: kioskToken } });
  await kiosk.call('POST /kiosk/clock', { body: { memberId: rush.owner.id, pin: '0070', direction: 'in' } });

  const back = await old.serve();
  await timed(
    'The restore into the running embedded database',
    old.run('restore', (await moved.run('backup')).output),
  );
  expect(await back.as(rush.owner).call('GET /timeentries/clock')).toMatchObject([{ source: 'kiosk' }]);
});

test('a restore says so when the secret is not the one that the backup was made with', async () => {
  const site = await createPostgresSite();
  const { output: file } = await site.run('backup');
  expect((await site.run('restore', file)).output).not.toContain('another secret');
  expect(
    (await site.launch(['restore', file], { JWT_SECRET: 'not the generated one' }).ended).output,
  ).toContain('another secret');
});
