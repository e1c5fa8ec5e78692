import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { TYPE, type Colors } from '@/constants/theme';
import { usePaints } from '@/hooks/paints';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPE;
  color?: keyof Colors;
  align?: 'left' | 'center' | 'right';
}

const variants = StyleSheet.create(TYPE);

export function Text({ variant = 'body', color, align, style, ...rest }: TextProps) {
  const ink = usePaints().inks[color ?? (variant === 'caption' ? 'muted' : 'text')];
  return <NativeText style={[variants[variant], ink, align && { textAlign: align }, style]} {...rest} />;
}
