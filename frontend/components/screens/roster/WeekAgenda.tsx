import type { LocalDate } from '@shift/domain/calendar';
import { groupBy } from '@shift/domain/group-by';
import type { RosterEntry } from '@shift/domain/roster/entries';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { VirtualCells } from '@/components/lists/VirtualCells';
import { DATE_COLUMN_WIDTH, DateColumn } from '@/components/ui/DateColumn';
import { RADIUS, SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/theme';
import { linesOfDay, type DayLine } from './day-lines';
import { LineOfBlocks } from './LineOfBlocks';
import { useRosterTools, type RosterPage } from './roster-context';
import { scrollerStyles } from './scroller-styles';

const USUAL_LINE_HEIGHT = 64;

/** One slice of its day's card. */
function AgendaLine({ line }: { line: DayLine }) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const isToday = line.date === useRosterTools().today;
  return (
    <View
      style={[
        styles.line,
        line.isFirst && styles.first,
        line.isLast && styles.last,
        { backgroundColor: colors.surface, borderColor: isToday ? colors.primary : colors.surface },
      ]}
    >
      <View style={[styles.date, { width: DATE_COLUMN_WIDTH * fontScale }]}>
        {line.isFirst && <DateColumn date={line.date} />}
      </View>
      <View style={styles.blocks}>
        <LineOfBlocks line={line} />
      </View>
    </View>
  );
}

interface Props {
  dates: LocalDate[];
  entries: RosterEntry[];
  page: RosterPage;
}

/** The week on a phone: a card for each day. It is drawn by the line, since one day can fill many screens. */
export function WeekAgenda({ dates, entries, page }: Props) {
  const { canPlan } = useRosterTools();
  const byDate = groupBy(entries, ({ date }) => date);
  const lines = dates.flatMap((date) => linesOfDay(date, byDate.get(date) ?? [], canPlan));
  return (
    <VirtualCells
      cells={lines}
      renderCell={(line) => <AgendaLine line={line} />}
      usualHeight={USUAL_LINE_HEIGHT}
      startIndex={lines.findIndex(({ date }) => date === page.date)}
      resetKey={page}
      contentStyle={scrollerStyles.content}
    />
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: 2, paddingHorizontal: 4, borderLeftWidth: 2, borderRightWidth: 2 },
  first: { paddingTop: 4, borderTopWidth: 2, borderTopLeftRadius: RADIUS.m, borderTopRightRadius: RADIUS.m },
  last: {
    marginBottom: SPACE.s,
    paddingBottom: 4,
    borderBottomWidth: 2,
    borderBottomLeftRadius: RADIUS.m,
    borderBottomRightRadius: RADIUS.m,
  },
  date: { paddingTop: 5 },
  blocks: { flex: 1 },
});
