export const PERMISSIONS = [
  'roster',
  'requests',
  'time',
  'staff',
  'wages',
  'inventory',
  'checklists',
  'events',
  'settings',
] as const;
export type Permission = (typeof PERMISSIONS)[number];

/** From the lowest rank to the highest. */
export const ROLES = ['employee', 'manager', 'owner'] as const;
export type Role = (typeof ROLES)[number];

export const MEMBER_STATUSES = ['pending', 'active', 'inactive'] as const;

export interface Authority {
  role: Role;
  permissions: readonly Permission[];
}

/** The member who does or sees something. */
export interface Actor extends Authority {
  id: string;
}

export function can(member: Authority, permission: Permission): boolean {
  return member.role === 'owner' || member.permissions.includes(permission);
}

export function outranks(member: Pick<Authority, 'role'>, other: Pick<Authority, 'role'>): boolean {
  return ROLES.indexOf(member.role) > ROLES.indexOf(other.role);
}

export function defaultPermissions(role: Role): Permission[] {
  if (role === 'employee') return [];
  return PERMISSIONS.filter((permission) => role === 'owner' || permission !== 'settings');
}

/** Whoever issues a reset link or a personal invite could use it themselves, so it must gain them nothing. */
export function mayTakeOverLogin(member: Authority, other: Authority): boolean {
  return (
    can(member, 'staff') &&
    outranks(member, other) &&
    other.permissions.every((permission) => can(member, permission))
  );
}
