import type { Item } from '@shift/domain/api/items';
import type { ReactNode } from 'react';
import { Dialog } from '@/components/modals/Dialog';
import type { ButtonProps } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useT } from '@/hooks/i18n';
import { useStockWording } from '@/hooks/stock-wording';
import { AmountFields } from './AmountFields';
import { AmountKeys } from './AmountKeys';
import { useAmount } from './use-amount';

interface Props {
  item: Item;
  question: string;
  submitLabel: string;
  allowsZero: boolean;
  onSubmit: (amount: number) => void;
  onClose: () => void;
  /** Between the question and the amount. */
  children?: ReactNode;
}

export function AmountDialog({
  item,
  question,
  submitLabel,
  allowsZero,
  onSubmit,
  onClose,
  children,
}: Props) {
  const t = useT();
  const wording = useStockWording();
  const amount = useAmount(item.packSize);
  const total = amount.total === 0 && !allowsZero ? null : amount.total;

  function submit(): void {
    if (total === null) return;
    onClose();
    onSubmit(total);
  }

  const actions: ButtonProps[] = [
    { label: t('common.cancel'), onPress: onClose },
    { label: submitLabel, disabled: total === null, onPress: submit },
  ];
  return (
    <Dialog title={item.name} onClose={onClose} actions={actions}>
      <Text>{question}</Text>
      {children}
      <AmountFields item={item} amount={amount} onEnter={submit} />
      <AmountKeys amount={amount} onEnter={submit}>
        <Stack gap="none" grow>
          {amount.total !== null && <Text variant="strong">= {wording.amount(amount.total, item.unit)}</Text>}
          <Text variant="caption">
            {t('inventory.inStock', { amount: wording.amount(item.quantity, item.unit) })}
          </Text>
        </Stack>
      </AmountKeys>
    </Dialog>
  );
}
