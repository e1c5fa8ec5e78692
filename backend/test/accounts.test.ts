import { DAY_MS, HOUR_MS, MINUTE_MS } from '@shift/domain/calendar';
import { SOCKET_CLOSE } from '@shift/domain/live-events';
import { describe, expect, test } from 'vitest';
import { PASSWORD } from './support/people';
import { startWorld } from './support/world';

const world = await startWorld();
const { stranger } = world;

const NEW_PASSWORD = 'a different password';
const signIn = ({ email }, password = PASSWORD) =>
  stranger.attempt('POST /auth/login', { body: { email, password } });
const refresh = ({ refreshToken }) => stranger.attempt('POST /auth/refresh', { body: { refreshToken } });
const statusWith = async ({ accessToken }) =>
  (await world.clientFor({ accessToken }).attempt('GET /me')).status;
const askForLink = (actor, { id }) => actor.attempt('POST /members/:id/reset-link', { params: { id } });
const useLink = ({ body: { url } }) =>
  stranger.attempt('POST /auth/reset-password', {
    body: { token: new URL(url).searchParams.get('token'), password: NEW_PASSWORD },
  });

describe('registering and signing in', () => {
  test('an email address has one account, however it is spelled', async () => {
    await world.register({ email: 'Sam@Example.com ' });
    const again = await stranger.attempt('POST /auth/register', {
      body: { email: 'sam@example.COM', password: PASSWORD, name: 'Sam' },
    });

    expect(again.error.fields).toEqual({ email: { code: 'email_taken' } });
    expect((await signIn({ email: ' SAM@example.com' })).status).toBe(200);
  });

  test('bad input is refused at each field', async () => {
    const { error } = await stranger.attempt('POST /auth/register', {
      body: { email: 'sam', password: 'short', name: '' },
    });
    expect(error.fields).toEqual({
      email: { code: 'invalid_email' },
      password: { code: 'too_short', limit: 8 },
      name: { code: 'required' },
    });
  });

  test('the account shows no secret', async () => {
    const owner = await world.business();
    await owner.call('PUT /me/pin', { body: { pin: '1234' } });
    const me = await owner.call('GET /me');
    expect(me.member.hasPin).toBe(true);
    expect(JSON.stringify(me)).not.toMatch(/hash/i);
  });

  test('a wrong password and an unknown address get the same answer', async () => {
    const sam = await world.register();
    const wrong = await signIn(sam, 'not the password');
    expect(wrong.status).toBe(401);
    expect((await signIn({ email: 'nobody@example.com' })).body).toEqual(wrong.body);
  });

  test('an accent in a password counts the same, however the keyboard composes it', async () => {
    const sam = await world.register({ password: 'crème brûlée'.normalize('NFC') });
    expect((await signIn(sam, 'crème brûlée'.normalize('NFD'))).status).toBe(200);
  });

  test('ten wrong passwords stop that account for a quarter of an hour, but not a colleague', async () => {
    const [sam, colleague] = [await world.register(), await world.register()];
    for (let tries = 0; tries < 10; tries++) await signIn(sam, 'not the password');

    expect((await signIn(sam)).error).toMatchObject({ code: 'too_many_attempts', minutes: 15 });
    expect((await signIn(colleague)).status).toBe(200);
    world.clock.advance(15 * MINUTE_MS);
    expect((await signIn(sam)).status).toBe(200);
  });
});

describe('tokens', () => {
  test('the access token names the role and the business, and lasts an hour', async () => {
    const { tokens, business } = await world.business();
    const claims = JSON.parse(Buffer.from(tokens.accessToken.split('.')[1], 'base64url').toString());
    expect(claims).toMatchObject({ role: 'owner', businessId: business.id });

    world.clock.advance(HOUR_MS);
    expect(await statusWith(tokens)).toBe(401);
    expect(await statusWith((await refresh(tokens)).body)).toBe(200);
  });

  test('a spent refresh token works until its successor is used', async () => {
    const first = (await world.register()).tokens;
    await refresh(first);
    const second = await refresh(first);

    expect((await refresh(second.body)).status).toBe(200);
    expect((await refresh(first)).status).toBe(401);
  });

  test('a garbled refresh token, and one that lay unused for 90 days, are refused', async () => {
    const { tokens } = await world.register();
    for (const refreshToken of [
      'nonsense',
      tokens.refreshToken.slice(0, -1),
      tokens.accessToken.slice(0, 400),
    ]) {
      expect((await refresh({ refreshToken })).status).toBe(401);
    }
    world.clock.advance(90 * DAY_MS);
    expect((await refresh(tokens)).status).toBe(401);
  });

  test('signing out ends this sign-in only', async () => {
    const phone = await world.register();
    const laptop = (await signIn(phone)).body;
    await phone.call('POST /auth/logout');

    expect([await statusWith(phone.tokens), (await refresh(phone.tokens)).status]).toEqual([401, 401]);
    expect(await statusWith(laptop)).toBe(200);
  });
});

