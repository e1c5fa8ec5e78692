import { punchByPhone } from '../backend/test/support/punches';
import { DESKTOP, DOOR, expect, standAt, test } from './support/fixtures';
import { button } from './support/locators';

const PUNCH = '**/api/timeentries/clock';

const inBerlin = (day, time) => `2027-01-${day}T${time}:00+01:00`;

let mira;
test.beforeEach(async ({ world }) => {
  world.clock.set(inBerlin('11', '17:00'));
  mira = await world.hire(await world.business(), { name: 'Mira Sander', hourlyWageCents: 1400 });
});

test('acceptance check 4: 500 m away is refused with the distance, and no entry is stored', async ({
  open,
}) => {
  const page = await open(mira, '/clock');
  const shapes = page
    .getByRole('group', { name: 'Map of the clock-in area' })
    .locator('.leaflet-pane > svg path');
  await expect(shapes).toHaveCount(1);

  await standAt(page, { metresNorth: 500 });
  await button(page, 'Clock in').click();
  await expect(page.getByRole('alert')).toContainText(/You are 50[01]\sm from Café Linde.*Come within 100 m/);
  await expect(shapes, 'the map adds the fix and its accuracy').toHaveCount(3);

  await standAt(page, { accuracy: 151 });
  await button(page, 'Clock in').click();
  await expect(page.getByRole('alert')).toContainText('Move outside and try again');

  await standAt(page);
  await page.context().setOffline(true);
  await button(page, 'Clock in').click();
  await expect(page.getByRole('alert')).toContainText('No connection, so nothing was recorded');
  await Promise.all([page.waitForResponse(PUNCH), page.context().setOffline(false)]);
  expect(await mira.call('GET /timeentries')).toEqual([]);
});

test('acceptance check 6: a denied permission is explained, with a Settings button and no entry', async ({
  open,
}) => {
  const page = await open(mira, '/clock', { permissions: [] });
  await button(page, 'Clock in').click();

  await expect(page.getByRole('alert')).toContainText('The app needs your location once');
  await button(page, 'Open Settings').click();
  await expect(page.getByRole('dialog')).toContainText('Allow location in your browser');
  expect(await mira.call('GET /timeentries')).toEqual([]);
});

test('a shift starts with one tap from Home, takes its breaks, and asks for location twice', async ({
  open,
  world,
}) => {
  const page = await open(mira, '/', { timezoneId: 'Europe/Lisbon' });
  await page.evaluate(() => {
    const { geolocation } = navigator;
    window.locationCalls = [];
    for (const name of ['getCurrentPosition', 'watchPosition']) {
      const original = geolocation[name].bind(geolocation);
      geolocation[name] = (...values) => window.locationCalls.push(name) && original(...values);
    }
  });
  await standAt(page);
  await button(page, 'Clock in').dblclick({ delay: 100 });
  await expect(page.getByText('Clocked in at 17:00')).toBeVisible();

  await button(page, 'Open menu').click();
  await button(page, 'Time clock').click();
  world.clock.set(inBerlin('11', '18:00'));
  await button(page, 'Start break').click();
  await expect(page.getByRole('main').getByText('On break since 18:00')).toBeVisible();
  world.clock.set(inBerlin('11', '18:10'));
  await button(page, 'End break').click();
  await expect(page.getByRole('button', { name: /17:00 – now.*10 min break.*1 h 00/ })).toBeVisible();

  await button(page, 'Start break').click();
  await expect(button(page, 'End break')).toBeVisible();
  world.clock.set(inBerlin('11', '19:00'));
  await button(page, 'Clock out').click();
  const dialog = page.getByRole('dialog');
  await dialog.getByLabel('Break in minutes').fill('500');
  await button(dialog, 'Clock out').click();
  await expect(dialog).toContainText('The break is longer');
  await button(dialog, '30 min').click();
  await standAt(page);
  await button(dialog, 'Clock out').click();
  await expect(page.getByRole('button', { name: /17:00 – 19:00.*30 min break.*1 h 30/ })).toBeVisible();

  await button(page, 'Enter break minutes').click();
  await button(dialog, '15 min').click();
  await button(dialog, 'Save').click();
  await expect(page.getByRole('main').getByText('1 h 45 min worked')).toBeVisible();
  expect(await mira.call('GET /timeentries')).toMatchObject([{ workedMin: 105, earningsCents: 2450 }]);
  expect(await page.evaluate(() => window.locationCalls)).toEqual([
    'getCurrentPosition',
    'getCurrentPosition',
  ]);
});

