import type { QueryOf } from '@shift/domain/api/catalogue';
import type { Shift } from '@shift/domain/api/shifts';
import { instantsOf, localDate, type DateRange } from '@shift/domain/calendar';
import { and, eq, getTableColumns, gte, lt } from 'drizzle-orm';
import { shifts } from '../../data/tables/shifts';
import { resolveRange } from '../date-range';
import type { Tenant } from '../scope';

const { businessId, editedAt, editedBy, ...shownColumns } = getTableColumns(shifts);

export function presentShift({ business }: Tenant, row: Omit<Shift, 'businessId' | 'date'>): Shift {
  return { ...row, businessId: business.id, date: localDate(row.start, business.timezone) };
}

/** The shifts that start on those days, earliest first. */
export async function shiftsIn(tenant: Tenant, range: DateRange, memberId?: string): Promise<Shift[]> {
  const { start, end } = instantsOf(range, tenant.business.timezone);
  const rows = await tenant.db
    .select(shownColumns)
    .from(shifts)
    .where(
      and(
        gte(shifts.start, start),
        lt(shifts.start, end),
        memberId ? eq(shifts.memberId, memberId) : undefined,
      ),
    )
    .orderBy(shifts.start, shifts.roleLabel, shifts.memberId);
  return rows.map((row) => presentShift(tenant, row));
}

/** What the roster's lists cover when they are asked without dates. */
export const ROSTER_SPAN = { daysBack: 31, daysAhead: 62 };

export function listShifts(tenant: Tenant, { memberId, ...asked }: QueryOf<'GET /shifts'>): Promise<Shift[]> {
  return shiftsIn(tenant, resolveRange(tenant, asked, ROSTER_SPAN), memberId);
}
