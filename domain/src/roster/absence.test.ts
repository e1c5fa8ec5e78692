import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addDays } from '../calendar';
import { absenceTotals, createAbsenceCheck, unavailableDays } from './absence';
import { spanAt } from './shift';

const JANUARY = { from: '2027-01-01', to: '2027-01-31' };
const away = (type, from, to = from, halfDay = false) => ({ memberId: 'mira', type, from, to, halfDay });
const totalsOf = (...absences) => absenceTotals(absences, JANUARY).get('mira');

const anyAbsences = (halfDays) =>
  fc.array(
    fc
      .tuple(fc.constantFrom('leave', 'sick'), fc.integer({ min: -5, max: 35 }), fc.nat(6), halfDays)
      .map(([type, offset, more, halfDay]) =>
        away(
          type,
          addDays(JANUARY.from, offset),
          addDays(JANUARY.from, offset + (halfDay ? 0 : more)),
          halfDay,
        ),
      ),
  );

describe('days of absence', () => {
  test('count only within the range', () => {
    expect(totalsOf(away('leave', '2026-12-28', '2027-01-03'), away('sick', '2027-03-01'))).toEqual({
      leaveDays: 3,
      sickDays: 0,
    });
  });

  test('count as sickness when someone falls ill on leave', () => {
    expect(
      totalsOf(away('sick', '2027-01-06', '2027-01-07'), away('leave', '2027-01-04', '2027-01-08')),
    ).toEqual({ leaveDays: 3, sickDays: 2 });
  });

  test('count a half day as a half, even if it was approved twice', () => {
    const half = away('leave', '2027-01-06', '2027-01-06', true);
    expect(totalsOf(half, half)).toEqual({ leaveDays: 0.5, sickDays: 0 });
  });

  test('add up to the unavailable days, in whatever order they were approved', () => {
    fc.assert(
      fc.property(anyAbsences(fc.boolean()), (absences) => {
        const { leaveDays = 0, sickDays = 0 } = totalsOf(...absences) ?? {};
        const days = unavailableDays(absences, JANUARY);
        expect(leaveDays + sickDays).toBe(days.reduce((sum, { halfDay }) => sum + (halfDay ? 0.5 : 1), 0));
        expect(totalsOf(...absences.toReversed())).toEqual(totalsOf(...absences));
      }),
      { seed: 1 },
    );
  });

  test('look the same to colleagues, whatever their reason', () => {
    fc.assert(
      fc.property(anyAbsences(fc.constant(false)), (absences) => {
        const allLeave = absences.map((absence) => ({ ...absence, type: 'leave' })).toReversed();
        expect(unavailableDays(absences, JANUARY)).toEqual(unavailableDays(allLeave, JANUARY));
      }),
      { seed: 1 },
    );
  });
});

describe('the warning for a shift during an absence on 7 January', () => {
  const meetsAbsence = createAbsenceCheck(
    unavailableDays([away('leave', '2027-01-07')], JANUARY),
    'Europe/Berlin',
  );

  test.each([
    ['mira', '2027-01-07', '00:30', '06:00', true],
    ['mira', '2027-01-06', '18:00', '01:00', true],
    ['mira', '2027-01-06', '18:00', '00:00', false],
    ['mira', '2027-01-08', '00:00', '06:00', false],
    ['rui', '2027-01-07', '09:00', '17:00', false],
  ])('for %s on %s from %s to %s is %s', (memberId, date, start, end, warns) => {
    expect(meetsAbsence({ memberId, ...spanAt({ date, start, end }, 'Europe/Berlin') })).toBe(warns);
  });
});
