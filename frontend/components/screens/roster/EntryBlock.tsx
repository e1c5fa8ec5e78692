import type { PreferredEntry, RosterEntry, ShiftEntry, UnavailableEntry } from '@shift/domain/roster/entries';
import { mayDecide } from '@shift/domain/roster/request';
import { intervalText } from '@shift/domain/time/intervals';
import { StyleSheet } from 'react-native';
import { useAnswering } from '@/components/screens/requests/use-answering';
import { IconButton } from '@/components/ui/IconButton';
import { Inline } from '@/components/ui/Stack';
import { useFormat, useT } from '@/hooks/i18n';
import { useMe } from '@/hooks/session';
import { useTheme } from '@/hooks/theme';
import { Block } from './Block';
import { useRosterTools } from './roster-context';

interface Props<Entry> {
  entry: Entry;
  /** False in the grid, where the row says whose it is. */
  named: boolean;
}

function ShiftBlock({ entry: { shift, date, memberId, meetsAbsence }, named }: Props<ShiftEntry>) {
  const t = useT();
  const format = useFormat();
  const { myId, nameOf, colorsOf, open } = useRosterTools();
  const { background, stripe } = colorsOf(shift.roleLabel);
  const name = nameOf(memberId);
  const times = intervalText(shift.start, shift.end, format.timezone);
  const warning = meetsAbsence && t('roster.unavailable');
  return (
    <Block
      lines={[named && name, times, shift.roleLabel, warning]}
      icon={meetsAbsence ? 'alert' : shift.note ? 'note-text-outline' : undefined}
      iconColor={meetsAbsence ? 'danger' : 'muted'}
      accessibilityLabel={[name, format.date(date, 'day'), times, shift.roleLabel, warning]
        .filter(Boolean)
        .join(', ')}
      onPress={() => open({ date, memberId, shift })}
      style={[
        styles.shift,
        named && memberId === myId && styles.own,
        { backgroundColor: background, borderColor: stripe },
      ]}
    />
  );
}

/** A marker's outline. For those who plan, it is also the way to add a shift there. */
function useMarker({ date, memberId }: RosterEntry) {
  const t = useT();
  const format = useFormat();
  const { colors } = useTheme();
  const { canPlan, nameOf, open } = useRosterTools();
  const about = { name: nameOf(memberId), date: format.date(date, 'day') };
  return {
    about,
    style: [styles.marker, { borderColor: colors.outline }],
    planning: (text: string) => ({
      accessibilityLabel: `${text}. ${t('roster.addFor', about)}`,
      onPress: canPlan ? () => open({ date, memberId }) : undefined,
    }),
  };
}

function UnavailableMarker({ entry, named }: Props<UnavailableEntry>) {
  const t = useT();
  const { about, style, planning } = useMarker(entry);
  const text = t('roster.unavailable');
  return (
    <Block
      lines={[named && about.name, text, entry.halfDay && t('requests.halfDay')]}
      style={style}
      {...planning(text)}
    />
  );
}

function PreferredMarker({ entry, named }: Props<PreferredEntry>) {
  const t = useT();
  const { member } = useMe();
  const answer = useAnswering(entry.request);
  const { about, style, planning } = useMarker(entry);
  const { status, from, to } = entry.request;
  const days = useFormat().dateRange({ from, to });
  const text = t('requests.type.preferredDay');
  const lines = [named && about.name, text];

  if (status !== 'pending' || !mayDecide(member, entry.request)) {
    const icon = status === 'approved' ? 'check' : undefined;
    return (
      <Block
        lines={[...lines, t(`requests.status.${status}`)]}
        icon={icon}
        iconColor="success"
        style={style}
        {...planning(text)}
      />
    );
  }
  const request = { name: about.name, date: days };
  return (
    <Block lines={[...lines, from !== to && days]} style={style}>
      <Inline wrap gap="none" style={styles.answers}>
        <IconButton
          icon="close"
          color="danger"
          label={t('roster.declineFor', request)}
          onPress={() => answer('declined')}
        />
        <IconButton
          icon="check"
          color="success"
          label={t('roster.approveFor', request)}
          onPress={() => answer('approved')}
        />
      </Inline>
    </Block>
  );
}

export function EntryBlock({ entry, named }: Props<RosterEntry>) {
  switch (entry.kind) {
    case 'shift':
      return <ShiftBlock entry={entry} named={named} />;
    case 'unavailable':
      return <UnavailableMarker entry={entry} named={named} />;
    case 'preferred':
      return <PreferredMarker entry={entry} named={named} />;
  }
}

const styles = StyleSheet.create({
  shift: { borderLeftWidth: 4 },
  own: { borderWidth: 1.5 },
  marker: { borderWidth: 1, borderStyle: 'dashed' },
  answers: { flexShrink: 1 },
});
