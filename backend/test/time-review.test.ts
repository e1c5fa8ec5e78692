import { beforeEach, describe, expect, test } from 'vitest';
import { notificationsOf, on, refusal } from './support/calls';
import {
  addConfirmed,
  addEntry,
  confirmation,
  detailOf,
  planShift,
  punchAt,
  times,
  work,
} from './support/hours';
import { START, startWorld } from './support/world';

const world = await startWorld();
let owner, emil;

beforeEach(async () => {
  owner = await world.business();
  emil = await world.hire(owner, { hourlyWageCents: 1400 });
});

const review = (query) => owner.call('GET /timeentries/review', { query });

describe('confirming', () => {
  test('takes none of the entries if one changed since it was seen', async () => {
    const entries = [
      await addEntry(owner, emil, '2027-01-04 09:00-12:00'),
      await work(world, emil, '2027-01-05 09:00-12:00'),
    ];
    await emil.call('PUT /timeentries/:id/break', on(entries[1], { breakMin: 5 }));
    expect(await owner.attempt('POST /timeentries/confirm', confirmation(...entries))).toMatchObject({
      status: 409,
      error: { code: 'entry_changed', ids: [entries[1].id] },
    });
    expect((await review()).entries).toHaveLength(2);
  });

  test('counts once when it is repeated, and can be taken back', async () => {
    const entries = [
      await addEntry(owner, emil, '2027-01-04 09:00-12:00'),
      await work(world, emil, '2027-01-05 09:00-12:00'),
    ];
    const answers = await Promise.all(
      [1, 2].map(() => owner.call('POST /timeentries/confirm', confirmation(...entries))),
    );
    expect(answers.map(({ confirmed }) => confirmed).sort()).toEqual([0, 2]);

    await owner.call('POST /timeentries/reopen', confirmation(...entries));
    expect((await emil.call('GET /timeentries')).map(({ status }) => status)).toEqual(['edited', 'closed']);
    expect((await detailOf(entries[1], owner)).history.map(({ action }) => action)).toEqual([
      'confirmed',
      'reopened',
    ]);
  });

  test('refuses an entry that is still open', async () => {
    const entry = await punchAt(world, emil, 'in', START);
    expect(await owner.attempt('POST /timeentries/confirm', confirmation(entry))).toMatchObject(
      refusal(409, 'entry_not_finished'),
    );
  });

  test('of one’s own hours is for the owner only', async () => {
    const manager = await world.hire(owner, { role: 'manager' });
    await expect(addConfirmed(manager, manager, '2027-01-05 09:00-12:00')).rejects.toThrow(/403.*own_hours/);
    await addConfirmed(owner, owner, '2027-01-05 09:00-12:00');
    expect((await owner.call('GET /reports/time')).rows).toMatchObject([{ memberId: owner.id }]);
  });
});

describe('the queue', () => {
  test('shows planned beside clocked times, with remarks that look past its range', async () => {
    await addConfirmed(owner, emil, '2027-01-03 18:00-23:30');
    await work(world, emil, '2027-01-04 08:00-12:00');
    await work(world, emil, '2027-01-05 09:00-16:00');
    const shift = await planShift(owner, emil, '2027-01-05 09:00-14:00');

    expect((await review({ from: '2027-01-04' })).entries).toMatchObject([
      {
        memberId: emil.id,
        planned: { start: shift.start, end: shift.end },
        remarks: ['short_break', 'far_from_plan'],
        workedMin: 420,
      },
      { planned: null, remarks: ['short_rest'] },
    ]);
  });

  test('names shifts that were never clocked, unless their member was away', async () => {
    await planShift(owner, emil, '2027-01-04 09:00-14:00');
    const missed = await planShift(owner, emil, '2027-01-05 09:00-14:00');
    await planShift(owner, emil, '2027-01-06 09:00-14:00');
    const sickness = await emil.call('POST /requests', {
      body: { type: 'sick', from: '2027-01-04', to: '2027-01-04' },
    });
    await owner.call('PATCH /requests/:id', on(sickness, { status: 'approved' }));

    expect((await review()).missedShifts).toMatchObject([{ id: missed.id, memberId: emil.id }]);
    await addEntry(owner, emil, '2027-01-05 09:00-14:00');
    expect((await review()).missedShifts).toEqual([]);
  });

  test('says what still waits before its range', async () => {
    await addEntry(owner, emil, '2026-12-28 09:00-12:00');
    await addEntry(owner, emil, '2026-12-30 09:00-12:00');
    expect(await review({ from: '2027-01-01' })).toMatchObject({
      entries: [],
      earlier: { count: 2, from: '2026-12-28' },
    });
  });
});

