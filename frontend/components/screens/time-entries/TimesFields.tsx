import type { Instant, LocalDate, LocalTime } from '@shift/domain/calendar';
import type { EntryTimes } from '@shift/domain/time/entry';
import { stampsOf, timesProblem, typedTimesOf } from '@shift/domain/time/entry-times';
import { workedMinutes } from '@shift/domain/time/pay';
import { useWatch } from 'react-hook-form';
import { DateField, TimeField } from '@/components/forms/DateField';
import { NumberField } from '@/components/forms/NumberField';
import { Columns } from '@/components/ui/Stack';
import { useFormat, useT } from '@/hooks/i18n';
import { refuse, type Form } from '@/hooks/use-form';
import { serverNow } from '@/services/client';

export interface TimesValues {
  date: LocalDate | null;
  clockIn: LocalTime | null;
  clockOut: LocalTime | null;
  breakMin: number | null;
}

export function timesValues(times: EntryTimes | undefined, today: LocalDate, timezone: string): TimesValues {
  if (!times) return { date: today, clockIn: null, clockOut: null, breakMin: 0 };
  const { date, start, end } = typedTimesOf(times, timezone);
  return { date, clockIn: start, clockOut: end, breakMin: times.breakMin };
}

function typedTimes(
  { date, clockIn, clockOut, breakMin }: TimesValues,
  timezone: string,
  original?: EntryTimes,
): EntryTimes | null {
  if (!date || !clockIn) return null;
  return {
    ...stampsOf({ date, start: clockIn, end: clockOut }, timezone, original),
    breakMin: breakMin ?? 0,
  };
}

/** Throws what the server would refuse, so that the message is at its field also without a signal. */
export function checkedTimes(values: TimesValues, timezone: string, original?: EntryTimes): EntryTimes {
  const times = typedTimes(values, timezone, original);
  if (!times) throw refuse(values.date ? 'clockIn' : 'date', 'required');
  if (times.clockOut === null && original?.clockOut !== null) throw refuse('clockOut', 'required');
  const problem = timesProblem(times, latestKnown(original));
  if (problem) throw refuse(problem.field, problem.code);
  return times;
}

/** The app knows the server's time only to a second or two, so a fresh stamp may seem to lie ahead. */
function latestKnown(original: EntryTimes | undefined): Instant {
  const [now, stamp = now] = [serverNow(), original?.clockOut ?? original?.clockIn];
  return stamp > now ? stamp : now;
}

export function TimesFields({ form, original }: { form: Form<TimesValues>; original?: EntryTimes }) {
  const t = useT();
  const format = useFormat();
  const [date, clockIn, clockOut, breakMin] = useWatch({
    control: form.control,
    name: ['date', 'clockIn', 'clockOut', 'breakMin'],
  });
  const times = typedTimes({ date, clockIn, clockOut, breakMin }, format.timezone, original);
  const isOvernight = clockIn && clockOut && clockOut < clockIn;
  const sum = times?.clockOut
    ? t(isOvernight ? 'time.workedOvernight' : 'time.worked', {
        duration: format.duration(workedMinutes(times)),
      })
    : undefined;

  return (
    <>
      <DateField form={form} name="date" label={t('common.date')} />
      <Columns minWidth={100}>
        <TimeField form={form} name="clockIn" label={t('time.start')} />
        <TimeField form={form} name="clockOut" label={t('time.end')} />
      </Columns>
      <NumberField whole form={form} name="breakMin" label={t('payrollFile.breakMin')} hint={sum} />
    </>
  );
}
