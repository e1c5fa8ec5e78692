import type { LocalDate } from '@shift/domain/calendar';
import { parseDate } from '@shift/domain/i18n/typed-time';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Screen } from '@/components/layouts/Screen';
import { Loaded } from '@/components/ui/States';
import { useChecklistTemplates } from '@/hooks/checklists';
import { useT } from '@/hooks/i18n';
import { useToday } from '@/hooks/now';
import { useRoster } from '@/hooks/roster';
import { useCan } from '@/hooks/session';
import { CopyWeekDialog } from './CopyWeekDialog';
import type { RosterPage, Slot } from './roster-context';
import { RosterBoard } from './RosterBoard';
import { RosterToolbar } from './RosterToolbar';
import { ShiftDetails } from './ShiftDetails';
import { ShiftEditor } from './ShiftEditor';

function RosterFrom({ firstDate }: { firstDate: LocalDate }) {
  const t = useT();
  const canPlan = useCan()('roster');
  const [page, setPage] = useState<RosterPage>({ view: 'week', date: firstDate, onlyMine: false });
  const [slot, setSlot] = useState<Slot | null>(null);
  const [isCopying, setCopying] = useState(false);
  const roster = useRoster(page.view, page.date);
  const templates = useChecklistTemplates().data ?? [];
  const onCopy = canPlan && page.view === 'week' ? () => setCopying(true) : undefined;
  const viewed = roster.data?.nearbyShifts.find(({ id }) => id === slot?.shift?.id);
  const close = (): void => setSlot(null);

  return (
    <Screen
      wide
      scroll={false}
      title={t('nav.roster')}
      fab={
        canPlan &&
        roster.data && { docked: true, label: t('roster.add'), onPress: () => setSlot({ date: page.date }) }
      }
    >
      <RosterToolbar page={page} onChange={setPage} onCopy={onCopy} />
      <Loaded query={roster}>
        {(data) => <RosterBoard roster={data} page={page} onChange={setPage} onOpen={setSlot} />}
      </Loaded>
      {slot && canPlan && roster.data && (
        <ShiftEditor slot={slot} roster={roster.data} templates={templates} onClose={close} />
      )}
      {viewed && !canPlan && <ShiftDetails shift={viewed} templates={templates} onClose={close} />}
      {isCopying && <CopyWeekDialog date={page.date} onClose={() => setCopying(false)} />}
    </Screen>
  );
}

export function RosterScreen() {
  const today = useToday();
  const { date } = useLocalSearchParams();
  const linked = parseDate(String(date));
  return <RosterFrom key={linked} firstDate={linked ?? today} />;
}
