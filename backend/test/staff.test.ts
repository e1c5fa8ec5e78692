import { randomUUID } from 'node:crypto';
import { HEADERS } from '@shift/domain/headers';
import { SOCKET_CLOSE } from '@shift/domain/live-events';
import { PERMISSIONS } from '@shift/domain/permissions';
import { describe, expect, test } from 'vitest';
import { startWorld } from './support/world';

const world = await startWorld();

const change = (actor, { id }, body, headers) =>
  actor.attempt('PATCH /members/:id', { params: { id }, body, headers });
const fileOf = (actor, { id }) => actor.call('GET /members/:id', { params: { id } });
const listed = async (actor, { id }) => (await actor.call('GET /members')).find((member) => member.id === id);

describe('the staff list', () => {
  test('shows colleagues a name and a role, but nothing private and nobody who waits', async () => {
    const owner = await world.business();
    const emil = await world.hire(owner, { hourlyWageCents: 1400 });
    const mira = await world.hire(owner, {
      name: 'Mira',
      hourlyWageCents: 1500,
      phone: '0170 1',
      personnelNumber: '7',
    });
    const applicant = await world.applicant(owner);

    expect(await listed(emil, mira)).toMatchObject({
      name: 'Mira',
      role: 'employee',
      email: null,
      phone: null,
      personnelNumber: null,
      hourlyWageCents: null,
      hasPin: null,
    });
    expect(await listed(emil, emil)).toMatchObject({ email: emil.email, hourlyWageCents: 1400 });
    expect(await listed(emil, applicant)).toBeUndefined();
    expect(await listed(owner, applicant)).toMatchObject({ status: 'pending', email: applicant.email });
    expect(JSON.stringify(await owner.call('GET /members'))).not.toMatch(/pinHash|questionnaire/);
    expect((await emil.attempt('GET /members/:id', { params: { id: mira.id } })).status).toBe(403);
  });

  test('keeps wages from a manager without the wages permission, who cannot set them either', async () => {
    const owner = await world.business();
    const manager = await world.hire(owner, { role: 'manager', permissions: ['staff'] });
    const emil = await world.hire(owner, { hourlyWageCents: 1400 });

    expect(await fileOf(manager, emil)).toMatchObject({ hourlyWageCents: null, wages: null });
    expect((await change(manager, emil, { name: 'Emil E.' })).body.hourlyWageCents).toBeNull();
    expect((await change(manager, emil, { hourlyWageCents: 1 })).status).toBe(403);
    expect(
      (await manager.attempt('POST /members', { body: { name: 'Rui', hourlyWageCents: 1 } })).status,
    ).toBe(403);
    expect(await owner.call('GET /members')).toHaveLength(3);
  });
});

describe('approval', () => {
  test('lets the applicant in, and tells their waiting screen', async () => {
    const owner = await world.business();
    const applicant = await world.applicant(owner);
    expect((await applicant.attempt('GET /members')).status).toBe(403);
    expect((await applicant.call('GET /me')).business).toBeNull();
    const { events } = await applicant.listen();

    const { body } = await change(owner, applicant, { status: 'active', hourlyWageCents: 1390 });

    expect(body).toMatchObject({
      status: 'active',
      role: 'employee',
      permissions: [],
      hourlyWageCents: 1390,
    });
    await expect.poll(() => events).toContainEqual({ type: 'member.changed', id: applicant.id });
    expect((await applicant.call('GET /me')).business).toMatchObject({
      name: 'Café Linde',
      companyCode: null,
    });
  });

  test('a rejected applicant leaves no trace, and can join another business', async () => {
    const [owner, other] = [await world.business(), await world.business()];
    const applicant = await world.applicant(owner);

    await owner.call('DELETE /members/:id', { params: { id: applicant.id } });

    expect(await listed(owner, applicant)).toBeUndefined();
    expect(await owner.call('GET /notifications')).toEqual([]);
    await applicant.call('POST /me/join', { body: { companyCode: other.business.companyCode } });
    expect((await applicant.call('GET /me')).member.businessId).toBe(other.business.id);
  });

  test('someone who was approved meanwhile cannot be rejected', async () => {
    const owner = await world.business();
    const { id } = await world.hire(owner);
    expect((await owner.attempt('DELETE /members/:id', { params: { id } })).error.code).toBe('not_waiting');
  });
});

