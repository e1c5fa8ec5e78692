import { randomUUID } from 'node:crypto';
import { endpoints } from '@shift/domain/api/catalogue';
import { addMs, DAY_MS, HOUR_MS, MINUTE_MS } from '@shift/domain/calendar';
import { addedByHand, afterEdit, afterVoiding } from '@shift/domain/time/entry-edits';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { addConfirmed, addEntry, confirmation, planShift, punchAt, times, work } from './support/hours';
import { DOOR, PASSWORD } from './support/people';
import { START, startWorld } from './support/world';

const world = await startWorld();
let owner, emil;

beforeEach(async () => {
  owner = await world.business();
  emil = await world.hire(owner, { hourlyWageCents: 1400 });
});

const on = ({ id }, body) => ({ params: { id }, body });
const detailOf = (entry, viewer = owner) => viewer.call('GET /timeentries/:id', on(entry));
const review = (query) => owner.call('GET /timeentries/review', { query });
const refusal = (status, code) => ({ status, error: { code } });
const notificationsOf = async (person, type) =>
  (await person.call('GET /notifications')).filter((one) => one.type === type);

describe('an entry by hand', () => {
  it('is manual and pending, and needs a note', async () => {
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

  it.each([
    ['2027-01-06 09:00-11:01', 'clockOut', 'time_in_future'],
    ['2027-01-05 09:00-09:00', 'clockOut', 'end_before_start'],
    ['2027-01-05 09:00-10:00 61', 'breakMin', 'break_too_long'],
  ])('of %s is refused at %s', async (text, field, code) => {
    const answer = await owner.attempt('POST /timeentries', {
      body: { memberId: emil.id, ...times(text), editNote: 'x' },
    });
    expect(answer).toMatchObject({ status: 422, error: { fields: { [field]: { code } } } });
  });

  it('is added once, however often it is sent', async () => {
    const body = { id: randomUUID(), memberId: emil.id, ...times('2027-01-05 09:00-11:00'), editNote: 'x' };
    const answers = await Promise.all([1, 2, 3].map(() => owner.attempt('POST /timeentries', { body })));
    expect(answers.map(({ status }) => status)).toEqual([201, 201, 201]);
    expect(await emil.call('GET /timeentries')).toHaveLength(1);
  });

  it('may start in the minute of a clock-out, but not before it', async () => {
    await punchAt(world, emil, 'in', '2027-01-06T10:00:00.000Z');
    await punchAt(world, emil, 'out', '2027-01-06T13:00:40.000Z');
    world.clock.advance(5 * HOUR_MS);
    await expect(addEntry(owner, emil, '2027-01-06 13:59-16:00')).rejects.toThrow(/409.*entry_overlap/);
    expect((await addEntry(owner, emil, '2027-01-06 14:00-16:00')).workedMin).toBe(120);
  });

  it('loses to another that overlaps it, even if both arrive at once', async () => {
    const outcomes = await Promise.allSettled(
      ['09:00-12:00', '11:00-14:00'].map((span) => addEntry(owner, emil, `2027-01-05 ${span}`)),
    );
    expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });
});

describe('an edit', () => {
  it('reopens a confirmed entry, and keeps the original where the employee can see it', async () => {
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

  it('moves the entry to the day of its new start', async () => {
    const entry = await addEntry(owner, emil, '2027-01-05 00:10-04:00');
    const body = { ...times('2027-01-04 23:50-04:00'), editNote: 'Came earlier' };
    expect(await owner.call('PATCH /timeentries/:id', on(entry, body))).toMatchObject({
      date: '2027-01-04',
      workedMin: 250,
    });
  });

  it('of only the end leaves a start at the first 02:30 of the autumn night where it is', async () => {
    world.clock.set('2027-11-01T10:00:00.000Z');
    const boss = await world.business();
    const entry = await addEntry(boss, boss, '2027-10-31 02:30-04:00');
    const body = { clockOut: times('2027-10-31 02:30-05:00').clockOut, editNote: 'Stayed on' };
    expect(await boss.call('PATCH /timeentries/:id', on(entry, body))).toMatchObject({
      clockIn: '2027-10-31T00:30:00.000Z',
      workedMin: 210,
    });
  });

  it('leaves a running entry running, until it gives an end', async () => {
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

  it('that was made offline loses to a later one by someone else', async () => {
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
});

it('a voided entry stays on record, earns nothing and frees its time', async () => {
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

it('the app foresees offline what the server makes of adding, editing and voiding', async () => {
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

describe('confirming', () => {
  it('takes none of the entries if one changed since it was seen', async () => {
    const entries = [
      await addEntry(owner, emil, '2027-01-04 09:00-12:00'),
      await work(world, emil, '2027-01-05 09:00-12:00'),
    ];
    await emil.call('PUT /timeentries/:id/break', on(entries[1], { breakMin: 5 }));
    expect(await owner.attempt('POST /timeentries/confirm', confirmation(...entries))).toMatchObject({
      status: 409,
      error: { code: 'entry_changed', ids: [entries[1].id] },
    });
    expect((await review()).entries).toHaveLength(2);
  });

  it('counts once when it is repeated, and can be taken back', async () => {
    const entries = [
      await addEntry(owner, emil, '2027-01-04 09:00-12:00'),
      await work(world, emil, '2027-01-05 09:00-12:00'),
    ];
    const answers = await Promise.all(
      [1, 2].map(() => owner.call('POST /timeentries/confirm', confirmation(...entries))),
    );
    expect(answers.map(({ confirmed }) => confirmed).sort()).toEqual([0, 2]);

    await owner.call('POST /timeentries/reopen', confirmation(...entries));
    expect((await emil.call('GET /timeentries')).map(({ status }) => status)).toEqual(['edited', 'closed']);
    expect((await detailOf(entries[1])).history.map(({ action }) => action)).toEqual([
      'confirmed',
      'reopened',
    ]);
  });

  it('refuses an entry that is still open', async () => {
    const entry = await punchAt(world, emil, 'in', START);
    expect(await owner.attempt('POST /timeentries/confirm', confirmation(entry))).toMatchObject(
      refusal(409, 'entry_not_finished'),
    );
  });

  it('of one’s own hours is for the owner only', async () => {
    const manager = await world.hire(owner, { role: 'manager' });
    await expect(addConfirmed(manager, manager, '2027-01-05 09:00-12:00')).rejects.toThrow(/403.*own_hours/);
    await addConfirmed(owner, owner, '2027-01-05 09:00-12:00');
    expect((await owner.call('GET /reports/time')).rows).toMatchObject([{ memberId: owner.id }]);
  });
});

describe('the queue', () => {
  it('shows planned beside clocked times, with remarks that look past its range', async () => {
    await addConfirmed(owner, emil, '2027-01-03 18:00-23:30');
    await work(world, emil, '2027-01-04 08:00-12:00');
    await work(world, emil, '2027-01-05 09:00-16:00');
    const shift = await planShift(owner, emil, '2027-01-05 09:00-14:00');

    expect((await review({ from: '2027-01-04' })).entries).toMatchObject([
      {
        memberId: emil.id,
        planned: { start: shift.start, end: shift.end },
        remarks: ['short_break', 'far_from_plan'],
        workedMin: 420,
      },
      { planned: null, remarks: ['short_rest'] },
    ]);
  });

  it('names shifts that were never clocked, unless their member was away', async () => {
    await planShift(owner, emil, '2027-01-04 09:00-14:00');
    const missed = await planShift(owner, emil, '2027-01-05 09:00-14:00');
    await planShift(owner, emil, '2027-01-06 09:00-14:00');
    const sickness = await emil.call('POST /requests', {
      body: { type: 'sick', from: '2027-01-04', to: '2027-01-04' },
    });
    await owner.call('PATCH /requests/:id', on(sickness, { status: 'approved' }));

    expect((await review()).missedShifts).toMatchObject([{ id: missed.id, memberId: emil.id }]);
    await addEntry(owner, emil, '2027-01-05 09:00-14:00');
    expect((await review()).missedShifts).toEqual([]);
  });

  it('says what still waits before its range', async () => {
    await addEntry(owner, emil, '2026-12-28 09:00-12:00');
    await addEntry(owner, emil, '2026-12-30 09:00-12:00');
    expect(await review({ from: '2027-01-01' })).toMatchObject({
      entries: [],
      earlier: { count: 2, from: '2026-12-28' },
    });
  });
});

describe('a correction', () => {
  const ask = (text, entry) =>
    emil.call('POST /corrections', {
      body: { entryId: entry?.id, ...times(text), reason: 'My phone was dead' },
    });
  const decide = (correction, status) =>
    owner.attempt('POST /corrections/:id/decide', on(correction, { status, reply: 'I checked' }));

  it('changes the entry once it is approved, and both sides are told', async () => {
    const entry = await work(world, emil, '2027-01-05 09:00-12:00');
    const correction = await ask('2027-01-05 08:30-12:00', entry);
    expect((await review()).entries).toMatchObject([{ workedMin: 180, remarks: ['correction_asked'] }]);
    expect(await notificationsOf(owner, 'correction_asked')).toHaveLength(1);

    await decide(correction, 'approved');
    expect(await detailOf(entry, emil)).toMatchObject({
      status: 'edited',
      workedMin: 210,
      history: [{ action: 'corrected', note: 'My phone was dead' }],
    });
    expect(await emil.call('GET /corrections')).toMatchObject([
      { status: 'approved', reply: 'I checked', before: times('2027-01-05 09:00-12:00') },
    ]);
    expect(await notificationsOf(emil, 'correction_decided')).toMatchObject([{ approved: true }]);
  });

  it('adds a missing entry once, even if it is approved twice at once', async () => {
    const correction = await ask('2027-01-05 09:00-12:00 15');
    const answers = await Promise.all([decide(correction, 'approved'), decide(correction, 'approved')]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(await emil.call('GET /timeentries')).toMatchObject([{ source: 'manual', workedMin: 165 }]);
  });

  it('changes nothing when it is declined or withdrawn, and only one waits per entry', async () => {
    const entry = await work(world, emil, '2027-01-05 09:00-12:00');
    const first = await ask('2027-01-05 08:00-12:00', entry);
    await expect(ask('2027-01-05 07:00-12:00', entry)).rejects.toThrow('correction_pending');
    await emil.call('POST /corrections/:id/withdraw', on(first));
    expect(await decide(first, 'approved')).toMatchObject(refusal(409, 'correction_settled'));
    await decide(await ask('2027-01-05 07:00-12:00', entry), 'declined');
    expect(await detailOf(entry)).toMatchObject({ workedMin: 180, history: [] });
  });

  it('shows the manager the times that it would replace now', async () => {
    const entry = await work(world, emil, '2027-01-05 09:00-12:00');
    await ask('2027-01-05 08:00-12:00', entry);
    await owner.call('PATCH /timeentries/:id', on(entry, { breakMin: 30, editNote: 'x' }));
    expect(await owner.call('GET /corrections')).toMatchObject([{ before: { breakMin: 30 }, breakMin: 0 }]);
  });

  it('keeps waiting when approving it would pay a minute twice', async () => {
    await work(world, emil, '2027-01-05 09:00-12:00');
    expect(await decide(await ask('2027-01-05 11:00-14:00'), 'approved')).toMatchObject(
      refusal(409, 'entry_overlap'),
    );
    expect(await emil.call('GET /corrections')).toMatchObject([{ status: 'pending' }]);
  });
});

describe('with time', () => {
  it('an entry that is open past 16 hours is flagged, and managers are told once', async () => {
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
    expect(await detailOf(entry)).toMatchObject({
      flagged: true,
      clockOut: null,
      workedMin: 0,
      remarks: ['open_too_long'],
    });
  });

  it('coordinates are erased after 90 days, and the distance stays', async () => {
    const entry = await work(world, emil, '2027-01-05 11:00-12:00');
    for (const [days, lat] of [
      [28, DOOR.lat],
      [30, DOOR.lat],
      [30, DOOR.lat],
      [2, null],
    ]) {
      world.clock.advance(days * DAY_MS);
      await world.runJobs();
      expect(await detailOf(entry)).toMatchObject({
        inLat: lat,
        outLat: lat,
        inDistanceM: 0,
        outFence: DOOR,
      });
    }
  });
});

it('a deleted account leaves hours and pay, but no position and no note', async () => {
  const entry = await work(world, emil, '2027-01-05 09:00-12:00');
  await owner.call(
    'PATCH /timeentries/:id',
    on(entry, { breakMin: 30, editNote: 'Emil went to the dentist' }),
  );
  await emil.call('POST /corrections', { body: { ...times('2027-01-04 09:00-10:00'), reason: 'Emil here' } });
  await emil.call('DELETE /me', { body: { password: PASSWORD } });

  const kept = await detailOf(entry);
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

describe('someone else’s hours', () => {
  async function attemptsOnEmil(outsider) {
    const entry = await work(world, emil, '2027-01-05 09:00-12:00');
    const correction = await emil.call('POST /corrections', {
      body: { ...times('2027-01-04 09:00-10:00'), reason: 'x' },
    });
    const fields = { ...times('2027-01-03 09:00-10:00'), editNote: 'x', reason: 'x' };
    const calls = [
      ['GET /timeentries/:id', on(entry)],
      ['POST /timeentries', { body: { ...fields, id: entry.id, memberId: emil.id } }],
      ['PATCH /timeentries/:id', on(entry, fields)],
      ['POST /timeentries/:id/void', on(entry, fields)],
      ['PUT /timeentries/:id/break', on(entry, fields)],
      ['POST /timeentries/confirm', confirmation(entry)],
      ['POST /timeentries/reopen', confirmation(entry)],
      ['POST /corrections', { body: { ...fields, entryId: entry.id } }],
      ['POST /corrections/:id/decide', on(correction, { status: 'approved', reply: 'x' })],
      ['POST /corrections/:id/withdraw', on(correction)],
    ];
    return new Set(
      await Promise.all(calls.map(async ([name, input]) => (await outsider.attempt(name, input)).status)),
    );
  }

  it('do not exist for another business', async () => {
    const rival = await world.business();
    expect(await attemptsOnEmil(rival)).toEqual(new Set([404]));
    expect(await rival.call('GET /timeentries', { query: { memberId: emil.id } })).toEqual([]);
  });

  it('are closed to a colleague on every route', async () => {
    const colleague = await world.hire(owner);
    expect(await attemptsOnEmil(colleague)).toEqual(new Set([403, 404]));
    const query = { memberId: emil.id, hourlyWageCents: 1400 };
    for (const path of [
      'timeentries',
      'timeentries/review',
      'wages/effect',
      'reports/time',
      'reports/time.csv',
      'reports/time-totals.csv',
    ])
      expect((await colleague.attempt(`GET /${path}`, { query })).status).toBe(403);
    expect(await colleague.call('GET /timeentries')).toEqual([]);
    expect(await colleague.call('GET /corrections')).toEqual([]);
  });

  it('leave no trace in anything that a colleague may read', async () => {
    const colleague = await world.hire(owner);
    await owner.call('PATCH /members/:id', on(emil, { hourlyWageCents: 1777 }));
    const body = { direction: 'in', lat: 48.137777, lng: DOOR.lng, accuracy: 10, fixTime: START };
    const entry = await emil.call('POST /timeentries/clock', { body });

    const reads = Object.keys(endpoints).filter((name) => name.startsWith('GET '));
    for (const [name, id] of reads.flatMap((name) => [
      [name, emil.id],
      [name, entry.id],
    ])) {
      const { bytes } = await colleague.attempt(name, { params: { id } });
      expect(String(bytes), name).not.toMatch(new RegExp(`${entry.id}|:1777\\b|48\\.137777`));
    }
  });

  it('are announced to their member and to managers, but not to a colleague', async () => {
    const colleague = await world.hire(owner);
    const sockets = await Promise.all([emil, owner, colleague].map((person) => person.listen()));
    const entries = [
      await addEntry(owner, emil, '2027-01-04 09:00-12:00'),
      await addEntry(owner, emil, '2027-01-05 09:00-12:00'),
    ];
    await owner.call('POST /timeentries/confirm', confirmation(...entries));
    await emil.call('POST /corrections', { body: { ...times('2027-01-03 09:00-10:00'), reason: 'x' } });
    await owner.call('PATCH /members/:id', on(emil, { hourlyWageCents: 1500, wageValidFrom: '2027-01-01' }));
    await owner.call('PATCH /business', { body: { name: 'The last event' } });

    const typesOn = ({ events }) => events.map(({ type }) => type);
    await vi.waitFor(
      () => sockets.forEach((socket) => expect(typesOn(socket)).toContain('business.changed')),
      5000,
    );
    const heard = sockets.map((socket) =>
      ['timeentry.changed', 'correction.changed'].map((type) => typesOn(socket).includes(type)),
    );
    expect(heard).toEqual([
      [true, true],
      [true, true],
      [false, false],
    ]);
  });
});
