import type { Notification } from '@shift/domain/api/notifications';
import { enqueue } from '../client';
import { t } from '../i18n';

export function markRead(notifications: Notification[]): void {
  const ids = notifications.filter(({ readAt }) => !readAt).map(({ id }) => id);
  if (ids.length === 0) return;
  enqueue('POST /notifications/read', { body: { ids } }, { label: t('nav.notifications'), isQuiet: true });
}
