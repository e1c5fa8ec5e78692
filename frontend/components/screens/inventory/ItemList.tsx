import type { Area, Item } from '@shift/domain/api/items';
import { idOf } from '@shift/domain/id-of';
import type { ItemGroup } from '@shift/domain/inventory/overview';
import { useMemo, type ReactElement } from 'react';
import { List, type ListSection } from '@/components/lists/List';
import type { SectionHeading } from '@/components/ui/Section';
import { useT } from '@/hooks/i18n';
import type { OutlookOf } from '@/hooks/outlooks';
import { ItemRow } from './ItemRow';
import type { StepperActions } from './Stepper';

export interface ItemsProps {
  groups: ItemGroup[];
  areas: Area[];
  outlookOf: OutlookOf;
  asPlaced: (item: Item) => Item;
  actions: StepperActions;
  /** Puts the low items on the shopping list. */
  listLow: SectionHeading['action'];
  empty: ReactElement;
  resetKey: string;
}

export function ItemList({ groups, areas, outlookOf, actions, listLow, empty, resetKey }: ItemsProps) {
  const t = useT();
  const sections = useMemo(() => {
    const titles = new Map([
      ['low', t('inventory.belowMinimum')],
      ['soon', t('inventory.runsOutFirst')],
      ['other', groups.length > 1 ? t('inventory.otherItems') : undefined],
      ...areas.map(({ id, name }) => [id, name] as const),
    ]);
    return groups.map((group): ListSection<Item> => ({
      ...group,
      title: titles.get(group.key),
      action: group.key === 'low' ? listLow : undefined,
    }));
  }, [groups, areas, listLow, t]);

  return (
    <List
      keepsPlace
      sections={sections}
      keyOf={idOf}
      renderItem={(item) => <ItemRow item={item} outlook={outlookOf(item)} actions={actions} />}
      empty={empty}
      resetKey={resetKey}
    />
  );
}
