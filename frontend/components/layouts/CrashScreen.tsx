import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/States';
import { useT } from '@/hooks/i18n';
import { useTheme } from '@/hooks/theme';
import { reloadApp } from '@/services/web-app/reload';

/** Also for code that could not be loaded. Queued edits outlive the restart. */
export function CrashNotice() {
  const t = useT();
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('common.loadFailed')}
      text={t('common.crashed')}
      action={{ label: t('common.retry'), onPress: reloadApp }}
    />
  );
}

export function CrashScreen() {
  const { colors } = useTheme();
  return (
    <View style={[styles.page, { backgroundColor: colors.background }]}>
      <CrashNotice />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center' },
});
