import { DAY_MS, HOUR_MS } from '@shift/domain/calendar';
import { describe, expect, test, vi } from 'vitest';
import { startWorld } from '../../../backend/test/support/world';
import { MOVEMENTS, openCafe } from '../../test/phone/cafe';
import { getsLost, isAnsweredWith, losesItsAnswer } from '../../test/phone/network';
import { createPhone } from '../../test/phone/phone';
import { createClient } from '../create-client';

const world = await startWorld();
const REFRESH = /^POST \/auth\/refresh/;

describe('an access token that has run out', () => {
  test('five calls that get 401 together cause one refresh and five retries', async () => {
    const { app, answered } = await openCafe(world);
    world.clock.advance(2 * HOUR_MS);
    await Promise.all([1, 2, 3, 4, 5].map(() => app.api('GET /members')));
    expect(answered(/^GET \/members 401/)).toHaveLength(5);
    expect(answered(REFRESH)).toHaveLength(1);
    expect(answered(/^GET \/members 200/)).toHaveLength(5);
  });

  test('two tabs refresh it once between them', async () => {
    const { app, phone, answered } = await openCafe(world);
    const tabs = [app, await phone.open()];
    world.clock.advance(2 * HOUR_MS);
    await Promise.all(tabs.map((tab) => tab.api('GET /members')));
    expect(answered(REFRESH)).toHaveLength(1);
  });

  test.each([
    ['times out', getsLost],
    ['loses its answer', losesItsAnswer],
    ["meets a hotspot's login page", isAnsweredWith(401, '<h1>Log in</h1>')],
  ])('a refresh that %s leaves the person signed in', async (_, fate) => {
    const { app, network } = await openCafe(world);
    world.clock.advance(2 * HOUR_MS);
    network.treat(REFRESH, fate);
    await expect(app.api('GET /members')).rejects.toMatchObject({ code: 'offline' });
    expect(app.status()).toBe('member');

    network.mend();
    await expect.poll(() => app.api('GET /members')).toHaveLength(1);
  });
});

test('a client that is stopped and started again goes on with the same person', async () => {
  const { app, phone, takeOut, booked } = await openCafe(world);
  app.kill();
  const remounted = await phone.open(async (device) => {
    const client = createClient(device);
    const stop = client.start();
    await expect.poll(() => client.session.getState().status).toBe('member');
    stop();
    return client;
  });
  takeOut(remounted, 1);
  await expect.poll(booked).toEqual([1]);
});

test('a keychain that is locked for a moment signs nobody out', async () => {
  const { app } = await openCafe(world);
  vi.spyOn(app.device.secrets, 'getItem').mockRejectedValue(new Error('User interaction is not allowed.'));
  await app.refreshMe();
  expect(app.status()).toBe('member');
});

async function startKiosk(app) {
  const kiosk = await app.api('POST /kiosks', {
    body: { deviceId: await app.deviceId(), label: 'Back door' },
  });
  await app.enterKiosk(kiosk.kioskToken);
  return kiosk;
}

test("a kiosk outlasts a member page's last read, and ends when it is removed", async () => {
  const { app, owner } = await openCafe(world);
  const kiosk = await startKiosk(app);
  await expect(app.api('GET /kiosks')).rejects.toMatchObject({ status: 401 });
  expect(app.status()).toBe('kiosk');

  await owner.call('DELETE /kiosks/:id', { params: kiosk });
  await expect(app.api('GET /kiosk')).rejects.toMatchObject({ status: 401 });
  expect(app.session.getState()).toEqual({ status: 'signedOut', reason: 'kioskRemoved' });
});

describe('signing out', () => {
  test('leaves nothing on the phone, ends the other tab and revokes the tokens', async () => {
    const { app, owner, butter, phone, network, takeOut, quantitiesOn } = await openCafe(world);
    const { tokens, me } = JSON.parse(phone.disk.entries.get('session.account'));
    const otherTab = await phone.open();
    await quantitiesOn(otherTab);
    await expect.poll(phone.contents).toContain('Butter');
    network.treat(MOVEMENTS, getsLost);
    takeOut(otherTab, 1);
    await expect.poll(app.edits).toHaveLength(1);

    await app.signOut();
    await expect.poll(otherTab.status).toBe('signedOut');
    const traces = [owner.id, owner.email, me.user.id, butter.id, tokens.refreshToken];
    await expect.poll(phone.contents).not.toMatch(new RegExp(traces.join('|')));
    await expect
      .poll(() => world.stranger.attempt('POST /auth/refresh', { body: tokens }))
      .toMatchObject({ status: 401 });
  });

  test('by starting the kiosk keeps what is unsent, and no copy of what was sent', async () => {
    const { app, owner, phone, network, rename, takeOut, booked } = await openCafe(world);
    await rename(app, 'Truffle butter');
    await app.synced();
    network.treat(MOVEMENTS, getsLost);
    takeOut(app, 1);
    await startKiosk(app);
    await expect.poll(phone.contents).not.toContain('Truffle');

    phone.recover();
    await app.signInAs(owner);
    await expect.poll(booked).toEqual([1]);
  });
});

describe('a sign-in that has expired', () => {
  test('keeps the edits for the same person, and hides them from the next', async () => {
    const { app, owner, phone, network, takeOut, answered } = await openCafe(world);
    const colleague = await world.hire(owner);
    network.setUp(false);
    takeOut(app, 3);
    world.clock.advance(91 * DAY_MS);
    phone.recover();
    await expect.poll(app.session.getState).toEqual({ status: 'signedOut', reason: 'expired' });

    await app.signInAs(colleague);
    expect(await app.outbox.latest()).toEqual([]);
    await app.signOut();
    expect(answered(/movements 201/)).toHaveLength(0);

    await app.signInAs(owner);
    await app.synced();
    expect(answered(/movements 201/)).toHaveLength(1);
  });

  test("drops a demo's edits, since nobody can return to it", async () => {
    const phone = createPhone(world);
    const app = await phone.open();
    await app.signIn(await app.api('POST /demo', { body: {} }));
    phone.network.setUp(false);
    await app.submit('POST /inventory/items', { body: { name: 'Saffron' } }, { label: 'Saffron' });
    world.clock.advance(91 * DAY_MS);
    phone.recover();
    await expect.poll(app.session.getState).toEqual({ status: 'signedOut', reason: 'demoExpired' });
    await expect.poll(phone.contents).not.toContain('Saffron');
  });
});
