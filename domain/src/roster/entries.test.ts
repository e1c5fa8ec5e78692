import { describe, expect, test } from 'vitest';
import { rosterEntries } from './entries';
import { spanAt } from './shift';

const BERLIN = 'Europe/Berlin';
const WEEK = { from: '2027-01-04', to: '2027-01-10' };
const sundayNight = {
  id: 'shift',
  memberId: 'mira',
  date: WEEK.to,
  ...spanAt({ date: WEEK.to, start: '18:00', end: '01:00' }, BERLIN),
};
const entriesWith = (sources) =>
  rosterEntries({ shifts: [sundayNight], unavailable: [], requests: [], ...sources }, WEEK, BERLIN);

describe('a week with a shift on Sunday night', () => {
  test.each([
    ['pending', ['2027-01-09', '2027-01-10']],
    ['approved', ['2027-01-09']],
    ['declined', []],
    ['withdrawn', []],
  ])('marks preferred days from Saturday to Monday that are %s on %j', (status, dates) => {
    const request = {
      id: 'wish',
      memberId: 'mira',
      type: 'preferredDay',
      from: '2027-01-09',
      to: '2027-01-11',
      status,
    };
    const markers = entriesWith({ requests: [request] }).filter(({ kind }) => kind === 'preferred');
    expect(markers.map(({ date }) => date)).toEqual(dates);
  });

  test('warns of leave that begins on the Monday after it', () => {
    const unavailable = [{ memberId: 'mira', date: '2027-01-11', halfDay: false }];
    expect(entriesWith({ unavailable })).toMatchObject([{ kind: 'shift', meetsAbsence: true }]);
  });
});
