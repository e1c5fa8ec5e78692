import { StyleSheet, View } from 'react-native';
import { useT } from '@/hooks/i18n';
import { useTheme } from '@/hooks/theme';
import type { Translate } from '@/services/i18n';
import type { Place } from './places';

export const progressText = (t: Translate, { countedItems, shelf }: Place): string =>
  t('count.progress', { counted: countedItems, total: shelf.length });

export function Progress({ place }: { place: Place }) {
  const t = useT();
  const { colors } = useTheme();
  const percent = Math.round((100 * place.countedItems) / place.shelf.length);
  return (
    <View
      role="progressbar"
      aria-label={progressText(t, place)}
      aria-valuenow={percent}
      style={{ backgroundColor: colors.divider }}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.success }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 5 },
});
