import type { Supplier } from '@shift/domain/api/orders';
import { ChipsField } from '@/components/forms/ChipsField';
import { FormDialog } from '@/components/forms/FormDialog';
import { SelectField } from '@/components/forms/SelectField';
import { TextField } from '@/components/forms/TextField';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { LANGUAGE_OPTIONS } from '@/constants/languages';
import { useT } from '@/hooks/i18n';
import { blankSupplier, removeSupplier, saveSupplier } from '@/hooks/suppliers';
import { useAction } from '@/hooks/use-action';
import { useForm } from '@/hooks/use-form';
import { confirm } from '@/services/confirm';
import { useWeekdays } from './use-weekdays';

export function SupplierDialog({ supplier, onClose }: { supplier?: Supplier; onClose: () => void }) {
  const t = useT();
  const { name, contact, customerNumber, deliveryDays, language } = supplier ?? blankSupplier();
  const form = useForm('POST /suppliers', {
    initial: { name, contact, customerNumber, deliveryDays, language },
    async onSubmit(_, fields) {
      await saveSupplier(supplier, fields);
      onClose();
    },
  });
  const removal = useAction(
    async (removed: Supplier) => {
      const question = { title: t('suppliers.removeQuestion', { name }), text: t('suppliers.removeHint') };
      if (!(await confirm({ ...question, confirmLabel: t('common.delete'), danger: true }))) return;
      await removeSupplier(removed);
      onClose();
    },
    { showsErrorInline: true },
  );

  return (
    <FormDialog form={form} title={supplier?.name ?? t('suppliers.add')} onClose={onClose}>
      <TextField form={form} name="name" label={t('common.name')} autoFocus={!supplier} />
      <TextField
        form={form}
        name="contact"
        label={t('suppliers.contact')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField
        form={form}
        name="customerNumber"
        label={t('suppliers.customerNumber')}
        autoCorrect={false}
      />
      <ChipsField
        form={form}
        name="deliveryDays"
        label={t('suppliers.deliveryDays')}
        options={useWeekdays()}
        multiple
      />
      <SelectField form={form} name="language" label={t('suppliers.language')} options={LANGUAGE_OPTIONS} />
      {removal.errorMessage && <Banner tone="danger" text={removal.errorMessage} />}
      {supplier && (
        <Button
          kind="dangerText"
          icon="delete-outline"
          label={t('suppliers.remove')}
          onPress={() => removal.run(supplier)}
        />
      )}
    </FormDialog>
  );
}
