import { execFileSync } from 'node:child_process';
import { expect, test } from 'vitest';
import { queryPostgres } from '../backend/test/support/database';
import { prepareRush } from './support/rush';
import { createPostgresSite, createSite } from './support/site';

const healthOf = async (node) => (await node.as().attempt('GET /health')).status;

test('while PostgreSQL is down callers get a 503, and afterwards the server and its sockets carry on', async () => {
  const site = await createPostgresSite();
  const node = await site.serve();
  const rush = await prepareRush(node);
  const { events } = await rush.owner.listen();

  expect(await rush.interrupt(node, site.postgres.crash)).toEqual(['unavailable']);
  expect(await healthOf(node)).toBe(503);

  await site.postgres.start();
  await expect.poll(() => events.at(-1)).toEqual({ type: 'resync' });
  await rush.verify(node);
  await expect.poll(() => events.at(-1).type).toMatch(/changed$/);
});

test('a write that PostgreSQL has no room for gets a 503, and counts once when it is sent again', async () => {
  const site = await createPostgresSite();
  const node = await site.serve();
  const rush = await prepareRush(node);
  const failEveryWrite = `
    create function no_room() returns trigger language plpgsql as $$ begin raise disk_full; end $$;
    create trigger no_room before insert on handled_edits execute function no_room()`;

  expect(await rush.interrupt(node, () => queryPostgres(site.postgres.url, failEveryWrite))).toEqual([
    'unavailable',
  ]);
  await queryPostgres(site.postgres.url, 'drop function no_room cascade');
  await rush.verify(node);
});

test.runIf(process.platform === 'linux')(
  'the embedded database answers 503 while it cannot write, and then recovers',
  async () => {
    const node = await createSite().serve();
    const rush = await prepareRush(node);
    const { events } = await rush.owner.listen();
    const limitFileSize = (bytes) =>
      execFileSync('prlimit', [`--pid=${node.child.pid}`, `--fsize=${bytes}:`]);

    expect(await rush.interrupt(node, () => limitFileSize(0))).toEqual(['unavailable']);
    // A write that needs a new page fails by itself. This one gets as far as the log, which stops the database.
    await rush.owner.attempt('PATCH /me', { body: { language: 'de' } });
    await expect
      .poll(async () => `${await healthOf(node)} ${node.output()}`)
      .toMatch(/^503 .*cannot be opened/s);

    limitFileSize('unlimited');
    await expect.poll(() => healthOf(node)).toBe(200);
    await expect.poll(() => events.at(-1)).toEqual({ type: 'resync' });
    await rush.verify(node);
    expect((await node.stop()).code).toBe(0);
  },
);
