import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addMs, HOUR_MS } from '../calendar';
import { attendanceAt, colleaguesDuring } from './attendance';
import { firstNameOf, partOfDay } from './greeting';

/** Hours after midnight in Berlin. */
const at = (hours) => addMs('2027-01-05T23:00:00.000Z', hours * HOUR_MS);
const shift = (memberId, from, to) => ({ memberId, start: at(from), end: at(to) });
const attendance = (hour, shifts, clockedIn = []) =>
  attendanceAt(
    shifts,
    clockedIn.map((memberId) => ({ memberId })),
    at(hour),
    'Europe/Berlin',
  );

describe('on shift now', () => {
  test('are those whose shift has begun and not ended, also since last night', () => {
    const shifts = [shift('night', -2, 7), shift('left', -2, 6), shift('begins', 6, 14)];
    expect(attendance(6, shifts).current.map(({ memberId }) => memberId)).toEqual(['night', 'begins']);
  });

  test('is whoever is clocked in: early, in overtime or without a shift', () => {
    const [over, coming] = [shift('late', 6, 14), shift('early', 15, 23)];
    expect(attendance(14.5, [over, coming], ['late', 'early', 'helper'])).toEqual({
      current: [
        { memberId: 'late', shift: over, open: { memberId: 'late' } },
        { memberId: 'early', shift: coming, open: { memberId: 'early' } },
        { memberId: 'helper', shift: undefined, open: { memberId: 'helper' } },
      ],
      later: [],
    });
  });

  test("leaves the second half of a split day for later, and tomorrow's shift out", () => {
    const shifts = [shift('mira', 10, 14), shift('mira', 18, 23), shift('mira', 34, 38)];
    expect(attendance(12, shifts, ['mira'])).toMatchObject({
      current: [{ shift: shifts[0] }],
      later: [shifts[1]],
    });
  });

  test('names each person who is planned or clocked in exactly once', () => {
    const people = ['a', 'b', 'c'];
    const plans = fc.array(
      fc.tuple(
        fc.constantFrom(...people),
        fc.integer({ min: -24, max: 47 }),
        fc.integer({ min: 1, max: 16 }),
      ),
    );
    fc.assert(
      fc.property(plans, fc.subarray(people), fc.nat(23), (plan, clockedIn, hour) => {
        const shifts = plan.map(([who, from, hours]) => shift(who, from, from + hours));
        const isPlanned = (person) =>
          plan.some(([who, from, hours]) => who === person && from <= hour && hour < from + hours);
        const named = attendance(hour, shifts, clockedIn).current.map(({ memberId }) => memberId);
        expect(named.sort()).toEqual(
          people.filter((person) => clockedIn.includes(person) || isPlanned(person)),
        );
      }),
      { seed: 1 },
    );
  });
});

test('colleagues are the others whose shifts overlap, once each, and not those who only take over', () => {
  const own = shift('mira', 10, 18);
  const shifts = [own, shift('rui', 8, 11), shift('rui', 17, 22), shift('carla', 18, 23)];
  expect(colleaguesDuring(own, shifts)).toEqual(['rui']);
});

test('the greeting takes the first name, and counts the small hours to the evening', () => {
  expect(['Aylin Nur Yıldız', 'Rui'].map(firstNameOf)).toEqual(['Aylin', 'Rui']);
  expect(['01:30', '05:00', '11:00', '18:00'].map(partOfDay)).toEqual([
    'evening',
    'morning',
    'day',
    'evening',
  ]);
});
