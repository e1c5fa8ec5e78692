import type { LocalDate } from '@shift/domain/calendar';
import type { RosterEntry } from '@shift/domain/roster/entries';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { useT } from '@/hooks/i18n';
import { EmptyCell } from './EmptyCell';
import { EntryBlock } from './EntryBlock';
import { useRosterTools } from './roster-context';

const hasButtons = (entry: RosterEntry): boolean =>
  entry.kind === 'preferred' && entry.request.status === 'pending';

/** All that one day holds, two blocks abreast. Those that wait for an answer come last, each in a line of its own. */
export function DayBlocks({ date, entries }: { date: LocalDate; entries: RosterEntry[] }) {
  const t = useT();
  const { canPlan } = useRosterTools();
  const cellOf = (entry: RosterEntry) => (
    <View key={entry.key} style={[styles.cell, hasButtons(entry) && styles.wholeLine]}>
      <EntryBlock named entry={entry} />
    </View>
  );

  if (entries.length === 0 && !canPlan)
    return (
      <Text variant="caption" style={styles.free}>
        {t('roster.noShifts')}
      </Text>
    );
  return (
    <View style={styles.blocks}>
      {entries.filter((entry) => !hasButtons(entry)).map(cellOf)}
      {canPlan && (
        <View style={[styles.cell, entries.length === 0 && styles.wholeLine]}>
          <EmptyCell date={date} />
        </View>
      )}
      {entries.filter(hasButtons).map(cellOf)}
    </View>
  );
}

const styles = StyleSheet.create({
  blocks: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '50%', padding: 3 },
  wholeLine: { width: '100%' },
  free: { paddingHorizontal: SPACE.xs, paddingVertical: SPACE.l },
});
