import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Keypad } from '@/components/ui/Keypad';
import { Inline, Stack } from '@/components/ui/Stack';
import { useHardwareKeys } from '@/hooks/hardware-keys';
import { useT } from '@/hooks/i18n';
import type { Amount } from './use-amount';

interface Props {
  amount: Amount;
  onEnter: () => void;
  /** Above the digits, beside the plus key. */
  children: ReactNode;
}

export function AmountKeys({ amount, onEnter, children }: Props) {
  const t = useT();
  useHardwareKeys((key) => key === '+' && amount.press(key));
  return (
    <Stack gap="s">
      <Inline style={styles.topRow}>
        {children}
        <Button
          label=""
          icon="plus"
          accessibilityLabel={t('count.plus')}
          kind="outlined"
          onPress={() => amount.press('+')}
          style={styles.plus}
        />
      </Inline>
      <Keypad corner="." onKey={(key) => key !== 'clear' && amount.press(key)} onEnter={onEnter} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  topRow: { gap: 6 },
  plus: { gap: 0 },
});
