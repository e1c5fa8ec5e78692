import { setTimeout as sleep } from 'node:timers/promises';
import { describe, expect, test } from 'vitest';
import { planShift } from '../../../backend/test/support/hours';
import { startWorld } from '../../../backend/test/support/world';
import { MOVEMENTS, openCafe, viewsOf } from '../../test/phone/cafe';
import { arrives, getsLost, hangs, isAnsweredWith, losesItsAnswer } from '../../test/phone/network';
import { createPhone } from '../../test/phone/phone';
import { defineResource } from './resource';

const world = await startWorld();
const shifts = defineResource('GET /shifts', { refreshOn: ['shift.changed'] });

describe('staying fresh', () => {
  test('after the socket died silently, an added and a deleted shift show within 5 s of coming back', async () => {
    const { app, owner, phone, network } = await openCafe(world);
    const monday = await planShift(owner, owner, '2027-01-11 09:00-17:00');
    const weeks = await viewsOf(app, shifts, { query: { from: '2027-01-11', to: '2027-01-17' } });

    network.silenceSockets();
    network.treat(/./, getsLost);
    const tuesday = await planShift(owner, owner, '2027-01-12 09:00-17:00');
    await owner.call('DELETE /shifts/:id', { params: monday });
    expect(weeks).toEqual([[monday]]);

    phone.recover();
    await expect.poll(() => weeks.at(-1), { timeout: 5000 }).toEqual([tuesday]);
  });

  test('behind a proxy that blocks sockets, changes still arrive', async () => {
    const { app, owner, butter, phone, network, quantitiesOn } = await openCafe(world);
    app.kill();
    network.treat(/^GET \/ws/, getsLost);
    const shown = await quantitiesOn(await phone.open());
    await owner.book(butter, 'use', 1);
    await expect.poll(() => shown).toEqual([10_000, 9999]);
  });

  test('one call that never gets through does not set off a storm of calls', async () => {
    const { app, network, takeOut, answered } = await openCafe(world);
    await viewsOf(app, shifts, { query: {} });
    network.treat(MOVEMENTS, isAnsweredWith(502, 'Bad Gateway'));
    takeOut(app, 1);
    await expect.poll(() => app.outbox.state.getState().isStalled).toBe(true);
    await app.api('GET /members');
    await sleep(1500);
    expect(answered(/^GET \/(me|shifts) /).length).toBeLessThan(12);
  });
});

describe('the saved answers', () => {
  test('show after a restart while every request hangs, with the edits made since', async () => {
    const { app, phone, network, takeOut, quantitiesOn } = await openCafe(world);
    await quantitiesOn(app);
    await expect.poll(phone.contents).toContain('Butter');
    network.treat(/^GET/, hangs);
    takeOut(app, 1);
    await app.synced();
    network.treat(/./, hangs);
    takeOut(app, 20);
    await app.outbox.latest();
    app.kill();

    expect(await quantitiesOn(await phone.open())).toEqual([9979]);
  });

  test('that were used lately are read ahead, without a call', async () => {
    const { app, phone, answered, quantitiesOn } = await openCafe(world);
    await quantitiesOn(app);
    await expect.poll(phone.contents).toMatch(/recent/);
    app.kill();
    const callsBefore = answered(/^GET \/inventory/).length;

    const { cache, restoreSession } = await phone.open();
    await restoreSession();
    await cache.restoreRecent();
    expect(cache.queries.getQueriesData({}).map(([, { data }]) => data.name)).toEqual(['Butter']);
    expect(answered(/^GET \/inventory/)).toHaveLength(callsBefore);
  });

  test('go when their reader loses a permission', async () => {
    const { owner, quantitiesOn } = await openCafe(world);
    const manager = await world.hire(owner, { role: 'manager' });
    const phone = createPhone(world);
    const app = await phone.open();
    await app.signInAs(manager);
    await quantitiesOn(app);
    await expect.poll(phone.contents).toContain('Butter');

    await owner.call('PATCH /members/:id', { params: manager, body: { role: 'employee' } });
    await expect.poll(phone.contents).not.toContain('Butter');
  });
});

describe('an edit shows exactly once', () => {
  test('while the server has it and the phone does not know', async () => {
    const { app, owner, butter, phone, network, takeOut, quantitiesOn, answered } = await openCafe(world);
    const shown = await quantitiesOn(app);
    network.treat(MOVEMENTS, losesItsAnswer);
    takeOut(app, 1);
    await expect.poll(() => answered(MOVEMENTS)).not.toEqual([]);
    await app.cache.queries.refetchQueries();

    phone.recover();
    await owner.book(butter, 'use', 500);
    await expect.poll(() => shown).toEqual([10_000, 9999, 9499]);
  });

  test.each([
    ['before', (edit) => (pass) => pass().finally(edit)],
    ['after', (edit) => (pass) => edit().then(pass)],
  ])('when it overtakes a read that the server answers %s it', async (_, overtakenBy) => {
    const { app, network, takeOut, quantitiesOn } = await openCafe(world);
    const shown = await quantitiesOn(app);
    async function edit() {
      network.treat(/./, arrives);
      takeOut(app, 1);
      await app.synced();
    }
    network.treat(/^GET \/inventory/, overtakenBy(edit));
    await app.cache.queries.refetchQueries();
    expect(shown).toEqual([10_000, 9999]);
  });
});
