import { useRef, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Input } from './Input';
import type { TextFieldProps } from './TextField';
import { useField } from './use-field';

interface Reading<Value> {
  /** Null for text that cannot be read. */
  parse: (text: string) => Value | null;
  format: (value: Value) => string;
  /** What to say of text that cannot be read. */
  unreadable: string;
}

/** A field that is typed as text and holds something else, or null while it is empty. */
export function ParsedField<Value, Values extends FieldValues>({
  form,
  name,
  parse,
  format,
  unreadable,
  ...input
}: TextFieldProps<Values> & Reading<Value>) {
  const isUnreadable = useRef(false);
  const { value, onChange, ...field } = useField<Value | null, Values>(form, name, () =>
    isUnreadable.current && form.getValues(name) === null ? unreadable : undefined,
  );
  const [typed, setTyped] = useState<{ text: string; meaning: string } | null>(null);
  const meaningOf = (held: Value | null | undefined): string =>
    held === null || held === undefined ? '' : format(held);

  function type(text: string): void {
    const parsed = parse(text);
    isUnreadable.current = parsed === null && text.trim() !== '';
    setTyped({ text, meaning: meaningOf(parsed) });
    onChange(parsed);
  }

  return (
    <Input
      value={typed?.meaning === meaningOf(value) ? typed.text : meaningOf(value)}
      onChangeText={type}
      onBlur={() => isUnreadable.current || setTyped(null)}
      onSubmitEditing={form.submit}
      selectTextOnFocus
      autoComplete="off"
      {...field}
      {...input}
    />
  );
}
