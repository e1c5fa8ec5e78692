import type { Shift } from '@shift/domain/api/shifts';
import { router } from 'expo-router';
import { Row, Rows } from '@/components/lists/Row';
import { DateColumn } from '@/components/ui/DateColumn';
import { Section } from '@/components/ui/Section';
import { Pill, Tag } from '@/components/ui/Tag';
import { useFormat, useT } from '@/hooks/i18n';
import { QuietCard } from './QuietCard';

const SHOWN_SHIFTS = 5;

export function NextShifts({ shifts }: { shifts: Shift[] }) {
  const t = useT();
  const format = useFormat();
  return (
    <Section
      title={t('home.nextShifts')}
      action={{ label: t('home.showAll'), onPress: () => router.push('/roster') }}
    >
      {shifts.length === 0 && <QuietCard icon="calendar-month-outline" text={t('home.noNextShifts')} />}
      <Rows>
        {shifts.slice(0, SHOWN_SHIFTS).map(({ id, date, start, end, roleLabel, note }) => (
          <Row
            key={id}
            left={<DateColumn date={date} />}
            tag={<Pill label={format.timeRange(start, end)} />}
            subtitle={note}
            right={roleLabel ? <Tag tone="info" label={roleLabel} /> : null}
            onPress={() => router.push(`/roster?date=${date}`)}
          />
        ))}
      </Rows>
    </Section>
  );
}
