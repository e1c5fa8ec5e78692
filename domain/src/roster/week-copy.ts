import { addDays } from '../calendar';
import { groupBy } from '../group-by';
import { createAbsenceCheck, type UnavailableDay } from './absence';
import { overlaps, shiftProblem, spanAt, wallTimesOf, type ShiftTimes } from './shift';

/** Those that leave a gap to fill come first. */
export const SKIP_REASONS = ['unavailable', 'leftTeam', 'clockChange', 'overlap'] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];

type Planned = ShiftTimes & { memberId: string };

export interface WeekCopy<Shift> {
  copies: Shift[];
  /** Each with the times that its copy would have had. */
  skipped: { shift: Shift; reason: SkipReason }[];
}

export interface TargetWeek {
  /** What is planned in the week and, for overnight shifts, on the day after it. */
  planned: readonly Planned[];
  unavailable: readonly UnavailableDay[];
  teamIds: ReadonlySet<string>;
  timezone: string;
}

/** Repeats the shifts a week later at the same times on the wall clock, as far as they can be worked. */
export function copyWeek<Shift extends Planned>(
  lastWeek: readonly Shift[],
  { planned, unavailable, teamIds, timezone }: TargetWeek,
): WeekCopy<Shift> {
  const taken = groupBy([...lastWeek, ...planned], ({ memberId }) => memberId);
  const meetsAbsence = createAbsenceCheck(unavailable, timezone);

  function reasonToSkip(shift: Shift): SkipReason | null {
    if (!teamIds.has(shift.memberId)) return 'leftTeam';
    if (taken.get(shift.memberId)?.some((other) => overlaps(shift, other))) return 'overlap';
    if (meetsAbsence(shift)) return 'unavailable';
    return shiftProblem(shift) ? 'clockChange' : null;
  }

  const result: WeekCopy<Shift> = { copies: [], skipped: [] };
  for (const original of lastWeek) {
    const times = wallTimesOf(original, timezone);
    const shift = { ...original, ...spanAt({ ...times, date: addDays(times.date, 7) }, timezone) };
    const reason = reasonToSkip(shift);
    if (reason) {
      result.skipped.push({ shift, reason });
    } else {
      result.copies.push(shift);
      taken.get(shift.memberId)?.push(shift);
    }
  }
  return result;
}
