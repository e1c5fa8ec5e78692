import type { Business } from '@shift/domain/api/businesses';
import { BUSINESS_TYPES, FENCE_RADIUS_M, type BusinessType } from '@shift/domain/business';
import { useState } from 'react';
import { ChipsField } from '@/components/forms/ChipsField';
import { FieldGroup } from '@/components/forms/FieldGroup';
import { SelectField } from '@/components/forms/SelectField';
import { TextField } from '@/components/forms/TextField';
import { useT } from '@/hooks/i18n';
import { narrow, refuse, type Form } from '@/hooks/use-form';
import { FenceFields, type FenceValues } from './FenceFields';
import { deviceTimezone, timezoneOptions } from './timezones';

export interface BusinessValues extends FenceValues {
  name: string;
  type: BusinessType;
  address: string;
  timezone: string;
}

export function businessValues(business?: Business): BusinessValues {
  if (!business)
    return {
      name: '',
      type: 'restaurant',
      address: '',
      timezone: deviceTimezone(),
      centre: null,
      radiusM: FENCE_RADIUS_M.default,
    };
  const { name, type, address, timezone, lat, lng, radiusM } = business;
  return { name, type, address, timezone, centre: { lat, lng }, radiusM };
}

export function businessBody<Values extends BusinessValues>({
  centre,
  ...values
}: Values): Omit<Values, 'centre'> & Pick<Business, 'lat' | 'lng'> {
  if (!centre) throw refuse('centre', 'place_the_pin');
  return { ...values, ...centre };
}

export function BusinessFields<Values extends BusinessValues>(props: { form: Form<Values> }) {
  const t = useT();
  const form = narrow<BusinessValues, Values>(props.form);
  const [timezones] = useState(() => timezoneOptions(form.getValues('timezone')));
  return (
    <>
      <FieldGroup title={t('business.title')}>
        <TextField form={form} name="name" label={t('business.name')} autoComplete="organization" />
        <ChipsField
          form={form}
          name="type"
          label={t('business.type')}
          options={BUSINESS_TYPES.map((value) => ({ value, label: t(`business.types.${value}`) }))}
        />
        <TextField form={form} name="address" label={t('business.address')} autoComplete="street-address" />
        <SelectField form={form} name="timezone" label={t('business.timezone')} options={timezones} />
      </FieldGroup>
      <FenceFields form={narrow<FenceValues, BusinessValues>(form)} />
    </>
  );
}
