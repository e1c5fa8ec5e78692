import type { DateRange } from '@shift/domain/calendar';
import { unavailableDays, type Absence, type UnavailableDay } from '@shift/domain/roster/absence';
import { and, eq, ne } from 'drizzle-orm';
import { jsonRows } from '../../data/json-rows';
import { GIVEN_RANGE, isGivenOrAny, prepared } from '../../data/queries';
import { requests } from '../../data/tables/requests';
import { resolveRange } from '../date-range';
import { found } from '../refusal';
import type { Tenant } from '../scope';
import { touches } from './requests';
import { ROSTER_SPAN } from './shifts';

const selectAbsences = prepared((db) => {
  const { memberId, from, to, type, halfDay } = requests;
  return db
    .select({ absences: jsonRows({ memberId, from, to, type, halfDay }) })
    .from(requests)
    .where(
      and(
        eq(requests.status, 'approved'),
        ne(type, 'preferredDay'),
        touches(GIVEN_RANGE),
        isGivenOrAny(memberId, 'memberId'),
      ),
    )
    .prepare('absences');
});

/** Approved leave and sickness on those days. Its `type` is only for the member and for those who decide requests. */
export async function absencesIn({ db }: Tenant, range: DateRange, memberId?: string): Promise<Absence[]> {
  return found(await selectAbsences(db).execute({ ...range, memberId })).absences;
}

/** Safe to show to every member. */
export async function listUnavailableDays(
  tenant: Tenant,
  asked: Partial<DateRange>,
): Promise<UnavailableDay[]> {
  const range = resolveRange(tenant, asked, ROSTER_SPAN);
  return unavailableDays(await absencesIn(tenant, range), range);
}
