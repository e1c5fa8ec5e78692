import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Toggle } from '@/components/ui/Toggle';
import { useT } from '@/hooks/i18n';
import { createItem } from '@/hooks/items';
import { goBack } from '@/services/navigation';
import { toast } from '@/services/toast';
import { ItemForm } from './ItemForm';
import { BLANK_ITEM, useItemForm, type ItemValues } from './use-item-form';

interface Round {
  initial: ItemValues;
  /** The name of the item that was added just before. */
  previous?: string;
}

function NewItem({ initial, previous, onNext }: Round & { onNext: (round: Round) => void }) {
  const t = useT();
  const [addsAnother, setAddsAnother] = useState(previous !== undefined);
  const form = useItemForm(initial, async (values) => {
    const { name, areaIds, supplierId } = values;
    await createItem(values);
    if (addsAnother) return onNext({ initial: { ...BLANK_ITEM, areaIds, supplierId }, previous: name });
    toast.show(t('inventory.added', { name }));
    goBack('/inventory');
  });
  return (
    <ItemForm
      form={form}
      title={t('inventory.newItem')}
      notice={previous && t('inventory.added', { name: previous })}
    >
      <Toggle inset label={t('inventory.addAnother')} value={addsAnother} onChange={setAddsAnother} />
    </ItemForm>
  );
}

export function NewItemScreen() {
  const { name = '' } = useLocalSearchParams<{ name?: string }>();
  const [round, setRound] = useState<Round>({ initial: { ...BLANK_ITEM, name } });
  return <NewItem key={round.previous} {...round} onNext={setRound} />;
}
