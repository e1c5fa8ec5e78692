import { work } from '../backend/test/support/hours';
import { punchByPhone } from '../backend/test/support/punches';
import { expect, standAt, test } from './support/fixtures';
import { button } from './support/locators';

let owner, emil;
test.beforeEach(async ({ world }) => {
  world.clock.set('2027-01-06T10:00:00.000Z');
  owner = await world.business();
  emil = await world.hire(owner, { name: 'Emil', hourlyWageCents: 1400 });
});

/** A tap that was on its way: it lands in the first frame in which exactly one button has such a label. */
async function tapAsSoonAsAlone(page, labelStart) {
  await page.waitForFunction((start) => {
    const [target, other] = document.querySelectorAll(`[aria-label^="${start}"]`);
    if (target && !other) target.click();
    return target && !other;
  }, labelStart);
  await expect(button(page, new RegExp(`^${labelStart}`))).toBeEnabled();
}

test('a tap for “Clock in” does not end a shift that was started elsewhere', async ({ world, open }) => {
  const page = await open(emil, '/clock');
  await expect(button(page, 'Clock in')).toBeEnabled();
  await standAt(page);
  await Promise.all([tapAsSoonAsAlone(page, 'Clock out'), punchByPhone(world, emil, 'in')]);
  expect(await emil.call('GET /timeentries')).toMatchObject([{ status: 'open' }]);
});

test('a tap for “Export CSV” does not confirm a queue that arrives late', async ({ world, open }) => {
  const page = await open(owner, '/time-report');
  await expect(button(page, 'Export CSV')).toBeEnabled();
  await Promise.all([tapAsSoonAsAlone(page, 'Confirm the 1'), work(world, emil, '2027-01-01 09:00-12:00')]);
  expect(await emil.call('GET /timeentries')).toMatchObject([{ status: 'closed' }]);
});

test('a second tap does not confirm the entry that moves up', async ({ world, open }) => {
  for (const day of ['01', '02']) await work(world, emil, `2027-01-${day} 09:00-12:00`);
  const page = await open(owner, '/time-report');
  const ticks = button(page, /^Confirm Emil/);
  await expect(ticks).toHaveCount(2);
  await Promise.all([tapAsSoonAsAlone(page, 'Confirm Emil'), ticks.first().click()]);
  const entries = await emil.call('GET /timeentries');
  expect(entries.map(({ status }) => status).sort()).toEqual(['closed', 'confirmed']);
});

test('a second tap does not approve the request that moves up', async ({ open }) => {
  for (const day of ['2027-02-05', '2027-02-06'])
    await emil.call('POST /requests', { body: { type: 'preferredDay', from: day, to: day } });
  const page = await open(owner, '/requests');
  await expect(button(page, 'Approve')).toHaveCount(2);
  await Promise.all([tapAsSoonAsAlone(page, 'Approve'), button(page, 'Approve').first().click()]);
  await expect
    .poll(async () => (await emil.call('GET /requests')).map(({ status }) => status).sort())
    .toEqual(['approved', 'pending']);
});

test('saving permissions keeps what a colleague has changed meanwhile', async ({ open }) => {
  const grant = (permissions) => owner.call('PATCH /members/:id', { params: emil, body: { permissions } });
  await grant(['time']);
  const page = await open(owner, `/staff/${emil.id}`);
  await button(page, /Role and permissions/).click();
  await page.getByRole('switch', { name: 'Inventory' }).click();

  await grant(['events']);
  await expect(page.getByRole('switch', { name: 'Events' })).toBeChecked();
  await button(page, 'Save').click();
  await expect(page.getByText('Saved')).toBeVisible();
  expect((await emil.call('GET /me')).member.permissions.sort()).toEqual(['events', 'inventory']);
});
