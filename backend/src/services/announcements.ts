import type { LiveEvent, LiveEventType } from '@shift/domain/live-events';
import type { Permission } from '@shift/domain/permissions';
import type { Transaction } from '../data/transaction';
import type { Scope } from './scope';

export const LIVE_CHANNEL = 'live_events';
/** In place of announcements: anything may have changed, as after a restore. */
export const EVERYTHING_CHANGED = '*';

/** Those who hold the permission, and the named member. */
export interface Audience {
  permission?: Permission;
  memberId?: string;
}

export interface Announcement extends LiveEvent {
  businessId: string;
  /** Left out, it is every active member. */
  audience?: Audience;
}

const MAX_SINGLE_EVENTS = 10;
// A payload of 8,000 bytes would abort the transaction, and an announcement has at most 250.
const EVENTS_PER_PAYLOAD = 30;

/** Tells the business's open apps, once the transaction commits. Name only those who could fetch the record. */
export function announce(
  tenant: Pick<Scope, 'announcements'> & { business: { id: string } },
  type: LiveEventType,
  id: string | null,
  audience?: Audience,
): void {
  tenant.announcements.push({ businessId: tenant.business.id, type, id, audience });
}

/** Drops repeats, and turns a bulk write's events into one that names no record. */
function condense(announcements: Announcement[]): Announcement[] {
  const groups = new Map<string, Map<string | null, Announcement>>();
  for (const announcement of announcements) {
    const key = JSON.stringify({ ...announcement, id: null });
    groups.set(key, (groups.get(key) ?? new Map()).set(announcement.id, announcement));
  }
  return [...groups].flatMap(([withoutId, group]) =>
    group.size > MAX_SINGLE_EVENTS ? [JSON.parse(withoutId) as Announcement] : [...group.values()],
  );
}

export function sendAnnouncements({ notify }: Transaction, announcements: Announcement[]): void {
  const unsent = condense(announcements);
  while (unsent.length > 0) notify(LIVE_CHANNEL, JSON.stringify(unsent.splice(0, EVENTS_PER_PAYLOAD)));
}
