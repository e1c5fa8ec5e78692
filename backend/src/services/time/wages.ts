import type { LocalDate } from '@shift/domain/calendar';
import { groupBy } from '@shift/domain/group-by';
import { maySettlePayOf } from '@shift/domain/time/access';
import { planWageChange, type Wage, type WageChange } from '@shift/domain/time/wages';
import { and, eq, gte, lt, or, sql, type SQL } from 'drizzle-orm';
import { jsonRows } from '../../data/json-rows';
import { isAmong, prepared } from '../../data/queries';
import { members } from '../../data/tables/members';
import { timeEntries } from '../../data/tables/time-entries';
import { wages } from '../../data/tables/wages';
import { announce } from '../announcements';
import { today } from '../date-range';
import { found, notAllowed, requirePermission } from '../refusal';
import type { Caller, Tenant } from '../scope';
import { announcePayroll, lockEntries, moveEntries } from './history';

export interface WantedWage {
  hourlyWageCents: number;
  /** Left out, it is today. */
  validFrom?: LocalDate;
}

const selectWages = prepared((db) => {
  const { memberId, validFrom, hourlyWageCents } = wages;
  const memberIds = sql.placeholder('memberIds');
  return db
    .select({ rows: jsonRows({ memberId, validFrom, hourlyWageCents }, validFrom) })
    .from(wages)
    .where(or(sql`${memberIds}::uuid[] is null`, isAmong(memberId, memberIds)))
    .prepare('wages');
});

/** The dated wages of these members, or of everyone, oldest first. A member without a wage is not in it. */
export async function wagesByMember({ db }: Tenant, memberIds?: string[]): Promise<Map<string, Wage[]>> {
  const { rows } = found(await selectWages(db).execute({ memberIds }));
  return groupBy(rows, (wage) => wage.memberId);
}

async function planFor(tenant: Tenant, memberId: string, wanted: WantedWage): Promise<WageChange> {
  const known = (await wagesByMember(tenant, [memberId])).get(memberId) ?? [];
  return planWageChange(known, {
    hourlyWageCents: wanted.hourlyWageCents,
    validFrom: wanted.validFrom ?? today(tenant),
  });
}

function confirmedWithin(
  memberId: string,
  { from, until }: NonNullable<WageChange['repriced']>,
): SQL | undefined {
  return and(
    eq(timeEntries.memberId, memberId),
    eq(timeEntries.status, 'confirmed'),
    gte(timeEntries.date, from),
    until === null ? undefined : lt(timeEntries.date, until),
  );
}

/** How many confirmed entries `setWage` would reopen, so that the app can say so first. */
export async function countReopenedBy(tenant: Tenant, memberId: string, wanted: WantedWage): Promise<number> {
  const { repriced } = await planFor(tenant, memberId, wanted);
  return repriced ? tenant.db.$count(timeEntries, confirmedWithin(memberId, repriced)) : 0;
}

/** Confirmed entries whose pay changes go back to be confirmed again. */
export async function setWage(caller: Caller, memberId: string, wanted: WantedWage): Promise<void> {
  requirePermission(caller.member, 'wages');
  if (!maySettlePayOf(caller.member, memberId)) throw notAllowed();
  found(
    await caller.db
      .select({ id: members.id })
      .from(members)
      .where(eq(members.id, memberId))
      .for('no key update'),
  );

  const { wage, repriced } = await planFor(caller, memberId, wanted);
  const { hourlyWageCents } = wage;
  // A first wage also keeps the date that it was given, so that an earlier one, added later, ends there.
  const starts = new Set([wage.validFrom, wanted.validFrom ?? wage.validFrom]);
  await caller.db
    .insert(wages)
    .values([...starts].map((validFrom) => ({ memberId, validFrom, hourlyWageCents })))
    .onConflictDoUpdate({
      target: [wages.businessId, wages.memberId, wages.validFrom],
      set: { hourlyWageCents },
    });
  if (repriced) {
    await moveEntries(caller, await lockEntries(caller, confirmedWithin(memberId, repriced)), 'wage_changed');
  }
  announce(caller, 'timeentry.changed', null, { permission: 'wages', memberId });
  announcePayroll(caller);
}