test('changing the password needs the current one, and ends every other sign-in', async () => {
  const phone = await world.register();
  const laptop = (await signIn(phone)).body;
  const change = (currentPassword) =>
    phone.attempt('PUT /me/password', { body: { currentPassword, password: NEW_PASSWORD } });

  expect(await change('not the password')).toMatchObject({
    status: 422,
    error: { fields: { currentPassword: { code: 'wrong_password' } } },
  });
  await change(PASSWORD);

  expect([await statusWith(phone.tokens), await statusWith(laptop)]).toEqual([200, 401]);
  expect([(await signIn(phone)).status, (await signIn(phone, NEW_PASSWORD)).status]).toEqual([401, 200]);
});

describe('a reset link', () => {
  test("works once, ends the member's sign-ins and tells them who issued it", async () => {
    const owner = await world.business();
    const emil = await world.hire(owner);
    const { closed } = await emil.listen();
    const link = await askForLink(owner, emil);

    const signedIn = world.clientFor((await useLink(link)).body);

    expect(await signedIn.call('GET /notifications')).toMatchObject([
      { type: 'password_reset', byMemberId: owner.id },
    ]);
    expect([await statusWith(emil.tokens), await closed]).toEqual([401, SOCKET_CLOSE.notSignedIn]);
    expect((await signIn(emil, NEW_PASSWORD)).status).toBe(200);
    expect((await useLink(link)).error.code).toBe('invalid_reset_link');
  });

  test('lasts a day, and is replaced by the next one', async () => {
    const owner = await world.business();
    const emil = await world.hire(owner);
    const [first, second] = [await askForLink(owner, emil), await askForLink(owner, emil)];

    expect((await useLink(first)).status).toBe(422);
    world.clock.advance(DAY_MS);
    expect((await useLink(second)).status).toBe(422);
  });

  test('comes only from someone higher who has every permission of the member', async () => {
    const owner = await world.business();
    const manager = await world.hire(owner, { role: 'manager', permissions: ['staff'] });
    const bookkeeper = await world.hire(owner, { permissions: ['wages'] });

    for (const member of [owner, manager, bookkeeper])
      expect((await askForLink(manager, member)).status).toBe(403);
    expect((await askForLink(manager, await world.hire(owner))).status).toBe(201);
  });

  test('is void once its member gains permissions, or its issuer is deactivated', async () => {
    const owner = await world.business();
    const manager = await world.hire(owner, { role: 'manager' });
    const [emil, mira] = [await world.hire(owner), await world.hire(owner)];
    const [forEmil, forMira] = [await askForLink(manager, emil), await askForLink(manager, mira)];

    await owner.call('PATCH /members/:id', { params: { id: emil.id }, body: { permissions: ['settings'] } });
    expect((await useLink(forEmil)).status).toBe(422);
    await owner.call('PATCH /members/:id', { params: { id: manager.id }, body: { status: 'inactive' } });
    expect((await useLink(forMira)).status).toBe(422);
  });

  test('cannot follow an account out of the business', async () => {
    const owner = await world.business();
    expect((await askForLink(owner, await world.applicant(owner))).error.code).toBe('not_on_team');

    const link = await askForLink(owner, await world.hire(owner));
    await owner.call('DELETE /business', { body: { password: PASSWORD } });
    expect((await useLink(link)).status).toBe(422);
  });

  test('is not given out by the demo', async () => {
    const visitor = await world.demo();
    const member = (await visitor.call('GET /members')).find(
      ({ role, hasLogin }) => role === 'employee' && hasLogin,
    );
    expect((await askForLink(visitor, member)).error.code).toBe('not_in_demo');
  });
});

test('a topic that is switched off sends no notification, and the language is kept', async () => {
  const owner = await world.business();
  await owner.call('PATCH /me', { body: { mutedTopics: ['team'], language: 'tr' } });
  await world.applicant(owner);

  expect(await owner.call('GET /notifications')).toEqual([]);
  expect(await owner.call('GET /me')).toMatchObject({
    user: { language: 'tr' },
    member: { mutedTopics: ['team'] },
  });
});
