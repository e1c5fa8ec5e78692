import type { DateRange } from '@shift/domain/calendar';
import { unavailableDays, type Absence, type UnavailableDay } from '@shift/domain/roster/absence';
import { and, eq, ne } from 'drizzle-orm';
import { requests } from '../../data/tables/requests';
import { resolveRange } from '../date-range';
import type { Tenant } from '../scope';
import { touches } from './requests';
import { ROSTER_SPAN } from './shifts';

/** Approved leave and sickness on those days. Its `type` is only for the member and for those who decide requests. */
export function absencesIn({ db }: Tenant, range: DateRange, memberId?: string): Promise<Absence[]> {
  const { from, to, type, halfDay } = requests;
  return db
    .select({ memberId: requests.memberId, from, to, type, halfDay })
    .from(requests)
    .where(
      and(
        eq(requests.status, 'approved'),
        ne(type, 'preferredDay'),
        touches(range),
        memberId ? eq(requests.memberId, memberId) : undefined,
      ),
    );
}

/** Safe to show to every member. */
export async function listUnavailableDays(
  tenant: Tenant,
  asked: Partial<DateRange>,
): Promise<UnavailableDay[]> {
  const range = resolveRange(tenant, asked, ROSTER_SPAN);
  return unavailableDays(await absencesIn(tenant, range), range);
}
