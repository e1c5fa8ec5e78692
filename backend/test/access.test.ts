import { once } from 'node:events';
import { get } from 'node:http';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { endpoints } from '@shift/domain/api/catalogue';
import { PERMISSIONS } from '@shift/domain/permissions';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { inputsFor, operationsOf } from './support/operations';
import { setUpKiosk } from './support/punches';
import { readTables } from './support/tables';
import { START, startWorld } from './support/world';

const mounted = [];
const noteRoutes = ({ fastify }) =>
  fastify.addHook('onRoute', ({ method, url }) => mounted.push(`${method} ${url}`));

subscribe('fastify.initialization', noteRoutes);
const world = await startWorld();
unsubscribe('fastify.initialization', noteRoutes);
const operations = await operationsOf(world.stranger);
const namesOf = (some) => some.map(({ name }) => name).sort();

describe('the OpenAPI document', () => {
  test('lists every route that is mounted, and every endpoint of the catalogue', () => {
    const api = mounted.filter((route) => /^(?!HEAD)\S+ \/api\/(?!docs|openapi\.json$|ws$)/.test(route));
    expect(api.map((route) => route.replace('/api', '')).sort()).toEqual(namesOf(operations));
    expect(Object.keys(endpoints).sort()).toEqual(namesOf(operations));
  });

  test("has a viewer, behind the app's own headers", async () => {
    for (const path of ['/docs', '/docs/', '/docs/json', '/docs/static/swagger-ui.css']) {
      const { status, headers, bytes } = await world.stranger.attempt(`GET ${path}`);
      expect([status, headers.get('x-frame-options'), bytes.length > 0]).toEqual([200, 'DENY', true]);
    }
    expect((await world.stranger.attempt('GET /docs/nothing')).error.code).toBe('not_found');
  });

  test("answers an address that climbs out of the viewer's folder", async () => {
    // `fetch` would resolve the dots before sending.
    const [response] = await once(get(world.url, { path: '/api/docs/../health' }), 'response');
    expect(response.resume().statusCode).toBe(404);
  });

  test('declares an access rule for each route', () => {
    const rules = ['anyone', 'account', 'kiosk', 'member', 'owner', ...PERMISSIONS];
    const undeclared = operations.filter(
      ({ access }) => ![access].flat().every((rule) => rules.includes(rule)),
    );
    expect(namesOf(undeclared)).toEqual([]);
  });

  test('opens only these routes to people who are no active members', () => {
    expect(namesOf(operations.filter(({ access }) => access === 'anyone'))).toEqual([
      'GET /config',
      'GET /health',
      'POST /auth/login',
      'POST /auth/refresh',
      'POST /auth/register',
      'POST /auth/reset-password',
      'POST /demo',
    ]);
    expect(namesOf(operations.filter(({ access }) => access === 'account'))).toEqual([
      'DELETE /me',
      'GET /me',
      'PATCH /me',
      'POST /auth/logout',
      'POST /businesses',
      'POST /devices',
      'POST /me/join',
      'PUT /me/password',
    ]);
  });
});

describe('every route that their rules do not open refuses', async () => {
  const owner = await world.business();
  const tables = await readTables(world.server.driver, owner.business.id);

  async function expectRefusals(person, rules, statuses) {
    const closed = operations.filter(
      ({ access }) => ![access].flat().some((rule) => ['anyone', ...rules].includes(rule)),
    );
    expect(closed).not.toEqual([]);
    for (const operation of closed) {
      const [input] = fc.sample(inputsFor(operation, tables, START), { seed: 1, numRuns: 1 });
      expect.soft((await person.attempt(operation.name, input)).status, operation.name).toBeOneOf(statuses);
    }
  }

  test('a stranger', () => expectRefusals(world.stranger, [], [401]));

  test('a token with a wrong signature', () => {
    const accessToken = owner.tokens.accessToken.replace(/[^.]+$/, 'A'.repeat(43));
    return expectRefusals(world.clientFor({ accessToken }), [], [401]);
  });

  test('an account without a business', async () =>
    expectRefusals(await world.register(), ['account'], [401, 403]));

  test('a pending member', async () =>
    expectRefusals(await world.applicant(owner), ['account', 'kiosk'], [403]));

  test('an employee', async () =>
    expectRefusals(await world.hire(owner), ['account', 'kiosk', 'member'], [403]));

  test.each(PERMISSIONS)('a manager who lacks only %s', async (lacking) => {
    const permissions = PERMISSIONS.filter((permission) => permission !== lacking);
    const manager = await world.hire(owner, { role: 'manager', permissions });
    await expectRefusals(manager, ['account', 'kiosk', 'member', ...permissions], [403]);
  });

  test('a deactivated manager', async () => {
    const manager = await world.hire(owner, { role: 'manager' });
    await owner.call('PATCH /members/:id', { params: manager, body: { status: 'inactive' } });
    await expectRefusals(manager, [], [401]);
  });

  test('a kiosk', async () => expectRefusals(await setUpKiosk(world, owner), ['kiosk'], [401]));

  test("an owner at the kiosk's routes", () =>
    expectRefusals(owner, ['account', 'member', 'owner', ...PERMISSIONS], [401]));
});

describe("another business's owner, sending the ids of a full business, neither reads nor changes it by", async () => {
  const { business } = await (await world.demo()).call('GET /me');
  const tables = await readTables(world.server.driver, business.id);
  const foreignIds = new Set(Object.values(tables).flatMap((rows) => rows.map(({ id }) => id)));
  const idsIn = (text) => text.match(/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g) ?? [];

  test.each(operations.filter(({ access }) => access !== 'anyone'))('$name', async (operation) => {
    const rival = await world.business();
    const inputs = fc.sample(inputsFor(operation, tables, START), { seed: 1, numRuns: 5 });
    const sentIds = idsIn(JSON.stringify(inputs));
    for (const input of sentIds.length > 0 ? inputs : inputs.slice(0, 1)) {
      const { status, bytes } = await rival.attempt(operation.name, input);
      expect(status).not.toBe(500);
      expect(idsIn(bytes.toString()).filter((id) => foreignIds.has(id) && !sentIds.includes(id))).toEqual([]);
      // Deleting what does not exist may succeed, since a queued edit can arrive after someone else's.
      if (input.params.id && !operation.name.startsWith('DELETE')) expect(status).toBeOneOf([400, 404]);
    }
  });

  test('all of these together', async () => {
    expect(await readTables(world.server.driver, business.id)).toEqual(tables);
  });
});
