import { addMs, HOUR_MS } from '@shift/domain/calendar';
import { beforeEach, describe, expect, test } from 'vitest';
import { addConfirmed, addEntry, confirmation, linesOf } from './support/hours';
import { startWorld } from './support/world';

const world = await startWorld();
let owner;

beforeEach(async () => {
  owner = await world.business();
});

const employ = (name, hourlyWageCents) => owner.call('POST /members', { body: { name, hourlyWageCents } });
const changeFile = ({ id }, body, by = owner) => by.call('PATCH /members/:id', { params: { id }, body });
const report = (query, by = owner) => by.call('GET /reports/time', { query });
const dayLines = async (query, by = owner) => linesOf(await by.call('GET /reports/time.csv', { query }));
const totalLines = async (query, by = owner) =>
  linesOf(await by.call('GET /reports/time-totals.csv', { query }));

async function startOverAt(instant) {
  world.clock.set(instant);
  owner = await world.business();
}

test('holds only confirmed entries, one row per member and day, and counts what it leaves out', async () => {
  const [zoe, anne] = [await employ('Zoe', 1500), await employ('Änne', 1400)];
  await changeFile(anne, { personnelNumber: '0042' });
  await addConfirmed(owner, zoe, '2027-01-04 10:00-11:00');
  await addConfirmed(owner, anne, '2027-01-04 17:00-01:00 30', 'Evening');
  await addConfirmed(owner, anne, '2027-01-04 09:00-11:30', 'Morning');
  await addEntry(owner, anne, '2027-01-05 09:00-11:30');

  expect(await report()).toMatchObject({
    rows: [
      { memberId: anne.id, workedMin: 600 },
      { memberId: zoe.id, workedMin: 60 },
    ],
    totals: { workedMin: 660, breakMin: 30, earningsCents: 15_500 },
    unconfirmedCount: 1,
  });
  expect((await dayLines({ memberId: anne.id })).map(Object.values)).toEqual([
    [
      '0042',
      'Änne',
      '2027-01-04',
      '09:00–11:30 / 17:00–01:00+1',
      '30',
      '600',
      '10.00',
      '14.00',
      '140.00',
      'Morning / Evening',
    ],
  ]);
});

test.each([
  [['2027-01-31 22:30-01:15'], 1460, [['2027-01-31', '165', '40.15']], '40.15'],
  [
    ['2027-03-27 22:00-06:00', '2027-10-30 22:00-06:00'],
    1000,
    [
      ['2027-03-27', '420', '70.00'],
      ['2027-10-30', '540', '90.00'],
    ],
    '160.00',
  ],
  [['2027-02-01 09:00-10:09'], 1390, [['2027-02-01', '69', '15.99']], '15.99'],
  [
    ['2027-02-01 09:00-09:15', '2027-02-02 09:00-09:15'],
    1390,
    [
      ['2027-02-01', '15', '3.48'],
      ['2027-02-02', '15', '3.48'],
    ],
    '6.96',
  ],
  [['2027-07-01 00:30-01:30'], 1390, [['2027-07-01', '60', '13.90']], '13.90'],
])('pays %j at %i cents as %j', async (entries, wage, days, total) => {
  await startOverAt('2027-12-01T10:00:00.000Z');
  const member = await employ('Emil', wage);
  for (const text of entries) await addConfirmed(owner, member, text);

  const year = { from: '2027-01-01' };
  expect(
    (await dayLines(year)).map((line) => [line.Date, line['Worked (min)'], line['Gross earnings (EUR)']]),
  ).toEqual(days);
  expect(await totalLines(year)).toMatchObject([{ 'Gross earnings (EUR)': total }]);
});

describe('a wage', () => {
  const earnings = async () => (await report()).rows.map((row) => row.earningsCents);

  test('is that of the entry’s date, whenever the entry is confirmed', async () => {
    const member = await employ('Emil', 1390);
    const entries = [
      await addEntry(owner, member, '2026-12-30 09:00-17:00'),
      await addEntry(owner, member, '2027-01-02 09:00-17:00'),
    ];
    await changeFile(member, { hourlyWageCents: 1460, wageValidFrom: '2027-01-01' });
    await owner.call('POST /timeentries/confirm', confirmation(...entries));
    await changeFile(member, { hourlyWageCents: 2000 });
    expect(await earnings()).toEqual([11_120, 11_680]);
  });

  test('that is dated back says which confirmed entries it reprices, and reopens just those', async () => {
    const member = await employ('Emil', 1400);
    await changeFile(member, { hourlyWageCents: 1600, wageValidFrom: '2027-01-05' });
    for (const day of ['02', '03', '04', '05'])
      await addConfirmed(owner, member, `2027-01-${day} 09:00-10:00`);

    const query = { memberId: member.id, hourlyWageCents: 1500, validFrom: '2027-01-03' };
    expect(await owner.call('GET /wages/effect', { query })).toEqual({ reopenedCount: 2 });
    await changeFile(member, { hourlyWageCents: 1500, wageValidFrom: '2027-01-03' });

    expect(await earnings()).toEqual([1400, 1600]);
    expect((await owner.call('GET /timeentries/review')).entries.map((entry) => entry.earningsCents)).toEqual(
      [1500, 1500],
    );
  });

  test('that is unset shows as missing, and is filled in once it is set', async () => {
    const member = await employ('Emil');
    await addConfirmed(owner, member, '2027-01-04 09:00-11:00');
    expect(await report()).toMatchObject({
      totals: { workedMin: 120, earningsCents: null },
      members: [{ wageMissing: true }],
    });
    expect(await totalLines()).toMatchObject([
      { Hours: '2.00', 'Gross earnings (EUR)': '', Note: 'Wage missing' },
    ]);

    await changeFile(member, { hourlyWageCents: 1400 });
    expect(await earnings()).toEqual([2800]);
  });

  test('of others is hidden from a manager without the wages permission, in lists, reports and files', async () => {
    const manager = await world.hire(owner, {
      name: 'Max',
      role: 'manager',
      permissions: ['time'],
      hourlyWageCents: 2000,
    });
    const entry = await addConfirmed(manager, await employ('Emil', 1400), '2027-01-04 09:00-10:00');
    await addConfirmed(owner, manager, '2027-01-05 09:00-10:00');
    await addEntry(manager, { id: entry.memberId }, '2027-01-06 09:00-10:00');

    const hidden = { hourlyWageCents: null, earningsCents: null };
    expect(entry).toMatchObject(hidden);
    expect(await manager.call('GET /timeentries')).toMatchObject([hidden, { earningsCents: 2000 }, hidden]);
    expect(await manager.call('GET /timeentries/:id', { params: entry })).toMatchObject(hidden);
    expect((await manager.call('GET /timeentries/review')).entries).toMatchObject([
      { ...hidden, remarks: [] },
    ]);
    expect(await report({}, manager)).toMatchObject({
      rows: [hidden, { earningsCents: 2000 }],
      totals: { workedMin: 120, earningsCents: null },
    });
    for (const lines of [await dayLines({}, manager), await totalLines({}, manager)])
      expect(lines.map((line) => line['Gross earnings (EUR)'])).toEqual(['', '20.00']);
  });
});

