import { HOUR_MS, MINUTE_MS } from '@shift/domain/calendar';
import { afterAll, expect, test } from 'vitest';
import { stockOf } from '../backend/test/support/stock';
import { startWorld } from '../backend/test/support/world';
import { openCafe } from '../frontend/test/phone/cafe';
import { createAirwaves } from './support/simulation/airwaves';
import { createCommons } from './support/simulation/commons';
import { createCorner } from './support/simulation/corner';
import { createDice } from './support/simulation/dice';
import { createUser } from './support/simulation/user';
import { WEEK } from './support/simulation/week';
import { sized } from './support/size';

const SEEDS = process.env.SEED
  ? [Number(process.env.SEED)]
  : Array.from({ length: sized({ quick: 1, full: 10 }) }, (_, index) => index + 1);
const ROUNDS = sized({ quick: 2, full: 3 });
const STEPS_PER_ROUND = 200;
const BACKLOG = sized({ quick: 200, full: 1000 });

const world = await startWorld();
const totals = {};
const count = (what) => (totals[what] = (totals[what] ?? 0) + 1);
afterAll(() => console.log(totals));

const sortedById = (lists) =>
  Object.entries(lists).map(([name, rows]) => [name, rows.toSorted((a, b) => a.id.localeCompare(b.id))]);

async function openBusiness(seed) {
  const owner = stockOf(await world.business());
  const hire = () => world.hire(owner, { role: 'manager' });
  const play = {
    world,
    count,
    dice: createDice(seed),
    commons: await createCommons(world, owner),
    surprises: [],
  };
  const users = [];
  for (const person of [owner, owner, await hire(), await hire()])
    users.push(await createUser(play, person, await createCorner(owner, `device ${users.length}`)));
  return { ...play, owner, users, airwaves: createAirwaves(world, createDice(-seed), count) };
}

async function workAmidFaults({ dice, users, airwaves }) {
  users.forEach(({ phone }, index) => (phone.network.fateOf = airwaves.faultingOneIn(2 + index)));
  let busy = dice.pick(users);
  for (let step = 0; step < STEPS_PER_ROUND; step++) {
    if (dice.oneIn(3)) busy = dice.pick(users);
    await busy.edit();
    const { phone, restart } = dice.pick(users);
    if (dice.oneIn(20)) {
      count('restarts');
      await restart();
    } else if (dice.oneIn(phone.network.isUp ? 15 : 6)) {
      if (phone.network.isUp) count('spells offline');
      phone.network.setUp(!phone.network.isUp);
    } else phone.foreground.emit();
    await airwaves.step();
  }
}

async function recoverAndCompare({ owner, users, commons, airwaves, surprises }) {
  for (const { phone } of users) phone.recover();
  await airwaves.deliverAll();
  const synced = Promise.all(users.map((user) => user.synced()));
  // Held edits leave only as time passes.
  for (let step = 0; step < 25; step++) await airwaves.step();
  await synced;

  const stored = {
    items: await owner.call('GET /inventory/items'),
    lines: await owner.call('GET /shopping-list'),
    orders: await owner.call('GET /orders'),
    shifts: await owner.call('GET /shifts', { query: WEEK }),
  };
  commons.verify(stored);
  for (const user of users) {
    user.verify(stored);
    await expect.poll(() => sortedById(user.shown()), { timeout: MINUTE_MS }).toEqual(sortedById(stored));
  }
  expect(surprises).toEqual([]);
}

test.each(SEEDS)('four devices count every edit once and end in the same state (seed %i)', async (seed) => {
  const business = await openBusiness(seed);
  for (let round = 0; round < ROUNDS; round++) {
    await workAmidFaults(business);
    await recoverAndCompare(business);
    // Every access token runs out.
    world.clock.advance(2 * HOUR_MS);
  }
});

test(`a backlog of ${BACKLOG} edits syncs with a steady screen, unthrottled and with few reads`, async () => {
  const { app, owner, butter, phone, network, takeOut, quantitiesOn, answered } = await openCafe(world);
  const shown = await quantitiesOn(app);
  network.setUp(false);
  for (let edit = 0; edit < BACKLOG; edit++) {
    takeOut(app, 1);
    await app.outbox.latest();
  }
  phone.recover();
  await app.synced();
  expect(await owner.quantityOf(butter)).toBe(butter.quantity - BACKLOG);
  expect(shown.slice(BACKLOG)).toEqual([butter.quantity - BACKLOG]);
  expect(answered(/ 429$/)).toEqual([]);
  totals['reads during the backlog'] = answered(/^GET \/inventory/).length - 1;
  expect(totals['reads during the backlog']).toBeLessThan(20);
});
