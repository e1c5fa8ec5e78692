import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@shift/domain/calendar';
import { HEADERS } from '@shift/domain/headers';
import { SOCKET_CLOSE } from '@shift/domain/live-events';
import { sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { DOOR, PASSWORD } from './support/people';
import { startWorld } from './support/world';

const world = await startWorld();

const deleteAccount = (account, password = PASSWORD) => account.attempt('DELETE /me', { body: { password } });
const namesIn = async (owner) => (await owner.call('GET /members')).map(({ name }) => name).sort();

/** The tables that hold the text in any column, as text or as bytes. */
function tablesHolding(text) {
  const hex = Buffer.from(text).toString('hex');
  return world.asSystem(async ({ db }) => {
    const holding = [];
    const tables = await db.execute(
      sql`select tablename from pg_tables where schemaname = current_schema() order by 1`,
    );
    for (const { tablename } of tables.rows) {
      const { rows } = await db.execute(sql`
        select from ${sql.identifier(tablename)} stored
        where strpos(lower(stored::text), lower(${text})) > 0 or strpos(stored::text, ${hex}) > 0`);
      if (rows.length > 0) holding.push(tablename);
    }
    return holding;
  });
}

const TRACES = {
  name: 'Quirina Zabel',
  phone: '0171 3920099',
  iban: 'DE89370400440532013000',
  personnelNumber: 'QZ-4711',
  comment: 'migraine again',
  sickNote: 'certificate of Dr Voss',
  fileName: 'quirina-sick',
  shiftNote: 'Quirina leaves early',
  editNote: 'her bus was late',
  reason: 'I took my son to school',
  pushToken: 'push-token-of-quirina',
  question: 'Am I free for my custody hearing on Friday?',
  latitude: '48.137777',
};

/** Someone who has used every part of the app that stores something about them. */
async function busyEmployee(owner) {
  const { name, phone, iban, personnelNumber } = TRACES;
  const her = await world.hire(owner, { name, personnelNumber, hourlyWageCents: 1400 });
  const queued = { [HEADERS.editId]: randomUUID() };
  await her.call('PATCH /members/:id', {
    params: her,
    headers: queued,
    body: { phone, questionnaire: { iban } },
  });
  await her.call('PUT /me/pin', { body: { pin: '0070' } });
  await her.call('POST /devices', { body: { token: TRACES.pushToken } });
  await her.call('POST /assistant', { body: { question: TRACES.question } });

  const sick = await her.call('POST /requests', {
    body: { id: randomUUID(), type: 'sick', from: '2027-01-04', to: '2027-01-04', comment: TRACES.comment },
  });
  const file = {
    name: `${TRACES.fileName}.pdf`,
    type: 'application/pdf',
    content: `%PDF-1.4\n${TRACES.sickNote}`,
  };
  await her.call('PUT /requests/:id/attachment', { params: sick, file });
  for (const day of ['2027-01-06', '2027-01-20']) {
    await owner.call('POST /shifts', {
      body: { memberId: her.id, start: `${day}T09:00:00Z`, end: `${day}T15:00:00Z`, note: TRACES.shiftNote },
    });
  }

  const punch = (direction) =>
    her.call('POST /timeentries/clock', {
      body: {
        id: randomUUID(),
        direction,
        ...DOOR,
        lat: Number(TRACES.latitude),
        accuracy: 10,
        fixTime: world.clock.now(),
      },
    });
  const entry = await punch('in');
  world.clock.advance(2 * HOUR_MS);
  await punch('out');
  await owner.call('PATCH /timeentries/:id', {
    params: entry,
    body: { breakMin: 15, editNote: TRACES.editNote },
  });
  await owner.call('POST /timeentries/confirm', { body: { ids: [entry.id] } });
  await her.call('POST /corrections', {
    body: { clockIn: '2027-01-05T09:00:00Z', clockOut: '2027-01-05T10:00:00Z', reason: TRACES.reason },
  });

  const item = await owner.call('POST /inventory/items', { body: { name: 'Flour', quantity: 5 } });
  await her.call('POST /inventory/movements', {
    body: { id: randomUUID(), itemId: item.id, kind: 'use', amount: 2 },
  });
  await her.call('POST /inventory/items/:id/running-out', { params: item, body: { left: 3 } });
  const template = await owner.call('POST /checklists/templates', {
    body: { kind: 'opening', title: 'Opening', items: [{ label: 'Lights', type: 'check' }] },
  });
  await her.call('PUT /checklists/runs/:id', {
    params: { id: randomUUID() },
    body: { templateId: template.id, results: [{ itemId: template.items[0].id, done: true }] },
  });
  return her;
}

describe('deleting an account', () => {
  test('leaves no name, email or sick note in any table, and the payroll totals unchanged', async () => {
    const owner = await world.business();
    const her = await busyEmployee(owner);
    const { fileName, ...stored } = { ...TRACES, email: her.email };
    for (const trace of Object.values(stored)) expect(await tablesHolding(trace), trace).not.toEqual([]);
    const payroll = () =>
      owner.call('GET /reports/time', { query: { from: '2027-01-01', to: '2027-01-31' } });
    const { totals } = await payroll();
    expect(totals).toMatchObject({ workedMin: 105, earningsCents: 2450 });
    const { closed } = await her.listen();

    expect((await deleteAccount(her)).status).toBe(204);

    for (const trace of [fileName, ...Object.values(stored)])
      expect(await tablesHolding(trace), trace).toEqual([]);
    expect((await payroll()).totals).toEqual(totals);
    expect(
      await owner.call('GET /reports/time.csv', { query: { from: '2027-01-01', to: '2027-01-31' } }),
    ).toContain('Former employee 1');
    expect(await owner.call('GET /notifications')).toContainEqual(
      expect.objectContaining({ type: 'account_deleted', memberId: her.id }),
    );
    expect(await owner.call('GET /inventory/items')).toMatchObject([{ quantity: 3 }]);
    expect(await owner.call('GET /checklists/runs')).toMatchObject([
      { memberId: null, results: [{ done: true, answeredBy: null }] },
    ]);
    // Her id stays with the payroll and in bookkeeping, and nowhere as an author.
    expect(await tablesHolding(her.id)).toEqual([
      'handled_edits',
      'members',
      'notifications',
      'pin_locks',
      'shifts',
      'time_entries',
      'wages',
    ]);

    expect(await closed).toBe(SOCKET_CLOSE.notSignedIn);
    expect((await her.attempt('GET /me')).status).toBe(401);
    expect((await world.stranger.attempt('POST /auth/login', { body: her })).status).toBe(401);
  });

  // A new table fails here until `anonymiseMember` erases it and `busyEmployee` fills it.
  test('knows every table that refers to a member', async () => {
    const { rows } = await world.asSystem(({ db }) =>
      db.execute(
        sql`select distinct conrelid::regclass::text as name from pg_constraint where confrelid = 'members'::regclass`,
      ),
    );
    expect(rows.map(({ name }) => name).sort()).toEqual([
      'assistant_messages',
      'checklist_runs',
      'corrections',
      'counted_parts',
      'invites',
      'movements',
      'notifications',
      'pin_locks',
      'requests',
      'shifts',
      'shopping_lines',
      'stocktakes',
      'time_entries',
      'wages',
    ]);
  });

  test('needs the password, and a wrong one signs nobody out', async () => {
    const sam = await world.register();
    expect(await deleteAccount(sam, 'not the password')).toMatchObject({
      status: 422,
      error: { code: 'wrong_password' },
    });
    expect((await deleteAccount(sam)).status).toBe(204);
    expect((await world.register({ email: sam.email })).tokens).toHaveProperty('accessToken');
  });

  test("numbers the labels in the owner's language, and a label cannot be brought back to life", async () => {
    const owner = await world.business();
    await owner.call('PATCH /me', { body: { language: 'de' } });
    const leaving = [await world.hire(owner), await world.hire(owner, { role: 'manager' })];

    await Promise.all(leaving.map((member) => deleteAccount(member)));

    expect(await namesIn(owner)).toEqual([
      'Ehemaliges Teammitglied 1',
      'Ehemaliges Teammitglied 2',
      'Olga Owner',
    ]);
    for (const body of [{ status: 'active' }, { name: 'Emil' }]) {
      expect((await owner.attempt('PATCH /members/:id', { params: leaving[0], body })).error.code).toBe(
        'account_deleted',
      );
    }
  });

  test('removes someone who was still waiting altogether', async () => {
    const owner = await world.business();
    await deleteAccount(await world.applicant(owner));
    expect(await namesIn(owner)).toEqual(['Olga Owner']);
  });
});

describe('the last owner', () => {
  const handOver = (owner, { id }) => owner.attempt('POST /business/handover', { body: { memberId: id } });

  test('can leave only after handing the business to an active member with a login', async () => {
    const owner = await world.business();
    const emil = await world.hire(owner, { role: 'manager', permissions: ['settings', 'staff'] });
    expect((await deleteAccount(owner)).error.code).toBe('last_owner');
    expect([(await handOver(emil, emil)).status, (await handOver(owner, owner)).status]).toEqual([403, 403]);
    expect((await handOver(owner, await world.applicant(owner))).error.code).toBe('owner_needs_login');

    await handOver(owner, emil);

    expect((await emil.call('GET /me')).member.role).toBe('owner');
    expect((await owner.call('GET /me')).member.role).toBe('manager');
    expect((await deleteAccount(owner)).status).toBe(204);
  });

  test('stays when two owners leave at once', async () => {
    const owner = await world.business();
    const partner = await world.hire(owner, { role: 'owner' });
    const answers = await Promise.all([deleteAccount(owner), deleteAccount(partner)]);
    expect(answers.map(({ status }) => status).sort()).toEqual([204, 409]);
  });

  test('can close the business with their password, which erases it and frees the accounts', async () => {
    const [owner, other] = [await world.business(), await world.business()];
    const her = await busyEmployee(owner);
    const manager = await world.hire(owner, { role: 'manager', permissions: ['settings'] });
    const close = async (member, password) =>
      (await member.attempt('DELETE /business', { body: { password } })).status;
    expect([await close(manager, PASSWORD), await close(owner, 'not the password')]).toEqual([403, 422]);

    expect(await close(owner, PASSWORD)).toBe(204);

    expect(await tablesHolding(owner.business.id)).toEqual([]);
    expect(await her.call('GET /me')).toMatchObject({ member: null, business: null });
    expect(await namesIn(other)).toEqual(['Olga Owner']);
    expect((await deleteAccount(owner)).status).toBe(204);
  });
});
