import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useT } from '@/hooks/i18n';
import { Input, type InputProps } from './Input';
import { useField, type FieldProps } from './use-field';

export type TextFieldProps<Values extends FieldValues> = FieldProps<Values> &
  Omit<InputProps, 'value' | 'error'>;

export function TextField<Values extends FieldValues>({ form, name, ...input }: TextFieldProps<Values>) {
  const { value, onChange, ...field } = useField<string | null, Values>(form, name);
  return (
    <Input
      value={value ?? ''}
      onChangeText={onChange}
      onSubmitEditing={input.multiline ? undefined : form.submit}
      {...field}
      {...input}
    />
  );
}

export function EmailField<Values extends FieldValues>(props: TextFieldProps<Values>) {
  return (
    <TextField inputMode="email" autoComplete="email" autoCapitalize="none" autoCorrect={false} {...props} />
  );
}

export function PasswordField<Values extends FieldValues>({
  isNew,
  ...props
}: TextFieldProps<Values> & { isNew?: boolean }) {
  const t = useT();
  const [isShown, setShown] = useState(false);
  return (
    <TextField
      secureTextEntry={!isShown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      button={{
        icon: isShown ? 'eye-off-outline' : 'eye-outline',
        label: t(isShown ? 'common.hide' : 'common.show'),
        onPress: () => setShown(!isShown),
      }}
      {...props}
    />
  );
}
