import { readFile } from 'node:fs/promises';
import { addConfirmed, addEntry, linesOf, planShift, work } from '../backend/test/support/hours';
import { DESKTOP, expect, standAt, test } from './support/fixtures';
import { button, field, fillIn, main } from './support/locators';

/** A Wednesday, 11:00 in Berlin. */
const MORNING = '2027-01-06T10:00:00.000Z';

async function cafeAt(world, instant) {
  world.clock.set(instant);
  const owner = await world.business();
  return { owner, emil: await world.hire(owner, { name: 'Emil', hourlyWageCents: 1400 }) };
}

const dialog = (page) => page.getByRole('dialog').last();
const choice = (page, name) => page.getByRole('radio', { name });
const sum = (page, name) => page.getByRole('group', { name });

async function download(page, name) {
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, name).click()]);
  return linesOf(await readFile(await file.path(), 'utf8'));
}

test('acceptance check 5: two hours with a 15 min break at €14 are 1.75 h and €24.50 pending', async ({
  world,
  open,
}) => {
  const { owner, emil } = await cafeAt(world, MORNING);
  const page = await open(emil, '/clock');
  for (const [minutesLater, action, next] of [
    [0, 'Clock in', 'Start break'],
    [60, 'Start break', 'End break'],
    [15, 'End break', 'Start break'],
    [45, 'Clock out', 'Clock in'],
  ]) {
    world.clock.advance(minutesLater * 60_000);
    await standAt(page, { metresNorth: 40 });
    await button(page, action).click();
    await expect(button(page, next)).toBeEnabled();
  }

  await page.goto('/earnings');
  await expect(sum(page, 'Pending')).toHaveText(/€24\.50.*1\sh\s45\smin/);
  await expect(sum(page, 'Confirmed')).toContainText('€0.00');

  const [{ id }] = await owner.call('GET /timeentries');
  await owner.call('POST /timeentries/confirm', { body: { ids: [id] } });
  await expect(sum(page, 'Confirmed')).toContainText('€24.50');

  await addEntry(owner, emil, '2026-12-31 22:00-01:00');
  await button(page, 'Previous month').click();
  await expect(sum(page, 'Pending')).toContainText('€42.00');
  await expect(button(page, '22:00 – 01:00 +1')).toBeVisible();
});

test('acceptance check 11: the CSV has one row per day, with the hours and earnings of the screen', async ({
  world,
  open,
}) => {
  const { owner, emil } = await cafeAt(world, '2027-07-05T10:00:00.000Z');
  await owner.call('PATCH /members/:id', { params: emil, body: { name: 'Emil <i>' } });
  await addConfirmed(owner, emil, '2027-07-01 00:30-02:30 15');
  await addConfirmed(owner, emil, '2027-07-02 09:00-13:30');
  await addEntry(owner, emil, '2027-07-03 09:00-10:00');

  // In Lisbon, the first entry begins on 30 June.
  const page = await open(owner, '/time-report', { ...DESKTOP, timezoneId: 'Europe/Lisbon' });
  await choice(page, 'Confirmed').click();
  await expect(main(page)).toContainText(/1 Jul.*00:30–02:30.*1\sh\s45.*€24\.50/);
  await expect(main(page)).toContainText(/2 Jul.*09:00–13:30.*4\sh\s30.*€63\.00/);
  await expect(main(page)).toContainText(/6\sh\s15\smin.*€87\.50/);
  await expect(page.getByRole('figure')).toHaveAccessibleName(/1 Jul: 1\sh\s45\smin.*2 Jul: 4\sh\s30\smin/);

  await button(page, 'Export CSV').click();
  await expect(dialog(page)).toContainText('1 entry of this period is not confirmed yet');
  expect(await download(page, 'One row per employee and day')).toMatchObject([
    { Date: '2027-07-01', Times: '00:30–02:30', Hours: '1.75', 'Gross earnings (EUR)': '24.50' },
    { Date: '2027-07-02', Times: '09:00–13:30', Hours: '4.50', 'Gross earnings (EUR)': '63.00' },
  ]);
  await button(page, 'Language: English').click();
  await choice(page, 'Deutsch').click();
  expect(await download(page, 'One total per employee')).toMatchObject([
    { Stunden: '6,25', 'Bruttolohn (EUR)': '87,50' },
  ]);
  await button(page, 'Close').click();

  await button(page, 'Print').click();
  await button(dialog(page), 'Print').click();
  const sheet = page.frameLocator('iframe[title="Timesheet"]');
  await expect(sheet.locator('h1')).toHaveText('Emil <i>');
  await expect(sheet.locator('tbody tr')).toHaveText([
    /1 Jul\s*00:30–02:30.*€24\.50/s,
    /€63\.00/,
    /6\sh\s15.*€87\.50/s,
  ]);
  await expect(sheet.locator('section')).toContainText('signature of the employee');
});

