import { stockOf } from '../backend/test/support/stock';
import { DESKTOP, expect, test } from './support/fixtures';
import { button } from './support/locators';

test('the app works by keyboard, and names the open page in the tab and the drawer', async ({ open }) => {
  const page = await open(null, '/', DESKTOP);
  await expect(page).toHaveTitle('Welcome · Shift Planning');
  await button(page, 'Try demo').press('Enter');

  await test.step('the space bar flips a switch', async () => {
    await button(page, 'Settings').press('Enter');
    await expect(page).toHaveTitle('Settings · Shift Planning');
    await expect(button(page, 'Settings')).toHaveAttribute('aria-current', 'page');
    const topic = page.getByRole('switch', { name: 'Stock running low' });
    await expect(topic).toBeEnabled();
    await topic.press('Space');
    await expect(topic).not.toBeChecked();
  });

  await test.step('a dialog takes the focus, and Escape gives it back', async () => {
    await button(page, /^Theme/).press('Enter');
    await expect(page.getByRole('dialog').locator(':focus')).toBeVisible();
    await page.keyboard.press('Tab');
    await expect(page.getByRole('radio', { name: 'Like this device' })).toBeFocused();
    await page.keyboard.press('Escape');
    await expect(button(page, /^Theme/)).toBeFocused();
  });

  await test.step('recycled rows are read in the order in which they stand', async () => {
    await button(page, /^Inventory/).press('Enter');
    const steppers = button(page, /^More: /);
    const tops = () => steppers.evaluateAll((all) => all.map((one) => one.getBoundingClientRect().top));
    await button(page, 'More: Butter').hover();
    await page.mouse.wheel(0, 2500);
    await expect(button(page, 'More: Butter')).toBeHidden();
    await page.mouse.wheel(0, -2300);
    await expect(button(page, 'More: Butter')).toBeAttached();
    await expect(async () => {
      const inDocument = await tops();
      expect(inDocument).toEqual(inDocument.toSorted((one, other) => one - other));
    }).toPass({ timeout: 5000 });
  });
});

test("after a reload and the browser's back button, edits are saved and changes arrive", async ({
  world,
  open,
}) => {
  const owner = stockOf(await world.business());
  const butter = await owner.add({ quantity: 9 });
  const page = await open(owner, '/inventory');
  await button(page, 'Stocktake').click();
  await page.waitForURL('**/count');
  await page.reload();
  await expect(page).toHaveTitle(/^Stocktake/);
  await page.goBack();

  await button(page, 'Less: Butter').click();
  await expect.poll(() => owner.quantityOf(butter)).toBe(8);
  await owner.book(butter, 'use', 3);
  await expect(button(page, 'Butter: 5')).toBeVisible();
});
