import { expect, PASSWORD, test } from './support/fixtures';
import { button, field } from './support/locators';

const heading = (page, name) => page.getByRole('heading', { name, level: 1 });

test('a wrong password is said so, and what was typed stays', async ({ world, open }) => {
  const owner = await world.business();
  const page = await open(null, '/inventory');

  await button(page, 'Sign in').click();
  await field(page, 'Email').fill(owner.email.toUpperCase());
  await field(page, 'Password').fill('not the password');
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toHaveText(/The email address or the password is wrong/);

  await field(page, 'Password').fill(PASSWORD);
  await page.keyboard.press('Enter');
  await expect(heading(page, 'Dashboard')).toBeVisible();
});

test('a company code is taken in any case and spacing, and a wrong one is refused at its field', async ({
  world,
  open,
}) => {
  const { business } = await world.business();
  const page = await open(null);

  await button(page, 'Join with code or link').click();
  await field(page, 'Code or invite link').fill('000000');
  await field(page, 'Your name').fill('Şükrü');
  await field(page, 'Email').fill('no address');
  await field(page, 'Password').fill('short');
  await button(page, 'Join').click();
  await expect(page.getByRole('alert')).toHaveText([
    'This is not an email address.',
    'Use at least 8 characters.',
  ]);

  await field(page, 'Email').fill(`${business.id}@example.com`);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Join').click();
  await expect(page.getByRole('alert')).toHaveText(/No business has this code/);

  await field(page, 'Code or invite link').fill([...business.companyCode.toLowerCase()].join(' '));
  await button(page, 'Join').click();
  await expect(heading(page, 'Pending approval')).toBeVisible();
});

test('an account without a business is told to request access, and can join by a pasted link', async ({
  world,
  open,
}) => {
  const invite = await (await world.business()).call('POST /invites', { body: {} });
  const page = await open(await world.register());
  await expect(page.getByText(/request access/)).toBeVisible();

  await button(page, 'Join an existing business instead').click();
  await field(page, 'Code or invite link').fill(invite.url);
  await button(page, 'Join').click();
  await expect(heading(page, 'Pending approval')).toBeVisible();
});

test("the first language is the device's, and a chosen one is remembered", async ({ open }) => {
  const page = await open(null, '/no-such-page', { locale: 'de-AT' });
  await expect(heading(page, 'Willkommen')).toBeVisible();

  await button(page, 'Sprache: Deutsch').click();
  await page.getByRole('radio', { name: 'English' }).click();
  await expect(heading(page, 'Welcome')).toBeVisible();
  await page.reload();
  await expect(heading(page, 'Welcome')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'en');
});

test('the drawer opens a page, and going back from it leads to the first page', async ({ world, open }) => {
  const page = await open(await world.business());
  for (const name of ['Inventory', 'Roster']) {
    await button(page, 'Open menu').click();
    await button(page.getByRole('navigation'), name).click();
    await expect(heading(page, name)).toBeVisible();
  }
  await page.goBack();
  await expect(heading(page, 'Dashboard')).toBeVisible();

  await button(page, 'Open menu').click();
  await button(page, 'Sign out').click();
  await expect(heading(page, 'Welcome')).toBeVisible();
});
