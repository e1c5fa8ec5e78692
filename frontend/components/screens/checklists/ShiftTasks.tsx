import { useAgenda } from '@/hooks/checklists';
import { useFormat, useT } from '@/hooks/i18n';
import { TaskSection } from './TaskSection';

/** The checklists that are attached to the member's shift at hand, if there are any. */
export function ShiftTasks() {
  const t = useT();
  const format = useFormat();
  const agenda = useAgenda().data;
  if (!agenda?.shift) return null;
  return (
    <TaskSection
      isDue
      title={t('checklists.ofShift')}
      note={format.timeRange(agenda.shift.start, agenda.shift.end)}
      tasks={agenda.ofShift}
    />
  );
}
