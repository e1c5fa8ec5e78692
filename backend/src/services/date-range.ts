import { addDays, daysBetween, localDate, type DateRange, type LocalDate } from '@shift/domain/calendar';
import { LIMITS } from '@shift/domain/limits';
import { Refusal } from './refusal';
import type { Tenant } from './scope';

export function today({ now, business }: Tenant): LocalDate {
  return localDate(now, business.timezone);
}

/** The days that a list covers. An end that is left out lies that many days from today, or from the other end. */
export function resolveRange(
  tenant: Tenant,
  asked: Partial<DateRange>,
  span: { daysBack: number; daysAhead: number },
): DateRange {
  const anchor = today(tenant);
  const from = asked.from ?? addDays(asked.to && asked.to < anchor ? asked.to : anchor, -span.daysBack);
  const to = asked.to ?? addDays(from > anchor ? from : anchor, span.daysAhead);
  if (to < from) throw new Refusal(400, 'range_reversed', 'The range ends before it starts.').at('to');
  if (daysBetween(from, to) >= LIMITS.rangeDays) {
    const days = LIMITS.rangeDays;
    throw new Refusal(422, 'range_too_long', `A range covers at most ${days} days.`, { days }).at('to');
  }
  return { from, to };
}
