import type { ClockedIn, Dashboard } from '@shift/domain/api/dashboard';
import type { Shift } from '@shift/domain/api/shifts';
import { clockStateOf, type OpenEntry } from '@shift/domain/clock/state';
import { attendanceAt, type Attendance } from '@shift/domain/home/attendance';
import { dotted } from '@shift/domain/i18n/dotted';
import type { ReactNode } from 'react';
import { Row, Rows } from '@/components/lists/Row';
import { STATE_TONES } from '@/components/screens/clock/ClockStatus';
import { Avatar } from '@/components/ui/Avatar';
import { Section } from '@/components/ui/Section';
import { Tag } from '@/components/ui/Tag';
import type { TeamShifts } from '@/hooks/home';
import { useFormat, useT } from '@/hooks/i18n';
import { useHasColumns } from '@/hooks/layout';
import { useMemberName } from '@/hooks/members';
import { useNow } from '@/hooks/now';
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
  memberId: string;
  shift: Shift | undefined;
  isAbsent: boolean;
  clockTag?: ReactNode;
}

function PersonRow({ memberId, shift, isAbsent, clockTag }: PersonProps) {
  const t = useT();
  const format = useFormat();
  const isRoomy = useHasColumns();
  const name = useMemberName()(memberId);
  const status = isAbsent ? <Tag label={t('roster.unavailable')} /> : clockTag;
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
}

interface Props {
  team: TeamShifts;
  dashboard: Dashboard;
}

function useAttendance({ team, dashboard }: Props): Attendance<Shift, ClockedIn> {
  return attendanceAt(team.shifts, dashboard.clockedIn ?? [], useNow(), useFormat().timezone);
}

export function OnShiftNow({ team, dashboard }: Props) {
  const t = useT();
  const { current } = useAttendance({ team, dashboard });
  return (
    <Section title={t('home.onShift')}>
      {current.length === 0 && <QuietCard icon="account-clock-outline" text={t('home.nobodyOnShift')} />}
      <Rows>
        {current.map(({ memberId, shift, open }) => (
          <PersonRow
            key={memberId}
            memberId={memberId}
            shift={shift}
            isAbsent={!open && shift !== undefined && team.isAbsentFrom(shift)}
            clockTag={dashboard.clockedIn && <ClockTag open={open} />}
          />
        ))}
      </Rows>
    </Section>
  );
}

export function LaterToday({ team, dashboard }: Props) {
  const t = useT();
  const { later } = useAttendance({ team, dashboard });
  if (later.length === 0) return null;
  return (
    <Section title={t('home.laterToday')}>
      <Rows>
        {later.map((shift) => (
          <PersonRow
            key={shift.id}
            memberId={shift.memberId}
            shift={shift}
            isAbsent={team.isAbsentFrom(shift)}
          />
        ))}
      </Rows>
    </Section>
  );
}
