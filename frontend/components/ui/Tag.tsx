import { StyleSheet, View } from 'react-native';
import { SPACE, type StatusTone } from '@/constants/theme';
import { usePaints } from '@/hooks/paints';
import { useTheme } from '@/hooks/theme';
import { Text } from './Text';

/** A status in words, so that it never rests on colour alone. */
export function Tag({ label, tone = 'neutral' }: { label: string; tone?: StatusTone }) {
  const { tones } = usePaints();
  return (
    <View style={styles.holder}>
      <Text variant="small" style={[styles.tag, tones[tone]]}>
        {label}
      </Text>
    </View>
  );
}

/** A time or an amount in a thin outline. */
export function Pill({ label }: { label: string }) {
  const { colors } = useTheme();
  return (
    <View style={styles.holder}>
      <View style={[styles.tag, styles.pill, { borderColor: colors.border }]}>
        <Text variant="label">{label}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the tag as narrow as its text in a parent that stretches its children.
  holder: { flexDirection: 'row', maxWidth: '100%' },
  tag: { flexShrink: 1, borderRadius: 6, paddingHorizontal: SPACE.s, paddingVertical: 2 },
  pill: { borderWidth: 1, borderRadius: 8, paddingVertical: 1 },
});
