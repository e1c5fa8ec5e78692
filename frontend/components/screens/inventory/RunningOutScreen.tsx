import type { Item } from '@shift/domain/api/items';
import { idOf } from '@shift/domain/id-of';
import { groupForOverview, statusOf } from '@shift/domain/inventory/overview';
import { searchItems } from '@shift/domain/inventory/search';
import { useDeferredValue, useMemo, useState } from 'react';
import { Screen } from '@/components/layouts/Screen';
import { List } from '@/components/lists/List';
import { Row } from '@/components/lists/Row';
import { RunningOutDialog } from '@/components/screens/amount/RunningOutDialog';
import { SearchBar } from '@/components/ui/SearchBar';
import { EmptyState, Loaded } from '@/components/ui/States';
import { useT } from '@/hooks/i18n';
import { useItems } from '@/hooks/items';
import { useOutlooks } from '@/hooks/outlooks';
import { useStockWording } from '@/hooks/stock-wording';
import { goBack } from '@/services/navigation';
import { AboveList } from './AboveList';
import { supplyText } from './item-texts';
import { StatusTag } from './StatusTag';

function ItemPicker({ items, onPick }: { items: Item[]; onPick: (item: Item) => void }) {
  const t = useT();
  const wording = useStockWording();
  const outlookOf = useOutlooks();
  const [query, setQuery] = useState('');
  const searchedFor = useDeferredValue(query);
  const likeliestFirst = useMemo(
    () =>
      groupForOverview(searchItems(items, searchedFor), [], (item) =>
        statusOf(item, outlookOf(item)),
      ).flatMap((group) => group.items),
    [items, searchedFor, outlookOf],
  );
  return (
    <>
      <AboveList>
        <SearchBar autoFocus value={query} onChangeText={setQuery} placeholder={t('runningOut.search')} />
      </AboveList>
      <List
        items={likeliestFirst}
        keyOf={idOf}
        renderItem={(item) => (
          <Row
            title={item.name}
            tag={<StatusTag item={item} outlook={outlookOf(item)} />}
            subtitle={supplyText(t, item)}
            right={wording.amount(item.quantity, item.unit)}
            onPress={() => onPick(item)}
          />
        )}
        empty={<EmptyState icon="magnify" title={t('common.noMatches')} text={t('runningOut.unknown')} />}
      />
    </>
  );
}

export function RunningOutScreen() {
  const t = useT();
  const query = useItems();
  const [picked, setPicked] = useState<Item | null>(null);

  return (
    <Screen title={t('runningOut.report')} scroll={false}>
      <Loaded query={query}>{(items) => <ItemPicker items={items} onPick={setPicked} />}</Loaded>
      {picked && <RunningOutDialog item={picked} onClose={() => setPicked(null)} onReported={goBack} />}
    </Screen>
  );
}
