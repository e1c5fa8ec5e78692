import type { Correction } from '@shift/domain/api/time-entries';
import { DAY_MS, monthOf, msBetween } from '@shift/domain/calendar';
import { earningsOf } from '@shift/domain/time/earnings';
import { router } from 'expo-router';
import { useState } from 'react';
import { Screen } from '@/components/layouts/Screen';
import { Rows } from '@/components/lists/Row';
import { CorrectionSection } from '@/components/screens/corrections/CorrectionSection';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Loaded } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useCorrections } from '@/hooks/corrections';
import { useT } from '@/hooks/i18n';
import { useNow, useToday } from '@/hooks/now';
import { useMe } from '@/hooks/session';
import { useTimeEntries } from '@/hooks/time-entries';
import { DayRow } from './DayRow';
import { MonthCard } from './MonthCard';

const REPLY_ON_TOP_MS = 3 * DAY_MS;

export function EarningsScreen() {
  const t = useT();
  const now = useNow();
  const today = useToday();
  const memberId = useMe().member.id;
  const [monthsLater, setMonthsLater] = useState(0);
  const month = monthOf(today, monthsLater);
  const entries = useTimeEntries({ ...month, memberId, voided: 'with' });
  const earnings = entries.data && earningsOf(entries.data, month, today, now);
  const corrections = useCorrections(memberId).filter(({ status }) => status !== 'withdrawn');
  const isNews = ({ status, updatedAt }: Correction): boolean =>
    status === 'pending' || msBetween(updatedAt, now) < REPLY_ON_TOP_MS;

  return (
    <Screen
      title={t('nav.earnings')}
      footer={
        <Button
          kind="tonal"
          icon="clock-edit-outline"
          label={t('corrections.ask')}
          onPress={() => router.push('/corrections/new')}
        />
      }
    >
      <MonthCard
        month={month.from}
        earnings={earnings}
        isLatest={monthsLater === 0}
        onStep={(months) => setMonthsLater(monthsLater + months)}
      />
      <Text variant="caption">{t('time.grossNote')}</Text>
      {entries.data?.some((entry) => entry.hourlyWageCents === null) && (
        <Banner text={t('earnings.noWage')} />
      )}
      <CorrectionSection title={t('corrections.title')} corrections={corrections.filter(isNews)} />
      <Loaded query={{ ...entries, data: earnings }}>
        {({ days }) => (
          <Rows>
            {days.map((day) => (
              <DayRow key={day.date} day={day} isToday={day.date === today} />
            ))}
          </Rows>
        )}
      </Loaded>
      <CorrectionSection
        title={t('corrections.older')}
        corrections={corrections.filter((correction) => !isNews(correction))}
      />
    </Screen>
  );
}
