import iconv from 'iconv-lite';
import { shoppingOf } from '../backend/test/support/shopping';
import { expect, test } from './support/fixtures';
import { button, field } from './support/locators';

const OLD_SPREADSHEET = [
  'Inventur Mai;;;;;;;;;',
  ';;;;;;;;;',
  'Artikel;Bestand;Einheit;Mindestbestand;Soll;VPE;Gebinde;Preis;Lieferant;Lagerort',
  'Pils;100;Flaschen;60;160;20;Kasten;18,00 €;Brauerei;Keller',
  'Weißbier;60;Flaschen;40;80;20;Kasten;20,00 €;Brauerei;Keller',
  'Cola;48;Flaschen;24;72;24;Kasten;12,00 €;Brauerei;Keller',
  'Zitronen;1,5;kg;2;5;;;3,00 €;Markt;Küche',
].join('\r\n');

test("a manager's week: import, count offline, order, take a short delivery and never run out", async ({
  world,
  open,
}) => {
  world.clock.set('2027-06-06T18:00:00Z');
  const owner = shoppingOf(await world.business());
  const page = await open(owner, '/inventory', { permissions: ['clipboard-read', 'clipboard-write'] });
  const main = page.getByRole('main');
  const stock = async () =>
    Object.fromEntries((await owner.items()).map(({ name, quantity }) => [name, quantity]));

  async function press(...names) {
    for (const name of names) await button(page, name).click();
  }

  async function openOn(instant, path) {
    world.clock.set(instant);
    await page.goto(path);
  }

  await test.step('on Sunday, the old spreadsheet comes in as German Excel saved it', async () => {
    await press('Import a spreadsheet');
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press('Choose a file')]);
    await chooser.setFiles({
      name: 'Inventur.csv',
      mimeType: 'text/csv',
      buffer: iconv.encode(OLD_SPREADSHEET, 'windows-1252'),
    });
    await expect(main).toContainText('Columns: 10 of 10 imported');
    await press('Import 4 items', 'Go to the inventory');
    await expect(button(page, 'Zitronen: 1.5 kg')).toBeVisible();
  });

  await test.step('that night, the cellar is counted without a signal', async () => {
    await openOn('2027-06-06T20:00:00Z', '/inventory');
    await expect(button(page, 'Weißbier: 60 bottles')).toBeVisible();
    await page.waitForLoadState('networkidle');
    // Only the server is out of reach, since a phone has the app itself installed.
    await page.route('**/api/**', (route) => route.abort());
    await press('Stocktake', /^Keller/, '4', '7', 'Next', '3', '0', 'Next', 'As expected');
    await press('Review and finish', 'Book 3 counts', 'Done');
    await expect(button(page, 'Pils: 47 bottles')).toBeVisible();
    expect(await stock()).toMatchObject({ Pils: 100 });

    await page.unrouteAll();
    await openOn('2027-06-06T20:30:00Z', '/inventory');
    await expect.poll(stock).toEqual({ Pils: 47, Weißbier: 30, Cola: 48, Zitronen: 1.5 });
  });

  await test.step("on Monday, the beer is ordered in the brewery's language and the lemons are bought", async () => {
    await openOn('2027-06-07T07:00:00Z', '/shopping');
    await press('More', 'Suppliers', /Brauerei/);
    await field(page, 'Your customer number').fill('4711');
    for (const name of ['Tue', 'Fri']) await page.getByRole('checkbox', { name }).click();
    await press(/^Language of orders/);
    await page.getByRole('radio', { name: 'Deutsch' }).click();
    await press('Save', 'Back', 'Add 3 low items', 'Order: Brauerei', 'Copy', 'Yes, sent');
    expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
      'wir möchten für Dienstag, 8. Juni bestellen:\n\n- Pils: 6 Kästen (120 Flaschen)\n- Weißbier: 3 Kästen (60 Flaschen)\n\nKundennummer: 4711',
    );
    await expect(main).toContainText('2 lines · due tomorrow');

    await page.getByRole('checkbox', { name: /Zitronen/ }).click();
    await press('Finish shopping (1 ticked)');
    await expect.poll(stock).toMatchObject({ Zitronen: 5, Pils: 47 });
  });

  await test.step('on Tuesday, two crates are missing and still coming', async () => {
    await openOn('2027-06-08T08:00:00Z', '/shopping');
    await press('Receive: Brauerei', 'One less: Pils', 'One less: Pils');
    await press('Back', 'Keep editing');
    await expect(main).toContainText('2 crates short');
    await page.getByRole('radio', { name: 'Still coming' }).click();
    await press('Book delivery');
    await expect(main).toContainText('1 line · due Fri 11 Jun');
    await expect.poll(stock).toMatchObject({ Pils: 127, Weißbier: 90 });
  });

  await test.step('on Friday, the rest arrives', async () => {
    await openOn('2027-06-11T08:00:00Z', '/shopping');
    await press('Receive: Brauerei', 'All arrived');
    await expect(main).toContainText('Nothing to buy');
    await expect.poll(stock).toMatchObject({ Pils: 167 });
  });

  await test.step('after a busy Saturday nothing is low, and the report adds up', async () => {
    await openOn('2027-06-12T21:00:00Z', '/inventory/report');
    await owner.book(
      (await owner.items()).find(({ name }) => name === 'Pils'),
      'use',
      100,
    );
    expect((await owner.items()).filter(({ low }) => low)).toEqual([]);
    for (const figure of ['Stock value€189.30', 'Keller€174.30', 'Küche€15.00'])
      await expect(main).toContainText(figure);
  });
});
