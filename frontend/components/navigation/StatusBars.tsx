import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { DemoBar } from '@/components/screens/demo/DemoBar';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE, TOUCH_SIZE } from '@/constants/theme';
import { useT } from '@/hooks/i18n';
import { useSyncTrouble } from '@/hooks/sync';
import { useTheme } from '@/hooks/theme';
import { useNewVersion } from '@/services/web-app/new-version';

interface BarProps {
  tone: 'success' | 'warning' | 'danger';
  icon: IconName;
  text: string;
  onPress: () => void;
}

function Bar({ tone, icon, text, onPress }: BarProps) {
  const { tones } = useTheme();
  return (
    <Touchable onPress={onPress} style={[styles.bar, { backgroundColor: tones[tone].background }]}>
      <Icon name={icon} size={18} color={tone} />
      <Text variant="label" color={tone} style={styles.text}>
        {text}
      </Text>
      <Icon name="chevron-right" size={18} color={tone} />
    </Touchable>
  );
}

function SyncBar() {
  const t = useT();
  const { isOffline, waiting, refused } = useSyncTrouble();
  const showQueue = (): void => router.navigate('/sync');

  if (refused > 0)
    return (
      <Bar
        tone="danger"
        icon="alert-circle-outline"
        text={t('sync.refusedCount', { count: refused })}
        onPress={showQueue}
      />
    );
  if (!isOffline) return null;
  return (
    <Bar
      tone="warning"
      icon="cloud-off-outline"
      text={waiting > 0 ? t('sync.offlineCount', { count: waiting }) : t('sync.offline')}
      onPress={showQueue}
    />
  );
}

/** What concerns the whole app, under the app bar of every page. */
export const StatusBars = memo(function StatusBars() {
  const t = useT();
  const install = useNewVersion((state) => state.install);
  return (
    <>
      <DemoBar />
      <SyncBar />
      {install && <Bar tone="success" icon="update" text={t('sync.newVersion')} onPress={install} />}
    </>
  );
});

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: SPACE.l,
  },
  text: { flex: 1 },
});
