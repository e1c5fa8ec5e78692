import type { Area, Item } from '@shift/domain/api/items';
import { shelfOf } from '@shift/domain/inventory/shelves';
import { optionOf, type Option } from '@/components/ui/Chip';
import type { IconName } from '@/components/ui/Icon';
import type { Colors } from '@/constants/theme';
import type { OutlookOf } from '@/hooks/outlooks';
import type { Translate } from '@/services/i18n';

export type FilterOption = Option<string> & { iconColor?: keyof Colors };

interface Warning {
  value: 'low' | 'soon' | 'recount';
  icon: IconName;
  iconColor: keyof Colors;
  holdsFor(item: Item, outlookOf: OutlookOf): boolean;
}

const WARNINGS: Warning[] = [
  { value: 'low', icon: 'alert', iconColor: 'danger', holdsFor: (item) => item.low },
  {
    value: 'soon',
    icon: 'timer-sand',
    iconColor: 'warning',
    holdsFor: (item, outlookOf) => !item.low && outlookOf(item)?.runsOutFirst === true,
  },
  {
    value: 'recount',
    icon: 'help-circle-outline',
    iconColor: 'primary',
    holdsFor: (item) => item.needsCount,
  },
];

/** A filter is `all`, `archived`, one of the warnings or an area's id. */
export function filterOptions(
  t: Translate,
  items: Item[],
  areas: Area[],
  outlookOf: OutlookOf,
  chosen: string,
): FilterOption[] {
  const warnings = WARNINGS.flatMap(({ holdsFor, ...option }) => {
    const { length } = items.filter((item) => !item.archived && holdsFor(item, outlookOf));
    return length > 0 || option.value === chosen || option.value === 'low'
      ? [{ ...option, label: `${t(`inventory.status.${option.value}`)} ${length}` }]
      : [];
  });
  const showsArchive = chosen === 'archived' || items.some((item) => item.archived);
  return [
    { value: 'all', label: t('common.all') },
    ...warnings,
    ...areas.map(optionOf),
    ...(showsArchive ? [{ value: 'archived', label: t('inventory.status.archived') }] : []),
  ];
}

export function applyFilter(
  filter: string,
  items: Item[],
  outlookOf: OutlookOf,
  asPlaced: (item: Item) => Item,
): Item[] {
  const pool = items.filter((item) => item.archived === (filter === 'archived'));
  if (filter === 'all' || filter === 'archived') return pool;
  const warning = WARNINGS.find(({ value }) => value === filter);
  return warning ? pool.filter((item) => warning.holdsFor(asPlaced(item), outlookOf)) : shelfOf(filter, pool);
}
