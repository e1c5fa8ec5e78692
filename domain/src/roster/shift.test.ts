import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addMs, MINUTE_MS } from '../calendar';
import { overlaps, plannedMin, shiftProblem, spanAt, wallTimesOf } from './shift';

const BERLIN = 'Europe/Berlin';
const shift = (date, start, end, breakMin = 0) => ({ ...spanAt({ date, start, end }, BERLIN), breakMin });

describe('a shift', () => {
  test.each([
    ['09:00', '09:00', 0, 'shift_reversed'],
    ['06:00', '22:00', 0, undefined],
    ['06:00', '22:01', 0, 'shift_too_long'],
    ['17:00', '16:00', 0, 'shift_too_long'],
    ['09:00', '10:00', 59, undefined],
    ['09:00', '10:00', 60, 'shift_all_break'],
  ])('from %s to %s with a break of %i min has the problem %s', (start, end, breakMin, code) => {
    expect(shiftProblem(shift('2027-01-06', start, end, breakMin))?.code).toBe(code);
  });

  test('ends on the next day when its end is before its start', () => {
    expect(shift('2027-01-31', '22:30', '01:15')).toMatchObject({
      start: '2027-01-31T21:30:00.000Z',
      end: '2027-02-01T00:15:00.000Z',
    });
  });

  test('has its real length in a night in which the clocks change', () => {
    expect(plannedMin([shift('2027-03-27', '22:00', '06:00')])).toBe(420);
    expect(plannedMin([shift('2027-10-30', '22:00', '06:00', 30)])).toBe(510);
  });

  test('does not overlap one that it only touches', () => {
    const early = shift('2027-01-06', '07:00', '15:00');
    expect(overlaps(early, shift('2027-01-06', '15:00', '23:00'))).toBe(false);
    expect(overlaps(early, shift('2027-01-06', '14:59', '23:00'))).toBe(true);
  });

  test('does not move when it is opened and saved again, even in the hour that repeats', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 360 }), fc.integer({ min: 1, max: 180 }), (offset, length) => {
        const start = addMs('2027-10-30T21:00:00.000Z', offset * MINUTE_MS);
        const span = { start, end: addMs(start, length * MINUTE_MS) };
        expect(spanAt(wallTimesOf(span, BERLIN), BERLIN, span)).toEqual(span);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });

  test('keeps a start at the second 02:30 when only its end is edited', () => {
    const span = { start: '2027-10-31T01:30:00.000Z', end: '2027-10-31T03:00:00.000Z' };
    expect(spanAt({ date: '2027-10-31', start: '02:30', end: '05:00' }, BERLIN, span).start).toBe(span.start);
  });
});
