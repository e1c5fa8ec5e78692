import type { Item } from '@shift/domain/api/items';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { MissingPage } from '@/components/layouts/MissingPage';
import { useT } from '@/hooks/i18n';
import { changeItem, useAllItems } from '@/hooks/items';
import { goBack } from '@/services/navigation';
import { ItemForm } from './ItemForm';
import { useItemForm, valuesOf, type FilledItem } from './use-item-form';

/** Only what was changed is sent, so that a colleague's edit of another field, or their use meanwhile, stands. */
function changesBetween(before: FilledItem, after: FilledItem): Partial<FilledItem> {
  const isChanged = ([field, value]: [string, unknown]): boolean =>
    JSON.stringify(value) !== JSON.stringify(before[field as keyof FilledItem]);
  return Object.fromEntries(Object.entries(after).filter(isChanged));
}

function EditItem({ item }: { item: Item }) {
  const t = useT();
  const [opened] = useState(item);

  async function save(values: FilledItem): Promise<void> {
    const changes = changesBetween(valuesOf(opened), values);
    if (Object.keys(changes).length > 0) await changeItem(opened, changes);
    goBack(`/inventory/${item.id}`);
  }

  return <ItemForm form={useItemForm(valuesOf(opened), save, item.id)} title={t('inventory.editItem')} />;
}

export function EditItemScreen() {
  const t = useT();
  const { id } = useLocalSearchParams<{ id: string }>();
  const items = useAllItems();
  const item = items.data?.find((candidate) => candidate.id === id);
  return item ? <EditItem item={item} /> : <MissingPage title={t('nav.inventory')} query={items} />;
}
