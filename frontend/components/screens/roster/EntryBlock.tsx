import { dayCount } from '@shift/domain/calendar';
import type { PreferredEntry, RosterEntry, ShiftEntry, UnavailableEntry } from '@shift/domain/roster/entries';
import { mayDecide } from '@shift/domain/roster/request';
import { intervalText } from '@shift/domain/time/intervals';
import { StyleSheet } from 'react-native';
import { useAnswering, useHasJustAnswered } from '@/components/screens/requests/use-answering';
import { IconButton } from '@/components/ui/IconButton';
import { Inline } from '@/components/ui/Stack';
import { useFormat, useT } from '@/hooks/i18n';
import { useMe } from '@/hooks/session';
import { useTheme } from '@/hooks/theme';
import { Block, type BlockProps } from './Block';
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

/** What is not a shift has only an outline. Unless it holds buttons, a tap on it adds a shift there. */
function Marker({
  entry: { date, memberId },
  named,
  lines,
  ...block
}: Props<RosterEntry> & Omit<BlockProps, 'style'>) {
  const t = useT();
  const format = useFormat();
  const { colors } = useTheme();
  const { canPlan, nameOf, open } = useRosterTools();
  const name = nameOf(memberId);
  return (
    <Block
      {...block}
      lines={[named && name, ...lines]}
      accessibilityLabel={[...lines, t('roster.addFor', { name, date: format.date(date, 'day') })]
        .filter(Boolean)
        .join('. ')}
      onPress={canPlan && !block.children ? () => open({ date, memberId }) : undefined}
      style={[styles.marker, { borderColor: colors.outline }]}
    />
  );
}

function UnavailableMarker(props: Props<UnavailableEntry>) {
  const t = useT();
  return (
    <Marker {...props} lines={[t('roster.unavailable'), props.entry.halfDay && t('requests.halfDay')]} />
  );
}

function PreferredMarker(props: Props<PreferredEntry>) {
  const t = useT();
  const format = useFormat();
  const { member } = useMe();
  const { nameOf } = useRosterTools();
  const { request } = props.entry;
  const { memberId, status, from, to, halfDay } = request;
  const answer = useAnswering(request);
  const hasJustAnswered = useHasJustAnswered();
  const lines = [t('requests.type.preferredDay'), halfDay && t('requests.halfDay')];

  if (status !== 'pending' || !mayDecide(member, request)) {
    const icon = status === 'approved' ? 'check' : undefined;
    return (
      <Marker {...props} lines={[...lines, t(`requests.status.${status}`)]} icon={icon} iconColor="success" />
    );
  }
  const about = { name: nameOf(memberId), date: format.dateRange(request) };
  return (
    <Marker
      {...props}
      lines={[...lines, from !== to && t('requests.days', { count: dayCount({ from, to }) })]}
    >
      <Inline wrap gap="none" style={styles.answers}>
        <IconButton
          icon="close"
          color="danger"
          label={t('roster.declineFor', about)}
          disabled={hasJustAnswered}
          onPress={() => answer('declined')}
        />
        <IconButton
          icon="check"
          color="success"
          label={t('roster.approveFor', about)}
          disabled={hasJustAnswered}
          onPress={() => answer('approved')}
        />
      </Inline>
    </Marker>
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
