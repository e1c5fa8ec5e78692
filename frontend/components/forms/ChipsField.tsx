import type { FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Chip, type Option } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { FieldNote } from './FieldNote';
import { useField, type FieldProps } from './use-field';

interface Props<Value, Values extends FieldValues> extends FieldProps<Values> {
  options: readonly Option<Value>[];
  /** The field holds a list of the chosen values. */
  multiple?: boolean;
}

export function ChipsField<Value, Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  disabled,
  options,
  multiple,
}: Props<Value, Values>) {
  const { value, onChange, error } = useField<Value | Value[], Values>(form, name);
  const chosen = (multiple ? value : [value]) as Value[];

  function choose(option: Value): void {
    if (!multiple) onChange(option);
    else onChange(chosen.includes(option) ? chosen.filter((other) => other !== option) : [...chosen, option]);
  }

  return (
    <View role={multiple ? 'group' : 'radiogroup'} aria-label={label}>
      <Text variant="label" color="muted">
        {label}
      </Text>
      <View style={styles.chips}>
        {options.map(({ value: option, ...look }) => (
          <Chip
            key={String(option)}
            role={multiple ? 'checkbox' : 'radio'}
            selected={chosen.includes(option)}
            disabled={disabled}
            onPress={() => choose(option)}
            {...look}
          />
        ))}
      </View>
      <FieldNote error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.s },
});
