import type { Shift } from '@shift/domain/api/shifts';
import { instantsOf } from '@shift/domain/calendar';
import { colleaguesDuring } from '@shift/domain/home/attendance';
import { firstNameOf } from '@shift/domain/home/greeting';
import { router } from 'expo-router';
import { Row, Rows } from '@/components/lists/Row';
import { Avatar } from '@/components/ui/Avatar';
import { Section } from '@/components/ui/Section';
import { Inline } from '@/components/ui/Stack';
import { useTeamShifts } from '@/hooks/home';
import { useFormat, useT } from '@/hooks/i18n';
import { useMemberName } from '@/hooks/members';
import { useNow, useToday } from '@/hooks/now';

const SHOWN_AVATARS = 3;

/** Who shares the member's shift or, on a day off, who works for the rest of today. */
export function Colleagues({ shift }: { shift: Shift | null | undefined }) {
  const t = useT();
  const { timezone } = useFormat();
  const now = useNow();
  const today = useToday();
  const nameOf = useMemberName();
  const team = useTeamShifts().data;
  if (!team || shift === undefined) return null;

  const restOfToday = { ...instantsOf({ from: today, to: today }, timezone), start: now };
  const attended = team.shifts.filter((one) => !team.isAbsentFrom(one));
  const names = colleaguesDuring(shift ?? restOfToday, attended).map(nameOf);
  if (names.length === 0) return null;
  return (
    <Section title={t(shift ? 'home.workingWithYou' : 'home.workingToday')}>
      <Rows>
        <Row
          chevron
          left={
            <Inline gap="xs">
              {names.slice(0, SHOWN_AVATARS).map((name, index) => (
                <Avatar key={index} name={name} size={36} />
              ))}
            </Inline>
          }
          subtitle={names.map(firstNameOf).join(', ')}
          onPress={() => router.push(`/roster?date=${shift?.date ?? today}`)}
        />
      </Rows>
    </Section>
  );
}
