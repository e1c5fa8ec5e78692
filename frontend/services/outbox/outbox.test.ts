import { HOUR_MS, MINUTE_MS } from '@shift/domain/calendar';
import { describe, expect, test } from 'vitest';
import { planShift } from '../../../backend/test/support/hours';
import { stockOf } from '../../../backend/test/support/stock';
import { startWorld } from '../../../backend/test/support/world';
import { MOVEMENTS, openCafe } from '../../test/phone/cafe';
import { arrives, getsLost, hangs, isAnsweredWith, losesItsAnswer } from '../../test/phone/network';
import { needsAttention } from './edit';

const world = await startWorld();
const failsWith = (status, code) => isAnsweredWith(status, JSON.stringify({ error: { code } }));
const flagged = (app) => app.edits().filter(needsAttention);

describe('sending', () => {
  test.each([
    ['gets lost', getsLost],
    ['loses its answer', losesItsAnswer],
    ['is on its way as the app ends', (pass) => pass().then(hangs)],
    ["meets a hotspot's login page", isAnsweredWith(200, '<h1>Welcome</h1>')],
    ['finds the database down', failsWith(503, 'unavailable')],
    ['is throttled', failsWith(429, 'rate_limited')],
  ])('edits survive a restart and count once, in order, when the first %s', async (_, fate) => {
    const { app, phone, network, takeOut, booked } = await openCafe(world);
    let attempts = 0;
    network.treat(MOVEMENTS, (pass) => ++attempts && fate(pass));
    for (const amount of [1, 2, 3]) takeOut(app, amount);
    await expect.poll(() => attempts).toBeGreaterThan(0);
    app.kill();

    phone.recover();
    await (await phone.open()).synced();
    expect(await booked()).toEqual([1, 2, 3]);
  });

  test.each([
    ['arrives', arrives],
    ['is lost', losesItsAnswer],
  ])('a slow tick does not outdate the untick that follows it, when its answer %s', async (_, fate) => {
    const { app, owner, butter, network } = await openCafe(world);
    const params = await owner.call('POST /shopping-list', { body: { itemId: butter.id, amount: 1 } });
    network.treat(/^PATCH/, (pass) => {
      network.mend();
      world.clock.advance(10_000);
      return fate(pass).finally(() => world.clock.advance(10));
    });
    for (const ticked of [true, false])
      app.enqueue('PATCH /shopping-list/:id', { params, body: { ticked } }, { label: 'Butter' });
    await app.synced();
    expect(await owner.call('GET /shopping-list')).toMatchObject([{ ticked: false }]);
  });

  test('two tabs share one queue, and send each edit once', async () => {
    const { app, phone, network, takeOut, booked, answered } = await openCafe(world);
    const tabs = [app, await phone.open()];
    network.setUp(false);
    for (const amount of [1, 2, 3, 4]) takeOut(tabs[amount % 2], amount);
    await expect.poll(() => tabs.map((tab) => tab.edits().length)).toEqual([4, 4]);

    phone.recover();
    await Promise.all(tabs.map((tab) => tab.synced()));
    expect(await booked()).toEqual([1, 2, 3, 4]);
    expect(answered(MOVEMENTS)).toHaveLength(4);
  });

  test('a tab takes over the edits of one that was closed while sending', async () => {
    const { app, phone, network, takeOut, booked } = await openCafe(world);
    network.treat(MOVEMENTS, (pass) => pass().then(hangs));
    takeOut(app, 1);
    await expect.poll(booked).toEqual([1]);
    network.mend();
    takeOut(await phone.open(), 2);
    app.kill();
    await expect.poll(booked).toEqual([1, 2]);
  });
});

describe('a held edit', () => {
  const tap = ({ app, takeOut }, amount) =>
    takeOut(app, amount, {
      holdMs: MINUTE_MS,
      merge: {
        key: 'butter',
        into: ({ body }) => ({ input: { body: { ...body, amount: body.amount + amount } }, label: 'taps' }),
      },
    });

  test('takes in the next of its kind, and leaves when the hold ends or another edit follows', async () => {
    const cafe = await openCafe(world);
    tap(cafe, 1);
    tap(cafe, 2);
    world.clock.advance(MINUTE_MS);
    tap(cafe, 4);
    await expect.poll(cafe.booked).toEqual([3]);
    cafe.takeOut(cafe.app, 8);
    await expect.poll(cafe.booked).toEqual([3, 4, 8]);
  });

  test('can be withdrawn, unlike one that may have arrived', async () => {
    const cafe = await openCafe(world);
    expect(await tap(cafe, 1).withdraw()).toBe(true);
    cafe.network.treat(MOVEMENTS, losesItsAnswer);
    const inDoubt = cafe.takeOut(cafe.app, 2);
    await expect.poll(cafe.booked).toEqual([2]);
    expect(await inDoubt.withdraw()).toBe(false);
  });
});

