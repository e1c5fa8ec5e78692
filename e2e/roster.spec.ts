import { datesIn } from '@shift/domain/calendar';
import { spanAt } from '@shift/domain/roster/shift';
import { DESKTOP, expect, test } from './support/fixtures';
import { button, field } from './support/locators';

/** Monday 7 to Sunday 13 June. */
const WEEK = '/roster?date=2027-06-07';

async function cafe(world) {
  const owner = await world.business();
  const mira = await world.hire(owner, { name: 'Mira' });
  const plan = ({ id }, date, details) =>
    owner.call('POST /shifts', {
      body: { memberId: id, ...spanAt({ date, start: '09:00', end: '17:00' }, 'Europe/Berlin'), ...details },
    });
  const excuse = ({ id }, type, date) =>
    owner.call('POST /requests', { body: { memberId: id, type, from: date, to: date } });
  return { owner, mira, plan, excuse };
}

test('acceptance check 3: a second device shows a new shift within 5 s, and follows its changes', async ({
  world,
  open,
}) => {
  const { owner, mira } = await cafe(world);
  await owner.call('POST /checklists/templates', {
    body: { kind: 'custom', title: 'Clean the taps', items: [{ type: 'check', label: 'Rinse' }] },
  });
  const laptop = await open(owner, WEEK, DESKTOP);
  const phone = await open(mira, WEEK);
  await expect(phone.getByText('No shifts yet.')).toBeVisible();

  await button(laptop, 'Add a shift for Mira on Tue 8 Jun').click();
  await field(laptop, 'Start').fill('18');
  await field(laptop, 'End').fill('130');
  await expect(laptop.getByText('On the next day')).toBeVisible();
  await field(laptop, 'Break (min)').fill('30');
  await field(laptop, 'Role').fill('Bar');
  await laptop.getByRole('checkbox', { name: 'Clean the taps' }).click();
  await button(laptop, 'Save').click();

  const tuesday = 'Mira, Tue 8 Jun, 18:00–01:30+1, Bar';
  await expect(button(phone, tuesday)).toBeVisible({ timeout: 5000 });
  await expect(laptop.getByRole('group', { name: 'Mira' })).toContainText('7 h');

  await test.step('the employee can read the shift, and change nothing', async () => {
    await button(phone, tuesday).click();
    await expect(phone.getByRole('dialog')).toContainText('Clean the taps');
    await expect(phone.getByRole('dialog').getByRole('button')).toHaveText(['Close']);
    await button(phone, 'Close').click();
    await expect(button(phone, /^Add|^Copy/)).toHaveCount(0);
  });

  await test.step('the month follows a move, a deletion and its undoing', async () => {
    await phone.getByRole('radio', { name: 'Month' }).click();
    await button(laptop, tuesday).click();
    await field(laptop, 'Date').fill('15.6.2027');
    await button(laptop, 'Save').click();
    await button(phone, 'Tuesday 15 June, 1 shift').click();
    const moved = 'Mira, Tue 15 Jun, 18:00–01:30+1, Bar';
    await expect(button(phone, moved)).toBeVisible();

    await button(laptop, 'Next week').click();
    await button(laptop, moved).click();
    await button(laptop, 'Delete').click();
    await expect(button(phone, moved)).toBeHidden();
    await button(laptop, 'Undo').click();
    await expect(button(phone, moved)).toBeVisible();
  });
});

test('without a signal the editor keeps the rules, warns of an absence, and syncs later', async ({
  world,
  open,
}) => {
  const { owner, mira, plan, excuse } = await cafe(world);
  await plan(mira, '2027-06-07', { roleLabel: 'Service' });
  await excuse(mira, 'leave', '2027-06-08');
  const page = await open(owner, WEEK);
  await expect(button(page, /^Unavailable/)).toBeVisible();
  await button(page, 'Add a shift on Mon 7 Jun').click();
  await page.context().setOffline(true);

  const refusalOf = async (times) => {
    for (const [name, time] of Object.entries(times)) await field(page, name).fill(time);
    await button(page, 'Save').click();
    return page.getByRole('dialog').getByRole('alert');
  };
  await field(page, 'Note').fill('Terrace');
  await expect(await refusalOf({})).toHaveText('Please fill this in.');
  await button(page, 'Employee').click();
  await page.getByRole('radio', { name: 'Mira' }).click();
  await expect(field(page, 'Role')).toHaveValue('Service');
  await expect(await refusalOf({ Start: '17', End: '17' })).toHaveText('The shift must end after it starts.');
  await expect(await refusalOf({ End: '9:01' })).toHaveText('A shift lasts at most 16 hours.');
  await expect(await refusalOf({ Start: '16', End: '1' })).toHaveText(
    'This person already has a shift at that time.',
  );
  await expect(page.getByText('The shift falls on an approved absence.')).toBeVisible();

  await field(page, 'Start').fill('17');
  await button(page, 'Save').click();
  await expect(button(page, 'Mira, Mon 7 Jun, 17:00–01:00+1, Service, Unavailable')).toBeVisible();

  const stored = () => owner.call('GET /shifts', { query: { from: '2027-06-07', to: '2027-06-13' } });
  expect(await stored()).toHaveLength(1);
  await page.context().setOffline(false);
  await expect
    .poll(stored)
    .toMatchObject([{ note: '' }, { note: 'Terrace', end: '2027-06-07T23:00:00.000Z' }]);
});

