import { expect, PASSWORD, standAt, test } from './support/fixtures';
import { button, fillIn, main } from './support/locators';

const SMALL_PHONE = { viewport: { width: 360, height: 640 } };

async function submit(page, values, action) {
  await fillIn(page, values);
  await button(page, action).click();
}

async function goTo(page, section) {
  await button(page, 'Open menu').click();
  await button(page.getByRole('navigation'), new RegExp(`^${section}`)).click();
}

const account = (name) => ({
  'Your name': name,
  Email: `${crypto.randomUUID()}@example.com`,
  Password: PASSWORD,
});

test('a new business gets from its access code to its first payroll on small phones alone', async ({
  world,
  open,
}) => {
  test.slow();
  const itIs = (day, time) => world.clock.set(`2027-02-${day}T${time}:00+01:00`);
  itIs('01', '08:00');
  const olga = account('Olga Owner');
  const owner = await open(null, '/', SMALL_PHONE);
  const mira = await open(null, '/', SMALL_PHONE);

  await test.step('the owner sets up the business and its team', async () => {
    await button(owner, 'Set up a business').click();
    await submit(owner, olga, 'Create account');
    await submit(
      owner,
      {
        'Access code': await world.accessCode(),
        'Business name': 'Zur Linde',
        Coordinates: '48.13743, 11.57549',
      },
      'Create business',
    );
    await button(owner, /^Invite your team/).click();
    await mira.goto(await owner.getByText(/^http\S+token=/).textContent());
    await submit(mira, account('Mira Sander'), 'Join');

    await button(owner, 'Back').click();
    await button(owner, /wants to join/).click();
    await button(owner, 'Review: Mira Sander').click();
    await submit(owner, { 'Hourly wage': '14' }, 'Activate');
    await button(owner, 'Add by name').click();
    await submit(owner, { Name: 'Tomek Pawlak', 'Hourly wage': '15', 'Kiosk PIN': '4711' }, 'Add');
  });

  await test.step('one works two days by phone', async () => {
    for (const day of ['01', '03']) {
      for (const [time, action, next] of [
        ['09:00', 'Clock in', 'Clock out'],
        ['13:30', 'Clock out', 'Clock in'],
      ]) {
        itIs(day, time);
        await mira.reload();
        await expect(button(mira, action)).toBeEnabled();
        await standAt(mira);
        await button(mira, action).click();
        await expect(button(mira, next)).toBeVisible();
      }
    }
    await goTo(mira, 'My earnings');
    await expect(main(mira)).toContainText(/Pending\s*€126\.00/);
  });

  await test.step('the other works one at the kiosk', async () => {
    itIs('06', '17:00');
    await goTo(owner, 'Settings');
    await button(owner, /^Use this device as a kiosk/).click();
    await button(owner, 'Start kiosk').click();
    for (const [time, action] of [
      ['17:00', 'In'],
      ['22:00', 'Out'],
    ]) {
      itIs('06', time);
      await button(owner, /^Tomek Pawlak/).click();
      for (const key of '4711') await button(owner, key).click();
      await button(owner, action).click();
      await expect(owner.getByRole('alert')).toContainText(time);
    }
    await button(owner, 'Exit kiosk').click();
    await owner.getByLabel(/password/i).fill(PASSWORD);
    await owner.keyboard.press('Enter');
  });

  await test.step('the owner confirms the week', async () => {
    await button(owner, 'Sign in').click();
    await submit(owner, { Email: olga.Email, Password: PASSWORD }, 'Sign in');
    await button(owner, '3 Entries to confirm').click();
    await button(owner, 'Confirm the 3 without remarks').click();
    await expect(main(owner)).toContainText(/14\sh.*€201\.00/);
    await expect(main(mira)).toContainText(/Confirmed\s*€126\.00/);
  });
});
