import type { ClockedIn } from '@shift/domain/api/dashboard';
import type { Shift } from '@shift/domain/api/shifts';
import { clockStateOf, type OpenEntry } from '@shift/domain/clock/state';
import { attendanceAt, type Attendance } from '@shift/domain/home/attendance';
import { dotted } from '@shift/domain/i18n/dotted';
import { memo, useDeferredValue } from 'react';
import { Row, Rows } from '@/components/lists/Row';
import { STATE_TONES } from '@/components/screens/clock/ClockStatus';
import { Avatar } from '@/components/ui/Avatar';
import { Section } from '@/components/ui/Section';
import { Loaded } from '@/components/ui/States';
import { Tag } from '@/components/ui/Tag';
import { useDashboard } from '@/hooks/dashboard';
import { useTeamShifts, type TeamShifts } from '@/hooks/home';
import { useFormat, useT } from '@/hooks/i18n';
import { useHasColumns } from '@/hooks/layout';
import { useMemberName } from '@/hooks/members';
import { useNow } from '@/hooks/now';
import { together } from '@/hooks/together';
import type { ResourceState } from '@/hooks/use-resource';
import { QuietCard } from './QuietCard';

function ClockTag({ open }: { open: OpenEntry | undefined }) {
  const t = useT();
  const format = useFormat();
  const state = clockStateOf(open, useNow());
  if (!open) return <Tag tone="warning" label={t('clock.states.out')} />;
  const label =
    state === 'in' ? t('home.inSince', { time: format.time(open.clockIn) }) : t(`clock.states.${state}`);
  return <Tag tone={STATE_TONES[state]} label={label} />;
}

interface PersonProps {
  name: string;
  shift: Shift | undefined;
  isAbsent: boolean;
  showsClock?: boolean;
  open?: OpenEntry;
}

const PersonRow = memo(function PersonRow({ name, shift, isAbsent, showsClock, open }: PersonProps) {
  const t = useT();
  const format = useFormat();
  const isRoomy = useHasColumns();
  const status = isAbsent ? <Tag label={t('roster.unavailable')} /> : showsClock && <ClockTag open={open} />;
  return (
    <Row
      left={<Avatar name={name} />}
      title={name}
      subtitle={
        shift ? dotted(shift.roleLabel, format.timeRange(shift.start, shift.end)) : t('clock.noShift')
      }
      tag={!isRoomy && status}
      right={isRoomy && status}
    />
  );
});

type TeamToday = TeamShifts & Attendance<Shift, ClockedIn> & { showsClock: boolean };

/** Deferred, so that the rows of a large team do not hold up the clock's button. */
function useTeamToday(): ResourceState<TeamToday> {
  const now = useNow();
  const { timezone } = useFormat();
  const query = together({ dashboard: useDashboard(), team: useTeamShifts() });
  const { dashboard, team } = useDeferredValue(query.data) ?? {};
  const clockedIn = dashboard?.clockedIn;
  return {
    ...query,
    data: team && {
      ...team,
      ...attendanceAt(team.shifts, clockedIn ?? [], now, timezone),
      showsClock: Boolean(clockedIn),
    },
  };
}

export function OnShiftNow() {
  const t = useT();
  const nameOf = useMemberName();
  return (
    <Loaded query={useTeamToday()}>
      {({ current, isAbsentFrom, showsClock }) => (
        <Section title={t('home.onShift')}>
          {current.length === 0 && <QuietCard icon="account-clock-outline" text={t('home.nobodyOnShift')} />}
          <Rows>
            {current.map(({ memberId, shift, open }) => (
              <PersonRow
                key={memberId}
                name={nameOf(memberId)}
                shift={shift}
                isAbsent={!open && shift !== undefined && isAbsentFrom(shift)}
                showsClock={showsClock}
                open={open}
              />
            ))}
          </Rows>
        </Section>
      )}
    </Loaded>
  );
}

export function LaterToday() {
  const t = useT();
  const nameOf = useMemberName();
  const team = useTeamToday().data;
  if (!team?.later.length) return null;
  return (
    <Section title={t('home.laterToday')}>
      <Rows>
        {team.later.map((shift) => (
          <PersonRow
            key={shift.id}
            name={nameOf(shift.memberId)}
            shift={shift}
            isAbsent={team.isAbsentFrom(shift)}
          />
        ))}
      </Rows>
    </Section>
  );
}
