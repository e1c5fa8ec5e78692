import type { DeliveredLine } from '@shift/domain/api/orders';
import { partsOf } from '@shift/domain/shopping/amount';
import type { Described } from '@shift/domain/shopping/groups';
import { FormDialog } from '@/components/forms/FormDialog';
import { useT } from '@/hooks/i18n';
import { useForm } from '@/hooks/use-form';
import { AmountFields, typedAmount } from '../shopping/AmountFields';

interface Props {
  line: Described<DeliveredLine>;
  onChange: (arrived: number) => void;
  onClose: () => void;
}

export function ArrivedDialog({ line: { name, item, arrived }, onChange, onClose }: Props) {
  const t = useT();
  const form = useForm('POST /orders/:id/receive', {
    initial: partsOf(arrived, item?.packSize ?? null),
    onSubmit(_, parts) {
      onChange(typedAmount(parts, item, { mayBeZero: true }));
      onClose();
    },
  });
  return (
    <FormDialog form={form} title={name} submitLabel={t('common.done')} onClose={onClose}>
      <AmountFields form={form} item={item} />
    </FormDialog>
  );
}
