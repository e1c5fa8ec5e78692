import { createFormat } from '@shift/domain/i18n/format';
import { router } from 'expo-router';
import { Platform } from 'react-native';
import { api } from '../client';
import type { Unsubscribe } from '../device/device';
import { useI18n } from '../i18n';
import { bundle, type Bundle } from './bundles';
import { pushGateway } from './gateway';
import { markRead } from './mark-read';
import type { PushMessage } from './push-gateway';
import { systemNotifications } from './system-notifications';
import { wordBundle, type Words } from './wording';

const SHOWN_ONE_BY_ONE = 3;

/** What is in the tray, by the page that it opens. */
const shown = new Map<string, Bundle>();

/** Whatever does not reach the system's tray is still in the list, and counted as unread. */
const leaveToList = (): void => undefined;

async function registerDevice(): Promise<void> {
  const platform = Platform.OS === 'ios' || Platform.OS === 'android' ? Platform.OS : 'web';
  await api('POST /devices', { body: { token: await pushGateway.register(), platform } });
}

async function show({ notifications }: PushMessage, timezone: string): Promise<void> {
  if ((await systemNotifications.permission()) !== 'granted') return;
  const { t, language } = useI18n.getState();
  const bundles = bundle(notifications);
  if (bundles.length > SHOWN_ONE_BY_ONE) {
    const title = t('notifications.newCount', { count: notifications.length });
    return pushGateway.showLocal({ id: 'many', title, body: '', href: '/notifications' });
  }
  // Asked afresh, because someone who has only just joined is in no cached list.
  const members = await api('GET /members');
  const words: Words = {
    t,
    format: createFormat(language, timezone),
    nameOf: (memberId) => members.find(({ id }) => id === memberId)?.name ?? '',
  };
  for (const one of bundles.reverse()) {
    const notification = wordBundle(one, words);
    shown.set(notification.href, one);
    await pushGateway.showLocal(notification);
  }
}

function open(href: string): void {
  markRead(shown.get(href) ?? []);
  shown.delete(href);
  router.navigate(href);
}

/** Hands what arrives to the system's tray, and opens what is tapped there. */
export function startPush(timezone: string): Unsubscribe {
  registerDevice().catch(leaveToList);
  const stops = [
    pushGateway.onMessage((message) => void show(message, timezone).catch(leaveToList)),
    systemNotifications.onTap(open),
  ];
  return () => stops.forEach((stop) => stop());
}
