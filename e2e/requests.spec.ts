import { readFile } from 'node:fs/promises';
import { DESKTOP, expect, test } from './support/fixtures';
import { button, field } from './support/locators';

const NOTE = {
  name: 'note.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from('%PDF-1.4 unfit for work'),
};

const card = (page, type) => page.getByRole('group', { name: `${type}, Mira` });

async function pickFile(page, file) {
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'File').click();
  await (await choosing).setFiles(file);
}

async function startRequest(page, type) {
  await button(page, 'New request').click();
  await page.getByRole('radiogroup').getByRole('radio', { name: type }).click();
}

test('acceptance check 8: the employee sees that their leave was declined, and the reply', async ({
  world,
  open,
}) => {
  const owner = await world.business();
  const phone = await open(await world.hire(owner, { name: 'Mira' }), '/requests');
  const laptop = await open(owner, '/requests', DESKTOP);

  await startRequest(phone, 'Leave');
  await field(phone, 'First day').fill('7.6.2099');
  await field(phone, 'Last day').fill('1.6.2099');
  await field(phone, 'Comment (optional)').fill('A wedding');
  await button(phone, 'Send request').click();
  await expect(phone.getByText('The last day is before the first.')).toBeVisible();
  await field(phone, 'Last day').fill('9.6.2099');
  await button(phone, 'Send request').click();
  await expect(card(phone, 'Leave')).toContainText(/Pending.*3 days.*A wedding/);

  await button(card(laptop, 'Leave'), 'Decline').click();
  await field(laptop, 'Reply (optional)').fill('We are fully booked that week.');
  await button(laptop.getByRole('dialog'), 'Decline').click();
  await expect(card(phone, 'Leave')).toContainText(/Declined.*We are fully booked that week\./);
  await expect(button(phone, 'Withdraw')).toBeHidden();

  await test.step('the manager can change their mind', async () => {
    await button(laptop, 'Change answer').click();
    await laptop.getByRole('radio', { name: 'Approve' }).click();
    await field(laptop, 'Reply (optional)').fill('Rui will cover.');
    await button(laptop, 'Save').click();
    await expect(card(phone, 'Leave')).toContainText(/Approved.*Rui will cover\./);
    await button(laptop, 'Show in the roster').click();
    await expect(button(laptop, /^Unavailable.*Mira on Sun 7 Jun/)).toBeVisible();
  });
});

test('a sick note reaches the manager, while a colleague sees only "Unavailable"', async ({
  world,
  open,
}) => {
  const owner = await world.business();
  const phone = await open(await world.hire(owner, { name: 'Mira' }), '/requests/new?type=sick');
  await pickFile(phone, { name: 'note.txt', mimeType: 'text/plain', buffer: Buffer.from('unfit') });
  await expect(phone.getByText('Choose a photo or a PDF.')).toBeVisible();
  await pickFile(phone, NOTE);
  await button(phone, 'Send request').click();
  await expect(button(phone, 'Open sick note')).toBeVisible();

  const laptop = await open(owner, '/requests', DESKTOP);
  const downloading = laptop.waitForEvent('download');
  await button(laptop, 'Open sick note').click();
  expect(await readFile(await (await downloading).path())).toEqual(NOTE.buffer);

  const colleague = await open(await world.hire(owner), '/roster', DESKTOP);
  await button(laptop, 'Approve').click();
  await button(laptop.getByRole('dialog'), 'Approve').click();
  await expect(colleague.getByRole('group', { name: 'Mira' })).toContainText('Unavailable');
  await expect(colleague.locator('body')).not.toContainText(/sick/i);
});

test('a sickness is reported without a signal, gets its note later, and can be withdrawn', async ({
  world,
  open,
}) => {
  const owner = await world.business();
  const page = await open(await world.hire(owner, { name: 'Mira' }), '/requests');
  const stored = () => owner.call('GET /requests');
  await expect(page.getByText('No requests yet')).toBeVisible();
  await startRequest(page, 'Sickness');

  await page.context().setOffline(true);
  await expect(page.getByText('The sick note needs a connection.')).toBeVisible();
  await page.getByRole('switch', { name: 'Half day' }).click();
  await button(page, 'Send request').click();
  await expect(card(page, 'Sickness')).toContainText(/Pending.*Half day/);
  await page.context().setOffline(false);
  await expect.poll(stored).toMatchObject([{ type: 'sick', halfDay: true }]);

  await button(page, 'Add sick note').click();
  await pickFile(page, NOTE);
  await expect(button(page, 'Open sick note')).toBeVisible();

  await button(page, 'Withdraw').click();
  await button(page.getByRole('dialog'), 'Withdraw').click();
  await expect.poll(stored).toMatchObject([{ status: 'withdrawn', attachmentPath: null }]);
});

test('a manager enters a sickness that was phoned in', async ({ world, open }) => {
  const owner = await world.business();
  await owner.call('POST /members', { body: { name: 'Mira' } });
  const page = await open(owner, '/requests');
  await startRequest(page, 'Sickness');
  await button(page, /^Employee/).click();
  await page.getByRole('radio', { name: 'Mira' }).click();
  await button(page, 'Enter as approved').click();

  await expect(card(page, 'Sickness')).toContainText('Approved');
  await expect.poll(() => owner.call('GET /absences')).toHaveLength(1);
});
