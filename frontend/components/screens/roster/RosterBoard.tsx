import { datesIn } from '@shift/domain/calendar';
import { shiftsAmong } from '@shift/domain/roster/entries';
import { shownRange } from '@shift/domain/roster/period';
import { assignRoleColors, rolesOf } from '@shift/domain/roster/roles';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { ROLE_COLORS } from '@/constants/role-colors';
import { SPACE } from '@/constants/theme';
import { useT } from '@/hooks/i18n';
import { useHasColumns } from '@/hooks/layout';
import { useMemberName } from '@/hooks/members';
import { useToday } from '@/hooks/now';
import type { Roster } from '@/hooks/roster';
import { useCan, useMe } from '@/hooks/session';
import { useTheme } from '@/hooks/theme';
import { MonthView } from './MonthView';
import { RosterContext, type RosterPage, type RosterTools, type Slot } from './roster-context';
import { WeekAgenda } from './WeekAgenda';
import { WeekGrid } from './WeekGrid';

interface Props {
  roster: Roster;
  page: RosterPage;
  onChange: (page: RosterPage) => void;
  onOpen: (slot: Slot) => void;
}

function useRoleColors({ nearbyShifts }: Roster): RosterTools['colorsOf'] {
  const { isDark, colors } = useTheme();
  const palette = ROLE_COLORS[isDark ? 'dark' : 'light'];
  const places = assignRoleColors(rolesOf(nearbyShifts), palette.length);
  return (roleLabel) =>
    palette[places.get(roleLabel) ?? -1] ?? { background: colors.tint, stripe: colors.outline };
}

export const RosterBoard = memo(function RosterBoard({ roster, page, onChange, onOpen }: Props) {
  const t = useT();
  const hasColumns = useHasColumns();
  const tools: RosterTools = {
    canPlan: useCan()('roster'),
    myId: useMe().member.id,
    today: useToday(),
    nameOf: useMemberName(),
    colorsOf: useRoleColors(roster),
    open: onOpen,
  };

  const isShown = (memberId: string): boolean => !page.onlyMine || memberId === tools.myId;
  const entries = roster.entries.filter(({ memberId }) => isShown(memberId));
  const days = { entries, dates: datesIn(shownRange(page.view, page.date)) };
  const week = hasColumns ? (
    <WeekGrid {...days} people={roster.people.filter(({ id }) => isShown(id))} />
  ) : (
    <WeekAgenda key={`${page.date} ${page.onlyMine}`} {...days} page={page} />
  );

  return (
    <RosterContext value={tools}>
      {shiftsAmong(entries).length === 0 && (
        <View style={styles.notice}>
          <Banner
            tone="neutral"
            icon="calendar-blank-outline"
            text={t(tools.canPlan ? 'roster.emptyForPlanner' : 'roster.empty')}
          />
        </View>
      )}
      {page.view === 'week' ? (
        week
      ) : (
        <MonthView {...days} chosen={page.date} onChoose={(date) => onChange({ ...page, date })} />
      )}
    </RosterContext>
  );
});

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACE.l, paddingBottom: SPACE.m },
});
