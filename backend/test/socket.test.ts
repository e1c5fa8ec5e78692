import { once } from 'node:events';
import { SOCKET_CLOSE } from '@shift/domain/live-events';
import { expect, test } from 'vitest';
import { openSocket } from './support/client';
import { startWorld } from './support/world';

const world = await startWorld();

/** Events keep their order, so whatever was sent before the marker has arrived when it has. */
async function typesHeard(owner, { events }) {
  await owner.call('PATCH /business', { body: { name: 'Marker' } });
  await expect.poll(() => events.at(-1)?.type).toBe('business.changed');
  return events
    .splice(0)
    .slice(0, -1)
    .map(({ type }) => type);
}

const addSupplier = (owner, name) => owner.call('POST /suppliers', { body: { name } });

async function closeCodeAfter(...messages) {
  const { socket, closed } = await openSocket(world.url);
  for (const message of messages)
    socket.send(typeof message === 'string' ? message : JSON.stringify(message));
  return closed;
}

test('answers a token with ready, and a ping with pong', async () => {
  const owner = await world.business();
  const { socket } = await openSocket(world.url);
  for (const [message, type] of [
    [{ type: 'auth', token: owner.tokens.accessToken }, 'ready'],
    [{ type: 'ping' }, 'pong'],
  ]) {
    socket.send(JSON.stringify(message));
    expect(JSON.parse((await once(socket, 'message'))[0])).toEqual({ type });
  }
});

test('names a change to the own business only, by type and id', async () => {
  const [owner, rival] = [await world.business(), await world.business()];
  const [ours, theirs] = [await owner.listen(), await rival.listen()];
  const { id } = await addSupplier(owner, 'Dairy');
  await expect.poll(() => ours.events).toContainEqual({ type: 'supplier.changed', id });
  expect(await typesHeard(rival, theirs)).toEqual([]);
});

test('tells a pending member nothing but their own activation', async () => {
  const owner = await world.business();
  const applicant = await world.applicant(owner);
  const { events } = await applicant.listen();
  await owner.call('PATCH /business', { body: { name: 'Renamed' } });
  await world.hire(owner);
  await owner.call('PATCH /members/:id', { params: applicant, body: { status: 'active' } });
  await expect.poll(() => events[0]).toEqual({ type: 'member.changed', id: applicant.id });
});

test('follows a permission that is given and taken while the socket is open', async () => {
  const owner = await world.business();
  const member = await world.hire(owner);
  const listener = await member.listen();
  for (const [name, permissions] of [
    ['Dairy', []],
    ['Bakery', ['inventory']],
    ['Brewery', []],
  ]) {
    await owner.call('PATCH /members/:id', { params: member, body: { permissions } });
    await addSupplier(owner, name);
    expect((await typesHeard(owner, listener)).includes('supplier.changed')).toBe(permissions.length > 0);
  }
});

test('closes the socket of a sign-in that ends, and no other', async () => {
  const owner = await world.business();
  const tablet = world.clientFor(
    await world.stranger.call('POST /auth/login', { body: { email: owner.email, password: owner.password } }),
  );
  const [onPhone, onTablet] = [await owner.listen(), await tablet.listen()];
  await tablet.call('POST /auth/logout');
  expect(await onTablet.closed).toBe(SOCKET_CLOSE.notSignedIn);
  expect(await typesHeard(owner, onPhone)).toEqual(['member.changed']);
});

test('refuses a wrong token and an expired one', async () => {
  const { tokens } = await world.business();
  world.clock.advance(3_600_000);
  for (const token of ['wrong', tokens.accessToken])
    expect(await closeCodeAfter({ type: 'auth', token })).toBe(SOCKET_CLOSE.notSignedIn);
});

test('closes a socket that talks nonsense, too much or too often', async () => {
  expect(await closeCodeAfter('hello')).toBe(SOCKET_CLOSE.badMessage);
  expect(await closeCodeAfter('x'.repeat(5000))).toBeOneOf([1006, 1009]);
  expect(await closeCodeAfter(...Array(101).fill({ type: 'ping' }))).toBe(SOCKET_CLOSE.tooMany);
});

test('gives one account fifty sockets, whether or not it belongs to a business', async () => {
  for (const person of [await world.business(), await world.register()]) {
    for (let count = 0; count < 50; count++) await person.listen();
    expect(await closeCodeAfter({ type: 'auth', token: person.tokens.accessToken })).toBe(
      SOCKET_CLOSE.tooMany,
    );
  }
});
