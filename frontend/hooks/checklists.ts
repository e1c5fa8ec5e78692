import type { SentBody } from '@shift/domain/api/catalogue';
import type {
  ChecklistBoard,
  ChecklistRun,
  ChecklistTemplate,
  ItemAnswer,
} from '@shift/domain/api/checklists';
import type { LocalDate } from '@shift/domain/calendar';
import { agendaOf, inDayOrder, type Agenda } from '@shift/domain/checklists/tasks';
import { useMemo } from 'react';
import { defineResource } from '@/services/cache/resource';
import { enqueue, newId, submit } from '@/services/client';
import { t } from '@/services/i18n';
import { toast } from '@/services/toast';
import { boardOverlays } from './checklist-overlays';
import { useNow } from './now';
import { useMe } from './session';
import { useResource, type ResourceOptions, type ResourceState } from './use-resource';

const board = defineResource('GET /checklists', {
  refreshOn: ['checklist.changed', 'shift.changed'],
  overlays: boardOverlays,
});

const pastRuns = defineResource('GET /checklists/runs', { refreshOn: ['checklist.changed'] });

export function useChecklistBoard(): ResourceState<ChecklistBoard> {
  return useResource(board);
}

export function useChecklistTemplates(): ResourceState<ChecklistTemplate[]> {
  const state = useChecklistBoard();
  const templates = state.data?.templates;
  return { ...state, data: useMemo(() => templates && inDayOrder(templates), [templates]) };
}

export function useAgenda(): ResourceState<Agenda> {
  const state = useChecklistBoard();
  const now = useNow();
  const { timezone } = useMe().business;
  return { ...state, data: state.data && agendaOf(state.data, now, timezone) };
}

export function useRunsOn(date: LocalDate, options?: ResourceOptions): ResourceState<ChecklistRun[]> {
  return useResource(pastRuns, { query: { from: date, to: date } }, options);
}

export function saveTemplate(
  body: SentBody<'POST /checklists/templates'>,
  current?: ChecklistTemplate,
): Promise<unknown> {
  const options = { label: body.title, seenVersion: current?.updatedAt };
  return current
    ? submit('PATCH /checklists/templates/:id', { params: { id: current.id }, body }, options)
    : submit('POST /checklists/templates', { body: { ...body, id: newId() } }, options);
}

export function deleteTemplate({ id, title }: ChecklistTemplate): void {
  const label = t('checklists.deleted', { title });
  const edit = enqueue('DELETE /checklists/templates/:id', { params: { id } }, { label });
  toast.show(label, {
    async onUndo() {
      if (!(await edit.withdraw()))
        enqueue('POST /checklists/templates/:id/restore', { params: { id } }, { label: title });
    },
  });
}

/** The label is all that is left of a refused answer, so it should hold the measured value. */
export function answerItem(
  { id, templateId, shiftId }: ChecklistRun,
  answer: ItemAnswer,
  label: string,
): void {
  enqueue(
    'PUT /checklists/runs/:id',
    { params: { id }, body: { templateId, shiftId, results: [answer] } },
    { label },
  );
}

export function completeRun({ id, title }: ChecklistRun): void {
  const label = t('checklists.completed', { title });
  enqueue('POST /checklists/runs/:id/complete', { params: { id } }, { label });
  toast.show(label);
}
