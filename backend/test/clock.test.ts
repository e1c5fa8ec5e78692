import { randomUUID } from 'node:crypto';
import { addMs, HOUR_MS, MINUTE_MS } from '@shift/domain/calendar';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';
import { handledEdits } from '../src/data/tables/handled-edits';
import { refusal } from './support/calls';
import { DOOR } from './support/people';
import { punchByPhone } from './support/punches';
import { START, startWorld } from './support/world';

const world = await startWorld();
let owner, mira;

beforeEach(async () => {
  owner = await world.business();
  mira = await world.hire(owner, { name: 'Mira', hourlyWageCents: 1400 });
});

const punch = (direction, fields) => punchByPhone(world, mira, direction, fields);
const punchBreak = (action) =>
  mira.attempt('POST /timeentries/break', { body: { id: randomUUID(), action } });
const settle = (clockOut, breakMin = 0) =>
  mira.attempt('POST /timeentries/settle', { body: { clockOut, breakMin } });
const enterBreak = (person, { id }, breakMin) =>
  person.attempt('PUT /timeentries/:id/break', { params: { id }, body: { breakMin } });
const entries = () => mira.call('GET /timeentries/clock');
const detailOf = ({ id }) => owner.call('GET /timeentries/:id', { params: { id } });
const wait = (minutes) => world.clock.advance(minutes * MINUTE_MS);

describe('the punch', () => {
  test('two hours with a 15 minute break at 14.00 are 105 minutes and 24.50', async () => {
    expect(await punch('in')).toMatchObject({
      status: 201,
      body: { status: 'open', source: 'phone', clockIn: START, date: '2027-01-06', hourlyWageCents: 1400 },
    });
    wait(120);
    expect(await punch('out', { breakMin: 15 })).toMatchObject({
      status: 201,
      body: { status: 'closed', clockOut: world.clock.now(), workedMin: 105, earningsCents: 2450 },
    });
  });

  test('each punch keeps its position, its distance and the fence that held then', async () => {
    const { body: entry } = await punch('in', { metresNorth: 80, accuracy: 12 });
    await owner.call('PATCH /business', { body: { radiusM: 300 } });
    await punch('out', { metresNorth: 250, accuracy: 30 });
    expect(await detailOf(entry)).toMatchObject({
      inLng: DOOR.lng,
      inAccuracyM: 12,
      inDistanceM: 80,
      inFence: { ...DOOR, radiusM: 100 },
      outSource: 'phone',
      outAccuracyM: 30,
      outDistanceM: 250,
      outFence: { ...DOOR, radiusM: 300 },
    });
  });

  test('an entry belongs to the business day of its clock-in', async () => {
    world.clock.set('2027-01-31T23:30:00Z');
    expect((await punch('in')).body.date).toBe('2027-02-01');
  });

  test('a second clock-in, and a clock-out without one, are conflicts', async () => {
    expect(await punch('out')).toMatchObject(refusal(409, 'not_clocked_in'));
    await punch('in');
    expect(await punch('in')).toMatchObject(refusal(409, 'already_clocked_in'));
  });

  test('a punch that is sent again gets its first answer and changes nothing, even a shift later', async () => {
    const [first, second] = [{ id: randomUUID(), fixTime: START }, { id: randomUUID() }];
    const clockedIn = await punch('in', first);
    wait(60);
    const clockedOut = await punch('out', second);
    wait(60);
    await punch('in');

    expect(await punch('in', first)).toMatchObject({ status: 201, body: clockedIn.body });
    expect(await punch('out', second)).toMatchObject({ status: 201, body: clockedOut.body });
    expect(await entries()).toMatchObject([{ status: 'open' }, { status: 'closed', workedMin: 60 }]);
  });

  test('of many parallel punches in one direction, one counts', async () => {
    for (const direction of ['in', 'out']) {
      const answers = await Promise.all([1, 2, 3, 4].map(() => punch(direction)));
      expect(answers.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409]);
    }
    expect(await entries()).toHaveLength(1);
  });

  test('in, out and in again within one minute are all accepted', async () => {
    for (const direction of ['in', 'out', 'in']) expect((await punch(direction)).status).toBe(201);
    expect(await entries()).toMatchObject([{ status: 'open' }, { status: 'closed', workedMin: 0 }]);
  });

  test("the id of a colleague's entry neither opens nor shows it", async () => {
    const { body: theirs } = await punchByPhone(world, owner, 'in');
    expect(await punch('in', { id: theirs.id })).toMatchObject(refusal(409, 'conflict'));
    expect(await entries()).toEqual([]);
  });

  test('a mocked position is accepted and stays marked after an honest clock-out', async () => {
    await punch('in', { mocked: true });
    const { body: entry } = await punch('out');
    expect((await detailOf(entry)).remarks).toContain('mocked_location');
  });
});

describe('the fence', () => {
  test('500 m away is refused with the distance, and leaves no trace', async () => {
    const id = randomUUID();
    expect(await punch('in', { id, metresNorth: 500 })).toMatchObject(
      refusal(422, 'outside_geofence', { distanceM: 500, radiusM: 100 }),
    );
    expect(await entries()).toEqual([]);
    expect(
      await world.asSystem(({ db }) => db.select().from(handledEdits).where(eq(handledEdits.id, id))),
    ).toEqual([]);
  });

  test("the clock-out is judged by its own accuracy, not by the clock-in's", async () => {
    await punch('in', { accuracy: 50 });
    expect(await punch('out', { metresNorth: 140, accuracy: 5 })).toMatchObject(
      refusal(422, 'outside_geofence'),
    );
    expect(await entries()).toMatchObject([{ status: 'open', outLat: null }]);
  });

  test('a fix that is inaccurate, has no accuracy or is old is told to move outside', async () => {
    for (const fix of [
      { accuracy: 151 },
      { accuracy: null },
      { accuracy: undefined },
      { fixTime: addMs(START, -30_001) },
    ]) {
      expect(await punch('in', fix)).toMatchObject(
        refusal(422, 'poor_fix', { message: 'Move outside and try again.' }),
      );
    }
  });

  test('a phone that is 15 minutes fast is accepted, at server time', async () => {
    const deviceTime = addMs(START, 15 * MINUTE_MS);
    expect((await punch('in', { deviceTime, fixTime: addMs(deviceTime, -2000) })).body.clockIn).toBe(START);
  });

  test('an impossible fix is refused at its fields', async () => {
    const { status, error } = await punch('in', { lat: 91, accuracy: -1 });
    expect([status, Object.keys(error.fields).sort()]).toEqual([400, ['accuracy', 'lat']]);
  });
});

