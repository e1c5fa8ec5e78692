import type { MissedShift } from '@shift/domain/api/time-entries';
import { FormDialog } from '@/components/forms/FormDialog';
import { SelectField } from '@/components/forms/SelectField';
import { TextField } from '@/components/forms/TextField';
import { useEntrySubject } from '@/hooks/entry-wording';
import { useFormat, useT } from '@/hooks/i18n';
import { useToday } from '@/hooks/now';
import { addEntry } from '@/hooks/time-entries';
import { narrow, useForm } from '@/hooks/use-form';
import { toast } from '@/services/toast';
import { checkedTimes, TimesFields, timesValues } from './TimesFields';
import { useEmployeeOptions } from './use-employee-options';

interface Props {
  memberId?: string;
  /** Fills in the planned times. */
  shift?: MissedShift;
  onClose: () => void;
}

export function AddEntryDialog({ shift, memberId = shift?.memberId, onClose }: Props) {
  const t = useT();
  const { timezone } = useFormat();
  const today = useToday();
  const employees = useEmployeeOptions();
  const subjectOf = useEntrySubject();
  const planned = shift && { clockIn: shift.start, clockOut: shift.end, breakMin: shift.breakMin };

  const form = useForm('POST /timeentries', {
    initial: { memberId: memberId ?? null, ...timesValues(planned, today, timezone), editNote: '' },
    toBody: (values) => ({
      memberId: values.memberId,
      ...checkedTimes(values, timezone),
      editNote: values.editNote,
    }),
    async onSubmit(entry) {
      await addEntry(entry, t('time.entryOf', subjectOf({ ...entry, date: entry.clockIn })));
      toast.show(t('common.saved'));
      onClose();
    },
  });

  return (
    <FormDialog form={form} title={t('time.add')} onClose={onClose}>
      <SelectField form={form} name="memberId" label={t('time.employee')} options={employees} />
      <TimesFields form={narrow(form)} />
      <TextField form={form} name="editNote" label={t('time.reason')} hint={t('time.noteHint')} />
    </FormDialog>
  );
}
