import { SubmitButton } from '@/components/forms/SubmitButton';
import { EntranceLayout } from '@/components/layouts/EntranceLayout';
import { register } from '@/hooks/entrance';
import { useT } from '@/hooks/i18n';
import { useForm } from '@/hooks/use-form';
import { AccountFields, NEW_ACCOUNT } from './AccountFields';
import { BackButton } from './BackButton';

export function RegisterScreen() {
  const t = useT();
  const form = useForm('POST /auth/register', { initial: NEW_ACCOUNT, onSubmit: register });
  return (
    <EntranceLayout
      icon="storefront-outline"
      title={t('entrance.setUpBusiness')}
      text={t('entrance.accountFirst')}
    >
      <AccountFields form={form} />
      <SubmitButton form={form} label={t('entrance.createAccount')} />
      <BackButton />
    </EntranceLayout>
  );
}
