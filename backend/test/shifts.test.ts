import { randomUUID } from 'node:crypto';
import { addDays, addMs, HOUR_MS, localDate, MINUTE_MS } from '@shift/domain/calendar';
import { HEADERS } from '@shift/domain/headers';
import { REQUEST_STATUSES } from '@shift/domain/roster/request';
import { spanAt } from '@shift/domain/roster/shift';
import { describe, expect, test } from 'vitest';
import { START, startWorld } from './support/world';

const world = await startWorld();

const hours = (date, start, end) => spanAt({ date, start, end }, 'Europe/Berlin');

async function cafe() {
  const owner = await world.business();
  const mira = await world.hire(owner, { name: 'Mira' });
  const fields = (changes) => ({ memberId: mira.id, ...hours('2027-01-08', '09:00', '17:00'), ...changes });
  return { owner, mira, fields, plan: (changes) => owner.attempt('POST /shifts', { body: fields(changes) }) };
}

describe('planning a shift', () => {
  test('files an overnight shift under the business date of its start', async () => {
    const { mira, plan } = await cafe();
    const { status, body } = await plan({ ...hours('2027-01-09', '00:30', '06:00'), roleLabel: ' Bar ' });
    await plan(hours('2027-01-08', '18:00', '00:30'));

    expect(status).toBe(201);
    expect(body).toMatchObject({
      date: '2027-01-09',
      roleLabel: 'Bar',
      breakMin: 0,
      note: '',
      templateIds: [],
    });
    expect(await mira.call('GET /shifts', { query: { from: '2027-01-09', to: '2027-01-09' } })).toEqual([
      body,
    ]);
  });

  test('needs an end after the start, at most 16 hours, and a shorter break', async () => {
    const { owner, plan } = await cafe();
    const start = '2027-01-08T05:00:00.000Z';
    const lasting = (ms) => ({ start, end: addMs(start, ms) });

    expect(await plan(lasting(-HOUR_MS))).toMatchObject({
      status: 422,
      error: { fields: { end: { code: 'shift_reversed' } } },
    });
    expect((await plan(lasting(0))).error.code).toBe('shift_reversed');
    expect((await plan(lasting(16 * HOUR_MS + 1))).error.code).toBe('shift_too_long');
    expect((await plan({ ...lasting(HOUR_MS), breakMin: 60 })).error.code).toBe('shift_all_break');

    const { body: longest } = await plan(lasting(16 * HOUR_MS));
    const stretched = await owner.attempt('PATCH /shifts/:id', {
      params: longest,
      body: { start: addMs(start, -MINUTE_MS) },
    });
    expect(stretched.error.code).toBe('shift_too_long');
  });

  test("blocks an overlap with the same member's shift, but not a touch or a colleague's", async () => {
    const { owner, mira, plan } = await cafe();
    await plan();

    expect(await plan(hours('2027-01-08', '16:59', '20:00'))).toMatchObject({
      status: 409,
      error: { code: 'shift_overlap' },
    });
    expect((await plan(hours('2027-01-08', '17:00', '20:00'))).status).toBe(201);
    const { body: owners } = await plan({ memberId: owner.id });
    const handedOver = await owner.attempt('PATCH /shifts/:id', {
      params: owners,
      body: { memberId: mira.id },
    });
    expect(handedOver.error.code).toBe('shift_overlap');
  });

  test('lets one of several overlapping shifts through when they are sent at once', async () => {
    const { plan } = await cafe();
    const answers = await Promise.all([plan(), plan(), plan(), plan()]);
    expect(answers.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409]);
  });

  test('is only for active members of the same business', async () => {
    const { owner, plan } = await cafe();
    expect((await plan({ memberId: (await world.applicant(owner)).id })).error.code).toBe('not_on_team');
    expect((await plan({ memberId: (await world.business()).id })).status).toBe(404);
  });

  test('needs the roster permission, and does not reach into another business', async () => {
    const { owner, mira, fields, plan } = await cafe();
    const { body: shift } = await plan();
    const rival = await world.business();
    const body = { ...fields(), shifts: [fields()], ids: [shift.id] };

    for (const endpoint of [
      'POST /shifts',
      'PATCH /shifts/:id',
      'DELETE /shifts/:id',
      'POST /shifts/add-many',
    ]) {
      expect((await mira.attempt(endpoint, { params: shift, body })).status).toBe(403);
      expect((await rival.attempt(endpoint, { params: shift, body })).status).toBe(404);
    }
    expect((await mira.attempt('POST /shifts/delete-many', { body })).status).toBe(403);
    await rival.call('POST /shifts/delete-many', { body });
    expect(await rival.call('GET /shifts')).toEqual([]);
    expect(await owner.call('GET /shifts')).toEqual([shift]);
  });
});

