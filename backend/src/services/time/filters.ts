import type { DateRange } from '@shift/domain/calendar';
import { MAX_LISTED_ENTRIES, RECENT_DAYS, UNCONFIRMED_STATUSES } from '@shift/domain/time/entry';
import { between, eq, inArray, type SQL } from 'drizzle-orm';
import type { QueriedRange } from '../../data/queries';
import { timeEntries } from '../../data/tables/time-entries';
import { resolveRange } from '../date-range';
import { Refusal } from '../refusal';
import type { Tenant } from '../scope';

// Literals, because a prepared plan cannot use a partial index for a parameter.
export const isOpen = eq(timeEntries.status, 'open').inlineParams();
export const isConfirmed = eq(timeEntries.status, 'confirmed').inlineParams();
export const isUnconfirmed = inArray(timeEntries.status, UNCONFIRMED_STATUSES).inlineParams();

export const isWithin = ({ from, to }: QueriedRange): SQL => between(timeEntries.date, from, to);

/** Without a member, it is everyone's. */
export const isOf = (memberId: string | undefined): SQL | undefined =>
  memberId === undefined ? undefined : eq(timeEntries.memberId, memberId);

export function rangeOf(tenant: Tenant, asked: Partial<DateRange>): DateRange {
  return resolveRange(tenant, asked, { daysBack: RECENT_DAYS, daysAhead: 0 });
}

export async function requireListable({ db }: Tenant, condition: SQL | undefined): Promise<void> {
  const limit = MAX_LISTED_ENTRIES;
  if ((await db.$count(timeEntries, condition)) > limit)
    throw new Refusal(422, 'too_many_entries', `A list holds at most ${limit} entries.`, { limit });
}
