import { readdirSync } from 'node:fs';
import { DESKTOP, expect, test } from './support/fixtures';
import { accessFlaws, textFlaws } from './support/tour/flaws';
import * as STOPS from './support/tour/stops';
import { A_WEDNESDAY_EVENING, visitorOf } from './support/tour/visitor';

const SMALL_PHONE = { viewport: { width: 360, height: 640 } };

test('the tour has a stop for every route', () => {
  const routes = readdirSync('frontend/app', { recursive: true })
    .map((file) => `/${file}`.replaceAll('\\', '/'))
    .filter((file) => file.endsWith('.tsx') && !/\/[_+]/.test(file))
    .map((file) => file.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/');
  const visited = Object.values(STOPS).flatMap((stops) => stops.map(([route]) => route.split('?')[0]));
  expect([...new Set(visited)].sort()).toEqual(routes.sort());
});

const TOURS = {
  async 'the entrance and the kiosk'({ world, arrive, inspect }) {
    await inspect(await arrive(await world.register()), STOPS.WITHOUT_BUSINESS);
    await inspect(await arrive(await world.applicant(await world.business())), STOPS.APPLICANT);
    const visitor = await arrive(null);
    await inspect(visitor, STOPS.ENTRANCE);
    await visitor.enterDemo();
    await visitor.visit(['/settings', 'kiosk.enable', 'kiosk.start']);
    await inspect(visitor, STOPS.KIOSK);
  },
  async "an employee's pages"({ arrive, inspect }) {
    const visitor = await arrive(null);
    await visitor.enterDemo();
    await visitor.press('demo.viewAs.employee');
    await inspect(visitor, STOPS.EMPLOYEE);
  },
  async 'the stock pages'({ arrive, inspect }) {
    const visitor = await arrive(null);
    await visitor.enterDemo();
    await inspect(visitor, STOPS.STOCK);
  },
  async "a manager's pages"({ arrive, inspect }) {
    const visitor = await arrive(null);
    await visitor.enterDemo();
    await inspect(visitor, STOPS.MANAGEMENT);
  },
};

for (const [index, [pages, tour]] of Object.entries(TOURS).entries()) {
  // Axe is the slow part. It sees each page once on a phone and once on a desktop, in opposite themes.
  const [oneTheme, otherTheme] = index % 2 ? ['light', 'dark'] : ['dark', 'light'];
  const devices = {
    'in German at 360 px': { ...SMALL_PHONE, locale: 'de', colorScheme: oneTheme, runsAxe: true },
    'in Turkish at 360 px': { ...SMALL_PHONE, locale: 'tr', colorScheme: otherTheme, runsAxe: false },
    'on a desktop': { ...DESKTOP, locale: 'en', colorScheme: otherTheme, runsAxe: true },
  };

  for (const [where, { runsAxe, ...device }] of Object.entries(devices)) {
    test(`${pages} are readable and accessible ${where}, ${device.colorScheme}`, async ({ world, open }) => {
      test.slow();
      world.clock.set(A_WEDNESDAY_EVENING);
      await tour({
        world,
        arrive: async (person) => visitorOf(await open(person, '/', device), world, device.locale),
        async inspect({ page, visit }, stops) {
          for (const stop of stops) {
            await visit(stop);
            const flaws = [
              ...(await textFlaws(page, device.locale)),
              ...(runsAxe ? await accessFlaws(page) : []),
            ];
            expect.soft(flaws, stop.join(' > ')).toEqual([]);
          }
        },
      });
    });
  }
}

test('acceptance check 12: set to Turkish, the roster has all its labels and dates in Turkish', async ({
  world,
  open,
}) => {
  const owner = await world.business();
  await owner.call('POST /shifts', {
    body: { memberId: owner.id, start: '2027-06-09T09:00:00+02:00', end: '2027-06-09T17:30:00+02:00' },
  });
  const page = await open(owner, '/settings', DESKTOP);
  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: 'Türkçe' }).click();
  await expect(page.locator('html')).toHaveAttribute('lang', 'tr');

  const { visit, press } = visitorOf(page, world, 'tr');
  await visit(['/roster?date=2027-06-09']);
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Vardiyalar');
  for (const text of ['7 Haz – 13 Haz 2027', '9 Haz Çar', 'Bugün', 'Hafta', 'Toplam', '8 sa 30 dk'])
    await expect(page.getByRole('main')).toContainText(text);
  expect(await textFlaws(page, 'tr')).toEqual([]);

  await page.getByRole('radio', { name: 'Ay', exact: true }).click();
  for (const text of ['Haziran 2027', 'PztSalÇarPerCumCmtPaz', '9 Haziran Çarşamba'])
    await expect(page.getByRole('main')).toContainText(text);
  await press('roster.add');
  await expect(page.getByRole('textbox', { name: 'Tarih' })).toHaveValue('09.06.2027');
  await press('common.openCalendar');
  await expect(page.getByRole('dialog', { name: 'Tarih' })).toContainText('Haziran 2027');
  expect(await textFlaws(page, 'tr')).toEqual([]);
});
