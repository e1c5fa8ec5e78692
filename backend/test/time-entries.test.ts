import { randomUUID } from 'node:crypto';
import { addMs, DAY_MS, HOUR_MS, MINUTE_MS } from '@shift/domain/calendar';
import { addedByHand, afterEdit, afterVoiding } from '@shift/domain/time/entry-edits';
import { beforeEach, describe, expect, test } from 'vitest';
import { notificationsOf, on, refusal } from './support/calls';
import { addConfirmed, addEntry, confirmation, detailOf, punchAt, times, work } from './support/hours';
import { DOOR, PASSWORD } from './support/people';
import { START, startWorld } from './support/world';

const world = await startWorld();
let owner, emil;

beforeEach(async () => {
  owner = await world.business();
  emil = await world.hire(owner, { hourlyWageCents: 1400 });
});

describe('an entry by hand', () => {
  test('is manual and pending, and needs a note', async () => {
    expect(await addEntry(owner, emil, '2027-01-05 09:00-11:00 15')).toMatchObject({
      source: 'manual',
      status: 'edited',
      date: '2027-01-05',
      workedMin: 105,
      earningsCents: 2450,
    });
    const body = { memberId: emil.id, ...times('2027-01-04 09:00-11:00'), editNote: ' ' };
    expect((await owner.attempt('POST /timeentries', { body })).error.fields).toEqual({
      editNote: { code: 'required' },
    });
  });

  test.each([
    ['2027-01-06 09:00-11:01', 'clockOut', 'time_in_future'],
    ['2027-01-05 09:00-09:00', 'clockOut', 'end_before_start'],
    ['2027-01-05 09:00-10:00 61', 'breakMin', 'break_too_long'],
  ])('of %s is refused at %s', async (text, field, code) => {
    const answer = await owner.attempt('POST /timeentries', {
      body: { memberId: emil.id, ...times(text), editNote: 'x' },
    });
    expect(answer).toMatchObject({ status: 422, error: { fields: { [field]: { code } } } });
  });

  test('is added once, however often it is sent', async () => {
    const body = { id: randomUUID(), memberId: emil.id, ...times('2027-01-05 09:00-11:00'), editNote: 'x' };
    const answers = await Promise.all([1, 2, 3].map(() => owner.attempt('POST /timeentries', { body })));
    expect(answers.map(({ status }) => status)).toEqual([201, 201, 201]);
    expect(await emil.call('GET /timeentries')).toHaveLength(1);
  });

  test('may start in the minute of a clock-out, but not before it', async () => {
    await punchAt(world, emil, 'in', '2027-01-06T10:00:00.000Z');
    await punchAt(world, emil, 'out', '2027-01-06T13:00:40.000Z');
    world.clock.advance(5 * HOUR_MS);
    await expect(addEntry(owner, emil, '2027-01-06 13:59-16:00')).rejects.toThrow(/409.*entry_overlap/);
    expect((await addEntry(owner, emil, '2027-01-06 14:00-16:00')).workedMin).toBe(120);
  });

  test('loses to another that overlaps it, even if both arrive at once', async () => {
    const outcomes = await Promise.allSettled(
      ['09:00-12:00', '11:00-14:00'].map((span) => addEntry(owner, emil, `2027-01-05 ${span}`)),
    );
    expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });
});

