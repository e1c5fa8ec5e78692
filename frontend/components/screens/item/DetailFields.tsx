import { PACK_UNITS, packUnitOf } from '@shift/domain/inventory/units';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { ChipsField } from '@/components/forms/ChipsField';
import { FieldGroup } from '@/components/forms/FieldGroup';
import { MoneyField, NumberField } from '@/components/forms/NumberField';
import { SelectField } from '@/components/forms/SelectField';
import { TextField } from '@/components/forms/TextField';
import { NameDialog } from '@/components/screens/areas/NameDialog';
import { Button } from '@/components/ui/Button';
import { optionOf, type Named } from '@/components/ui/Chip';
import { Columns, Stack } from '@/components/ui/Stack';
import { createArea, useAreas } from '@/hooks/areas';
import { useT } from '@/hooks/i18n';
import { useStockWording } from '@/hooks/stock-wording';
import { addSupplier, useSuppliers } from '@/hooks/suppliers';
import type { Form } from '@/hooks/use-form';
import { UnitField } from './UnitField';
import type { ItemValues } from './use-item-form';

function AddByName({
  label,
  others,
  onSave,
}: {
  label: string;
  others: Named[];
  onSave: (name: string) => unknown;
}) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        kind="text"
        size="small"
        icon="plus"
        label={label}
        onPress={() => setOpen(true)}
        style={styles.add}
      />
      {isOpen && <NameDialog title={label} others={others} onSave={onSave} onClose={() => setOpen(false)} />}
    </>
  );
}

export function DetailFields({ form }: { form: Form<ItemValues> }) {
  const t = useT();
  const wording = useStockWording();
  const areas = useAreas().data ?? [];
  const suppliers = useSuppliers().data ?? [];
  const [unit, packUnit, packSize, areaIds] = useWatch({
    control: form.control,
    name: ['unit', 'packUnit', 'packSize', 'areaIds'],
  });
  const suffix = wording.unit(unit, 2);
  const pricedUnit = packSize === null ? unit || 'piece' : packUnitOf({ packUnit });

  return (
    <>
      <FieldGroup title={t('inventory.buying')}>
        <Columns minWidth={240} gap="l">
          <NumberField
            form={form}
            name="targetQuantity"
            label={t('inventory.target')}
            hint={t('inventory.targetHint')}
            suffix={suffix}
          />
          <NumberField
            form={form}
            name="packSize"
            label={t('inventory.packSize')}
            hint={t('inventory.packSizeHint')}
            suffix={suffix}
          />
        </Columns>
        {packSize !== null && (
          <UnitField form={form} name="packUnit" label={t('inventory.packUnit')} usual={PACK_UNITS} />
        )}
        <MoneyField
          form={form}
          name="packPriceCents"
          label={t('inventory.price', { unit: wording.unit(pricedUnit, 1) })}
        />
        <Stack gap="none">
          {suppliers.length > 0 && (
            <SelectField
              form={form}
              name="supplierId"
              label={t('inventory.supplier')}
              options={[{ value: null, label: t('common.none') }, ...suppliers.map(optionOf)]}
            />
          )}
          <AddByName
            label={t('inventory.newSupplier')}
            others={suppliers}
            onSave={(name) => form.setValue('supplierId', addSupplier(name), { shouldDirty: true })}
          />
        </Stack>
      </FieldGroup>
      <FieldGroup title={t('inventory.storage')}>
        <Stack gap="none">
          {areas.length > 0 && (
            <ChipsField
              multiple
              form={form}
              name="areaIds"
              label={t('areas.title')}
              options={areas.map(optionOf)}
            />
          )}
          <AddByName
            label={t('areas.new')}
            others={areas}
            onSave={async (name) =>
              form.setValue('areaIds', [...areaIds, await createArea(name)], { shouldDirty: true })
            }
          />
        </Stack>
        <TextField
          form={form}
          name="barcode"
          label={t('inventory.barcode')}
          autoCapitalize="none"
          autoCorrect={false}
        />
      </FieldGroup>
    </>
  );
}

const styles = StyleSheet.create({
  add: { alignSelf: 'flex-start' },
});
