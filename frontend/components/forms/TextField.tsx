import { LIMITS } from '@shift/domain/limits';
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

export function PasswordField<Values extends FieldValues>(props: TextFieldProps<Values>) {
  const t = useT();
  const [isShown, setShown] = useState(false);
  return (
    <TextField
      secureTextEntry={!isShown}
      autoComplete="current-password"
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

export function NewPasswordField<Values extends FieldValues>(props: TextFieldProps<Values>) {
  const t = useT();
  return (
    <PasswordField
      autoComplete="new-password"
      hint={t('problems.too_short', { limit: LIMITS.minPasswordLength })}
      {...props}
    />
  );
}