describe('an edit', () => {
  test('reopens a confirmed entry, and keeps the original where the employee can see it', async () => {
    const entry = await work(world, emil, '2027-01-05 09:00-12:00');
    await owner.call('POST /timeentries/confirm', confirmation(entry));
    await owner.call('PATCH /timeentries/:id', on(entry, { breakMin: 20, editNote: 'Took a break' }));

    expect(await detailOf(entry, emil)).toMatchObject({
      status: 'edited',
      source: 'phone',
      workedMin: 160,
      inDistanceM: 0,
      inFence: { ...DOOR, radiusM: 100 },
      history: [
        { action: 'confirmed', byName: 'Olga Owner' },
        {
          action: 'edited',
          note: 'Took a break',
          before: times('2027-01-05 09:00-12:00'),
          after: times('2027-01-05 09:00-12:00 20'),
        },
      ],
    });
    expect((await owner.call('GET /reports/time')).rows).toEqual([]);
  });

  test('moves the entry to the day of its new start', async () => {
    const entry = await addEntry(owner, emil, '2027-01-05 00:10-04:00');
    const body = { ...times('2027-01-04 23:50-04:00'), editNote: 'Came earlier' };
    expect(await owner.call('PATCH /timeentries/:id', on(entry, body))).toMatchObject({
      date: '2027-01-04',
      workedMin: 250,
    });
  });

  test('of only the end leaves a start at the first 02:30 of the autumn night where it is', async () => {
    world.clock.set('2027-11-01T10:00:00.000Z');
    const boss = await world.business();
    const entry = await addEntry(boss, boss, '2027-10-31 02:30-04:00');
    const body = { clockOut: times('2027-10-31 02:30-05:00').clockOut, editNote: 'Stayed on' };
    expect(await boss.call('PATCH /timeentries/:id', on(entry, body))).toMatchObject({
      clockIn: '2027-10-31T00:30:00.000Z',
      workedMin: 210,
    });
  });

  test('leaves a running entry running, until it gives an end', async () => {
    const entry = await punchAt(world, emil, 'in', START);
    await emil.call('POST /timeentries/break', { body: { action: 'startBreak' } });
    const edit = (fields) => owner.call('PATCH /timeentries/:id', on(entry, { ...fields, editNote: 'x' }));
    expect(await edit({ clockIn: addMs(START, -HOUR_MS) })).toMatchObject({
      status: 'open',
      breakStartedAt: START,
    });
    expect(await edit({ clockOut: START })).toMatchObject({
      status: 'edited',
      breakStartedAt: null,
      workedMin: 60,
    });
  });

  test('that was made offline loses to a later one by someone else', async () => {
    const manager = await world.hire(owner, { role: 'manager' });
    const entry = await work(world, emil, '2027-01-05 09:00-12:00');
    await owner.call('PATCH /timeentries/:id', on(entry, { breakMin: 30, editNote: 'Later' }));
    const headers = {
      'x-edited-at': addMs(START, -HOUR_MS),
      'x-device-time': START,
      'x-seen-version': entry.updatedAt,
    };
    const answer = await manager.attempt('PATCH /timeentries/:id', {
      ...on(entry, { breakMin: 10, editNote: 'Earlier' }),
      headers,
    });
    expect([answer.headers.get('x-edit-conflict'), answer.body.breakMin]).toEqual(['lost', 30]);
  });

  test.each([
    ['PATCH /timeentries/:id', { clockOut: addMs(START, -3 * HOUR_MS) }, 'lost', 300],
    ['POST /timeentries/:id/void', {}, 'lost', 300],
    ['PATCH /timeentries/:id', { clockIn: addMs(START, -7 * HOUR_MS) }, null, 360],
  ])(
    'that was queued before the clock-out leaves it standing: %s %j',
    async (name, edit, conflict, workedMin) => {
      const open = await punchAt(world, emil, 'in', addMs(START, -6 * HOUR_MS));
      await punchAt(world, emil, 'out', addMs(START, -HOUR_MS));
      world.clock.set(START);
      const answer = await owner.attempt(name, {
        ...on(open, { ...edit, editNote: 'Typed in the cellar' }),
        headers: {
          'x-edited-at': addMs(START, -2 * HOUR_MS),
          'x-device-time': START,
          'x-seen-version': open.updatedAt,
        },
      });
      expect([answer.headers.get('x-edit-conflict'), answer.body.workedMin]).toEqual([conflict, workedMin]);
    },
  );
});

