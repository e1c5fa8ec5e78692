import { EmailField, NewPasswordField, TextField } from '@/components/forms/TextField';
import { useT } from '@/hooks/i18n';
import { narrow, type Form } from '@/hooks/use-form';

export const NEW_ACCOUNT = { name: '', email: '', password: '' };

export function AccountFields<Values extends typeof NEW_ACCOUNT>(props: { form: Form<Values> }) {
  const t = useT();
  const form = narrow<typeof NEW_ACCOUNT, Values>(props.form);
  return (
    <>
      <TextField
        form={form}
        name="name"
        label={t('entrance.yourName')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <EmailField form={form} name="email" label={t('common.email')} />
      <NewPasswordField form={form} name="password" label={t('common.password')} />
    </>
  );
}
