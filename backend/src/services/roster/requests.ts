import type { QueryOf } from '@shift/domain/api/catalogue';
import type { StaffRequest } from '@shift/domain/api/requests';
import { addDays, addMs, DAY_MS } from '@shift/domain/calendar';
import { LIMITS } from '@shift/domain/limits';
import { can } from '@shift/domain/permissions';
import { decidesFor } from '@shift/domain/roster/request';
import { and, desc, eq, gte, lte, ne, or, type SQL } from 'drizzle-orm';
import type { QueriedRange } from '../../data/queries';
import { requests, type RequestRow } from '../../data/tables/requests';
import { announce } from '../announcements';
import { resolveRange, today } from '../date-range';
import { found } from '../refusal';
import type { Caller, Tenant } from '../scope';
import { ROSTER_SPAN } from './shifts';

const RECENT_DAYS = 31;

export function presentRequest(row: RequestRow): StaffRequest {
  return { ...row, attachmentPath: row.hasSickNote ? `/api/requests/${row.id}/attachment` : null };
}

export const touches = ({ from, to }: QueriedRange): SQL | undefined =>
  and(gte(requests.to, from), lte(requests.from, to));

/** A request is for its member and those who decide. Those who plan the roster also see preferred days. */
function visibleTo({ member }: Caller): SQL | undefined {
  if (can(member, 'requests')) return undefined;
  return or(
    eq(requests.memberId, member.id),
    can(member, 'roster') ? eq(requests.type, 'preferredDay') : undefined,
  );
}

/** Reaches the same people as `visibleTo`. */
export function announceRequest(tenant: Tenant, { id, memberId, type }: RequestRow): void {
  announce(tenant, 'request.changed', id, { permission: 'requests', memberId });
  if (type === 'preferredDay') announce(tenant, 'request.changed', id, { permission: 'roster' });
}

function isCurrent(tenant: Tenant): SQL | undefined {
  const endedWithin = (days: number): SQL => gte(requests.to, addDays(today(tenant), -days));
  return or(
    eq(requests.status, 'pending'),
    gte(requests.updatedAt, addMs(tenant.now, -RECENT_DAYS * DAY_MS)),
    endedWithin(RECENT_DAYS),
    and(ne(requests.type, 'preferredDay'), endedWithin(LIMITS.rangeDays)),
  );
}

export async function listRequests(
  caller: Caller,
  { type, memberId, ...asked }: QueryOf<'GET /requests'>,
): Promise<StaffRequest[]> {
  const rows = await caller.db
    .select()
    .from(requests)
    .where(
      and(
        visibleTo(caller),
        asked.from || asked.to ? touches(resolveRange(caller, asked, ROSTER_SPAN)) : isCurrent(caller),
        type ? eq(requests.type, type) : undefined,
        memberId ? eq(requests.memberId, memberId) : undefined,
      ),
    )
    .orderBy(desc(requests.createdAt), requests.id);
  return rows.map(presentRequest);
}

/** Locks the request. One that the caller may not see is a 404, the same as one that does not exist. */
export async function lockRequest(caller: Caller, id: string): Promise<RequestRow> {
  return found(
    await caller.db
      .select()
      .from(requests)
      .where(and(eq(requests.id, id), visibleTo(caller)))
      .for('no key update'),
  );
}

/** How many requests wait for the caller's answer. */
export async function countRequestsToDecide({ db, member }: Caller): Promise<number> {
  if (!can(member, 'requests')) return 0;
  const exceptOwn = decidesFor(member, member.id) ? undefined : ne(requests.memberId, member.id);
  return db.$count(requests, and(eq(requests.status, 'pending'), exceptOwn));
}
