import { DESKTOP, expect, test } from './support/fixtures';
import { button, field } from './support/locators';

test.beforeEach(({ world }) => void world.clock.set('2027-01-06T10:00:00Z'));

test('acceptance check 9: 9 °C in a fridge of 0 to 7 °C blocks the run until a corrective note is added', async ({
  world,
  open,
}) => {
  const owner = await world.business();
  const phone = await open(await world.hire(owner), '/checklists');
  const office = await open(owner, '/checklists', DESKTOP);

  await button(office, 'New checklist').click();
  await field(office, 'Name').fill('Cooling');
  await office.getByRole('radio', { name: 'Hygiene (HACCP)' }).click();
  await button(office, 'Temperature').click();
  await field(office, '1. What to measure').fill('Fridge');
  await field(office, 'Min. °C').fill('0');
  await field(office, 'Max. °C').fill('-7');
  await button(office, 'Save').click();
  await expect(office.getByText('This is below the minimum.')).toBeVisible();
  await field(office, 'Max. °C').fill('7');
  await button(office, 'Save').click();

  await button(phone, /Cooling.*Due/).click();
  await button(phone, /Fridge/).click();
  await field(phone, 'Temperature in °C').fill('9');
  await button(phone, 'Save').click();
  await expect(phone.getByText('Add a corrective note to complete.')).toBeVisible();
  await expect(button(phone, 'Complete')).toBeDisabled();
  await expect(button(office, /Cooling.*Not compliant/)).toBeVisible();

  await button(phone, /Fridge/).click();
  await field(phone, 'Corrective note').fill('Closed the door');
  await button(phone, 'Save').click();
  await button(phone, 'Complete').click();

  await button(office, /Cooling.*Emil Employee.*Corrected/).click();
  await expect(office.getByText('Closed the door')).toBeVisible();
  await button(office, 'Run again').click();
  await expect(button(office, /Fridge.*Enter/)).toBeVisible();
});

test("a shift's task is done without a signal, and can be looked up days later", async ({ world, open }) => {
  const owner = await world.business();
  const emil = await world.hire(owner);
  const items = [
    { label: 'Freezer', type: 'temperature', maxC: -18 },
    { label: 'Beer cooler', type: 'temperature', minC: 4, maxC: 8 },
    { label: 'Sweep', type: 'check' },
    { label: 'Sort empties', type: 'check' },
  ];
  const template = await owner.call('POST /checklists/templates', {
    body: { kind: 'custom', title: 'Cellar', items },
  });
  const shift = await owner.call('POST /shifts', {
    body: {
      memberId: emil.id,
      start: '2027-01-06T09:00:00Z',
      end: '2027-01-06T15:00:00Z',
      templateIds: [template.id],
    },
  });
  const phone = await open(emil, '/checklists');
  await button(phone, /Cellar.*Due/).click();
  await button(phone, /Freezer/).click();
  await phone.waitForLoadState('networkidle');
  await phone.context().setOffline(true);

  await button(phone, 'Plus or minus').click();
  await phone.keyboard.type('18');
  await phone.keyboard.press('Enter');
  await button(phone, /Beer cooler/).click();
  await field(phone, 'Temperature in °C').fill('7,5');
  await button(phone, 'Save').click();
  await phone.getByRole('checkbox', { name: /Sweep/ }).click();
  await expect(phone.getByRole('checkbox', { name: /Sweep/ })).toBeChecked();
  await button(phone, 'Complete').click();
  await button(phone, 'Complete anyway').click();
  await expect(button(phone, /Cellar.*Done, 3 of 4/)).toBeVisible();

  await phone.context().setOffline(false);
  await expect
    .poll(() => owner.call('GET /checklists/runs'))
    .toMatchObject([
      {
        shiftId: shift.id,
        completedAt: expect.any(String),
        results: [{ valueC: -18 }, { valueC: 7.5 }, { done: true }],
      },
    ]);

  world.clock.set('2027-01-08T10:00:00Z');
  const office = await open(owner, '/checklists', DESKTOP);
  await button(office, 'Previous day').click();
  await expect(office.getByText('Nothing recorded on this day')).toBeVisible();
  await button(office, 'Previous day').click();
  await button(office, /Cellar.*Emil Employee/).click();
  await expect(office.getByText('7.5 °C')).toBeVisible();
  await expect(office.getByText('Not done')).toBeVisible();
});

test('a checklist is reordered and saved, and its deletion can be undone', async ({ world, open }) => {
  const owner = await world.business();
  const items = [
    { label: 'Lights', type: 'check' },
    { label: 'Radio', type: 'check' },
    { label: 'Freezer', type: 'temperature', maxC: -18 },
  ];
  const before = await owner.call('POST /checklists/templates', {
    body: { kind: 'opening', title: 'Morning', items },
  });
  const page = await open(owner, '/checklists/templates');

  await button(page, /Morning/).click();
  await button(page, /Move up: 3/).click();
  await button(page, /Remove: 1/).click();
  await button(page, 'Task').click();
  await field(page, '3. What to do').fill('Till');
  await button(page, 'Save').click();
  await expect
    .poll(() => owner.call('GET /checklists/templates'))
    .toMatchObject([{ items: [before.items[2], before.items[1], { label: 'Till' }] }]);

  await button(page, /Morning/).click();
  await button(page, 'Delete').click();
  await expect.poll(() => owner.call('GET /checklists/templates')).toEqual([]);
  await button(page, 'Undo').click();
  await expect(button(page, /Morning/)).toBeVisible();
});
