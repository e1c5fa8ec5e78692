import { describe, expect, test } from 'vitest';
import { stampsOf } from './entry-times';
import { judgeEntries } from './remarks';

const NOW = '2027-01-10T12:00:00.000Z';

/** Reads `5 09:00-17:00 30`: the day in January, the times and the break. */
function entry(text) {
  const [day, times, breakMin = 0] = text.split(' ');
  const [start, end] = times.split('-');
  const date = `2027-01-${day.padStart(2, '0')}`;
  const stamps = stampsOf({ date, start, end: end || null }, 'UTC');
  return {
    id: text,
    date,
    ...stamps,
    breakMin: Number(breakMin),
    flag: null,
    selfReported: false,
    mocked: false,
  };
}

function shift(text) {
  const { clockIn, clockOut, ...rest } = entry(text);
  return { ...rest, start: clockIn, end: clockOut };
}

function judge(entries, shifts = []) {
  const record = {
    entries: entries.map(entry),
    shifts: shifts.map(shift),
    hasWage: true,
    disputedIds: new Set(),
  };
  const { verdicts, missed } = judgeEntries(record, NOW);
  return {
    remarks: entries.map((id) => verdicts.get(id).remarks.join()),
    planned: entries.map((id) => verdicts.get(id).planned?.id),
    missed: missed.map(({ id }) => id),
  };
}

test.each([
  [['5 09:00-15:00'], ['']],
  [['5 09:00-15:01'], ['short_break']],
  [['5 09:00-17:00 29'], ['short_break']],
  [['5 09:00-18:30 30'], ['']],
  [['5 09:00-18:45 44'], ['short_break']],
  [['5 09:00-19:45 45'], ['']],
  [['5 09:00-19:46 45'], ['long_day']],
  [
    ['5 09:00-13:00', '5 13:30-17:30'],
    ['', ''],
  ],
  [
    ['5 09:00-13:00 20', '5 13:10-17:30'],
    ['short_break', 'short_break'],
  ],
  [
    ['5 09:00-11:00', '5 15:00-22:00'],
    ['', 'short_break'],
  ],
  [
    ['5 08:00-13:30', '5 17:00-22:00'],
    ['long_day', 'long_day'],
  ],
  [
    ['5 18:00-23:00', '6 10:00-14:00'],
    ['', ''],
  ],
  [
    ['5 18:00-23:01', '6 10:00-14:00'],
    ['', 'short_rest'],
  ],
  [
    ['5 19:00-23:50', '6 00:20-02:00', '6 10:00-12:00'],
    ['', '', 'short_rest'],
  ],
  [['9 20:00-'], ['']],
  [['9 19:59-'], ['open_too_long']],
])('the working-time remarks on %j are %j', (entries, remarks) => {
  expect(judge(entries).remarks).toEqual(remarks);
});

test('names what is unusual about an entry itself', () => {
  const odd = { ...entry('5 09:00-12:00'), flag: 'deactivated', selfReported: true, mocked: true };
  const { verdicts } = judgeEntries(
    { entries: [odd], shifts: [], hasWage: false, disputedIds: new Set([odd.id]) },
    NOW,
  );
  expect(verdicts.get(odd.id).remarks).toEqual([
    'deactivated',
    'self_reported',
    'mocked_location',
    'correction_asked',
    'no_wage',
  ]);
});

describe('beside the plan', () => {
  test('half an hour off is ordinary, and more is not', () => {
    expect(judge(['5 08:30-13:30'], ['5 09:00-13:00']).remarks).toEqual(['']);
    expect(judge(['5 09:31-13:00'], ['5 09:00-13:00']).remarks).toEqual(['far_from_plan']);
    expect(judge(['5 09:00-12:29'], ['5 09:00-13:00']).remarks).toEqual(['far_from_plan']);
  });

  test('one shift may be worked in two entries, and two that touch in one', () => {
    expect(judge(['5 09:00-12:00', '5 12:30-17:00'], ['5 09:00-17:00']).remarks).toEqual(['', '']);
    expect(judge(['5 09:00-14:00'], ['5 09:00-12:00', '5 12:00-14:00'])).toMatchObject({
      remarks: [''],
      missed: [],
    });
  });

  test('a clock-in before midnight finds the shift that starts after it', () => {
    expect(judge(['5 23:55-04:00'], ['6 00:00-04:00'])).toEqual({
      remarks: [''],
      planned: ['6 00:00-04:00'],
      missed: [],
    });
  });

  test('a shift worked at another time of its day is far from plan, not missed', () => {
    expect(judge(['5 17:00-21:00'], ['5 09:00-13:00'])).toMatchObject({
      remarks: ['far_from_plan'],
      missed: [],
    });
  });

  test('a shift is missed once it is over', () => {
    const shifts = ['5 09:00-12:00', '5 17:00-21:00', '10 09:00-13:00'];
    expect(judge(['5 09:00-12:00'], shifts).missed).toEqual(['5 17:00-21:00']);
  });

  test('a forgotten clock-out does not pass for the next days’ shifts', () => {
    expect(judge(['5 17:00-'], ['5 17:00-22:00', '6 16:00-22:00'])).toMatchObject({
      planned: ['5 17:00-22:00'],
      missed: ['6 16:00-22:00'],
    });
  });
});
