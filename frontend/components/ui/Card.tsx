import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { CARD_SHADOW, RADIUS, SPACE, type StatusTone } from '@/constants/theme';
import { useTheme } from '@/hooks/theme';
import { Touchable } from './Touchable';

interface Props {
  children: ReactNode;
  /** Solid blue. Its text takes the colour `onBrand`. */
  brand?: boolean;
  /** With a blue border. */
  selected?: boolean;
  stripe?: StatusTone;
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, brand, selected, stripe, onPress, accessibilityLabel, style }: Props) {
  const { colors, tones } = useTheme();
  const look = [
    styles.card,
    brand ? [styles.brand, { backgroundColor: colors.brand }] : { backgroundColor: colors.surface },
    selected && [styles.selected, { borderColor: colors.primary }],
    stripe && [styles.striped, { borderLeftColor: stripe === 'info' ? colors.accent : tones[stripe].text }],
    style,
  ];
  if (!onPress) return <View style={look}>{children}</View>;
  return (
    <Touchable onPress={onPress} aria-label={accessibilityLabel} style={look}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.m, padding: SPACE.l, gap: SPACE.s, boxShadow: CARD_SHADOW },
  brand: { borderRadius: RADIUS.l },
  selected: { borderWidth: 2, padding: SPACE.l - 2 },
  striped: { borderLeftWidth: 5 },
});
