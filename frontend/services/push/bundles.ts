import type { Notification } from '@shift/domain/api/notifications';
import { MINUTE_MS, msBetween } from '@shift/domain/calendar';
import type { NotificationType } from '@shift/domain/notifications';

const TOGETHER_MS = MINUTE_MS;
/** One stocktake or one evening of planning causes many of these. */
const BUNDLED_TYPES: NotificationType[] = ['low_stock', 'runs_out_soon', 'shift_changed', 'request_made'];

/** Notifications that show as one message, newest first. */
export type Bundle = [Notification, ...Notification[]];

/** Takes and returns the newest first. */
export function bundle(notifications: Notification[]): Bundle[] {
  const bundles: Bundle[] = [];
  const latestOfType = new Map<NotificationType, Bundle>();
  for (const notification of notifications) {
    const latest = latestOfType.get(notification.type);
    if (latest && msBetween(notification.createdAt, latest[0].createdAt) <= TOGETHER_MS) {
      latest.push(notification);
      continue;
    }
    const started: Bundle = [notification];
    bundles.push(started);
    if (BUNDLED_TYPES.includes(notification.type)) latestOfType.set(notification.type, started);
  }
  return bundles;
}