describe('a refused edit', () => {
  test('leaves the screen, holds up no other, and is kept until its author discards it', async () => {
    const { app, phone, takeOut, booked, quantitiesOn } = await openCafe(world);
    const shown = await quantitiesOn(app);
    takeOut(app, -5);
    takeOut(app, 2);
    await app.synced();
    expect([await booked(), shown.at(-1)]).toEqual([[2], 9998]);
    expect(app.told).toMatchObject([{ kind: 'refused', label: '-5 used' }]);

    app.kill();
    const restarted = await phone.open();
    await expect.poll(() => flagged(restarted)).toMatchObject([{ label: '-5 used' }]);
    await restarted.dismiss(flagged(restarted)[0].id);
    expect(phone.contents()).not.toContain('-5 used');
  });

  test('goes back to its form, if that is still open', async () => {
    const { app, rename } = await openCafe(world);
    await expect(rename(app, '')).rejects.toMatchObject({ fields: { name: { code: 'required' } } });
    expect([app.edits(), app.told]).toEqual([[], []]);
  });

  test('is also one that keeps crashing the server, and can be tried again', async () => {
    const { app, network, takeOut, booked } = await openCafe(world);
    network.treat(MOVEMENTS, failsWith(500, 'server_error'));
    takeOut(app, 1);
    await expect.poll(() => flagged(app)).toHaveLength(1);
    network.mend();
    await app.retryRefused(flagged(app)[0].id);
    await expect.poll(booked).toEqual([1]);
  });

  test('is not the deletion of what someone else deleted first', async () => {
    const { app, owner } = await openCafe(world);
    const params = await planShift(owner, owner, '2027-01-11 09:00-17:00');
    await owner.call('DELETE /shifts/:id', { params });
    app.enqueue('DELETE /shifts/:id', { params }, { label: 'Monday' });
    await app.synced();
    expect([flagged(app), app.told]).toEqual([[], []]);
  });
});

describe.each([-3, 3])('on a phone whose clock is %i hours off', (hours) => {
  async function offlineCafe() {
    const cafe = await openCafe(world, { skewMs: hours * HOUR_MS });
    const manager = stockOf(await world.hire(cafe.owner, { role: 'manager' }));
    cafe.network.setUp(false);

    /** Makes the edits five minutes apart, syncs, and gives the name that stands. */
    async function nameAfter(...edits) {
      for (const edit of edits) {
        world.clock.advance(5 * MINUTE_MS);
        await edit();
      }
      cafe.phone.recover();
      await cafe.app.synced();
      return (await cafe.owner.read(cafe.butter)).name;
    }
    const onThePhone = (name) => () => cafe.rename(cafe.app, name);
    const atTheDesk = (person, name) => () => person.change(cafe.butter, { name });
    return { ...cafe, manager, nameAfter, onThePhone, atTheDesk };
  }

  test("a later edit wins over a colleague's, and its author is told once", async () => {
    const { app, manager, nameAfter, onThePhone, atTheDesk } = await offlineCafe();
    expect(await nameAfter(atTheDesk(manager, 'Ghee'), onThePhone('Lard'), onThePhone('Oil'))).toBe('Oil');
    expect([app.told, flagged(app)]).toEqual([[{ kind: 'conflict', label: 'Lard', won: true }], []]);
  });

  test('an earlier edit loses, which its author can still read after a restart', async () => {
    const { app, phone, manager, nameAfter, onThePhone, atTheDesk } = await offlineCafe();
    expect(await nameAfter(onThePhone('Lard'), atTheDesk(manager, 'Ghee'))).toBe('Ghee');
    expect(app.told).toEqual([{ kind: 'conflict', label: 'Lard', won: false }]);

    app.kill();
    const restarted = await phone.open();
    await expect.poll(() => flagged(restarted)).toMatchObject([{ label: 'Lard' }]);
    await restarted.dismiss(flagged(restarted)[0].id);
    expect(flagged(restarted)).toEqual([]);
  });

  test("an earlier edit also loses to its author's later one from another device", async () => {
    const { owner, nameAfter, onThePhone, atTheDesk } = await offlineCafe();
    expect(await nameAfter(onThePhone('Lard'), atTheDesk(owner, 'Ghee'))).toBe('Ghee');
  });
});

test('a full device says so for a new edit, still sends what it holds, and then has room again', async () => {
  const { app, phone, network, takeOut, rename, booked, quantitiesOn } = await openCafe(world);
  const shown = await quantitiesOn(app);
  network.setUp(false);
  for (const amount of [1, 2, 3]) takeOut(app, amount);
  await app.outbox.latest();
  phone.disk.room = 0;

  takeOut(app, 4);
  await expect(rename(app, 'Ghee')).rejects.toMatchObject({ code: 'device_full' });
  expect([app.told, shown.at(-1)]).toEqual([[{ kind: 'notStored', label: '4 used' }], 9994]);

  phone.recover();
  await expect.poll(booked).toEqual([1, 2, 3]);
  takeOut(app, 5);
  await expect.poll(booked).toEqual([1, 2, 3, 5]);
});
