import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { NewPasswordField } from '@/components/forms/TextField';
import { EntranceLayout } from '@/components/layouts/EntranceLayout';
import { ToStart } from '@/components/navigation/ToStart';
import { Button } from '@/components/ui/Button';
import { resetPassword } from '@/hooks/entrance';
import { useT } from '@/hooks/i18n';
import { useForm } from '@/hooks/use-form';

export function ResetPasswordScreen() {
  const t = useT();
  const { token = '' } = useLocalSearchParams<{ token?: string }>();
  const [isDone, setDone] = useState(false);
  const form = useForm('POST /auth/reset-password', {
    initial: { password: '' },
    toBody: ({ password }) => ({ token, password }),
    onSubmit: (body) => resetPassword(body).then(() => setDone(true)),
  });

  if (isDone) return <ToStart />;
  return (
    <EntranceLayout icon="lock-reset" title={t('entrance.newPassword')}>
      <NewPasswordField form={form} name="password" label={t('entrance.newPassword')} />
      <SubmitButton form={form} label={t('common.save')} />
      <Button kind="text" label={t('common.cancel')} onPress={() => setDone(true)} />
    </EntranceLayout>
  );
}
