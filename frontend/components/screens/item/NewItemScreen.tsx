import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Toggle } from '@/components/ui/Toggle';
import { useT } from '@/hooks/i18n';
import { createItem } from '@/hooks/items';
import { goBack } from '@/services/navigation';
import { toast } from '@/services/toast';
import { ItemForm } from './ItemForm';
import { BLANK_ITEM, useItemForm, type ItemValues } from './use-item-form';

interface Props {
  initial: ItemValues;
  isInSeries: boolean;
  onNext: (initial: ItemValues) => void;
}

function NewItem({ initial, isInSeries, onNext }: Props) {
  const t = useT();
  const [addsAnother, setAddsAnother] = useState(isInSeries);
  const form = useItemForm(initial, async (values) => {
    await createItem(values);
    toast.show(t('inventory.added', { name: values.name }));
    if (addsAnother) onNext({ ...BLANK_ITEM, areaIds: values.areaIds, supplierId: values.supplierId });
    else goBack('/inventory');
  });
  return (
    <ItemForm form={form} title={t('inventory.newItem')}>
      <Toggle inset label={t('inventory.addAnother')} value={addsAnother} onChange={setAddsAnother} />
    </ItemForm>
  );
}

export function NewItemScreen() {
  const { name = '' } = useLocalSearchParams<{ name?: string }>();
  const [{ round, initial }, setForm] = useState({ round: 0, initial: { ...BLANK_ITEM, name } });
  return (
    <NewItem
      key={round}
      initial={initial}
      isInSeries={round > 0}
      onNext={(next) => setForm({ round: round + 1, initial: next })}
    />
  );
}
