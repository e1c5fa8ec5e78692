import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addDays, datesIn } from '../calendar';
import { createFormat } from '../i18n/format';
import { LANGUAGES } from '../languages';
import { understand } from './understand';

const WEDNESDAY = '2027-01-06';

function meaningOf(question, language = 'en') {
  const { topic, period } = understand(question, language, WEDNESDAY);
  return [topic, ...new Set(Object.values(period ?? {}).map((date) => date.slice(5)))].join(' ');
}

describe('the days that a question names, asked on Wednesday 6 January', () => {
  test.each([
    ['Wednesday?', '01-06'],
    ['next Wednesday', '01-13'],
    ['next Friday', '01-08'],
    ['Friday next week', '01-15'],
    ['last Wednesday', '12-30'],
    ['Did I work on Monday?', '01-04'],
    ['from Monday to Friday', '01-11 01-15'],
    ['today or tomorrow', '01-06 01-07'],
    ['next weekend', '01-16 01-17'],
    ['the week after next', '01-18 01-24'],
    ['my next shift this week', '01-04 01-10'],
    ['the next 3 days', '01-06 01-08'],
    ['in 3 days', '01-09'],
    ['in two weeks', '01-18 01-24'],
    ['2 days ago', '01-04'],
    ['Do I start at 5 on Friday?', '01-08'],
    ['Do I work Friday 5 to 11?', '01-08'],
    ['Do I start tomorrow at 10.10?', '01-07'],
    ['Friday the 22nd', '01-22'],
    ['on the 3rd', '02-03'],
    ['December 28', '12-28'],
    ['from 28 January to 3 February', '01-28 02-03'],
    ['2/1', '01-02'],
    ['2027-01-15', '01-15'],
    ['last month', '12-01 12-31'],
  ])('%s', (question, days) => expect(meaningOf(question)).toBe(`shifts ${days}`));

  test.each(LANGUAGES)('include every date of a year, as the app writes it in %s', (language) => {
    const format = createFormat(language, 'UTC');
    for (const date of datesIn({ from: '2027-01-01', to: '2027-12-31' }).filter((_, day) => day % 5 === 0)) {
      for (const written of [format.date(date, 'long'), format.date(date, 'numeric')]) {
        expect(understand(written, language, addDays(date, -20)).period, written).toEqual({
          from: date,
          to: date,
        });
      }
    }
  });

  test('do not spill into the next month when the day does not exist', () => {
    expect(meaningOf('Do I work on 31.02.?')).toBe('unknown');
    expect(meaningOf('Do I work on 30 February?')).toBe('shifts 02-01 02-28');
  });

  test('never end before they start, whatever is typed', () => {
    const words =
      'next last ago days week weekend month friday monday may tomorrow 0 3 31 99 0.0 31.12.99999 9999-99-99';
    const question = fc.array(fc.oneof(fc.constantFrom(...words.split(' ')), fc.string({ unit: 'binary' })));
    fc.assert(
      fc.property(question, (parts) => {
        const { period } = understand(parts.join(' '), 'en', WEDNESDAY);
        return !period || period.from <= period.to;
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

test("a question is understood in another language than the app's, in capitals and without accents", () => {
  expect(meaningOf('YARIN CALISIYOR MUYUM', 'de')).toBe('shifts 01-07');
  expect(meaningOf('ile godzin mam w przyszlym tygodniu', 'de')).toBe('hours 01-11 01-17');
});

test('a question about one kind of request is narrowed to it', () => {
  const typeIn = (question) => understand(question, 'en', WEDNESDAY).requestType;
  expect(['Is my holiday approved?', 'And my sick leave?', 'My requests'].map(typeIn)).toEqual([
    'leave',
    'sick',
    undefined,
  ]);
});
