import { memberRoute } from '../http/guards';
import { addShift, addShifts, changeShift, deleteShift, deleteShifts } from '../services/roster/planning';
import { listShifts } from '../services/roster/shifts';

export const shiftRoutes = [
  memberRoute('GET /shifts', 'member', (caller, { query }) => listShifts(caller, query)),
  memberRoute('POST /shifts', 'roster', (caller, { body }) => addShift(caller, body)),
  memberRoute('PATCH /shifts/:id', 'roster', (caller, { params, body }) =>
    changeShift(caller, params.id, body),
  ),
  memberRoute('DELETE /shifts/:id', 'roster', (caller, { params }) => deleteShift(caller, params.id)),
  memberRoute('POST /shifts/add-many', 'roster', async (caller, { body }) => {
    await addShifts(caller, body.shifts);
  }),
  memberRoute('POST /shifts/delete-many', 'roster', async (caller, { body }) => {
    await deleteShifts(caller, body.ids);
  }),
];
