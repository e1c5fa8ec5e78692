import type { Item } from '@shift/domain/api/items';
import { groupForOverview, statusOf, type ItemGroup } from '@shift/domain/inventory/overview';
import { searchItems } from '@shift/domain/inventory/search';
import { lowItemsToList } from '@shift/domain/shopping/list';
import { router } from 'expo-router';
import { memo, useMemo } from 'react';
import { EmptyState } from '@/components/ui/States';
import { useT } from '@/hooks/i18n';
import { useHasColumns } from '@/hooks/layout';
import { addLowItemsToList } from '@/hooks/shopping';
import { applyFilter } from './filters';
import { ItemList, type ItemsProps } from './ItemList';
import { ItemTable } from './ItemTable';

interface Props extends Pick<ItemsProps, 'areas' | 'outlookOf' | 'asPlaced' | 'actions'> {
  items: Item[];
  filter: string;
  query: string;
}

function NothingFound({
  filter,
  query,
  canManage,
}: Pick<Props, 'filter' | 'query'> & { canManage: boolean }) {
  const t = useT();
  const name = query.trim();
  if (name === '' && filter === 'low')
    return <EmptyState icon="check-circle-outline" title={t('inventory.nothingLow')} />;
  const add = {
    label: t('inventory.addNamed', { name }),
    onPress: () => router.push({ pathname: '/inventory/new', params: { name } }),
  };
  return (
    <EmptyState
      icon="magnify"
      title={t('common.noMatches')}
      text={filter === 'all' ? undefined : t('inventory.tryAll')}
      action={canManage && name !== '' && filter === 'all' ? add : undefined}
    />
  );
}

function searchGroups(groups: ItemGroup[], query: string): ItemGroup[] {
  return groups
    .map(({ key, items }) => ({ key, items: searchItems(items, query) }))
    .filter(({ items }) => items.length > 0);
}

export const ItemResults = memo(function ItemResults({ items, filter, query, ...shared }: Props) {
  const t = useT();
  const Items = useHasColumns() ? ItemTable : ItemList;
  const { areas, outlookOf, asPlaced, actions } = shared;

  const unsearched = useMemo(() => {
    const filtered = applyFilter(filter, items, outlookOf, asPlaced);
    const areaIds = areas.map(({ id }) => id);
    if (areaIds.includes(filter)) return [{ key: filter, items: filtered }];
    return groupForOverview(filtered, areaIds, (item) => statusOf(asPlaced(item), outlookOf(asPlaced(item))));
  }, [items, filter, areas, outlookOf, asPlaced]);
  const groups = useMemo(
    () => (query === '' ? unsearched : searchGroups(unsearched, query)),
    [unsearched, query],
  );

  const low = groups.find(({ key }) => key === 'low')?.items ?? [];
  const listLow = { label: t('inventory.listAllLow'), onPress: () => addLowItemsToList(low) };
  return (
    <Items
      {...shared}
      resetKey={`${filter} ${query}`}
      groups={groups}
      listLow={actions.canManage && lowItemsToList(low).length > 0 ? listLow : undefined}
      empty={<NothingFound filter={filter} query={query} canManage={actions.canManage} />}
    />
  );
});
