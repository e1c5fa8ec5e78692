import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { BUILT_WEB_DIR } from '../backend/src/paths';
import { startServer } from '../backend/test/support/server';
import { test as base, DESKTOP, expect } from './support/fixtures';
import { button } from './support/locators';
import { comeBackTo, openStock } from './support/offline';

/** Each test gets a server with its own copy of the built app, so that it can release a new version. */
const test = base.extend({
  webDir: async ({}, use) => {
    const copy = mkdtempSync(join(tmpdir(), 'web-app-'));
    cpSync(process.env.WEB_DIR ?? BUILT_WEB_DIR, copy, {
      recursive: true,
      filter: (file) => !/\.(br|gz)$/.test(file),
    });
    await use(copy);
    rmSync(copy, { recursive: true });
  },
  world: async ({ webDir }, use) => {
    const world = await startServer({ WEB_DIR: webDir });
    await use(world);
    await world.stop();
  },
});

async function install(world, open) {
  const opened = await openStock(world, open, { ...DESKTOP, serviceWorkers: 'allow' });
  await opened.page.evaluate(() => navigator.serviceWorker.ready);
  await expect
    .poll(() => opened.page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe('activated');
  return opened;
}

function releaseNewVersion(webDir) {
  const rewrite = (file, from, to) =>
    writeFileSync(join(webDir, file), readFileSync(join(webDir, file), 'utf8').replaceAll(from, to));
  rewrite('index.html', '<body', '<body data-version="2"');
  rewrite('sw.js', 'revision:"', 'revision:"2');
}

const goTo = (page, name) => page.getByRole('navigation').getByText(name, { exact: true }).click();

const languageButton = (page) => button(page.getByRole('main'), /^Language/);

async function chooseGerman(page) {
  await languageButton(page).click();
  await page.getByRole('radio', { name: 'Deutsch' }).click();
}

test('once installed, the app opens with no connection, also pages and languages never used', async ({
  world,
  open,
}) => {
  const { owner, butter, page: firstVisit } = await install(world, open);
  const browser = firstVisit.context();
  const devTools = await browser.newCDPSession(firstVisit);
  expect(await devTools.send('Page.getAppManifest')).toMatchObject({
    errors: [],
    manifest: { display: 'kStandalone' },
  });
  await devTools.send('Network.clearBrowserCache');
  await firstVisit.close();

  await browser.setOffline(true);
  const page = await browser.newPage();
  await page.goto('/inventory');
  await button(page, 'Less: Butter').click();
  await expect(button(page, 'Offline. 1 change is waiting.')).toBeVisible();
  await button(page, 'Stocktake').click();
  await expect(page.getByRole('main')).toContainText('Where are you counting?');
  await goTo(page, 'Settings');
  await chooseGerman(page);
  await page.reload();
  await expect(button(page, 'Offline. 1 Änderung wartet.')).toBeVisible();

  await browser.setOffline(false);
  await expect.poll(() => owner.quantityOf(butter)).toBe(8);
});

test('a new version is offered, and takes over the queue', async ({ world, open, webDir }) => {
  const { owner, butter, page } = await install(world, open);
  await page.context().route('**/api/inventory/movements', (route) => route.abort());
  await button(page, 'Less: Butter').click();

  releaseNewVersion(webDir);
  await comeBackTo(page);
  await button(page, /^A new version is ready/).click();
  await expect(page.locator('body')).toHaveAttribute('data-version', '2');
  await expect(button(page, 'Butter: 8')).toBeVisible();

  expect(await owner.quantityOf(butter)).toBe(9);
  await page.context().unrouteAll();
  await page.reload();
  await expect.poll(() => owner.historyOf(butter)).toMatchObject([{ kind: 'use', amount: 1 }]);
});

test('a kiosk loads a new version by itself', async ({ world, open, webDir }) => {
  const { page } = await install(world, open);
  await goTo(page, 'Settings');
  await button(page, /^Use this device as a kiosk/).click();
  await button(page, 'Start kiosk').click();
  await expect(page.getByText('Tap your name')).toBeVisible();
  await page.clock.install();

  releaseNewVersion(webDir);
  await comeBackTo(page);
  await expect(async () => {
    await page.clock.fastForward('01:00');
    expect(await page.locator('body').getAttribute('data-version')).toBe('2');
  }).toPass({ timeout: 45_000 });
  await expect(page.getByText('Tap your name')).toBeVisible();
});

test('before it is installed, what cannot be fetched says so, and loads when asked again', async ({
  world,
  open,
}) => {
  const page = await open(await world.business(), '/settings', DESKTOP);
  const browser = page.context();
  const noConnection = 'No connection. Try again when you have a signal.';

  await test.step('a language', async () => {
    await expect(languageButton(page)).toBeVisible();
    await browser.setOffline(true);
    await chooseGerman(page);
    await expect(page.getByRole('status').getByText(noConnection)).toBeVisible();
    await browser.setOffline(false);
  });

  await test.step('the texts at the start, which are asked for again', async () => {
    await page.route(/\/en-\w+\.js/, (route) => route.abort(), { times: 1 });
    await page.reload();
    await expect(languageButton(page)).toBeVisible();
  });

  await test.step("the pages, without ending on the browser's error page", async () => {
    await page.route(/\/later-pages-/, (route) => route.abort());
    await page.goto('/');
    await expect(page.getByText('This could not be loaded')).toBeVisible();
    await page.unrouteAll();
    await browser.setOffline(true);
    const probe = page.waitForEvent('requestfailed', (request) => request.url().endsWith('/index.html'));
    await button(page, 'Try again').click();
    await probe;
    await browser.setOffline(false);
    await button(page, 'Try again').click();
    await expect(page.getByRole('heading', { name: 'Dashboard' })).toBeVisible();
  });

  await test.step('the calendar, without losing its form', async () => {
    const [calendar, dialog] = [button(page, 'Open calendar').first(), page.getByRole('dialog')];
    await page.goto('/requests/new?type=leave');
    await expect(calendar).toBeVisible();
    await browser.setOffline(true);
    await calendar.click();
    await expect(dialog).toContainText(noConnection);
    await button(dialog, 'Cancel').click();
    await browser.setOffline(false);
    await calendar.click();
    await expect(dialog).toContainText('15');
  });
});
