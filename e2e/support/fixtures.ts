import { expect, test as base } from '@playwright/test';
import { startServer } from '../../backend/test/support/server';
import { DOOR } from '../../backend/test/support/people';

export { expect };
export { DOOR, PASSWORD } from '../../backend/test/support/people';

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true };
export const DESKTOP = { viewport: { width: 1280, height: 800 } };

// Chromium itself logs every refused or cut-off request, and tests provoke both.
const BROWSER_NETWORK_LOG =
  /^Failed to load resource: (net::|.* status of (4\d\d|503))|^(WebSocket connection to|AsyncRequireError: Loading module) .* failed/;

function watchForFaults(context, url, faults) {
  context.on('weberror', (error) => faults.push(`Uncaught: ${error.error().stack}`));
  context.on('console', (message) => {
    if (message.type() === 'error' && !BROWSER_NETWORK_LOG.test(message.text()))
      faults.push(`Console: ${message.text()}`);
  });
  context.on('request', (request) => {
    if (/^https?:/.test(request.url()) && new URL(request.url()).origin !== url)
      faults.push(`Outside request: ${request.url()}`);
  });
}

/** Signs in through the form, as the person would. */
export async function signIn(page, { email, password }) {
  await page.goto('/sign-in');
  await page.locator('input[autocomplete="email"], input[type="email"]').fill(email);
  await page.locator('input[type="password"]').fill(password);
  await page.keyboard.press('Enter');
  await page.waitForURL((address) => !address.pathname.includes('sign-in'));
}

/** Playwright stamps a position when it is set, so call this just before each punch. */
export async function standAt(page, { metresNorth = 0, accuracy = 10 } = {}) {
  await page.context().grantPermissions(['geolocation']);
  await page
    .context()
    .setGeolocation({ latitude: DOOR.lat + metresNorth / 111_195, longitude: DOOR.lng, accuracy });
}

export const test = base.extend({
  sharedWorld: [
    async ({}, use) => {
      const world = await startServer();
      await use(world);
      await world.stop();
    },
    { scope: 'worker' },
  ],

  /** The backend. Its clock follows the real time unless the test sets it, and its settings are put back. */
  world: async ({ sharedWorld }, use) => {
    const { server, clock } = sharedWorld;
    const settings = { ...server.settings };
    await use(sharedWorld);
    clock.release();
    server.settings = settings;
  },

  /** `open(person, path, options)` gives a page on a device of its own; `person` may be null. */
  open: async ({ browser, world }, use) => {
    const faults = [];
    const contexts = [];
    await use(async (person, path = '/', options = {}) => {
      const context = await browser.newContext({
        baseURL: world.url,
        locale: 'en-GB',
        timezoneId: 'Europe/Berlin',
        serviceWorkers: 'block',
        ...PHONE,
        ...options,
      });
      contexts.push(context);
      watchForFaults(context, world.url, faults);
      const page = await context.newPage();
      if (person) await signIn(page, person);
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(faults).toEqual([]);
  },
});
