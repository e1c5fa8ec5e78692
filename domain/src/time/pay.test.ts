import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addMs, instantAt, MINUTE_MS } from '../calendar';
import { minutesSoFar, payCents, payOf, totalOf, workedMinutes } from './pay';

const berlin = (date, time) => instantAt(date, time, 'Europe/Berlin');
const worked = (clockIn, clockOut, breakMin = 0) => ({ clockIn, clockOut, breakMin });

describe('minutes', () => {
  test('follow the real length of a night in which the clocks change', () => {
    expect(workedMinutes(worked(berlin('2027-03-27', '22:00'), berlin('2027-03-28', '06:00')))).toBe(420);
    expect(workedMinutes(worked(berlin('2027-10-30', '22:00'), berlin('2027-10-31', '06:00')))).toBe(540);
  });

  test('are the difference of the times shown, whatever the seconds', () => {
    expect(workedMinutes(worked('2027-01-05T09:00:59.999Z', '2027-01-05T10:00:00.000Z'))).toBe(60);
    expect(workedMinutes(worked('2027-01-05T09:00:00.000Z', '2027-01-05T10:00:59.999Z'))).toBe(60);
  });

  test('are neither lost nor doubled when an entry is split', () => {
    const ms = fc.integer({ min: 0, max: 600 * MINUTE_MS });
    fc.assert(
      fc.property(ms, ms, ms, (offset, first, second) => {
        const start = addMs('2027-03-27T20:00:00.000Z', offset);
        const [middle, end] = [addMs(start, first), addMs(start, first + second)];
        expect(workedMinutes(worked(start, middle)) + workedMinutes(worked(middle, end))).toBe(
          workedMinutes(worked(start, end)),
        );
      }),
      { seed: 1 },
    );
  });

  test('stand still during a break', () => {
    const entry = {
      ...worked('2027-01-05T09:00:00.000Z', null, 10),
      breakStartedAt: '2027-01-05T11:00:00.000Z',
    };
    expect(minutesSoFar(entry, '2027-01-05T11:20:00.000Z')).toBe(110);
    expect(minutesSoFar({ ...entry, breakStartedAt: null }, '2027-01-05T11:20:00.000Z')).toBe(130);
  });
});

describe('pay', () => {
  test('is 24.50 for two hours with a 15 minute break at 14.00', () => {
    expect(payOf(worked(berlin('2027-01-05', '09:00'), berlin('2027-01-05', '11:00'), 15), 1400)).toEqual({
      workedMin: 105,
      breakMin: 15,
      earningsCents: 2450,
    });
  });

  test('rounds half up where floating point would not', () => {
    expect(payCents(69, 1390)).toBe(1599);
  });

  test('is never more than half a cent from the exact amount', () => {
    fc.assert(
      fc.property(fc.nat(24 * 60), fc.nat(100_000_000), (minutes, wage) => {
        const sixtiethsOff = BigInt(payCents(minutes, wage)) * 60n - BigInt(minutes) * BigInt(wage);
        expect(sixtiethsOff > -30n && sixtiethsOff <= 30n).toBe(true);
      }),
      { seed: 2, numRuns: 1000 },
    );
  });
});

describe('a total', () => {
  const quarter = worked(berlin('2027-01-05', '09:00'), berlin('2027-01-05', '09:15'));

  test('is the sum of its rounded rows', () => {
    expect(totalOf([payOf(quarter, 1390), payOf(quarter, 1390)]).earningsCents).toBe(696);
  });

  test('is missing, not 0, without a wage', () => {
    expect(totalOf([payOf(quarter, null)])).toEqual({ workedMin: 15, breakMin: 0, earningsCents: null });
    expect(totalOf([]).earningsCents).toBe(0);
  });
});
