import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/theme';
import { Text } from './Text';

/** A red count, and nothing for none. */
export function Badge({ count, style }: { count?: number | null; style?: StyleProp<ViewStyle> }) {
  const { colors } = useTheme();
  if (!count) return null;
  return (
    <View style={[styles.badge, { backgroundColor: colors.alert }, style]}>
      <Text variant="small" color="onBrand" align="center" maxFontSizeMultiplier={1.3}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: RADIUS.pill,
    pointerEvents: 'none',
  },
});
