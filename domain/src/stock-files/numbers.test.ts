import fc from 'fast-check';
import { expect, test } from 'vitest';
import { LOCALES } from '../i18n/locales';
import { decimalMarkOf, spelledNumber, valueOf } from './numbers';

test.each([
  ['13,75', 13.75],
  ['13.75', 13.75],
  ['0.375', 0.375],
  ['1.3750', 1.375],
  ['1234,567', 1234.567],
  [',5', 0.5],
  ['1.234,5', 1234.5],
  ['1,234.5', 1234.5],
  ['1\u00a0234', 1234],
  ["1'234.50", 1234.5],
  ['1.234.567', 1234567],
  ['€ 4.50', 4.5],
  ['4,50 EUR', 4.5],
  ['12,-', 12],
  ['1,5E+03', 1500],
  ['+3', 3],
  ['−3', -3],
  ['007', 7],
  [' 5 kg ', 5],
  [1.375, 1.375],
])('%j can only mean %d', (cell, value) => {
  expect(valueOf(spelledNumber(cell), null)).toBe(value);
});

test.each(['plenty', '1.2.3', '12.05.2027', '2027-01-06', '3-4', '1/2', '2 x 6', '1 5', '50%', '$3'])(
  '%j is no number',
  (cell) => {
    expect(spelledNumber(cell)).toBeNull();
  },
);

test('1.375 needs the decimal mark', () => {
  expect([null, '.', ','].map((mark) => valueOf(spelledNumber('1.375'), mark))).toEqual([null, 1.375, 1375]);
});

test.each([
  [['1.375', '2,5'], ','],
  [['1.375', '2.5'], '.'],
  [['1.375', '2'], null],
  [['2,5', '2.5'], null],
])('%j give away the mark %j', (cells, mark) => {
  expect(decimalMarkOf(cells.map(spelledNumber))).toBe(mark);
});

test('a number as any of the nine languages writes it is read right, or asked about', () => {
  const written = fc.tuple(
    fc.nat(10 ** 9),
    fc.constantFrom(1, 10, 1000),
    fc.constantFrom(...Object.values(LOCALES)),
  );
  fc.assert(
    fc.property(written, ([whole, divisor, locale]) => {
      const value = whole / divisor;
      const spelled = spelledNumber(value.toLocaleString(locale));
      expect([value, null]).toContain(valueOf(spelled, null));
      expect(valueOf(spelled, locale === 'en-GB' ? '.' : ',')).toBe(value);
    }),
    { seed: 1, numRuns: 500 },
  );
});
