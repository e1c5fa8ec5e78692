import type { ShoppingLine } from '@shift/domain/api/shopping';
import { partsOf } from '@shift/domain/shopping/amount';
import type { Described } from '@shift/domain/shopping/groups';
import { FormDialog } from '@/components/forms/FormDialog';
import { SelectField } from '@/components/forms/SelectField';
import { TextField } from '@/components/forms/TextField';
import { Button } from '@/components/ui/Button';
import { optionOf } from '@/components/ui/Chip';
import { useT } from '@/hooks/i18n';
import { changeLine, clearLines } from '@/hooks/shopping';
import { useSuppliers } from '@/hooks/suppliers';
import { narrow, useForm } from '@/hooks/use-form';
import { AmountFields, typedAmount } from './AmountFields';

export function LineDialog({ line, onClose }: { line: Described<ShoppingLine>; onClose: () => void }) {
  const t = useT();
  const { item } = line;
  const usualSupplierId = item?.supplierId ?? null;
  const suppliers = (useSuppliers().data ?? []).map(optionOf);
  const form = useForm('PATCH /shopping-list/:id', {
    initial: {
      ...partsOf(line.amount, item?.packSize ?? null),
      text: line.name,
      supplierId: line.supplierId ?? usualSupplierId,
    },
    toBody: ({ text, supplierId, ...parts }) => ({
      amount: typedAmount(parts, item),
      text: item ? undefined : text.trim(),
      supplierId: supplierId === usualSupplierId ? null : supplierId,
    }),
    onSubmit(changes) {
      changeLine(line, changes, line.name);
      onClose();
    },
  });

  function remove(): void {
    clearLines([line]);
    onClose();
  }

  return (
    <FormDialog form={form} title={line.name} onClose={onClose}>
      {!item && <TextField form={form} name="text" label={t('common.note')} />}
      <AmountFields form={narrow(form)} item={item} />
      {suppliers.length > 0 && (
        <SelectField
          form={form}
          name="supplierId"
          label={t('shopping.buyFrom')}
          options={usualSupplierId ? suppliers : [{ value: null, label: t('suppliers.none') }, ...suppliers]}
        />
      )}
      <Button kind="dangerText" icon="delete-outline" label={t('shopping.removeLine')} onPress={remove} />
    </FormDialog>
  );
}
