import { daysBetween, localDate, localTime, type DateRange, type Instant, type LocalDate } from '../calendar';
import type { Language } from '../languages';
import { durationUnits, LOCALES, NEAR_DAYS } from './locales';

const DATE_STYLES = {
  /** 06/01/2027 */
  numeric: { day: '2-digit', month: '2-digit', year: 'numeric' },
  /** 6 Jan */
  short: { day: 'numeric', month: 'short' },
  /** 6 Jan 2027 */
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  /** Wed 6 Jan */
  day: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Wednesday 6 January */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Wednesday, 6 January 2027 */
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  /** Wed */
  weekday: { weekday: 'short' },
  /** Wednesday */
  weekdayLong: { weekday: 'long' },
  /** Jan */
  monthShort: { month: 'short' },
  /** January 2027 */
  month: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
export type DateStyle = keyof typeof DATE_STYLES;

/** Keeps a short text, such as a number and its unit, on one line. */
export const unbroken = (text: string): string => text.replaceAll(' ', '\u00a0');

/** Building an Intl formatter costs far more than using one. */
function cached<Value>(create: (key: string) => Value): (key: string) => Value {
  const values = new Map<string, Value>();
  return (key) => values.get(key) ?? (values.set(key, create(key)).get(key) as Value);
}

export interface Format {
  language: Language;
  timezone: string;
  decimalSeparator: string;
  /** 1,234.5 */
  number: (value: number, maxDecimals?: number) => string;
  /** 1234.5, for input fields and spreadsheets. With `decimals`, exactly that many. */
  plain: (value: number, decimals?: number) => string;
  /** 3.5 kg */
  quantity: (value: number, unit?: string | null) => string;
  /** €24.50, and a dash for an amount that is unset */
  money: (cents: number | null) => string;
  /** 1 h 45 min; 2 h; 45 min */
  duration: (minutes: number) => string;
  /** 1 h 05, for columns */
  shortDuration: (minutes: number) => string;
  /** 240 m; 1.2 km */
  distance: (metres: number) => string;
  /** 15:58 */
  time: (instant: Instant) => string;
  /** 17:00 – 01:00 +1 */
  timeRange: (start: Instant, end: Instant) => string;
  /** Takes a date, or an instant for the business's date at that moment. */
  date: (day: LocalDate | Instant, style?: DateStyle) => string;
  /** 6 Jan, 15:58 */
  dateTime: (instant: Instant, style?: DateStyle) => string;
  /** 1 Jan – 6 Jan 2027 */
  dateRange: (range: DateRange) => string;
  weekday: (day: LocalDate | Instant, length?: 'short' | 'long') => string;
  month: (day: LocalDate | Instant) => string;
  /** today; yesterday; Sat 9 Jan; 28 Dec 2026 */
  relativeDay: (day: LocalDate | Instant, today: LocalDate) => string;
}

export function createFormat(language: Language, timezone: string): Format {
  const locale = LOCALES[language];
  const units = durationUnits(language);
  const dates = cached(
    (style) => new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style as DateStyle], timeZone: 'UTC' }),
  );
  const numbers = cached(
    (digits) => new Intl.NumberFormat(locale, { maximumFractionDigits: Number(digits) }),
  );
  const currencies = cached(
    (currency) => new Intl.NumberFormat(locale, { style: 'currency', currency, currencyDisplay: 'symbol' }),
  );
  const decimalSeparator = language === 'en' ? '.' : ',';

  const dateOf = (day: LocalDate | Instant): LocalDate =>
    day.includes('T') ? localDate(day, timezone) : day;
  const date: Format['date'] = (day, style = 'medium') => dates(style).format(new Date(dateOf(day)));
  const time: Format['time'] = (instant) => localTime(instant, timezone);
  // Adding 0 turns a negative zero into a plain one.
  const number: Format['number'] = (value, maxDecimals = 3) => numbers(String(maxDecimals)).format(value + 0);

  function splitMinutes(total: number): { sign: string; hours: number; minutes: number } {
    const whole = Math.abs(Math.round(total));
    return { sign: total < 0 && whole > 0 ? '−' : '', hours: Math.floor(whole / 60), minutes: whole % 60 };
  }

  return {
    language,
    timezone,
    decimalSeparator,
    number,
    date,
    time,
    plain: (value, decimals) =>
      (decimals === undefined ? String(value) : value.toFixed(decimals)).replace('.', decimalSeparator),
    quantity: (value, unit) => (unit ? `${number(value)}\u00a0${unit}` : number(value)),
    money: (cents) => (cents === null ? '–' : currencies('EUR').format(cents / 100 + 0)),
    duration(total) {
      const { sign, hours, minutes } = splitMinutes(total);
      if (hours === 0) return unbroken(`${sign}${minutes} ${units.minute}`);
      return unbroken(`${sign}${hours} ${units.hour}${minutes === 0 ? '' : ` ${minutes} ${units.minute}`}`);
    },
    shortDuration(total) {
      const { sign, hours, minutes } = splitMinutes(total);
      return unbroken(`${sign}${hours} ${units.hour} ${String(minutes).padStart(2, '0')}`);
    },
    distance: (metres) =>
      unbroken(metres <= 1000 ? `${Math.round(metres)} m` : `${number(metres / 1000, 1)} km`),
    timeRange(start, end) {
      const daysLater = daysBetween(dateOf(start), dateOf(end));
      return `${time(start)} – ${time(end)}${daysLater > 0 ? ` +${daysLater}` : ''}`;
    },
    dateTime: (instant, style = 'short') => `${date(instant, style)}, ${time(instant)}`,
    dateRange: ({ from, to }) =>
      from === to ? date(from) : `${date(from, inSameYear(from, to) ? 'short' : 'medium')} – ${date(to)}`,
    weekday: (day, length = 'short') => date(day, length === 'short' ? 'weekday' : 'weekdayLong'),
    month: (day) => date(day, 'month'),
    relativeDay: (day, today) =>
      NEAR_DAYS[language][daysBetween(today, dateOf(day)) + 1] ??
      date(day, inSameYear(dateOf(day), today) ? 'day' : 'medium'),
  };
}

function inSameYear(one: LocalDate, other: LocalDate): boolean {
  return one.slice(0, 4) === other.slice(0, 4);
}
