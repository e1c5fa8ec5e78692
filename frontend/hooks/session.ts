import { can, type Permission } from '@shift/domain/permissions';
import { useCallback, useState } from 'react';
import { useStore } from 'zustand';
import { client } from '@/services/client';
import type { ActiveMe, Session } from '@/services/session/session-state';

export function useSession(): Session {
  return useStore(client.session);
}

/** The active member and their business. Only for screens that need a signed-in member. */
export function useMe(): ActiveMe {
  const current = useStore(client.session, (session) => (session.status === 'member' ? session.me : null));
  // A screen renders once more after signing out, before the router removes it.
  const [last, setLast] = useState(current);
  if (current && current !== last) setLast(current);
  const me = current ?? last;
  if (!me) throw new Error('useMe needs an active member. Elsewhere, use useSession.');
  return me;
}

export function useCan(): (permission: Permission) => boolean {
  const { member } = useMe();
  return useCallback((permission) => can(member, permission), [member]);
}
