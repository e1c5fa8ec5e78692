import type { MemberChanges } from '../api/members';
import {
  can,
  defaultPermissions,
  outranks,
  PERMISSIONS,
  type Actor,
  type Authority,
  type Permission,
  type Role,
} from '../permissions';

type Subject = Pick<Actor, 'id' | 'role'>;

/** What everyone may change in their own file. */
const OWN_FIELDS: string[] = ['phone', 'questionnaire'] satisfies (keyof MemberChanges)[];

export function manages(actor: Authority, subject: Pick<Authority, 'role'>): boolean {
  return can(actor, 'staff') && outranks(actor, subject);
}

/** Name and personnel number. Nobody stands above an owner, so owners keep their own. */
export function keepsFileOf(actor: Actor, subject: Subject): boolean {
  return manages(actor, subject) || (actor.id === subject.id && actor.role === 'owner');
}

export function maySeeQuestionnaire(actor: Actor, subject: Subject): boolean {
  return actor.id === subject.id || manages(actor, subject);
}

export function maySetWage(actor: Actor, subject: Subject): boolean {
  return keepsFileOf(actor, subject) && can(actor, 'wages');
}

export function mayGrantRole(actor: Authority, role: Role): boolean {
  return !outranks({ role }, actor);
}

/** A new role brings its usual permissions, as far as the actor has them to give. */
export function authorityAfter(
  actor: Authority,
  subject: Authority,
  { role = subject.role, permissions }: Pick<MemberChanges, 'role' | 'permissions'>,
): { role: Role; permissions: Permission[] } {
  const usual = defaultPermissions(role).filter((one) => can(actor, one) || can(subject, one));
  const wanted = permissions ?? (role === subject.role ? subject.permissions : usual);
  return { role, permissions: PERMISSIONS.filter((one) => can({ role, permissions: wanted }, one)) };
}

export function mayChangeMember(actor: Actor, subject: Actor, changes: MemberChanges): boolean {
  if (changes.hourlyWageCents !== undefined && !maySetWage(actor, subject)) return false;
  if (changes.status || changes.role || changes.permissions) {
    const { role, permissions } = authorityAfter(actor, subject, changes);
    return (
      manages(actor, subject) &&
      mayGrantRole(actor, role) &&
      permissions.every((one) => can(actor, one) || can(subject, one))
    );
  }
  const isOwnPart =
    actor.id === subject.id && Object.keys(changes).every((field) => OWN_FIELDS.includes(field));
  return isOwnPart || keepsFileOf(actor, subject);
}
