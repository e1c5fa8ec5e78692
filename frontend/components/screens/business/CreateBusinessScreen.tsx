import { router } from 'expo-router';
import { FieldGroup } from '@/components/forms/FieldGroup';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { TextField } from '@/components/forms/TextField';
import { EntranceLayout } from '@/components/layouts/EntranceLayout';
import { WaysOut } from '@/components/screens/entrance/WaysOut';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { createBusiness } from '@/hooks/entrance';
import { useT } from '@/hooks/i18n';
import { useForm } from '@/hooks/use-form';
import { businessBody, BusinessFields, businessValues } from './BusinessFields';

export function CreateBusinessScreen() {
  const t = useT();
  const form = useForm('POST /businesses', {
    initial: { accessCode: '', ...businessValues() },
    toBody: (values) => businessBody(values),
    onSubmit: createBusiness,
  });

  return (
    <EntranceLayout roomy icon="storefront-outline" title={t('entrance.setUpBusiness')}>
      <Button kind="text" label={t('business.joinInstead')} onPress={() => router.push('/join')} />
      <FieldGroup title={t('business.access')}>
        <TextField
          form={form}
          name="accessCode"
          label={t('business.accessCode')}
          autoCapitalize="characters"
          autoCorrect={false}
          autoComplete="off"
        />
        <Text variant="caption">{t('business.requestAccess')}</Text>
      </FieldGroup>
      <BusinessFields form={form} />
      <SubmitButton form={form} label={t('business.create')} />
      <WaysOut />
    </EntranceLayout>
  );
}
