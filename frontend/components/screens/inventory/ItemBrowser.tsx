import type { Area, Item } from '@shift/domain/api/items';
import { router, useLocalSearchParams } from 'expo-router';
import { memo, startTransition, useMemo, useState } from 'react';
import { BookingDialog } from '@/components/screens/amount/BookingDialog';
import { Button } from '@/components/ui/Button';
import { FilterChips } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { SearchBar } from '@/components/ui/SearchBar';
import { Inline, Stack } from '@/components/ui/Stack';
import { useT } from '@/hooks/i18n';
import { useIsWide } from '@/hooks/layout';
import { useMovements } from '@/hooks/movements';
import { useOutlooks } from '@/hooks/outlooks';
import { useCan } from '@/hooks/session';
import { haptics } from '@/services/haptics';
import { AboveList } from './AboveList';
import { filterOptions } from './filters';
import { ItemResults } from './ItemResults';
import type { StepperActions } from './Stepper';
import { useSteadyRows } from './use-steady-rows';

/** Beside the search, because a floating "+" would lie on the "+" of a row. */
function AddButton({ onPress }: { onPress: () => void }) {
  const add = { icon: 'plus', label: useT()('inventory.newItem'), onPress } as const;
  return useIsWide() ? <Button {...add} /> : <IconButton filled {...add} />;
}

/** Shows each letter at once. The rows follow. */
function ItemSearch({ placeholder, onSearch }: { placeholder: string; onSearch: (query: string) => void }) {
  const [typed, setTyped] = useState('');
  function change(text: string): void {
    setTyped(text);
    startTransition(() => onSearch(text));
  }
  return <SearchBar value={typed} onChangeText={change} placeholder={placeholder} />;
}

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
  const { asPlaced, hold, release } = useSteadyRows();
  const { filter: wanted = 'all' } = useLocalSearchParams<{ filter?: string }>();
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

  function search(text: string): void {
    setQuery(text);
    release();
  }

  function choose(value: string): void {
    router.setParams({ filter: value });
    release();
  }

  return (
    <>
      <AboveList>
        <Inline>
          <Stack grow>
            <ItemSearch onSearch={search} placeholder={t('inventory.search', { count })} />
          </Stack>
          {canManage && <AddButton onPress={onAdd} />}
        </Inline>
        <FilterChips bleed options={options} value={filter} onChange={choose} />
      </AboveList>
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
