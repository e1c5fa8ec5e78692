import type { KioskMember } from '@shift/domain/api/kiosk';
import { byName, createMatcher, fold } from '@shift/domain/i18n/search';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { SearchBar } from '@/components/ui/SearchBar';
import { EmptyState } from '@/components/ui/States';
import { SPACE } from '@/constants/theme';
import { useLanguage, useT } from '@/hooks/i18n';
import { StaffTile } from './StaffTile';

const TILE_WIDTH = 170;
const TILE_MARGIN = 6;
const SEARCH_FROM = 21;

interface Props {
  staff: KioskMember[];
  chosenId: string | undefined;
  onChoose: (memberId: string) => void;
}

export function StaffGrid({ staff, chosenId, onChoose }: Props) {
  const t = useT();
  const language = useLanguage();
  const [query, setQuery] = useState('');
  const [width, setWidth] = useState(0);

  const shown = useMemo(() => {
    const matches = createMatcher(query);
    return staff.filter(({ name }) => matches(fold(name))).sort(byName(language));
  }, [staff, language, query]);

  function choose(memberId: string): void {
    Keyboard.dismiss();
    setQuery('');
    onChoose(memberId);
  }

  return (
    <View style={styles.fill} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {staff.length >= SEARCH_FROM && (
        <View style={styles.search}>
          <SearchBar value={query} onChangeText={setQuery} placeholder={t('common.search')} />
        </View>
      )}
      {width > 0 && (
        <FlashList
          data={shown}
          numColumns={Math.max(2, Math.floor(width / TILE_WIDTH))}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <View style={styles.cell}>
              <StaffTile member={item} isChosen={item.id === chosenId} onPress={() => choose(item.id)} />
            </View>
          )}
          ListEmptyComponent={<EmptyState icon="account-search-outline" title={t('common.noMatches')} />}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.grid}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  search: { paddingHorizontal: SPACE.xl, paddingBottom: SPACE.s },
  grid: { paddingHorizontal: SPACE.xl - TILE_MARGIN },
  cell: { flex: 1, padding: TILE_MARGIN },
});