describe('breaks', () => {
  test('several breaks add up', async () => {
    await punch('in');
    for (const minutes of [10, 20]) {
      wait(60);
      expect((await punchBreak('startBreak')).body.breakStartedAt).toBe(world.clock.now());
      wait(minutes);
      await punchBreak('endBreak');
    }
    expect((await punch('out')).body).toMatchObject({ breakMin: 30, breakStartedAt: null, workedMin: 120 });
  });

  test('a break starts only at work, starts once, and ends once', async () => {
    expect(await punchBreak('startBreak')).toMatchObject(refusal(409, 'not_clocked_in'));
    await punch('in');
    expect(await punchBreak('endBreak')).toMatchObject(refusal(409, 'no_break_running'));
    await punchBreak('startBreak');
    expect(await punchBreak('startBreak')).toMatchObject(refusal(409, 'break_running'));
  });

  test('a break that still runs at clock-out needs its real length', async () => {
    await punch('in');
    await punchBreak('startBreak');
    wait(240);
    expect(await punch('out')).toMatchObject(refusal(409, 'break_running'));
    expect(await punch('out', { breakMin: 241 })).toMatchObject(refusal(422, 'break_too_long'));
    expect(await entries()).toMatchObject([{ status: 'open', breakStartedAt: START }]);
    expect((await punch('out', { breakMin: 30 })).body).toMatchObject({
      workedMin: 210,
      breakStartedAt: null,
    });
  });

  test('minutes can be entered until the entry is confirmed, and the history keeps the old ones', async () => {
    await punch('in');
    wait(120);
    const { body: entry } = await punch('out', { breakMin: 30 });

    expect(await enterBreak(owner, entry, 15)).toMatchObject(refusal(403, 'not_allowed'));
    expect(await enterBreak(mira, entry, 121)).toMatchObject(refusal(422, 'break_too_long'));
    expect((await enterBreak(mira, entry, 15)).body).toMatchObject({ workedMin: 105, earningsCents: 2450 });
    expect((await detailOf(entry)).history).toMatchObject([
      { action: 'break_entered', before: { breakMin: 0 }, after: { breakMin: 30 } },
      { action: 'break_entered', before: { breakMin: 30 }, after: { breakMin: 15 } },
    ]);

    await owner.call('POST /timeentries/confirm', { body: { ids: [entry.id] } });
    expect(await enterBreak(mira, entry, 0)).toMatchObject(refusal(409, 'break_settled'));
  });

  test('entering minutes ends a break that was left running', async () => {
    const { body: entry } = await punch('in');
    await punchBreak('startBreak');
    wait(180);
    expect((await enterBreak(mira, entry, 20)).body).toMatchObject({
      status: 'open',
      breakMin: 20,
      breakStartedAt: null,
    });
  });
});

describe('a forgotten clock-out', () => {
  const [MONDAY_17, MONDAY_23, TUESDAY_16] = [
    '2027-01-11T16:00:00.000Z',
    '2027-01-11T22:00:00.000Z',
    '2027-01-12T15:00:00.000Z',
  ];

  test("never becomes a silent 23 hour entry, and does not stop Tuesday's shift", async () => {
    world.clock.set(MONDAY_17);
    await punch('in');
    world.clock.set(TUESDAY_16);

    expect(await punch('in')).toMatchObject(refusal(409, 'clock_out_forgotten'));
    expect(await punch('out')).toMatchObject(refusal(409, 'clock_out_forgotten'));
    expect(await entries()).toMatchObject([{ status: 'open', flagged: true }]);

    const { body: settled } = await settle(MONDAY_23, 30);
    expect(settled).toMatchObject({
      status: 'edited',
      selfReported: true,
      clockOut: MONDAY_23,
      workedMin: 330,
    });
    expect((await detailOf(settled)).history).toMatchObject([{ action: 'self_reported', byName: 'Mira' }]);
    expect((await punch('in')).body.clockIn).toBe(TUESDAY_16);
  });

  test('exactly 16 hours can still be punched', async () => {
    await punch('in');
    wait(16 * 60);
    expect((await punch('out')).body.workedMin).toBe(960);
  });

  test('is still shown weeks later', async () => {
    await punch('in');
    wait(21 * 24 * 60);
    expect(await entries()).toMatchObject([{ clockIn: START, status: 'open' }]);
  });

  test('can be settled from home before 16 hours, with an end that lies between the start and now', async () => {
    await punch('in');
    wait(9 * 60);
    expect(await settle(addMs(START, -HOUR_MS))).toMatchObject(refusal(422, 'end_before_start'));
    expect(await settle(addMs(START, 10 * HOUR_MS))).toMatchObject(refusal(422, 'time_in_future'));
    expect((await settle(addMs(START, 8 * HOUR_MS))).body.workedMin).toBe(480);
    expect(await settle(addMs(START, 8 * HOUR_MS))).toMatchObject(refusal(409, 'not_clocked_in'));
  });
});
