import type { Notification } from '@shift/domain/api/notifications';
import { useEffect } from 'react';
import { client } from '@/services/client';
import { pushGateway } from '@/services/push/gateway';
import { notificationList } from '@/services/push/notification-list';
import { startPush } from '@/services/push/start-push';
import { userIdOf } from '@/services/session/session-state';
import { useMe } from './session';
import { useResource, type ResourceState } from './use-resource';

/** Newest first. */
export function useNotifications(): ResourceState<Notification[]> {
  return useResource(notificationList);
}

/** Mounted once, for as long as a member is signed in. */
export function useLocalPush(): void {
  const { user, business } = useMe();
  useEffect(() => {
    const stop = startPush(business.timezone);
    return () => {
      stop();
      if (userIdOf(client.session.getState()) !== user.id) void pushGateway.forget();
    };
  }, [user.id, business.timezone]);
}
