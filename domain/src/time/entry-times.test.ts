import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addMs, DAY_MS, HOUR_MS } from '../calendar';
import { stampsOf, timesProblem, typedTimesOf } from './entry-times';
import { workedMinutes } from './pay';

const BERLIN = 'Europe/Berlin';

describe('typed times', () => {
  test('put an end before the start on the next day', () => {
    expect(stampsOf({ date: '2027-01-31', start: '22:30', end: '01:15' }, BERLIN)).toEqual({
      clockIn: '2027-01-31T21:30:00.000Z',
      clockOut: '2027-02-01T00:15:00.000Z',
    });
  });

  test.each([
    ['first', '2027-10-31T00:30:20.000Z', 210],
    ['second', '2027-10-31T01:30:20.000Z', 150],
  ])('leave a start at the %s 02:30 alone when only the end is edited', (_, clockIn, minutes) => {
    const original = { clockIn, clockOut: '2027-10-31T03:00:00.000Z' };
    const stamps = stampsOf({ date: '2027-10-31', start: '02:30', end: '05:00' }, BERLIN, original);
    expect(stamps.clockIn).toBe(clockIn);
    expect(workedMinutes({ ...stamps, breakMin: 0 })).toBe(minutes);
  });

  test('move the end along when the day is changed', () => {
    const original = { clockIn: '2027-01-05T08:00:10.000Z', clockOut: '2027-01-05T16:00:10.000Z' };
    expect(stampsOf({ date: '2027-01-04', start: '09:00', end: '17:00' }, BERLIN, original).clockOut).toBe(
      '2027-01-04T16:00:00.000Z',
    );
  });

  test('give back the very stamps when nothing is touched', () => {
    const zone = fc.constantFrom(BERLIN, 'Europe/Lisbon', 'Australia/Lord_Howe', 'Asia/Kathmandu');
    fc.assert(
      fc.property(zone, fc.nat(2 * DAY_MS), fc.nat(30 * HOUR_MS), (timezone, offset, length) => {
        const clockIn = addMs('2027-10-30T00:00:00.000Z', offset);
        const original = { clockIn, clockOut: addMs(clockIn, length) };
        expect(stampsOf(typedTimesOf(original, timezone), timezone, original)).toEqual(original);
      }),
      { seed: 4 },
    );
  });
});

test.each([
  ['06T09:00', '06T12:00', 0, null],
  ['06T12:01', null, 0, 'time_in_future'],
  ['06T09:00', '06T12:01', 0, 'time_in_future'],
  ['06T09:00', '06T09:00', 0, 'end_before_start'],
  ['05T09:00', '06T09:01', 0, 'entry_too_long'],
  ['06T09:00', '06T10:00', 61, 'break_too_long'],
  ['06T11:30', null, 31, 'break_too_long'],
])('at noon on the 6th, %s to %s with a break of %i has the problem %s', (start, end, breakMin, code) => {
  const at = (time) => time && `2027-01-${time}:00.000Z`;
  expect(
    timesProblem({ clockIn: at(start), clockOut: at(end), breakMin }, at('06T12:00'))?.code ?? null,
  ).toBe(code);
});
