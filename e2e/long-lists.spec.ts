import { stockOf } from '../backend/test/support/stock';
import { expect, test } from './support/fixtures';
import { button, field } from './support/locators';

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
