import { Text } from '@/components/ui/Text';
import { useT } from '@/hooks/i18n';
import { useOpenQuestion } from '@/services/confirm.web';
import { Dialog } from './Dialog';

export function ConfirmHost() {
  const t = useT();
  const open = useOpenQuestion((state) => state.open);
  if (!open) return null;
  const { question, answer } = open;
  return (
    <Dialog
      title={question.title}
      onClose={() => answer(false)}
      actions={[
        { label: question.cancelLabel ?? t('common.cancel'), onPress: () => answer(false) },
        {
          label: question.confirmLabel,
          kind: question.danger ? 'danger' : 'primary',
          onPress: () => answer(true),
        },
      ]}
    >
      {question.text ? <Text color="muted">{question.text}</Text> : null}
    </Dialog>
  );
}
