import {
  addDays,
  datesIn,
  daysBetween,
  monthOf,
  weekday,
  weekOf,
  type DateRange,
  type LocalDate,
} from '../calendar';
import { having, mentions, type Cue, type Meaning } from './cues';

const STEPS: Partial<Record<Meaning, number>> = { last: -1, this: 0, next: 1, afterNext: 2 };
/** The step of "today" in the series of near days. */
const TODAY = 3;

const onDay = (date: LocalDate): DateRange => ({ from: date, to: date });

/** Nothing if the week or month has no such day. */
const nthDay = (range: DateRange, day: number): DateRange[] =>
  datesIn(range)
    .filter((_, index) => index === day - 1)
    .map(onDay);

/** The "next" or "last" that stands directly before or after the words. */
function stepBeside(cues: Cue[], { first, last }: Pick<Cue, 'first' | 'last'>): number | undefined {
  const beside = cues.find((cue) => cue.meaning in STEPS && cue.last >= first - 1 && cue.first <= last + 1);
  return beside && STEPS[beside.meaning];
}

/** The 3 of "3 days" and of "3 prochains jours". */
function countOf(cues: Cue[], unit: Cue): Cue | undefined {
  const between = having(cues, 'next', 'last').find(({ last }) => last === unit.first - 1);
  return having(cues, 'number', 'smallNumber').find(({ last }) => last === (between ?? unit).first - 1);
}

/** "The next 3 days", "in two weeks" and "3 days ago". */
function countedPeriod(cues: Cue[], count: Cue, unit: Cue, today: LocalDate): DateRange {
  const days = count.value * (unit.meaning === 'week' ? 7 : 1);
  const step = stepBeside(cues, { first: count.first, last: unit.last });
  if (step === -1) return { from: addDays(today, -days), to: addDays(today, -1) };
  if (step !== undefined) return { from: today, to: addDays(today, days - 1) };
  const date = addDays(today, mentions(cues, 'ago') ? -days : days);
  return unit.meaning === 'week' ? weekOf(date) : onDay(date);
}

/** The month of that number which lies nearest to today. */
function nearestMonth(month: number, today: LocalDate): DateRange {
  return monthOf(today, ((month - Number(today.slice(5, 7)) + 18) % 12) - 6);
}

/** Day before month, as in all nine languages, unless the year comes first. */
function writtenDate({ text }: Cue, today: LocalDate): DateRange[] {
  const [day = 0, month = 0, year] = (
    text.includes('-') ? text.split('-').reverse() : text.split(/[./]/)
  ).map(Number);
  if (month < 1 || month > 12) return [];
  return nthDay(year ? monthOf(`${2000 + (year % 100)}-01-01`, month - 1) : nearestMonth(month, today), day);
}

function spanOf(cues: Cue[], unit: Cue, today: LocalDate): DateRange[] {
  const step = stepBeside(cues, unit) ?? 0;
  if (unit.meaning === 'monthName') return [nearestMonth(unit.value, today)];
  if (unit.meaning === 'month') return [monthOf(today, step)];
  const count = countOf(cues, unit);
  if (count?.value) return [countedPeriod(cues, count, unit, today)];
  return unit.meaning === 'week' ? [weekOf(addDays(today, 7 * step))] : [];
}

/** The week or month that a day's name or number belongs to. Of two that are equally near, it is the later. */
function spanNear(cues: Cue[], day: Cue, units: Meaning[], today: LocalDate): DateRange | undefined {
  const distance = ({ first }: Cue): number => Math.abs(first - day.first - 0.1);
  const [nearest] = having(cues, ...units).sort((one, other) => distance(one) - distance(other));
  return nearest && spanOf(cues, nearest, today)[0];
}

function dayOfWeek(cues: Cue[], day: Cue, today: LocalDate): DateRange[] {
  const span = spanNear(cues, day, ['week'], today);
  if (span)
    return datesIn(span)
      .filter((date) => weekday(date) === day.value)
      .map(onDay);
  const step = stepBeside(cues, day) ?? (mentions(cues, 'pastTense') ? -1 : 0);
  // "From Monday to Friday" ends after it starts, on whatever day it is asked.
  const opening = having(cues, 'weekday')[0] ?? day;
  const untilOpening = (opening.value - weekday(today) + 7) % 7;
  const weeks = step > 0 && untilOpening > 0 ? step - 1 : step;
  return [onDay(addDays(today, untilOpening + ((day.value - opening.value + 7) % 7) + 7 * weeks))];
}

function weekend(cues: Cue[], cue: Cue, today: LocalDate): DateRange {
  const step = stepBeside(cues, cue) ?? (mentions(cues, 'pastTense') ? -1 : 0);
  const { to } = weekOf(spanNear(cues, cue, ['week'], today)?.from ?? addDays(today, 7 * step));
  return { from: addDays(to, -1), to };
}

function dayOfMonth(cues: Cue[], day: Cue, today: LocalDate): DateRange[] {
  const month = spanNear(cues, day, ['monthName', 'month'], today);
  if (month) return nthDay(month, day.value);
  const direction = mentions(cues, 'pastTense') ? -1 : 1;
  return [0, 1, 2]
    .flatMap((months) => nthDay(monthOf(today, months * direction), day.value))
    .filter(({ from }) => daysBetween(today, from) * direction >= 0)
    .slice(0, 1);
}

/** The days that a question names. Of several, such as "today or tomorrow", it is the first to the last. */
export function periodOf(cues: Cue[], today: LocalDate): DateRange | undefined {
  const counts = having(cues, 'days', 'week', 'hours').map((unit) => countOf(cues, unit));
  const numbers = having(cues, 'number').filter((number) => !counts.includes(number));
  const numberedDays = numbers.flatMap((number) => dayOfMonth(cues, number, today));

  const mostExactFirst = [
    having(cues, 'date').flatMap((date) => writtenDate(date, today)),
    mentions(cues, 'monthName', 'month') ? numberedDays : [],
    // "Friday the 22nd" names a date, and "Friday 5 to 11" does not.
    numberedDays.filter(
      ({ from }) =>
        numbers.length === 1 && having(cues, 'weekday').some(({ value }) => value === weekday(from)),
    ),
    [
      ...having(cues, 'nearDay').map(({ value }) => onDay(addDays(today, value - TODAY))),
      ...having(cues, 'weekday').flatMap((day) => dayOfWeek(cues, day, today)),
      ...having(cues, 'weekend').map((cue) => weekend(cues, cue, today)),
    ],
    having(cues, 'days', 'week').flatMap((unit) => spanOf(cues, unit, today)),
    having(cues, 'monthName').flatMap((unit) => spanOf(cues, unit, today)),
    having(cues, 'month').flatMap((unit) => spanOf(cues, unit, today)),
    numberedDays,
  ];
  return mostExactFirst
    .find((periods) => periods.length > 0)
    ?.reduce((all, { from, to }) => ({
      from: from < all.from ? from : all.from,
      to: to > all.to ? to : all.to,
    }));
}
