import type { DateRange, LocalDate } from '../calendar';
import type { Language } from '../languages';
import type { RequestType } from '../roster/request';
import { cuesIn, mentions, type Cue, type Meaning } from './cues';
import { periodOf } from './period';

export type Topic =
  | 'nextShift'
  | 'lastShift'
  | 'shifts'
  | 'hours'
  | 'daysOff'
  | 'requests'
  | 'tips'
  | 'pay'
  | 'colleagues'
  | 'change'
  | 'help'
  | 'thanks'
  | 'unknown';

export interface Intent {
  topic: Topic;
  period: DateRange | undefined;
  requestType: RequestType | undefined;
}

/** "Sick leave" is sickness. */
const REQUEST_WORDS: RequestType[] = ['sick', 'preferredDay', 'leave'];

/** The first that a question mentions decides: "was my day off approved?" is about a request. */
const TELLING_WORDS: [Topic, ...Meaning[]][] = [
  ['unknown', 'unrelated'],
  ['pay', 'pay'],
  ['tips', 'tips'],
  ['change', 'change'],
  ['requests', 'request'],
  ['colleagues', 'colleagues'],
  ['requests', ...REQUEST_WORDS],
  ['hours', 'hours'],
  ['daysOff', 'off'],
];

function topicOf(cues: Cue[], period: DateRange | undefined): Topic {
  const told = TELLING_WORDS.find(([, ...meanings]) => mentions(cues, ...meanings));
  if (told) return told[0];
  if (period || mentions(cues, 'schedule')) return 'shifts';
  // A day that does not exist must not pass for a question about the next shift.
  if (mentions(cues, 'date')) return 'unknown';
  if (mentions(cues, 'work')) return mentions(cues, 'last', 'pastTense') ? 'lastShift' : 'nextShift';
  if (mentions(cues, 'thanks')) return 'thanks';
  return mentions(cues, 'help') ? 'help' : 'unknown';
}

export function understand(question: string, language: Language, today: LocalDate): Intent {
  const cues = cuesIn(question, language);
  const period = periodOf(cues, today);
  return {
    topic: topicOf(cues, period),
    period,
    requestType: REQUEST_WORDS.find((type) => mentions(cues, type)),
  };
}
