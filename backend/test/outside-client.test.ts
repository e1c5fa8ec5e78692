import { randomUUID } from 'node:crypto';
import { addMs, HOUR_MS } from '@shift/domain/calendar';
import { beforeEach, expect, test } from 'vitest';
import { on } from './support/calls';
import { DOOR } from './support/people';
import { START, startWorld } from './support/world';

// A client that is not the app sends no edit headers, and only the fields that it must.

const world = await startWorld();
let owner, emil, businessId;

beforeEach(async () => {
  owner = await world.business();
  emil = await world.hire(owner, { hourlyWageCents: 1400, language: 'tr' });
  businessId = owner.business.id;
});

const DAY = '2027-01-06';
const EARLIER = addMs(START, -HOUR_MS);

test.each([
  ['/shifts', { start: EARLIER, end: START }],
  ['/requests', { type: 'leave', from: DAY, to: DAY }],
  ['/timeentries', { clockIn: EARLIER, clockOut: START, editNote: 'From paper' }],
  ['/kiosks', { deviceId: 'tablet', label: 'Back door' }],
  ['/inventory/items', { name: 'Flour' }],
  ['/checklists/templates', { kind: 'custom', title: 'Taps', items: [{ type: 'check', label: 'Rinse' }] }],
  ['/events', { title: 'Wedding', date: DAY }],
])('a record of %s names its business, when it is created and when it is listed', async (path, fields) => {
  const created = await owner.attempt(`POST ${path}`, { body: { ...fields, memberId: emil.id } });
  expect(created).toMatchObject({ status: 201, body: { ...fields, businessId } });
  expect(await owner.call(`GET ${path}`)).toMatchObject([{ id: created.body.id, ...fields, businessId }]);
});

test('a member is linked to their account, for themselves and for those who keep the files', async () => {
  const { user, member } = await emil.call('GET /me');
  const file = { businessId, userId: user.id, email: emil.email, hourlyWageCents: 1400, joinedAt: START };
  const listedFor = async (viewer) => (await viewer.call('GET /members')).find(({ id }) => id === emil.id);

  expect(member).toMatchObject({ ...file, language: 'tr' });
  expect(await listedFor(owner)).toMatchObject(file);
  expect(await listedFor(await world.hire(owner))).toMatchObject({ userId: null, hourlyWageCents: null });
});

test('a clock-out that carries the id of its entry is recorded, once', async () => {
  const id = randomUUID();
  const punch = (direction) =>
    emil.call('POST /timeentries/clock', {
      body: { id, direction, ...DOOR, accuracy: 10, fixTime: world.clock.now() },
    });
  for (const direction of ['in', 'out', 'in', 'out']) {
    await punch(direction);
    world.clock.advance(HOUR_MS);
  }
  expect(await emil.call('GET /timeentries')).toMatchObject([{ id, status: 'closed', workedMin: 60 }]);
});

test('an edit may repeat whose entry it is, and is refused if it names someone else', async () => {
  const body = { memberId: emil.id, clockIn: EARLIER, clockOut: START, breakMin: 0, editNote: 'From paper' };
  const entry = await owner.call('POST /timeentries', { body });
  const edit = (changes) => owner.attempt('PATCH /timeentries/:id', on(entry, { ...body, ...changes }));

  expect(await edit({ breakMin: 15 })).toMatchObject({ status: 200, body: { workedMin: 45 } });
  expect((await edit({ memberId: owner.id })).error?.fields).toEqual({ memberId: { code: 'invalid' } });
});

test('an empty body may be labelled as a form, as axios and curl do, but a filled one is JSON', async () => {
  const post = (body) =>
    fetch(`${world.url}/api/shopping-list/fill`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${owner.tokens.accessToken}`,
        'content-type': 'application/x-www-form-urlencoded',
      },
      body,
    });
  expect([(await post('')).status, (await post('all=1')).status]).toEqual([200, 400]);
});
