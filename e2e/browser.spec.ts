import { stockOf } from '../backend/test/support/stock';
import { DESKTOP, expect, test } from './support/fixtures';
import { button, field } from './support/locators';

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

test('the browser’s Back closes a dialog, and asks each time before typed text is lost', async ({
  world,
  open,
}) => {
  const page = await open(await world.business(), '/');
  const question = page.getByRole('dialog', { name: 'Discard what you entered?' });
  const devTools = await page.context().newCDPSession(page);
  // `page.goBack` would wait for a navigation that does not come.
  async function pressBack() {
    const { currentIndex, entries } = await devTools.send('Page.getNavigationHistory');
    await devTools.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
  }
  async function openSection(name) {
    await button(page, 'Open menu').click();
    await button(page.getByRole('navigation'), name).click();
  }
  async function keepTwiceThenDiscard(typedInto, address) {
    await typedInto.fill('Lemons');
    for (const answer of ['Keep editing', 'Keep editing', 'Discard']) {
      await expect(typedInto).toHaveValue('Lemons');
      await pressBack();
      await expect(question).toBeVisible();
      await expect(page).toHaveURL(address);
      await button(question, answer).click();
    }
    await expect(typedInto).toBeHidden();
  }

  await test.step('in a dialog', async () => {
    await openSection('Events');
    await button(page, 'Add event').first().click();
    await keepTwiceThenDiscard(field(page, 'Title'), '/events');
    await expect(page).toHaveURL('/events');
  });

  await test.step('on a page', async () => {
    await openSection('Inventory');
    await button(page, 'Add your first item').click();
    await keepTwiceThenDiscard(field(page, 'Name'), '/inventory/new');
    await expect(page).toHaveURL('/inventory');
  });

  await test.step('a reload asks too', async () => {
    await button(page, 'Add your first item').click();
    await field(page, 'Name').fill('Limes');
    const asked = page.waitForEvent('dialog');
    await page.evaluate(() => void setTimeout(() => location.reload()));
    expect((await asked).type()).toBe('beforeunload');
    await (await asked).dismiss();
    await expect(field(page, 'Name')).toHaveValue('Limes');
  });
});
