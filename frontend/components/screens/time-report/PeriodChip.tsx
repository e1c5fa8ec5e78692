import { monthOf, type DateRange, type LocalDate } from '@shift/domain/calendar';
import { isSameRange, periodRanges, PERIODS, type Period } from '@shift/domain/time/periods';
import { useState } from 'react';
import { ChoiceDialog } from '@/components/modals/ChoiceDialog';
import { DateDialog } from '@/components/modals/DateDialog';
import { Chip } from '@/components/ui/Chip';
import { useFormat, useT } from '@/hooks/i18n';
import { useToday } from '@/hooks/now';

/** Other dates take two steps: the first day, and then the last. */
type Step = { pick: 'period' | 'from' } | { pick: 'to'; from: LocalDate };

export function PeriodChip({ range, onChange }: { range: DateRange; onChange: (range: DateRange) => void }) {
  const t = useT();
  const format = useFormat();
  const ranges = periodRanges(useToday());
  const [step, setStep] = useState<Step>();
  const close = (): void => setStep(undefined);
  const label = isSameRange(range, monthOf(range.from)) ? format.month(range.from) : format.dateRange(range);

  return (
    <>
      <Chip
        selected
        icon="calendar"
        trailingIcon="menu-down"
        label={label}
        accessibilityLabel={`${t('timeReport.period')}: ${label}`}
        onPress={() => setStep({ pick: 'period' })}
      />
      {step?.pick === 'period' && (
        <ChoiceDialog<Period | 'custom'>
          label={t('timeReport.period')}
          options={[...PERIODS, 'custom' as const].map((value) => ({
            value,
            label: t(`timeReport.periods.${value}`),
          }))}
          value={PERIODS.find((period) => isSameRange(ranges[period], range)) ?? 'custom'}
          onChange={(period) => (period === 'custom' ? setStep({ pick: 'from' }) : onChange(ranges[period]))}
          onClose={close}
        />
      )}
      {step?.pick === 'from' && (
        <DateDialog
          title={t('timeReport.firstDay')}
          value={range.from}
          onChange={(from) => setStep({ pick: 'to', from })}
          onClose={close}
        />
      )}
      {step?.pick === 'to' && (
        <DateDialog
          title={t('timeReport.lastDay')}
          value={step.from}
          onChange={(to) => onChange(to < step.from ? { from: to, to: step.from } : { from: step.from, to })}
          onClose={close}
        />
      )}
    </>
  );
}
