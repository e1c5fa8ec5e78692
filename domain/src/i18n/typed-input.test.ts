import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../calendar';
import { LANGUAGES } from '../languages';
import { parseCoordinates } from './coordinates';
import { parseCents, parseDecimal } from './decimal';
import { createFormat } from './format';
import { parseDate, parseTime } from './typed-time';

const formats = fc.constantFrom(...LANGUAGES.map((language) => createFormat(language, 'Europe/Berlin')));

test.each([
  ['9', '09:00'],
  ['17', '17:00'],
  ['930', '09:30'],
  ['1730', '17:30'],
  ['17.30', '17:30'],
  ['9h05', '09:05'],
  ['17:', '17:00'],
  ['24', '00:00'],
  ['0', '00:00'],
  ['25', null],
  ['9:5', null],
  ['1760', null],
  ['noon', null],
  ['', null],
])('the time typed as "%s" is %s', (typed, time) => {
  expect(parseTime(typed)).toBe(time);
});

test.each([
  ['7.1.2027', '2027-01-07'],
  ['07/01/2027', '2027-01-07'],
  ['7,1,2027', '2027-01-07'],
  ['07012027', '2027-01-07'],
  ['2027-01-07', '2027-01-07'],
  ['29.2.2027', null],
  ['1/13/2027', null],
  ['7.1.27', null],
  ['', null],
])('the date typed as "%s" is %s', (typed, date) => {
  expect(parseDate(typed)).toBe(date);
});

test('each language reads back the dates and amounts that it shows in a field', () => {
  fc.assert(
    fc.property(formats, fc.nat(50_000), (format, number) => {
      const date = addDays('1940-01-01', number);
      expect(parseDate(format.date(date, 'numeric'))).toBe(date);
      expect(parseCents(format.plain(number / 100, 2))).toBe(number);
      expect(parseDecimal(format.plain(number / 1000))).toBe(number / 1000);
    }),
    { seed: 1 },
  );
});

test('an amount with three decimals is refused, since it may have meant thousands', () => {
  expect(parseCents('1.375')).toBeNull();
});

test.each([
  ['48.13743, 11.57549', { lat: 48.13743, lng: 11.57549 }],
  ['48,13743; 11,57549', { lat: 48.13743, lng: 11.57549 }],
  ['38.7223° N, 9.1393° W', { lat: 38.7223, lng: -9.1393 }],
  ['https://maps.example.com/@38.7223,-9.1393,17z', { lat: 38.7223, lng: -9.1393 }],
  ['38,7223° N, 9,1393° O', null],
  ['148.1, 11.5', null],
  ['Marienplatz 1', null],
])('the coordinates in "%s" are %j', (typed, point) => {
  expect(parseCoordinates(typed)).toEqual(point);
});