test('a voided entry stays on record, earns nothing and frees its time', async () => {
  const entry = await addConfirmed(owner, emil, '2027-01-05 09:00-12:00');
  await owner.call('POST /timeentries/:id/void', on(entry, { editNote: 'Wrong person' }));

  expect(await emil.call('GET /timeentries')).toEqual([]);
  expect(await emil.call('GET /timeentries', { query: { voided: 'only' } })).toMatchObject([
    { status: 'voided', workedMin: 0, earningsCents: 0, editNote: 'Wrong person' },
  ]);
  expect((await owner.call('GET /reports/time')).rows).toEqual([]);
  expect(await owner.attempt('PATCH /timeentries/:id', on(entry, { editNote: 'x' }))).toMatchObject(
    refusal(409, 'entry_voided'),
  );
  expect((await addEntry(owner, emil, '2027-01-05 10:00-11:00')).workedMin).toBe(60);
});

test('the app foresees offline what the server makes of adding, editing and voiding', async () => {
  const added = {
    id: randomUUID(),
    memberId: owner.id,
    ...times('2027-01-05 00:30-04:00 10'),
    editNote: 'Added',
  };
  expect(await owner.call('POST /timeentries', { body: added })).toEqual(
    addedByHand(added, owner.business, START),
  );

  const entry = await addConfirmed(owner, emil, '2027-01-05 00:30-04:00');
  const edit = { ...times('2027-01-04 23:00-04:00 15'), editNote: 'Edited' };
  const edited = await owner.call('PATCH /timeentries/:id', on(entry, edit));
  expect(edited).toEqual({ ...afterEdit(entry, edit, 'Europe/Berlin'), updatedAt: edited.updatedAt });
  const voided = await owner.call('POST /timeentries/:id/void', on(entry, { editNote: 'Voided' }));
  expect(voided).toEqual({ ...afterVoiding(edited, 'Voided'), updatedAt: voided.updatedAt });
});

describe('with time', () => {
  test('an entry that is open past 16 hours is flagged, and managers are told once', async () => {
    const entry = await punchAt(world, emil, 'in', START);
    for (const [ms, count] of [
      [16 * HOUR_MS, 0],
      [MINUTE_MS, 1],
      [HOUR_MS, 1],
    ]) {
      world.clock.advance(ms);
      await world.runJobs();
      expect(await notificationsOf(owner, 'entry_open_too_long')).toHaveLength(count);
    }
    expect(await detailOf(entry, owner)).toMatchObject({
      flagged: true,
      clockOut: null,
      workedMin: 0,
      remarks: ['open_too_long'],
    });
  });

  test('coordinates are erased after 90 days, and the distance stays', async () => {
    const entry = await work(world, emil, '2027-01-05 11:00-12:00');
    for (const [days, lat] of [
      [28, DOOR.lat],
      [30, DOOR.lat],
      [30, DOOR.lat],
      [2, null],
    ]) {
      world.clock.advance(days * DAY_MS);
      await world.runJobs();
      expect(await detailOf(entry, owner)).toMatchObject({
        inLat: lat,
        outLat: lat,
        inDistanceM: 0,
        outFence: DOOR,
      });
    }
  });
});

test('a deleted account leaves hours and pay, but no position and no note', async () => {
  const entry = await work(world, emil, '2027-01-05 09:00-12:00');
  await owner.call(
    'PATCH /timeentries/:id',
    on(entry, { breakMin: 30, editNote: 'Emil went to the dentist' }),
  );
  await emil.call('POST /corrections', { body: { ...times('2027-01-04 09:00-10:00'), reason: 'Emil here' } });
  await emil.call('DELETE /me', { body: { password: PASSWORD } });

  const kept = await detailOf(entry, owner);
  expect(kept).toMatchObject({
    workedMin: 150,
    earningsCents: 3500,
    inLat: null,
    inLng: null,
    outLat: null,
    outLng: null,
  });
  expect(JSON.stringify([kept, await owner.call('GET /corrections')])).not.toContain('Emil');
});
