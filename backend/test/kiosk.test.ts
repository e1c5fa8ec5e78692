import { randomUUID } from 'node:crypto';
import { addMs, HOUR_MS, MINUTE_MS } from '@shift/domain/calendar';
import { DEMO_PASSWORD, DEMO_PIN } from '@shift/domain/demo';
import { eq, inArray } from 'drizzle-orm';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { kiosks } from '../src/data/tables/kiosks';
import { members } from '../src/data/tables/members';
import { createKeys } from '../src/services/accounts/keys';
import { notificationsOf, refusal } from './support/calls';
import { PASSWORD } from './support/people';
import { punchByPhone, setUpKiosk } from './support/punches';
import { START, startWorld } from './support/world';

const [PIN, WRONG_PIN] = ['0070', '9999'];

const world = await startWorld();
let owner, mira, kiosk;

beforeEach(async () => {
  owner = await world.business();
  mira = await world.hire(owner, { name: 'Mira', hourlyWageCents: 1400 });
  await mira.call('PUT /me/pin', { body: { pin: PIN } });
  kiosk = await setUpKiosk(world, owner);
});

const tileOf = async (person) => (await kiosk.call('GET /kiosk')).staff.find(({ id }) => id === person.id);
const resetPin = (manager, { id }, pin) =>
  manager.attempt('PUT /members/:id/pin', { params: { id }, body: { pin } });
const exit = (device, password) => device.attempt('POST /kiosk/exit', { body: { password } });

async function guessWrong(times) {
  const answers = [];
  while (answers.length < times) answers.push(await kiosk.punch(mira, WRONG_PIN, 'in'));
  return answers;
}

describe('punching', () => {
  test('a shift with a break is recorded, and the board follows it', async () => {
    const punchBreak = (action) =>
      kiosk.call('POST /kiosk/break', { body: { memberId: mira.id, pin: PIN, action } });
    expect(await tileOf(mira)).toEqual({
      id: mira.id,
      name: 'Mira',
      hasPin: true,
      lockedUntil: null,
      open: null,
    });

    expect(await kiosk.punch(mira, PIN, 'in')).toMatchObject({ status: 201, body: { source: 'kiosk' } });
    await punchBreak('startBreak');
    expect((await tileOf(mira)).open).toEqual({ clockIn: START, breakMin: 0, breakStartedAt: START });
    world.clock.advance(15 * MINUTE_MS);
    await punchBreak('endBreak');
    world.clock.advance(105 * MINUTE_MS);
    await kiosk.punch(mira, PIN, 'out');

    expect(await mira.call('GET /timeentries')).toMatchObject([{ workedMin: 105, earningsCents: 2450 }]);
  });

  test("the tablet learns neither pay nor where the member's phone was", async () => {
    await punchByPhone(world, mira, 'in');
    expect((await kiosk.punch(mira, PIN, 'out')).body).toMatchObject({
      status: 'closed',
      hourlyWageCents: null,
      earningsCents: null,
      inLat: null,
      inLng: null,
      inDistanceM: null,
    });
  });

  test('In pressed twice, 300 ms apart, leaves the member clocked in', async () => {
    await kiosk.punch(mira, PIN, 'in');
    world.clock.advance(300);
    await kiosk.punch(mira, PIN, 'in');
    expect(await mira.call('GET /timeentries')).toMatchObject([{ status: 'open', clockIn: START }]);
  });

  test('clock-ins from phone and kiosk at once, and their retries, make one open entry', async () => {
    const [byPhone, byKiosk] = [{ id: randomUUID() }, { id: randomUUID() }];
    const both = () =>
      Promise.all([punchByPhone(world, mira, 'in', byPhone), kiosk.punch(mira, PIN, 'in', byKiosk)]);
    const answers = [...(await both()), ...(await both())];
    expect(answers.map(({ status }) => status).sort()).toEqual([201, 201, 409, 409]);
    expect(await mira.call('GET /timeentries')).toMatchObject([{ status: 'open' }]);
  });

  test('a forgotten clock-out is settled with the PIN', async () => {
    const settle = (pin) =>
      kiosk.attempt('POST /kiosk/settle', {
        body: { memberId: mira.id, pin, clockOut: addMs(START, 6 * HOUR_MS), breakMin: 0 },
      });
    await kiosk.punch(mira, PIN, 'in');
    world.clock.advance(23 * HOUR_MS);

    expect(await kiosk.punch(mira, PIN, 'out')).toMatchObject(refusal(409, 'clock_out_forgotten'));
    expect(await settle(WRONG_PIN)).toMatchObject(refusal(422, 'wrong_pin'));
    expect((await settle(PIN)).body).toMatchObject({ status: 'edited', selfReported: true, workedMin: 360 });
    expect((await kiosk.punch(mira, PIN, 'in')).status).toBe(201);
  });

  test('a member who is deactivated while clocked in is gone, and their entry is kept and flagged', async () => {
    await kiosk.punch(mira, PIN, 'in');
    const { closed } = await mira.listen();
    await owner.call('PATCH /members/:id', { params: { id: mira.id }, body: { status: 'inactive' } });

    expect(await tileOf(mira)).toBeUndefined();
    expect((await kiosk.punch(mira, PIN, 'out')).status).toBe(404);
    expect((await punchByPhone(world, mira, 'out')).status).toBe(401);
    expect(await closed).toBe(4401);
    expect(await owner.call('GET /timeentries')).toMatchObject([{ status: 'open', flagged: true }]);
  });

  test("applicants and another business's members are unknown", async () => {
    for (const outsider of [await world.applicant(owner), await world.business()]) {
      expect(await tileOf(outsider)).toBeUndefined();
      expect((await kiosk.punch(outsider, PIN, 'in')).status).toBe(404);
    }
  });
});

