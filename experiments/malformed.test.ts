import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { openSocket } from '../backend/test/support/client';
import { inputsFor, operationsOf } from '../backend/test/support/operations';
import { setUpKiosk } from '../backend/test/support/punches';
import { readTables } from '../backend/test/support/tables';
import { START, startWorld } from '../backend/test/support/world';
import { sized } from './support/size';

const RUNS = { numRuns: sized({ quick: 25, full: 500 }), seed: Number(process.env.SEED ?? 1) };

const oddValue = fc.oneof(
  fc.constantFrom(null, undefined, true, [], {}, [null], { toString: 1 }),
  fc.constantFrom(0, -1, 0.0001, 0.5, 2 ** 31, 2 ** 53, 1e308, -1e308),
  fc.constantFrom(
    '',
    ' ',
    '\0',
    '\ud800',
    '%',
    '\\',
    "'",
    '{"',
    '%{name}',
    '=1+1',
    '__proto__',
    'constructor',
    'a'.repeat(5000),
  ),
  fc.constantFrom(
    '2027-02-30',
    '0000-01-01',
    '1900-01-01',
    '2199-12-31',
    '9999-12-31',
    '+01:00',
    '2027-01-06T24:00:00Z',
  ),
  fc.constantFrom(
    '1900-01-01T00:00:00+23:59',
    '2199-12-31T23:59:59.999999-23:59',
    '00000000-0000-0000-0000-000000000000',
  ),
  fc.jsonValue({ maxDepth: 2 }),
);

const pathsIn = (value) =>
  value && typeof value === 'object'
    ? Object.entries(value).flatMap(([key, inner]) => [
        [key],
        ...pathsIn(inner).map((path) => [key, ...path]),
      ])
    : [];

const replaced = (value, [key, ...rest], odd) =>
  key === undefined
    ? odd
    : Object.assign(Array.isArray(value) ? [] : {}, value, { [key]: replaced(value[key], rest, odd) });

/** Valid input with one part replaced, which gets further into a handler than noise does. */
function spoil(input, place, odd) {
  const paths = pathsIn(input).filter(([part, field]) => part === 'body' || (field && part !== 'file'));
  const path = paths[place % paths.length];
  if (!path) return input;
  const text = (typeof odd === 'string' ? odd : String(JSON.stringify(odd))).toWellFormed();
  return replaced(
    input,
    path,
    { body: input.file ? text : odd, query: text, params: encodeURIComponent(text) }[path[0]],
  );
}

const world = await startWorld({ CALLS_PER_MINUTE: '1000000' });
const operations = await operationsOf(world.stranger);
const visitor = await world.demo();
const { business } = await visitor.call('GET /me');
const tables = await readTables(world.server.driver, business.id);
const leaver = world.clientFor(await visitor.call('POST /demo/view', { body: { role: 'owner' } }));
const runSql = (statement) => world.server.driver.withConnection(({ exec }) => exec(statement));
// A sample business has every kind of record, but its quotas would refuse most calls.
await runSql('update businesses set is_demo = false');

const statuses = {};
afterAll(() => console.log(`Answers of ${operations.length} routes by status: ${JSON.stringify(statuses)}`));

async function senderOf({ name, access }) {
  const { member } = await visitor.call('GET /me');
  await runSql(`update members set role = 'owner' where id = '${member.id}'`);
  if (access === 'kiosk') return setUpKiosk(world, visitor, 'tablet');
  return name === 'POST /auth/logout' ? leaver : visitor;
}

test.each(operations)('$name answers generated input without a server error', async (operation) => {
  const sender = await senderOf(operation);
  const valid = inputsFor(operation, tables, START);
  const spoiled = fc.tuple(valid, fc.nat(), oddValue).map((parts) => spoil(...parts));
  for (const input of fc.sample(fc.oneof(valid, spoiled, spoiled), RUNS)) {
    const { status, error } = await sender.attempt(operation.name, input);
    statuses[status] = (statuses[status] ?? 0) + 1;
    expect(error?.code, JSON.stringify(input)).not.toBeOneOf(['server_error', 'unavailable']);
  }
});

test.each(operations.filter(({ body }) => body))(
  '$name refuses a body that cannot be read',
  async (operation) => {
    const { tokens } = await senderOf(operation);
    const [method, path] = operation.name.replace(/:\w+/g, business.id).split(' ');
    const filePart = (content) =>
      `--edge\r\nContent-Disposition: form-data; name="file"; filename="a.xlsx"\r\n\r\n${content}`;
    for (const [type, body] of [
      ['application/json', '{"name":'],
      ['application/json', '{"__proto__":{"role":"owner"}}'],
      ['application/json', '['.repeat(50_000) + ']'.repeat(50_000)],
      ['application/xml', '<name/>'],
      ['text/plain', 'name'],
      ['multipart/form-data', 'no boundary'],
      ['multipart/form-data; boundary=edge', filePart('no end')],
      ['multipart/form-data; boundary=edge', filePart('PK\x03\x04 no archive\r\n--edge--')],
    ]) {
      const headers = { authorization: `Bearer ${tokens.accessToken}`, 'content-type': type };
      const response = await fetch(`${world.url}/api${path}`, { method, headers, body });
      expect(response.status, `${type} ${body.slice(0, 20)}: ${await response.text()}`).toBeOneOf([
        400, 404, 422,
      ]);
    }
  },
);

test('the socket closes on every generated message, and the server stays up', async () => {
  const withToken = oddValue.map((token) => JSON.stringify({ type: 'auth', token }));
  for (const message of fc.sample(fc.oneof(fc.json(), fc.string(), fc.uint8Array(), withToken), RUNS)) {
    const { socket, closed } = await openSocket(world.url);
    socket.send(message, { binary: false });
    expect(await closed).toBeOneOf([1006, 1007, 1009, 4400, 4401]);
  }
  expect(await visitor.call('GET /me')).toHaveProperty('business.id', business.id);
});
