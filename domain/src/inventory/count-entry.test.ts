import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DIGIT_KEYS, EMPTY_ENTRY, entryTotal, fieldFrom, press } from './count-entry';
import { MAX_QUANTITY } from './quantity';

test.each([
  ['2', '7', 47],
  ['', '12+24', 36],
  ['1+1', '0.5', 40.5],
  ['', '1,5', 1.5],
  ['', '1.5', 1.5],
  ['', '.1+.2', 0.3],
  ['', '12+', 12],
  ['0.5', '', 10],
  ['', '0', 0],
])('reads "%s" crates of 20 and "%s" bottles as %d', (packs, loose, total) => {
  expect(entryTotal({ packs: fieldFrom(packs), loose: fieldFrom(loose) }, 20)).toBe(total);
});

test('does not take an empty entry for zero', () => {
  expect(entryTotal(EMPTY_ENTRY, 20)).toBeNull();
});

test('ignores keys that would make no number', () => {
  expect(fieldFrom('+007..12345++3')).toBe('7.123+3');
});

test('always holds a valid quantity, whatever is pressed', () => {
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(...DIGIT_KEYS, '.', '+', 'backspace'), { maxLength: 60, size: 'max' }),
      (keys) => {
        const total = entryTotal({ packs: '', loose: keys.reduce(press, '') }, null) ?? 0;
        return total >= 0 && total <= MAX_QUANTITY;
      },
    ),
    { seed: 1 },
  );
});
