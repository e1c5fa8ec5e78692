import type { Dashboard } from '@shift/domain/api/dashboard';
import { MINUTE_MS } from '@shift/domain/calendar';
import { defineResource } from '@/services/cache/resource';
import { bundle } from '@/services/push/bundles';
import { useNotifications } from './notifications';
import { useCan, useMe } from './session';
import { useResource, type ResourceState } from './use-resource';

type BadgeCounts = Record<'lowStock' | 'requests' | 'timeToConfirm' | 'waitingMembers' | 'unread', number>;

export const dashboard = defineResource('GET /dashboard', {
  refreshOn: [
    'inventory.changed',
    'request.changed',
    'timeentry.changed',
    'correction.changed',
    'member.changed',
    'checklist.changed',
    'shift.changed',
  ],
  // Checklists fall due at midnight, which no event announces.
  refreshEveryMs: 5 * MINUTE_MS,
});

/** Stays without data for an employee who manages nothing, whose phone then has nothing to keep fresh. */
export function useDashboard(): ResourceState<Dashboard> {
  const { role, permissions } = useMe().member;
  return useResource(dashboard, undefined, { enabled: role !== 'employee' || permissions.length > 0 });
}

/** Only what the member can act on. */
export function useBadgeCounts(): BadgeCounts {
  const can = useCan();
  const { data } = useDashboard();
  const { data: notifications = [] } = useNotifications();
  return {
    lowStock: data && can('inventory') ? data.lowStockCount : 0,
    requests: data?.pendingRequestCount ?? 0,
    timeToConfirm: data?.timeToConfirmCount ?? 0,
    waitingMembers: data?.waitingMemberCount ?? 0,
    unread: bundle(notifications.filter(({ readAt }) => !readAt)).length,
  };
}
