import { randomUUID } from 'node:crypto';
import { endpoints } from '@shift/domain/api/catalogue';
import { DAY_MS } from '@shift/domain/calendar';
import { LIMITS } from '@shift/domain/limits';
import { PERMISSIONS } from '@shift/domain/permissions';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { sickNotes } from '../src/data/tables/requests';
import { PASSWORD } from './support/people';
import { startWorld } from './support/world';

const world = await startWorld();

const DAYS = { from: '2027-01-06', to: '2027-01-07' };
const NOTE = { name: 'flu.pdf', type: 'application/pdf', content: '%PDF-1.4 unfit for work' };

async function cafe() {
  const owner = await world.business();
  return { owner, mira: await world.hire(owner, { name: 'Mira' }) };
}

const ask = (person, type, fields) => person.call('POST /requests', { body: { type, ...DAYS, ...fields } });
const mark = (person, { id }, status, reply) =>
  person.attempt('PATCH /requests/:id', { params: { id }, body: { status, reply } });
const attach = (person, { id }, file = NOTE) =>
  person.attempt('PUT /requests/:id/attachment', { params: { id }, file });
const fetchNote = (person, { id }) => person.attempt('GET /requests/:id/attachment', { params: { id } });
const countNotes = ({ id }) => world.asSystem(async ({ db }) => db.$count(sickNotes, eq(sickNotes.id, id)));

describe('a request', () => {
  test('goes to those who decide, and their reply comes back', async () => {
    const { owner, mira } = await cafe();
    const { events } = await mira.listen();
    const request = await ask(mira, 'leave', { comment: 'A wedding' });
    expect(await owner.call('GET /notifications')).toContainEqual(
      expect.objectContaining({ type: 'request_made', requestId: request.id }),
    );

    await mark(owner, request, 'declined', 'We are fully booked.');
    expect(await mira.call('GET /requests')).toMatchObject([
      { status: 'declined', comment: 'A wedding', reply: 'We are fully booked.', decidedBy: owner.id },
    ]);
    expect(await mira.call('GET /notifications')).toMatchObject([
      { type: 'request_decided', approved: false },
    ]);
    await expect.poll(() => events.filter(({ type }) => type === 'request.changed')).toHaveLength(2);
  });

  test('runs forwards, for at most a year, and has a half day only on a single date', async () => {
    const { mira } = await cafe();
    const refusal = async (fields) =>
      (await mira.attempt('POST /requests', { body: { type: 'leave', ...DAYS, ...fields } })).error?.fields;

    expect(await refusal({ to: '2027-01-05' })).toEqual({ to: { code: 'request_reversed' } });
    expect(await refusal({ to: '2028-01-07' })).toEqual({ to: { code: 'request_too_long' } });
    expect(await refusal({ halfDay: true })).toEqual({ halfDay: { code: 'half_day_range' } });
    expect(await refusal({ halfDay: true, to: DAYS.from })).toBeUndefined();
  });

  test('makes its days unavailable only while it is approved leave or sickness', async () => {
    const { owner, mira } = await cafe();
    await mark(owner, await ask(mira, 'preferredDay'), 'approved');
    const leave = await ask(mira, 'leave');
    expect(await mira.call('GET /absences')).toEqual([]);

    await mark(owner, leave, 'approved');
    expect(await mira.call('GET /absences')).toEqual([
      { memberId: mira.id, date: '2027-01-06', halfDay: false },
      { memberId: mira.id, date: '2027-01-07', halfDay: false },
    ]);
    await mark(owner, leave, 'declined');
    expect(await mira.call('GET /absences')).toEqual([]);
  });

  test('can be withdrawn by its member alone, only while it is pending, and for good', async () => {
    const { owner, mira } = await cafe();
    const [pending, approved] = [await ask(mira, 'leave'), await ask(mira, 'leave')];
    await mark(owner, approved, 'approved');

    expect(await mark(mira, approved, 'withdrawn')).toMatchObject({
      status: 409,
      error: { code: 'request_not_pending' },
    });
    expect((await mark(owner, pending, 'withdrawn')).status).toBe(403);
    expect((await mark(mira, pending, 'withdrawn')).body.status).toBe('withdrawn');
    expect((await mark(owner, pending, 'approved')).error.code).toBe('request_withdrawn');
  });

  test('is decided by its own member only if that is the owner', async () => {
    const { owner, mira } = await cafe();
    const manager = await world.hire(owner, { permissions: ['requests'] });
    const approveOwn = async (person) =>
      (await mark(person, await ask(person, 'leave', { memberId: person.id }), 'approved')).status;
    expect([await approveOwn(mira), await approveOwn(manager), await approveOwn(owner)]).toEqual([
      403, 403, 200,
    ]);
  });

  test('loses its answer, and the notification of it, when the decision is undone', async () => {
    const { owner, mira } = await cafe();
    const request = await ask(mira, 'leave');
    await mark(owner, request, 'approved', 'Enjoy!');

    expect((await mark(owner, request, 'pending')).body).toMatchObject({
      status: 'pending',
      reply: '',
      decidedBy: null,
    });
    expect(await mira.call('GET /notifications')).toEqual([]);
  });

  test('is approved at once when someone who decides enters it for a member who phoned in', async () => {
    const { owner, mira } = await cafe();
    expect(await ask(owner, 'sick', { memberId: mira.id })).toMatchObject({
      memberId: mira.id,
      status: 'approved',
      decidedBy: owner.id,
    });
    await expect(ask(mira, 'sick', { memberId: owner.id })).rejects.toThrow('403');
  });

  test('stays listed while it is pending, and can be found by its dates ever after', async () => {
    const { owner, mira } = await cafe();
    const [waiting, answered] = [await ask(mira, 'preferredDay'), await ask(mira, 'preferredDay')];
    await mark(owner, answered, 'approved');
    world.clock.advance(20 * DAY_MS);
    expect(await mira.call('GET /requests')).toHaveLength(2);

    world.clock.advance(20 * DAY_MS);
    expect(await mira.call('GET /requests')).toEqual([waiting]);
    expect(await mira.call('GET /requests', { query: DAYS })).toHaveLength(2);
  });

  test('is shown to those who plan the roster only if it is a preferred day', async () => {
    const { owner, mira } = await cafe();
    const planner = await world.hire(owner, { permissions: ['roster'] });
    const [wish] = [await ask(mira, 'preferredDay'), await ask(mira, 'leave')];
    expect(await planner.call('GET /requests')).toEqual([wish]);
    expect((await mark(planner, wish, 'approved')).status).toBe(403);
  });
});

