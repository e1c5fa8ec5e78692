import { DESKTOP, expect, PASSWORD, test } from './support/fixtures';
import { button, field } from './support/locators';

const shownLink = (page) => page.getByText(/^http\S+token=/).textContent();

async function join(page, name) {
  await field(page, 'Your name').fill(name);
  await field(page, 'Email').fill(`${crypto.randomUUID()}@example.com`);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Join').click();
}

test('acceptance check 2: an invited employee registers, waits, and sees Employee Home once activated', async ({
  world,
  open,
}) => {
  const manager = await open(await world.business(), '/staff', DESKTOP);
  await button(manager, 'Invite').click();
  await expect(manager.getByRole('img', { name: 'QR code of the link' })).toBeVisible();
  await expect(manager.getByText('Phones cannot open this link')).toBeVisible();

  const employee = await open(null, await shownLink(manager));
  await join(employee, 'Mira Sander');
  await expect(employee.getByText('Pending approval')).toBeVisible();

  await button(manager, 'Back').click();
  await button(manager, 'Review: Mira Sander').click();
  await field(manager, 'Hourly wage').fill('1450');
  await button(manager, 'Activate').click();
  await expect(manager.getByText('Is the decimal mark missing?')).toBeVisible();
  await field(manager, 'Hourly wage').fill('14,50');
  await button(manager, 'Activate').click();

  await expect(button(manager, /Mira Sander.*€14\.50/)).toBeVisible();
  await expect(employee.getByRole('heading', { name: 'Home', exact: true })).toBeVisible();
});

test('a member is added by name, gets a permission and a raise dated back, then a login, and is deactivated', async ({
  world,
  open,
}) => {
  const owner = await world.business();
  const page = await open(owner, '/staff');
  await button(page, 'Add by name').click();
  await field(page, 'Name').fill('Rui Almeida');
  await field(page, 'Hourly wage').fill('13.90');
  await field(page, 'Kiosk PIN').fill('0070');
  await button(page, 'Add').click();
  await button(page, /Rui Almeida.*No login/).click();

  await button(page, /Role and permissions/).click();
  await page.getByRole('switch', { name: 'Inventory' }).click();
  await button(page, 'Save').click();
  await expect(button(page, /Role and permissions.*Inventory/)).toBeVisible();

  const rui = (await owner.call('GET /members')).find(({ name }) => name === 'Rui Almeida');
  const entry = await owner.call('POST /timeentries', {
    body: {
      memberId: rui.id,
      clockIn: '2025-03-03T09:00:00Z',
      clockOut: '2025-03-03T11:00:00Z',
      editNote: 'From paper',
    },
  });
  await owner.call('POST /timeentries/confirm', { body: { ids: [entry.id] } });
  const storedEntry = () => owner.call('GET /timeentries/:id', { params: entry });
  await button(page, 'New wage').click();
  await field(page, 'Hourly wage').fill('15');
  await field(page, 'Valid from').fill('01/03/2025');
  await button(page, 'Save').click();
  await expect(page.getByText('This changes the pay of 1 confirmed entry.')).toBeVisible();
  expect(await storedEntry()).toMatchObject({ status: 'confirmed', earningsCents: 2780 });
  await page.keyboard.press('Escape');
  await button(page, 'Keep editing').click();
  await button(page, 'Save anyway').click();
  await expect(button(page, /€15\.00.*Current/)).toBeVisible();
  expect(await storedEntry()).toMatchObject({ earningsCents: 3000 });

  await button(page, 'Invite to the app').click();
  const phone = await open(null, await shownLink(page));
  await join(phone, 'Rui');
  await expect(button(phone, 'Join')).toBeHidden();
  await phone.goto('/settings');
  await expect(button(phone, /Rui Almeida/)).toBeVisible();

  await expect(button(page, 'Password reset link')).toBeVisible();
  await button(page, 'Deactivate').click();
  await button(page.getByRole('dialog'), 'Deactivate').click();
  await expect(button(page, 'Activate')).toBeVisible();
  await expect(button(phone, 'Sign in')).toBeVisible();
});

test('an employee fills in their questionnaire offline, changes their settings and deletes their account', async ({
  world,
  open,
}) => {
  const owner = await world.business();
  const emil = await world.hire(owner);
  const page = await open(emil, '/settings');

  await page.getByRole('switch', { name: 'Changes to my shifts' }).click();
  await expect.poll(async () => (await emil.call('GET /me')).member.mutedTopics).toEqual(['roster']);

  await button(page, /My staff file/).click();
  await button(page, 'Edit').first().click();
  await field(page, 'Date of birth').fill('12/03/1998');
  await page.context().setOffline(true);
  await field(page, 'IBAN').fill('DE89 3704 0044 0532 0130 01');
  await button(page, 'Save').click();
  await expect(page.getByText('This IBAN is not valid.')).toBeVisible();
  await field(page, 'IBAN').fill('DE89370400440532013000');
  await button(page, 'Save').click();
  await expect(page.getByText('DE89 3704 0044 0532 0130 00')).toBeVisible();
  await page.context().setOffline(false);
  await expect
    .poll(async () => (await owner.call('GET /members/:id', { params: emil })).questionnaire)
    .toEqual({ birthDate: '1998-03-12', iban: 'DE89370400440532013000' });

  await button(page, 'Back').click();
  await button(page, 'Change password').click();
  await field(page, 'Current password').fill(PASSWORD);
  await field(page, 'New password').fill('a different password');
  await button(page, 'Save').click();
  await expect(page.getByText('Password changed.')).toBeVisible();

  await button(page, 'Delete account').click();
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Delete for good').click();
  await expect(page.getByText('That password is wrong.')).toBeVisible();
  await field(page, 'Password').fill('a different password');
  await button(page, 'Delete for good').click();
  await expect(page.getByText('Your account is deleted')).toBeVisible();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect(page.getByText('Your sign-in has ended.')).toBeHidden();
  expect((await owner.call('GET /members/:id', { params: emil })).name).toBe('Former employee 1');
});

test('the owner widens the fence and hands the business over, and the new owner exports and closes it', async ({
  world,
  open,
}) => {
  const owner = await world.business();
  const successor = await open(await world.hire(owner, { name: 'Jonas Keller' }), '/settings');
  const page = await open(owner, '/settings', DESKTOP);

  await button(page, /Business and location/).click();
  await field(page, 'Radius').fill('250');
  await button(page, 'Save').click();
  await expect.poll(async () => (await owner.call('GET /me')).business.radiusM).toBe(250);

  await button(page, 'Hand over the business').click();
  await button(page, 'New owner').click();
  await page.getByRole('radio', { name: 'Jonas Keller' }).click();
  await button(page, 'Hand over').click();
  await expect(page.getByText('The business is handed over')).toBeVisible();
  await expect(button(page, 'Close the business')).toBeHidden();

  await button(successor, 'Close the business').click();
  const download = successor.waitForEvent('download');
  await button(successor.getByRole('dialog'), 'Export all data').click();
  expect((await download).suggestedFilename()).toMatch(/\.zip$/);
  await field(successor, 'Password').fill(PASSWORD);
  await button(successor, 'Delete for good').click();
  for (const device of [successor, page]) await expect(button(device, 'Create business')).toBeVisible();
});
