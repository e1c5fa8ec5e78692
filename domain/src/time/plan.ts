import { addDays, addMs, HOUR_MS, msBetween, type Instant, type LocalDate } from '../calendar';
import { groupBy } from '../group-by';
import { byClockIn, MAX_OPEN_HOURS, type DatedEntry } from './entry';
import { minutesBetween } from './pay';

const PLAN_TOLERANCE_MIN = 30;

export interface PlannedShift {
  id: string;
  date: LocalDate;
  start: Instant;
  end: Instant;
  breakMin: number;
}

export interface PlanComparison {
  /** By entry id. Work on a day without a shift is not in here. */
  matches: Map<string, { planned: PlannedShift; farFromPlan: boolean }>;
  missed: PlannedShift[];
}

/** Nobody clocks out between two shifts that touch. */
function joinTouching(shifts: readonly PlannedShift[]): PlannedShift[] {
  const joined: PlannedShift[] = [];
  for (const shift of [...shifts].sort((a, b) => msBetween(b.start, a.start))) {
    const last = joined[joined.length - 1];
    if (last?.end === shift.start)
      Object.assign(last, { end: shift.end, breakMin: last.breakMin + shift.breakMin });
    else joined.push({ ...shift });
  }
  return joined;
}

const earlier = (a: Instant, b: Instant): Instant => (a < b ? a : b);

/** Negative when they lie apart. */
function overlapMs(entry: DatedEntry, shift: PlannedShift, now: Instant): number {
  const end = entry.clockOut ?? earlier(now, addMs(entry.clockIn, MAX_OPEN_HOURS * HOUR_MS));
  return msBetween(entry.clockIn > shift.start ? entry.clockIn : shift.start, earlier(end, shift.end));
}

function closest(entry: DatedEntry, shifts: PlannedShift[], now: Instant): PlannedShift | undefined {
  return shifts.sort((a, b) => overlapMs(entry, b, now) - overlapMs(entry, a, now))[0];
}

/** A shift that was worked in several entries is judged by the first start and the last end. */
function isFarFromPlan(entries: readonly DatedEntry[], shift: PlannedShift): boolean {
  const isOff = (planned: Instant, clocked?: Instant | null): boolean =>
    Math.abs(minutesBetween(planned, clocked ?? planned)) > PLAN_TOLERANCE_MIN;
  return isOff(shift.start, entries[0]?.clockIn) || isOff(shift.end, entries[entries.length - 1]?.clockOut);
}

/** Lays one member's entries beside their shifts. */
export function compareWithPlan(
  entries: readonly DatedEntry[],
  shifts: readonly PlannedShift[],
  now: Instant,
): PlanComparison {
  const plan = joinTouching(shifts);
  const planByDate = groupBy(plan, (shift) => shift.date);
  const shiftsOn = (date: LocalDate): PlannedShift[] => planByDate.get(date) ?? [];

  const overlapped = new Map(
    entries.map((entry) => {
      const nearby = [-1, 0, 1].flatMap((days) => shiftsOn(addDays(entry.date, days)));
      const overlapping = nearby.filter((shift) => overlapMs(entry, shift, now) > 0);
      return [entry, closest(entry, overlapping, now)];
    }),
  );
  const taken = new Set(overlapped.values());
  const workedAtAnotherTime = (entry: DatedEntry): PlannedShift | undefined => {
    const free = shiftsOn(entry.date).filter((shift) => !taken.has(shift));
    return closest(
      entry,
      free.filter((shift) => entry.clockOut === null || shift.end <= now),
      now,
    );
  };
  const entriesByShift = groupBy(
    [...entries].sort(byClockIn),
    (entry) => overlapped.get(entry) ?? workedAtAnotherTime(entry),
  );

  const matches: PlanComparison['matches'] = new Map();
  for (const [planned, worked] of entriesByShift) {
    if (!planned) continue;
    const farFromPlan = isFarFromPlan(worked, planned);
    for (const entry of worked) matches.set(entry.id, { planned, farFromPlan });
  }
  return { matches, missed: plan.filter((shift) => shift.end <= now && !entriesByShift.has(shift)) };
}
