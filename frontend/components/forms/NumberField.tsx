import { parseCents, parseDecimal } from '@shift/domain/i18n/decimal';
import type { FieldValues } from 'react-hook-form';
import { useFormat, useT } from '@/hooks/i18n';
import { ParsedField } from './ParsedField';
import type { TextFieldProps } from './TextField';

const parseWhole = (text: string): number | null => (/^\d+$/.test(text.trim()) ? Number(text) : null);

/** Holds a number or null. Takes `1,5` and `1.5` alike. */
export function NumberField<Values extends FieldValues>({
  whole,
  ...props
}: TextFieldProps<Values> & { whole?: boolean }) {
  const t = useT();
  const { plain } = useFormat();
  return (
    <ParsedField
      inputMode={whole ? 'numeric' : 'decimal'}
      parse={whole ? parseWhole : parseDecimal}
      format={plain}
      unreadable={t(whole ? 'problems.whole_number' : 'problems.number')}
      {...props}
    />
  );
}

/** Typed in euros, and holds cents or null. */
export function MoneyField<Values extends FieldValues>(props: TextFieldProps<Values>) {
  const t = useT();
  const { plain } = useFormat();
  return (
    <ParsedField
      inputMode="decimal"
      suffix="€"
      parse={parseCents}
      format={(cents) => plain(cents / 100, 2)}
      unreadable={t('problems.money')}
      {...props}
    />
  );
}
