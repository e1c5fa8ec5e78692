import type { LocalDate, LocalTime } from '../calendar';

const twoDigits = (digits: string): string => digits.padStart(2, '0');

/** Takes `9`, `930`, `9:30`, `9.30` and `9h30`. Midnight may be typed as 24. */
export function parseTime(typed: string): LocalTime | null {
  const [, hour, minute = '00'] =
    /^(\d{1,2}?)[:.,h ]?(\d{2})?$/i.exec(typed.trim().replace(/^(\d\d)$/, '$1:')) ?? [];
  if (hour === undefined) return null;
  const time = `${twoDigits(hour)}:${minute}`;
  if (time === '24:00') return '00:00';
  return Number(hour) < 24 && Number(minute) < 60 ? time : null;
}

const SPELLINGS = [
  /^(?<year>\d{4})-(?<month>\d\d?)-(?<day>\d\d?)$/,
  /^(?<day>\d\d?)[./, -]+(?<month>\d\d?)[./, -]+(?<year>\d{4})$/,
  /^(?<day>\d\d)(?<month>\d\d)(?<year>\d{4})$/,
];

/** Day, month and year, as all nine languages write them, with any separator or none. ISO dates work too. */
export function parseDate(typed: string): LocalDate | null {
  const parts = SPELLINGS.map((spelling) => spelling.exec(typed.trim())?.groups).find(Boolean);
  const { year = '', month = '', day = '' } = parts ?? {};
  const date = `${year}-${twoDigits(month)}-${twoDigits(day)}`;
  return new Date(date).toJSON()?.startsWith(date) ? date : null;
}
