import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY_MS, daysBetween, toInstant } from '../calendar';
import { intervalText } from './intervals';
import { minutesBetween } from './pay';

const start = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2035, 0) });
const length = fc.nat(DAY_MS / 2);

test.each(['Europe/Berlin', 'America/St_Johns', 'Asia/Kathmandu'])(
  'an interval in %s reads as Intl has it, from instants and from milliseconds alike',
  (timeZone) => {
    const { format } = new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'short' });
    const property = fc.property(start, length, (startMs, lengthMs) => {
      const moments = [startMs, startMs + lengthMs];
      const [[firstDay, from], [lastDay, to]] = moments.map((moment) => format(moment).split(' '));
      const expected = `${from}–${to}${daysBetween(firstDay, lastDay) ? '+1' : ''}`;

      expect(intervalText(...moments, timeZone)).toBe(expected);
      expect(intervalText(...moments.map(toInstant), timeZone)).toBe(expected);
      expect(minutesBetween(...moments)).toBe(minutesBetween(...moments.map(toInstant)));
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  },
);
