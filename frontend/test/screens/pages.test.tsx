import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from '@jest/globals';
import { launch, ROUTE_FILES, see, TABLET } from './support/app';
import { foundCafe, openDemoAs, url } from './support/people';
import { applyTo, registerAccount } from '../../../backend/test/support/people';
import { stockOf } from '../../../backend/test/support/stock';

const people = { nobody: null };
const ids = {};

beforeAll(async () => {
  const owner = await openDemoAs('owner');
  const idOf = async (endpoint, name, query) =>
    (await owner.call(endpoint, { query })).find((row) => !name || name === (row.name ?? row.title)).id;

  const freezer = await idOf('GET /inventory/areas', 'Freezer');
  const template = await idOf('GET /checklists/templates', 'Clean the coffee machine');
  const mira = await idOf('GET /members', 'Mira Sander');
  Object.assign(ids, {
    inventory: await idOf('GET /inventory/items', 'Alcohol-free beer 0.5 l'),
    areas: freezer,
    count: freezer,
    orders: await idOf('GET /orders'),
    staff: mira,
    templates: template,
    runs: `${randomUUID()}?templateId=${template}`,
    'time-entries': await idOf('GET /timeentries', null, {
      from: '2027-06-01',
      to: '2027-06-07',
      memberId: mira,
    }),
  });

  const stock = stockOf(owner);
  await stock.countPart(await stock.add({ name: 'Saffron', quantity: 5 }), null, 3);
  await stock.finishCount();
  await stock.countPart(await stock.add({ name: 'Vanilla', quantity: 5 }), null, 9);

  Object.assign(people, {
    owner,
    employee: await openDemoAs('employee'),
    kiosk: await owner.call('POST /kiosks', { body: { deviceId: 'tablet', label: 'Counter' } }),
    founder: await registerAccount(url),
    applicant: await applyTo(url, await foundCafe('pages')),
  });
});

const PAGES = [
  ['nobody', '/welcome', ['Try demo']],
  ['nobody', '/sign-in', ['Forgot your password?']],
  ['nobody', '/register', ['Create account']],
  ['nobody', '/join', ['Join your team']],
  ['nobody', '/reset', ['New password']],
  ['nobody', '/+not-found', ['Try demo']],
  ['founder', '/create-business', ['Access code', 'Beer garden']],
  ['applicant', '/waiting', ['Pending approval']],
  ['kiosk', '/kiosk', [/Mira/]],
  ['employee', '/', ['Hello, Mira', '07:00 – 15:00', 'Hygiene (HACCP)']],
  ['employee', '/clock', ['Café Linde · 100 m', 'Not clocked in']],
  ['employee', '/earnings', ['June 2027', /^€\d+\.\d\d$/]],
  ['employee', '/corrections/new', ['What is wrong?']],
  ['employee', '/requests/new', ['Send request']],
  ['employee', '/assistant', ['When is my next shift?']],
  ['employee', '/inventory/running-out', ['Espresso beans', '3 kg']],
  ['owner', '/', ['Wednesday 9 June', 'Aylin Yıldız', 'Low stock']],
  ['owner', '/notifications', ['Below the minimum', 'Rui Almeida']],
  ['owner', '/events', ['Quiz night']],
  ['owner', '/roster', ['7 Jun – 13 Jun 2027', 'Mira Sander']],
  ['owner', '/requests', ['Carla Moretti', 'Approve']],
  ['owner', '/time-report', ['gross earnings', /^Aylin Yıldız/]],
  ['owner', '/time-entries/[id]', ['Mira Sander', '€14.60']],
  ['owner', '/inventory', ['Butter']],
  ['owner', '/inventory/new', ['Warns below this', 'bottle']],
  ['owner', '/inventory/[id]', ['Alcohol-free beer 0.5 l']],
  ['owner', '/inventory/[id]/edit', ['Alcohol-free beer 0.5 l']],
  ['owner', '/inventory/areas', ['Cold room']],
  ['owner', '/inventory/areas/[id]', ['Freezer', 'Croissants']],
  ['owner', '/inventory/count', ['Cold room']],
  ['owner', '/inventory/count/[areaId]', ['Croissants', 'As expected']],
  ['owner', '/inventory/count/review', ['Vanilla']],
  ['owner', '/inventory/count/result', ['Saffron']],
  ['owner', '/inventory/import', ['Bring in your list']],
  ['owner', '/inventory/report', ['Cold room', /^€\d/]],
  ['owner', '/shopping', ['Birthday candles']],
  ['owner', '/shopping/orders/[id]', ['Pils 0.5 l', '6 crates expected']],
  ['owner', '/suppliers', ['Greengrocer']],
  ['owner', '/checklists', ['Hygiene (HACCP)']],
  ['owner', '/checklists/runs/[id]', ['Soak the steam wand']],
  ['owner', '/checklists/templates', ['Clean the coffee machine']],
  ['owner', '/checklists/templates/[id]', ['Soak the steam wand']],
  ['owner', '/staff', ['Aylin Yıldız']],
  ['owner', '/staff/invite', [/^Works once, until/]],
  ['owner', '/staff/[id]', ['Mira Sander']],
  ['owner', '/staff/[id]/details', ['Mira Sander']],
  ['owner', '/settings', ['Business and location']],
  ['owner', '/settings/business', ['Café Linde', 'Europe/Berlin']],
  ['owner', '/sync', ['Everything is saved']],
];

const WIDE_PAGES = [
  ['/', ['Wednesday 9 June', 'Aylin Yıldız', 'Low stock']],
  ['/roster', ['7 Jun – 13 Jun 2027', 'Mira Sander']],
  ['/inventory', ['Butter']],
  ['/time-report', ['gross earnings', /^Aylin Yıldız/]],
];

const addressOf = (route) => route.replace(/([\w-]+)\/\[\w+\]/, (_, folder) => `${folder}/${ids[folder]}`);

test('no page is left out here', () => {
  const routes = ROUTE_FILES.filter((file) => !/_layout|native-intent/.test(file)).map(
    (file) => file.replace(/^\.|\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/',
  );
  expect(new Set(PAGES.map(([, route]) => route))).toEqual(new Set(routes));
});

test.each(PAGES)('%s opens %s on a phone', async (who, route, texts) => {
  await launch(people[who], addressOf(route));
  await see(...texts);
});

test.each(WIDE_PAGES)('owner opens %s on a tablet', async (route, texts) => {
  await launch(people.owner, route, TABLET);
  await see(...texts);
});
