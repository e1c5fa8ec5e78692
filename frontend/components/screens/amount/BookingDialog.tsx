import type { Item } from '@shift/domain/api/items';
import { WASTE_REASONS, type MovementKind, type WasteReason } from '@shift/domain/inventory/ledger';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Inline } from '@/components/ui/Stack';
import { useT } from '@/hooks/i18n';
import { useMovements } from '@/hooks/movements';
import { AmountDialog } from './AmountDialog';

interface Props {
  item: Item;
  kind: MovementKind;
  onClose: () => void;
}

export function BookingDialog({ item, kind, onClose }: Props) {
  const t = useT();
  const { book } = useMovements();
  const [reason, setReason] = useState<WasteReason | undefined>(kind === 'waste' ? 'other' : undefined);
  return (
    <AmountDialog
      item={item}
      question={t(`inventory.ask.${kind}`)}
      submitLabel={t('common.save')}
      allowsZero={kind === 'count'}
      onSubmit={(amount) => book(item, { kind, amount, reason })}
      onClose={onClose}
    >
      {kind === 'waste' && (
        <Inline wrap role="radiogroup" style={styles.reasons}>
          {WASTE_REASONS.map((option) => (
            <Chip
              key={option}
              role="radio"
              label={t(`inventory.reasons.${option}`)}
              selected={option === reason}
              onPress={() => setReason(option)}
            />
          ))}
        </Inline>
      )}
    </AmountDialog>
  );
}

const styles = StyleSheet.create({
  reasons: { rowGap: 0 },
});
