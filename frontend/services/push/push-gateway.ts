import type { Notification } from '@shift/domain/api/notifications';
import type { Unsubscribe } from '../device/device';

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** The screen that a tap opens. */
  href: string;
}

export interface PushMessage {
  notifications: Notification[];
}

/** Where a push vendor would plug in. */
export interface PushGateway {
  /** The token under which the server knows this device. */
  register(): Promise<string>;
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
  showLocal(notification: LocalNotification): Promise<void>;
}

export type NotificationPermission = 'granted' | 'undecided' | 'denied' | 'unsupported';

/** The notifications of the phone or the browser. */
export interface SystemNotifications {
  permission(): Promise<NotificationPermission>;
  askPermission(): Promise<NotificationPermission>;
  /** Null where an app cannot open the system's settings. */
  openSettings: (() => Promise<void>) | null;
  show(notification: LocalNotification): Promise<void>;
  onTap(listener: (href: string) => void): Unsubscribe;
  clear(): Promise<void>;
}
