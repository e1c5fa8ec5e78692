import type { Area, Item } from '@shift/domain/api/items';
import { idOf } from '@shift/domain/id-of';
import { shelfOf } from '@shift/domain/inventory/shelves';
import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import { MissingPage } from '@/components/layouts/MissingPage';
import { Screen } from '@/components/layouts/Screen';
import { EmptyState } from '@/components/ui/States';
import { removeArea, renameArea, useAreas } from '@/hooks/areas';
import { useT } from '@/hooks/i18n';
import { useItems } from '@/hooks/items';
import { together } from '@/hooks/together';
import { confirm } from '@/services/confirm';
import { goBack } from '@/services/navigation';
import { NameDialog } from './NameDialog';
import { ShelfItemsDialog } from './ShelfItemsDialog';
import { ShelfOrder } from './ShelfOrder';

function Shelf({ area, areas, items }: { area: Area; areas: Area[]; items: Item[] }) {
  const t = useT();
  const [dialog, setDialog] = useState<'items' | 'name' | null>(null);
  const shelf = useMemo(() => shelfOf(area.id, items), [area.id, items]);
  const chooseItems = { label: t('areas.chooseItems'), onPress: () => setDialog('items') };
  const close = (): void => setDialog(null);

  async function remove(): Promise<void> {
    const question = { title: t('areas.removeQuestion', { name: area.name }), text: t('areas.removeHint') };
    if (!(await confirm({ ...question, confirmLabel: t('common.remove'), danger: true }))) return;
    goBack('/inventory/areas');
    removeArea(area);
  }

  return (
    <Screen
      title={area.name}
      permission="inventory"
      scroll={false}
      fab={shelf.length > 0 && { ...chooseItems, docked: true }}
      menu={[
        { icon: 'pencil-outline', label: t('areas.rename'), onPress: () => setDialog('name') },
        { icon: 'trash-can-outline', label: t('common.remove'), danger: true, onPress: remove },
      ]}
    >
      {shelf.length > 0 ? (
        <ShelfOrder area={area} shelf={shelf} />
      ) : (
        <EmptyState
          icon="bookshelf"
          title={t('inventory.empty')}
          text={t('areas.chooseHint')}
          action={chooseItems}
        />
      )}
      {dialog === 'items' && (
        <ShelfItemsDialog area={area} items={items} order={shelf.map(idOf)} onClose={close} />
      )}
      {dialog === 'name' && (
        <NameDialog
          title={t('areas.rename')}
          name={area.name}
          others={areas.filter((other) => other !== area)}
          onSave={(name) => renameArea(area, name)}
          onClose={close}
        />
      )}
    </Screen>
  );
}

export function ShelfScreen() {
  const t = useT();
  const { id } = useLocalSearchParams<{ id: string }>();
  const stock = together({ items: useItems(), areas: useAreas() });
  const area = stock.data?.areas.find((candidate) => candidate.id === id);
  return stock.data && area ? (
    <Shelf area={area} {...stock.data} />
  ) : (
    <MissingPage title={t('nav.inventory')} query={stock} />
  );
}
