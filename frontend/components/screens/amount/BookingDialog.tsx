import type { Item } from '@shift/domain/api/items';
import { WASTE_REASONS, type MovementKind, type WasteReason } from '@shift/domain/inventory/ledger';
import { useState } from 'react';
import { Dialog } from '@/components/modals/Dialog';
import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useT } from '@/hooks/i18n';
import { useMovements } from '@/hooks/movements';
import { AmountDialog } from './AmountDialog';

interface Props {
  item: Item;
  kind: MovementKind;
  onClose: () => void;
}

function ReasonDialog({
  item,
  onChoose,
  onClose,
}: Omit<Props, 'kind'> & { onChoose: (reason: WasteReason) => void }) {
  const t = useT();
  return (
    <Dialog
      title={item.name}
      onClose={onClose}
      actions={[{ label: t('common.cancel'), kind: 'text', onPress: onClose }]}
    >
      <Text>{t('inventory.whatHappened')}</Text>
      <Columns minWidth={130} gap="s">
        {WASTE_REASONS.map((reason) => (
          <Button
            key={reason}
            kind="tonal"
            label={t(`inventory.reasons.${reason}`)}
            onPress={() => onChoose(reason)}
          />
        ))}
      </Columns>
    </Dialog>
  );
}

export function BookingDialog({ item, kind, onClose }: Props) {
  const t = useT();
  const { book } = useMovements();
  const [reason, setReason] = useState<WasteReason>();
  if (kind === 'waste' && !reason) return <ReasonDialog item={item} onChoose={setReason} onClose={onClose} />;
  return (
    <AmountDialog
      item={item}
      question={t(`inventory.ask.${kind}`)}
      submitLabel={t('common.save')}
      allowsZero={kind === 'count'}
      onSubmit={(amount) => book(item, { kind, amount, reason })}
      onClose={onClose}
    />
  );
}
