import type { LocalDate } from '@shift/domain/calendar';
import { groupBy } from '@shift/domain/group-by';
import type { RosterEntry } from '@shift/domain/roster/entries';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { DATE_COLUMN_WIDTH, DateColumn } from '@/components/ui/DateColumn';
import { linesOfDay, type DayLine } from './day-lines';
import { DayCards } from './DayCards';
import { LineOfBlocks } from './LineOfBlocks';
import { useRosterTools, type RosterPage } from './roster-context';

function DatedLine({ line }: { line: DayLine }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.line}>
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

/** The week on a phone. */
export function WeekAgenda({ dates, entries, page }: Props) {
  const { canPlan } = useRosterTools();
  const byDate = groupBy(entries, ({ date }) => date);
  const lines = dates.flatMap((date) => linesOfDay(date, byDate.get(date) ?? [], canPlan));
  return (
    <DayCards
      keepsPlace
      lines={lines}
      renderLine={(line) => <DatedLine line={line} />}
      startIndex={lines.findIndex(({ date }) => date === page.date)}
      resetKey={page}
    />
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: 2 },
  date: { paddingTop: 5 },
  blocks: { flex: 1 },
});
