import { expect, test } from './support/fixtures';
import { button } from './support/locators';

const BUDGET_KB = 445;

const downloadedKb = (page) =>
  page.evaluate(() =>
    performance.getEntries().reduce((sum, { encodedBodySize = 0 }) => sum + encodedBodySize / 1000, 0),
  );

test(`the first screen takes at most ${BUDGET_KB} kB, also in the longest language`, async ({
  world,
  browser,
}) => {
  const page = await browser.newPage({ locale: 'pl', serviceWorkers: 'block' });
  await page.route('**/later-pages-*', (route) => route.abort());
  await page.goto(world.url);
  await expect(button(page, 'Zaloguj się')).toBeVisible();
  expect(await downloadedKb(page)).toBeLessThanOrEqual(BUDGET_KB);

  await page.context().setOffline(true);
  await button(page, 'Zaloguj się').click();
  await expect(page.locator('input[type="password"]')).toBeEditable();
  await page.close();
});
