import fc from 'fast-check';
import { expect, test } from 'vitest';
import { FREE_PLACE, linesOfDay } from './day-lines';

const DAY = '2027-06-07';
const shift = (key) => ({ key, kind: 'shift' });
const wish = (key) => ({ key, kind: 'preferred', request: { status: 'pending' } });
const keysIn = (lines) => lines.map(({ places }) => places.map((place) => place.key ?? place));

test('blocks stand in pairs, then comes the free place, and then each wish that waits', () => {
  const lines = linesOfDay(DAY, [wish('w'), shift('a'), shift('b'), shift('c')], true);
  expect(keysIn(lines)).toEqual([['a', 'b'], ['c', FREE_PLACE], ['w']]);
  expect(lines.map(({ isWhole }) => isWhole)).toEqual([false, false, true]);
});

test('every day is one card that holds each of its entries once', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(shift, wish)), fc.boolean(), (kinds, canPlan) => {
      const entries = kinds.map((kind, index) => kind(`entry ${index}`));
      const lines = linesOfDay(DAY, entries, canPlan);
      const expected = [...entries.map(({ key }) => key), ...(canPlan ? [FREE_PLACE] : [])];
      expect(keysIn(lines).flat().sort()).toEqual(expected.sort());
      expect(lines.filter(({ isFirst }) => isFirst)).toEqual([lines[0]]);
      expect(lines.filter(({ isLast }) => isLast)).toEqual([lines.at(-1)]);
    }),
    { seed: 1 },
  );
});
