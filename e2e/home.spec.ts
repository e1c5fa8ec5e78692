import { punchByPhone } from '../backend/test/support/punches';
import { stockOf } from '../backend/test/support/stock';
import { startWeatherServer } from '../backend/test/support/weather';
import { wipeExpiredDemos } from '../backend/src/services/demo/wipe';
import { DESKTOP, DOOR, expect, PASSWORD, standAt, test } from './support/fixtures';
import { button, field, main } from './support/locators';

/** A Wednesday, 18:00 in Berlin. */
const EVENING = '2027-01-06T17:00:00.000Z';

const title = (page) => page.getByRole('heading', { level: 1 });
const plan = (owner, { id }, start, end) =>
  owner.call('POST /shifts', {
    body: {
      memberId: id,
      start: `2027-01-${start}:00+01:00`,
      end: `2027-01-${end}:00+01:00`,
      roleLabel: 'Bar',
    },
  });

test('acceptance check 1: a new business has an empty dashboard with its weather', async ({
  world,
  open,
}) => {
  const meteo = await startWeatherServer();
  world.server.settings = { ...world.server.settings, WEATHER_URL: meteo.url };
  const page = await open(null);

  await button(page, 'Set up a business').click();
  await field(page, 'Your name').fill('Olga Owner');
  await field(page, 'Email').fill(`${crypto.randomUUID()}@example.com`);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Create account').click();
  await field(page, 'Access code').fill(await world.accessCode());
  await field(page, 'Business name').fill('Café Linde');
  await standAt(page, { metresNorth: 111_195 });
  await button(page, 'Use my location').click();
  await expect(page.locator('input[value^="49.13"]')).toBeVisible();
  await button(page, 'Create business').click();

  await expect(title(page)).toHaveText('Dashboard');
  for (const label of ['Low stock', 'Open requests', 'Checklists due', 'Entries to confirm'])
    await expect(button(page, `0 ${label}`)).toBeVisible();
  await expect(main(page)).toContainText('Nobody is on shift right now.');
  await expect(main(page)).toContainText('No events planned');
  await expect(button(page, /^4°/)).toBeVisible();
  expect(Number(meteo.requests[0].query.latitude)).toBeCloseTo(DOOR.lat + 1, 1);

  await button(page, /^Invite your team/).click();
  await expect(page).toHaveURL('/staff/invite');
  await meteo.stop();
});

test('the dashboard follows the team live, and each count opens its list', async ({ world, open }) => {
  world.clock.set(EVENING);
  const owner = await world.business();
  const mira = await world.hire(owner, { name: 'Mira Sander' });
  const rui = await world.hire(owner, { name: 'Rui Almeida' });
  await plan(owner, mira, '06T16:00', '06T23:00');
  await plan(owner, rui, '06T20:00', '07T02:00');
  const page = await open(owner, '/', DESKTOP);
  await expect(main(page)).toContainText(/Good evening, Olga.*Mira SanderBar · 16:00 – 23:00Not clocked in/);
  await expect(main(page)).toContainText(/Later today.*Rui Almeida/);

  await punchByPhone(world, mira, 'in');
  await expect(main(page)).toContainText('23:00In since 18:00');
  const sickness = await rui.call('POST /requests', {
    body: { type: 'sick', from: '2027-01-06', to: '2027-01-06' },
  });
  await expect(button(page, '1 Open requests')).toBeVisible();
  await owner.call('PATCH /requests/:id', { params: sickness, body: { status: 'approved' } });
  await expect(main(page)).toContainText('02:00 +1Unavailable');

  await stockOf(owner).add({ quantity: 1, minQuantity: 3, unit: 'kg' });
  await button(page, 'Add all to shopping list').click();
  await expect(button(page, 'Butter 1 of 3 kg On the list')).toBeVisible();

  const lists = {
    '1 Low stock': 'Inventory',
    '0 Open requests': 'Requests',
    '0 Checklists due': 'Checklists',
    '0 Entries to confirm': 'Time report',
  };
  for (const [count, list] of Object.entries(lists)) {
    await button(page, count).click();
    await expect(title(page)).toHaveText(list);
    await page.goBack();
  }
});

