import type { LocalDate } from '@shift/domain/calendar';
import { groupBy } from '@shift/domain/group-by';
import { shiftsAmong, type RosterEntry } from '@shift/domain/roster/entries';
import { rolesOf } from '@shift/domain/roster/roles';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Inline } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/i18n';
import { useHasColumns } from '@/hooks/layout';
import { linesOfDay } from './day-lines';
import { DayCards } from './DayCards';
import { LineOfBlocks } from './LineOfBlocks';
import { MAX_BARS, MonthCell, RoleBar } from './MonthCell';
import { useRosterTools } from './roster-context';
import { scrollerStyles } from './scroller-styles';

interface Props {
  dates: LocalDate[];
  entries: RosterEntry[];
  chosen: LocalDate;
  onChoose: (date: LocalDate) => void;
}

function Calendar({ dates, entries, chosen, onChoose, isRoomy }: Props & { isRoomy: boolean }) {
  const format = useFormat();
  const byDate = groupBy(entries, ({ date }) => date);
  const roles = rolesOf(shiftsAmong(entries));
  const size = isRoomy ? 'roomy' : 'narrow';
  const byRole = [...byDate.values()].some((day) => shiftsAmong(day).length > MAX_BARS[size]);

  return (
    <Card style={styles.calendar}>
      <View style={styles.days}>
        {dates.slice(0, 7).map((date) => (
          <Text
            key={date}
            aria-hidden
            variant="small"
            color="muted"
            align="center"
            numberOfLines={1}
            style={[styles.column, styles.weekday]}
          >
            {format.weekday(date)}
          </Text>
        ))}
        {dates.map((date) => (
          <View key={date} style={styles.column}>
            <MonthCell
              date={date}
              entries={byDate.get(date) ?? []}
              chosen={chosen}
              size={size}
              byRole={byRole}
              onChoose={onChoose}
            />
          </View>
        ))}
      </View>
      {roles.length > 0 && (
        <Inline wrap style={styles.legend}>
          {roles.map((role) => (
            <RoleBar key={role} roleLabel={role} text={role} />
          ))}
        </Inline>
      )}
    </Card>
  );
}

function ChosenDay({ chosen, entries, header }: Props & { header?: ReactElement }) {
  const format = useFormat();
  const { canPlan } = useRosterTools();
  const ofDay = entries.filter(({ date }) => date === chosen);
  return (
    <DayCards
      header={header}
      lines={linesOfDay(chosen, ofDay, canPlan)}
      renderLine={(line) => (
        <>
          {line.isFirst && (
            <Text role="heading" aria-level={3} variant="strong" style={styles.dayTitle}>
              {format.date(chosen, 'long')}
            </Text>
          )}
          <LineOfBlocks line={line} />
        </>
      )}
    />
  );
}

/** A calendar, with the chosen day in full below it or, where there is room, beside it. */
export function MonthView(props: Props) {
  const isRoomy = useHasColumns();
  const calendar = <Calendar {...props} isRoomy={isRoomy} />;
  if (!isRoomy) return <ChosenDay {...props} header={<View style={styles.above}>{calendar}</View>} />;
  return (
    <View style={styles.panes}>
      <ScrollView contentContainerStyle={[scrollerStyles.content, styles.main]}>{calendar}</ScrollView>
      <View style={styles.side}>
        <ChosenDay {...props} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  above: { paddingBottom: SPACE.m },
  panes: { flex: 1, flexDirection: 'row' },
  main: { paddingRight: 0 },
  side: { width: 306 },
  calendar: { padding: 0, gap: 0, overflow: 'hidden' },
  days: { flexDirection: 'row', flexWrap: 'wrap' },
  column: { width: '14.28%' },
  weekday: { paddingVertical: SPACE.s },
  legend: { padding: SPACE.s },
  dayTitle: { padding: SPACE.xs },
});
