import type { ChecklistRun } from '@shift/domain/api/checklists';
import type { LocalDate } from '@shift/domain/calendar';
import { shiftAtHand } from '@shift/domain/checklists/day';
import { blankRun } from '@shift/domain/checklists/tasks';
import { useChecklistBoard, useRunsOn } from './checklists';
import { useNow, useToday } from './now';
import { useMe } from './session';
import type { ResourceState } from './use-resource';

/** A run that has begun is addressed with its date, and one that is about to begin with its template. */
export type RunAddress = { id: string; date?: LocalDate; templateId?: string };

export interface OpenedRun {
  run: ChecklistRun | undefined;
  /** False once the run is completed, or older than yesterday. */
  isEditable: boolean;
}

export function useRun({ id, date, templateId }: RunAddress): ResourceState<OpenedRun> {
  const { member, business } = useMe();
  const now = useNow();
  const today = useToday();
  const board = useChecklistBoard();
  const recent = board.data?.runs.find((run) => run.id === id);
  const isPast = board.data !== undefined && !recent && date !== undefined;
  const past = useRunsOn(date ?? today, { enabled: isPast });

  if (!board.data) return { ...board, data: undefined };
  if (recent) return { ...board, data: { run: recent, isEditable: !recent.completedAt } };
  if (isPast)
    return { ...past, data: past.data && { run: past.data.find((run) => run.id === id), isEditable: false } };

  const shiftId = shiftAtHand(board.data.shifts, now, business.timezone)?.id;
  const run = blankRun(board.data, { id, templateId, shiftId, memberId: member.id }, now, business.timezone);
  return { ...board, data: { run, isEditable: true } };
}
