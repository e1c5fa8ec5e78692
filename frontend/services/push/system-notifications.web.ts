import type { MessageToPage } from '../web-app/messages';
import type { NotificationPermission, SystemNotifications } from './push-gateway';

// Android's Chrome shows notifications only through a service worker. A page served over plain HTTP has none,
// and Safari on an iPhone has notifications only once the app is installed.
const isSupported = 'Notification' in window && 'serviceWorker' in navigator;

function permission(): NotificationPermission {
  if (!isSupported) return 'unsupported';
  return Notification.permission === 'default' ? 'undecided' : Notification.permission;
}

export const systemNotifications: SystemNotifications = {
  permission: async () => permission(),

  async askPermission() {
    await Notification.requestPermission();
    return permission();
  },

  openSettings: null,

  async show({ id, title, body, href }) {
    const registration = await navigator.serviceWorker.ready;
    await registration.showNotification(title, { body, tag: id, icon: '/icon-192.png', data: href });
  },

  onTap(listener) {
    if (!isSupported) return () => undefined;
    const onMessage = ({ data }: MessageEvent<MessageToPage>): void => listener(data.open);
    navigator.serviceWorker.addEventListener('message', onMessage);
    return () => navigator.serviceWorker.removeEventListener('message', onMessage);
  },

  async clear() {
    if (permission() !== 'granted') return;
    const registration = await navigator.serviceWorker.getRegistration();
    (await registration?.getNotifications())?.forEach((notification) => notification.close());
  },
};
