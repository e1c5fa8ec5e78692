import { expect, test } from 'vitest';
import { addMs, DAY_MS } from '../calendar';
import { stockCurve, undoEffect, withEntry, withUndone } from './history';

const NOW = '2027-01-06T10:00:00.000Z';
const on = (days, kind, amount) => ({ id: `${days}`, kind, amount, occurredAt: addMs(NOW, days * DAY_MS) });
const entries = [on(-40, 'use', 1), on(-3, 'count', 8), on(-2, 'receive', 12), on(-1, 'use', 5)];
const history = entries.reduce(withEntry, { opening: 10, movements: [] });

test('knows what undoing each movement would do to the quantity', () => {
  expect(entries.map((entry) => undoEffect(history, entry))).toEqual([0, 1, -12, 5]);
});

test('draws four weeks without what is undone, and a delivery as a step', () => {
  const curve = stockCurve(withUndone(history, '-1', NOW), NOW);
  expect(curve.map(({ days, quantity }) => `${days}: ${quantity}`)).toEqual([
    '-3: 8',
    '-2: 8',
    '-2: 20',
    '0: 20',
  ]);
});
