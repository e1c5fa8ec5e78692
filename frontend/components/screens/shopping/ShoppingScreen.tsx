import { describeLines } from '@shift/domain/shopping/groups';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { Screen } from '@/components/layouts/Screen';
import { Loaded } from '@/components/ui/States';
import { useLanguage, useT } from '@/hooks/i18n';
import { useItems, useItemsById } from '@/hooks/items';
import { useOrders } from '@/hooks/orders';
import { addLowItemsToList, clearLines } from '@/hooks/shopping';
import { useShoppingList } from '@/hooks/shopping-list';
import { useSuppliers } from '@/hooks/suppliers';
import { together } from '@/hooks/together';
import { AddBar } from './AddBar';
import { FinishButton } from './FinishButton';
import { GroupedList } from './GroupedList';

export function ShoppingScreen() {
  const t = useT();
  const language = useLanguage();
  const list = useShoppingList();
  const items = useItems();
  const everything = together({ list, items, suppliers: useSuppliers(), orders: useOrders() });
  const itemsById = useItemsById();
  const [query, setQuery] = useState('');
  const lines = useMemo(
    () => describeLines(list.data ?? [], itemsById, language),
    [list.data, itemsById, language],
  );
  const ticked = lines.filter((line) => line.ticked);
  const isAdding = query.trim() !== '';

  return (
    <Screen
      title={t('nav.shopping')}
      permission="inventory"
      scroll={false}
      menu={[
        {
          label: t('shopping.addLow'),
          icon: 'cart-plus',
          onPress: () => addLowItemsToList(items.data ?? []),
        },
        ticked.length > 0 && {
          label: t('shopping.clearTicked'),
          icon: 'playlist-remove',
          onPress: () => clearLines(ticked),
        },
        lines.length > 0 && {
          label: t('shopping.clearAll'),
          icon: 'delete-sweep-outline',
          onPress: () => clearLines(lines),
        },
        { label: t('suppliers.title'), icon: 'truck-outline', onPress: () => router.push('/suppliers') },
      ]}
      footer={ticked.length > 0 && !isAdding && <FinishButton ticked={ticked} />}
    >
      <Loaded query={everything}>
        {({ items: inUse }) => (
          <>
            <AddBar query={query} onChange={setQuery} items={inUse} />
            {!isAdding && <GroupedList lines={lines} items={inUse} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
