import { randomUUID } from 'node:crypto';
import type { Notification } from '@shift/domain/api/notifications';
import { TOPIC_OF, type NotificationContent } from '@shift/domain/notifications';
import { and, arrayContains, desc, eq, inArray, isNotNull, isNull, ne, or, sql, type SQL } from 'drizzle-orm';
import { insertMany } from '../data/queries';
import { members } from '../data/tables/members';
import { notifications } from '../data/tables/notifications';
import { announce, type Audience } from './announcements';
import type { Caller, Tenant } from './scope';

const LISTED_NOTIFICATIONS = 500;

/** Reaches only active members with a login, and leaves out the topics that they have switched off. */
async function deliver(
  tenant: Tenant,
  isAddressed: SQL | undefined,
  contentsFor: (memberId: string) => NotificationContent[],
): Promise<void> {
  const recipients = await tenant.db
    .select({ id: members.id, mutedTopics: members.mutedTopics })
    .from(members)
    .where(and(isAddressed, eq(members.status, 'active'), isNotNull(members.userId)));

  const rows = recipients.flatMap(({ id: recipientId, mutedTopics }) =>
    contentsFor(recipientId)
      .filter(({ type }) => !mutedTopics.some((topic) => topic === TOPIC_OF[type]))
      .map((content) => ({ id: randomUUID(), recipientId, content, createdAt: tenant.now })),
  );
  await insertMany(tenant.db, notifications, rows);
  for (const { id, recipientId } of rows)
    announce(tenant, 'notification.created', id, { memberId: recipientId });
}

/** Tells everyone in the audience the same. */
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
  await deliver(tenant, and(isAddressed, except ? ne(members.id, except) : undefined), () => contents);
}

/** Tells each member something of their own. */
export async function notifyEach(
  tenant: Tenant,
  byMember: Map<string, NotificationContent[]>,
): Promise<void> {
  if (byMember.size === 0) return;
  await deliver(tenant, inArray(members.id, [...byMember.keys()]), (id) => byMember.get(id) ?? []);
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
