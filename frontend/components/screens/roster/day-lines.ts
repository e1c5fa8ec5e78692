import type { LocalDate } from '@shift/domain/calendar';
import { chunksOf } from '@shift/domain/chunks';
import type { RosterEntry } from '@shift/domain/roster/entries';

/** The place where a tap adds a shift. */
export const FREE_PLACE = 'free';

type Place = RosterEntry | typeof FREE_PLACE;

export interface DayLine {
  type: 'line';
  key: string;
  date: LocalDate;
  places: Place[];
  /** Its one place takes the whole width. */
  isWhole: boolean;
  isFirst: boolean;
  isLast: boolean;
}

const hasButtons = (entry: RosterEntry): boolean =>
  entry.kind === 'preferred' && entry.request.status === 'pending';

/** All that one day holds, two blocks abreast. Those that wait for an answer come last, each in a line of its own. */
export function linesOfDay(date: LocalDate, entries: RosterEntry[], canPlan: boolean): DayLine[] {
  const abreast: Place[] = entries.filter((entry) => !hasButtons(entry));
  if (canPlan) abreast.push(FREE_PLACE);
  const lines =
    entries.length === 0
      ? [{ places: abreast, isWhole: true }]
      : [
          ...chunksOf(abreast, 2).map((places) => ({ places, isWhole: false })),
          ...entries.filter(hasButtons).map((entry) => ({ places: [entry], isWhole: true })),
        ];
  return lines.map((line, index) => ({
    ...line,
    type: 'line',
    key: `${date} ${index}`,
    date,
    isFirst: index === 0,
    isLast: index === lines.length - 1,
  }));
}
