import { router, useLocalSearchParams } from 'expo-router';
import { MissingPage } from '@/components/layouts/MissingPage';
import { Screen } from '@/components/layouts/Screen';
import { Banner } from '@/components/ui/Banner';
import { useT } from '@/hooks/i18n';
import { setArchived, useAllItems } from '@/hooks/items';
import { useCan } from '@/hooks/session';
import { ItemActions } from './ItemActions';
import { ItemHistory } from './ItemHistory';
import { ItemSummary } from './ItemSummary';

export function ItemScreen() {
  const t = useT();
  const canManage = useCan()('inventory');
  const { id } = useLocalSearchParams<{ id: string }>();
  const items = useAllItems();
  const item = items.data?.find((candidate) => candidate.id === id);
  if (!item) return <MissingPage title={t('nav.inventory')} query={items} />;

  const restore = { label: t('inventory.restore'), onPress: () => setArchived(item, false) };
  return (
    <Screen
      title={item.name}
      actions={[
        canManage && {
          icon: 'pencil',
          label: t('common.edit'),
          onPress: () => router.push(`/inventory/${id}/edit`),
        },
      ]}
      menu={[
        canManage &&
          !item.archived && {
            icon: 'archive-outline',
            label: t('inventory.archive'),
            onPress: () => setArchived(item, true),
          },
      ]}
    >
      {item.archived && (
        <Banner
          tone="neutral"
          icon="archive-outline"
          text={t('inventory.archivedHint')}
          action={canManage ? restore : undefined}
        />
      )}
      <ItemSummary item={item} />
      {!item.archived && <ItemActions item={item} canManage={canManage} />}
      <ItemHistory item={item} />
    </Screen>
  );
}
