import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';
import type { Colors } from '@/constants/theme';
import { usePaints } from '@/hooks/paints';

const GLYPHS = MaterialCommunityIcons.glyphMap;

/** Write names out in full: the web build keeps only the icons whose names it finds in the source. */
export type IconName = keyof typeof GLYPHS;

interface Props {
  name: IconName;
  size?: number;
  color?: keyof Colors;
}

/** The font is there from the start. The library's component would search for it again for every icon. */
export const Icon = memo(function Icon({ name, size = 22, color = 'muted' }: Props) {
  const ink = usePaints().inks[color];
  return (
    <Text aria-hidden allowFontScaling={false} style={[{ fontSize: size }, styles.glyph, ink]}>
      {String.fromCodePoint(Number(GLYPHS[name]))}
    </Text>
  );
});

const styles = StyleSheet.create({
  glyph: { fontFamily: MaterialCommunityIcons.getFontFamily(), userSelect: 'none' },
});
