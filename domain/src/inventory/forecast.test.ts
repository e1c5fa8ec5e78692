import { expect, test } from 'vitest';
import { addMs, DAY_MS } from '../calendar';
import { daysLeft, forecastFrom, nextDelivery, outlooksAt } from './forecast';

const SUNDAY_NIGHT = '2027-01-03T21:00:00.000Z';
const day = (days) => addMs(SUNDAY_NIGHT, days * DAY_MS);
const on = (days, kind, amount) => ({ id: `${kind}${days}`, kind, amount, occurredAt: day(days) });
const week = [on(-7, 'count', 10), on(-5, 'receive', 12), on(0, 'count', 8)];
const beans = { ...forecastFrom(week), quantity: 8, countedAt: SUNDAY_NIGHT };

test('takes daily use from two counts and the deliveries between them', () => {
  expect(forecastFrom(week)).toEqual({ dailyUse: 2, runsOutAt: day(4) });
});

test('does not count booked use twice', () => {
  expect(forecastFrom([...week, on(-2, 'use', 5), on(1, 'waste', 1)])).toEqual(forecastFrom(week));
});

test.each([
  ['one count', [on(0, 'count', 8)]],
  ['less than a week', [on(-3, 'count', 14), on(0, 'count', 8)]],
  ['a delivery that nobody booked', [on(-7, 'count', 2), on(0, 'count', 8)]],
  ['no use', [on(-7, 'count', 8), on(0, 'count', 8)]],
  ['an undone count', [{ ...on(-7, 'count', 20), undoneAt: day(0) }, on(0, 'count', 8)]],
])('says nothing after %s', (_, history) => {
  expect(forecastFrom(history)).toEqual({ dailyUse: null, runsOutAt: null });
});

test('lets a delivery last from when the shelf is empty, or from its arrival if that is later', () => {
  expect(forecastFrom([...week, on(1, 'receive', 6)]).runsOutAt).toBe(day(7));
  expect(forecastFrom([...week, on(6, 'receive', 6)]).runsOutAt).toBe(day(9));
});

test('counts down although nobody books use, and faster when somebody books more', () => {
  expect(daysLeft(beans, day(2))).toBe(2);
  expect(daysLeft({ ...beans, quantity: 1 }, day(2))).toBe(0.5);
});

test('falls silent three weeks after the last count', () => {
  expect(daysLeft(beans, day(21))).toBe(0);
  expect(daysLeft(beans, day(22))).toBeNull();
});

test('finds the next delivery after today', () => {
  expect(nextDelivery([2, 6], '2027-01-05')).toBe('2027-01-09');
  expect(nextDelivery([2], '2027-01-05')).toBe('2027-01-12');
  expect(nextDelivery([], '2027-01-05')).toBeNull();
});

test('warns when stock ends on Thursday and the supplier comes on Saturday, but not for Thursday', () => {
  const outlook = (deliveryDays) =>
    outlooksAt(day(2), 'Europe/Berlin')({ ...beans, deliveryDays, onOrder: 0 });
  expect(outlook([6])).toEqual({ daysLeft: 2, nextDelivery: '2027-01-09', runsOutFirst: true });
  expect(outlook([4]).runsOutFirst).toBe(false);
});

test("counts on today's delivery only for what is on order", () => {
  const onTuesday = (onOrder) =>
    outlooksAt(day(2), 'Europe/Berlin')({ ...beans, deliveryDays: [2], onOrder });
  expect([onTuesday(0).runsOutFirst, onTuesday(6).runsOutFirst]).toEqual([true, false]);
});
