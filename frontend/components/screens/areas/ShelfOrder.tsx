import type { Area, Item } from '@shift/domain/api/items';
import { idOf } from '@shift/domain/id-of';
import { movedTo } from '@shift/domain/inventory/shelves';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { List } from '@/components/lists/List';
import { Row } from '@/components/lists/Row';
import { AboveList } from '@/components/screens/inventory/AboveList';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { arrangeShelf } from '@/hooks/areas';
import { useT } from '@/hooks/i18n';

export function ShelfOrder({ area, shelf }: { area: Area; shelf: Item[] }) {
  const t = useT();
  const [pickedId, setPickedId] = useState<string | null>(null);
  const order = shelf.map(idOf);
  const move = (id: string, index: number): void =>
    arrangeShelf(area, { itemIds: movedTo(order, id, index).slice(0, index + 1) });

  function pickOrPlace(id: string): void {
    if (pickedId && pickedId !== id) move(pickedId, order.indexOf(id));
    setPickedId(pickedId ? null : id);
  }

  function renderItem({ id, name }: Item) {
    const index = order.indexOf(id);
    return (
      <Row
        title={name}
        left={
          <Text variant="label" color="muted" align="right" style={styles.place}>
            {index + 1}
          </Text>
        }
        highlighted={id === pickedId}
        onPress={() => pickOrPlace(id)}
        actions={
          <>
            <IconButton
              icon="arrow-up"
              label={t('areas.up', { name })}
              disabled={index === 0}
              onPress={() => move(id, index - 1)}
            />
            <IconButton
              icon="arrow-down"
              label={t('areas.down', { name })}
              disabled={index === order.length - 1}
              onPress={() => move(id, index + 1)}
            />
          </>
        }
      />
    );
  }

  return (
    <>
      <AboveList>
        <Text variant="caption">{t('areas.orderHint')}</Text>
      </AboveList>
      <List items={shelf} keyOf={idOf} renderItem={renderItem} />
    </>
  );
}

const styles = StyleSheet.create({
  place: { minWidth: 20 },
});
