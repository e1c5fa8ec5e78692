import { reloadAppAsync } from 'expo';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/States';
import { useT } from '@/hooks/i18n';
import { useTheme } from '@/hooks/theme';

/** Also what a page shows whose code could not be loaded. Queued edits outlive the restart. */
export function CrashScreen() {
  const t = useT();
  const { colors } = useTheme();
  return (
    <View style={[styles.page, { backgroundColor: colors.background }]}>
      <EmptyState
        icon="alert-circle-outline"
        title={t('common.loadFailed')}
        text={t('common.crashed')}
        action={{ label: t('common.retry'), onPress: () => reloadAppAsync() }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center' },
});
