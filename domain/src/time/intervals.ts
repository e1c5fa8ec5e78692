import { localDayAndTime, type Moment } from '../calendar';

/** Business time, as `09:00–11:30`, or `17:00–01:00+1` for an end on the next day. */
export function intervalText(start: Moment, end: Moment, timezone: string): string {
  const [from, to] = [localDayAndTime(start, timezone), localDayAndTime(end, timezone)];
  return `${from.time}–${to.time}${to.day === from.day ? '' : `+${to.day - from.day}`}`;
}
