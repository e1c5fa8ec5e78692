import { ActivityIndicator, StyleSheet } from 'react-native';
import { Inline } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { useT } from '@/hooks/i18n';
import { useTheme } from '@/hooks/theme';

const STEPS = ['reading', 'checking', 'saving'] as const;

export function ImportSteps({ step }: { step: (typeof STEPS)[number] }) {
  const t = useT();
  const { colors } = useTheme();
  return (
    <Inline role="status" justify="center" style={[styles.bar, { backgroundColor: colors.container }]}>
      {step !== 'checking' && <ActivityIndicator color={colors.onContainer} aria-hidden />}
      <Text variant="label" color="onContainer" style={styles.text}>
        {STEPS.indexOf(step) + 1}/{STEPS.length} · {t(`stockFiles.steps.${step}`)}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.s },
  text: { flexShrink: 1 },
});
