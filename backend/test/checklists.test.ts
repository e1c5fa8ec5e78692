import { randomUUID } from 'node:crypto';
import { HEADERS } from '@shift/domain/headers';
import { describe, expect, test } from 'vitest';
import { dueChecklists } from '../src/services/checklists/templates';
import { tenantTransaction } from '../src/services/transactions';
import { START, startWorld } from './support/world';

const world = await startWorld();

const [FRIDGE, FLOOR] = [randomUUID(), randomUUID()];
const ITEMS = [
  { id: FRIDGE, label: 'Fridge', type: 'temperature', minC: 0, maxC: 7 },
  { id: FLOOR, label: 'Mop the floor', type: 'check' },
];

async function kitchen(kind = 'hygiene') {
  const owner = await world.business();
  const emil = await world.hire(owner);
  const template = await owner.call('POST /checklists/templates', {
    body: { kind, title: 'Kitchen', items: ITEMS },
  });
  const params = { id: randomUUID() };
  return {
    owner,
    emil,
    template,
    record: (member, answer, { shiftId, headers } = {}) =>
      member.attempt('PUT /checklists/runs/:id', {
        params,
        headers,
        body: { templateId: template.id, shiftId, results: [answer] },
      }),
    complete: (member, headers) => member.attempt('POST /checklists/runs/:id/complete', { params, headers }),
    due: async () =>
      (await tenantTransaction(world.server, owner.business.id, dueChecklists)).map(({ title }) => title),
  };
}

describe('a run', () => {
  test('with an unexplained temperature is saved as not compliant, and completes only with a note', async () => {
    const { emil, record, complete } = await kitchen();
    await record(emil, { itemId: FLOOR, done: true });
    expect((await complete(emil)).error.code).toBe('temperature_missing');

    expect((await record(emil, { itemId: FRIDGE, valueC: 9, correctiveNote: '  ' })).body.compliant).toBe(
      false,
    );
    expect((await complete(emil)).error.code).toBe('corrective_note_needed');

    await record(emil, { itemId: FRIDGE, valueC: 9, correctiveNote: 'Closed the door' });
    expect((await complete(emil)).body).toMatchObject({
      compliant: true,
      completedAt: START,
      date: '2027-01-06',
    });
  });

  test('cannot change once it is completed, and a second completion changes nothing', async () => {
    const { owner, emil, record, complete } = await kitchen();
    await record(owner, { itemId: FRIDGE, valueC: 7 });
    await complete(emil);
    world.clock.advance(60_000);

    expect((await record(owner, { itemId: FRIDGE, valueC: 4 })).error.code).toBe('run_completed');
    expect((await complete(owner)).body).toMatchObject({
      memberId: emil.id,
      completedAt: START,
      results: [{ valueC: 7 }],
    });
  });

  test('is shared: the later answer wins item by item, and the loser is told', async () => {
    const { owner, emil, record } = await kitchen();
    const { events } = await emil.listen();
    world.clock.advance(60_000);
    const { id } = (await record(owner, { itemId: FRIDGE, valueC: 5 })).body;
    await expect.poll(() => events).toContainEqual({ type: 'checklist.changed', id });

    const earlier = { headers: { [HEADERS.editedAt]: START } };
    expect(
      (await record(emil, { itemId: FLOOR, done: true }, earlier)).headers.get(HEADERS.conflict),
    ).toBeNull();
    const { body, headers } = await record(emil, { itemId: FRIDGE, valueC: 3 }, earlier);

    expect(headers.get(HEADERS.conflict)).toBe('lost');
    expect(body.results).toMatchObject([
      { valueC: 5, answeredBy: owner.id },
      { done: true, answeredBy: emil.id },
    ]);
  });

  test("keeps one person's answers in the order sent, even if a slow connection dated the first one later", async () => {
    const { emil, record } = await kitchen();
    world.clock.advance(2000);
    await record(emil, { itemId: FRIDGE, valueC: 50 });
    const { body } = await record(
      emil,
      { itemId: FRIDGE, valueC: 5 },
      { headers: { [HEADERS.editedAt]: START } },
    );
    expect(body.results).toMatchObject([{ valueC: 5 }]);
  });

  test('keeps its copy when the template is changed and deleted, and is found by its date', async () => {
    const { owner, emil, template, record, complete } = await kitchen();
    await record(emil, { itemId: FRIDGE, valueC: 9 });
    const params = { id: template.id };
    await owner.call('PATCH /checklists/templates/:id', {
      params,
      body: { title: 'Lax', items: [{ ...ITEMS[0], maxC: 10 }] },
    });
    await owner.call('DELETE /checklists/templates/:id', { params });

    expect((await complete(emil)).status).toBe(422);
    world.clock.set('2027-03-01T10:00:00Z');
    const on = (date) => emil.call('GET /checklists/runs', { query: { from: date, to: date } });
    expect(await on('2027-01-06')).toMatchObject([
      { title: 'Kitchen', items: [{ maxC: 7 }, { type: 'check' }] },
    ]);
    expect(await on('2027-01-07')).toEqual([]);
  });

  test("takes its shift's start date, also when it syncs the next day", async () => {
    const { owner, emil, record } = await kitchen();
    const shift = await owner.call('POST /shifts', {
      body: { memberId: emil.id, start: '2027-01-05T17:00:00Z', end: '2027-01-05T23:00:00Z' },
    });
    const halfPastMidnight = { [HEADERS.editedAt]: '2027-01-05T23:30:00.000Z' };

    const { body } = await record(
      emil,
      { itemId: FLOOR, done: true },
      { shiftId: shift.id, headers: halfPastMidnight },
    );

    expect(body).toMatchObject({ date: '2027-01-05', shiftId: shift.id });
  });

  test.each(["next week's", "a colleague's", 'a deleted'])(
    'is not tied to %s shift, and keeps its results',
    async (which) => {
      const { owner, emil, record } = await kitchen();
      const day = which === "next week's" ? '2027-01-13' : '2027-01-06';
      const memberId = which === "a colleague's" ? owner.id : emil.id;
      const { id } = await owner.call('POST /shifts', {
        body: { memberId, start: `${day}T09:00:00Z`, end: `${day}T15:00:00Z` },
      });
      if (which === 'a deleted') await owner.call('DELETE /shifts/:id', { params: { id } });

      const { body } = await record(emil, { itemId: FRIDGE, valueC: 4 }, { shiftId: id });

      expect(body).toMatchObject({ date: '2027-01-06', shiftId: null, results: [{ valueC: 4 }] });
    },
  );

  test('refuses an unknown item and an impossible temperature, and then has not begun', async () => {
    const { emil, record } = await kitchen();
    expect((await record(emil, { itemId: randomUUID(), done: true })).error.code).toBe(
      'unknown_checklist_item',
    );
    expect((await record(emil, { itemId: FRIDGE, valueC: -180 })).status).toBe(400);
    expect((await emil.call('GET /checklists')).runs).toEqual([]);
  });

  test('is out of reach of another business', async () => {
    const { emil, record, complete } = await kitchen();
    await record(emil, { itemId: FRIDGE, valueC: 4 });
    const stranger = await world.business();

    expect((await record(stranger, { itemId: FRIDGE, valueC: 9 })).status).toBe(404);
    expect((await complete(stranger)).status).toBe(404);
    expect(await stranger.call('GET /checklists')).toEqual({ templates: [], shifts: [], runs: [] });
  });
});

