import type { Area, Item } from '@shift/domain/api/items';
import { searchItems } from '@shift/domain/inventory/search';
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Row } from '@/components/lists/Row';
import { Dialog } from '@/components/modals/Dialog';
import { AboveList } from '@/components/screens/inventory/AboveList';
import { SearchBar } from '@/components/ui/SearchBar';
import { SPACE } from '@/constants/theme';
import { arrangeShelf } from '@/hooks/areas';
import { useT } from '@/hooks/i18n';

interface Props {
  area: Area;
  items: Item[];
  /** The ids of the area's items, in shelf order. */
  order: string[];
  onClose: () => void;
}

/** Items join the shelf in the order in which they are ticked, so one walk along it sets it up. */
export function ShelfItemsDialog({ area, items, order, onClose }: Props) {
  const t = useT();
  const [query, setQuery] = useState('');
  const toggle = (id: string): void =>
    arrangeShelf(area, order.includes(id) ? { itemIds: [], removedIds: [id] } : { itemIds: [...order, id] });
  return (
    <Dialog
      bare
      title={area.name}
      onClose={onClose}
      actions={[{ label: t('common.done'), onPress: onClose }]}
    >
      <AboveList>
        <SearchBar value={query} onChangeText={setQuery} placeholder={t('common.search')} />
      </AboveList>
      <FlatList
        data={searchItems(items, query)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        renderItem={({ item }) => (
          <Row title={item.name} checked={order.includes(item.id)} onPress={() => toggle(item.id)} />
        )}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  list: { padding: SPACE.s },
});
