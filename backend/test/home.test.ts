import { addMs, DAY_MS, HOUR_MS, MINUTE_MS } from '@shift/domain/calendar';
import { HEADERS } from '@shift/domain/headers';
import { describe, expect, test } from 'vitest';
import { punchByPhone } from './support/punches';
import { stockOf } from './support/stock';
import { readTables } from './support/tables';
import { START, startWorld } from './support/world';

const world = await startWorld();

const dashboardOf = (person) => person.call('GET /dashboard');
const newsOf = (person) => person.call('GET /notifications');
const askForLeave = (person) =>
  person.call('POST /requests', { body: { type: 'leave', from: '2027-02-01', to: '2027-02-02' } });
const shiftIn = (days, { id }) => {
  const start = addMs(START, days * DAY_MS);
  return { memberId: id, start, end: addMs(start, 4 * HOUR_MS) };
};

async function busyCafe() {
  const owner = await world.business();
  const [mira, rui] = [await world.hire(owner), await world.hire(owner)];
  await world.applicant(owner);
  await stockOf(owner).add({ quantity: 3, minQuantity: 4 });
  await askForLeave(mira);
  await owner.call('POST /checklists/templates', {
    body: {
      kind: 'opening',
      title: 'Opening',
      items: [{ id: crypto.randomUUID(), label: 'Lights', type: 'check' }],
    },
  });
  await punchByPhone(world, mira, 'in');
  await punchByPhone(world, rui, 'in');
  world.clock.advance(HOUR_MS);
  await punchByPhone(world, rui, 'out');
  return { owner, mira };
}

describe('the dashboard', () => {
  test('of a new business is empty, and suggests the first steps for 30 days', async () => {
    const owner = await world.business();
    expect(await dashboardOf(owner)).toEqual({
      lowStockCount: 0,
      dueChecklistCount: 0,
      pendingRequestCount: 0,
      timeToConfirmCount: 0,
      waitingMemberCount: 0,
      clockedIn: [],
      nextSteps: ['staff', 'roster', 'inventory', 'checklists'],
    });
    world.clock.advance(30 * DAY_MS);
    expect((await dashboardOf(owner)).nextSteps).toEqual([]);
  });

  test('counts what waits, names who is clocked in, and drops the steps that are done', async () => {
    const { owner, mira } = await busyCafe();
    expect(await dashboardOf(owner)).toEqual({
      lowStockCount: 1,
      dueChecklistCount: 1,
      pendingRequestCount: 1,
      timeToConfirmCount: 1,
      waitingMemberCount: 1,
      clockedIn: [{ memberId: mira.id, clockIn: START, breakMin: 0, breakStartedAt: null }],
      nextSteps: ['roster'],
    });
  });

  test("tells an employee nothing of colleagues' requests and hours", async () => {
    const { owner } = await busyCafe();
    expect(await dashboardOf(await world.hire(owner))).toMatchObject({
      pendingRequestCount: 0,
      timeToConfirmCount: 0,
      waitingMemberCount: 0,
      clockedIn: null,
      nextSteps: [],
    });
  });
});

describe('events', () => {
  const add = (person, title, date) => person.call('POST /events', { body: { title, date } });
  const titles = async (person, query) =>
    (await person.call('GET /events', { query })).map(({ title }) => title);

  test('reach the whole team live and in order, from a year back to any time ahead', async () => {
    const owner = await world.business();
    const mira = await world.hire(owner);
    const { events } = await mira.listen();
    const { id } = await add(owner, 'Wedding', '2029-06-02');
    await add(owner, 'Quiz', '2027-01-08');
    await add(owner, 'Opening', '2025-12-01');

    await expect.poll(() => events).toContainEqual({ type: 'event.changed', id });
    expect(await titles(mira)).toEqual(['Quiz', 'Wedding']);
    expect(await titles(mira, { from: '2027-01-08', to: '2027-01-08' })).toEqual(['Quiz']);
  });

  test('need a title and a real date', async () => {
    const { error } = await (
      await world.business()
    ).attempt('POST /events', { body: { title: ' ', date: '2027-02-30' } });
    expect(Object.keys(error.fields)).toEqual(['title', 'date']);
  });

  test('keep the later of two edits, and stay deleted', async () => {
    const owner = await world.business();
    const manager = await world.hire(owner, { role: 'manager' });
    const params = await add(owner, 'Quiz', '2027-01-08');
    world.clock.advance(MINUTE_MS);
    await owner.call('PATCH /events/:id', { params, body: { title: 'Pub quiz' } });

    const headers = {
      [HEADERS.editedAt]: START,
      [HEADERS.deviceTime]: world.clock.now(),
      [HEADERS.seenVersion]: params.updatedAt,
    };
    const sendOlderEdit = () =>
      manager.attempt('PATCH /events/:id', { params, headers, body: { title: 'Bingo' } });
    expect((await sendOlderEdit()).headers.get(HEADERS.conflict)).toBe('lost');
    expect(await titles(owner)).toEqual(['Pub quiz']);

    await owner.call('DELETE /events/:id', { params });
    expect((await sendOlderEdit()).status).toBe(404);
    expect(await titles(owner)).toEqual([]);
  });
});

describe('notifications', () => {
  test('of a planned week tell each member once, of their own first day', async () => {
    const owner = await world.business();
    const [mira, rui] = [await world.hire(owner), await world.hire(owner)];
    const shifts = [shiftIn(3, mira), shiftIn(1, mira), shiftIn(4, mira), shiftIn(2, rui)];
    await owner.call('POST /shifts/add-many', { body: { shifts } });
    expect(await newsOf(mira)).toMatchObject([{ type: 'shift_changed', date: '2027-01-07' }]);
    expect(await newsOf(rui)).toMatchObject([{ type: 'shift_changed', date: '2027-01-08' }]);
  });

  test('obey the switch of their topic, for that member alone', async () => {
    const owner = await world.business();
    const manager = await world.hire(owner, { role: 'manager' });
    await manager.call('PATCH /me', { body: { mutedTopics: ['requests'] } });
    await askForLeave(await world.hire(owner));
    expect(await newsOf(manager)).toMatchObject([{ type: 'member_waiting' }]);
    expect(await newsOf(owner)).toContainEqual(expect.objectContaining({ type: 'request_made' }));
  });

  test('are marked as read only by their recipient, and are forgotten after 90 days', async () => {
    const owner = await world.business();
    const mira = await world.hire(owner);
    const body = { ids: (await newsOf(owner)).map(({ id }) => id) };
    await mira.call('POST /notifications/read', { body });
    expect(await newsOf(owner)).toMatchObject([{ readAt: null }]);
    await owner.call('POST /notifications/read', { body });

    world.clock.advance(89 * DAY_MS);
    await world.runJobs();
    expect(await newsOf(owner)).toMatchObject([{ readAt: START }]);
    world.clock.advance(2 * DAY_MS);
    await world.runJobs();
    expect(await newsOf(owner)).toEqual([]);
  });

  test("keep a device's token until it signs out", async () => {
    const owner = await world.business();
    const storedTokens = async () =>
      (await readTables(world.server.driver)).sessions.map((row) => row.push_token);
    await owner.call('POST /devices', { body: { token: 'local:phone', platform: 'android' } });
    expect(await storedTokens()).toContain('local:phone');
    await owner.call('POST /auth/logout');
    expect(await storedTokens()).not.toContain('local:phone');
  });
});
