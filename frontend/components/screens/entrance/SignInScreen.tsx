import { useState } from 'react';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { EmailField, PasswordField } from '@/components/forms/TextField';
import { EntranceLayout } from '@/components/layouts/EntranceLayout';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Stack';
import { signInWithPassword } from '@/hooks/entrance';
import { useT } from '@/hooks/i18n';
import { useForm } from '@/hooks/use-form';
import { BackButton } from './BackButton';

export function SignInScreen() {
  const t = useT();
  const [showsHelp, setShowsHelp] = useState(false);
  const form = useForm('POST /auth/login', {
    initial: { email: '', password: '' },
    onSubmit: signInWithPassword,
  });

  return (
    <EntranceLayout icon="lock-outline" title={t('entrance.signIn')}>
      <EmailField
        form={form}
        name="email"
        label={t('common.email')}
        onSubmitEditing={() => form.setFocus('password')}
        enterKeyHint="next"
      />
      <PasswordField form={form} name="password" label={t('common.password')} />
      <SubmitButton form={form} label={t('entrance.signIn')} />
      <Stack gap="none">
        {showsHelp ? (
          <Banner text={t('entrance.forgotHelp')} />
        ) : (
          <Button kind="text" label={t('entrance.forgot')} onPress={() => setShowsHelp(true)} />
        )}
        <BackButton />
      </Stack>
    </EntranceLayout>
  );
}
