import type { AssistantContext, OwnRequest, OwnShift } from '@shift/domain/assistant/context';
import type { Tip } from '@shift/domain/assistant/tips';
import type { DateRange } from '@shift/domain/calendar';
import { dotted } from '@shift/domain/i18n/dotted';
import { createFormat, type DateStyle, type Format } from '@shift/domain/i18n/format';
import type { Language } from '@shift/domain/languages';
import { textsIn, type Texts } from '../texts';

export interface Wording {
  t: Texts;
  format: Format;
  days: (range: DateRange) => string;
  shift: (shift: OwnShift) => string;
  request: (request: OwnRequest) => string;
  tip: (tip: Tip) => string;
}

export const bullet = (line: string): string => `• ${line}`;

export function createWording(
  { timezone }: AssistantContext,
  language: Language,
  dateStyle: DateStyle,
): Wording {
  const t = textsIn(language);
  const format = createFormat(language, timezone);
  const days: Wording['days'] = ({ from, to }) =>
    [...new Set([from, to])].map((date) => format.date(date, dateStyle)).join(' – ');
  return {
    t,
    format,
    days,
    shift: ({ date, start, end, roleLabel }) =>
      dotted(format.date(date, dateStyle), format.timeRange(start, end), roleLabel),
    request: ({ type, status, halfDay, ...range }) =>
      dotted(
        t(`requests.type.${type}`),
        days(range),
        halfDay && t('requests.halfDay'),
        t(`requests.status.${status}`),
      ),
    tip: ({ kind, restMin = 0, ...range }) =>
      t(`assistant.tips.${kind}`, {
        day: days(range),
        period: days(range),
        duration: format.duration(restMin),
      }),
  };
}
