import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, type Colors } from '@/constants/theme';
import { useTheme } from '@/hooks/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

function Circle({ size, children }: { size: number; children: ReactNode }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor: colors.tint }]}>
      {children}
    </View>
  );
}

function initialsOf(name: string): string {
  const letters = name
    .trim()
    .split(/\s+/)
    .map(([letter = '']) => letter.toUpperCase());
  return letters.filter((_, index) => index === 0 || index === letters.length - 1).join('');
}

export function Avatar({ name, size = 40 }: { name: string; size?: number }) {
  return (
    <Circle size={size}>
      <Text
        variant="strong"
        color="primary"
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
      >
        {initialsOf(name)}
      </Text>
    </Circle>
  );
}

export function IconCircle({
  icon,
  size = 44,
  color = 'primary',
}: {
  icon: IconName;
  size?: number;
  color?: keyof Colors;
}) {
  return (
    <Circle size={size}>
      <Icon name={icon} size={Math.round(size * 0.54)} color={color} />
    </Circle>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
});
