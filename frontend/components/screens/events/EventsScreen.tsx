import type { BusinessEvent } from '@shift/domain/api/events';
import type { LocalDate } from '@shift/domain/calendar';
import { groupBy } from '@shift/domain/group-by';
import { useState } from 'react';
import { Screen } from '@/components/layouts/Screen';
import { List, type ListSection } from '@/components/lists/List';
import { FilterChips } from '@/components/ui/Chip';
import { EmptyState, Loaded } from '@/components/ui/States';
import { useEvents } from '@/hooks/events';
import { useFormat, useT } from '@/hooks/i18n';
import { useToday } from '@/hooks/now';
import { useCan } from '@/hooks/session';
import { EventDialog } from './EventDialog';
import { EventRow } from './EventRow';

const TABS = ['upcoming', 'past'] as const;
type Tab = (typeof TABS)[number];

export function EventsScreen() {
  const t = useT();
  const format = useFormat();
  const today = useToday();
  const events = useEvents();
  const mayEdit = useCan()('events');
  const [tab, setTab] = useState<Tab>('upcoming');
  const [editing, setEditing] = useState<{ event?: BusinessEvent } | null>(null);
  const tabOf = (date: LocalDate): Tab => (date < today ? 'past' : 'upcoming');

  function monthsOf(all: BusinessEvent[]): ListSection<BusinessEvent>[] {
    const shown = all.filter(({ date }) => tabOf(date) === tab);
    const months = groupBy(tab === 'past' ? shown.reverse() : shown, ({ date }) => format.month(date));
    return [...months].map(([title, items]) => ({ key: title, title, items }));
  }

  return (
    <Screen
      title={t('nav.events')}
      scroll={false}
      fab={mayEdit && { label: t('events.add'), onPress: () => setEditing({}) }}
    >
      <Loaded query={events}>
        {(all) => (
          <List
            resetKey={tab}
            header={
              <FilterChips
                options={TABS.map((value) => ({ value, label: t(`events.${value}`) }))}
                value={tab}
                onChange={setTab}
              />
            }
            sections={monthsOf(all)}
            keyOf={(event) => event.id}
            renderItem={(event) => (
              <EventRow event={event} onPress={mayEdit ? () => setEditing({ event }) : undefined} />
            )}
            empty={
              <EmptyState
                icon="calendar-star"
                title={t(tab === 'past' ? 'events.nonePast' : 'events.none')}
                text={t('events.hint')}
              />
            }
          />
        )}
      </Loaded>
      {editing && (
        <EventDialog {...editing} onSaved={(date) => setTab(tabOf(date))} onClose={() => setEditing(null)} />
      )}
    </Screen>
  );
}
