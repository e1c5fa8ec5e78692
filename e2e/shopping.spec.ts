import { readFile } from 'node:fs/promises';
import { shoppingOf } from '../backend/test/support/shopping';
import { DESKTOP, expect, test } from './support/fixtures';
import { button, field } from './support/locators';

const line = (page, name) => page.getByRole('checkbox', { name: new RegExp(name) });
const ticked = (page) => page.getByRole('checkbox', { checked: true });

async function ownerWithList(world, names) {
  const owner = shoppingOf(await world.business());
  for (const name of names) await owner.put(await owner.add({ name, quantity: 2 }), 24);
  return owner;
}

async function downloaded(page, name) {
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, name).click()]);
  return readFile(await download.path(), 'utf8');
}

test('lines are added, changed and cleared with Undo, and another device follows', async ({
  world,
  open,
}) => {
  const owner = await ownerWithList(world, []);
  await owner.add({ name: 'Butter', unit: 'g', packSize: 250 });
  const [phone, desk] = [await open(owner, '/shopping'), await open(owner, '/shopping', DESKTOP)];

  await field(phone, 'Add an item or a note').fill('butter');
  await phone.waitForLoadState('networkidle');
  await phone.context().setOffline(true);
  await phone.keyboard.press('Enter');
  await expect(line(phone, 'Butter')).toBeVisible();
  await button(phone, 'Undo').click();
  await expect(line(phone, 'Butter')).toBeHidden();
  await phone.context().setOffline(false);

  await field(phone, 'Add an item or a note').fill('butt');
  await button(phone, /^Butter/).click();
  await phone.keyboard.type('Candles\n');
  await expect(line(desk, 'Candles')).toBeVisible();

  await button(phone, 'Butter: 1 pack. Change').click();
  await Promise.all([
    phone.waitForResponse((response) => response.request().method() === 'PATCH'),
    button(phone, 'Save').click(),
  ]);
  expect((await owner.list())[0].amount).toBe(250);

  await button(phone, 'Butter: 1 pack. Change').click();
  await button(phone, 'One less').click();
  await button(phone, 'Save').click();
  await expect(field(phone, 'Amount')).toHaveAttribute('aria-invalid', 'true');
  await field(phone, 'Amount').fill('1,5');
  await button(phone, 'Save').click();
  await expect(button(desk, 'Butter: 375 g. Change')).toBeVisible();

  await line(phone, 'Butter').click();
  await button(phone, 'More').click();
  await button(phone, 'Clear ticked lines').click();
  await expect(line(phone, 'Butter')).toBeHidden();
  await button(phone, 'Undo').click();
  await button(phone, 'Finish shopping (1 ticked)').click();
  await expect(line(phone, 'Butter')).toBeHidden();
  await button(phone, 'Undo').click();
  await line(phone, 'Candles').click();
  await expect(ticked(desk)).toHaveCount(2);
  expect(await owner.items()).toMatchObject([{ quantity: 0 }]);
});

test('a line that is ticked offline survives a restart, and a count in between is asked about', async ({
  world,
  open,
}) => {
  const owner = await ownerWithList(world, ['Milk']);
  const [phone, desk] = [await open(owner, '/shopping'), await open(owner, '/shopping', DESKTOP)];
  await expect(line(phone, 'Milk')).toBeVisible();
  await phone.waitForLoadState('networkidle');

  const hangs = () => undefined;
  await phone.route('**/api/**', hangs);
  await line(phone, 'Milk').click();
  await expect(line(phone, 'Milk')).toBeChecked();
  await phone.reload();
  await expect(line(phone, 'Milk')).toBeChecked();
  await expect(line(desk, 'Milk')).not.toBeChecked();
  await phone.unrouteAll({ behavior: 'ignoreErrors' });
  await phone.reload();
  await expect(line(desk, 'Milk')).toBeChecked();

  const [milk] = await owner.items();
  await owner.book(milk, 'count', 26);
  for (const page of [phone, desk]) {
    await expect(line(page, '26 in stock')).toBeVisible();
    await button(page, 'Finish shopping (1 ticked)').click();
    await expect(page.getByRole('radio', { name: 'Was counted' })).toBeChecked();
  }
  await Promise.all(
    [phone, desk].flatMap((page) => [page.waitForResponse('**/finish'), button(page, 'Book').click()]),
  );
  expect(await owner.read(milk)).toMatchObject({ quantity: 26, onShoppingList: false });
});

test('five quick ticks all stay when an older answer arrives', async ({ world, open }) => {
  const names = ['Apples', 'Bread', 'Cheese', 'Dates', 'Eggs'];
  const owner = await ownerWithList(world, names);
  const page = await open(owner, '/shopping');
  await expect(line(page, 'Eggs')).toBeVisible();
  await page.waitForLoadState('networkidle');

  const heldBack = [];
  await page.route('**/api/shopping-list', async (route) =>
    heldBack.push({ route, response: await route.fetch() }),
  );
  await owner.call('POST /shopping-list', { body: { text: 'Flowers' } });
  await expect.poll(() => heldBack.length).toBeGreaterThan(0);
  for (const name of names) await line(page, name).click();
  await expect.poll(async () => (await owner.list()).filter((each) => each.ticked)).toHaveLength(5);

  const [{ route, response }] = heldBack;
  await route.fulfill({ response });
  await expect.poll(() => heldBack.length).toBeGreaterThan(1);
  await expect(ticked(page)).toHaveCount(5);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('pasted rows are asked about, reassigned and imported, and leave again as files and in print', async ({
  world,
  open,
}) => {
  const owner = await ownerWithList(world, []);
  const page = await open(owner, '/inventory/import', DESKTOP);
  const main = page.getByRole('main');

  await field(page, 'Or paste rows here').fill('Name\tQty\tFloor\n<b>Flour</b>\t1.375\t2\nSalt\tplenty\t1');
  await button(page, 'Check the rows').click();
  await expect(button(page, 'Solve the problems first')).toBeDisabled();
  await button(page, 'About 1, with decimals').click();
  await expect(main).toContainText(/Problems 1.*Row 3, Qty: “plenty” is not a number/);
  await button(page, 'Skip: Row 3').click();
  await expect(button(page, 'Import 1 item')).toBeEnabled();
  await button(page, 'Floor: Not imported').click();
  await page.getByRole('radio', { name: 'Minimum' }).click();
  await expect(main).toContainText('Quantity: 1.375 · Minimum: 2');
  expect(await owner.items()).toEqual([]);
  await button(page, 'Import 1 item').click();
  await expect(main).toContainText('Your list is in');

  await page.reload();
  expect(await downloaded(page, 'Export as CSV')).toContain('<b>Flour</b>,1.3750,,2,');

  await page.goto('/inventory/report');
  await expect(main).toContainText('1 item has no price and is not in the total<b>Flour</b>');
  expect(await downloaded(page, 'CSV')).toContain('No area,<b>Flour</b>,1.375,,No price');
  await button(page, 'Print').click();
  await expect(page.frameLocator('iframe').locator('table')).toContainText(
    /<b>Flour<\/b>\s*1\.375\s*No price/,
  );
});
