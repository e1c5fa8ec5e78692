import { COMMON_UNITS } from '@shift/domain/inventory/units';
import { useState, type ReactNode } from 'react';
import { FormScreen } from '@/components/forms/FormScreen';
import { NumberField } from '@/components/forms/NumberField';
import { TextField } from '@/components/forms/TextField';
import { Row, Rows } from '@/components/lists/Row';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Columns, Stack } from '@/components/ui/Stack';
import { useT } from '@/hooks/i18n';
import type { Form } from '@/hooks/use-form';
import { DetailFields } from './DetailFields';
import { UnitField } from './UnitField';
import type { ItemValues } from './use-item-form';

interface Props {
  form: Form<ItemValues>;
  title: string;
  notice?: string;
  children?: ReactNode;
}

function hasDetails({
  targetQuantity,
  packSize,
  packPriceCents,
  supplierId,
  barcode,
  areaIds,
}: ItemValues): boolean {
  return [targetQuantity, packSize, packPriceCents, supplierId, barcode, ...areaIds].some(
    (value) => value !== null,
  );
}

/** A name, a quantity and a minimum. All else stays folded away until somebody wants it. */
export function ItemForm({ form, title, notice, children }: Props) {
  const t = useT();
  const [showsDetails, setShowsDetails] = useState(() => hasDetails(form.getValues()));
  return (
    <FormScreen form={form} title={title} permission="inventory">
      {notice ? <Banner tone="success" text={notice} /> : null}
      <Card>
        <Stack gap="l">
          <TextField
            form={form}
            name="name"
            label={t('common.name')}
            autoFocus={form.getValues('name') === ''}
          />
          <Columns minWidth={120}>
            <NumberField form={form} name="quantity" label={t('inventory.quantity')} />
            <NumberField
              form={form}
              name="minQuantity"
              label={t('inventory.minimum')}
              hint={t('inventory.minimumHint')}
            />
          </Columns>
          <UnitField form={form} name="unit" label={t('inventory.unit')} usual={COMMON_UNITS} />
        </Stack>
      </Card>
      {showsDetails ? (
        <DetailFields form={form} />
      ) : (
        <Rows>
          <Row
            title={t('inventory.details')}
            subtitle={t('inventory.detailsHint')}
            right={<Icon name="chevron-down" />}
            onPress={() => setShowsDetails(true)}
          />
        </Rows>
      )}
      {children}
    </FormScreen>
  );
}
