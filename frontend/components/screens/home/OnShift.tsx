import type { Dashboard } from '@shift/domain/api/dashboard';
import type { Shift } from '@shift/domain/api/shifts';
import { clockStateOf, type OpenEntry } from '@shift/domain/clock/state';
import { attendanceAt } from '@shift/domain/home/attendance';
import type { ReactNode } from 'react';
import { Row, Rows } from '@/components/lists/Row';
import { STATE_TONES } from '@/components/screens/clock/ClockStatus';
import { Avatar } from '@/components/ui/Avatar';
import { present } from '@/components/ui/optional';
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

function PersonRow({ name, shift, status }: { name: string; shift: Shift | undefined; status: ReactNode }) {
  const t = useT();
  const format = useFormat();
  const isRoomy = useHasColumns();
  return (
    <Row
      left={<Avatar name={name} />}
      title={name}
      subtitle={
        shift
          ? present([shift.roleLabel, format.timeRange(shift.start, shift.end)]).join(' · ')
          : t('clock.noShift')
      }
      tag={!isRoomy && status}
      right={isRoomy && status}
    />
  );
}

export function OnShift({ team, clockedIn }: { team: TeamShifts; clockedIn: Dashboard['clockedIn'] }) {
  const t = useT();
  const nameOf = useMemberName();
  const { timezone } = useFormat();
  const { current, later } = attendanceAt(team.shifts, clockedIn ?? [], useNow(), timezone);
  const absenceTag = (shift: Shift | undefined): ReactNode =>
    shift && team.isAbsentFrom(shift) && <Tag label={t('roster.unavailable')} />;

  return (
    <>
      <Section title={t('home.onShift')}>
        {current.length === 0 && <QuietCard icon="account-clock-outline" text={t('home.nobodyOnShift')} />}
        <Rows>
          {current.map(({ memberId, shift, open }) => (
            <PersonRow
              key={memberId}
              name={nameOf(memberId)}
              shift={shift}
              status={(!open && absenceTag(shift)) || (clockedIn && <ClockTag open={open} />)}
            />
          ))}
        </Rows>
      </Section>
      {later.length > 0 && (
        <Section title={t('home.laterToday')}>
          <Rows>
            {later.map((shift) => (
              <PersonRow
                key={shift.id}
                name={nameOf(shift.memberId)}
                shift={shift}
                status={absenceTag(shift)}
              />
            ))}
          </Rows>
        </Section>
      )}
    </>
  );
}
