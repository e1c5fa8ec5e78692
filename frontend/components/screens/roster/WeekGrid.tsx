import type { Member } from '@shift/domain/api/members';
import type { LocalDate } from '@shift/domain/calendar';
import { groupBy } from '@shift/domain/group-by';
import { shiftsAmong, type RosterEntry } from '@shift/domain/roster/entries';
import { plannedMin } from '@shift/domain/roster/shift';
import { FlatList, StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/constants/theme';
import { useFormat, useT } from '@/hooks/i18n';
import { useTheme } from '@/hooks/theme';
import { EmptyCell } from './EmptyCell';
import { EntryBlock } from './EntryBlock';
import { useRosterTools } from './roster-context';
import { scrollerStyles } from './scroller-styles';

interface Days {
  dates: LocalDate[];
  entries: RosterEntry[];
}

const ROWS_ON_SCREEN = 14;

const entriesOn = (date: LocalDate, entries: RosterEntry[]): RosterEntry[] =>
  entries.filter((entry) => entry.date === date);

/** What stands at the head of a row or a column, over its planned hours. */
function Heading({
  title,
  entries,
  isMarked,
}: {
  title: string;
  entries: RosterEntry[];
  isMarked?: boolean;
}) {
  const format = useFormat();
  const minutes = plannedMin(shiftsAmong(entries));
  return (
    <>
      <Text variant="label" color={isMarked ? 'onContainer' : 'text'} numberOfLines={2}>
        {title}
      </Text>
      <Text variant="caption" style={styles.hours}>
        {minutes > 0 ? format.duration(minutes) : '–'}
      </Text>
    </>
  );
}

function HeaderRow({ dates, entries }: Days) {
  const t = useT();
  const format = useFormat();
  const { colors } = useTheme();
  const { today } = useRosterTools();
  return (
    <View
      style={[styles.row, styles.header, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      <View style={styles.person}>
        <Heading title={t('common.total')} entries={entries} />
      </View>
      {dates.map((date) => (
        <View
          key={date}
          style={[
            styles.cell,
            styles.day,
            { borderColor: colors.divider },
            date === today && { backgroundColor: colors.container },
          ]}
        >
          <Heading
            title={format.date(date, 'day')}
            entries={entriesOn(date, entries)}
            isMarked={date === today}
          />
        </View>
      ))}
    </View>
  );
}

function PersonRow({ person, dates, entries, isLast }: Days & { person: Member; isLast: boolean }) {
  const { colors } = useTheme();
  const { canPlan, myId } = useRosterTools();
  const isMe = person.id === myId;
  return (
    <View
      role="group"
      aria-label={person.name}
      style={[
        styles.row,
        isLast && styles.last,
        { backgroundColor: colors.surface, borderColor: colors.divider },
      ]}
    >
      <View style={[styles.person, isMe && { backgroundColor: colors.container }]}>
        <Heading title={person.name} entries={entries} isMarked={isMe} />
      </View>
      {dates.map((date) => {
        const held = entriesOn(date, entries);
        return (
          <View key={date} style={[styles.cell, { borderColor: colors.divider }]}>
            {held.map((entry) => (
              <EntryBlock key={entry.key} entry={entry} named={false} />
            ))}
            {canPlan && held.length === 0 && <EmptyCell date={date} memberId={person.id} />}
          </View>
        );
      })}
    </View>
  );
}

/** The week on a wide screen: staff by day. */
export function WeekGrid({ people, dates, entries }: Days & { people: Member[] }) {
  const byMember = groupBy(entries, ({ memberId }) => memberId);
  return (
    <FlatList
      data={people}
      keyExtractor={({ id }) => id}
      initialNumToRender={ROWS_ON_SCREEN}
      windowSize={3}
      stickyHeaderIndices={[0]}
      contentContainerStyle={scrollerStyles.content}
      ListHeaderComponent={<HeaderRow dates={dates} entries={entries} />}
      renderItem={({ item, index }) => (
        <PersonRow
          person={item}
          dates={dates}
          entries={byMember.get(item.id) ?? []}
          isLast={index === people.length - 1}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', minHeight: 52, borderBottomWidth: 1, overflow: 'hidden' },
  header: { borderTopLeftRadius: RADIUS.m, borderTopRightRadius: RADIUS.m },
  last: { borderBottomLeftRadius: RADIUS.m, borderBottomRightRadius: RADIUS.m },
  person: { width: '14%', justifyContent: 'center', paddingHorizontal: SPACE.s, paddingVertical: SPACE.xs },
  cell: { flex: 1, gap: 2, padding: 2, borderLeftWidth: 1 },
  day: { alignItems: 'center', justifyContent: 'center' },
  hours: { fontSize: 12, lineHeight: 16 },
});
