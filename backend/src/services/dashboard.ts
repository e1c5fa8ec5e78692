import type { Dashboard } from '@shift/domain/api/dashboard';
import { DAY_MS, msBetween } from '@shift/domain/calendar';
import { FIRST_STEPS, FIRST_STEPS_DAYS, type FirstStep } from '@shift/domain/home/first-steps';
import { can } from '@shift/domain/permissions';
import { manages } from '@shift/domain/staff/authority';
import { and, eq, sql } from 'drizzle-orm';
import { prepared } from '../data/queries';
import { checklistTemplates } from '../data/tables/checklists';
import { items } from '../data/tables/items';
import { members } from '../data/tables/members';
import { shifts } from '../data/tables/shifts';
import { timeEntries } from '../data/tables/time-entries';
import { dueChecklists } from './checklists/templates';
import { countLowItems } from './inventory/item-views';
import { found } from './refusal';
import { countRequestsToDecide } from './roster/requests';
import type { Caller } from './scope';
import { countToConfirm } from './time/confirming';
import { isOpen } from './time/filters';

const clockedInQuery = prepared((db) => {
  const { memberId, clockIn, breakMin, breakStartedAt } = timeEntries;
  return db
    .select({ memberId, clockIn, breakMin, breakStartedAt })
    .from(timeEntries)
    .innerJoin(members, eq(members.id, memberId))
    .where(and(isOpen, eq(members.status, 'active')))
    .orderBy(clockIn, memberId)
    .prepare('dashboard_clocked_in');
});

async function nextSteps({ db, now, business, member }: Caller): Promise<FirstStep[]> {
  if (msBetween(business.createdAt, now) >= FIRST_STEPS_DAYS * DAY_MS) return [];
  const { rows } = await db.execute<Record<FirstStep, boolean>>(sql`
    select exists (select from ${members} where ${members.id} <> ${member.id}) as staff,
      exists (select from ${shifts}) as roster,
      exists (select from ${items}) as inventory,
      exists (select from ${checklistTemplates}) as checklists`);
  const isDone = found(rows);
  return FIRST_STEPS.filter((step) => can(member, step) && !isDone[step]);
}

export async function describeDashboard(caller: Caller): Promise<Dashboard> {
  const { db, member } = caller;
  return {
    lowStockCount: await countLowItems(caller),
    dueChecklistCount: (await dueChecklists(caller)).length,
    pendingRequestCount: await countRequestsToDecide(caller),
    timeToConfirmCount: await countToConfirm(caller),
    waitingMemberCount: manages(member, { role: 'employee' })
      ? await db.$count(members, eq(members.status, 'pending'))
      : 0,
    clockedIn: can(member, 'time') ? await clockedInQuery(db).execute() : null,
    nextSteps: await nextSteps(caller),
  };
}
