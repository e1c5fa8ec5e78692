import type { LocalDate } from '@shift/domain/calendar';
import { parseDate, parseTime } from '@shift/domain/i18n/typed-time';
import { useState } from 'react';
import type { FieldValues, Path, PathValue } from 'react-hook-form';
import { DateDialog } from '@/components/modals/DateDialog';
import { useFormat, useT } from '@/hooks/i18n';
import { ParsedField } from './ParsedField';
import type { TextFieldProps } from './TextField';

/** Holds a `LocalDate` or null. It can be typed, or picked from a calendar. */
export function DateField<Values extends FieldValues>(props: TextFieldProps<Values>) {
  const { form, name, label } = props;
  const t = useT();
  const format = useFormat();
  const [isPicking, setPicking] = useState(false);
  const pick = (date: LocalDate): void =>
    form.setValue(name, date as PathValue<Values, Path<Values>>, { shouldDirty: true, shouldValidate: true });

  return (
    <>
      <ParsedField
        inputMode="decimal"
        parse={parseDate}
        format={(date) => format.date(date, 'numeric')}
        unreadable={t('problems.date')}
        button={{ icon: 'calendar', label: t('common.openCalendar'), onPress: () => setPicking(true) }}
        {...props}
      />
      {isPicking && (
        <DateDialog
          title={label}
          value={form.getValues(name)}
          onChange={pick}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

/** Holds a `LocalTime` or null. `930` becomes 09:30. */
export function TimeField<Values extends FieldValues>(props: TextFieldProps<Values>) {
  const t = useT();
  return (
    <ParsedField
      inputMode="numeric"
      parse={parseTime}
      format={(time) => time}
      unreadable={t('problems.time')}
      {...props}
    />
  );
}
