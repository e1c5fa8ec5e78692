import { weekday, type LocalDate } from '@shift/domain/calendar';
import { groupBy } from '@shift/domain/group-by';
import type { RosterEntry } from '@shift/domain/roster/entries';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { DateColumn } from '@/components/ui/DateColumn';
import { SPACE } from '@/constants/theme';
import { DayBlocks } from './DayBlocks';
import { useRosterTools, type RosterPage } from './roster-context';
import { scrollerStyles } from './scroller-styles';

const DRAW_DISTANCE = 1000;
/** The edge of the day before stays in sight, to show that the week goes on above. */
const PEEK = 24;

interface Props {
  dates: LocalDate[];
  entries: RosterEntry[];
  page: RosterPage;
}

/** The week on a phone: a card for each day. */
export function WeekAgenda({ dates, entries, page }: Props) {
  const { today } = useRosterTools();
  const byDate = groupBy(entries, ({ date }) => date);
  const list = useRef<FlashListRef<{ date: LocalDate; entries: RosterEntry[] }>>(null);
  const [isMeasured, setMeasured] = useState(false);

  useEffect(() => {
    if (isMeasured) void list.current?.scrollToIndex({ index: weekday(page.date) - 1, viewOffset: -PEEK });
  }, [page, isMeasured]);

  return (
    <FlashList
      ref={list}
      data={dates.map((date) => ({ date, entries: byDate.get(date) ?? [] }))}
      keyExtractor={({ date }) => date}
      onLoad={() => setMeasured(true)}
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
