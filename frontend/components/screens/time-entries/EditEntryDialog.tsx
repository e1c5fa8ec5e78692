import type { TimeEntry } from '@shift/domain/api/time-entries';
import { changedTimes } from '@shift/domain/time/entry-times';
import { useState } from 'react';
import { FormDialog } from '@/components/forms/FormDialog';
import { TextField } from '@/components/forms/TextField';
import { useEntrySubject } from '@/hooks/entry-wording';
import { useFormat, useT } from '@/hooks/i18n';
import { editEntry } from '@/hooks/time-entries';
import { narrow, useForm } from '@/hooks/use-form';
import { toast } from '@/services/toast';
import { checkedTimes, TimesFields, timesValues } from './TimesFields';

export function EditEntryDialog({ entry: current, onClose }: { entry: TimeEntry; onClose: () => void }) {
  // The form shows the entry as it was when it opened, so the edit must be measured against that version.
  const [entry] = useState(current);
  const t = useT();
  const { timezone } = useFormat();
  const subject = useEntrySubject()(entry);

  const form = useForm('PATCH /timeentries/:id', {
    initial: { ...timesValues(entry, entry.date, timezone), editNote: '' },
    toBody: (values) => ({
      ...changedTimes(entry, checkedTimes(values, timezone, entry)),
      editNote: values.editNote,
    }),
    async onSubmit(edit) {
      await editEntry(entry, edit, t('time.entryOf', subject));
      toast.show(t('common.saved'));
      onClose();
    },
  });

  return (
    <FormDialog form={form} title={subject.name} onClose={onClose}>
      <TimesFields form={narrow(form)} original={entry} />
      <TextField form={form} name="editNote" label={t('time.reason')} hint={t('time.noteHint')} />
    </FormDialog>
  );
}
