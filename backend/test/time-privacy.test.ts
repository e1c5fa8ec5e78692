import { endpoints } from '@shift/domain/api/catalogue';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { on } from './support/calls';
import { addEntry, confirmation, times, work } from './support/hours';
import { DOOR } from './support/people';
import { START, startWorld } from './support/world';

const world = await startWorld();
let owner, emil;

beforeEach(async () => {
  owner = await world.business();
  emil = await world.hire(owner, { hourlyWageCents: 1400 });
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

  test('do not exist for another business', async () => {
    const rival = await world.business();
    expect(await attemptsOnEmil(rival)).toEqual(new Set([404]));
    expect(await rival.call('GET /timeentries', { query: { memberId: emil.id } })).toEqual([]);
  });

  test('are closed to a colleague on every route', async () => {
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

  test('leave no trace in anything that a colleague may read', async () => {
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

  test('are announced to their member and to managers, but not to a colleague', async () => {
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

describe('an open report', () => {
  test('is told of confirmed hours and wages, but not of punches', async () => {
    const { events } = await owner.listen();
    async function isToldOf(action) {
      await action();
      await owner.call('PATCH /business', { body: { name: 'The last event' } });
      await vi.waitFor(() => expect(events.at(-1)?.type).toBe('business.changed'), 5000);
      return events.splice(0).some(({ type }) => type === 'payroll.changed');
    }
    const entry = await addEntry(owner, emil, '2027-01-04 09:00-12:00');
    const move = (way) => owner.call(`POST /timeentries/${way}`, { body: { ids: [entry.id] } });

    expect(await isToldOf(() => work(world, emil, '2027-01-05 09:00-12:00'))).toBe(false);
    expect(await isToldOf(() => move('confirm'))).toBe(true);
    expect(await isToldOf(() => owner.call('PATCH /members/:id', on(emil, { hourlyWageCents: 1500 })))).toBe(
      true,
    );
    expect(await isToldOf(() => move('reopen'))).toBe(true);
  });
});
