import { and, eq } from 'drizzle-orm';
import { users } from '../../data/tables/accounts';
import { members, type MemberRow } from '../../data/tables/members';
import { notifications } from '../../data/tables/notifications';
import { shoppingLines } from '../../data/tables/shopping';
import { asSystem } from '../../data/transaction';
import { eraseChat } from '../assistant/chat';
import { dropRunAuthorship } from '../checklists/runs';
import { dropStockAuthorship } from '../inventory/authorship';
import { notify } from '../notifications';
import { found } from '../refusal';
import { eraseFromRoster } from '../roster/erase';
import type { Tenant } from '../scope';
import { textsIn } from '../texts';
import { anonymiseEntries } from '../time/erasure';
import { changeStanding, storeMember } from './standing';

/** A feature that stores a member's words or authorship adds its eraser here. */
const ERASERS = [anonymiseEntries, eraseFromRoster, dropStockAuthorship, dropRunAuthorship, eraseChat];

/** "Former employee 3", in the language of the owner, who reads the payroll. */
async function nextNeutralName({ db, business }: Tenant): Promise<string> {
  const number = (await db.$count(members, eq(members.anonymised, true))) + 1;
  const owners = await asSystem(db, async () =>
    db
      .select({ language: users.language })
      .from(members)
      .innerJoin(users, eq(users.id, members.userId))
      .where(and(eq(members.businessId, business.id), eq(members.role, 'owner')))
      .orderBy(members.joinedAt),
  );
  return textsIn(found(owners).language)('staff.formerEmployee', { number });
}

/** Leaves only what payroll needs: hours and wages under a neutral name. The business must be locked. */
export async function anonymiseMember(tenant: Tenant, member: MemberRow): Promise<void> {
  const former = await changeStanding(tenant, member, {
    status: 'inactive',
    role: 'employee',
    permissions: [],
  });
  await storeMember(tenant, former, {
    anonymised: true,
    name: await nextNeutralName(tenant),
    email: null,
    phone: null,
    personnelNumber: null,
    pinHash: null,
    questionnaire: {},
    mutedTopics: [],
  });
  for (const erase of ERASERS) await erase(tenant, member.id);
  await tenant.db
    .update(shoppingLines)
    .set({ reportedBy: null })
    .where(eq(shoppingLines.reportedBy, member.id));
  await tenant.db.delete(notifications).where(eq(notifications.recipientId, member.id));
  await notify(tenant, { permission: 'staff' }, { type: 'account_deleted', memberId: member.id });
}