test('a refused clock-out leaves a running break as it was', async ({ world, open }) => {
  await punchByPhone(world, mira, 'in');
  const page = await open(mira, '/clock');
  await button(page, 'Start break').click();
  await expect(button(page, 'End break')).toBeVisible();
  world.clock.set(inBerlin('11', '18:00'));
  await button(page, 'Clock out').click();
  await button(page.getByRole('dialog'), '30 min').click();
  await standAt(page, { metresNorth: 900 });
  await button(page.getByRole('dialog'), 'Clock out').click();

  await expect(page.getByRole('alert')).toContainText('Come within 100 m');
  expect(await mira.call('GET /timeentries')).toMatchObject([
    { status: 'open', breakMin: 0, breakStartedAt: expect.any(String) },
  ]);
});

test('the app finds out whether a punch without an answer was recorded', async ({ open }) => {
  const page = await open(mira, '/clock');
  await expect(button(page, 'Clock in')).toBeEnabled();

  await page.route(PUNCH, (route) =>
    route.request().method() === 'POST' ? route.abort() : route.continue(),
  );
  await standAt(page);
  await button(page, 'Clock in').click();
  await expect(page.getByRole('alert')).toContainText('That did not reach the server');

  await page.route(PUNCH, (route) => route.fetch().then(() => route.abort()));
  await standAt(page);
  await button(page, 'Clock in').click();
  await expect(page.getByText('Checking whether it was recorded')).toBeVisible();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await expect(page.getByText('Clocked in at 17:00')).toBeVisible();
  expect(await mira.call('GET /timeentries')).toMatchObject([{ status: 'open' }]);
});

test('a fix that never comes frees the button after 15 s, and sends nothing when it comes late', async ({
  open,
}) => {
  const page = await open(mira, '/clock');
  await expect(button(page, 'Clock in')).toBeEnabled();
  await page.clock.install();
  await page.evaluate(() => {
    navigator.geolocation.getCurrentPosition = (onFix) => (window.deliverFix = onFix);
  });
  const punches = [];
  page.on('request', (request) => request.method() === 'POST' && punches.push(request.postDataJSON()));

  await button(page, 'Clock in').click();
  await expect(button(page, 'Checking location…')).toBeVisible();
  await page.clock.fastForward(15_000);
  await expect(page.getByRole('alert')).toContainText('Your location was not found');

  await page.evaluate(({ lat, lng }) => {
    window.deliverFix({ coords: { latitude: lat, longitude: lng, accuracy: 99 }, timestamp: Date.now() });
    navigator.geolocation.getCurrentPosition = (onFix) =>
      onFix({ coords: { latitude: lat, longitude: lng, accuracy: 5 }, timestamp: Date.now() });
  }, DOOR);
  await button(page, 'Clock in').click();
  await expect(button(page, 'Clock out')).toBeVisible();
  expect(punches).toMatchObject([{ accuracy: 5 }]);
});

test("Monday's forgotten clock-out asks for its real end, and Tuesday's shift can start", async ({
  open,
  world,
}) => {
  await punchByPhone(world, mira, 'in');
  world.clock.set(inBerlin('12', '16:00'));
  const page = await open(mira, '/clock');

  await expect(page.getByRole('main')).toContainText('You did not clock out last time');
  await expect(button(page, 'Clock out')).toBeHidden();
  await button(page, 'Enter end time').click();
  const dialog = page.getByRole('dialog');
  await expect(dialog.getByLabel('End time')).toHaveValue('');
  await dialog.getByLabel('End time').fill('1630');
  await button(dialog, 'Save').click();
  await expect(dialog).toContainText('That time is still to come');
  await dialog.getByLabel('End time').fill('0030');
  await expect(dialog).toContainText('7 h 30 min worked');
  await button(dialog, 'Save').click();

  await standAt(page);
  await button(page, 'Clock in').click();
  await expect(page.getByText('Clocked in at 16:00')).toBeVisible();
  expect(await mira.call('GET /timeentries')).toMatchObject([
    { date: '2027-01-11', status: 'edited', selfReported: true, workedMin: 450 },
    { date: '2027-01-12', status: 'open' },
  ]);
});

test("the map shows the operator's tiles, and a pin that is dragged east moves only east", async ({
  open,
  world,
}) => {
  world.server.settings.MAP_TILE_URL = `${world.url}/icon-192.png?{z}/{x}/{y}`;
  const owner = await world.business();
  const page = await open(owner, '/settings/business', DESKTOP);
  await expect(page.locator('img.leaflet-tile-loaded').first()).toBeVisible();

  const pin = page.getByTitle('Business location');
  await pin.hover();
  const { x, y, width, height } = await pin.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + 70, y + height / 2, { steps: 5 });
  await page.mouse.up();
  await button(page, 'Save').click();

  const saved = async () => (await owner.call('GET /me')).business;
  await expect.poll(async () => (await saved()).lng).toBeGreaterThan(DOOR.lng + 0.0005);
  expect((await saved()).lat).toBeCloseTo(DOOR.lat, 4);
});
