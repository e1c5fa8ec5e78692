import type { Me } from '@shift/domain/api/accounts';
import type { Business } from '@shift/domain/api/businesses';

export type SignOutReason = 'expired' | 'demoExpired' | 'kioskRemoved';

export interface ActiveMe {
  user: Me['user'];
  member: NonNullable<Me['member']>;
  business: Business;
}

export type Session =
  | { status: 'loading' }
  | { status: 'signedOut'; reason: SignOutReason | null }
  | { status: 'kiosk' }
  | { status: 'noBusiness' | 'pending' | 'inactive'; me: Me }
  | { status: 'member'; me: ActiveMe };

export function sessionOf(me: Me): Session {
  const { user, member, business } = me;
  if (!member) return { status: 'noBusiness', me };
  if (member.status === 'inactive') return { status: 'inactive', me };
  if (member.status === 'pending' || !business) return { status: 'pending', me };
  return { status: 'member', me: { user, member, business } };
}

export function userIdOf(session: Session): string | null {
  return 'me' in session ? session.me.user.id : null;
}

/** Names who is looking and with which rights. Cached answers serve only the viewer who fetched them. */
export function viewerOf(session: Session): string {
  if (session.status !== 'member') return [session.status, userIdOf(session)].join(' ');
  const { id, role, permissions } = session.me.member;
  return [id, role, ...[...permissions].sort()].join(' ');
}
