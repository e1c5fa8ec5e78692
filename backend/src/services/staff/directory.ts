import type { Member, StaffFile } from '@shift/domain/api/members';
import { can } from '@shift/domain/permissions';
import { maySeeQuestionnaire } from '@shift/domain/staff/authority';
import { wageOn, type Wage } from '@shift/domain/time/wages';
import { eq, ne } from 'drizzle-orm';
import { members, type MemberRow } from '../../data/tables/members';
import { today } from '../date-range';
import { found, requirePermission } from '../refusal';
import type { Caller, Tenant } from '../scope';
import { wagesByMember } from '../time/wages';

export async function lockMember({ db }: Tenant, id: string): Promise<MemberRow> {
  return found(await db.select().from(members).where(eq(members.id, id)).for('no key update'));
}

/** Of these members, or of everyone. */
function visibleWages(caller: Caller, memberIds?: string[]): Promise<Map<string, Wage[]>> {
  return wagesByMember(caller, can(caller.member, 'wages') ? memberIds : [caller.member.id]);
}

function present(caller: Caller, row: MemberRow, wagesOf: Map<string, Wage[]>): Member {
  const seesFile = row.id === caller.member.id || can(caller.member, 'staff');
  return {
    ...row,
    hourlyWageCents: wageOn(wagesOf.get(row.id) ?? [], today(caller)),
    ...(seesFile
      ? { hasLogin: row.userId !== null, hasPin: row.pinHash !== null }
      : {
          permissions: null,
          userId: null,
          email: null,
          phone: null,
          personnelNumber: null,
          hasLogin: null,
          hasPin: null,
        }),
  };
}

export async function presentMember(caller: Caller, row: MemberRow): Promise<Member> {
  return present(caller, row, await visibleWages(caller, [row.id]));
}

export async function listMembers(caller: Caller): Promise<Member[]> {
  const rows = await caller.db
    .select()
    .from(members)
    .where(can(caller.member, 'staff') ? undefined : ne(members.status, 'pending'))
    .orderBy(members.joinedAt, members.id);
  const wagesOf = await visibleWages(caller);
  return rows.map((row) => present(caller, row, wagesOf));
}

export async function readStaffFile(caller: Caller, id: string): Promise<StaffFile> {
  const row = found(await caller.db.select().from(members).where(eq(members.id, id)));
  const isOwn = id === caller.member.id;
  const seesWages = isOwn || can(caller.member, 'wages');
  if (!seesWages || row.status === 'pending') requirePermission(caller.member, 'staff');
  const wagesOf = await visibleWages(caller, [id]);
  return {
    ...present(caller, row, wagesOf),
    questionnaire: maySeeQuestionnaire(caller.member, row) ? row.questionnaire : null,
    wages: seesWages ? (wagesOf.get(id) ?? []) : null,
  };
}
