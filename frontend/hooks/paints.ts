import { remembered } from '@shift/domain/remembered';
import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';
import type { Colors, StatusTone, Theme } from '@/constants/theme';
import { useTheme } from './theme';

interface Paints {
  inks: Record<keyof Colors, TextStyle>;
  grounds: Record<keyof Colors, ViewStyle>;
  tones: Record<StatusTone, TextStyle>;
}

function sheetOf<Name extends string, Value, Style extends TextStyle | ViewStyle>(
  values: Record<Name, Value>,
  styleOf: (value: Value) => Style,
): Record<Name, Style> {
  const styles = Object.entries<Value>(values).map(([name, value]) => [name, styleOf(value)]);
  return StyleSheet.create(Object.fromEntries(styles) as Record<Name, Style>);
}

const paintsOf = remembered(({ colors, tones }: Theme): Paints => ({
  inks: sheetOf(colors, (color) => ({ color })),
  grounds: sheetOf(colors, (backgroundColor) => ({ backgroundColor })),
  tones: sheetOf(tones, ({ background, text }) => ({ backgroundColor: background, color: text })),
}));

/**
 * The theme's colours as style sheets, for parts that stand in every row. On the web, a style sheet is turned
 * into CSS once, and any other style on every render.
 */
export function usePaints(): Paints {
  return paintsOf(useTheme());
}
