import type { Shift } from '@shift/domain/api/shifts';
import { monthOf, type LocalDate } from '@shift/domain/calendar';
import { groupBy } from '@shift/domain/group-by';
import { shiftsAmong, type RosterEntry } from '@shift/domain/roster/entries';
import { sumBy } from '@shift/domain/sum-by';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { FONTS, RADIUS } from '@/constants/theme';
import { useFormat, useT } from '@/hooks/i18n';
import { useTheme } from '@/hooks/theme';
import { useRosterTools } from './roster-context';

export const MAX_BARS = { narrow: 3, roomy: 8 };

/** The corner of a day shows the first of these that applies. */
const SIGNS = [
  {
    icon: 'alert',
    color: 'danger',
    label: 'roster.absenceWarning',
    appliesTo: (entry: RosterEntry) => entry.kind === 'shift' && entry.meetsAbsence,
  },
  {
    icon: 'star',
    color: 'primary',
    label: 'requests.type.preferredDay',
    appliesTo: ({ kind }: RosterEntry) => kind === 'preferred',
  },
  {
    icon: 'account-off-outline',
    color: 'muted',
    label: 'roster.unavailable',
    appliesTo: ({ kind }: RosterEntry) => kind === 'unavailable',
  },
] as const;

interface Bar {
  roleLabel: string;
  text: string;
}

export function RoleBar({ roleLabel, text }: Bar) {
  const { background, stripe } = useRosterTools().colorsOf(roleLabel);
  return (
    <Text
      variant="small"
      numberOfLines={1}
      maxFontSizeMultiplier={1.2}
      style={[styles.bar, { backgroundColor: background, borderColor: stripe }]}
    >
      {text}
    </Text>
  );
}

interface Props {
  date: LocalDate;
  entries: RosterEntry[];
  chosen: LocalDate;
  size: keyof typeof MAX_BARS;
  /** The month has too many shifts for a bar each, so each role gets one, with its count. */
  byRole: boolean;
  onChoose: (date: LocalDate) => void;
}

function Bars({ shifts, size, byRole }: Pick<Props, 'size' | 'byRole'> & { shifts: Shift[] }) {
  const format = useFormat();
  const { nameOf } = useRosterTools();
  const bars = byRole
    ? [...groupBy(shifts, ({ roleLabel }) => roleLabel)]
        .sort(([one], [other]) => (one < other ? -1 : 1))
        .map(([roleLabel, { length: count }]) => ({
          roleLabel,
          count,
          brief: `${count}×`,
          detail: roleLabel,
        }))
    : shifts.map(({ roleLabel, start, memberId }) => ({
        roleLabel,
        count: 1,
        brief: format.time(start),
        detail: nameOf(memberId).split(' ')[0],
      }));
  const hidden = sumBy(bars.slice(MAX_BARS[size]), ({ count }) => count);
  return (
    <>
      {bars.slice(0, MAX_BARS[size]).map(({ roleLabel, brief, detail }, index) => (
        <RoleBar key={index} roleLabel={roleLabel} text={size === 'roomy' ? `${brief} ${detail}` : brief} />
      ))}
      {hidden > 0 && <Text variant="small" color="muted" align="center">{`+${hidden}`}</Text>}
    </>
  );
}

export function MonthCell({ date, entries, chosen, onChoose, ...look }: Props) {
  const t = useT();
  const format = useFormat();
  const { colors } = useTheme();
  const { today, canPlan, open } = useRosterTools();
  const shifts = shiftsAmong(entries);
  const sign = SIGNS.find(({ appliesTo }) => entries.some(appliesTo));
  const isInMonth = monthOf(date).from === monthOf(chosen).from;

  function press(): void {
    onChoose(date);
    if (canPlan && entries.length === 0) open({ date });
  }

  return (
    <Touchable
      aria-label={[
        format.date(date, 'long'),
        t('roster.shifts', { count: shifts.length }),
        sign && t(sign.label),
      ]
        .filter(Boolean)
        .join(', ')}
      onPress={press}
      style={[
        styles.cell,
        { borderColor: colors.divider },
        !isInMonth && { backgroundColor: colors.background },
      ]}
    >
      <View style={styles.head}>
        <View style={[styles.number, date === today && { backgroundColor: colors.brand }]}>
          <Text variant="small" color={date === today ? 'onBrand' : isInMonth ? 'text' : 'muted'}>
            {Number(date.slice(8))}
          </Text>
        </View>
        {sign && <Icon name={sign.icon} size={14} color={sign.color} />}
      </View>
      <Bars shifts={shifts} {...look} />
      {date === chosen && <View style={[styles.chosen, { borderColor: colors.primary }]} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, minHeight: 56, gap: 1, padding: 3, borderTopWidth: 1 },
  head: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  number: {
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  chosen: { ...StyleSheet.absoluteFillObject, borderWidth: 2, borderRadius: RADIUS.s, pointerEvents: 'none' },
  bar: {
    borderLeftWidth: 3,
    borderRadius: 3,
    paddingHorizontal: 3,
    fontFamily: FONTS.semiBold,
    fontSize: 11,
    lineHeight: 14,
  },
});