describe('changing a shift', () => {
  test('leaves alone what the change does not name', async () => {
    const { owner, plan } = await cafe();
    const details = { breakMin: 30, roleLabel: 'Bar', templateIds: [randomUUID()] };
    const { body: shift } = await plan(details);
    await owner.call('PATCH /shifts/:id', { params: shift, body: { note: 'Terrace' } });
    expect(await owner.call('GET /shifts')).toMatchObject([{ ...details, note: 'Terrace' }]);
  });

  test('keeps the later of two edits, whichever arrives last, and says so', async () => {
    const { owner, plan } = await cafe();
    const manager = await world.hire(owner, { permissions: ['roster'] });
    const { body: shift } = await plan();
    world.clock.advance(10 * MINUTE_MS);
    await owner.call('PATCH /shifts/:id', { params: shift, body: { note: 'later' } });

    const synced = await manager.attempt('PATCH /shifts/:id', {
      params: shift,
      body: { note: 'earlier, offline' },
      headers: { [HEADERS.editedAt]: addMs(START, MINUTE_MS), [HEADERS.seenVersion]: shift.updatedAt },
    });
    expect(synced.headers.get(HEADERS.conflict)).toBe('lost');
    expect(await owner.call('GET /shifts')).toMatchObject([{ note: 'later' }]);
  });

  test('does not bring back one that was deleted, and nor does a resend', async () => {
    const { owner, plan } = await cafe();
    const id = randomUUID();
    await plan({ id });
    await owner.call('DELETE /shifts/:id', { params: { id } });

    expect((await plan({ id })).status).toBe(201);
    expect((await owner.attempt('PATCH /shifts/:id', { params: { id }, body: { note: 'x' } })).status).toBe(
      404,
    );
    expect(await owner.call('GET /shifts')).toEqual([]);
  });

  test('reaches every open app, and notifies both members of a swap', async () => {
    const { owner, mira, plan } = await cafe();
    const rui = await world.hire(owner);
    const { events } = await rui.listen();
    await plan(hours('2027-01-04', '09:00', '17:00'));
    const { body: shift } = await plan();
    await expect.poll(() => events).toContainEqual({ type: 'shift.changed', id: shift.id });

    await owner.call('PATCH /shifts/:id', { params: shift, body: { memberId: rui.id } });
    const notice = { type: 'shift_changed', date: '2027-01-08' };
    expect(await mira.call('GET /notifications')).toMatchObject([notice, notice]);
    expect(await rui.call('GET /notifications')).toMatchObject([notice]);
  });
});

describe('planning many shifts', () => {
  const week = (fields) =>
    [13, 11, 12].map((day) => fields({ id: randomUUID(), ...hours(`2027-01-${day}`, '09:00', '17:00') }));

  test('notifies each member once, and can be undone', async () => {
    const { owner, mira, fields } = await cafe();
    const shifts = week(fields);
    await owner.call('POST /shifts/add-many', { body: { shifts } });
    expect(await mira.call('GET /shifts')).toHaveLength(3);
    expect(await mira.call('GET /notifications')).toMatchObject([{ date: '2027-01-11' }]);

    await owner.call('POST /shifts/delete-many', { body: { ids: shifts.map(({ id }) => id) } });
    expect(await mira.call('GET /shifts')).toEqual([]);
  });

  test('plans none if one of them overlaps', async () => {
    const { owner, fields, plan } = await cafe();
    const { body: shift } = await plan(hours('2027-01-12', '16:00', '20:00'));
    expect((await owner.attempt('POST /shifts/add-many', { body: { shifts: week(fields) } })).status).toBe(
      409,
    );
    expect(await owner.call('GET /shifts')).toEqual([shift]);
  });
});

describe("the demo's roster", () => {
  test.each([
    '2027-01-06T10:00:00.000Z',
    '2027-01-10T22:30:00.000Z',
    '2027-01-10T23:10:00.000Z',
    '2027-03-28T03:00:00.000Z',
    '2027-10-31T01:30:00.000Z',
  ])('is complete when it is opened at %s', async (now) => {
    world.clock.set(now);
    const visitor = await world.demo('en');
    const today = localDate(now, 'Europe/Berlin');
    const shifts = await visitor.call('GET /shifts', {
      query: { from: addDays(today, -60), to: addDays(today, 30) },
    });
    const mira = (await visitor.call('GET /members')).find(({ name }) => name === 'Mira Sander');

    expect(shifts.map(({ date }) => date)).toEqual(
      expect.arrayContaining([addDays(today, -42), addDays(today, 14)]),
    );
    expect(shifts.filter(({ start, end }) => start <= now && now < end)).not.toEqual([]);
    expect(
      shifts.find(({ memberId, date }) => memberId === mira.id && date === today).templateIds,
    ).not.toEqual([]);
    expect(new Set((await visitor.call('GET /requests')).map(({ status }) => status))).toEqual(
      new Set(REQUEST_STATUSES),
    );
  });
});
