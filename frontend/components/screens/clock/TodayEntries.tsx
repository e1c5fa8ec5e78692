import type { TimeEntry } from '@shift/domain/api/time-entries';
import { localDate } from '@shift/domain/calendar';
import { dotted } from '@shift/domain/i18n/dotted';
import { sumBy } from '@shift/domain/sum-by';
import { ranTooLong } from '@shift/domain/time/entry';
import { minutesSoFar } from '@shift/domain/time/pay';
import { router } from 'expo-router';
import { useState } from 'react';
import { Row, Rows } from '@/components/lists/Row';
import { IconButton } from '@/components/ui/IconButton';
import { Section } from '@/components/ui/Section';
import { useFormat, useT } from '@/hooks/i18n';
import { useNow, useToday } from '@/hooks/now';
import { EntryBreakDialog } from './EntryBreakDialog';

export function TodayEntries({ entries }: { entries: TimeEntry[] }) {
  const t = useT();
  const format = useFormat();
  const now = useNow();
  const today = useToday();
  const [edited, setEdited] = useState<TimeEntry | null>(null);

  // A forgotten entry has no hours to show until its end is stated.
  const shown = entries.filter((entry) =>
    entry.clockOut ? localDate(entry.clockOut, format.timezone) >= today : !ranTooLong(entry, now),
  );
  if (shown.length === 0) return null;
  const totalMin = sumBy(shown, (entry) => minutesSoFar(entry, now));

  return (
    <Section title={t('common.today')} note={t('clock.worked', { duration: format.duration(totalMin) })}>
      <Rows>
        {shown.map((entry) => (
          <Row
            key={entry.id}
            icon={entry.clockOut ? 'clock-check-outline' : 'clock-outline'}
            iconColor={entry.clockOut ? 'muted' : 'success'}
            title={
              entry.clockOut
                ? format.timeRange(entry.clockIn, entry.clockOut)
                : t('clock.untilNow', { time: format.time(entry.clockIn) })
            }
            subtitle={dotted(
              entry.breakMin > 0 && t('clock.breakOf', { duration: format.duration(entry.breakMin) }),
              entry.source === 'kiosk' && t('kiosk.title'),
            )}
            right={format.shortDuration(minutesSoFar(entry, now))}
            onPress={() => router.push(`/time-entries/${entry.id}`)}
            actions={
              <IconButton
                color="primary"
                icon="coffee-outline"
                label={t('clock.enterBreak')}
                disabled={entry.status === 'confirmed'}
                onPress={() => setEdited(entry)}
              />
            }
          />
        ))}
      </Rows>
      {edited && <EntryBreakDialog entry={edited} onClose={() => setEdited(null)} />}
    </Section>
  );
}
