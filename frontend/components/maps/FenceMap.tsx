import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/theme';
import { MapCanvas } from './MapCanvas';
import type { Scene } from './scene';

interface Props extends Omit<Scene, 'fixes'> {
  fixes?: Scene['fixes'];
  /** Shown in the corner, such as "Café Linde · 100 m". */
  label?: string;
  height?: number;
}

export function FenceMap({ fence, fixes = [], onMovePin, label, height = 200 }: Props) {
  const { colors } = useTheme();
  return (
    <View style={[styles.frame, { height, backgroundColor: colors.tint }]}>
      <View style={StyleSheet.absoluteFill}>
        <MapCanvas fence={fence} fixes={fixes} onMovePin={onMovePin} />
      </View>
      {label ? (
        <View style={[styles.label, { backgroundColor: colors.surface, borderColor: colors.border }]}>
          <Text variant="label" numberOfLines={1} ellipsizeMode="middle">
            {label}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  // At the top, because the phones' maps keep their legal notices at the foot.
  label: {
    position: 'absolute',
    top: SPACE.s,
    left: SPACE.s,
    maxWidth: '70%',
    paddingHorizontal: SPACE.s,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: RADIUS.s,
    pointerEvents: 'none',
  },
});
