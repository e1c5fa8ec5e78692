import { localDate, type Instant } from '../calendar';
import { shiftAtHand } from '../checklists/day';
import { groupBy } from '../group-by';
import { overlaps, type Span } from '../roster/shift';

interface OfMember {
  memberId: string;
}

export interface Attendance<Shift, Entry> {
  /** Everyone who is planned for this moment or clocked in, once each. */
  current: { memberId: string; shift: Shift | undefined; open: Entry | undefined }[];
  /** Today's shifts that have not begun, without those for which someone has clocked in early. */
  later: Shift[];
}

/** Sets the roster beside the time clock. Takes the shifts from yesterday on, earliest first. */
export function attendanceAt<Shift extends Span & OfMember, Entry extends OfMember>(
  shifts: Shift[],
  clockedIn: Entry[],
  now: Instant,
  timezone: string,
): Attendance<Shift, Entry> {
  const shiftsOf = groupBy(shifts, ({ memberId }) => memberId);
  const running = shifts.filter(({ start, end }) => start <= now && now < end);
  const memberIds = new Set([...running, ...clockedIn].map(({ memberId }) => memberId));
  const current = [...memberIds].map((memberId) => {
    const isTheirs = (one: OfMember): boolean => one.memberId === memberId;
    const shift = running.find(isTheirs) ?? shiftAtHand(shiftsOf.get(memberId) ?? [], now, timezone);
    return { memberId, shift, open: clockedIn.find(isTheirs) };
  });
  const begun = new Set(current.map(({ shift }) => shift));
  const today = localDate(now, timezone);
  const isLater = (shift: Shift): boolean =>
    shift.start > now && localDate(shift.start, timezone) === today && !begun.has(shift);
  return { current, later: shifts.filter(isLater) };
}

/** The others who work at some time during the span. */
export function colleaguesDuring(span: Span & Partial<OfMember>, shifts: (Span & OfMember)[]): string[] {
  const alongside = shifts.filter((shift) => shift.memberId !== span.memberId && overlaps(shift, span));
  return [...new Set(alongside.map(({ memberId }) => memberId))];
}
