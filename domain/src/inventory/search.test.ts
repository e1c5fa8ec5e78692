import { expect, test } from 'vitest';
import { searchItems } from './search';

const items = ['Crème fraîche', 'İncir', 'Ispanak', 'Weißbier', 'Masło'].map((name) => ({
  name,
  barcode: null,
}));

test.each([
  ['cre', 'Crème fraîche'],
  ['inc', 'İncir'],
  ['isp', 'Ispanak'],
  ['ısp', 'Ispanak'],
  ['weiss', 'Weißbier'],
  ['maslo', 'Masło'],
  [' FRAICHE  creme', 'Crème fraîche'],
])('finds "%s" in %s', (query, name) => {
  expect(searchItems(items, query).map((item) => item.name)).toEqual([name]);
});

test('finds a 12-digit barcode with and without a leading 0', () => {
  const cola = { name: 'Cola', barcode: '049000028911' };
  for (const query of ['049000028911', '0049000028911', '49000028911']) {
    expect(searchItems([...items, cola], query)).toEqual([cola]);
  }
});