test("Home shows shifts and colleagues, and the manager's events as they change", async ({ world, open }) => {
  world.clock.set(EVENING);
  const owner = await world.business();
  const mira = await world.hire(owner, { name: 'Mira Sander' });
  await plan(owner, mira, '06T16:00', '06T23:00');
  await plan(owner, mira, '08T17:00', '09T01:00');
  await plan(owner, owner, '06T12:00', '06T20:00');
  const [home, page] = await Promise.all([open(mira), open(owner, '/events')]);
  await expect(main(home)).toContainText(
    /TODAY · BAR16:00 – 23:00.*Working with you.*Olga.*8Fri17:00 – 01:00 \+1/,
  );

  await button(page, 'Add event').click();
  await field(page, 'Date').fill('13/01/2027');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveCount(1);
  await field(page, 'Title').fill('Quiz night');
  await page.context().setOffline(true);
  await button(page, 'Save').click();
  await expect(button(page, '13 Wed Quiz night')).toBeVisible();
  await page.context().setOffline(false);
  await expect(button(home, '13 Wed Quiz night')).toBeVisible();

  await button(page, '13 Wed Quiz night').click();
  await field(page, 'Date').fill('14/01/2027');
  await button(page, 'Save').click();
  await expect(main(home)).not.toContainText('Quiz night');

  await button(page, '14 Thu Quiz night').click();
  await button(page, 'Delete').click();
  await expect(main(page)).toContainText('No events planned');
  await button(page, 'Undo').click();
  await expect(button(page, '14 Thu Quiz night')).toBeVisible();
});

/** A headless browser has no tray, so `window.tray` stands in for it. */
function installTray() {
  window.tray = [];
  let permission = 'default';
  Object.defineProperty(Notification, 'permission', { get: () => permission });
  Notification.requestPermission = async () => (permission = 'granted');
  const registration = {
    showNotification: (title, { body, data }) => window.tray.push({ title, body, data }),
  };
  Object.defineProperty(navigator.serviceWorker, 'ready', { value: Promise.resolve(registration) });
}

test('notifications reach the list and the tray, and a tap opens what they are about', async ({
  world,
  open,
}) => {
  const owner = stockOf(await world.business());
  const butter = await owner.add({ quantity: 5, minQuantity: 4 });
  const page = await open(owner, '/notifications');
  await page.addInitScript(installTray);
  await page.reload();
  await expect(main(page)).toContainText('Nothing new');
  await button(page, 'Turn on').click();
  await expect(button(page, 'Turn on')).toBeHidden();

  await owner.book(butter, 'use', 2);
  await expect(button(page, /^Below the minimum Butter/)).toBeVisible();
  await world.applicant(owner, { name: 'Mira Sander' });
  await expect
    .poll(async () => new Set(await page.evaluate(() => window.tray)))
    .toEqual(
      new Set([
        { title: 'Below the minimum', body: 'Butter', data: `/inventory/${butter.id}` },
        { title: 'Someone wants to join', body: 'Mira Sander', data: '/staff' },
      ]),
    );

  await page.evaluate(() =>
    navigator.serviceWorker.dispatchEvent(new MessageEvent('message', { data: { open: '/staff' } })),
  );
  await expect(title(page)).toHaveText('Staff');
  await button(page, /^Account/).click();
  await button(page, 'Notifications (1)').click();
  await button(page, /^Below the minimum Butter/).click();
  await expect(page).toHaveURL(`/inventory/${butter.id}`);
  await expect
    .poll(async () => (await owner.call('GET /notifications')).filter(({ readAt }) => !readAt))
    .toEqual([]);
});

test('a demo visitor switches views, and is offered a new copy after the wipe', async ({ world, open }) => {
  world.clock.set(EVENING);
  const page = await open(null);
  await button(page, 'Try demo').click();
  await button(page, /Entries to confirm/).click();
  await expect(title(page)).toHaveText('Time report');

  await button(page, 'Employee view').click();
  await expect(main(page)).toContainText('Good evening, Mira');
  await button(page, 'Clock in').click();
  await expect(button(page, 'Clock out')).toBeVisible();
  await button(page, 'Manager view').click();
  await expect(main(page)).toContainText('Mira SanderIn since 18:00');
  await button(page, 'Clock in').click();
  await expect(main(page)).toContainText('Lena WeberIn since 18:00');

  world.clock.set('2027-01-07T04:00:00.000Z');
  await wipeExpiredDemos(world.server);
  await expect(page.getByText('Your demo was reset. You can open a new one.')).toBeVisible();
  await button(page, 'Try demo').click();
  await expect(main(page)).toContainText('Good morning, Lena');
});