describe('a template', () => {
  test('is due until a run is completed, and again the next day; a custom one never is', async () => {
    const { owner, emil, record, complete, due } = await kitchen();
    await owner.call('POST /checklists/templates', {
      body: { kind: 'custom', title: 'Windows', items: ITEMS },
    });
    await record(emil, { itemId: FRIDGE, valueC: 4 });
    expect(await due()).toEqual(['Kitchen']);

    await complete(emil);
    expect(await due()).toEqual([]);
    world.clock.set('2027-01-06T23:00:00Z');
    expect(await due()).toEqual(['Kitchen']);
  });

  test('stays deleted when an old edit arrives, until the deletion is undone', async () => {
    const { owner, template, due } = await kitchen();
    const params = { id: template.id };
    await owner.call('DELETE /checklists/templates/:id', { params });

    expect(
      (await owner.attempt('PATCH /checklists/templates/:id', { params, body: { title: 'Late' } })).status,
    ).toBe(404);
    expect(await due()).toEqual([]);
    await owner.call('POST /checklists/templates/:id/restore', { params });
    expect(await owner.call('GET /checklists/templates')).toMatchObject([{ title: 'Kitchen' }]);
  });

  test('needs the permission, and names what is wrong with it', async () => {
    const { owner, emil } = await kitchen();
    const create = (member, items) =>
      member.attempt('POST /checklists/templates', { body: { kind: 'custom', title: 'X', items } });

    expect((await create(emil, ITEMS)).status).toBe(403);
    expect((await create(owner, [])).error.fields).toEqual({ items: { code: 'required' } });
    expect((await create(owner, [ITEMS[0], ITEMS[0]])).error.fields).toEqual({ items: { code: 'invalid' } });
    expect((await create(owner, [{ ...ITEMS[0], minC: 8 }])).error.fields).toEqual({
      'items.0.maxC': { code: 'max_below_min' },
    });
  });
});

test('the demo has checklists to run, and a past run with a corrected temperature', async () => {
  const { templates, runs } = await (await world.demo('de')).call('GET /checklists');
  expect(templates.map(({ kind }) => kind).sort()).toEqual(['closing', 'custom', 'hygiene', 'opening']);
  expect(runs.every(({ compliant }) => compliant)).toBe(true);
  expect(runs.flatMap(({ results }) => results)).toContainEqual(
    expect.objectContaining({ valueC: 9, correctiveNote: expect.stringContaining('Tür') }),
  );
});