describe('PINs', () => {
  test('0070 works, and 70, the number 70 and an empty PIN do not', async () => {
    for (const pin of ['70', 70, '', '00700', '007a']) {
      expect((await kiosk.punch(mira, pin, 'in')).error.fields).toHaveProperty('pin');
      expect((await mira.attempt('PUT /me/pin', { body: { pin } })).status).toBe(400);
    }
    expect((await kiosk.punch(mira, '0070', 'in')).status).toBe(201);
  });

  test('someone without a PIN is told so', async () => {
    expect(await kiosk.punch(owner, PIN, 'in')).toMatchObject(refusal(422, 'no_pin'));
  });

  test('five wrong PINs lock the member until 5:00, on every device, and no colleague', async () => {
    const other = await setUpKiosk(world, owner);
    await owner.call('PUT /me/pin', { body: { pin: PIN } });
    expect(await guessWrong(5)).toMatchObject([
      ...[4, 3, 2, 1].map((triesLeft) => refusal(422, 'wrong_pin', { triesLeft })),
      refusal(429, 'pin_locked', { minutes: 5 }),
    ]);

    world.clock.advance(5 * MINUTE_MS - 1000);
    expect(await other.punch(mira, PIN, 'in')).toMatchObject(refusal(429, 'pin_locked', { minutes: 1 }));
    expect((await kiosk.punch(owner, PIN, 'in')).status).toBe(201);
    world.clock.advance(1000);
    expect((await kiosk.punch(mira, PIN, 'in')).status).toBe(201);
  });

  test('parallel tries get no more guesses than tries in turn', async () => {
    const answers = await Promise.all(Array.from({ length: 20 }, () => kiosk.punch(mira, WRONG_PIN, 'in')));
    expect(answers.filter(({ status }) => status === 422)).toHaveLength(4);
    expect(answers.filter(({ status }) => status === 429)).toHaveLength(16);
  });

  test('the right PIN starts the count again', async () => {
    await guessWrong(4);
    await kiosk.punch(mira, PIN, 'in');
    expect(await guessWrong(1)).toMatchObject([refusal(422, 'wrong_pin', { triesLeft: 4 })]);
  });

  test('managers hear of the second lock, not of the first', async () => {
    const warnings = () => notificationsOf(owner, 'pin_locked');
    await guessWrong(5);
    expect(await warnings()).toEqual([]);
    world.clock.advance(5 * MINUTE_MS);
    await guessWrong(7);
    expect(await warnings()).toMatchObject([{ memberId: mira.id }]);
  });

  test("a manager's reset replaces the PIN and lifts the lock, but not for someone above them", async () => {
    const manager = await world.hire(owner, { role: 'manager' });
    await guessWrong(5);
    expect((await resetPin(manager, mira, '4711')).status).toBe(204);
    expect((await kiosk.punch(mira, PIN, 'in')).status).toBe(422);
    expect((await kiosk.punch(mira, '4711', 'in')).status).toBe(201);

    expect((await resetPin(manager, owner, '4711')).status).toBe(403);
    expect((await resetPin(await world.business(), mira, '4711')).status).toBe(404);
  });

  test("equal PINs are stored differently, and are worthless without the server's key", async () => {
    await owner.call('PUT /me/pin', { body: { pin: PIN } });
    const [one, other] = await world.asSystem(({ db }) =>
      db
        .select()
        .from(members)
        .where(inArray(members.id, [owner.id, mira.id])),
    );
    expect(one.pinHash).not.toBe(other.pinHash);

    const { keys } = world.server;
    onTestFinished(() => void (world.server.keys = keys));
    world.server.keys = createKeys('the secret of another server');
    expect(await kiosk.punch(mira, PIN, 'in')).toMatchObject(refusal(422, 'wrong_pin'));
  });
});