describe('a sick note', () => {
  test('opens for its author and for those who decide, and does not exist for anyone else', async () => {
    const { owner, mira } = await cafe();
    const request = await ask(mira, 'sick');
    expect((await attach(mira, request)).body.attachmentPath).toBe(`/api/requests/${request.id}/attachment`);

    for (const reader of [mira, owner]) {
      const { body, headers } = await fetchNote(reader, request);
      expect([body, headers.get('content-type')]).toEqual([NOTE.content, 'application/pdf']);
    }
    for (const other of [
      await world.hire(owner, { permissions: ['roster', 'staff'] }),
      await world.business(),
    ]) {
      const { status, body } = await fetchNote(other, { id: randomUUID() });
      expect(status).toBe(404);
      for (const answer of [
        await fetchNote(other, request),
        await attach(other, request),
        await mark(other, request, 'withdrawn'),
      ]) {
        expect(answer).toMatchObject({ status, body });
      }
    }
  });

  test('is a photo or a PDF by its content, of at most 10 MB, and belongs to a sickness', async () => {
    const { mira } = await cafe();
    const request = await ask(mira, 'sick');
    for (const content of ['<html>a page</html>', '', 'PK\x03\x04', 'ID3']) {
      expect((await attach(mira, request, { ...NOTE, content })).error.code).toBe('sick_note_type');
    }
    expect(
      (await attach(mira, request, { ...NOTE, content: NOTE.content.padEnd(LIMITS.uploadBytes + 1) })).status,
    ).toBe(413);
    expect((await attach(mira, await ask(mira, 'leave'))).error.code).toBe('takes_no_sick_note');
    expect(await countNotes(request)).toBe(0);
  });

  test('can follow the approval, and be replaced', async () => {
    const { owner, mira } = await cafe();
    const request = await ask(owner, 'sick', { memberId: mira.id });
    const photo = Buffer.from('ffd8ffe000104a464946', 'hex');
    await attach(mira, request);
    await attach(mira, request, { ...NOTE, content: photo });

    const { bytes, headers } = await fetchNote(owner, request);
    expect(bytes).toEqual(photo);
    expect(headers.get('content-disposition')).toContain('sick-note-2027-01-06.jpg');
  });

  test('is erased when its report is withdrawn', async () => {
    const { mira } = await cafe();
    const request = await ask(mira, 'sick');
    await attach(mira, request);
    expect((await mark(mira, request, 'withdrawn')).body.attachmentPath).toBeNull();
    expect(await countNotes(request)).toBe(0);
  });
});

