import { memberRoute } from '../http/guards';
import {
  changeTemplate,
  createTemplate,
  deleteTemplate,
  listTemplates,
  restoreTemplate,
} from '../services/checklists/templates';

export const checklistRoutes = [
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
];