describe('the device', () => {
  test("its token opens nothing else, a member's opens no kiosk, and only its hash is stored", async () => {
    for (const endpoint of ['GET /me', 'GET /members', 'GET /timeentries', 'GET /kiosks']) {
      expect((await kiosk.attempt(endpoint)).status).toBe(401);
    }
    expect((await owner.attempt('GET /kiosk')).status).toBe(401);
    const [stored] = await world.asSystem(({ db }) =>
      db.select().from(kiosks).where(eq(kiosks.id, kiosk.id)),
    );
    expect(Object.values(stored)).not.toContain(kiosk.tokens.accessToken);
  });

  test('revoking it, or enabling the same device again, ends its token', async () => {
    const replaced = await setUpKiosk(world, owner, 'the tablet');
    const current = await setUpKiosk(world, owner, 'the tablet');
    await owner.call('DELETE /kiosks/:id', { params: { id: kiosk.id } });

    expect((await kiosk.attempt('GET /kiosk')).status).toBe(401);
    expect((await replaced.attempt('GET /kiosk')).status).toBe(401);
    expect(await owner.call('GET /kiosks')).toEqual([
      {
        id: current.id,
        businessId: owner.business.id,
        deviceId: 'the tablet',
        label: 'Back door',
        enabledAt: START,
      },
    ]);
  });

  test('it is left with the password of the owner or of the manager who enabled it', async () => {
    const manager = await world.hire(owner, { role: 'manager' });
    const password = 'known to the manager only';
    await manager.call('PUT /me/password', { body: { currentPassword: PASSWORD, password } });
    const [first, second] = [await setUpKiosk(world, manager), await setUpKiosk(world, manager)];

    expect(await exit(kiosk, password)).toMatchObject(refusal(422, 'wrong_password'));
    expect(await exit(first, password)).toMatchObject({ status: 200, body: { demoTokens: null } });
    expect((await first.attempt('GET /kiosk')).status).toBe(401);
    expect((await exit(second, PASSWORD)).status).toBe(200);
  });

  const changeFile = ({ id }, body) => owner.call('PATCH /members/:id', { params: { id }, body });

  test.each([
    ['is deactivated', (manager) => changeFile(manager, { status: 'inactive' })],
    ['loses the permission', (manager) => changeFile(manager, { permissions: ['roster'] })],
    ['deletes their account', (manager) => manager.call('DELETE /me', { body: { password: PASSWORD } })],
  ])('it ends when the manager who enabled it %s, and the others go on', async (_, part) => {
    const manager = await world.hire(owner, { role: 'manager' });
    const theirs = await setUpKiosk(world, manager);
    await changeFile(manager, { permissions: ['time'] });
    expect((await theirs.attempt('GET /kiosk')).status).toBe(200);

    await part(manager);
    expect((await theirs.punch(mira, PIN, 'in')).status).toBe(401);
    expect((await kiosk.punch(mira, PIN, 'in')).status).toBe(201);
    expect(await owner.call('GET /kiosks')).toMatchObject([{ id: kiosk.id }]);
    expect(await notificationsOf(owner, 'kiosk_ended')).toMatchObject([{ label: 'Back door' }]);
  });

  test('guessing the exit password is throttled per device, and punching goes on', async () => {
    for (let guess = 0; guess < 5; guess++) expect((await exit(kiosk, DEMO_PASSWORD)).status).toBe(422);
    expect(await exit(kiosk, PASSWORD)).toMatchObject(refusal(429, 'too_many_attempts'));
    expect((await kiosk.punch(mira, PIN, 'in')).status).toBe(201);
    expect((await exit(await setUpKiosk(world, owner), PASSWORD)).status).toBe(200);
  });

  test("a demo's kiosk takes the shown PIN and password, and hands the visitor back their business", async () => {
    const visitor = await world.demo('en');
    const { business } = await visitor.call('GET /me');
    const tablet = await setUpKiosk(world, visitor);
    const absent = (await tablet.call('GET /kiosk')).staff.find(({ open }) => !open);

    expect((await tablet.punch(absent, DEMO_PIN, 'in')).status).toBe(201);
    const { demoTokens } = (await exit(tablet, DEMO_PASSWORD)).body;
    expect((await world.clientFor(demoTokens).call('GET /me')).business.id).toBe(business.id);
  });
});
