import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, datesIn } from '../calendar';
import { planWageChange, wageOn } from './wages';

const apply = (wages, wanted) => {
  const { wage } = planWageChange(wages, wanted);
  return [...wages.filter(({ validFrom }) => validFrom !== wage.validFrom), wage];
};

test('knows no wage until one is set, and then covers the earlier days', () => {
  expect(wageOn([], '2027-01-06')).toBeNull();
  expect(wageOn(apply([], { validFrom: '2027-01-06', hourlyWageCents: 1390 }), '2026-12-30')).toBe(1390);
});

test('keeps the first wage for earlier days when a raise is dated before the day it was entered', () => {
  const first = apply([], { validFrom: '2027-01-06', hourlyWageCents: 1390 });
  const wages = apply(first, { validFrom: '2027-01-01', hourlyWageCents: 1460 });
  expect(['2026-12-31', '2027-01-01', '2027-01-07'].map((date) => wageOn(wages, date))).toEqual([
    1390, 1460, 1460,
  ]);
});

test('names exactly the days whose known wage changes', () => {
  const wage = fc.record({
    validFrom: fc.nat(20).map((days) => addDays('2027-01-01', days)),
    hourlyWageCents: fc.constantFrom(1390, 1460, 1500),
  });
  fc.assert(
    fc.property(fc.array(wage, { maxLength: 5 }), wage, (history, wanted) => {
      const before = history.reduce(apply, []);
      const { repriced } = planWageChange(before, wanted);
      for (const date of datesIn({ from: '2026-12-30', to: '2027-01-24' })) {
        const changes =
          wageOn(before, date) !== null && wageOn(before, date) !== wageOn(apply(before, wanted), date);
        expect(
          repriced !== null && date >= repriced.from && (repriced.until === null || date < repriced.until),
        ).toBe(changes);
      }
    }),
    { seed: 3 },
  );
});
