import { expect, test } from 'vitest';
import { movedTo, rearranged, shelfOf } from './shelves';
import { differencesOf, expectedIn, nextToCount, tally } from './stocktake';

const pils = {
  quantity: 130,
  placements: [
    { areaId: 'cellar', position: 1 },
    { areaId: 'bar', position: 0 },
  ],
};
const cellar = { areaId: 'cellar', amount: 100, expected: 132, countedAt: '2027-01-03T21:00:00.000Z' };
const bar = { areaId: 'bar', amount: 24, expected: 130, countedAt: '2027-01-03T21:30:00.000Z' };

test('adds 100 in the cellar and 24 at the bar, as of the later part', () => {
  expect(tally(pils, [bar, cellar])).toEqual({
    complete: true,
    counted: 124,
    expected: 130,
    countedAt: bar.countedAt,
  });
});

test('names the area that is still uncounted', () => {
  expect(tally(pils, [cellar])).toEqual({ complete: false, missing: ['bar'] });
});

test('leaves out a part in an area that the item has left', () => {
  expect(tally({ placements: [{ areaId: 'bar' }] }, [bar, cellar])).toMatchObject({ counted: 24 });
});

test('expects in the last area what the others leave', () => {
  expect(expectedIn('bar', pils, [])).toBeNull();
  expect(expectedIn('bar', pils, [cellar, bar])).toBe(30);
  expect(expectedIn(null, { quantity: 3, placements: [] }, [])).toBe(3);
});

test('values the differences, the dearest first', () => {
  const priced = (packPriceCents) => ({ packSize: 20, packPriceCents });
  const { differences, totalCents } = differencesOf([
    { item: priced(null), counted: 1, expected: 2 },
    { item: priced(2000), counted: 5, expected: 5 },
    { item: priced(2000), counted: 11, expected: 10 },
    { item: priced(1800), counted: 47, expected: 52 },
  ]);
  expect(differences.map((line) => line.valueCents)).toEqual([-450, 100, null]);
  expect(totalCents).toBe(-350);
});

test('lists an area in shelf order', () => {
  const cola = { placements: [{ areaId: 'cellar', position: 0 }] };
  const salt = { placements: [] };
  expect(shelfOf('cellar', [pils, salt, cola])).toEqual([cola, pils]);
  expect(shelfOf(null, [pils, salt, cola])).toEqual([salt]);
});

test('rearranges a shelf without dropping what a colleague added', () => {
  const itemIds = movedTo(['a', 'b'], 'b', 0);
  expect(rearranged(['a', 'b', 'c', 'new'], { itemIds, removedIds: ['c'] })).toEqual(['b', 'a', 'new']);
});

test('goes on past what a colleague has counted, and not back to what was skipped', () => {
  const shelf = ['a', 'b', 'c', 'd'].map((id) => ({ id }));
  const after = (id) => nextToCount(shelf, new Set(['b', 'c']), id)?.id;
  expect([after(undefined), after('b'), after('d')]).toEqual(['a', 'd', undefined]);
});
