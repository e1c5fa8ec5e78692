import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { useT } from '@/hooks/i18n';
import { FREE_PLACE, type DayLine } from './day-lines';
import { EmptyCell } from './EmptyCell';
import { EntryBlock } from './EntryBlock';

export function LineOfBlocks({ line: { date, places, isWhole } }: { line: DayLine }) {
  const t = useT();
  if (places.length === 0)
    return (
      <Text variant="caption" style={styles.free}>
        {t('roster.noShifts')}
      </Text>
    );
  return (
    <View style={styles.line}>
      {places.map((place) => (
        <View key={place === FREE_PLACE ? place : place.key} style={[styles.place, isWhole && styles.whole]}>
          {place === FREE_PLACE ? <EmptyCell date={date} /> : <EntryBlock named entry={place} />}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
  place: { width: '50%', padding: 3 },
  whole: { width: '100%' },
  free: { paddingHorizontal: SPACE.xs, paddingVertical: SPACE.l },
});
