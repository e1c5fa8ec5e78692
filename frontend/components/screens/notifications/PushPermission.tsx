import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { useT } from '@/hooks/i18n';
import type { NotificationPermission } from '@/services/push/push-gateway';
import { systemNotifications } from '@/services/push/system-notifications';

/** Offers the system's notifications while they are off. The app never asks for them unprompted. */
export function PushPermission() {
  const t = useT();
  const [permission, setPermission] = useState<NotificationPermission>();

  useEffect(() => {
    const check = (): void => void systemNotifications.permission().then(setPermission);
    check();
    // The person may come back from the system's settings.
    const subscription = AppState.addEventListener('change', check);
    return () => subscription.remove();
  }, []);

  if (permission !== 'undecided' && permission !== 'denied') return null;
  const ask = (): Promise<void> => systemNotifications.askPermission().then(setPermission);
  const turnOn = permission === 'undecided' ? ask : systemNotifications.openSettings;
  return (
    <Banner
      icon="bell-off-outline"
      text={t(turnOn ? 'notifications.off' : 'notifications.blocked')}
      action={turnOn ? { label: t('notifications.turnOn'), onPress: turnOn } : undefined}
    />
  );
}
