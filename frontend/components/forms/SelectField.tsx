import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { ChoiceDialog } from '@/components/modals/ChoiceDialog';
import type { Option } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/theme';
import { FieldNote } from './FieldNote';
import { LABEL_OVERHANG } from './Input';
import { useField, type FieldProps } from './use-field';

/** One of many, chosen in a dialog. For a few, `ChipsField` saves a tap. */
export function SelectField<Value, Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  disabled,
  options,
}: FieldProps<Values> & { options: readonly Option<Value>[] }) {
  const { colors } = useTheme();
  const { value, onChange, error, inputRef } = useField<Value, Values>(form, name);
  const [isOpen, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);

  return (
    <View>
      <Touchable
        ref={inputRef}
        aria-label={chosen ? `${label}: ${chosen.label}` : label}
        disabled={disabled}
        onPress={() => setOpen(true)}
        style={[
          styles.box,
          {
            backgroundColor: colors.surface,
            borderColor: error ? colors.danger : disabled ? colors.divider : colors.outline,
          },
        ]}
      >
        <Text color={chosen && !disabled ? 'text' : 'muted'} style={styles.value}>
          {chosen?.label ?? label}
        </Text>
        <Icon name="menu-down" />
      </Touchable>
      {chosen && (
        <Text
          aria-hidden
          variant="caption"
          numberOfLines={1}
          style={[styles.label, { backgroundColor: colors.surface }]}
        >
          {label}
        </Text>
      )}
      <FieldNote error={error} hint={hint} />
      {isOpen && (
        <ChoiceDialog
          label={label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    marginTop: LABEL_OVERHANG,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 50,
    paddingLeft: SPACE.l,
    paddingRight: SPACE.m,
    paddingVertical: SPACE.s,
    borderWidth: 1,
    borderRadius: RADIUS.s,
  },
  value: { flex: 1 },
  label: {
    position: 'absolute',
    top: -2,
    left: 10,
    maxWidth: '85%',
    paddingHorizontal: 6,
    fontSize: 12,
    lineHeight: 16,
    pointerEvents: 'none',
  },
});
