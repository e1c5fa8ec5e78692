import { StyleSheet } from 'react-native';
import { RADIUS, RAISED_SHADOW } from '@/constants/theme';
import { useTheme } from '@/hooks/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface FloatingButtonProps {
  /** What a screen reader says. */
  label: string;
  icon?: IconName;
  onPress: () => unknown;
}

export function FloatingButton({ label, icon = 'plus', onPress }: FloatingButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors.brand }]}
    >
      <Icon name={icon} size={26} color="onBrand" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.l,
    boxShadow: RAISED_SHADOW,
  },
});