describe('roles and permissions', () => {
  test('a new manager has every permission but settings, and loses them all as an employee', async () => {
    const owner = await world.business();
    const emil = await world.hire(owner, { role: 'manager' });
    expect((await listed(owner, emil)).permissions).toEqual(PERMISSIONS.filter((one) => one !== 'settings'));
    expect((await emil.attempt('POST /invites', { body: {} })).status).toBe(201);

    expect((await change(owner, emil, { role: 'employee' })).body.permissions).toEqual([]);
    expect((await emil.attempt('POST /invites', { body: {} })).status).toBe(403);
  });

  test('nobody grants what they lack', async () => {
    const owner = await world.business();
    const manager = await world.hire(owner, { role: 'manager', permissions: ['staff', 'roster'] });
    const emil = await world.hire(owner);

    expect((await change(manager, emil, { permissions: ['wages'] })).status).toBe(403);
    expect((await change(manager, emil, { role: 'owner' })).status).toBe(403);
    expect((await change(manager, emil, { role: 'manager' })).body.permissions).toEqual(['roster', 'staff']);
  });

  test('nobody changes the file of an equal or of someone higher, or reads their questionnaire', async () => {
    const owner = await world.business();
    const manager = await world.hire(owner, { role: 'manager' });
    const peer = await world.hire(owner, { role: 'manager' });

    for (const target of [owner, peer]) {
      for (const body of [
        { name: 'X' },
        { phone: '1' },
        { status: 'inactive' },
        { role: 'employee' },
        { hourlyWageCents: 1 },
      ]) {
        expect((await change(manager, target, body)).status).toBe(403);
      }
      expect((await fileOf(manager, target)).questionnaire).toBeNull();
    }
  });

  test('only the owner changes their own wage, and nobody their own standing', async () => {
    const owner = await world.business();
    const manager = await world.hire(owner, { role: 'manager' });

    expect((await change(manager, manager, { hourlyWageCents: 9000 })).status).toBe(403);
    expect((await change(manager, manager, { permissions: [...PERMISSIONS] })).status).toBe(403);
    expect((await change(owner, owner, { status: 'inactive' })).status).toBe(403);
    expect((await change(owner, owner, { role: 'employee' })).status).toBe(403);
    expect((await change(owner, owner, { hourlyWageCents: 2000 })).body.hourlyWageCents).toBe(2000);
  });

  test("another business's member is unknown", async () => {
    const [owner, other] = [await world.business(), await world.business()];
    const params = { id: (await world.applicant(other)).id };
    for (const endpoint of ['GET /members/:id', 'DELETE /members/:id', 'POST /members/:id/reset-link']) {
      expect((await owner.attempt(endpoint, { params })).status).toBe(404);
    }
    expect((await change(owner, params, { status: 'active' })).status).toBe(404);
  });
});

