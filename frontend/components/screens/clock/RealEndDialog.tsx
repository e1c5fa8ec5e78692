import type { StatedEnd } from '@shift/domain/api/clock';
import type { Instant, LocalTime } from '@shift/domain/calendar';
import type { OpenEntry } from '@shift/domain/clock/state';
import { stampsOf, timesProblem, typedTimesOf } from '@shift/domain/time/entry-times';
import { workedMinutes } from '@shift/domain/time/pay';
import { TimeField } from '@/components/forms/DateField';
import { FormDialog } from '@/components/forms/FormDialog';
import { NumberField } from '@/components/forms/NumberField';
import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';
import { useFormat, useT } from '@/hooks/i18n';
import { refuse, useForm } from '@/hooks/use-form';
import { serverNow } from '@/services/client';

interface Props {
  open: OpenEntry;
  timezone: string;
  onSubmit: (end: StatedEnd) => unknown;
  onClose: () => void;
}

/** Settles a forgotten clock-out. The end starts empty, because the app never invents one. */
export function RealEndDialog({ open, timezone, onSubmit, onClose }: Props) {
  const { clockIn } = open;
  const t = useT();
  const format = useFormat(timezone);

  function endAt(end: LocalTime | null): Instant | null {
    const stamps = { clockIn, clockOut: null };
    return stampsOf({ ...typedTimesOf(stamps, timezone), end }, timezone, stamps).clockOut;
  }

  const form = useForm('POST /timeentries/settle', {
    initial: { clockOut: null as LocalTime | null, breakMin: open.breakStartedAt ? null : open.breakMin },
    toBody: (values) => ({ ...values, clockOut: endAt(values.clockOut) }),
    onSubmit(end) {
      const problem = timesProblem({ ...end, clockIn }, serverNow());
      if (problem) throw refuse(problem.field, problem.code);
      return onSubmit(end);
    },
  });
  const clockOut = endAt(form.watch('clockOut'));
  const breakMin = form.watch('breakMin') ?? 0;

  return (
    <FormDialog form={form} title={t('clock.endQuestion')} onClose={onClose}>
      <Text color="muted">{t('clock.endText', { time: format.dateTime(clockIn, 'day') })}</Text>
      <TimeField autoFocus form={form} name="clockOut" label={t('clock.end')} />
      <NumberField whole form={form} name="breakMin" label={t('clock.breakMinutes')} />
      {clockOut ? (
        <Banner
          icon="clock-outline"
          title={t('clock.worked', {
            duration: format.duration(workedMinutes({ clockIn, clockOut, breakMin })),
          })}
          text={format.timeRange(clockIn, clockOut)}
        />
      ) : null}
    </FormDialog>
  );
}
