import { randomUUID } from 'node:crypto';
import type { Notification } from '@shift/domain/api/notifications';
import { TOPIC_OF, type NotificationContent } from '@shift/domain/notifications';
import { and, arrayContains, desc, eq, inArray, isNotNull, isNull, ne, or, sql } from 'drizzle-orm';
import { insertMany } from '../data/queries';
import { members } from '../data/tables/members';
import { notifications } from '../data/tables/notifications';
import { announce, type Audience } from './announcements';
import type { Caller, Tenant } from './scope';

const LISTED_NOTIFICATIONS = 500;

/** Stores the notifications for each active member of the audience who has not switched their topic off. */
export async function notify(
  tenant: Tenant,
  { permission, memberId, except }: Audience & { except?: string },
  ...contents: NotificationContent[]
): Promise<void> {
  if (contents.length === 0) return;
  const isAddressed = or(
    permission ? or(eq(members.role, 'owner'), arrayContains(members.permissions, [permission])) : sql`false`,
    memberId ? eq(members.id, memberId) : undefined,
  );
  const recipients = await tenant.db
    .select({ id: members.id, mutedTopics: members.mutedTopics })
    .from(members)
    .where(
      and(
        isAddressed,
        eq(members.status, 'active'),
        isNotNull(members.userId),
        except ? ne(members.id, except) : undefined,
      ),
    );

  const rows = recipients.flatMap(({ id: recipientId, mutedTopics }) =>
    contents
      .filter(({ type }) => !mutedTopics.some((topic) => topic === TOPIC_OF[type]))
      .map((content) => ({ id: randomUUID(), recipientId, content, createdAt: tenant.now })),
  );
  await insertMany(tenant.db, notifications, rows);
  for (const { id, recipientId } of rows)
    announce(tenant, 'notification.created', id, { memberId: recipientId });
}

export async function listNotifications({ db, member }: Caller): Promise<Notification[]> {
  const rows = await db
    .select()
    .from(notifications)
    .where(eq(notifications.recipientId, member.id))
    .orderBy(desc(notifications.createdAt), notifications.id)
    .limit(LISTED_NOTIFICATIONS);
  return rows.map(({ id, content, createdAt, readAt }) => ({ ...content, id, createdAt, readAt }));
}

export async function markNotificationsRead(caller: Caller, ids: string[]): Promise<void> {
  await caller.db
    .update(notifications)
    .set({ readAt: caller.now })
    .where(
      and(
        eq(notifications.recipientId, caller.member.id),
        inArray(notifications.id, ids),
        isNull(notifications.readAt),
      ),
    );
  announce(caller, 'notification.changed', null, { memberId: caller.member.id });
}
