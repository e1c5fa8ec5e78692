import { memberRoute } from '../http/guards';
import { changeEvent, createEvent, deleteEvent, listEvents } from '../services/events';

export const eventRoutes = [
  memberRoute('GET /events', 'member', (caller, { query }) => listEvents(caller, query)),
  memberRoute('POST /events', 'events', (caller, { body }) => createEvent(caller, body)),
  memberRoute('PATCH /events/:id', 'events', (caller, { params, body }) =>
    changeEvent(caller, params.id, body),
  ),
  memberRoute('DELETE /events/:id', 'events', (caller, { params }) => deleteEvent(caller, params.id)),
];
