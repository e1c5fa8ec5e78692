import { dayCount, daysBetween, type DateRange } from '../calendar';
import { createAbsenceCheck, unavailableDays } from '../roster/absence';
import { isAbsence } from '../roster/request';
import { minutesBetween } from '../time/pay';
import { workingTimeRemarks } from '../time/working-time';
import { reachFrom, type AssistantContext } from './context';
import { runsOf } from './runs';

const LONG_RUN_DAYS = 7;
/** The roster's rules tell members apart, and here there is only one. */
const ASKER = { memberId: 'asker' };

export interface Tip extends DateRange {
  kind: 'duringAbsence' | 'shortRest' | 'longDay' | 'shortBreak' | 'longRun';
  restMin?: number;
}

function shiftTips({ shifts, requests, now, today, timezone }: AssistantContext): Tip[] {
  const absences = requests.map((request) => ({ ...request, ...ASKER })).filter(isAbsence);
  const wholeDays = unavailableDays(absences, reachFrom(today)).filter(({ halfDay }) => !halfDay);
  const isDuringAbsence = createAbsenceCheck(wholeDays, timezone);
  const remarksByStart = workingTimeRemarks(
    shifts.map(({ date, start, end, breakMin }) => ({
      id: start,
      date,
      clockIn: start,
      clockOut: end,
      breakMin,
    })),
  );

  return shifts.flatMap((shift, index) => {
    if (shift.start <= now) return [];
    const day = { from: shift.date, to: shift.date };
    const remarks = remarksByStart.get(shift.start) ?? [];
    const previous = shifts[index - 1];
    const tips: Tip[] = [];
    if (isDuringAbsence({ ...shift, ...ASKER })) tips.push({ kind: 'duringAbsence', ...day });
    if (previous && remarks.includes('short_rest')) {
      tips.push({ kind: 'shortRest', ...day, restMin: minutesBetween(previous.end, shift.start) });
    }
    if (remarks.includes('long_day')) tips.push({ kind: 'longDay', ...day });
    if (remarks.includes('short_break')) tips.push({ kind: 'shortBreak', ...day });
    return tips;
  });
}

/** What stands out in the coming shifts, earliest first. A split shift gets each tip once. */
export function tipsFor(context: AssistantContext): Tip[] {
  const longRuns = runsOf(context.shifts.map(({ date }) => date))
    .filter((run) => run.to >= context.today && dayCount(run) >= LONG_RUN_DAYS)
    .map((run): Tip => ({ kind: 'longRun', ...run }));
  const tips = new Map([...longRuns, ...shiftTips(context)].map((tip) => [tip.kind + tip.from, tip]));
  return [...tips.values()].sort((one, other) => daysBetween(other.from, one.from));
}
