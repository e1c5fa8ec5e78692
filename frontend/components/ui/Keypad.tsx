import { StyleSheet, View } from 'react-native';
import { RADIUS } from '@/constants/theme';
import { useHardwareKeys } from '@/hooks/hardware-keys';
import { useFormat, useT } from '@/hooks/i18n';
import { useTheme } from '@/hooks/theme';
import { haptics } from '@/services/haptics';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type KeypadKey =
  '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9' | '.' | 'clear' | 'backspace';

const DIGIT_ROWS: KeypadKey[][] = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];
const HARDWARE_KEYS: Record<string, KeypadKey> = { Backspace: 'backspace', Delete: 'clear', ',': '.' };

interface Props {
  onKey: (key: KeypadKey) => void;
  /** The key left of the zero: the decimal separator for amounts, "clear" for a PIN. */
  corner: '.' | 'clear';
  /** Enter on a hardware keyboard. */
  onEnter?: () => void;
  /** On a solid blue ground. */
  onBrand?: boolean;
  disabled?: boolean;
}

export function Keypad({ onKey, corner, onEnter, onBrand, disabled }: Props) {
  const t = useT();
  const { decimalSeparator } = useFormat();
  const { colors } = useTheme();
  const rows: KeypadKey[][] = [...DIGIT_ROWS, [corner, '0', 'backspace']];
  const labels: Partial<Record<KeypadKey, string>> = {
    '.': decimalSeparator,
    clear: t('common.clear'),
    backspace: t('common.backspace'),
  };
  const ink = onBrand ? 'onBrand' : 'primary';
  const look = onBrand
    ? [styles.tall, { backgroundColor: colors.brandDeep }]
    : { backgroundColor: colors.surface, borderColor: colors.border, borderWidth: 1 };

  useHardwareKeys((typed) => {
    const key = rows.flat().find((candidate) => candidate === (HARDWARE_KEYS[typed] ?? typed));
    if (disabled) return;
    if (key) onKey(key);
    else if (typed === 'Enter') onEnter?.();
  });

  function press(key: KeypadKey): void {
    haptics.tap();
    onKey(key);
  }

  return (
    <View style={[styles.pad, disabled && styles.disabled]}>
      {rows.map((row) => (
        <View key={row.join()} style={styles.row}>
          {row.map((key) => (
            <Touchable
              key={key}
              aria-label={labels[key] ?? key}
              disabled={disabled}
              onPress={() => press(key)}
              style={[styles.key, look]}
            >
              {key === 'clear' || key === 'backspace' ? (
                <Icon name={key === 'clear' ? 'close' : 'backspace-outline'} size={24} color={ink} />
              ) : (
                <Text variant="heading" color={ink}>
                  {labels[key] ?? key}
                </Text>
              )}
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { gap: 6, alignSelf: 'stretch' },
  row: { flexDirection: 'row', gap: 6 },
  key: { flex: 1, minHeight: 50, borderRadius: RADIUS.m, alignItems: 'center', justifyContent: 'center' },
  tall: { minHeight: 64 },
  disabled: { opacity: 0.45 },
});
