import type { Correction } from '@shift/domain/api/time-entries';
import { FormDialog } from '@/components/forms/FormDialog';
import { TextField } from '@/components/forms/TextField';
import { decideCorrection, type Decision } from '@/hooks/corrections';
import { useEntrySubject } from '@/hooks/entry-wording';
import { useT } from '@/hooks/i18n';
import { useForm } from '@/hooks/use-form';
import { toast } from '@/services/toast';

interface Props {
  correction: Correction;
  status: Decision['status'];
  onClose: () => void;
}

export function DecisionDialog({ correction: { id, memberId, clockIn }, status, onClose }: Props) {
  const t = useT();
  const title = t('corrections.of', useEntrySubject()({ memberId, date: clockIn }));
  const approves = status === 'approved';
  const form = useForm('POST /corrections/:id/decide', {
    initial: { status, reply: approves ? t('corrections.usualReply') : '' },
    async onSubmit(decision) {
      await decideCorrection(id, decision, title);
      toast.show(t(`corrections.status.${status}`));
      onClose();
    },
  });

  return (
    <FormDialog
      form={form}
      title={title}
      danger={!approves}
      submitLabel={t(approves ? 'common.approve' : 'common.decline')}
      onClose={onClose}
    >
      <TextField
        autoFocus={!approves}
        selectTextOnFocus
        form={form}
        name="reply"
        label={t('corrections.reply')}
      />
    </FormDialog>
  );
}
