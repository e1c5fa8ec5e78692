import { daysBetween, wallClock, type Instant } from '../calendar';

/** Business time, as `09:00–11:30`, or `17:00–01:00+1` for an end on the next day. */
export function intervalText(start: Instant, end: Instant, timezone: string): string {
  const [from, to] = [wallClock(start, timezone), wallClock(end, timezone)];
  const [fromDate, toDate] = [from.slice(0, 10), to.slice(0, 10)];
  const daysLater = fromDate === toDate ? '' : `+${daysBetween(fromDate, toDate)}`;
  return `${from.slice(11, 16)}–${to.slice(11, 16)}${daysLater}`;
}
