import { memberRoute } from '../http/guards';
import { listMembers, readStaffFile } from '../services/staff/directory';
import { addMemberWithoutLogin, changeMember } from '../services/staff/file';
import { createResetLink, rejectApplicant } from '../services/staff/standing';

export const memberRoutes = [
  memberRoute('GET /members', 'member', listMembers),
  memberRoute('GET /members/:id', 'member', (caller, { params }) => readStaffFile(caller, params.id)),
  memberRoute('POST /members', 'staff', (caller, { body }) => addMemberWithoutLogin(caller, body)),
  memberRoute('PATCH /members/:id', 'member', (caller, { params, body }) =>
    changeMember(caller, params.id, body),
  ),
  memberRoute('DELETE /members/:id', 'staff', (caller, { params }) => rejectApplicant(caller, params.id)),
  memberRoute('POST /members/:id/reset-link', 'staff', (caller, { params }) =>
    createResetLink(caller, params.id),
  ),
];
