import {
  reachFrom,
  type AssistantContext,
  type OwnRequest,
  type OwnShift,
} from '@shift/domain/assistant/context';
import { runsOf } from '@shift/domain/assistant/runs';
import { tipsFor } from '@shift/domain/assistant/tips';
import { understand, type Intent, type Topic } from '@shift/domain/assistant/understand';
import {
  addDays,
  covers,
  datesIn,
  daysBetween,
  weekOf,
  type DateRange,
  type LocalDate,
} from '@shift/domain/calendar';
import type { Language } from '@shift/domain/languages';
import { sharedDates } from '@shift/domain/roster/absence';
import { plannedMin } from '@shift/domain/roster/shift';
import { bullet, createWording, type Wording } from './wording';

type Asked = AssistantContext & Intent;
type Lines = (string | false | undefined)[];
type Answerer = (asked: Asked, say: Wording) => Lines;

const comingTwoWeeks = (today: LocalDate): DateRange => ({ from: today, to: addDays(today, 13) });

const shiftsOn = ({ shifts }: Asked, days: DateRange): OwnShift[] =>
  shifts.filter(({ date }) => covers(days, date));

const requestsOn = ({ requests }: Asked, days: DateRange): OwnRequest[] =>
  requests.filter(({ from, to }) => from <= days.to && days.from <= to);

const runningShift = ({ shifts, now }: Asked): OwnShift | undefined =>
  shifts.find(({ start, end }) => start <= now && now < end);

/** Answers for the days that were named, or else the usual ones, and says so if some of them are out of reach. */
function forDays(
  usualDays: (today: LocalDate) => DateRange,
  answer: (asked: Asked, say: Wording, days: DateRange) => Lines,
): Answerer {
  return (asked, say) => {
    const wanted = asked.period ?? usualDays(asked.today);
    const reach = reachFrom(asked.today);
    const [known] = runsOf(sharedDates(wanted, reach));
    const isCut = wanted.from < reach.from || wanted.to > reach.to;
    return [
      ...(known ? answer(asked, say, known) : []),
      isCut && say.t('assistant.answers.outOfReach', { period: say.days(reach) }),
    ];
  };
}

function nextShift(asked: Asked, { t, ...say }: Wording): Lines {
  const running = runningShift(asked);
  const next = asked.shifts.find(({ start }) => start > asked.now);
  return [
    ...(running ? [t('assistant.answers.currentShift'), say.shift(running)] : []),
    ...(next ? [t('assistant.answers.nextShift'), say.shift(next)] : [t('assistant.answers.noNextShift')]),
  ];
}

function lastShift({ shifts, now, today }: Asked, { t, ...say }: Wording): Lines {
  const last = shifts.findLast(({ end }) => end <= now);
  if (last) return [t('assistant.answers.lastShift'), say.shift(last)];
  return [
    t('assistant.answers.noShifts', { period: say.days({ ...reachFrom(today), to: addDays(today, -1) }) }),
  ];
}

function shifts(asked: Asked, { t, ...say }: Wording, days: DateRange): Lines {
  // After midnight, "today" includes the shift that began yesterday.
  const running = covers(days, asked.today) && runningShift(asked);
  const planned = asked.shifts.filter((shift) => covers(days, shift.date) || shift === running);
  const standing = requestsOn(asked, days).filter(
    ({ status }) => status === 'approved' || status === 'pending',
  );
  const period = say.days(days);
  return [
    planned.length > 0
      ? t('assistant.answers.shifts', { period })
      : t('assistant.answers.noShifts', { period }),
    ...planned.map(say.shift).map(bullet),
    standing.length > 0 && t('assistant.answers.requests'),
    ...standing.map(say.request).map(bullet),
  ];
}

function hours(asked: Asked, { t, format, ...say }: Wording, days: DateRange): Lines {
  const planned = shiftsOn(asked, days);
  const period = say.days(days);
  if (planned.length === 0) return [t('assistant.answers.noShifts', { period })];
  return [
    t('assistant.answers.hours', { period, duration: format.duration(plannedMin(planned)) }),
    ...(daysBetween(days.from, days.to) < 7 ? planned.map(say.shift).map(bullet) : []),
  ];
}

function daysOff(asked: Asked, say: Wording, days: DateRange): Lines {
  if (days.from === days.to) return shifts(asked, say, days);
  const { t } = say;
  const period = say.days(days);
  const free = runsOf(datesIn(days).filter((day) => !asked.shifts.some(({ date }) => date === day)));
  if (free.length === 0) return [t('assistant.answers.noDaysOff', { period })];
  const openEnd = free.find(({ from }) => !asked.shifts.some(({ date }) => date > from));
  return [
    t('assistant.answers.daysOff', { period }),
    ...free.map(say.days).map(bullet),
    openEnd &&
      openEnd.to > asked.today &&
      t('assistant.answers.maybeUnplanned', { day: say.format.date(openEnd.from, 'day') }),
  ];
}

function requests(asked: Asked, { t, ...say }: Wording, days: DateRange): Lines {
  const matching = requestsOn(asked, days).filter(({ type }) => type === (asked.requestType ?? type));
  if (matching.length === 0) return [t('assistant.answers.noRequests', { period: say.days(days) })];
  return [t('assistant.answers.requests'), ...matching.map(say.request).map(bullet)];
}

function tips(asked: Asked, { t, ...say }: Wording): Lines {
  const lines = tipsFor(asked).map(say.tip).map(bullet);
  return lines.length > 0 ? lines : [t('assistant.answers.noTips')];
}

const ANSWERERS: Record<Topic, Answerer> = {
  nextShift,
  lastShift,
  shifts: forDays(comingTwoWeeks, shifts),
  hours: forDays(weekOf, hours),
  daysOff: forDays(comingTwoWeeks, daysOff),
  requests: forDays(reachFrom, requests),
  tips,
  pay: (_, { t }) => [t('assistant.answers.noPay', { page: t('nav.earnings') })],
  colleagues: (_, { t }) => [t('assistant.answers.onlyOwn')],
  change: (_, { t }) => [t('assistant.answers.cannotChange')],
  help: (_, { t }) => [t('assistant.answers.help')],
  thanks: (_, { t }) => [t('assistant.answers.thanks')],
  unknown: (_, { t }) => [t('assistant.answers.notUnderstood'), t('assistant.answers.help')],
};

export function answerByRules(question: string, context: AssistantContext, language: Language): string {
  const intent = understand(question, language, context.today);
  const lines = ANSWERERS[intent.topic]({ ...context, ...intent }, createWording(context, language, 'day'));
  return lines.filter(Boolean).join('\n');
}
