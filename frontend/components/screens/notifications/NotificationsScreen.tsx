import type { Notification } from '@shift/domain/api/notifications';
import { Screen } from '@/components/layouts/Screen';
import { List, type ListSection } from '@/components/lists/List';
import { EmptyState, Loaded } from '@/components/ui/States';
import { useFormat, useT } from '@/hooks/i18n';
import { useMemberName } from '@/hooks/members';
import { useNotifications } from '@/hooks/notifications';
import { bundle, type Bundle } from '@/services/push/bundles';
import { markRead } from '@/services/push/mark-read';
import { NotificationRow } from './NotificationRow';
import { PushPermission } from './PushPermission';

export function NotificationsScreen() {
  const t = useT();
  const words = { t, format: useFormat(), nameOf: useMemberName() };
  const notifications = useNotifications();

  function sectionsOf(all: Notification[]): ListSection<Bundle>[] {
    const unread = all.filter(({ readAt }) => !readAt);
    const action = { label: t('notifications.markAllRead'), onPress: () => markRead(unread) };
    return [
      { key: 'unread', title: t('notifications.unread'), items: bundle(unread), action },
      { key: 'read', title: t('notifications.read'), items: bundle(all.filter(({ readAt }) => readAt)) },
    ];
  }

  return (
    <Screen title={t('nav.notifications')} scroll={false}>
      <Loaded query={notifications}>
        {(all) => (
          <List
            header={<PushPermission />}
            sections={sectionsOf(all)}
            keyOf={([newest]) => newest.id}
            renderItem={(bundled) => <NotificationRow bundled={bundled} words={words} />}
            empty={
              <EmptyState
                icon="bell-outline"
                title={t('notifications.empty')}
                text={t('notifications.emptyHint')}
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
