import type { KnownUnit } from '@shift/domain/inventory/units';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextField } from '@/components/forms/TextField';
import { useField, type FieldProps } from '@/components/forms/use-field';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { useT } from '@/hooks/i18n';
import { useStockWording } from '@/hooks/stock-wording';
import type { ItemValues } from './use-item-form';

/** One of the usual units, any other word, or none. */
export function UnitField({ usual, ...field }: FieldProps<ItemValues> & { usual: readonly KnownUnit[] }) {
  const t = useT();
  const wording = useStockWording();
  const { value, onChange } = useField<string, ItemValues>(field.form, field.name);
  const [isTyping, setTyping] = useState(false);
  if (isTyping)
    return <TextField autoFocus autoCapitalize="none" onBlur={() => setTyping(value !== '')} {...field} />;

  function startTyping(): void {
    onChange('');
    setTyping(true);
  }

  return (
    <View role="radiogroup" aria-label={field.label}>
      <Text variant="label" color="muted">
        {field.label}
      </Text>
      <View style={styles.chips}>
        {[...new Set([...usual, value])].filter(Boolean).map((unit) => (
          <Chip
            key={unit}
            role="radio"
            label={wording.unit(unit, 1)}
            selected={unit === value}
            onPress={() => onChange(unit === value ? '' : unit)}
          />
        ))}
        <Chip icon="pencil-outline" label={t('inventory.otherUnit')} onPress={startTyping} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.s },
});
