import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addMs, MINUTE_MS } from '../calendar';
import { createdItem, withFields, withMovement, withShelfChange } from './item-edits';
import { combined, shelfOf } from './shelves';

const NOW = '2027-01-06T10:00:00.000Z';
const butter = createdItem({ id: 'butter', name: 'Butter', quantity: 5, minQuantity: 4 }, NOW);

test('flags an item as soon as a use or a new minimum makes it low', () => {
  expect(butter.low).toBe(false);
  expect(withMovement(butter, { kind: 'use', amount: 2, occurredAt: NOW }).low).toBe(true);
  expect(withFields(butter, { minQuantity: 6, name: undefined })).toMatchObject({
    name: 'Butter',
    low: true,
  });
});

test('shows a use that seems seconds older than the last count, but not one from well before it', () => {
  const counted = withMovement(butter, { kind: 'count', amount: 8, occurredAt: NOW });
  const afterUse = (ms) =>
    withMovement(counted, { kind: 'use', amount: 2, occurredAt: addMs(NOW, ms) }).quantity;
  expect([afterUse(-2000), afterUse(-10 * MINUTE_MS)]).toEqual([6, 8]);
});

test('comes to the same shelf whether two changes are sent in turn or as one', () => {
  const ids = ['a', 'b', 'c', 'd', 'e'];
  const items = withShelfChange(
    ids.map((id) => createdItem({ id, name: id }, NOW)),
    'bar',
    { itemIds: ['a', 'b', 'c'] },
  );
  const change = fc
    .tuple(fc.shuffledSubarray(ids), fc.nat(5))
    .map(([some, cut]) => ({ itemIds: some.slice(0, cut), removedIds: some.slice(cut) }));
  const shelfAfter = (...changes) =>
    shelfOf(
      'bar',
      changes.reduce((before, next) => withShelfChange(before, 'bar', next), items),
    ).map(({ id }) => id);
  fc.assert(
    fc.property(change, change, (first, second) => {
      expect(shelfAfter(combined(first, second))).toEqual(shelfAfter(first, second));
    }),
    { seed: 1 },
  );
});