describe('the staff file', () => {
  test('employees fill in their own questionnaire and phone number, and nothing else', async () => {
    const owner = await world.business();
    const emil = await world.hire(owner, { questionnaire: { weeklyHours: 20, taxId: '1' } });

    await change(emil, emil, {
      phone: '0170 2',
      questionnaire: { iban: 'de89 3704 0044 0532 0130 00', taxId: null },
    });

    expect(await fileOf(owner, emil)).toMatchObject({
      phone: '0170 2',
      questionnaire: { iban: 'DE89370400440532013000', weeklyHours: 20, taxId: null },
    });
    expect((await change(emil, emil, { name: 'Olga Owner' })).status).toBe(403);
    expect((await change(emil, emil, { personnelNumber: '1' })).status).toBe(403);
  });

  test('bad input is refused at its field', async () => {
    const owner = await world.business();
    const questionnaire = { iban: 'DE89370400440532013001', birthDate: '1990-02-30', weeklyHours: 200 };
    const { error } = await change(owner, owner, { name: ' ', hourlyWageCents: 139_000, questionnaire });

    expect(error.fields).toMatchObject({
      name: { code: 'required' },
      hourlyWageCents: { code: 'wage_too_high' },
      'questionnaire.iban': { code: 'invalid_iban' },
      'questionnaire.birthDate': { code: 'invalid' },
      'questionnaire.weeklyHours': { code: 'too_big' },
    });
    expect((await change(owner, owner, { wageValidFrom: '2027-01-01' })).error.fields).toHaveProperty(
      'hourlyWageCents',
    );
  });

  test('a raise that is dated ahead starts on its day', async () => {
    const owner = await world.business();
    const emil = await world.hire(owner, { hourlyWageCents: 1390 });

    const { body } = await change(owner, emil, { hourlyWageCents: 1460, wageValidFrom: '2027-02-01' });

    expect(body.hourlyWageCents).toBe(1390);
    world.clock.set('2027-01-31T23:00:00Z');
    expect(await fileOf(owner, emil)).toMatchObject({
      hourlyWageCents: 1460,
      wages: [{ hourlyWageCents: 1390 }, { hourlyWageCents: 1460, validFrom: '2027-02-01' }],
    });
  });

  test('an offline edit loses to a later edit of the file, but not to a change of permissions', async () => {
    const owner = await world.business();
    const emil = await world.hire(owner);
    const madeOffline = {
      [HEADERS.editedAt]: world.clock.now(),
      [HEADERS.seenVersion]: (await fileOf(emil, emil)).updatedAt,
    };
    world.clock.advance(60_000);

    await change(owner, emil, { permissions: ['events'] });
    expect((await change(emil, emil, { phone: 'first' }, madeOffline)).body.phone).toBe('first');

    await change(owner, emil, { phone: 'later', questionnaire: { taxId: 'later' } });
    const { body, headers } = await change(
      emil,
      emil,
      { phone: 'earlier', questionnaire: { taxId: 'earlier', healthInsurer: 'AOK' } },
      madeOffline,
    );
    expect([body.phone, headers.get(HEADERS.conflict)]).toEqual(['later', 'lost']);
    expect((await fileOf(emil, emil)).questionnaire).toEqual({ taxId: 'later', healthInsurer: 'AOK' });
  });
});

describe('a member without a login', () => {
  test('is added once by name, wage and PIN, however often the call is sent', async () => {
    const owner = await world.business();
    const body = { id: randomUUID(), name: 'Rui', hourlyWageCents: 1400, pin: '0070' };

    await owner.call('POST /members', { body });
    const again = await owner.call('POST /members', { body: { ...body, hourlyWageCents: 1 } });

    expect(again).toMatchObject({ status: 'active', hasLogin: false, hasPin: true, hourlyWageCents: 1400 });
    expect(await owner.call('GET /members')).toHaveLength(2);
  });

  test('cannot become an owner', async () => {
    const owner = await world.business();
    const rui = await owner.call('POST /members', { body: { name: 'Rui' } });
    expect((await change(owner, rui, { role: 'owner' })).error.code).toBe('owner_needs_login');
  });
});

test('deactivation ends tokens and sockets at once, and reactivation restores the permissions', async () => {
  const owner = await world.business();
  const emil = await world.hire(owner, { permissions: ['inventory'] });
  const { closed } = await emil.listen();

  await change(owner, emil, { status: 'inactive' });

  expect(await closed).toBe(SOCKET_CLOSE.notSignedIn);
  expect((await emil.attempt('GET /members')).status).toBe(401);
  const again = world.clientFor(await world.stranger.call('POST /auth/login', { body: emil }));
  expect(await again.call('GET /me')).toMatchObject({ member: { status: 'inactive' }, business: null });
  expect((await again.attempt('GET /members')).status).toBe(403);

  await change(owner, emil, { status: 'active' });
  expect((await fileOf(again, emil)).permissions).toEqual(['inventory']);
});

test('a first wage that was given a date still holds from it once an earlier one is added', async () => {
  const owner = await world.business();
  const emil = await world.hire(owner, { hourlyWageCents: 1460, wageValidFrom: '2027-01-01' });
  const { body } = await change(owner, emil, { hourlyWageCents: 1390, wageValidFrom: '2026-12-01' });
  expect(body.hourlyWageCents).toBe(1460);
});

test('the dashboard counts applicants only for those who can approve them', async () => {
  const owner = await world.business();
  const clerk = await world.hire(owner, { permissions: ['staff'] });
  await world.applicant(owner);
  expect(await owner.call('GET /dashboard')).toMatchObject({ waitingMemberCount: 1 });
  expect(await clerk.call('GET /dashboard')).toMatchObject({ waitingMemberCount: 0 });
});
