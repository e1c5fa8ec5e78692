import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, SPACE, TOUCH_SIZE, type Colors } from '@/constants/theme';
import { useTheme } from '@/hooks/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const KINDS = {
  primary: { ground: 'brand', ink: 'onBrand' },
  tonal: { ground: 'container', ink: 'onContainer' },
  outlined: { ground: 'surface', ink: 'primary', border: 'border' },
  text: { ink: 'primary' },
  danger: { ground: 'alert', ink: 'onBrand' },
  dangerText: { ink: 'danger' },
  /** On a solid blue ground. */
  inverse: { ground: 'onBrand', ink: 'brand' },
  inverseText: { ink: 'onBrand' },
} satisfies Record<string, ButtonColors>;

interface ButtonColors {
  ground?: keyof Colors;
  ink: keyof Colors;
  border?: keyof Colors;
}

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  kind?: keyof typeof KINDS;
  size?: 'small' | 'medium' | 'large';
  icon?: IconName;
  loading?: boolean;
  disabled?: boolean;
  /** For screen readers, where the label alone does not say enough. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** Unlike Paper's button it wraps a long label, which German and Turkish need on a small phone. */
export function Button({
  label,
  onPress,
  kind = 'primary',
  size = 'medium',
  icon,
  loading,
  disabled,
  accessibilityLabel,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { ground, ink, border }: ButtonColors = KINDS[kind];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={onPress}
      style={[
        styles.button,
        styles[size],
        ground && { backgroundColor: colors[ground] },
        border && { borderWidth: 1, borderColor: colors[border] },
        disabled && styles.disabled,
        style,
      ]}
    >
      {loading && <ActivityIndicator color={colors[ink]} aria-hidden />}
      {icon && !loading && <Icon name={icon} color={ink} size={size === 'large' ? 26 : 20} />}
      <Text
        variant={size === 'large' ? 'title' : 'strong'}
        color={ink}
        align="center"
        style={[styles.label, size === 'small' && styles.smallLabel]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.m,
    maxWidth: '100%',
  },
  small: { minHeight: TOUCH_SIZE, paddingHorizontal: SPACE.m },
  medium: { minHeight: 48, paddingHorizontal: SPACE.l },
  large: { minHeight: 68, paddingHorizontal: SPACE.l, borderRadius: RADIUS.l },
  label: { flexShrink: 1 },
  smallLabel: { fontSize: 14, lineHeight: 18 },
  disabled: { opacity: 0.45 },
});
