import { describe, expect, test } from 'vitest';
import { COLUMN_WORDS } from './column-words';
import { createColumnRecogniser } from './columns';
import { planImport } from './plan';

const recognise = createColumnRecogniser();

const item = (fields) => ({
  id: fields.name,
  ...{
    quantity: 0,
    unit: '',
    minQuantity: 0,
    targetQuantity: null,
    packSize: null,
    packUnit: '',
    packPriceCents: null,
  },
  ...{ barcode: null, supplier: null, areas: [], archived: false },
  ...fields,
});

function plan(lines, items = [], choices = {}) {
  const rows = lines.map((line) => line.split(';'));
  return planImport(rows, items.map(item), { recognise, unitOf: (text) => text }, choices);
}

const valuesOf = (...given) => plan(...given).rows.map(({ values }) => values);

describe('columns', () => {
  test.each([
    'Item;On hand;Unit;Reorder level',
    'ARTIKEL;Stueckzahl;Einheit;Min.-Bestand',
    'Produto;Quantidade;Unidade;Stock mínimo',
    'Articulo;Cantidad;Unidad;Mínimo',
    'ÜRÜN ADI;MİKTAR;BİRİM;ASGARİ STOK',
    'Nazwa;Ilość;J.m.;Stan minimalny',
    'Denumire;Cantitate;U.M.;Stoc minim',
    'Prodotto;Q.tà;Unità;Scorta minima',
    'Désignation;Qté;Unité;Stock mini',
    'product_name;unitsInStock; Unit *;Minimum (kg)',
  ])('are recognised in %s', (header) => {
    expect(recognise(header.split(';'))).toEqual({ name: 0, quantity: 1, unit: 2, minQuantity: 3 });
  });

  test('no word means two fields', () => {
    for (const [field, words] of Object.values(COLUMN_WORDS).flatMap(Object.entries)) {
      for (const word of words.split(', ')) expect([word, recognise([word])]).toEqual([word, { [field]: 0 }]);
    }
  });

  test('ids and look-alikes are left out, and a name beats a description', () => {
    expect(recognise(['Item #', 'productID', 'supplierID', 'unitsOnOrder', 'Description', 'Name'])).toEqual({
      name: 5,
    });
  });

  test('a column of article numbers does not pass for the names', () => {
    expect(valuesOf(['Item;Description;Qty', '1001;Flour;2', '1002;Salt;3'])).toMatchObject([
      { name: 'Flour' },
      { name: 'Salt' },
    ]);
  });

  test('"Pack" holds sizes or kinds of pack, as its cells show', () => {
    expect(valuesOf(['Name;Pack', 'Pils;20'])).toEqual([{ name: 'Pils', packSize: 20 }]);
    expect(valuesOf(['Name;Pack', 'Pils;crate'])).toEqual([{ name: 'Pils', packUnit: 'crate' }]);
  });

  test('rows without a header get a proposal, and none of them is lost', () => {
    const { table, rows } = plan(['Flour;5 kg', 'Salt;2']);
    expect(table.isGuessed).toBe(true);
    expect(rows.map(({ values }) => values)).toEqual([
      { name: 'Flour', quantity: 5, unit: 'kg' },
      { name: 'Salt', quantity: 2 },
    ]);
  });

  test('a row with numbers is no header, whatever its words', () => {
    expect(plan(['Flour;5;kg;Shelf', 'Napkins;3;Pack;Lager', 'Salt;1;kg;Shelf']).rows).toHaveLength(3);
  });

  test('a chosen column is no longer used for what it was recognised as', () => {
    expect(valuesOf(['Name;Quantity', 'Flour;5'], [], { mapping: { minQuantity: 1 } })).toEqual([
      { name: 'Flour', minQuantity: 5 },
    ]);
  });
});

