import type { TimeEntry } from '@shift/domain/api/time-entries';
import { FormDialog } from '@/components/forms/FormDialog';
import { TextField } from '@/components/forms/TextField';
import { Text } from '@/components/ui/Text';
import { useEntrySubject } from '@/hooks/entry-wording';
import { useT } from '@/hooks/i18n';
import { voidEntry } from '@/hooks/time-entries';
import { useForm } from '@/hooks/use-form';

export function VoidEntryDialog({ entry, onClose }: { entry: TimeEntry; onClose: () => void }) {
  const t = useT();
  const subjectOf = useEntrySubject();
  const form = useForm('POST /timeentries/:id/void', {
    initial: { editNote: '' },
    async onSubmit({ editNote }) {
      await voidEntry(entry, editNote, t('time.entryOf', subjectOf(entry)));
      onClose();
    },
  });

  return (
    <FormDialog danger form={form} title={t('time.void')} submitLabel={t('time.void')} onClose={onClose}>
      <Text>{t('time.voidText')}</Text>
      <TextField autoFocus form={form} name="editNote" label={t('time.reason')} />
    </FormDialog>
  );
}