describe('a correction', () => {
  const ask = (text, entry) =>
    emil.call('POST /corrections', {
      body: { entryId: entry?.id, ...times(text), reason: 'My phone was dead' },
    });
  const decide = (correction, status) =>
    owner.attempt('POST /corrections/:id/decide', on(correction, { status, reply: 'I checked' }));

  test('changes the entry once it is approved, and both sides are told', async () => {
    const entry = await work(world, emil, '2027-01-05 09:00-12:00');
    const correction = await ask('2027-01-05 08:30-12:00', entry);
    expect((await review()).entries).toMatchObject([{ workedMin: 180, remarks: ['correction_asked'] }]);
    expect(await notificationsOf(owner, 'correction_asked')).toHaveLength(1);

    await decide(correction, 'approved');
    expect(await detailOf(entry, emil)).toMatchObject({
      status: 'edited',
      workedMin: 210,
      history: [{ action: 'corrected', note: 'My phone was dead' }],
    });
    expect(await emil.call('GET /corrections')).toMatchObject([
      { status: 'approved', reply: 'I checked', before: times('2027-01-05 09:00-12:00') },
    ]);
    expect(await notificationsOf(emil, 'correction_decided')).toMatchObject([{ approved: true }]);
  });

  test('adds a missing entry once, even if it is approved twice at once', async () => {
    const correction = await ask('2027-01-05 09:00-12:00 15');
    const answers = await Promise.all([decide(correction, 'approved'), decide(correction, 'approved')]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(await emil.call('GET /timeentries')).toMatchObject([{ source: 'manual', workedMin: 165 }]);
  });

  test('changes nothing when it is declined or withdrawn, and only one waits per entry', async () => {
    const entry = await work(world, emil, '2027-01-05 09:00-12:00');
    const first = await ask('2027-01-05 08:00-12:00', entry);
    await expect(ask('2027-01-05 07:00-12:00', entry)).rejects.toThrow('correction_pending');
    await emil.call('POST /corrections/:id/withdraw', on(first));
    expect(await decide(first, 'approved')).toMatchObject(refusal(409, 'correction_settled'));
    await decide(await ask('2027-01-05 07:00-12:00', entry), 'declined');
    expect(await detailOf(entry, owner)).toMatchObject({ workedMin: 180, history: [] });
  });

  test('shows the manager the times that it would replace now', async () => {
    const entry = await work(world, emil, '2027-01-05 09:00-12:00');
    await ask('2027-01-05 08:00-12:00', entry);
    await owner.call('PATCH /timeentries/:id', on(entry, { breakMin: 30, editNote: 'x' }));
    expect(await owner.call('GET /corrections')).toMatchObject([{ before: { breakMin: 30 }, breakMin: 0 }]);
  });

  test('keeps waiting when approving it would pay a minute twice', async () => {
    await work(world, emil, '2027-01-05 09:00-12:00');
    expect(await decide(await ask('2027-01-05 11:00-14:00'), 'approved')).toMatchObject(
      refusal(409, 'entry_overlap'),
    );
    expect(await emil.call('GET /corrections')).toMatchObject([{ status: 'pending' }]);
  });
});

test('hours that their own member changed are not among those that one tap confirms', async () => {
  const manager = await world.hire(owner, { role: 'manager', hourlyWageCents: 1800 });
  await addEntry(manager, manager, '2027-01-05 09:00-12:00');
  const withBreak = await addEntry(manager, emil, '2027-01-04 09:00-12:00 30');
  await emil.call('PUT /timeentries/:id/break', on(withBreak, { breakMin: 0 }));
  await addEntry(manager, emil, '2027-01-03 09:00-12:00');

  expect((await review()).entries.map(({ remarks }) => remarks)).toEqual([
    ['self_edited'],
    ['self_edited'],
    [],
  ]);
});

test('the report counts the corrections that would still change it', async () => {
  const paid = await addConfirmed(owner, emil, '2027-01-01 00:10-03:00');
  const ask = (text, entryId) =>
    emil.call('POST /corrections', { body: { ...times(text), entryId, reason: 'My phone was flat' } });
  await ask('2026-12-31 23:00-03:00', paid.id);
  const missing = await ask('2027-01-04 09:00-12:00');
  await ask('2026-12-20 09:00-12:00');
  const january = (memberId) =>
    owner.call('GET /reports/time', { query: { from: '2027-01-01', to: '2027-01-31', memberId } });

  expect(await january()).toMatchObject({ unconfirmedCount: 0, pendingCorrectionCount: 2 });
  expect(await january(owner.id)).toMatchObject({ pendingCorrectionCount: 0 });
  await owner.call('POST /corrections/:id/decide', on(missing, { status: 'approved', reply: 'Fine' }));
  expect(await january()).toMatchObject({ unconfirmedCount: 1, pendingCorrectionCount: 1 });
});
