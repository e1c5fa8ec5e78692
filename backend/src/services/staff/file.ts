import { randomUUID } from 'node:crypto';
import type { BodyOf } from '@shift/domain/api/catalogue';
import type { Member, MemberChanges } from '@shift/domain/api/members';
import { authorityAfter, manages, mayChangeMember } from '@shift/domain/staff/authority';
import { members, type MemberRow } from '../../data/tables/members';
import { announce } from '../announcements';
import { setPin } from '../kiosk/pins';
import { editStamp, editWins } from '../last-write';
import { invalidInput, notAllowed, Refusal } from '../refusal';
import type { Caller } from '../scope';
import { setWage } from '../time/wages';
import { lockMember, presentMember } from './directory';
import { changeStanding, storeMember } from './standing';

type Details = Pick<MemberChanges, 'name' | 'phone' | 'personnelNumber' | 'questionnaire'>;

export async function addMemberWithoutLogin(
  caller: Caller,
  { id = randomUUID(), name, hourlyWageCents, pin }: BodyOf<'POST /members'>,
): Promise<Member> {
  const role = 'employee';
  if (!manages(caller.member, { role })) throw notAllowed();
  const [added] = await caller.db
    .insert(members)
    .values({ id, name, role, permissions: [], status: 'active', joinedAt: caller.now, ...editStamp(caller) })
    .onConflictDoNothing()
    .returning();
  if (added) {
    if (hourlyWageCents !== undefined) await setWage(caller, id, { hourlyWageCents });
    if (pin !== undefined) await setPin(caller, id, pin);
    announce(caller, 'member.changed', id);
  }
  return presentMember(caller, await lockMember(caller, id));
}

async function changeDetails(caller: Caller, current: MemberRow, details: Details): Promise<MemberRow> {
  if (Object.keys(details).length === 0) return current;
  if (!editWins(caller, current)) {
    // Answers that nobody else has given are in nobody's way, and are tedious to type twice.
    return storeMember(caller, current, {
      questionnaire: { ...details.questionnaire, ...current.questionnaire },
    });
  }
  const questionnaire = { ...current.questionnaire, ...details.questionnaire };
  return storeMember(caller, current, { ...details, questionnaire, ...editStamp(caller, current) });
}

export async function changeMember(caller: Caller, id: string, changes: MemberChanges): Promise<Member> {
  const { hourlyWageCents, wageValidFrom, ...besidesWage } = changes;
  const { status, role, permissions, ...details } = besidesWage;
  let member = await lockMember(caller, id);
  if (!mayChangeMember(caller.member, member, changes)) throw notAllowed();
  if (wageValidFrom && hourlyWageCents === undefined)
    throw invalidInput({ hourlyWageCents: { code: 'required' } });
  // The wage stays open to change, since hours may still be owed.
  if (member.anonymised && Object.keys(besidesWage).length > 0) {
    throw new Refusal(409, 'account_deleted', 'That member has deleted their account.');
  }

  member = await changeDetails(caller, member, details);
  if (status || role || permissions) {
    const authority = authorityAfter(caller.member, member, changes);
    member = await changeStanding(caller, member, { ...authority, status: status ?? member.status });
  }
  if (hourlyWageCents !== undefined) {
    await setWage(caller, id, { hourlyWageCents, validFrom: wageValidFrom });
    announce(caller, 'member.changed', id, { permission: 'wages', memberId: id });
  }
  return presentMember(caller, member);
}
