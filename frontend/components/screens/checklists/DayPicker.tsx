import { addDays, type LocalDate } from '@shift/domain/calendar';
import { useState } from 'react';
import { DateDialog } from '@/components/modals/DateDialog';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Inline, Stack } from '@/components/ui/Stack';
import { useFormat, useT } from '@/hooks/i18n';
import { useToday } from '@/hooks/now';

export function DayPicker({ date, onChange }: { date: LocalDate; onChange: (date: LocalDate) => void }) {
  const t = useT();
  const format = useFormat();
  const isToday = date === useToday();
  const [isPicking, setPicking] = useState(false);
  return (
    <Inline>
      <IconButton
        tinted
        icon="chevron-left"
        label={t('checklists.dayBefore')}
        onPress={() => onChange(addDays(date, -1))}
      />
      <Stack grow>
        <Button
          kind="text"
          icon="calendar"
          label={isToday ? t('common.today') : `${format.weekday(date)} ${format.date(date)}`}
          onPress={() => setPicking(true)}
        />
      </Stack>
      <IconButton
        tinted
        icon="chevron-right"
        label={t('checklists.dayAfter')}
        disabled={isToday}
        onPress={() => onChange(addDays(date, 1))}
      />
      {isPicking && (
        <DateDialog
          title={t('common.date')}
          value={date}
          onChange={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </Inline>
  );
}
