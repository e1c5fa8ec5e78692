import type { Permission } from '@shift/domain/permissions';
import type { IconName } from '@/components/ui/Icon';
import type { useBadgeCounts } from '@/hooks/dashboard';
import type { TextKey } from '@/services/i18n';

export interface Section {
  path: `/${string}`;
  label: TextKey;
  icon: IconName;
  badge?: keyof ReturnType<typeof useBadgeCounts>;
  /** With one of these, the section stands in the management group. */
  managedWith?: Permission[];
  /** Hidden from those who have none of these. */
  needs?: Permission[];
}

export const SECTIONS: Section[] = [
  { path: '/clock', label: 'nav.clock', icon: 'clock-outline' },
  { path: '/roster', label: 'nav.roster', icon: 'calendar-month-outline' },
  { path: '/inventory', label: 'nav.inventory', icon: 'package-variant', badge: 'lowStock' },
  { path: '/shopping', label: 'nav.shopping', icon: 'cart-outline', needs: ['inventory'] },
  { path: '/checklists', label: 'nav.checklists', icon: 'format-list-checks' },
  {
    path: '/requests',
    label: 'nav.requests',
    icon: 'check-circle-outline',
    badge: 'requests',
    managedWith: ['requests'],
  },
  { path: '/earnings', label: 'nav.earnings', icon: 'wallet-outline' },
  { path: '/assistant', label: 'nav.assistant', icon: 'chat-outline' },
  {
    path: '/time-report',
    label: 'nav.timeReport',
    icon: 'chart-bar',
    badge: 'timeToConfirm',
    managedWith: ['time'],
    needs: ['time'],
  },
  {
    path: '/staff',
    label: 'nav.staff',
    icon: 'account-group-outline',
    badge: 'waitingMembers',
    managedWith: ['staff', 'wages'],
    needs: ['staff', 'wages'],
  },
  { path: '/events', label: 'nav.events', icon: 'calendar-star', managedWith: ['events'] },
];

export const SETTINGS: Section = { path: '/settings', label: 'nav.settings', icon: 'cog-outline' };
export const HOME: Section = { path: '/', label: 'nav.home', icon: 'home-outline' };
export const DASHBOARD: Section = { path: '/', label: 'nav.dashboard', icon: 'view-dashboard-outline' };

const BELONGS_TO: Record<string, Section['path']> = {
  '/suppliers': '/shopping',
  '/corrections': '/earnings',
};

/** The drawer's page that the address belongs to. */
export function sectionPathOf(pathname: string): Section['path'] {
  const first = `/${pathname.split('/')[1]}`;
  return BELONGS_TO[first] ?? [...SECTIONS, SETTINGS].find(({ path }) => path === first)?.path ?? '/';
}
