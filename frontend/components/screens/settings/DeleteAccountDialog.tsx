import { FormDialog } from '@/components/forms/FormDialog';
import { PasswordField } from '@/components/forms/TextField';
import { Text } from '@/components/ui/Text';
import { useT } from '@/hooks/i18n';
import { deleteAccount } from '@/hooks/settings';
import { useForm } from '@/hooks/use-form';
import { toast } from '@/services/toast';

export function DeleteAccountDialog({ onClose }: { onClose: () => void }) {
  const t = useT();
  const form = useForm('DELETE /me', {
    initial: { password: '' },
    async onSubmit(body) {
      await deleteAccount(body);
      toast.show(t('settings.accountDeleted'));
    },
  });

  return (
    <FormDialog
      danger
      form={form}
      title={t('entrance.deleteAccount')}
      submitLabel={t('settings.deleteForGood')}
      onClose={onClose}
    >
      <Text color="muted">{t('settings.deleteText')}</Text>
      <PasswordField form={form} name="password" label={t('common.password')} />
    </FormDialog>
  );
}
