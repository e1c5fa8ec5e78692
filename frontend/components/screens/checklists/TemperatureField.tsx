import { parseDecimal } from '@shift/domain/i18n/decimal';
import type { Format } from '@shift/domain/i18n/format';
import type { FieldValues } from 'react-hook-form';
import { Input } from '@/components/forms/Input';
import type { TextFieldProps } from '@/components/forms/TextField';
import { useField } from '@/components/forms/use-field';
import { useT } from '@/hooks/i18n';

export function temperatureText(valueC: number | null, format: Format): string {
  return valueC === null ? '' : format.plain(valueC);
}

/** Holds the typed text. The iPhone's number pad has no minus, so a button changes the sign. */
export function TemperatureField<Values extends FieldValues>({
  form,
  name,
  ...input
}: TextFieldProps<Values>) {
  const t = useT();
  const { value, onChange, ...field } = useField<string, Values>(form, name, () => {
    const typed: string = form.getValues(name);
    return typed.trim() !== '' && parseDecimal(typed) === null ? t('problems.number') : undefined;
  });

  function changeSign(): void {
    onChange(/^[-−]/.test(value) ? value.slice(1) : `-${value}`);
    form.setFocus(name);
  }

  return (
    <Input
      value={value}
      onChangeText={onChange}
      inputMode="decimal"
      autoComplete="off"
      button={{
        icon: 'plus-minus-variant',
        color: 'primary',
        label: t('checklists.changeSign'),
        onPress: changeSign,
      }}
      {...field}
      {...input}
    />
  );
}
