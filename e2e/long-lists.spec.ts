import { stockOf } from '../backend/test/support/stock';
import { DESKTOP, expect, test } from './support/fixtures';
import { button, field, main } from './support/locators';

/** Every third name takes two lines, so that rows differ in height. */
const nameOf = (number) => `Item ${number}${number % 3 === 0 ? ' from the farm behind the old mill' : ''}`;

test('a long list draws what is in sight, and keeps its place under another page', async ({
  world,
  open,
}) => {
  const owner = stockOf(await world.business());
  const items = new Map();
  for (let number = 1; number <= 200; number++)
    items.set(nameOf(number), await owner.add({ name: nameOf(number), quantity: 9 }));
  const page = await open(owner, '/inventory');
  const plusOf = (number) => button(page, `More: ${nameOf(number)}`);
  const drawn = button(page, /^More: /);

  await test.step('the Tab key goes on past the rows that were drawn at first', async () => {
    await plusOf(1).focus();
    for (let row = 2; row <= 20; row++) {
      await expect(plusOf(row)).toBeAttached();
      for (const key of ['Tab', 'Tab', 'Tab', 'Tab']) await page.keyboard.press(key);
      await expect(plusOf(row)).toBeFocused();
    }
  });

  await test.step('it scrolls to its end, and the focus does not pass to another item', async () => {
    await page.mouse.move(150, 400);
    await expect(async () => {
      await page.mouse.wheel(0, 20_000);
      await expect(plusOf(200)).toBeInViewport({ ratio: 1, timeout: 1000 });
    }).toPass();
    expect(await drawn.count()).toBeLessThan(30);
    await expect(drawn.and(page.locator(':focus'))).toHaveCount(0);
  });

  await test.step('back from an item, it stands where it stood, with what changed meanwhile', async () => {
    await plusOf(196).hover();
    const place = await plusOf(196).boundingBox();
    await button(page, nameOf(196)).press('Enter');
    await page.keyboard.press('Enter');
    await expect(page.getByText(/^Started with/)).toBeVisible();
    await owner.book(items.get(nameOf(196)), 'use', 2);
    await expect(page.getByText(/^Used 2/)).toBeVisible();
    await button(page, 'Back').click();
    await expect(button(page, `${nameOf(196)}: 7`)).toBeVisible();
    expect(await plusOf(196).boundingBox()).toEqual(place);
  });

  await test.step('a search starts from the top, and a reused row books on its new item', async () => {
    await field(page, 'Search 200 items').fill('farm');
    await expect(plusOf(3)).toBeInViewport();
    await plusOf(3).click();
    await expect.poll(() => owner.quantityOf(items.get(nameOf(3)))).toBe(10);
  });
});

async function cellarOf(world, count) {
  const owner = stockOf(await world.business());
  const items = [];
  for (let number = 1; number <= count; number++)
    items[number] = await owner.add({ name: `Item ${number}`, quantity: 9, minQuantity: 2 });
  return { owner, items };
}

test('a colleague’s booking does not move the row under the thumb', async ({ world, open }) => {
  const { owner, items } = await cellarOf(world, 60);
  const page = await open(owner, '/inventory');
  const minusOf = (number) => button(page, `Less: Item ${number}`);
  const lowChip = (count) => page.getByRole('radio', { name: `Low ${count}` });

  await test.step('at the top, it waits until the tapping pauses', async () => {
    await expect(minusOf(3)).toBeVisible();
    const place = await minusOf(3).boundingBox();
    await page.clock.install();
    await page.clock.pauseAt(Date.now() + 60_000);
    await minusOf(3).tap();
    await owner.book(items[50], 'use', 8);
    await expect(async () => {
      await page.clock.runFor(50);
      await expect(lowChip(1)).toBeVisible({ timeout: 200 });
    }).toPass();
    expect(await minusOf(3).boundingBox()).toEqual(place);

    await page.clock.resume();
    await expect(minusOf(50)).toBeInViewport();
  });

  await test.step('further down, what is in sight stays there', async () => {
    await page.mouse.move(150, 400);
    await page.mouse.wheel(0, 1500);
    await minusOf(28).hover();
    const place = await minusOf(28).boundingBox();
    await owner.book(items[55], 'use', 8);
    await expect(lowChip(2)).toBeVisible();
    await expect.poll(() => minusOf(28).boundingBox()).toEqual(place);
  });
});

test('a scrolled shopping list stays in place when a button appears above it', async ({ world, open }) => {
  const { owner, items } = await cellarOf(world, 30);
  for (const item of items.slice(1, 30)) await owner.book(item, 'use', 8);
  await owner.call('POST /shopping-list/fill');
  const page = await open(owner, '/shopping');
  const line = page.getByRole('checkbox', { name: /Item 14/ });
  await page.getByRole('checkbox').first().hover();
  await page.mouse.wheel(0, 700);
  await line.hover();
  const place = await line.boundingBox();

  await owner.book(items[30], 'use', 8);
  await expect(button(page, 'Add 1 low item')).toBeAttached();
  await expect.poll(() => line.boundingBox()).toEqual(place);
});

test('the keyboard keeps its place in a long list', async ({ world, open }) => {
  const { owner } = await cellarOf(world, 80);
  const page = await open(owner, '/inventory', DESKTOP);

  await button(page, 'Item 2: 9').press('Enter');
  await expect(field(page, 'Quantity')).toBeFocused();
  await page.keyboard.type('5');
  await page.keyboard.press('Enter');
  await expect(button(page, 'Item 2: 5')).toBeFocused();

  await expect(async () => {
    await page.keyboard.press('PageDown');
    await expect(button(page, 'More: Item 80')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
});

test('the browser’s Back finds the search and the filter as they were left', async ({ world, open }) => {
  const { owner, items } = await cellarOf(world, 3);
  await owner.book(items[2], 'use', 8);
  const page = await open(owner, '/inventory');
  async function visitItem() {
    await main(page).getByText('Item 2', { exact: true }).click();
    await expect(page.getByText(/^Started with/)).toBeVisible();
    await page.goBack();
    await expect(page.getByText(/^Started with/)).toBeHidden();
  }

  await visitItem();
  await page.getByRole('radio', { name: 'Low 1' }).click();
  await field(page, 'Search 3 items').fill('item');
  await visitItem();
  await expect(field(page, 'Search 3 items')).toHaveValue('item');
  await expect(page.getByRole('radio', { name: 'Low 1' })).toBeChecked();
});
