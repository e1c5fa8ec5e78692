import { shelfOf } from '@shift/domain/inventory/shelves';
import { router } from 'expo-router';
import { useState } from 'react';
import { Screen } from '@/components/layouts/Screen';
import { Row, Rows } from '@/components/lists/Row';
import { EmptyState, Loaded } from '@/components/ui/States';
import { createArea, useAreas } from '@/hooks/areas';
import { useT } from '@/hooks/i18n';
import { useItems } from '@/hooks/items';
import { together } from '@/hooks/together';
import { NameDialog } from './NameDialog';

export function AreasScreen() {
  const t = useT();
  const stock = together({ items: useItems(), areas: useAreas() });
  const [isAdding, setAdding] = useState(false);
  const add = { icon: 'plus', label: t('areas.new'), onPress: () => setAdding(true) } as const;
  const known = stock.data?.areas ?? [];
  return (
    <Screen title={t('areas.title')} permission="inventory" fab={known.length > 0 && add}>
      <Loaded query={stock}>
        {({ items, areas }) =>
          areas.length === 0 ? (
            <EmptyState icon="bookshelf" title={t('areas.empty')} text={t('areas.emptyHint')} action={add} />
          ) : (
            <Rows>
              {areas.map(({ id, name }) => (
                <Row
                  key={id}
                  chevron
                  title={name}
                  subtitle={t('inventory.itemCount', { count: shelfOf(id, items).length })}
                  onPress={() => router.push(`/inventory/areas/${id}`)}
                />
              ))}
            </Rows>
          )
        }
      </Loaded>
      {isAdding && (
        <NameDialog title={add.label} others={known} onSave={createArea} onClose={() => setAdding(false)} />
      )}
    </Screen>
  );
}
