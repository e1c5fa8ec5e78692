import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@shift/domain/calendar';
import { describe, expect, test } from 'vitest';
import { firstAccessCode } from '../src/services/access-codes';
import { DOOR, PASSWORD } from './support/people';
import { startWorld } from './support/world';

const world = await startWorld({
  ACCESS_CODES: 'first-code, second-code',
  PUBLIC_URL: 'https://team.example.com',
});

const BUSINESS = { name: 'Linde', type: 'cafe', address: '', timezone: 'Europe/Berlin', ...DOOR };
const create = (account, accessCode, fields) =>
  account.attempt('POST /businesses', { body: { ...BUSINESS, accessCode, ...fields } });
const register = (fields) =>
  world.stranger.attempt('POST /auth/register', {
    body: { email: `${randomUUID()}@example.com`, password: PASSWORD, name: 'Sam', ...fields },
  });
const invite = async (actor, memberId) => (await actor.call('POST /invites', { body: { memberId } })).token;

describe('creating a business', () => {
  test('a server without a business offers the same access code until it is used', async () => {
    await world.demo();
    const code = await world.asSystem(firstAccessCode);
    expect(await world.asSystem(firstAccessCode)).toBe(code);

    const { body } = await create(await world.register(), code);

    expect(body.business).toMatchObject({
      radiusM: 100,
      companyCode: expect.stringMatching(/^[^0O1IL]{6}$/),
    });
    expect(await world.asSystem(firstAccessCode)).toBeUndefined();
  });

  test('an access code is good for one business, also when two people use it at once', async () => {
    const accounts = [await world.register(), await world.register()];
    const answers = await Promise.all(accounts.map((account) => create(account, 'FIRST code')));

    expect(answers.map(({ status }) => status).sort()).toEqual([201, 403]);
    expect((await create(await world.register(), 'made up')).error.fields).toEqual({
      accessCode: { code: 'invalid_access_code' },
    });
  });

  test('a refused business does not spend the code', async () => {
    const sam = await world.register();
    const { error } = await create(sam, 'second-code', { radiusM: 29, timezone: 'Mars/Olympus', lat: 91 });
    expect(Object.keys(error.fields).sort()).toEqual(['lat', 'radiusM', 'timezone']);
    expect((await create(await world.business(), 'second-code')).error.code).toBe('already_member');

    expect((await create(sam, 'second-code')).status).toBe(201);
  });

  test('moving the fence needs the settings permission, and touches no other business', async () => {
    const [owner, other] = [await world.business(), await world.business()];
    const manager = await world.hire(owner, { role: 'manager' });

    expect((await manager.attempt('PATCH /business', { body: { radiusM: 1000 } })).status).toBe(403);
    expect((await owner.attempt('PATCH /business', { body: { radiusM: 1001 } })).status).toBe(400);
    await owner.call('PATCH /business', { body: { radiusM: 30 } });

    expect((await manager.call('GET /me')).business).toMatchObject({ radiusM: 30, name: 'Café Linde' });
    expect((await other.call('GET /me')).business.radiusM).toBe(100);
  });
});

describe('an invite', () => {
  test('admits one person to the waiting list, and tells those who keep staff files', async () => {
    const owner = await world.business();
    const { token, url } = await owner.call('POST /invites', { body: {} });
    expect(url).toBe(`https://team.example.com/join?token=${token}`);

    const answers = await Promise.all([register({ inviteToken: token }), register({ inviteToken: token })]);

    expect(answers.map(({ status }) => status).sort()).toEqual([201, 422]);
    expect((await owner.call('GET /members')).map(({ status }) => status).sort()).toEqual([
      'active',
      'pending',
    ]);
    expect(await owner.call('GET /notifications')).toMatchObject([{ type: 'member_waiting' }]);
  });

  test('lasts seven days, and a refused one leaves no account behind', async () => {
    const owner = await world.business();
    const [early, late] = [await invite(owner), await invite(owner)];
    world.clock.advance(7 * DAY_MS - 1);
    expect((await register({ inviteToken: early })).status).toBe(201);
    world.clock.advance(1);

    expect((await register({ inviteToken: late, email: 'late@example.com' })).error.code).toBe(
      'invalid_invite',
    );
    expect((await register({ email: 'late@example.com' })).status).toBe(201);
  });

  test('for a member without a login gives them one, with their file and no second approval', async () => {
    const owner = await world.business();
    const { id } = await owner.call('POST /members', { body: { name: 'Rui Almeida', pin: '0070' } });

    const rui = await world.register({ inviteToken: await invite(owner, id) });

    expect((await rui.call('GET /me')).member).toMatchObject({
      id,
      name: 'Rui Almeida',
      status: 'active',
      hasPin: true,
    });
    expect((await owner.attempt('POST /invites', { body: { memberId: id } })).error.code).toBe('has_login');
  });

  test('for a member is void once they gain permissions, or its issuer is deactivated', async () => {
    const owner = await world.business();
    const manager = await world.hire(owner, { role: 'manager' });
    const add = () => owner.call('POST /members', { body: { name: 'Rui' } });
    const [promoted, other] = [await add(), await add()];
    const [forPromoted, forOther] = [await invite(manager, promoted.id), await invite(manager, other.id)];

    await owner.call('PATCH /members/:id', { params: promoted, body: { permissions: ['settings'] } });
    expect((await register({ inviteToken: forPromoted })).status).toBe(422);
    expect((await manager.attempt('POST /invites', { body: { memberId: promoted.id } })).status).toBe(403);
    await owner.call('PATCH /members/:id', { params: manager, body: { status: 'inactive' } });
    expect((await register({ inviteToken: forOther })).status).toBe(422);
  });
});

describe('the company code', () => {
  test('ignores case and spaces, and stops working when it is renewed', async () => {
    const owner = await world.business();
    const typed = [...owner.business.companyCode.toLowerCase()].join(' ');
    expect((await register({ companyCode: typed })).status).toBe(201);

    const { companyCode } = await owner.call('POST /business/company-code');

    expect((await register({ companyCode: typed })).error.fields).toEqual({
      companyCode: { code: 'invalid_company_code' },
    });
    expect((await register({ companyCode })).status).toBe(201);
  });

  test('does not take an account into a second business', async () => {
    const [owner, other] = [await world.business(), await world.business()];
    const { error } = await owner.attempt('POST /me/join', {
      body: { companyCode: other.business.companyCode },
    });
    expect(error.code).toBe('already_member');
  });

  test("of a demo lets nobody in, and nor does the demo's invite", async () => {
    const visitor = await world.demo();
    const { companyCode } = (await visitor.call('GET /me')).business;
    expect((await register({ companyCode })).status).toBe(422);
    expect((await register({ inviteToken: await invite(visitor) })).status).toBe(422);
  });

  test('can be mistyped 30 times in a quarter of an hour', async () => {
    const { companyCode } = (await world.business()).business;
    const sam = await world.register();
    const join = async (code) => (await sam.attempt('POST /me/join', { body: { companyCode: code } })).status;
    world.clock.advance(30 * DAY_MS);

    for (let tries = 0; tries < 30; tries++) expect(await join('000000')).toBe(422);
    expect(await join(companyCode)).toBe(429);
    world.clock.advance(15 * MINUTE_MS);
    expect(await join(companyCode)).toBe(200);
  });
});
