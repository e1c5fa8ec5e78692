import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addMs, DAY_MS } from '../calendar';
import { daysLeft, forecastFrom } from './forecast';

// The figures in docs/guide/inventory.md. Each simulated item is counted on Sunday nights, with an error of up to 5 %
// and one count in four missed, and is filled up on Tuesdays. Nobody books use.

const FIRST_MONDAY = '2027-01-04T00:00:00.000Z';
const WEEKS = 12;
const ITEMS = 200;
const FLAT_WEEK = [1, 1, 1, 1, 1, 1, 1];
const BUSY_WEEKEND = [0.6, 0.6, 0.7, 0.8, 1.4, 1.8, 1.1];

const morningOf = (day) => addMs(FIRST_MONDAY, day * DAY_MS);

function daysUntilEmpty(stock, demand) {
  const [today, ...later] = demand;
  return today === undefined
    ? Infinity
    : stock <= today
      ? stock / today
      : 1 + daysUntilEmpty(stock - today, later);
}

/** Each morning's estimate beside the truth, on the days when the stock really lasts a week or less. */
function simulate(weekdayShares, random) {
  const vary = (spread) => 1 + spread * (2 * random() - 1);
  const demand = Array.from({ length: (WEEKS + 2) * 7 }, (_, day) => 10 * weekdayShares[day % 7] * vary(0.3));
  const history = [];
  const samples = [];
  let [stock, books, countedAt] = [40, 40, null];
  for (let day = 0; day < WEEKS * 7; day++) {
    const now = morningOf(day);
    if (day % 7 === 1) {
      const amount = 90 - stock;
      history.push({ id: `r${day}`, kind: 'receive', amount, occurredAt: now });
      [stock, books] = [90, books + amount];
    }
    const forecast = forecastFrom(history);
    const estimate = daysLeft({ ...forecast, quantity: books, countedAt }, now);
    const truth = daysUntilEmpty(stock, demand.slice(day));
    if (estimate !== null && truth <= 7)
      samples.push({ days: estimate - truth, use: forecast.dailyUse / 10 - 1 });
    stock = Math.max(0, stock - demand[day]);
    if (day % 7 === 6 && random() >= 0.25) {
      [books, countedAt] = [stock * vary(0.05), morningOf(day + 1)];
      history.push({ id: `c${day}`, kind: 'count', amount: books, occurredAt: countedAt });
    }
  }
  return samples;
}

function errorsOf(weekdayShares) {
  const draws = fc.sample(fc.noBias(fc.nat(1e6)), { seed: 1, numRuns: ITEMS * WEEKS * 12 });
  const samples = Array.from({ length: ITEMS }, () =>
    simulate(weekdayShares, () => draws.pop() / 1e6),
  ).flat();
  const percentile = (share, of) => samples.map(of).sort((a, b) => a - b)[Math.floor(share * samples.length)];
  const spread = (of) => [0.5, 0.9].map((share) => Number(percentile(share, of).toFixed(1)));
  return {
    usePercent: spread(({ use }) => Math.abs(use) * 100),
    days: spread(({ days }) => Math.abs(days)),
    overADayTooHopefulPercent: Math.round(
      (100 * samples.filter(({ days }) => days > 1).length) / samples.length,
    ),
  };
}

test('has the documented median and 90th-percentile error in even weeks', () => {
  expect(errorsOf(FLAT_WEEK)).toMatchInlineSnapshot(`
    {
      "days": [
        0.4,
        1.2,
      ],
      "overADayTooHopefulPercent": 9,
      "usePercent": [
        2.7,
        6.8,
      ],
    }
  `);
});

test('has the documented error when Saturday is three times as busy as Monday', () => {
  expect(errorsOf(BUSY_WEEKEND)).toMatchInlineSnapshot(`
    {
      "days": [
        1.2,
        2,
      ],
      "overADayTooHopefulPercent": 1,
      "usePercent": [
        2.6,
        7.2,
      ],
    }
  `);
});
