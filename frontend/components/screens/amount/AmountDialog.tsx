import type { Item } from '@shift/domain/api/items';
import { Dialog } from '@/components/modals/Dialog';
import { Button, type ButtonProps } from '@/components/ui/Button';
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
  /** Names a button that answers 0 in one tap. */
  zeroLabel?: string;
  onSubmit: (amount: number) => void;
  onClose: () => void;
}

export function AmountDialog({
  item,
  question,
  submitLabel,
  allowsZero,
  onSubmit,
  onClose,
  zeroLabel,
}: Props) {
  const t = useT();
  const wording = useStockWording();
  const amount = useAmount(item.packSize);
  const total = amount.total === 0 && !allowsZero ? null : amount.total;

  function answer(value: number | null): void {
    if (value === null) return;
    onClose();
    onSubmit(value);
  }

  const submit = (): void => answer(total);
  const actions: ButtonProps[] = [
    { label: t('common.cancel'), onPress: onClose },
    { label: submitLabel, disabled: total === null, onPress: submit },
  ];
  return (
    <Dialog title={item.name} onClose={onClose} actions={actions}>
      <Text>{question}</Text>
      <AmountFields item={item} amount={amount} onEnter={submit} />
      <AmountKeys amount={amount} onEnter={submit}>
        <Stack gap="none" grow>
          {amount.total !== null && <Text variant="strong">= {wording.amount(amount.total, item.unit)}</Text>}
          {zeroLabel && amount.total === null ? (
            <Button kind="tonal" label={zeroLabel} onPress={() => answer(0)} />
          ) : (
            <Text variant="caption">
              {t('inventory.inStock', { amount: wording.amount(item.quantity, item.unit) })}
            </Text>
          )}
        </Stack>
      </AmountKeys>
    </Dialog>
  );
}
