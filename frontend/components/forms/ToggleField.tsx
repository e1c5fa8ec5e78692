import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { Toggle } from '@/components/ui/Toggle';
import { FieldNote } from './FieldNote';
import { useField, type FieldProps } from './use-field';

export function ToggleField<Values extends FieldValues>({ form, name, ...toggle }: FieldProps<Values>) {
  const { value, onChange, error } = useField<boolean, Values>(form, name);
  return (
    <View>
      <Toggle value={value} onChange={onChange} {...toggle} />
      <FieldNote error={error} />
    </View>
  );
}
