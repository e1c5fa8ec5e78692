import { FormDialog } from '@/components/forms/FormDialog';
import { NewPasswordField, PasswordField } from '@/components/forms/TextField';
import { useT } from '@/hooks/i18n';
import { changePassword } from '@/hooks/settings';
import { useForm } from '@/hooks/use-form';
import { toast } from '@/services/toast';

export function PasswordDialog({ onClose }: { onClose: () => void }) {
  const t = useT();
  const form = useForm('PUT /me/password', {
    initial: { currentPassword: '', password: '' },
    async onSubmit(body) {
      await changePassword(body);
      onClose();
      toast.show(t('settings.passwordChanged'));
    },
  });

  return (
    <FormDialog form={form} title={t('settings.changePassword')} onClose={onClose}>
      <PasswordField form={form} name="currentPassword" label={t('settings.currentPassword')} autoFocus />
      <NewPasswordField form={form} name="password" label={t('entrance.newPassword')} />
    </FormDialog>
  );
}
