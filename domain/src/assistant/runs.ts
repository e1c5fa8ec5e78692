import { addDays, type DateRange, type LocalDate } from '../calendar';

/** Joins sorted dates into stretches without a gap. */
export function runsOf(dates: LocalDate[]): DateRange[] {
  const runs: DateRange[] = [];
  for (const date of dates) {
    const run = runs[runs.length - 1];
    if (run && date <= addDays(run.to, 1)) run.to = date;
    else runs.push({ from: date, to: date });
  }
  return runs;
}
