import { useState } from 'react';
import { FormScreen } from '@/components/forms/FormScreen';
import { businessBody, BusinessFields, businessValues } from '@/components/screens/business/BusinessFields';
import { useT } from '@/hooks/i18n';
import { saveBusiness, useEditedBusiness } from '@/hooks/settings';
import { useForm } from '@/hooks/use-form';
import { goBack } from '@/services/navigation';
import { toast } from '@/services/toast';

export function BusinessScreen() {
  const t = useT();
  const [business] = useState(useEditedBusiness());
  const form = useForm('PATCH /business', {
    initial: businessValues(business),
    toBody: (values) => businessBody(values),
    async onSubmit(body) {
      await saveBusiness(business, body);
      goBack('/settings');
      toast.show(t('common.saved'));
    },
  });

  return (
    <FormScreen form={form} title={t('settings.business')} permission="settings">
      <BusinessFields form={form} />
    </FormScreen>
  );
}
