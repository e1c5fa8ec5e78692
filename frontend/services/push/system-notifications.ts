import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Event,
  type NotificationSettings,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { t } from '../i18n';
import { createSignal } from '../signal';
import type { NotificationPermission, SystemNotifications } from './push-gateway';

const taps = createSignal<string>();
/** A tap can start the app, and so come before anything listens. */
let unheardTap: string | undefined;
let wasAsked = false;

function hearTap(href: unknown): void {
  if (typeof href !== 'string') return;
  unheardTap = href;
  taps.emit(href);
}

async function hearEvent({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS) hearTap(detail.notification?.data?.href);
}

notifee.onForegroundEvent(hearEvent);
notifee.onBackgroundEvent(hearEvent);
// iOS reports the tap that started the app as an event as well.
if (Platform.OS === 'android') {
  void notifee.getInitialNotification().then((initial) => hearTap(initial?.notification.data?.href));
}

function permissionOf({ authorizationStatus }: NotificationSettings): NotificationPermission {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undecided';
  if (authorizationStatus !== AuthorizationStatus.DENIED) return 'granted';
  // Android answers "denied" also before anyone was asked.
  return Platform.OS === 'android' && !wasAsked ? 'undecided' : 'denied';
}

export const systemNotifications: SystemNotifications = {
  permission: async () => permissionOf(await notifee.getNotificationSettings()),

  async askPermission() {
    wasAsked = true;
    return permissionOf(await notifee.requestPermission());
  },

  openSettings: () =>
    Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),

  async show({ id, title, body, href }) {
    const channelId = await notifee.createChannel({
      id: 'general',
      name: t('nav.notifications'),
      importance: AndroidImportance.HIGH,
    });
    // Android reads a notification's text as HTML.
    const plain = (text: string): string =>
      Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
    await notifee.displayNotification({
      id,
      title: plain(title),
      body: plain(body),
      data: { href },
      android: { channelId, smallIcon: 'ic_notification', pressAction: { id: 'default' } },
    });
  },

  onTap(listener) {
    const deliver = (href: string): void => {
      unheardTap = undefined;
      listener(href);
    };
    if (unheardTap) deliver(unheardTap);
    return taps.on(deliver);
  },

  clear: () => notifee.cancelAllNotifications(),
};
