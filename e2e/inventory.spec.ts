import { stockOf } from '../backend/test/support/stock';
import { DESKTOP, expect, test } from './support/fixtures';
import { button, field } from './support/locators';

const shown = (page, text) => page.getByRole('main').getByText(text);

async function press(scope, ...names) {
  for (const name of names) await button(scope, name).click();
}

test('acceptance check 10: an item set below its minimum is flagged, and the dashboard counts it', async ({
  world,
  open,
}) => {
  const owner = await world.business();
  const page = await open(owner, '/inventory');
  await press(page, 'Add your first item');
  await expect(page.getByRole('textbox')).toHaveCount(3);
  await field(page, 'Name').fill('Butter');
  await field(page, 'Quantity').fill('5');
  await field(page, 'Minimum').fill('4');
  await press(page, 'Save');

  const dashboard = await open(owner, '/', DESKTOP);
  const lowStock = button(dashboard.getByRole('main'), /low/i);
  await expect(lowStock).toContainText('0');

  await press(page, 'Butter: 5', '3', 'Save');
  await expect(button(page, /^Butter\s*Low/)).toBeVisible();
  await expect(lowStock).toContainText('1');

  await lowStock.click();
  await expect(dashboard.getByRole('radio', { name: 'Low 1' })).toBeChecked();
  await expect(button(dashboard, 'Butter: 3')).toBeVisible();
});

test('a run of taps is one movement, its row stays under the thumb, and it can be undone', async ({
  world,
  open,
}) => {
  const owner = stockOf(await world.business());
  await owner.add({ name: 'Apples', quantity: 9 });
  const cream = await owner.add({ name: 'Crème fraîche', unit: 'jar', quantity: 5, minQuantity: 4 });
  const page = await open(owner, '/inventory');
  const less = button(page, 'Less: Crème fraîche');
  await less.hover();
  const place = await less.boundingBox();

  // A clock that stands still makes the taps one run, however slowly they arrive.
  await page.clock.setFixedTime(Date.now());
  await less.click({ clickCount: 4 });
  await press(page, 'More: Crème fraîche');
  await expect(button(page, /^Crème fraîche\s*Low/)).toBeVisible();
  expect(await less.boundingBox()).toEqual(place);
  await page.clock.setSystemTime(Date.now());
  await expect.poll(() => owner.historyOf(cream)).toMatchObject([{ kind: 'use', amount: 3 }]);

  await field(page, 'Search 2 items').fill('CREME');
  await expect(shown(page, 'Apples')).toBeHidden();
  await press(page, /^Crème fraîche\s*Low/, 'Undo: Used 3 jars');
  await expect(shown(page, /^5\sjars$/)).toBeVisible();
  await expect.poll(() => owner.quantityOf(cream)).toBe(5);
});

test('an employee books waste, takes a slip back, and reports what is running out', async ({
  world,
  open,
}) => {
  const owner = stockOf(await world.business());
  const milk = await owner.add({
    name: 'Milk',
    unit: 'l',
    quantity: 12,
    minQuantity: 6,
    packPriceCents: 119,
  });
  const page = await open(await world.hire(owner), `/inventory/${milk.id}`);

  await press(page, 'Waste', 'Spilled', '1', '.', '5', 'Save');
  await expect(shown(page, 'Wasted 1.5 l')).toBeVisible();
  await press(page, 'Use', '9', '9', 'Save', 'Undo');
  await expect(shown(page, /^10.5\sl$/)).toBeVisible();
  await expect(shown(page, '€').or(button(page, 'Count'))).toHaveCount(0);

  await page.goto('/');
  await press(page, /running out/i, /^Milk/, '2', 'Report');
  await expect.poll(() => owner.told('running_out')).toHaveLength(1);
  expect(await owner.read(milk)).toMatchObject({ quantity: 2, low: true, onShoppingList: true });
  expect((await owner.historyOf(milk)).at(-1)).toMatchObject({
    kind: 'waste',
    amount: 1.5,
    reason: 'spilled',
  });
});

