import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addMs, HOUR_MS } from '../calendar';
import { overlaps, shiftProblem, spanAt } from './shift';
import { copyWeek } from './week-copy';

const timezone = 'Europe/Berlin';
const EMPTY_WEEK = { planned: [], unavailable: [], teamIds: new Set(['mira', 'rui']), timezone };
const shift = (memberId, date, start = '09:00', end = '17:00') => ({
  memberId,
  breakMin: 0,
  ...spanAt({ date, start, end }, timezone),
});

describe('copying a week', () => {
  test('keeps the times on the wall clock when the clocks change in between', () => {
    const { copies } = copyWeek([shift('mira', '2027-03-26', '18:00', '01:00')], EMPTY_WEEK);
    expect(copies).toEqual([shift('mira', '2027-04-02', '18:00', '01:00')]);
  });

  test('says why it skipped each shift', () => {
    const lastWeek = [
      shift('gone', '2027-01-04'),
      shift('mira', '2027-01-04'),
      shift('rui', '2027-01-04'),
      shift('rui', '2027-01-05'),
    ];
    const target = {
      ...EMPTY_WEEK,
      planned: [shift('mira', '2027-01-11', '16:00', '20:00')],
      unavailable: [{ memberId: 'rui', date: '2027-01-11', halfDay: false }],
    };
    expect(copyWeek(lastWeek, target)).toEqual({
      copies: [shift('rui', '2027-01-12')],
      skipped: [
        { shift: shift('gone', '2027-01-11'), reason: 'leftTeam' },
        { shift: shift('mira', '2027-01-11'), reason: 'overlap' },
        { shift: shift('rui', '2027-01-11'), reason: 'unavailable' },
      ],
    });
  });

  test("minds last Sunday's night shift, which reaches into the week", () => {
    const lastWeek = [
      shift('mira', '2027-01-04', '05:00', '09:00'),
      shift('mira', '2027-01-10', '22:00', '06:00'),
    ];
    expect(copyWeek(lastWeek, EMPTY_WEEK).skipped).toEqual([
      { shift: shift('mira', '2027-01-11', '05:00', '09:00'), reason: 'overlap' },
    ]);
  });

  test('skips a shift that the longer night would take past 16 hours', () => {
    expect(copyWeek([shift('mira', '2027-10-23', '14:00', '06:00')], EMPTY_WEEK).skipped).toMatchObject([
      { reason: 'clockChange' },
    ]);
  });

  test('gives only shifts that the server accepts, and nothing the second time', () => {
    const weekFrom = (monday) =>
      fc.array(
        fc
          .tuple(fc.constantFrom('mira', 'rui'), fc.nat(167), fc.integer({ min: 1, max: 16 }))
          .map(([memberId, hour, hours]) => ({
            memberId,
            breakMin: 0,
            start: addMs(monday, hour * HOUR_MS),
            end: addMs(monday, (hour + hours) * HOUR_MS),
          })),
      );
    fc.assert(
      fc.property(
        weekFrom('2027-10-17T22:00:00.000Z'),
        weekFrom('2027-10-24T22:00:00.000Z'),
        (lastWeek, planned) => {
          const { copies, skipped } = copyWeek(lastWeek, { ...EMPTY_WEEK, planned });
          expect(copies.length + skipped.length).toBe(lastWeek.length);
          for (const copy of copies) {
            const others = [...lastWeek, ...planned, ...copies].filter(
              (other) => other !== copy && other.memberId === copy.memberId,
            );
            expect(others.filter((other) => overlaps(copy, other))).toEqual([]);
            expect(shiftProblem(copy)).toBeNull();
          }
          expect(copyWeek(lastWeek, { ...EMPTY_WEEK, planned: [...planned, ...copies] }).copies).toEqual([]);
        },
      ),
      { seed: 1 },
    );
  });
});
