import { randomUUID } from 'node:crypto';
import { addDays } from '@shift/domain/calendar';
import { beforeAll, expect, test } from 'vitest';
import { insertMany } from '../src/data/queries';
import { members } from '../src/data/tables/members';
import { timeEntries } from '../src/data/tables/time-entries';
import { wages } from '../src/data/tables/wages';
import { tenantTransaction } from '../src/services/transactions';
import { linesOf, punchAt, times } from './support/hours';
import { START, startWorld } from './support/world';

const [EMPLOYEES, DAYS_EACH] = [400, 52];
const query = { from: '2026-01-01', to: '2026-12-31' };

const world = await startWorld();
const owner = await world.business();

beforeAll(() => {
  const ids = Array.from({ length: EMPLOYEES }, () => randomUUID());
  const days = Array.from({ length: DAYS_EACH }, (_, week) => addDays(query.from, 7 * week));
  const employee = { role: 'employee', permissions: [], status: 'active', joinedAt: START, updatedAt: START };
  const entries = days.map((date) => ({
    date,
    ...times(`${date} 09:00-10:09`),
    status: 'confirmed',
    source: 'kiosk',
    updatedAt: START,
  }));

  return tenantTransaction(world.server, owner.business.id, async ({ db }) => {
    await insertMany(
      db,
      members,
      ids.map((id, index) => ({ ...employee, id, name: `Employee ${index}` })),
    );
    await insertMany(
      db,
      wages,
      ids.map((memberId) => ({ memberId, validFrom: query.from, hourlyWageCents: 1390 })),
    );
    await insertMany(
      db,
      timeEntries,
      entries.flatMap((entry) => ids.map((memberId) => ({ ...entry, memberId }))),
    );
  });
}, 180_000);

test('a year’s file for 400 employees holds every day once, and lets punches through while it is built', async () => {
  let csv;
  const building = owner.attempt('GET /reports/time.csv', { query }).then(({ body }) => (csv = body));
  let punches = 0;
  while (csv === undefined) await punchAt(world, owner, punches++ % 2 === 0 ? 'in' : 'out', START);
  await building;

  const lines = linesOf(csv);
  expect(lines).toHaveLength(EMPLOYEES * DAYS_EACH);
  expect(new Set(lines.map((line) => line.Name + line.Date)).size).toBe(lines.length);
  expect(punches).toBeGreaterThan(10);
});

test('its total is the sum of its rounded rows', async () => {
  const { totals } = await owner.call('GET /reports/time', { query });
  expect(totals).toEqual({
    workedMin: 69 * EMPLOYEES * DAYS_EACH,
    breakMin: 0,
    earningsCents: 1599 * EMPLOYEES * DAYS_EACH,
  });
});

test('a list of all those entries is refused, and one person’s is not', async () => {
  expect(await owner.attempt('GET /timeentries', { query })).toMatchObject({
    status: 422,
    error: { code: 'too_many_entries', limit: 20_000 },
  });
  const { id: memberId } = (await owner.call('GET /members')).find(({ id }) => id !== owner.id);
  expect(await owner.call('GET /timeentries', { query: { ...query, memberId } })).toHaveLength(DAYS_EACH);
});
