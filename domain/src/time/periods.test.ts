import { expect, test } from 'vitest';
import { periodRanges, reachingBackTo, soFar } from './periods';
import { barsOf } from './report';

test('reaches into the old year for last month and last week', () => {
  expect(periodRanges('2027-01-03')).toMatchObject({
    lastMonth: { from: '2026-12-01', to: '2026-12-31' },
    thisWeek: { from: '2026-12-28', to: '2027-01-03' },
    lastWeek: { from: '2026-12-21', to: '2026-12-27' },
  });
});

test('reaches back to a very old entry without outgrowing the longest range', () => {
  const january = { from: '2027-01-01', to: '2027-01-31' };
  expect(reachingBackTo('2026-12-30', january)).toEqual({ from: '2026-12-30', to: '2027-01-31' });
  expect(reachingBackTo('2025-01-01', january)).toEqual({ from: '2025-01-01', to: '2026-02-04' });
});

test('charts a long period by month, up to today', () => {
  const rows = ['2027-01-20', '2027-01-31', '2027-03-01'].map((date) => ({
    date,
    workedMin: 60,
    breakMin: 0,
    earningsCents: null,
  }));
  expect(barsOf(rows, soFar({ from: '2027-01-15', to: '2027-12-31' }, '2027-03-30'))).toEqual({
    unit: 'month',
    bars: [
      { date: '2027-01-15', workedMin: 120 },
      { date: '2027-02-01', workedMin: 0 },
      { date: '2027-03-01', workedMin: 60 },
    ],
  });
});
