import type { KioskMember } from '@shift/domain/api/kiosk';
import { chunksOf } from '@shift/domain/chunks';
import { byName, createMatcher, fold } from '@shift/domain/i18n/search';
import { useMemo, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { VirtualCells } from '@/components/lists/VirtualCells';
import { SearchBar } from '@/components/ui/SearchBar';
import { EmptyState } from '@/components/ui/States';
import { SPACE } from '@/constants/theme';
import { useLanguage, useT } from '@/hooks/i18n';
import { StaffTile, TILE_HEIGHT } from './StaffTile';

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
  const columns = Math.max(2, Math.floor(width / TILE_WIDTH));
  const lines = chunksOf(shown, columns).map((members, index) => ({
    type: 'line',
    key: String(index),
    members,
  }));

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
        <VirtualCells
          cells={lines}
          renderCell={({ members }) => (
            <View style={styles.line}>
              {members.map((member) => (
                <View key={member.id} style={[styles.place, { width: `${100 / columns}%` }]}>
                  <StaffTile
                    member={member}
                    isChosen={member.id === chosenId}
                    onPress={() => choose(member.id)}
                  />
                </View>
              ))}
            </View>
          )}
          usualHeight={TILE_HEIGHT + 2 * TILE_MARGIN}
          empty={<EmptyState icon="account-search-outline" title={t('common.noMatches')} />}
          resetKey={query}
          contentStyle={styles.grid}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  search: { paddingHorizontal: SPACE.xl, paddingBottom: SPACE.s },
  grid: { paddingHorizontal: SPACE.xl - TILE_MARGIN },
  line: { flexDirection: 'row' },
  place: { padding: TILE_MARGIN },
});
