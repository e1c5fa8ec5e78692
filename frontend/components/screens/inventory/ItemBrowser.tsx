import type { Area, Item } from '@shift/domain/api/items';
import { useLocalSearchParams } from 'expo-router';
import { memo, useMemo, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { BookingDialog } from '@/components/screens/amount/BookingDialog';
import { useT } from '@/hooks/i18n';
import { useMovements } from '@/hooks/movements';
import { useOutlooks } from '@/hooks/outlooks';
import { useCan } from '@/hooks/session';
import { useOnChange } from '@/hooks/use-on-change';
import { haptics } from '@/services/haptics';
import { filterOptions } from './filters';
import { ItemControls } from './ItemControls';
import { ItemResults } from './ItemResults';
import type { StepperActions } from './Stepper';
import { useSteadyRows } from './use-steady-rows';

interface Props {
  items: Item[];
  areas: Area[];
  onAdd: () => void;
}

export const ItemBrowser = memo(function ItemBrowser({ items, areas, onAdd }: Props) {
  const t = useT();
  const canManage = useCan()('inventory');
  const outlookOf = useOutlooks();
  const { tap } = useMovements();
  const { asPlaced, hold, release } = useSteadyRows(items);
  const { filter: linked = 'all' } = useLocalSearchParams<{ filter?: string }>();
  // Not in the address: if that changes between two of the browser's Backs, the router starts the page anew.
  const [wanted, setWanted] = useState(linked);
  useOnChange(linked, () => setWanted(linked));
  const [query, setQuery] = useState('');
  const [typingFor, setTypingFor] = useState<Item | null>(null);

  const options = useMemo(
    () => filterOptions(t, items, areas, outlookOf, wanted),
    [t, items, areas, outlookOf, wanted],
  );
  const filter = options.some(({ value }) => value === wanted) ? wanted : 'all';
  const count = useMemo(() => items.filter((item) => !item.archived).length, [items]);

  const actions = useMemo(
    (): StepperActions => ({
      canManage,
      onNumber: setTypingFor,
      onStep(item, step) {
        haptics.tap();
        hold(item);
        tap(item, step);
      },
    }),
    [canManage, hold, tap],
  );

  const search = useLatestCallback((text: string) => {
    setQuery(text);
    release();
  });
  const choose = useLatestCallback((value: string) => {
    setWanted(value);
    release();
  });

  return (
    <>
      <ItemControls
        count={count}
        options={options}
        filter={filter}
        onSearch={search}
        onFilter={choose}
        onAdd={canManage ? onAdd : undefined}
      />
      <ItemResults
        items={items}
        areas={areas}
        filter={filter}
        query={query}
        outlookOf={outlookOf}
        asPlaced={asPlaced}
        actions={actions}
      />
      {typingFor && (
        <BookingDialog
          item={typingFor}
          kind={canManage ? 'count' : 'use'}
          onClose={() => setTypingFor(null)}
        />
      )}
    </>
  );
});
