import type { ChecklistRun } from '@shift/domain/api/checklists';
import type { LocalDate } from '@shift/domain/calendar';
import type { Agenda } from '@shift/domain/checklists/tasks';
import { router } from 'expo-router';
import { useState } from 'react';
import { Screen } from '@/components/layouts/Screen';
import { Rows } from '@/components/lists/Row';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { EmptyState, Loaded } from '@/components/ui/States';
import { useAgenda, useChecklistBoard, useRunsOn } from '@/hooks/checklists';
import { useT } from '@/hooks/i18n';
import { useToday } from '@/hooks/now';
import { useCan } from '@/hooks/session';
import { DayPicker } from './DayPicker';
import { NoTemplates } from './NoTemplates';
import { RunRow } from './RunRow';
import { ShiftTasks } from './ShiftTasks';
import { TaskSection } from './TaskSection';

export function ChecklistsScreen() {
  const t = useT();
  const today = useToday();
  const agenda = useAgenda();
  const [pastDay, setPastDay] = useState<LocalDate | null>(null);
  return (
    <Screen title={t('nav.checklists')}>
      <DayPicker date={pastDay ?? today} onChange={(date) => setPastDay(date < today ? date : null)} />
      {pastDay ? (
        <PastDay date={pastDay} />
      ) : (
        <Loaded query={agenda}>{(tasks) => <Today agenda={tasks} />}</Loaded>
      )}
    </Screen>
  );
}

function RunRows({ runs }: { runs: ChecklistRun[] }) {
  return (
    <Rows>
      {runs.map((run) => (
        <RunRow key={run.id} run={run} />
      ))}
    </Rows>
  );
}

function Today({ agenda: { ofShift, daily, other } }: { agenda: Agenda }) {
  const t = useT();
  const mayEdit = useCan()('checklists');
  const today = useToday();
  const tasks = [...ofShift, ...daily, ...other];
  const runs = useChecklistBoard().data?.runs ?? [];
  const further = runs.filter(({ id, date }) => date === today && !tasks.some(({ run }) => run?.id === id));

  return (
    <>
      {tasks.length === 0 && <NoTemplates />}
      <ShiftTasks />
      <TaskSection isDue title={t('checklists.daily')} tasks={daily} />
      <TaskSection title={t('checklists.whenNeeded')} tasks={other} />
      {further.length > 0 && (
        <Section title={t('checklists.alsoToday')}>
          <RunRows runs={further} />
        </Section>
      )}
      {mayEdit && tasks.length > 0 && (
        <Button
          kind="text"
          icon="pencil-outline"
          label={t('checklists.editTemplates')}
          onPress={() => router.push('/checklists/templates')}
        />
      )}
    </>
  );
}

function PastDay({ date }: { date: LocalDate }) {
  const t = useT();
  return (
    <Loaded query={useRunsOn(date)}>
      {(runs) =>
        runs.length > 0 ? (
          <RunRows runs={runs} />
        ) : (
          <EmptyState
            icon="calendar-blank-outline"
            title={t('checklists.noRuns')}
            text={t('checklists.noRunsText')}
          />
        )
      }
    </Loaded>
  );
}
