import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MOVEMENT_KINDS, movementForTaps, openingBalance, replay } from './ledger';

const at = (minute, kind, amount, more = {}) => ({
  id: `${kind}-${minute}`,
  kind,
  amount,
  occurredAt: new Date(Date.UTC(2027, 0, 3, 10, minute)).toISOString(),
  ...more,
});
const after = (opening, ...entries) => replay(openingBalance(opening), entries).balance;

test('adds up uses from two phones', () => {
  expect(after(10, at(1, 'use', 2), at(0, 'use', 3)).quantity).toBe(5);
});

test('lets the later count win, whichever arrives first', () => {
  expect(after(10, at(5, 'count', 30), at(0, 'count', 20)).quantity).toBe(30);
});

test('takes later use off a count that arrives after it', () => {
  expect(after(10, at(5, 'use', 2), at(0, 'count', 8)).quantity).toBe(6);
});

test('stops at zero and asks for a count until there is one', () => {
  const overdrawn = [at(0, 'use', 5), at(1, 'receive', 4)];
  expect(after(2, ...overdrawn)).toMatchObject({ quantity: 4, needsCount: true });
  expect(after(2, ...overdrawn, at(2, 'count', 3))).toMatchObject({ quantity: 3, needsCount: false });
});

test('passes over what is undone', () => {
  const undone = at(1, 'count', 99, { undoneAt: '2027-01-04T00:00:00.000Z' });
  expect(after(0, at(0, 'receive', 10), undone)).toEqual({
    quantity: 10,
    needsCount: false,
    countedAt: null,
  });
});

test('nets a run of taps into one movement', () => {
  expect([-3, 0, 2].map(movementForTaps)).toEqual([
    { kind: 'use', amount: 3 },
    null,
    { kind: 'receive', amount: 2 },
  ]);
});

const history = fc
  .array(fc.tuple(fc.nat(5), fc.constantFrom(...MOVEMENT_KINDS), fc.nat(20_000)), { maxLength: 20 })
  .map((rows) =>
    rows.map(([minute, kind, amount], index) => at(minute, kind, amount / 1000, { id: `${index}` })),
  );

test('comes to the same balance in any order of arrival, with repeats and ties', () => {
  const withArrivals = history.chain((entries) =>
    fc.tuple(
      fc.constant(entries),
      fc.shuffledSubarray([...entries, ...entries], { minLength: entries.length * 2 }),
    ),
  );
  fc.assert(
    fc.property(withArrivals, ([entries, arrivals]) => {
      expect(after(7, ...arrivals)).toEqual(after(7, ...entries));
    }),
    { seed: 1 },
  );
});

test('can go on from the balance stored with any movement', () => {
  fc.assert(
    fc.property(history, (entries) => {
      const whole = replay(openingBalance(7), entries);
      whole.entries.forEach(({ quantity, needsCount, countedAt }, index) => {
        const rest = whole.entries.slice(index + 1);
        expect(replay({ quantity, needsCount, countedAt }, rest).balance).toEqual(whole.balance);
      });
    }),
    { seed: 1 },
  );
});
