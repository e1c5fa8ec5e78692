import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { TouchableProps } from '@/components/ui/touchable-props';
import { FONTS, RADIUS, SPACE, TOUCH_SIZE } from '@/constants/theme';
import { useTheme } from '@/hooks/theme';

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  icon: IconName;
  isActive?: boolean;
  right?: ReactNode;
}

export function DrawerLink({ label, icon, isActive, right, ...touchable }: Props) {
  const { colors } = useTheme();
  const ink = isActive ? 'onContainer' : 'onBrand';
  return (
    <Touchable
      aria-current={isActive ? 'page' : undefined}
      style={[styles.link, isActive && { backgroundColor: colors.container }]}
      {...touchable}
    >
      <Icon name={icon} color={ink} />
      <Text color={ink} style={styles.label}>
        {label}
      </Text>
      {right}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: 14,
    borderRadius: RADIUS.xl,
  },
  label: { flex: 1, fontFamily: FONTS.semiBold },
});