describe('a colleague with every permission but `requests`', () => {
  const blurIds = (value) => JSON.stringify(value).replace(/[0-9a-f-]{36}|"cursor":"\w+"/g, 'id');

  async function readEverything(colleague, ids, query) {
    const answers = {};
    for (const endpoint of Object.keys(endpoints).filter((name) => name.startsWith('GET '))) {
      for (const [role, id] of Object.entries(ids)) {
        const { status, body } = await colleague.attempt(endpoint, { params: { id }, query });
        answers[`${endpoint} for the ${role}`] = blurIds({ status, body });
      }
    }
    return answers;
  }

  test('gets the same answers and events for a sickness as for leave', async () => {
    const { owner, mira } = await cafe();
    const colleague = await world.hire(owner, {
      role: 'manager',
      permissions: PERMISSIONS.filter((name) => name !== 'requests'),
    });
    // With hours of her own, she has a line in the time report.
    const hours = {
      memberId: mira.id,
      clockIn: '2027-01-06T06:00:00Z',
      clockOut: '2027-01-06T08:00:00Z',
      editNote: 'Went home',
    };
    const entry = await owner.call('POST /timeentries', { body: { ...hours, breakMin: 0 } });
    await owner.call('POST /timeentries/confirm', { body: { ids: [entry.id] } });
    const { events } = await colleague.listen();

    async function observe(type) {
      const request = await ask(mira, type, { comment: type });
      await attach(mira, request);
      await mark(owner, request, 'approved', type);
      const answers = await readEverything(
        colleague,
        { request: request.id, member: mira.id },
        { ...DAYS, memberId: mira.id },
      );
      await mark(owner, request, 'declined');
      await expect.poll(() => events.filter((event) => event.type === 'absence.changed')).toHaveLength(2);
      return { answers, events: events.splice(0) };
    }

    const duringLeave = await observe('leave');
    expect(duringLeave.answers['GET /absences for the member']).toContain(DAYS.from);
    expect(await observe('sick')).toEqual(duringLeave);
  });
});

describe('deleting an account', () => {
  test('erases its requests, sick notes, coming shifts and shift notes', async () => {
    const { owner, mira } = await cafe();
    const request = await ask(owner, 'sick', { memberId: mira.id });
    await attach(mira, request);
    for (const date of ['2027-01-04', '2027-01-11']) {
      await owner.call('POST /shifts', {
        body: { memberId: mira.id, start: `${date}T08:00:00Z`, end: `${date}T12:00:00Z`, note: 'Mira opens' },
      });
    }
    await mira.call('DELETE /me', { body: { password: PASSWORD } });

    expect(await owner.call('GET /requests')).toEqual([]);
    expect(await countNotes(request)).toBe(0);
    expect(await owner.call('GET /shifts')).toMatchObject([{ date: '2027-01-04', note: '' }]);
  });
});
