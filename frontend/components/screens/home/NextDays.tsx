import { addDays } from '@shift/domain/calendar';
import { router } from 'expo-router';
import { Rows } from '@/components/lists/Row';
import { EventRow } from '@/components/screens/events/EventRow';
import { Section } from '@/components/ui/Section';
import { useEvents } from '@/hooks/events';
import { useT } from '@/hooks/i18n';
import { useToday } from '@/hooks/now';
import { QuietCard } from './QuietCard';

const DAYS_AHEAD = 7;

/** Today's events, and those of the seven days after it. */
export function NextDays({ showsEmpty }: { showsEmpty?: boolean }) {
  const t = useT();
  const today = useToday();
  const lastDay = addDays(today, DAYS_AHEAD);
  const events = useEvents().data?.filter(({ date }) => date >= today && date <= lastDay);
  if (!events || (events.length === 0 && !showsEmpty)) return null;
  return (
    <Section title={t('home.nextDays')}>
      {events.length === 0 && <QuietCard icon="calendar-star" text={t('events.none')} />}
      <Rows>
        {events.map((event) => (
          <EventRow key={event.id} event={event} onPress={() => router.push('/events')} />
        ))}
      </Rows>
    </Section>
  );
}
