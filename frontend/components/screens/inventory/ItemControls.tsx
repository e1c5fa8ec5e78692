import { memo, startTransition, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { FilterChips } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { SearchBar } from '@/components/ui/SearchBar';
import { Inline, Stack } from '@/components/ui/Stack';
import { useT } from '@/hooks/i18n';
import { useIsWide } from '@/hooks/layout';
import { AboveList } from './AboveList';
import type { FilterOption } from './filters';

interface Props {
  count: number;
  options: FilterOption[];
  filter: string;
  onSearch: (query: string) => void;
  onFilter: (filter: string) => void;
  onAdd?: () => void;
}

/** Beside the search, because a floating "+" would lie on the "+" of a row. */
function AddButton({ onPress }: { onPress: () => void }) {
  const add = { icon: 'plus', label: useT()('inventory.newItem'), onPress } as const;
  return useIsWide() ? <Button {...add} /> : <IconButton filled {...add} />;
}

/** Shows each letter at once. The rows follow. */
function ItemSearch({ count, onSearch }: Pick<Props, 'count' | 'onSearch'>) {
  const t = useT();
  const [typed, setTyped] = useState('');
  function change(text: string): void {
    setTyped(text);
    startTransition(() => onSearch(text));
  }
  return <SearchBar value={typed} onChangeText={change} placeholder={t('inventory.search', { count })} />;
}

/** The search and the filters above the items. */
export const ItemControls = memo(function ItemControls({
  count,
  options,
  filter,
  onSearch,
  onFilter,
  onAdd,
}: Props) {
  return (
    <AboveList>
      <Inline>
        <Stack grow>
          <ItemSearch count={count} onSearch={onSearch} />
        </Stack>
        {onAdd && <AddButton onPress={onAdd} />}
      </Inline>
      <FilterChips bleed options={options} value={filter} onChange={onFilter} />
    </AboveList>
  );
});
