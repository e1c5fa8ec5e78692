import type { LocalDate } from '@shift/domain/calendar';
import { groupBy } from '@shift/domain/group-by';
import type { RosterEntry } from '@shift/domain/roster/entries';
import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { DateColumn } from '@/components/ui/DateColumn';
import { SPACE } from '@/constants/theme';
import { DayBlocks } from './DayBlocks';
import { useRosterTools } from './roster-context';
import { scrollerStyles } from './scroller-styles';

const DRAW_DISTANCE = 1000;

/** The week on a phone: a card for each day. It opens at today. */
export function WeekAgenda({ dates, entries }: { dates: LocalDate[]; entries: RosterEntry[] }) {
  const { today } = useRosterTools();
  const byDate = groupBy(entries, ({ date }) => date);
  return (
    <FlashList
      data={dates.map((date) => ({ date, entries: byDate.get(date) ?? [] }))}
      keyExtractor={({ date }) => date}
      initialScrollIndex={Math.max(0, dates.indexOf(today))}
      drawDistance={DRAW_DISTANCE}
      contentContainerStyle={scrollerStyles.content}
      renderItem={({ item: day }) => (
        <Card selected={day.date === today} style={[styles.day, day.date === today && styles.today]}>
          <View style={styles.date}>
            <DateColumn date={day.date} />
          </View>
          <View style={styles.blocks}>
            <DayBlocks {...day} />
          </View>
        </Card>
      )}
    />
  );
}

const styles = StyleSheet.create({
  day: { flexDirection: 'row', gap: 2, padding: 6, marginBottom: SPACE.s },
  today: { padding: 4 },
  date: { paddingTop: 5 },
  blocks: { flex: 1 },
});
