import { StyleSheet } from 'react-native';
import { RADIUS, TOUCH_SIZE, type Colors } from '@/constants/theme';
import { usePaints } from '@/hooks/paints';
import { Badge } from './Badge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface IconButtonProps {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress: () => unknown;
  /** In a pale circle. */
  tinted?: boolean;
  /** In a solid blue circle. */
  filled?: boolean;
  color?: keyof Colors;
  disabled?: boolean;
  /** A red count on the icon's corner. */
  badge?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  tinted,
  filled,
  color,
  disabled,
  badge,
}: IconButtonProps) {
  const { grounds } = usePaints();
  return (
    <Touchable
      hasTooltip
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.button,
        tinted && [styles.round, grounds.tint],
        filled && [styles.round, grounds.brand],
        disabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={24} color={filled ? 'onBrand' : (color ?? (tinted ? 'primary' : 'muted'))} />
      <Badge count={badge} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    borderRadius: RADIUS.s,
    alignItems: 'center',
    justifyContent: 'center',
  },
  round: { borderRadius: RADIUS.pill },
  badge: { position: 'absolute', top: 2, right: 0 },
  disabled: { opacity: 0.4 },
});
