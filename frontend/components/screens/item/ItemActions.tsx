import type { Item } from '@shift/domain/api/items';
import { takesOut, type MovementKind } from '@shift/domain/inventory/ledger';
import { amountToList } from '@shift/domain/inventory/reorder';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { BookingDialog } from '@/components/screens/amount/BookingDialog';
import { RunningOutDialog } from '@/components/screens/amount/RunningOutDialog';
import { Button } from '@/components/ui/Button';
import { Inline, Stack } from '@/components/ui/Stack';
import { SPACE } from '@/constants/theme';
import { useT } from '@/hooks/i18n';
import { addItemToList } from '@/hooks/shopping';
import { useStockWording } from '@/hooks/stock-wording';

const KINDS: MovementKind[] = ['count', 'use', 'receive', 'waste'];

function ListButton({ item }: { item: Item }) {
  const t = useT();
  const amount = useStockWording().inPacks(amountToList(item), item);
  if (item.onShoppingList)
    return (
      <Button
        kind="outlined"
        icon="cart-check"
        label={t('inventory.showOnList')}
        onPress={() => router.push('/shopping')}
      />
    );
  return (
    <Button
      icon="cart-plus"
      label={t('inventory.addToList', { amount })}
      onPress={() => addItemToList(item)}
    />
  );
}

export function ItemActions({ item, canManage }: { item: Item; canManage: boolean }) {
  const t = useT();
  const [dialog, setDialog] = useState<MovementKind | 'runningOut' | null>(null);
  const close = (): void => setDialog(null);
  return (
    <Stack>
      <Inline wrap>
        {KINDS.filter((kind) => canManage || takesOut(kind)).map((kind) => (
          <Button
            key={kind}
            kind="tonal"
            label={t(`inventory.kinds.${kind}`)}
            onPress={() => setDialog(kind)}
            style={styles.kind}
          />
        ))}
      </Inline>
      {canManage ? (
        <ListButton item={item} />
      ) : (
        <Button
          icon="bell-alert-outline"
          label={t('runningOut.report')}
          onPress={() => setDialog('runningOut')}
        />
      )}
      {dialog === 'runningOut' ? (
        <RunningOutDialog item={item} onClose={close} />
      ) : (
        dialog && <BookingDialog item={item} kind={dialog} onClose={close} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  kind: { flexGrow: 1, minWidth: 64, paddingHorizontal: SPACE.xs },
});
