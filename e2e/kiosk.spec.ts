import { punchByPhone } from '../backend/test/support/punches';
import { DESKTOP, expect, PASSWORD, test } from './support/fixtures';
import { button } from './support/locators';

const inBerlin = (day, time) => `2027-01-${day}T${time}+01:00`;
const tile = (page, name) => page.getByRole('button', { name });

async function startKiosk(page) {
  await page.getByRole('button', { name: 'Use this device as a kiosk' }).click();
  await button(page, 'Start kiosk').click();
  await expect(page.getByText('Tap your name')).toBeVisible();
}

async function punch(page, pin, action) {
  for (const digit of pin) await button(page, digit).click();
  await button(page, action).click();
}

let owner, tomek;
test.beforeEach(async ({ world }) => {
  world.clock.set(inBerlin('11', '17:00:00'));
  owner = await world.business();
  tomek = await owner.call('POST /members', { body: { name: 'Tomek Pawlak', pin: '4711' } });
});

test('acceptance check 7: five wrong PINs lock that member for five minutes', async ({ open, world }) => {
  const mira = await world.hire(owner, { name: 'Mira Sander' });
  const phone = await open(mira, '/settings');
  await phone.getByRole('button', { name: 'My kiosk PIN' }).click();
  await phone.getByLabel('New PIN').fill('70');
  await button(phone, 'Save').click();
  await expect(phone.getByRole('dialog')).toContainText('Enter 4 digits');
  await phone.getByLabel('New PIN').fill('0070');
  await button(phone, 'Save').click();
  await expect(phone.getByText('PIN saved')).toBeVisible();

  const page = await open(owner, '/settings', DESKTOP);
  await startKiosk(page);
  await tile(page, 'Mira Sander').click();
  for (const triesLeft of [4, 3, 2, 1]) {
    await punch(page, '9999', 'In');
    await expect(page.getByRole('alert')).toContainText(`Wrong PIN. Tries left: ${triesLeft}`);
  }
  await punch(page, '9999', 'In');
  await expect(page.getByRole('alert')).toContainText('Locked for 5 min');

  await tile(page, 'Tomek Pawlak').click();
  await punch(page, '4711', 'In');
  await expect(page.getByRole('alert')).toContainText('Clocked in at 17:00');

  world.clock.set(inBerlin('11', '17:04:30'));
  await page.reload();
  await tile(page, /Mira Sander.*Locked/).click();
  await expect(page.getByRole('alert')).toContainText('Locked for 1 min');
  await expect(button(page, '0')).toBeDisabled();

  world.clock.set(inBerlin('11', '17:05:00'));
  await punch(page, '0070', 'In');
  await expect(page.getByRole('alert')).toContainText('Clocked in at 17:05');
});

test('a shift is punched at the kiosk, and a forgotten one is settled there', async ({ open, world }) => {
  const mira = await world.hire(owner, { name: 'Mira Sander' });
  await mira.call('PUT /me/pin', { body: { pin: '0070' } });
  await punchByPhone(world, mira, 'in');
  world.clock.set(inBerlin('12', '16:00:00'));
  const page = await open(owner, '/settings', DESKTOP);
  await startKiosk(page);

  await tile(page, 'Tomek Pawlak').click();
  await page.keyboard.type('4711');
  await button(page, 'In').dblclick({ delay: 150 });
  await expect(tile(page, /Tomek Pawlak.*Clocked in/)).toBeVisible();
  await expect(page.getByText('Clock in and out with your name'), 'the receipt goes by itself').toBeVisible();

  await tile(page, /Mira Sander.*End missing/).click();
  await punch(page, '0070', 'In');
  await page.getByLabel('End time').fill('2300');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Clocked in at 16:00');
  expect(await mira.call('GET /timeentries')).toMatchObject([
    { selfReported: true, workedMin: 360 },
    { status: 'open', source: 'kiosk' },
  ]);

  await tile(page, 'Tomek Pawlak').click();
  await punch(page, '4711', 'Start break');
  await expect(page.getByRole('alert')).toContainText('Break started at 16:00');
  world.clock.set(inBerlin('12', '20:00:00'));
  await tile(page, /Tomek Pawlak.*On break/).click();
  await punch(page, '4711', 'Out');
  await button(page, '30 min').click();
  await button(page, 'Clock out').click();
  await expect(page.getByRole('alert')).toContainText(/Clocked out at 20:00.*3\sh\s30\smin worked/);
  expect(await owner.call('GET /timeentries', { query: { memberId: tomek.id } })).toMatchObject([
    { workedMin: 210 },
  ]);
});

test('a kiosk outlasts links, the back button and a restart, and ends by password or from afar', async ({
  open,
}) => {
  const page = await open(owner, '/settings');
  await startKiosk(page);
  for (const leave of [
    () => page.goto('/time-report'),
    () => page.goto('/sign-in'),
    () => page.goBack(),
    () => page.reload(),
  ]) {
    await leave();
    await expect(page.getByText('Tap your name')).toBeVisible();
  }
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/refreshToken|example\.com/);

  await button(page, 'Exit kiosk').click();
  await page.getByLabel('Password').fill('a guess');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog')).toContainText('That password is wrong');
  await page.getByLabel('Password').fill(PASSWORD);
  await page.keyboard.press('Enter');
  await expect(page).toHaveURL('/welcome');

  const [tablet, office] = [await open(owner, '/settings'), await open(owner, '/settings')];
  await startKiosk(tablet);
  await button(office, 'Remove kiosk “Staff entrance”').click();
  await button(office, 'Remove').click();
  await expect(tablet.getByText('This device is no longer a kiosk')).toBeVisible();
});

test('a demo visitor stands at the door or away, and tries the kiosk with what it shows', async ({
  open,
}) => {
  const page = await open(null, '/');
  await button(page, 'Try demo').click();
  await expect(button(page, 'Open menu')).toBeVisible();
  await page.goto('/clock');
  const clockButton = page.getByRole('button', { name: /^Clock (in|out)$/ });

  await page.getByRole('radio', { name: '500 m away' }).click();
  await clockButton.click();
  await expect(page.getByRole('alert')).toContainText('You are 500 m from Café Linde');
  await page.getByRole('radio', { name: 'At the door' }).click();
  await clockButton.click();
  await expect(page.getByText(/^Clocked (in|out) at 17:00/)).toBeVisible();

  await page.goto('/settings');
  await startKiosk(page);
  const [, pin, password] = (await page.getByText('everyone’s PIN').textContent()).match(/(\d{4}).*“(.+)”/);
  await page
    .getByRole('button', { name: /^\S+ (Pawlak|Moretti|Almeida|Radu|Keller|Sander)$/ })
    .first()
    .click();
  await punch(page, pin, 'In');
  await expect(page.getByRole('main').getByRole('alert')).toContainText('Clocked in at 17:00');

  await button(page, 'Exit kiosk').click();
  await page.getByLabel('Password').fill(password);
  await page.keyboard.press('Enter');
  await expect(button(page, 'Open menu')).toBeVisible();
});
