import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { TYPE, type Colors } from '@/constants/theme';
import { useTheme } from '@/hooks/theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPE;
  color?: keyof Colors;
  align?: 'left' | 'center' | 'right';
}

export function Text({ variant = 'body', color, align, style, ...rest }: TextProps) {
  const { colors } = useTheme();
  const shade = colors[color ?? (variant === 'caption' ? 'muted' : 'text')];
  return <NativeText style={[TYPE[variant], { color: shade, textAlign: align }, style]} {...rest} />;
}
