import type { BusinessEvent } from '@shift/domain/api/events';
import { DateField } from '@/components/forms/DateField';
import { FormDialog } from '@/components/forms/FormDialog';
import { TextField } from '@/components/forms/TextField';
import { deleteEvent, saveEvent } from '@/hooks/events';
import { useT } from '@/hooks/i18n';
import { useToday } from '@/hooks/now';
import { useForm } from '@/hooks/use-form';

interface Props {
  event?: BusinessEvent;
  onSaved: (date: BusinessEvent['date']) => void;
  onClose: () => void;
}

export function EventDialog({ event, onSaved, onClose }: Props) {
  const t = useT();
  const today = useToday();
  const { title, date, note } = event ?? { title: '', date: today, note: '' };
  const form = useForm('POST /events', {
    initial: { title, date, note },
    async onSubmit(_, fields) {
      await saveEvent(event, fields);
      onSaved(fields.date);
      onClose();
    },
  });

  function remove(removed: BusinessEvent): void {
    deleteEvent(removed);
    onClose();
  }

  return (
    <FormDialog
      form={form}
      title={t(event ? 'events.edit' : 'events.add')}
      actions={[event && { label: t('common.delete'), kind: 'dangerText', onPress: () => remove(event) }]}
      onClose={onClose}
    >
      <TextField form={form} name="title" label={t('events.title')} autoFocus={!event} />
      <DateField form={form} name="date" label={t('common.date')} />
      <TextField multiline form={form} name="note" label={t('common.note')} />
    </FormDialog>
  );
}
