import { DAY_MS } from '@shift/domain/calendar';
import { strToU8, unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { beforeEach, describe, expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { shoppingOf } from './support/shopping';
import { startWorld } from './support/world';

const world = await startWorld();

let owner;
beforeEach(async () => void (owner = shoppingOf(await world.business())));

const ROWS = [
  ['Artikel', 'Menge', 'Einheit', 'Mindestbestand', 'Preis', 'Lieferant', 'Lagerort'],
  ['Mehl', 13.75, 'kg', 5, 0.89, 'Großmarkt', 'Küche'],
  ['Weißbier', 1200, 'Flaschen', 1500, 1.1, 'Brauerei', 'Keller'],
  ['Crème fraîche', 4, 'Becher', 2, 1.29, 'großmarkt', 'Küche'],
];
const german = (delimiter) =>
  ROWS.map((row) => row.map((cell) => cell.toLocaleString('de')).join(delimiter)).join('\r\n');
const workbook = (...sheets) =>
  writeExcelFile(sheets.map((data, index) => ({ data, sheet: `Sheet ${index + 1}` }))).toBuffer();

async function workbookWithSheetXml(xml) {
  return zipSync(
    { ...unzipSync(await workbook(ROWS)), 'xl/worksheets/sheet1.xml': strToU8(xml) },
    { level: 1 },
  );
}

describe('importing', () => {
  test.each([
    ['plain CSV', () => ROWS.join('\n')],
    ["German Excel's CSV", () => iconv.encode(german(';'), 'windows-1252')],
    ['CSV with a byte-order mark', () => `\ufeff${german(';')}`],
    ["Excel's Unicode text", () => iconv.encode(german('\t'), 'utf16')],
    [
      'CSV with a title, blank rows and a total',
      () => `Inventur, Januar\n\n${german(';').replace('\r\n', '\n;;;\n')}\nSumme;1.217,75\n`,
    ],
    ['CSV with a separator line', () => `sep=;\n${german(';')}`],
    ['XLSX', () => workbook(ROWS)],
    ['XLSX behind a cover sheet', () => workbook([['Café Linde']], [['Inventur'], [], ...ROWS])],
  ])('%s gives the same items', async (_, file) => {
    expect((await owner.tryImport(await file())).body).toMatchObject({ created: 3, doubtful: 0 });
    expect(await owner.items()).toMatchObject([
      { name: 'Crème fraîche', quantity: 4, unit: 'Becher', packPriceCents: 129, low: false },
      { name: 'Mehl', quantity: 13.75, unit: 'kg', minQuantity: 5, packPriceCents: 89 },
      { name: 'Weißbier', quantity: 1200, unit: 'bottle', packPriceCents: 110, low: true },
    ]);
    expect((await owner.call('GET /suppliers')).map(({ name }) => name)).toEqual(['Brauerei', 'Großmarkt']);
    expect((await owner.call('GET /inventory/areas')).map(({ name }) => name)).toEqual(['Küche', 'Keller']);
  });

  test.each(['Flour', 'Café', 'Cola 0,33 l'])('takes a list of nothing but the name %s', async (name) => {
    await owner.tryImport(`Name\n${name}\n`);
    expect(await owner.items()).toMatchObject([{ name, quantity: 0 }]);
  });

  test('takes pasted rows', async () => {
    expect(await owner.call('POST /inventory/import/text', { body: { text: german('\t') } })).toMatchObject({
      created: 3,
    });
  });

  test('drops the characters that cannot be stored, and keeps an emoji', async () => {
    await owner.call('POST /inventory/import/text', { body: { text: 'Name\nLemons\u0000\ud83c 🍋' } });
    expect(await owner.items()).toMatchObject([{ name: 'Lemons 🍋' }]);
  });

  test('a dry run changes nothing', async () => {
    expect((await owner.tryImport(german(';'), { dryRun: true })).body.created).toBe(3);
    expect([await owner.items(), await owner.call('GET /suppliers')]).toEqual([[], []]);
  });

  test('the same file makes no duplicates, even when it is sent twice at once', async () => {
    await Promise.all([owner.tryImport(german(';')), owner.tryImport(german(';'))]);
    expect((await owner.tryImport(german(';'))).body).toMatchObject({ created: 0, changed: 0, unchanged: 3 });
    expect(await owner.items()).toHaveLength(3);
    expect(await owner.told('low_stock')).toHaveLength(1);
  });

  test('leaves alone what the file lacks, and books a new quantity as a count', async () => {
    const butter = await owner.add({ unit: 'kg', quantity: 3, minQuantity: 2, packPriceCents: 799 });
    await owner.tryImport('name,quantity,minimum\nBUTTER,5,');
    expect(await owner.items()).toMatchObject([
      { name: 'Butter', unit: 'kg', quantity: 5, minQuantity: 2, packPriceCents: 799 },
    ]);
    expect(await owner.historyOf(butter)).toMatchObject([{ kind: 'count', amount: 5, expected: 3 }]);
  });

  test('asks about 1.375, and takes the answer', async () => {
    const file = 'Name;Menge\nMehl;1.375\nSalz;2';
    const problem = { code: 'import_ambiguous_number', row: 2, value: '1.375' };
    expect((await owner.tryImport(file, { dryRun: true })).body.problems).toMatchObject([problem]);
    expect((await owner.tryImport(file)).error).toMatchObject(problem);
    await owner.tryImport(file, { decimalMark: ',' });
    expect((await owner.items())[0].quantity).toBe(1375);
  });

  test('imports nothing if one row is bad, names row and cause, and lets the row be skipped', async () => {
    const file = 'Name,Quantity,Supplier\nFlour,2,Mill\n\nSalt,plenty,Mill';
    const { status, error } = await owner.tryImport(file);
    expect([status, error.message]).toEqual([422, 'Row 4, Quantity: “plenty” is not a number.']);
    expect(await owner.items()).toEqual([]);
    expect((await owner.tryImport(file, { skipRows: [4] })).body.created).toBe(1);
  });

  test('imports nothing if it runs into a limit halfway', async () => {
    const rows = Array.from({ length: 51 }, (_, index) => `Item ${index},Mill,Shelf ${index}`);
    expect((await owner.tryImport(['Name,Supplier,Area', ...rows].join('\n'))).error.code).toBe(
      'too_many_areas',
    );
    expect(await owner.call('GET /suppliers')).toEqual([]);
  });

  test('never guesses the columns silently, and takes them by title or index', async () => {
    const file = 'What,How much,Floor\nFlour,2,1';
    expect((await owner.tryImport(file)).error.code).toBe('import_no_name_column');
    expect(
      (await owner.tryImport(file, { mapping: { name: 'What', quantity: 'Howmany' } })).error,
    ).toMatchObject({ code: 'import_unknown_column', column: 'Howmany' });
    await owner.tryImport(file, { mapping: { name: 'what', quantity: 1, minQuantity: 'Floor' } });
    expect(await owner.items()).toMatchObject([{ name: 'Flour', quantity: 2, minQuantity: 1 }]);
  });

  test('takes the code page that the person chooses', async () => {
    await owner.tryImport(iconv.encode('Ürün;Miktar\nYoğurt;2', 'windows-1254'), {
      encoding: 'windows-1254',
    });
    expect(await owner.items()).toMatchObject([{ name: 'Yoğurt', quantity: 2 }]);
  });

  test.each([
    ['nothing', () => '', { code: 'import_empty' }],
    ['only a header', () => 'Name;Menge\n', { code: 'import_empty' }],
    ['a PDF', () => '%PDF-1.7\n', { code: 'import_unreadable' }],
    ['half a workbook', async () => (await workbook(ROWS)).subarray(0, 900), { code: 'import_unreadable' }],
    [
      'an open quotation mark',
      () => 'Name,Quantity\nFlour,1\n"Salt,2\nRice,3',
      { code: 'import_open_quote', row: 3 },
    ],
    [
      'a decimal comma between commas',
      () => 'Name,Quantity\nFlour,13,75',
      { code: 'import_extra_cells', row: 2 },
    ],
    ['millions of cells in one row', () => `Name${';a'.repeat(3e6)}\nFlour`, { code: 'import_too_large' }],
    ['too many columns', () => `Name${';a'.repeat(300)}\nFlour`, { code: 'import_too_large' }],
    ['too many rows', () => `Name\n${'Flour\n'.repeat(21_000)}`, { code: 'import_too_large' }],
    [
      'a workbook that unpacks to 31 MB',
      () => workbookWithSheetXml(' '.repeat(31 * 1024 ** 2)),
      { code: 'import_too_large' },
    ],
    [
      'a value in the far corner of a sheet',
      () =>
        workbookWithSheetXml(
          '<worksheet><sheetData><row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData></worksheet>',
        ),
      { code: 'import_too_large' },
    ],
  ])('refuses %s', async (_, file, error) => {
    expect((await owner.tryImport(await file())).error).toMatchObject(error);
  });
});

describe.each(['en', 'de'])('an export in %s', (language) => {
  let file;
  beforeEach(async () => {
    const areaIds = [(await owner.addArea('Bar, upstairs')).id, (await owner.addArea('Cellar')).id];
    const supplierId = (await owner.addSupplier()).id;
    await owner.add({
      name: 'Pils; "hell"',
      unit: 'bottle',
      quantity: 47,
      packSize: 20,
      packUnit: 'crate',
      supplierId,
      areaIds,
    });
    await owner.add({ name: '=1+1', unit: 'kg', quantity: 1.375, barcode: '012345678905' });
    await owner.add({ name: 'Total', unit: 'jar', quantity: 1375, targetQuantity: 2000 });
    file = (await owner.attempt('GET /inventory/export.csv', { query: { language } })).bytes;
  });

  test('imports again unchanged', async () => {
    const before = await owner.items();
    expect((await owner.tryImport(file)).body).toMatchObject({ created: 0, changed: 0, unchanged: 3 });
    expect(await owner.items()).toEqual(before);
  });

  test("gives another business the same items, with a barcode's leading zero", async () => {
    const other = shoppingOf(await world.business());
    await other.tryImport(file);
    expect(await other.call('GET /inventory/export.csv', { query: { language } })).toBe(file.toString());
    expect(await other.items()).toContainEqual(
      expect.objectContaining({ name: '=1+1', quantity: 1.375, barcode: '012345678905' }),
    );
    expect(file.toString()).toContain("'=1+1");
  });
});

describe('the stock report', () => {
  const valueOn = (date) => owner.call('GET /reports/stock', { query: { date } });

  test('values 200 g of a 200 g pack at its price, and names what has none', async () => {
    const areaIds = [(await owner.addArea('Fridge')).id];
    await owner.add({ unit: 'g', quantity: 200, packSize: 200, packPriceCents: 89, areaIds });
    await owner.add({ name: 'Salt', quantity: 1.5 });
    expect(await valueOn()).toMatchObject({
      totalCents: 89,
      lines: [
        { areas: ['Fridge'], valueCents: 89 },
        { name: 'Salt', valueCents: null },
      ],
    });
    expect(
      (await owner.call('GET /reports/stock.csv', { query: { language: 'de' } })).trim().split('\r\n'),
    ).toEqual([
      'Lagerort;Name;Menge;Einheit;Wert',
      'Fridge;Butter;200;g;0,89',
      'Ohne Lagerort;Salt;1,5;;Kein Preis',
      expect.stringMatching(/;;;;0,89$/),
    ]);
  });

  test("takes the stock at the end of the business's day, and keeps what was archived later", async () => {
    const butter = await owner.add({ quantity: 10, packPriceCents: 100 });
    world.clock.set('2027-01-06T22:59:00Z');
    await owner.book(butter, 'use', 1);
    world.clock.set('2027-01-06T23:00:00Z');
    await owner.book(butter, 'use', 2);
    world.clock.advance(DAY_MS);
    await owner.change(butter, { archived: true });
    const totals = [];
    for (const day of ['05', '06', '07', '08']) totals.push((await valueOn(`2027-01-${day}`)).totalCents);
    expect(totals).toEqual([0, 900, 700, 0]);
  });

  test("takes neither a new item's first count nor an unbooked delivery for negative use", async () => {
    const [butter, salt] = [await owner.add(), await owner.add({ name: 'Salt', quantity: 1 })];
    await owner.book(butter, 'count', 50);
    await owner.book(butter, 'count', 30);
    await owner.book(salt, 'count', 9);
    expect((await owner.call('GET /reports/usage')).lines).toMatchObject([{ name: 'Butter', used: 20 }]);
  });

  test('adds up use and waste, with what counts found missing and without what was undone', async () => {
    const butter = await owner.add({ unit: 'kg', quantity: 10, packPriceCents: 800 });
    await owner.book(butter, 'receive', 5);
    await owner.book(butter, 'use', 2);
    await owner.book(butter, 'waste', 0.5, { reason: 'spoiled' });
    await owner.undo((await owner.book(butter, 'waste', 3)).movement);
    await owner.book(butter, 'count', 11);
    world.clock.advance(DAY_MS);
    await owner.book(butter, 'use', 4);

    const query = { from: '2027-01-06', to: '2027-01-06', language: 'en' };
    expect(await owner.call('GET /reports/usage', { query })).toMatchObject({
      usedCents: 2800,
      wastedCents: 400,
      lines: [{ received: 5, used: 3.5, wasted: 0.5, waste: [{ reason: 'spoiled', amount: 0.5 }] }],
    });
    expect(await owner.call('GET /reports/usage.csv', { query })).toContain('Butter,kg,5,3.5,0.5,28.00,4.00');
  });
});

test('employees get no prices by report or export, and cannot import', async () => {
  const employee = shoppingOf(await world.hire(owner));
  for (const path of [
    'inventory/export.csv',
    'reports/stock',
    'reports/stock.csv',
    'reports/usage',
    'reports/usage.csv',
  ]) {
    expect((await employee.attempt(`GET /${path}`)).status).toBe(403);
  }
  expect((await employee.tryImport(german(';'))).status).toBe(403);
});
