import { memberRoute } from '../http/guards';
import { completeRun, listRuns, readBoard, recordResults } from '../services/checklists/runs';
import {
  changeTemplate,
  createTemplate,
  deleteTemplate,
  listTemplates,
  restoreTemplate,
} from '../services/checklists/templates';

export const checklistRoutes = [
  memberRoute('GET /checklists', 'member', readBoard),
  memberRoute('GET /checklists/templates', 'member', listTemplates),
  memberRoute('POST /checklists/templates', 'checklists', (caller, { body }) => createTemplate(caller, body)),
  memberRoute('PATCH /checklists/templates/:id', 'checklists', (caller, { params, body }) =>
    changeTemplate(caller, params.id, body),
  ),
  memberRoute('DELETE /checklists/templates/:id', 'checklists', (caller, { params }) =>
    deleteTemplate(caller, params.id),
  ),
  memberRoute('POST /checklists/templates/:id/restore', 'checklists', (caller, { params }) =>
    restoreTemplate(caller, params.id),
  ),
  memberRoute('GET /checklists/runs', 'member', (caller, { query }) => listRuns(caller, query)),
  memberRoute('PUT /checklists/runs/:id', 'member', (caller, { params, body }) =>
    recordResults(caller, params.id, body),
  ),
  memberRoute('POST /checklists/runs/:id/complete', 'member', (caller, { params }) =>
    completeRun(caller, params.id),
  ),
];