test('copying last week names what it skips, and can be undone', async ({ world, open }) => {
  const { owner, mira, plan, excuse } = await cafe(world);
  for (const date of ['2027-06-01', '2027-06-02', '2027-06-03', '2027-06-04', '2027-06-11'])
    await plan(mira, date);
  await excuse(mira, 'sick', '2027-06-09');
  const page = await open(await world.hire(owner, { permissions: ['roster'] }), WEEK, DESKTOP);

  await button(page, 'Copy last week').click();
  await expect(page.getByRole('dialog')).toContainText(
    /unavailable\s*Mira · Wed, 09:00.*already has a shift\s*Mira · Fri, 09:00/,
  );
  await expect(page.locator('body')).not.toContainText(/sick/i);
  await button(page, 'Copy 2 shifts').click();
  await expect(button(page, /^Mira, (Tue 8|Thu 10|Fri 11) Jun, 09:00–17:00/)).toHaveCount(3);

  const stored = () => owner.call('GET /shifts', { query: { from: '2027-06-07', to: '2027-06-13' } });
  await expect.poll(stored).toHaveLength(3);
  await button(page, 'Undo').click();
  await expect(button(page, /^Mira,/)).toHaveCount(1);
  await expect.poll(stored).toHaveLength(1);
});

test('a preferred day is answered with one tap, and an approved one leads to its shift', async ({
  world,
  open,
}) => {
  const { owner, mira } = await cafe(world);
  for (const date of ['2027-06-08', '2027-06-09'])
    await mira.call('POST /requests', { body: { type: 'preferredDay', from: date, to: date } });
  const page = await open(owner, WEEK);

  await button(page, 'Approve preferred day: Mira, 8 Jun 2027').click();
  await button(page, 'Decline preferred day: Mira, 9 Jun 2027').click();
  const answers = async () =>
    (await mira.call('GET /requests')).map(({ from, status }) => `${from} ${status}`).sort();
  await expect.poll(answers).toEqual(['2027-06-08 approved', '2027-06-09 declined']);

  await button(page, /^Preferred day/).click();
  await button(page, 'Save').click();
  await expect(button(page, 'Mira, Tue 8 Jun, 09:00–17:00')).toBeVisible();
  await expect(page.getByRole('main').getByText('Preferred day')).toHaveCount(0);
});

test('for 60 people, a month shows a count for each role, and a phone draws only the lines in sight', async ({
  world,
  open,
}) => {
  const owner = await world.business();
  for (let person = 0; person < 60; person++) {
    const { id: memberId } = await owner.call('POST /members', { body: { name: `Cook ${person}` } });
    const shifts = datesIn({ from: '2027-06-01', to: '2027-06-30' }).map((date) => ({
      memberId,
      roleLabel: person < 40 ? 'Grill' : 'Pastry',
      ...spanAt({ date, start: '09:00', end: '17:00' }, 'Europe/Berlin'),
    }));
    await owner.call('POST /shifts/add-many', { body: { shifts } });
  }
  const page = await open(owner, WEEK, DESKTOP);
  await page.getByRole('radio', { name: 'Month' }).click();

  await expect(button(page, /June, 60 shifts$/)).toHaveCount(30);
  await expect(button(page, /^Monday 7 June/)).toContainText(/40× Grill\s*20× Pastry/);
  const seen = new Set();
  await button(page, /^Cook \d+,/)
    .first()
    .hover();
  await expect(async () => {
    for (const text of await button(page, /^Cook \d+, Mon/).allTextContents()) seen.add(text);
    await page.mouse.wheel(0, 300);
    expect(seen.size).toBe(60);
  }).toPass({ intervals: [200], timeout: 15_000 });

  const phone = await open(owner, '/roster?date=2027-06-10');
  await expect(button(phone, /^Cook \d+, Thu/).first()).toBeInViewport();
  await expect(button(phone, /^Add a shift on Wed/)).toBeInViewport();
  expect(await button(phone, /^Cook \d+,/).count()).toBeLessThan(60);

  await test.step('what is in sight stays there, and keeps the focus, when earlier days grow', async () => {
    const inSight = button(
      phone,
      await button(phone, /^Cook \d+, Thu/)
        .first()
        .getAttribute('aria-label'),
    );
    await inSight.focus();
    const place = await inSight.boundingBox();
    for (const name of ['Ada', 'Bo', 'Cem']) {
      const { id: memberId } = await owner.call('POST /members', { body: { name } });
      const span = spanAt({ date: '2027-06-07', start: '18:00', end: '22:00' }, 'Europe/Berlin');
      await owner.call('POST /shifts', { body: { memberId, ...span } });
    }
    const thursday = await owner.call('GET /shifts', { query: { from: '2027-06-10', to: '2027-06-10' } });
    await owner.call('PATCH /shifts/:id', { params: thursday[3], body: { end: '2027-06-10T14:00:00.000Z' } });
    await expect(button(phone, /16:00/)).toBeAttached();
    await expect.poll(() => inSight.boundingBox()).toEqual(place);
    await expect(inSight).toBeFocused();
  });
});
