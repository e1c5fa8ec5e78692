import { remembered } from '@shift/domain/remembered';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { TYPE, type Colors } from '@/constants/theme';
import { useTheme } from '@/hooks/theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPE;
  color?: keyof Colors;
  align?: 'left' | 'center' | 'right';
}

// On the web, a style sheet is turned into CSS once, and any other style on every render.
const variants = StyleSheet.create(TYPE);
const inksOf = remembered((colors: Colors) =>
  StyleSheet.create(Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }]))),
);

export function Text({ variant = 'body', color, align, style, ...rest }: TextProps) {
  const { colors } = useTheme();
  const ink = inksOf(colors)[color ?? (variant === 'caption' ? 'muted' : 'text')];
  return <NativeText style={[variants[variant], ink, align && { textAlign: align }, style]} {...rest} />;
}
