import { PIN_LENGTH } from '@shift/domain/clock/pin';
import { FormDialog } from '@/components/forms/FormDialog';
import { PasswordField } from '@/components/forms/TextField';
import { Text } from '@/components/ui/Text';
import { useT } from '@/hooks/i18n';
import { useForm } from '@/hooks/use-form';
import { api } from '@/services/client';
import { toast } from '@/services/toast';

interface Props {
  /** Left out, it is one's own PIN. */
  member?: { id: string; name: string };
  onClose: () => void;
}

export function PinDialog({ member, onClose }: Props) {
  const t = useT();
  const form = useForm('PUT /me/pin', {
    initial: { pin: '' },
    async onSubmit(body) {
      await (member
        ? api('PUT /members/:id/pin', { params: { id: member.id }, body })
        : api('PUT /me/pin', { body }));
      toast.show(t('kiosk.pinSaved'));
      onClose();
    },
  });

  return (
    <FormDialog
      form={form}
      title={member ? t('kiosk.pinOf', { name: member.name }) : t('kiosk.myPin')}
      onClose={onClose}
    >
      <Text color="muted">{t(member ? 'kiosk.resetPinText' : 'kiosk.myPinText')}</Text>
      <PasswordField
        autoFocus
        autoComplete="off"
        inputMode="numeric"
        maxLength={PIN_LENGTH}
        form={form}
        name="pin"
        label={t('kiosk.newPin')}
      />
    </FormDialog>
  );
}
