import { addDays, DAY_MS, HOUR_MS, localDate, MINUTE_MS } from '@shift/domain/calendar';
import { afterEach, describe, expect, test } from 'vitest';
import { throttles } from '../src/data/tables/accounts';
import { DOOR } from './support/people';
import { readTables } from './support/tables';
import { startWorld } from './support/world';

const world = await startWorld({ MAX_DEMOS: '3' });

const businessOf = async (visitor) => (await visitor.call('GET /me')).business;
const isThere = async (visitor) => (await visitor.attempt('GET /me')).status === 200;
const viewAs = async (visitor, role) =>
  world.clientFor(await visitor.call('POST /demo/view', { body: { role } }));
const skipToAttempt = (attempts) => world.asSystem(async ({ db }) => db.update(throttles).set({ attempts }));

afterEach(async () => {
  world.server.settings.MAX_DEMOS = 3;
  for (const table of ['businesses', 'users', 'throttles', 'job_runs'])
    await world.asSystem(({ db }) => db.execute(`delete from ${table}`));
});

describe('a sample business', () => {
  test.each([0, 13.5, 4 * 24 + 9])(
    'has work to do and events ahead, %d hours after a Wednesday morning',
    async (hours) => {
      world.clock.advance(hours * HOUR_MS);
      const visitor = await world.demo('de');
      const { clockedIn, nextSteps, ...counts } = await visitor.call('GET /dashboard');
      expect(Object.keys(counts).filter((name) => counts[name] === 0)).toEqual([]);
      expect(clockedIn).not.toEqual([]);
      expect(nextSteps).toEqual([]);

      const from = localDate(world.clock.now(), 'Europe/Berlin');
      const events = await visitor.call('GET /events', { query: { from, to: addDays(from, 7) } });
      expect(events.map(({ title }) => title)).toContain('Quizabend');
    },
  );

  test("is each visitor's own", async () => {
    const [one, other] = [await world.demo(), await world.demo()];
    const before = await other.call('GET /events');
    for (const params of await one.call('GET /events')) await one.call('DELETE /events/:id', { params });
    expect((await one.attempt('DELETE /events/:id', { params: before[0] })).status).toBe(404);
    expect(await one.call('GET /events')).toEqual([]);
    expect(await other.call('GET /events')).toEqual(before);
  });

  test("switches to an employee's view and rights, and back, which no real business can", async () => {
    const visitor = await world.demo();
    const employee = await viewAs(visitor, 'employee');
    expect((await businessOf(employee)).id).toBe((await businessOf(visitor)).id);
    expect((await employee.attempt('GET /suppliers')).status).toBe(403);
    expect(await (await viewAs(employee, 'owner')).call('GET /me')).toEqual(await visitor.call('GET /me'));

    const emil = await world.hire(await world.business());
    expect((await emil.attempt('POST /demo/view', { body: { role: 'owner' } })).status).toBe(403);
  });

  test('has accounts that can neither join nor found a real one', async () => {
    const { companyCode } = (await world.business()).business;
    const visitor = await world.demo();
    const place = { ...DOOR, name: 'Real', type: 'cafe', address: 'Here', timezone: 'Europe/Berlin' };
    const founding = await visitor.attempt('POST /businesses', {
      body: { ...place, accessCode: await world.accessCode() },
    });
    const joining = await visitor.attempt('POST /me/join', { body: { companyCode } });
    expect([founding.status, joining.status]).toEqual([409, 409]);
  });

  test('takes 3,000 changes and small files, and can be read after that', async () => {
    const visitor = await world.demo();
    const file = { name: 'items.csv', type: 'text/csv', content: 'a'.repeat(512 * 1024 + 1) };
    expect((await visitor.attempt('POST /inventory/import', { file })).error.code).toBe('too_large_for_demo');

    const write = () => visitor.attempt('POST /events', { body: { title: 'Quiz', date: '2027-01-08' } });
    await write();
    await skipToAttempt(2999);
    expect((await write()).status).toBe(201);
    expect((await write()).error.code).toBe('demo_used_up');
    expect((await visitor.attempt('GET /events')).status).toBe(200);
  });
});

describe('the number of copies', () => {
  test('is capped, and the longest idle goes first', async () => {
    const visitors = [];
    while (visitors.length < 3) {
      visitors.push(await world.demo());
      world.clock.advance(HOUR_MS);
    }
    await businessOf(visitors[0]);
    visitors.push(await world.demo());
    expect(await Promise.all(visitors.map(isThere))).toEqual([true, false, true, true]);
  });

  test('stays at the cap when visitors arrive together', async () => {
    const visitors = await Promise.all(Array.from({ length: 5 }, () => world.demo()));
    expect((await Promise.all(visitors.map(isThere))).filter(Boolean)).toHaveLength(3);
  });

  test('grows by at most 60 in ten minutes for one address', async () => {
    const open = () => world.stranger.attempt('POST /demo', { body: {} });
    await open();
    await skipToAttempt(60);
    expect((await open()).status).toBe(429);
    world.clock.advance(10 * MINUTE_MS);
    expect((await open()).status).toBe(201);
  });

  test('can be set to none', async () => {
    world.server.settings.MAX_DEMOS = 0;
    expect((await world.stranger.attempt('POST /demo', { body: {} })).error.code).toBe('demo_off');
  });
});

describe('the daily wipe', () => {
  async function runJobsAt(instant) {
    world.clock.set(instant);
    await world.runJobs();
  }

  test('comes at 04:00 UTC, closes the socket, leaves no row behind and spares real businesses', async () => {
    const [visitor, owner] = [await world.demo(), await world.business()];
    await runJobsAt('2027-01-07T03:59:00Z');
    const { id } = await businessOf(visitor);
    const { closed } = await visitor.listen();

    await runJobsAt('2027-01-07T04:00:00Z');
    await closed;
    expect([await isThere(visitor), await isThere(owner)]).toEqual([false, true]);
    expect(JSON.stringify(await readTables(world.server.driver))).not.toMatch(
      new RegExp(`${id}|demo\\.invalid`),
    );
  });

  test('is made up for after the server was down, sparing the copies opened since', async () => {
    const earlier = await world.demo();
    world.clock.advance(2 * DAY_MS);
    const since = await world.demo();
    await world.runJobs();
    expect([await isThere(earlier), await isThere(since)]).toEqual([false, true]);
  });
});
