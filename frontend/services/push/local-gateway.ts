import type { Notification } from '@shift/domain/api/notifications';
import { watch } from '../cache/watch';
import type { Client } from '../create-client';
import type { Device } from '../device/device';
import { notificationList } from './notification-list';
import type { PushGateway, SystemNotifications } from './push-gateway';

const SEEN_KEY = 'seen-notifications';

interface Seen {
  recipientId: string;
  ids: string[];
}

export interface LocalGateway extends PushGateway {
  /** Removes what the person who signed out left in the system's tray and in storage. */
  forget(): Promise<void>;
}

/** Push without a vendor: the socket refreshes the stored notifications, and each new one becomes a message. */
export function createLocalGateway(
  client: Client,
  { storage, withLock }: Device,
  system: SystemNotifications,
): LocalGateway {
  /** Of several tabs, the first to see a notification gets it. What predates the sign-in is left to the list. */
  function claimUnseen(recipientId: string, notifications: Notification[]): Promise<Notification[]> {
    return withLock(SEEN_KEY, async () => {
      const seen = JSON.parse((await storage.getItem(SEEN_KEY)) ?? 'null') as Seen | null;
      const isKnown = seen?.recipientId === recipientId;
      const seenIds = new Set(isKnown ? seen.ids : []);
      const unseen = notifications.filter(({ id }) => !seenIds.has(id));
      if (!isKnown || unseen.length > 0) {
        await storage.setItem(
          SEEN_KEY,
          JSON.stringify({ recipientId, ids: notifications.map(({ id }) => id) }),
        );
      }
      return isKnown ? unseen.filter(({ readAt }) => !readAt) : [];
    });
  }

  return {
    register: async () => `local:${await client.deviceId()}`,

    onMessage(listener) {
      const session = client.session.getState();
      if (session.status !== 'member') return () => undefined;
      return watch(client, notificationList, undefined, (all) => {
        claimUnseen(session.me.member.id, all).then(
          (notifications) => {
            if (notifications.length > 0) listener({ notifications });
          },
          () => undefined,
        );
      });
    },

    showLocal: system.show,

    async forget() {
      await Promise.all([storage.removeItem(SEEN_KEY), system.clear()]);
    },
  };
}
