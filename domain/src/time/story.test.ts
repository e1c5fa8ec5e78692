import { expect, test } from 'vitest';
import { storyOf } from './story';

const at = (time) => time && `2027-01-05T${time}:00.000Z`;
const times = (start, end = null) => ({ clockIn: at(start), clockOut: at(end), breakMin: 0 });
const told = (entry) => storyOf(entry).map((step) => `${step.at.slice(11, 16)} ${step.action}`);

test('tells the punches as they were stamped, between the edits that moved them', () => {
  const history = [
    { action: 'edited', at: at('10:00'), before: times('09:10'), after: times('09:00') },
    { action: 'corrected', at: at('18:00'), before: times('09:00', '16:40'), after: times('09:00', '17:00') },
  ];
  expect(told({ ...times('09:00', '17:00'), source: 'phone', outSource: 'kiosk', history })).toEqual([
    '09:10 clocked_in',
    '10:00 edited',
    '16:40 clocked_out',
    '18:00 corrected',
  ]);
});

test('invents no punch for times that were typed', () => {
  const typed = { ...times('09:00', '17:00'), outSource: null };
  const step = { at: at('20:00'), after: typed };
  expect(told({ ...typed, source: 'manual', history: [{ ...step, action: 'added', before: null }] })).toEqual(
    ['20:00 added'],
  );
  expect(
    told({
      ...typed,
      source: 'phone',
      history: [{ ...step, action: 'self_reported', before: times('09:00') }],
    }),
  ).toEqual(['09:00 clocked_in', '20:00 self_reported']);
});
