import { expect, test } from 'vitest';
import { createdItem } from './item-edits';
import { groupForOverview, statusOf } from './overview';

test('shows low items first, and an item that stands in two areas under the first of them', () => {
  const items = [
    { name: 'Cola', areaIds: ['cellar', 'bar'] },
    { name: 'Milk', areaIds: ['cellar'], minQuantity: 1 },
    { name: 'Salt' },
    { name: 'Wine', areaIds: ['cellar'] },
  ].map((fields) => createdItem({ id: fields.name, ...fields }, '2027-01-06T10:00:00.000Z'));
  const groups = groupForOverview(items, ['bar', 'cellar'], (item) => statusOf(item, null));
  expect(groups.map((group) => `${group.key}: ${group.items.map(({ name }) => name)}`)).toEqual([
    'low: Milk',
    'bar: Cola',
    'cellar: Wine',
    'other: Salt',
  ]);
});
