import { byClockIn, type DatedEntry } from './entry';
import { minutesBetween, workedMinutes } from './pay';
import type { Remark } from './remark-kinds';

// The limits of the German Arbeitszeitgesetz, §§ 3 to 5, in minutes.
const LONGEST_STRETCH = 6 * 60;
const BREAKS_DUE = [
  { past: 9 * 60, breakMin: 45 },
  { past: 6 * 60, breakMin: 30 },
];
const SHORTEST_BREAK = 15;
const LONGEST_DAY = 10 * 60;
const SHORTEST_REST = 11 * 60;

/** Someone who steps out at 23:50 and is back at 00:20 has taken a break, not a night's rest. */
const LONGEST_GAP_OVER_MIDNIGHT = 2 * 60;

interface WorkingDay {
  entries: [DatedEntry, ...DatedEntry[]];
  workedMin: number;
  /** Recorded breaks, and the gaps of a split shift. */
  breakMin: number;
  restBeforeMin: number;
}

function workingDays(entries: readonly DatedEntry[]): WorkingDay[] {
  const days: WorkingDay[] = [];
  let previous: DatedEntry | undefined;
  for (const entry of [...entries].sort(byClockIn)) {
    const gap = previous?.clockOut ? minutesBetween(previous.clockOut, entry.clockIn) : Infinity;
    const day = days[days.length - 1];
    if (day && (day.entries[0].date === entry.date || gap <= LONGEST_GAP_OVER_MIDNIGHT)) {
      day.entries.push(entry);
      day.workedMin += workedMinutes(entry);
      day.breakMin += entry.breakMin + (gap >= SHORTEST_BREAK ? gap : 0);
    } else {
      days.push({
        entries: [entry],
        workedMin: workedMinutes(entry),
        breakMin: entry.breakMin,
        restBeforeMin: gap,
      });
    }
    previous = entry;
  }
  return days;
}

function remarksOf(entry: DatedEntry, day: WorkingDay): Remark[] {
  const breakDue = BREAKS_DUE.find(({ past }) => day.workedMin > past)?.breakMin ?? 0;
  const workedThrough = entry.breakMin === 0 && workedMinutes(entry) > LONGEST_STRETCH;
  const remarks: Remark[] = [];
  if (day.breakMin < breakDue || workedThrough) remarks.push('short_break');
  if (day.workedMin > LONGEST_DAY) remarks.push('long_day');
  if (entry === day.entries[0] && day.restBeforeMin < SHORTEST_REST) remarks.push('short_rest');
  return remarks;
}

/** Judges one member's entries against the working-time limits, by entry id. */
export function workingTimeRemarks(entries: readonly DatedEntry[]): Map<string, Remark[]> {
  return new Map(
    workingDays(entries).flatMap((day) =>
      day.entries.map((entry) => [entry.id, remarksOf(entry, day)] as const),
    ),
  );
}
