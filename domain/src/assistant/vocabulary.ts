import type { RequestType } from '../roster/request';

type TopicMeaning =
  | 'work'
  | 'schedule'
  | 'hours'
  | 'off'
  | 'request'
  | RequestType
  | 'tips'
  | 'pay'
  | 'colleagues'
  | 'change'
  | 'unrelated'
  | 'help'
  | 'thanks';

type TimeMeaning =
  'days' | 'week' | 'weekend' | 'month' | 'this' | 'next' | 'afterNext' | 'last' | 'ago' | 'pastTense';

export type SeriesMeaning = 'nearDay' | 'weekday' | 'monthName' | 'smallNumber';

/**
 * The words of one language. Phrases are separated by commas, and case and accents do not count. `*` stands for any
 * ending, or alone for any word, and `#` for a number or a time. The longest phrase wins, and a phrase may have several
 * meanings.
 */
export interface Vocabulary {
  /** `nothing` holds what would otherwise be misread, such as the "Morgen" in "am Morgen". */
  phrases: Record<TopicMeaning | TimeMeaning | 'nothing', string>;
  /**
   * Semicolons separate the steps: from the day before yesterday to the day after tomorrow, from Monday, from January,
   * and from one to four.
   */
  series: Record<SeriesMeaning, string>;
}
