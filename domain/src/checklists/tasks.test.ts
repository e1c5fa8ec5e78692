import { expect, test } from 'vitest';
import { instantAt } from '../calendar';
import { runDate, shiftAtHand } from './day';
import { agendaOf, blankRun } from './tasks';

const BERLIN = 'Europe/Berlin';
const at = (day, time) => instantAt(`2027-01-0${day}`, time, BERLIN);
const template = (kind) => ({ id: kind, kind, title: kind, items: [] });

const lunch = { id: 'lunch', start: at(5, '11:00'), end: at(5, '14:00'), templateIds: [] };
const evening = {
  id: 'evening',
  start: at(5, '18:00'),
  end: at(6, '00:00'),
  templateIds: ['closing', 'hygiene', 'gone'],
};
const nextDay = { id: 'nextDay', start: at(6, '12:00'), end: at(6, '18:00'), templateIds: [] };
const board = {
  templates: ['custom', 'closing', 'hygiene', 'opening'].map(template),
  shifts: [lunch, evening, nextDay],
  runs: [],
};

test.each([
  [at(5, '07:00'), lunch],
  [at(5, '15:00'), lunch],
  [at(5, '17:00'), evening],
  [at(6, '00:30'), evening],
  [at(6, '03:01'), nextDay],
  [at(7, '09:00'), undefined],
])('the shift at hand at %s is the nearest one of that working day', (now, shift) => {
  expect(shiftAtHand(board.shifts, now, BERLIN)).toBe(shift);
});

test('without a shift, only closing in the small hours counts for the day before', () => {
  expect(runDate('closing', undefined, at(6, '00:30'), BERLIN)).toBe('2027-01-05');
  expect(runDate('closing', undefined, at(6, '05:00'), BERLIN)).toBe('2027-01-06');
  expect(runDate('opening', undefined, at(6, '03:30'), BERLIN)).toBe('2027-01-06');
});

test('closing at 00:30 is not taken for the closing of a shift that starts later that day', () => {
  expect(runDate('closing', nextDay, at(6, '00:30'), BERLIN)).toBe('2027-01-05');
  expect(runDate('closing', { ...nextDay, start: at(6, '00:00') }, at(6, '04:00'), BERLIN)).toBe(
    '2027-01-06',
  );
});

test("a colleague's closing counts for my shift, but their temperature check does not", () => {
  const runs = ['closing', 'hygiene'].map((templateId) =>
    blankRun(board, { id: `their ${templateId}`, templateId, memberId: 'colleague' }, at(5, '23:00'), BERLIN),
  );
  const { ofShift, daily, other } = agendaOf({ ...board, runs }, at(6, '00:30'), BERLIN);

  const summary = (tasks) => tasks.map((task) => [task.template.id, task.run?.id]);
  expect(summary(ofShift)).toEqual([
    ['hygiene', undefined],
    ['closing', 'their closing'],
  ]);
  expect(summary(daily)).toEqual([['opening', undefined]]);
  expect(summary(other)).toEqual([['custom', undefined]]);
});