describe('the file', () => {
  test('opens in a German Excel, whatever the language of the app', async () => {
    await addConfirmed(owner, await employ('Şükrü', 1400), '2027-01-05 09:00-11:00 15', 'Zettel');
    const { bytes, headers } = await owner.attempt('GET /reports/time.csv', {
      query: { from: '2027-01-01', to: '2027-01-31', language: 'de' },
    });

    expect(headers.get('content-disposition')).toContain('payroll-days_2027-01-01_2027-01-31.csv');
    expect(String(bytes).split('\r\n')).toEqual([
      '\uFEFFPersonalnummer;Name;Datum;Zeiten;Pause (min);Arbeitszeit (min);Stunden;Stundenlohn (EUR);Bruttolohn (EUR);Notiz',
      ';Şükrü;2027-01-05;09:00–11:00;15;105;1,75;14,00;24,50;Zettel',
      '',
    ]);
  });

  test.each(['de', 'en'])('keeps a formula and a note with separators as text in %s', async (language) => {
    const note = '@home; "late", then\nleft';
    await addConfirmed(owner, await employ('=1+1', 1400), '2027-01-05 09:00-11:00', note);
    const [cells, ...more] = (await dayLines({ language })).map(Object.values);
    expect([cells.length, cells[1], cells[9], more]).toEqual([10, "'=1+1", `'${note}`, []]);
  });
});

test('counts approved days of leave and sickness, for those who decide requests', async () => {
  const emil = await world.hire(owner);
  const absences = [
    { type: 'leave', from: '2026-12-30', to: '2027-01-03' },
    { type: 'leave', from: '2027-01-20', to: '2027-01-20', halfDay: true },
    { type: 'sick', from: '2027-01-04', to: '2027-01-05' },
  ];
  for (const absence of absences)
    await owner.call('POST /requests', { body: { ...absence, memberId: emil.id } });
  await emil.call('POST /requests', { body: { type: 'leave', from: '2027-01-25', to: '2027-01-26' } });

  const january = { from: '2027-01-01', to: '2027-01-31' };
  expect(await totalLines(january)).toMatchObject([
    { 'Leave (calendar days)': '3.5', 'Sick (calendar days)': '2' },
  ]);

  const timekeeper = await world.hire(owner, { role: 'manager', permissions: ['time'] });
  expect((await report(january, timekeeper)).members).toEqual([]);
  await addConfirmed(owner, emil, '2027-01-06 08:00-09:00');
  expect((await report(january, timekeeper)).members).toMatchObject([{ leaveDays: null, sickDays: null }]);
});

test.each([0, 6, 12, 18])(
  'the demo has six weeks of hours, a few remarks and someone at work, at %i:00 UTC',
  async (hour) => {
    world.clock.set(addMs('2027-03-29T00:00:00.000Z', hour * HOUR_MS));
    const visitor = await world.demo('en');
    const { rows, members } = await report({}, visitor);
    const { entries } = await visitor.call('GET /timeentries/review');

    expect(new Set(rows.map(({ date }) => date)).size).toBeGreaterThan(30);
    expect(members.filter(({ wageMissing }) => wageMissing)).toEqual([]);
    expect(entries.flatMap(({ remarks }) => remarks)).toEqual(
      expect.arrayContaining(['short_break', 'self_reported', 'correction_asked']),
    );
    expect(
      entries.filter(({ status, remarks }) => status === 'closed' && remarks.length === 0).length,
    ).toBeGreaterThan(1);

    const isAtWork = ({ memberId }) =>
      entries.some((entry) => entry.memberId === memberId && entry.status === 'open');
    const atWork = members.filter(isAtWork).map(({ name }) => name);
    expect(atWork).not.toEqual([]);
    expect(atWork.join()).not.toMatch(/Lena|Mira/);
  },
);
