import type { LocalDate } from '@shift/domain/calendar';
import { useState } from 'react';
import { DateDialog } from '@/components/modals/DateDialog';
import { Chip } from '@/components/ui/Chip';
import { useFormat } from '@/hooks/i18n';

interface Props {
  label: string;
  value: LocalDate;
  onChange: (date: LocalDate) => void;
}

export function DateChip({ label, value, onChange }: Props) {
  const date = useFormat().date(value);
  const [isPicking, setPicking] = useState(false);
  return (
    <>
      <Chip
        icon="calendar"
        label={date}
        accessibilityLabel={`${label}: ${date}`}
        onPress={() => setPicking(true)}
      />
      {isPicking && (
        <DateDialog title={label} value={value} onChange={onChange} onClose={() => setPicking(false)} />
      )}
    </>
  );
}
