import { useEffect, type RefCallback } from 'react';
import { useController, type FieldValues, type Path } from 'react-hook-form';
import type { Form } from '@/hooks/use-form';

export interface FieldProps<Values extends FieldValues> {
  form: Form<Values>;
  name: Path<Values>;
  label: string;
  hint?: string;
  disabled?: boolean;
}

interface Field<Value> {
  value: Value;
  onChange: (value: Value) => void;
  inputRef: RefCallback<unknown>;
  error: string | undefined;
}

/** `problemOf` lets the field itself stop the form, as for text that is no number. */
export function useField<Value, Values extends FieldValues>(
  { control, shownFields }: Form<Values>,
  name: Path<Values>,
  problemOf?: () => string | undefined,
): Field<Value> {
  const { field, fieldState } = useController({ control, name, rules: { validate: () => problemOf?.() } });
  useEffect(() => {
    shownFields.add(name);
    return () => void shownFields.delete(name);
  }, [shownFields, name]);
  return {
    value: field.value,
    onChange: field.onChange,
    inputRef: field.ref,
    error: fieldState.error?.message,
  };
}