test('a manager clears a month’s queue on a phone', async ({ world, open }) => {
  const { owner, emil } = await cafeAt(world, MORNING);
  for (const text of ['2026-12-30 09:00-12:00', '2027-01-01 09:00-12:00', '2027-01-02 09:00-17:00'])
    await work(world, emil, text);
  await planShift(owner, emil, '2027-01-04 10:00-14:00');
  const page = await open(owner, '/time-report');

  await expect(main(page)).toContainText('1 earlier entry is not confirmed yet');
  await button(page, 'Show').click();
  await button(page, 'Confirm the 2 without remarks').click();
  await expect(choice(page, 'To confirm 1')).toBeVisible();
  await button(page, 'Undo').click();
  await button(page, 'Confirm the 2 without remarks').click();
  await expect(choice(page, 'To confirm 1')).toBeVisible();

  await expect(main(page)).toContainText('Break too short');
  await button(page, /^Edit Emil, Sat/).click();
  await fillIn(page, { 'Break (min)': '600', Reason: 'Had lunch' });
  await button(page, 'Save').click();
  await expect(dialog(page)).toContainText('The break is longer than the time at work');
  await fillIn(page, { 'Break (min)': '30' });
  await button(page, 'Save').click();
  await expect(main(page)).not.toContainText('Break too short');
  await button(page, /^Confirm Emil, Sat/).click();
  await expect(choice(page, 'To confirm 0')).toBeVisible();

  await expect(main(page)).toContainText('Planned, never clocked');
  await button(page, /^Add an entry for Emil/).click();
  await fillIn(page, { Reason: 'The tablet was off' });
  await button(page, 'Save').click();
  await expect(main(page)).not.toContainText('Planned, never clocked');
  await button(page, 'Confirm the 1 without remarks').click();
  await expect(main(page)).toContainText('Nothing to confirm');
  await expect(main(page)).toContainText(/17\sh\s30\smin.*€245\.00/);

  await choice(page, 'Confirmed').click();
  await button(page, '10:00–14:00').click();
  await expect(main(page)).toContainText('The tablet was off');
  await button(page, 'More').click();
  await page.getByText('Void entry').click();
  await fillIn(page, { Reason: 'He was not here' });
  await button(dialog(page), 'Void entry').click();
  await button(page, 'Back').click();
  await expect(main(page)).toContainText(/13\sh\s30\smin.*€189\.00/);
  await choice(page, 'Voided').click();
  await expect(main(page)).toContainText('He was not here');

  await button(page, /^Period/).click();
  await choice(page, 'Last month').click();
  await expect(main(page)).toContainText(/3\sh.*€42\.00/);
});

test('an employee asks for corrections, one without a signal, and sees the replies', async ({
  world,
  open,
}) => {
  const { owner, emil } = await cafeAt(world, MORNING);
  await work(world, emil, '2027-01-05 09:00-12:00');
  const phone = await open(emil, '/earnings');
  await expect(sum(phone, 'Pending')).toContainText('€42.00');

  await button(phone, 'Ask for a correction').click();
  await fillIn(phone, { Reason: 'I came back' });
  for (const [option, start] of [
    [/09:00 – 12:00/, '09:00'],
    ['An entry is missing', ''],
  ]) {
    await button(phone, /^Time entry:/).click();
    await choice(phone, option).click();
    await expect(field(phone, 'Start')).toHaveValue(start);
  }
  await fillIn(phone, { Date: '05/01/2027', Start: '1130', End: '14' });
  await button(phone, 'Send to manager').click();
  await expect(main(phone)).toContainText('Waiting for a reply');

  await button(phone, '09:00 – 12:00').click();
  await expect(main(phone)).toContainText('0 m from the business');
  await button(phone, 'Ask for a correction').click();
  await fillIn(phone, { Reason: 'I took the delivery', Start: '830' });
  await phone.context().setOffline(true);
  await button(phone, 'Send to manager').click();
  await expect(main(phone)).toContainText(/Waiting for a reply.*08:30 – 12:00/);
  await phone.context().setOffline(false);

  const desk = await open(owner, '/time-report', DESKTOP);
  await expect(button(desk, 'Approve')).toHaveCount(2);
  const about = (text) => desk.getByRole('group').filter({ hasText: text });
  await button(about('I came back'), 'Approve').click();
  await button(dialog(desk), 'Approve').click();
  await expect(dialog(desk)).toContainText('These times overlap another entry');
  await button(desk, 'Cancel').click();
  await button(about('I came back'), 'Decline').click();
  await fillIn(desk, { Reply: 'That was Monday' });
  await button(dialog(desk), 'Decline').click();
  await button(about('I took the delivery'), 'Approve').click();
  await button(dialog(desk), 'Approve').click();

  await expect(main(phone)).toContainText(
    /Correction approved.*Olga Owner.*08:30 – 12:00.*Instead of 09:00 – 12:00/,
  );
  await button(phone, 'Back').click();
  await expect(sum(phone, 'Pending')).toContainText('€49.00');
  await expect(main(phone)).toContainText(/Declined.*That was Monday/);
});
