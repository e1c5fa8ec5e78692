import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addMs, DAY_MS, MINUTE_MS, msBetween } from '../calendar';
import { afterWrongPin, isPin, lockMinutesLeft } from './pin';

const NOW = '2027-01-06T10:00:00.000Z';

test('a PIN is exactly four of the digits 0 to 9', () => {
  expect(['0070', '70', '', '12345', '12 4', '123\n', '١٢٣٤', '1e10'].filter(isPin)).toEqual(['0070']);
});

test('a lock is a repeated one within a day of the last', () => {
  const fifthTry = (lockedUntil) => afterWrongPin({ wrongPins: 4, lockedUntil }, NOW).isRepeatedLock;
  expect([null, addMs(NOW, 1 - DAY_MS), addMs(NOW, -DAY_MS)].map(fifthTry)).toEqual([false, true, false]);
});

test('however guesses are spaced, any six that count span at least five minutes', () => {
  const pauses = fc.array(fc.integer({ min: 0, max: MINUTE_MS }), { minLength: 60, maxLength: 100 });
  const holds = fc.property(pauses, (pausesMs) => {
    const counted = [];
    let [now, lock] = [NOW, { wrongPins: 0, lockedUntil: null }];
    for (const pauseMs of pausesMs) {
      now = addMs(now, pauseMs);
      if (lockMinutesLeft(lock.lockedUntil, now) > 0) continue;
      counted.push(now);
      lock = afterWrongPin(lock, now);
    }
    return counted.slice(5).every((sixth, index) => msBetween(counted[index], sixth) >= 5 * MINUTE_MS);
  });
  fc.assert(holds, { seed: 1 });
});
