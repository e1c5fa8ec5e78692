import type { TimeEntry } from '@shift/domain/api/time-entries';
import type { EarningsDay } from '@shift/domain/time/earnings';
import { isAtWork } from '@shift/domain/time/queue';
import { Row } from '@/components/lists/Row';
import { EntryLink, EntryLinks } from '@/components/screens/time-entries/EntryLink';
import { StatusTag } from '@/components/screens/time-entries/EntryTags';
import { DateColumn } from '@/components/ui/DateColumn';
import { Text } from '@/components/ui/Text';
import { useEntryWording } from '@/hooks/entry-wording';
import { useFormat, useT } from '@/hooks/i18n';

export function DayRow({ day, isToday }: { day: EarningsDay; isToday: boolean }) {
  const t = useT();
  const format = useFormat();
  const { span } = useEntryWording();
  const look = { left: <DateColumn date={day.date} />, highlighted: isToday };
  if (day.status === null) return <Row {...look} subtitle={t('earnings.noHours')} />;

  const labelOf = (entry: TimeEntry): string =>
    isAtWork(entry) ? t('clock.untilNow', { time: format.time(entry.clockIn) }) : span(entry);
  const sum = (
    <>
      <Text variant="caption" align="right">
        {day.earningsCents !== null && `${format.money(day.earningsCents)} · `}
        <Text variant="strong">{format.shortDuration(day.workedMin)}</Text>
      </Text>
      <StatusTag status={day.status} />
    </>
  );
  return (
    <Row {...look} right={sum}>
      <EntryLinks>
        {day.entries.map((entry) => (
          <EntryLink
            key={entry.id}
            id={entry.id}
            label={labelOf(entry)}
            isVoided={entry.status === 'voided'}
          />
        ))}
      </EntryLinks>
    </Row>
  );
}
