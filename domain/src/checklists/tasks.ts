import type { ChecklistBoard, ChecklistRun, ChecklistTemplate } from '../api/checklists';
import type { Instant } from '../calendar';
import { CHECKLIST_KINDS, DAILY_KINDS } from './checklist';
import { runDate, shiftAtHand } from './day';

type OwnShift = ChecklistBoard['shifts'][number];

export interface Task {
  template: ChecklistTemplate;
  /** The run that is under way or, failing that, the last completed one. */
  run: ChecklistRun | undefined;
}

export interface Agenda {
  shift: OwnShift | undefined;
  /** Attached to the shift. No template is in two of the lists. */
  ofShift: Task[];
  daily: Task[];
  other: Task[];
}

/** In the order of a working day: opening first, closing late. */
export function inDayOrder<Sheet extends Pick<ChecklistTemplate, 'kind'>>(sheets: Sheet[]): Sheet[] {
  return CHECKLIST_KINDS.flatMap((kind) => sheets.filter((sheet) => sheet.kind === kind));
}

/** What one member has to do now, and how far it is. */
export function agendaOf(
  { templates, shifts, runs }: ChecklistBoard,
  now: Instant,
  timezone: string,
): Agenda {
  const shift = shiftAtHand(shifts, now, timezone);
  const agenda: Agenda = { shift, ofShift: [], daily: [], other: [] };

  for (const template of inDayOrder(templates)) {
    const { id, kind } = template;
    const isAttached = shift?.templateIds.includes(id);
    // A place opens and closes once a day, whoever does it. Other tasks are each shift's own.
    const needsOwnRun = isAttached && kind !== 'opening' && kind !== 'closing';
    const date = runDate(kind, shift, now, timezone);
    const matching = runs.filter(
      (run) => run.templateId === id && run.date === date && (!needsOwnRun || run.shiftId === shift?.id),
    );
    const list = isAttached ? agenda.ofShift : DAILY_KINDS.includes(kind) ? agenda.daily : agenda.other;
    list.push({ template, run: matching.find((run) => !run.completedAt) ?? matching.at(-1) });
  }
  return agenda;
}

/** A run as it looks before its first result. Undefined if its template is gone. */
export function blankRun(
  { templates, shifts }: ChecklistBoard,
  {
    id,
    memberId,
    templateId,
    shiftId,
  }: { id: string; memberId: string; templateId?: string; shiftId?: string | null },
  now: Instant,
  timezone: string,
): ChecklistRun | undefined {
  const template = templates.find((one) => one.id === templateId);
  if (!template) return undefined;
  const shift = shifts.find((one) => one.id === shiftId);
  const origin = { id, memberId, templateId: template.id, shiftId: shift?.id ?? null };
  const date = runDate(template.kind, shift, now, timezone);
  return { ...template, ...origin, date, results: [], compliant: true, completedAt: null };
}
