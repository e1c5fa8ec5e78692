import type { StaffRequest } from '@shift/domain/api/requests';
import { ChipsField } from '@/components/forms/ChipsField';
import { FormDialog } from '@/components/forms/FormDialog';
import { TextField } from '@/components/forms/TextField';
import { Text } from '@/components/ui/Text';
import { useT } from '@/hooks/i18n';
import { useMemberName } from '@/hooks/members';
import { useForm } from '@/hooks/use-form';
import { useAnswering, type Verdict } from './use-answering';
import { useRequestLabel } from './use-request-label';

export interface Answering {
  request: StaffRequest;
  verdict: Verdict;
}

export function AnswerDialog({ request, verdict, onClose }: Answering & { onClose: () => void }) {
  const t = useT();
  const nameOf = useMemberName();
  const labelOf = useRequestLabel();
  const answer = useAnswering(request);
  const form = useForm('PATCH /requests/:id', {
    initial: { status: verdict, reply: request.reply },
    onSubmit(_, { status, reply }) {
      answer(status, reply);
      onClose();
    },
  });
  const verdicts = [
    { value: 'approved', label: t('common.approve') },
    { value: 'declined', label: t('common.decline') },
  ];
  const isFirstAnswer = request.status === 'pending';

  return (
    <FormDialog
      form={form}
      title={nameOf(request.memberId)}
      submitLabel={isFirstAnswer ? verdicts.find(({ value }) => value === verdict)?.label : undefined}
      onClose={onClose}
    >
      <Text>{labelOf({ ...request, memberId: undefined })}</Text>
      {request.comment ? <Text color="muted">{request.comment}</Text> : null}
      {!isFirstAnswer && (
        <ChipsField form={form} name="status" label={t('requests.changeAnswer')} options={verdicts} />
      )}
      <TextField multiline form={form} name="reply" label={t('requests.reply')} />
    </FormDialog>
  );
}
