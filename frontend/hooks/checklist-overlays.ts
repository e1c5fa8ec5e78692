import type { Input, SentBody } from '@shift/domain/api/catalogue';
import type { ChecklistBoard, ChecklistItem, ChecklistRun } from '@shift/domain/api/checklists';
import { isCompliant, withAnswer } from '@shift/domain/checklists/results';
import { blankRun } from '@shift/domain/checklists/tasks';
import type { OverlayContext, Overlays } from '@/services/cache/resource';
import { patchRow, withoutRow, withRow } from '@/services/cache/rows';

type Recording = Input<'PUT /checklists/runs/:id'>;

function storedItems(items: SentBody<'POST /checklists/templates'>['items']): ChecklistItem[] {
  return items.map(({ id = '', minC = null, maxC = null, ...item }) => ({ id, minC, maxC, ...item }));
}

function runsWithBegun(
  board: ChecklistBoard,
  { params, body }: Recording,
  { me, madeAt }: OverlayContext<void>,
): ChecklistRun[] {
  const begun = blankRun(
    board,
    { ...body, id: params.id, memberId: me.member.id },
    madeAt,
    me.business.timezone,
  );
  return begun ? withRow(board.runs, begun) : board.runs;
}

function answered(
  run: ChecklistRun,
  { body }: Recording,
  { me, madeAt }: OverlayContext<void>,
): ChecklistRun {
  const next = { ...run };
  for (const answer of body.results) {
    const item = run.items.find(({ id }) => id === answer.itemId);
    if (item) next.results = withAnswer(next, item, answer, { answeredAt: madeAt, answeredBy: me.member.id });
  }
  return { ...next, compliant: isCompliant(next) };
}

export const boardOverlays: Overlays<void, ChecklistBoard> = {
  'POST /checklists/templates': (board, { body: { id = '', items, ...fields } }, { me, madeAt }) => ({
    ...board,
    templates: withRow(board.templates, {
      id,
      ...fields,
      items: storedItems(items),
      businessId: me.business.id,
      updatedAt: madeAt,
    }),
  }),
  'PATCH /checklists/templates/:id': (board, { params, body }) => ({
    ...board,
    templates: patchRow(board.templates, params.id, {
      ...body,
      items: body.items && storedItems(body.items),
    }),
  }),
  'DELETE /checklists/templates/:id': (board, { params }) => ({
    ...board,
    templates: withoutRow(board.templates, params.id),
  }),
  'PUT /checklists/runs/:id': (board, edit, context) => ({
    ...board,
    runs: patchRow(runsWithBegun(board, edit, context), edit.params.id, (run) =>
      answered(run, edit, context),
    ),
  }),
  'POST /checklists/runs/:id/complete': (board, { params }, { me, madeAt }) => ({
    ...board,
    runs: patchRow(board.runs, params.id, { completedAt: madeAt, memberId: me.member.id }),
  }),
};
