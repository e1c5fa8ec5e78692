import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { add, packsFor, packsToUnits, splitIntoPacks, subtract, valueCents } from './quantity';
import { amountToList, isLow, suggestedAmount } from './reorder';
import { unitFromText } from './units';

const quantity = (min) => fc.integer({ min, max: 1e10 }).map((thousandths) => thousandths / 1000);

describe('quantities', () => {
  test('takes three times 0.1 from 0.3 and leaves exactly 0', () => {
    expect([0.1, 0.1, 0.1].reduce(subtract, 0.3)).toBe(0);
  });

  test('gives back exactly what was added', () => {
    fc.assert(
      fc.property(quantity(0), quantity(0), (a, b) => subtract(add(a, b), b) === a),
      { seed: 1 },
    );
  });

  test('splits into packs and loose units without losing anything', () => {
    fc.assert(
      fc.property(quantity(0), quantity(1), (amount, packSize) => {
        const { packs, loose } = splitIntoPacks(amount, packSize);
        return loose < packSize && add(packsToUnits(packs, packSize), loose) === amount;
      }),
      { seed: 1 },
    );
  });

  test('needs 7 packs of 0.3 for 2.1, where floating point asks for 8', () => {
    expect(packsFor(2.1, 0.3)).toBe(7);
  });

  test.each([
    [200, 200, 89, 89],
    [1, 2, 89, 45],
    [-1, 2, 89, -45],
    [3.4, null, 1850, 6290],
    [5, 20, null, null],
  ])('values %d in packs of %s at %s cents as %s', (amount, packSize, packPriceCents, cents) => {
    expect(valueCents(amount, { packSize, packPriceCents })).toBe(cents);
  });
});

describe('reordering', () => {
  const item = {
    quantity: 0,
    minQuantity: 0,
    targetQuantity: null,
    packSize: null,
    onOrder: 0,
    archived: false,
  };

  test('calls an item low strictly below its minimum, unless it is archived', () => {
    expect(isLow({ ...item, quantity: 3.999, minQuantity: 4 })).toBe(true);
    expect(isLow({ ...item, quantity: 4, minQuantity: 4 })).toBe(false);
    expect(isLow({ ...item, minQuantity: 4, archived: true })).toBe(false);
  });

  test.each([
    [{ minQuantity: 3, targetQuantity: 5, quantity: 1 }, 4],
    [{ minQuantity: 4, packSize: 12 }, 12],
    [{ minQuantity: 18, onOrder: 15 }, 3],
    [{ minQuantity: 18, onOrder: 20 }, 0],
    [{ minQuantity: 6, targetQuantity: 5, quantity: 5 }, 1],
  ])('suggests for %j an amount of %d', (fields, amount) => {
    expect(suggestedAmount({ ...item, ...fields })).toBe(amount);
  });

  test('lists one pack of an item that lacks nothing', () => {
    expect(amountToList({ ...item, packSize: 250 })).toBe(250);
  });
});

test('recognises a unit by its translated word, and keeps any other text', () => {
  const wordsOf = (unit) => (unit === 'bottle' ? ['Flasche', 'Flaschen'] : []);
  expect(['flaschen', 'KG', ' Steige ', ''].map((text) => unitFromText(text, wordsOf))).toEqual([
    'bottle',
    'kg',
    'Steige',
    '',
  ]);
});
