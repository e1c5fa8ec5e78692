import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isCompliant, isOutOfRange, obstacleToCompleting, withAnswer } from './results';

const fridge = { id: 'fridge', label: 'Fridge', type: 'temperature', minC: 0, maxC: 7 } as const;
const freezer = { ...fridge, id: 'freezer', minC: null, maxC: -18 };
const floor = { id: 'floor', label: 'Floor', type: 'check', minC: null, maxC: null } as const;
const author = { answeredAt: '2027-01-06T10:00:00.000Z', answeredBy: 'mira' };

function sheetWith(answer: object) {
  const blank = { items: [fridge, floor], results: [] };
  return { ...blank, results: withAnswer(blank, fridge, { itemId: fridge.id, ...answer }, author) };
}

test('limits are inclusive, and a missing one does not limit', () => {
  expect([-0.1, 0, 7, 7.1].map((valueC) => isOutOfRange(fridge, valueC))).toEqual([true, false, false, true]);
  expect([-40, -18, -17.5].map((valueC) => isOutOfRange(freezer, valueC))).toEqual([false, false, true]);
});

test('a temperature is done by measuring it, not by ticking it', () => {
  expect(obstacleToCompleting(sheetWith({ done: true }))).toBe('temperature_missing');
  expect(obstacleToCompleting(sheetWith({ valueC: 0 }))).toBeNull();
  expect(obstacleToCompleting(sheetWith({ valueC: 9, done: false }))).toBe('corrective_note_needed');
});

test('a run is compliant exactly when its temperature is in range or has a note that says something', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -30, max: 100 }),
      fc.constantFrom(null, '', ' \n', 'Closed the door'),
      (tenths, correctiveNote) => {
        const isFine = (tenths >= 0 && tenths <= 70) || correctiveNote === 'Closed the door';
        expect(isCompliant(sheetWith({ valueC: tenths / 10, correctiveNote }))).toBe(isFine);
      },
    ),
    { seed: 1 },
  );
});
