import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, type Colors, type StatusTone } from '@/constants/theme';
import { useTheme } from '@/hooks/theme';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const LOOKS: Record<StatusTone, { icon: IconName; ink: keyof Colors }> = {
  neutral: { icon: 'information-outline', ink: 'muted' },
  info: { icon: 'information-outline', ink: 'onContainer' },
  success: { icon: 'check-circle-outline', ink: 'success' },
  warning: { icon: 'alert-outline', ink: 'warning' },
  danger: { icon: 'alert-circle-outline', ink: 'danger' },
};

interface Props {
  tone?: StatusTone;
  icon?: IconName;
  title?: string;
  text?: string;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'loading'>;
  children?: ReactNode;
}

export function Banner({ tone = 'info', icon, title, text, action, children }: Props) {
  const { tones } = useTheme();
  const { ink, icon: usualIcon } = LOOKS[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: tones[tone].background }]}
    >
      <Icon name={icon ?? usualIcon} color={ink} />
      <View style={styles.content}>
        {title ? (
          <Text variant="strong" color={ink}>
            {title}
          </Text>
        ) : null}
        {text ? <Text color={ink}>{text}</Text> : null}
        {children}
        {action && <Button kind="outlined" size="small" style={styles.action} {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: SPACE.m, padding: SPACE.l, borderRadius: RADIUS.m },
  content: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', marginTop: SPACE.s },
});
