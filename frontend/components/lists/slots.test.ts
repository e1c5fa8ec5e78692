import fc from 'fast-check';
import { expect, test } from 'vitest';
import { assignSlots } from './slots';

const cellOf = (number) => ({ key: `cell ${number}`, type: number % 4 === 0 ? 'heading' : 'item' });

test('a new cell takes the element of one that left, if that is of its type', () => {
  const before = assignSlots([4, 1, 2].map(cellOf), new Map());
  const after = assignSlots([2, 3].map(cellOf), before);
  expect(after.get('cell 3')).toBe(before.get('cell 1'));
});

test('whatever is drawn in turn, no two cells share an element, and a cell that stays keeps its own', () => {
  const screens = fc.array(fc.uniqueArray(fc.nat(20), { maxLength: 8 }), { minLength: 2 });
  fc.assert(
    fc.property(screens, (turns) => {
      let held = new Map();
      for (const cells of turns.map((numbers) => numbers.map(cellOf))) {
        const slots = assignSlots(cells, held);
        expect(new Set(cells.map(({ key }) => slots.get(key))).size).toBe(cells.length);
        for (const { key, type } of cells) expect(slots.get(key)).toMatch(held.get(key) ?? type);
        expect(assignSlots(cells, slots)).toBe(slots);
        held = slots;
      }
    }),
    { seed: 1 },
  );
});
