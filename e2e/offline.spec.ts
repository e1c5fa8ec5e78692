import { DAY_MS, HOUR_MS } from '@shift/domain/calendar';
import { stockOf } from '../backend/test/support/stock';
import { DESKTOP, expect, signIn, test } from './support/fixtures';
import { button, field } from './support/locators';
import { comeBackTo, keptOn, openStock } from './support/offline';

async function rename(page, from, to) {
  await button(page, from).click();
  await button(page, 'Edit').click();
  await field(page, 'Name').fill(to);
  await button(page, 'Save').click();
  await expect(field(page, 'Name')).toBeHidden();
  await button(page, 'Back').click();
}

// Unlike `setOffline`, these leave the app itself within reach, as it is on a phone.
const cutOff = (page) => page.context().route('**/api/**', (route) => route.abort());

async function reconnect(page) {
  await page.context().unrouteAll({ behavior: 'ignoreErrors' });
  await comeBackTo(page);
}

test('while requests hang, the app shows what it knows, and its edits survive a restart', async ({
  world,
  open,
}) => {
  const { owner, butter, page } = await openStock(world, open);
  await page.route('**/api/**', () => {});
  await button(page, 'Less: Butter').click();
  await expect(button(page, 'Butter: 8')).toBeVisible();
  await page.reload();
  await expect(button(page, 'Butter: 8')).toBeVisible();
  await page.goto('/sync');
  await expect(page.getByRole('main')).toContainText(/Waiting to be sent.*Butter: Used 1/);

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.reload();
  await expect(page.getByText('Everything is saved')).toBeVisible();
  expect(await owner.historyOf(butter)).toMatchObject([{ kind: 'use', amount: 1 }]);
});

test('an employee who has never opened the inventory reports a shortage from the cellar', async ({
  world,
  open,
}) => {
  const owner = stockOf(await world.business());
  const butter = await owner.add({ quantity: 9 });
  const page = await open(await world.hire(owner));
  await expect.poll(() => keptOn(page)).toContain('Butter');

  await cutOff(page);
  for (const name of [/running out/i, /^Butter/, '2', 'Report']) await button(page, name).click();
  await expect(button(page, 'Offline. 1 change is waiting.')).toBeVisible();
  await reconnect(page);
  await expect.poll(() => owner.read(butter)).toMatchObject({ quantity: 2, onShoppingList: true });
});

test('of two edits the later wins, and the one who was offline is told either way', async ({
  world,
  open,
}) => {
  const { owner, butter, page } = await openStock(world, open);
  const manager = stockOf(await world.hire(owner, { role: 'manager' }));

  await cutOff(page);
  await manager.change(butter, { name: 'Ghee' });
  await rename(page, 'Butter', 'Lard');
  await reconnect(page);
  await expect(page.getByText(/also changed by someone else. Your newer change was kept/)).toBeVisible();
  expect(await owner.read(butter)).toMatchObject({ name: 'Lard' });

  await cutOff(page);
  await rename(page, 'Lard', 'Oil');
  // That edit is now a minute old, however slowly it will travel.
  await page.clock.setSystemTime(Date.now() + 60_000);
  await manager.change(butter, { name: 'Margarine' });
  await reconnect(page);
  await expect(page.getByText(/changed by someone else after you/)).toBeVisible();
  await expect(button(page, 'Margarine: 9')).toBeVisible();

  await page.reload();
  await button(page, '1 change was not saved').click();
  await expect(page.getByRole('main')).toContainText('Their change was kept.');
  await button(page, 'Discard').click();
  await expect(page.getByText('Everything is saved')).toBeVisible();
});

test('a refused edit leaves the screen, is listed with its reason, and can be tried again', async ({
  world,
  open,
}) => {
  const owner = stockOf(await world.business());
  const butter = await owner.add({ quantity: 9 });
  const manager = await world.hire(owner, { role: 'manager' });
  const appoint = (role) => owner.call('PATCH /members/:id', { params: manager, body: { role } });
  const page = await open(manager, '/inventory');
  await expect(button(page, 'Butter: 9')).toBeVisible();

  await cutOff(page);
  await button(page, 'More: Butter').click();
  await expect(button(page, 'Offline. 1 change is waiting.')).toBeVisible();
  await appoint('employee');
  await reconnect(page);
  await expect(button(page, '1 change was not saved')).toBeVisible();
  await expect(page.getByRole('main').getByText('9', { exact: true })).toBeVisible();
  await button(page, '1 change was not saved').click();
  await expect(page.getByRole('main')).toContainText(/Butter.*You are not allowed to do that/);

  await appoint('manager');
  await button(page, 'Try again').click();
  await expect(page.getByText('Everything is saved')).toBeVisible();
  expect(await owner.quantityOf(butter)).toBe(10);
});

test('two tabs share one queue and one refresh of the token', async ({ world, open }) => {
  const { owner, butter, page: first } = await openStock(world, open);
  const milk = await owner.add({ name: 'Milk', quantity: 5 });
  const browser = first.context();
  const second = await browser.newPage();
  await second.goto('/inventory');
  for (const tab of [first, second]) await expect(button(tab, 'Milk: 5')).toBeVisible();

  await cutOff(first);
  await button(first, 'Less: Butter').click();
  await expect(button(second, 'Butter: 8')).toBeVisible();
  await button(second, 'More: Milk').click();
  await expect(button(first, 'Milk: 6')).toBeVisible();

  const refreshes = [];
  browser.on(
    'response',
    (answer) => answer.url().endsWith('/auth/refresh') && refreshes.push(answer.status()),
  );
  world.clock.advance(2 * HOUR_MS);
  await Promise.all([first, second].map(reconnect));
  await expect.poll(() => Promise.all([butter, milk].map(owner.quantityOf))).toEqual([8, 6]);
  await owner.book(milk, 'use', 4);
  for (const tab of [first, second]) await expect(button(tab, 'Milk: 2')).toBeVisible();
  expect(await owner.historyOf(butter)).toHaveLength(1);
  expect(refreshes).toEqual([200]);
});

test('signing out warns of unsent edits, and leaves nothing in the browser', async ({ world, open }) => {
  const { owner, butter, page } = await openStock(world, open, DESKTOP);
  await cutOff(page);
  await button(page, 'Less: Butter').click();

  await button(page, 'Sign out').click();
  await expect(page.getByText('1 change is not sent yet')).toBeVisible();
  await button(page, 'Cancel').click();
  await expect(button(page, 'Butter: 8')).toBeVisible();

  await button(page, 'Sign out').click();
  await button(page, 'Sign out anyway').click();
  await expect(page).toHaveURL(/welcome/);
  const traces = ['Butter', butter.id, owner.id, owner.email, owner.name, owner.business.name, 'Token'];
  await expect.poll(() => keptOn(page)).not.toMatch(new RegExp(traces.join('|')));
});

test('an expired sign-in keeps the edits for the same person', async ({ world, open }) => {
  const { owner, butter, page } = await openStock(world, open);
  await cutOff(page);
  await button(page, 'Less: Butter').click();
  world.clock.advance(91 * DAY_MS);
  await reconnect(page);
  await expect(page.getByText(/sign in again/i)).toBeVisible();

  await signIn(page, owner);
  const { email, password } = owner;
  Object.assign(owner.tokens, await world.stranger.call('POST /auth/login', { body: { email, password } }));
  await expect.poll(() => owner.quantityOf(butter)).toBe(8);
});