describe('rows', () => {
  test('titles, a repeated header, totals and closing remarks are passed over, and listed', () => {
    const { rows, table } = plan([
      'Stock',
      'Date;6',
      'Name;Qty',
      'Flour;1',
      'Subtotal;1',
      'Name;Qty',
      'Salt;2',
      'TOTAL:;3',
      '',
      'Printed on Monday',
    ]);
    expect(rows.map(({ name }) => name)).toEqual(['Flour', 'Salt']);
    expect(table.passedOver.map(({ number }) => number)).toEqual([1, 2, 5, 6, 8, 10]);
  });

  test.each([
    ['import_name_missing', ['Name;Qty', ';2', 'Salt;1']],
    ['import_out_of_range', ['Name;Qty', 'Flour;-2']],
    ['import_out_of_range', ['Name;Pack size;Unit price', 'Flour;1000000;1000']],
    ['import_not_a_number', ['Name;Price', 'Flour;3 each']],
    ['import_other_currency', ['Name;Price', 'Flour;$3']],
    ['import_other_unit', ['Name;Qty;Unit', 'Flour;500 g;kg']],
    ['import_too_long', ['Name', 'x'.repeat(121)]],
  ])('%s stops %j', (code, lines) => {
    expect(plan(lines).problems).toMatchObject([{ code, row: 2 }]);
  });

  test.each([
    ['onlyName', ['Name;Qty', 'Drinks;', 'Cola;1'], []],
    ['rounded', ['Name;Price', 'Straws;0.015'], []],
    ['barcodeLost', ['Name;EAN', 'Cola;4,00638E+12'], []],
    ['renamed', ['Name;EAN', 'Coke;123'], [{ name: 'Cola', barcode: '0123' }]],
    ['barcodeChanged', ['Name;EAN', 'Cola;456'], [{ name: 'Cola', barcode: '123' }]],
    ['unitChanged', ['Name;Qty', 'Flour;500 g'], [{ name: 'Flour', unit: 'kg' }]],
    ['restored', ['Name', 'Cola'], [{ name: 'Cola', archived: true }]],
  ])('%s makes %j doubtful', (doubt, lines, items) => {
    expect(plan(lines, items).rows[0].doubts).toEqual([doubt]);
  });

  test('a row of units under the header and a drawn line are no items', () => {
    const { rows, problems } = plan(['Name;Qty;Price', ';kg;€', 'Flour;1;2', '=====', 'Salt;2;1']);
    expect([rows.map(({ name }) => name), problems]).toEqual([['Flour', 'Salt'], []]);
  });

  test('a price per unit becomes the price of the pack', () => {
    expect(valuesOf(['Name;Unit price', 'Pils;0,895'], [{ name: 'Pils', packSize: 20 }])).toEqual([
      { packPriceCents: 1790 },
    ]);
  });

  test("another column's numbers settle what 1.375 means", () => {
    expect(valuesOf(['Name;Qty;Price', 'Flour;1.375;0,89'])[0].quantity).toBe(1375);
    expect(valuesOf(['Name;Qty;Price', 'Flour;1.375;0.89'])[0].quantity).toBe(1.375);
  });
});

describe('matching', () => {
  test('the barcode goes before the name, and keeps the zero that a spreadsheet dropped', () => {
    const items = [
      { id: 'small', name: 'Cola', barcode: '012345678905' },
      { id: 'large', name: 'Cola', barcode: '99' },
    ];
    expect(plan(['Name;Barcode;Qty', 'Cola;12345678905;4'], items).rows).toEqual([
      expect.objectContaining({ itemId: 'small', values: { quantity: 4 } }),
    ]);
  });

  test('an item that is listed once per area is added up, and the next import changes nothing', () => {
    const lines = ['Name;Qty;Area', 'Pils;100;Cellar', 'pils;24;Bar'];
    const [pils] = valuesOf(lines);
    expect(pils).toEqual({ name: 'Pils', quantity: 124, areas: ['Cellar', 'Bar'] });
    expect(plan(lines, [pils]).rows).toMatchObject([{ status: 'unchanged', doubts: ['addedUp'] }]);
  });

  test('a repeated name or barcode names both rows', () => {
    expect(plan(['Name;Qty', 'Pils;1', 'PILS;2']).problems).toMatchObject([
      { code: 'import_duplicate', row: 3, otherRow: 2 },
    ]);
    expect(plan(['Name;EAN', 'Pils;1', 'Cola;01']).problems).toMatchObject([
      { code: 'import_duplicate', row: 3, otherRow: 2 },
    ]);
  });

  test('namesakes in different units are different items, and each finds its own again', () => {
    const items = valuesOf(['Name;Unit', 'Pils;keg', 'Pils;bottle']).map((values) => ({
      ...values,
      id: values.unit,
    }));
    expect(
      plan(['Name;Unit;Qty', 'Pils;bottle;40', 'Pils;keg;2'], items).rows.map(({ itemId }) => itemId),
    ).toEqual(['bottle', 'keg']);
  });

  test('of namesakes that nothing tells apart, unchanged rows match and a changed one is refused', () => {
    const twins = [1, 2].map((quantity) => ({ id: String(quantity), name: 'Salt', quantity }));
    expect(plan(['Name;Qty', 'Salt;2', 'Salt;1'], twins).rows.map(({ itemId }) => itemId)).toEqual([
      '2',
      '1',
    ]);
    expect(plan(['Name;Qty', 'Salt;5'], twins).problems).toMatchObject([{ code: 'import_several_matches' }]);
  });
});
