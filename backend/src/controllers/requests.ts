import { memberRoute } from '../http/guards';
import { listUnavailableDays } from '../services/roster/absences';
import { changeRequestStatus, makeRequest } from '../services/roster/request-workflow';
import { listRequests } from '../services/roster/requests';
import { attachSickNote, readSickNote } from '../services/roster/sick-notes';

export const requestRoutes = [
  memberRoute('GET /requests', 'member', (caller, { query }) => listRequests(caller, query)),
  memberRoute('POST /requests', 'member', (caller, { body }) => makeRequest(caller, body)),
  memberRoute('PATCH /requests/:id', 'member', (caller, { params, body }) =>
    changeRequestStatus(caller, params.id, body),
  ),
  memberRoute('PUT /requests/:id/attachment', 'member', (caller, { params, file }) =>
    attachSickNote(caller, params.id, file.content),
  ),
  memberRoute('GET /requests/:id/attachment', 'member', (caller, { params }) =>
    readSickNote(caller, params.id),
  ),
  memberRoute('GET /absences', 'member', (caller, { query }) => listUnavailableDays(caller, query)),
];
