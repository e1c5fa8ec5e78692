import { StyleSheet } from 'react-native';
import { AmountKeys } from '@/components/screens/amount/AmountKeys';
import type { Amount } from '@/components/screens/amount/use-amount';
import { Button } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Stack';
import { SPACE } from '@/constants/theme';
import { useT } from '@/hooks/i18n';

interface Props {
  amount: Amount;
  /** On a small phone, Next moves up beside the other keys. */
  isCompact: boolean;
  isCounted: boolean;
  onAsExpected: (() => void) | undefined;
  onSkip: () => void;
  onNext: () => void;
}

export function CountKeys({ amount, isCompact, isCounted, onAsExpected, onSkip, onNext }: Props) {
  const t = useT();
  const next = { label: t('common.next'), disabled: amount.total === null && !isCounted, onPress: onNext };
  const inRow = {
    size: isCompact ? 'small' : 'medium',
    style: isCompact ? styles.compact : styles.even,
  } as const;
  return (
    <Stack gap="s" style={styles.keys}>
      <AmountKeys amount={amount} onEnter={onNext}>
        <Button
          {...inRow}
          kind="tonal"
          label={t('count.asExpected')}
          disabled={!onAsExpected}
          onPress={() => onAsExpected?.()}
        />
        <Button
          {...inRow}
          kind="tonal"
          label={t(isCounted ? 'common.clear' : 'count.skip')}
          onPress={onSkip}
        />
        {isCompact && <Button {...inRow} {...next} />}
      </AmountKeys>
      {!isCompact && <Button {...next} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  keys: { width: '100%', maxWidth: 480, alignSelf: 'center' },
  even: { flex: 1, paddingHorizontal: SPACE.xs },
  compact: { flexGrow: 1, flexShrink: 1, minHeight: 48, paddingHorizontal: SPACE.xs },
});
