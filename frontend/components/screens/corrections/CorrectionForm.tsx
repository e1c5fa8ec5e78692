import type { TimeEntry } from '@shift/domain/api/time-entries';
import { monthOf } from '@shift/domain/calendar';
import { changedTimes } from '@shift/domain/time/entry-times';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { FieldGroup } from '@/components/forms/FieldGroup';
import { FormScreen } from '@/components/forms/FormScreen';
import { SelectField } from '@/components/forms/SelectField';
import { TextField } from '@/components/forms/TextField';
import { checkedTimes, TimesFields, timesValues } from '@/components/screens/time-entries/TimesFields';
import { askForCorrection } from '@/hooks/corrections';
import { useEntrySubject, useEntryWording } from '@/hooks/entry-wording';
import { useFormat, useT } from '@/hooks/i18n';
import { useToday } from '@/hooks/now';
import { useMe } from '@/hooks/session';
import { useTimeEntries } from '@/hooks/time-entries';
import { narrow, useForm } from '@/hooks/use-form';
import { goBack } from '@/services/navigation';
import { toast } from '@/services/toast';

const MISSING = 'missing';

export function CorrectionForm({ chosen }: { chosen?: TimeEntry }) {
  const t = useT();
  const { date, timezone } = useFormat();
  const { span } = useEntryWording();
  const subjectOf = useEntrySubject();
  const today = useToday();
  const memberId = useMe().member.id;
  const recent = useTimeEntries({ from: monthOf(today, -1).from, to: today, memberId }).data ?? [];
  const entries = chosen ? [chosen] : [...recent].reverse();
  const entryWith = (id: string): TimeEntry | undefined => entries.find((entry) => entry.id === id);

  const form = useForm('POST /corrections', {
    initial: { entryId: chosen?.id ?? MISSING, ...timesValues(chosen, today, timezone), reason: '' },
    toBody(values) {
      const entry = entryWith(values.entryId);
      const times = checkedTimes(values, timezone, entry);
      // A running entry may still get a break, which the correction must not wipe out.
      const running = entry?.status === 'open' ? entry : undefined;
      return {
        entryId: entry?.id,
        ...changedTimes(running, times),
        clockIn: times.clockIn,
        reason: values.reason,
      };
    },
    async onSubmit(asked) {
      await askForCorrection(asked, t('corrections.of', subjectOf({ memberId, date: asked.clockIn })));
      toast.show(t('corrections.sent'));
      goBack('/earnings');
    },
  });

  function showChosenTimes(): void {
    const values = form.getValues();
    form.reset(
      { ...values, ...timesValues(entryWith(values.entryId), today, timezone) },
      { keepDefaultValues: true },
    );
  }
  useEffect(() => form.watch((_, { name }) => name === 'entryId' && showChosenTimes()).unsubscribe);

  const entryId = useWatch({ control: form.control, name: 'entryId' });
  const options = entries.map((entry) => ({
    value: entry.id,
    label: `${date(entry.date, 'day')} · ${span(entry)}`,
  }));
  return (
    <FormScreen form={form} title={t('corrections.ask')} submitLabel={t('corrections.send')}>
      <FieldGroup title={t('corrections.which')}>
        <SelectField
          form={form}
          name="entryId"
          label={t('time.entry')}
          options={[{ value: MISSING, label: t('corrections.missing') }, ...options]}
        />
        <TextField multiline form={form} name="reason" label={t('time.reason')} />
      </FieldGroup>
      <FieldGroup title={t('corrections.rightTimes')}>
        <TimesFields form={narrow(form)} original={entryWith(entryId)} />
      </FieldGroup>
    </FormScreen>
  );
}
