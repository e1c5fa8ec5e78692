import { reachFrom, type AssistantContext } from '@shift/domain/assistant/context';
import { tipsFor } from '@shift/domain/assistant/tips';
import { LANGUAGE_NAMES } from '@shift/domain/i18n/locales';
import type { Language } from '@shift/domain/languages';
import { plannedMin } from '@shift/domain/roster/shift';
import { bullet, createWording } from './wording';

const section = (title: string, lines: string[]): string =>
  [title, ...(lines.length > 0 ? lines : ['none']).map(bullet)].join('\n');

/** The context for a model. Weekdays, local times and durations are worked out, since small models get them wrong. */
export function instructionsFor(context: AssistantContext, language: Language): string {
  const { format, ...say } = createWording(context, 'en', 'full');
  const shifts = context.shifts.map(
    (shift) =>
      `${say.shift(shift)} (${format.duration(plannedMin([shift]))} of work, ${shift.breakMin} min of break)`,
  );
  return [
    `You answer a restaurant employee's questions about their own roster, briefly, in plain text and in this language: ${LANGUAGE_NAMES[language]}.`,
    'Use only the facts below, and say so if they do not hold the answer. You know nothing about colleagues or pay, and you cannot change anything.',
    `It is now ${format.dateTime(context.now, 'full')}. The facts cover ${say.days(reachFrom(context.today))}. Weeks start on Monday, and "+1" marks an end on the next day.`,
    section('Shifts:', shifts),
    section('Requests:', context.requests.map(say.request)),
    section('Tips:', tipsFor(context).map(say.tip)),
  ].join('\n\n');
}
