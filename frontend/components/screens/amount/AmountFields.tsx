import { packUnitOf } from '@shift/domain/inventory/units';
import type { Packed } from '@shift/domain/inventory/wording';
import { useRef } from 'react';
import { Pressable, StyleSheet, TextInput } from 'react-native';
import { Inline } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { FONTS, RADIUS, SPACE } from '@/constants/theme';
import { useFormat, useT } from '@/hooks/i18n';
import { useStockWording } from '@/hooks/stock-wording';
import { useTheme } from '@/hooks/theme';
import type { Amount, FieldName } from './use-amount';

const SMALL_PRINT_FROM = 5;

interface Props {
  item: Packed;
  amount: Amount;
  onEnter: () => void;
}

/** A real input, for hardware keyboards and screen readers. On a phone it leaves the typing to the keypad. */
function Field({ name, unit, amount, onEnter }: Omit<Props, 'item'> & { name: FieldName; unit: string }) {
  const t = useT();
  const { colors } = useTheme();
  const { decimalSeparator } = useFormat();
  const input = useRef<TextInput>(null);
  const text = amount.entry[name];
  const label = useStockWording().unit(unit, text === '1' ? 1 : 2);
  const border =
    amount.active === name
      ? { borderColor: colors.primary, ...styles.active }
      : { borderColor: colors.outline };
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => input.current?.focus()}
      style={[styles.field, border]}
    >
      <TextInput
        ref={input}
        aria-label={label || t('inventory.quantity')}
        value={text.replace(/\./g, decimalSeparator)}
        onChangeText={(typed) => amount.type(name, typed)}
        onFocus={() => amount.activate(name)}
        onSubmitEditing={onEnter}
        autoFocus={name === 'loose'}
        blurOnSubmit={false}
        inputMode="none"
        autoComplete="off"
        style={[styles.input, text.length >= SMALL_PRINT_FROM && styles.smallPrint, { color: colors.text }]}
      />
      <Text color="muted" numberOfLines={1} style={styles.unit}>
        {label}
      </Text>
    </Pressable>
  );
}

export function AmountFields({ item, ...shared }: Props) {
  return (
    <Inline style={styles.looseFirst}>
      <Field name="loose" unit={item.unit} {...shared} />
      {item.packSize !== null && (
        <>
          <Text color="muted">+</Text>
          <Field name="packs" unit={packUnitOf(item)} {...shared} />
        </>
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  // A dialog focuses its first input, and typing starts with the loose units on the right.
  looseFirst: { flexDirection: 'row-reverse' },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingHorizontal: SPACE.m,
    borderWidth: 1,
    borderRadius: RADIUS.s,
  },
  active: { borderWidth: 2, paddingHorizontal: SPACE.m - 1 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    padding: 0,
    fontFamily: FONTS.bold,
    fontSize: 26,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  smallPrint: { fontSize: 18 },
  unit: { maxWidth: '65%' },
});