test('two people count at once, one of them offline and across a restart, while stock is used', async ({
  world,
  open,
}) => {
  const owner = stockOf(await world.business());
  const [bar, cellar] = [await owner.addArea('Bar'), await owner.addArea('Cellar')];
  const inCellar = (name, quantity, more) =>
    owner.add({ name, quantity, unit: 'bottle', areaIds: [cellar.id], ...more });
  const items = [
    await inCellar('Pils', 130, {
      packSize: 20,
      packUnit: 'crate',
      packPriceCents: 1800,
      areaIds: [cellar.id, bar.id],
    }),
    await inCellar('Wine', 12),
    await inCellar('Cola', 96),
    await inCellar('Gin', 4, { packPriceCents: 2000 }),
  ];
  const current = (page, name) => expect(page.getByRole('heading', { name })).toBeVisible();

  const downstairs = await open(owner, '/inventory');
  await press(downstairs, 'Stocktake', /^Cellar/);
  await field(downstairs, 'crates').click();
  await press(downstairs, '4');
  await field(downstairs, 'bottles').click();
  await press(downstairs, '1', '2', 'Plus', '8');
  await expect(shown(downstairs, '= 100 bottles')).toBeVisible();

  // The app itself can still be loaded, as it can on a phone.
  await downstairs.route('**/api/**', (route) => route.abort());
  await press(downstairs, 'Next', 'Skip', 'As expected');
  await expect(button(downstairs, /2 changes/)).toBeVisible();
  await downstairs.reload();
  await current(downstairs, 'Gin');
  await press(downstairs, '3', '5', 'Next', 'Review and finish', /^Gin.*31 more/, '3', '.', '5', 'Next');
  await expect(shown(downstairs, 'Still to count: Bar')).toBeVisible();

  const upstairs = await open(
    await world.hire(owner, { role: 'manager' }),
    `/inventory/count/${bar.id}`,
    DESKTOP,
  );
  await expect(field(upstairs, 'bottles')).toBeFocused();
  await upstairs.keyboard.type('24\n');
  await current(upstairs, '1 of 1 counted');
  await owner.book(items[2], 'use', 6);

  await downstairs.unrouteAll();
  await downstairs.reload();
  await expect(shown(downstairs, '1 item was not counted and keeps its quantity.')).toBeVisible();
  await press(downstairs, 'Book 3 counts');
  await current(downstairs, 'Last stocktake');
  await expect(shown(downstairs, '-€15.40')).toBeVisible();
  await expect.poll(() => Promise.all(items.map(owner.quantityOf))).toEqual([124, 12, 90, 3.5]);
  await press(downstairs, 'Done');
  await expect(button(downstairs, 'Cola: 90 bottles')).toBeVisible();
});

test('at a desk, a manager fills in an item, sorts the table, orders a shelf and archives', async ({
  world,
  open,
}) => {
  const owner = stockOf(await world.business());
  const page = await open(owner, '/inventory', DESKTOP);
  const topOf = async (name) => (await button(page, name).boundingBox()).y;

  await press(page, 'Add your first item');
  const addAnother = page.getByRole('switch', { name: 'Add another after this one' });
  await addAnother.check();
  await field(page, 'Name').fill('Sugar');
  await press(page, 'Save');
  await expect(shown(page, 'Added: Sugar')).toBeVisible();

  await addAnother.uncheck();
  await press(page, /^More details/);
  await field(page, 'Name').fill('sugar');
  await field(page, 'Quantity').fill('1,5');
  await page.getByRole('radio', { name: 'kg' }).click();
  await field(page, 'Pack size').fill('2.5');
  await field(page, 'Net price (1 pack)').fill('3,20');
  await press(page, 'New storage area');
  await field(page.getByRole('dialog'), 'Name').fill('Pantry');
  await press(page.getByRole('dialog'), 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
  await press(page, 'Save');
  await expect(shown(page, 'This name is taken already.')).toBeVisible();
  await field(page, 'Name').fill('Flour');
  await press(page, 'Save');
  await expect(button(page, 'Flour: 1.5 kg')).toBeVisible();
  const [flour] = await owner.call('GET /inventory/items');
  expect(flour).toMatchObject({
    quantity: 1.5,
    packSize: 2.5,
    packPriceCents: 320,
    placements: [{ position: 0 }],
  });

  await press(page, 'Sort by Quantity');
  await expect.poll(async () => (await topOf('Sugar')) < (await topOf('Flour'))).toBe(true);

  await press(page, 'Flour', 'Edit');
  await owner.book(flour, 'use', 1);
  await field(page, 'Barcode').fill('049000028911');
  await press(page, 'Save', 'More', 'Archive');
  await expect
    .poll(() => owner.read(flour))
    .toMatchObject({ quantity: 0.5, barcode: '049000028911', archived: true });
  await press(page, 'Back');
  await page.getByRole('radio', { name: 'Archived' }).click();
  await field(page, 'Search 1 item').fill('0049000028911');
  await press(page, /^Flour/, 'Restore', 'Back', 'More', 'Storage areas', /^Pantry/, 'Choose items');
  await page.getByRole('checkbox', { name: 'Sugar' }).click();
  await press(page, 'Done', 'Move up: Sugar');
  await expect
    .poll(() => owner.read(flour))
    .toMatchObject({ archived: false, placements: [{ position: 1 }] });
});
