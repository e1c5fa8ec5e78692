import { memberRoute } from '../http/guards';
import { createArea, listAreas, removeArea, renameArea } from '../services/inventory/areas';
import { itemChanges } from '../services/inventory/changes';
import { listItems } from '../services/inventory/item-list';
import { readItem } from '../services/inventory/item-views';
import { changeItem, createItem } from '../services/inventory/items';
import { bookMovement, listMovements, reportRunningOut, undoMovement } from '../services/inventory/movements';
import { arrangeShelf } from '../services/inventory/placements';

export const itemRoutes = [
  memberRoute('GET /inventory/items', 'member', (caller, { query }) => listItems(caller, query.archived)),
  memberRoute('GET /inventory/changes', 'member', (caller, { query }) => itemChanges(caller, query.cursor)),
  memberRoute('GET /inventory/items/:id', 'member', (caller, { params }) => readItem(caller, params.id)),
  memberRoute('POST /inventory/items', 'inventory', (caller, { body }) => createItem(caller, body)),
  memberRoute('PATCH /inventory/items/:id', 'inventory', (caller, { params, body }) =>
    changeItem(caller, { ...body, id: params.id }),
  ),

  memberRoute('GET /inventory/items/:id/movements', 'member', (caller, { params, query }) =>
    listMovements(caller, params.id, query.before),
  ),
  memberRoute('POST /inventory/items/:id/running-out', 'member', (caller, { params, body }) =>
    reportRunningOut(caller, params.id, body),
  ),
  memberRoute('POST /inventory/movements', 'member', (caller, { body }) => bookMovement(caller, body)),
  memberRoute('POST /inventory/movements/:id/undo', 'member', (caller, { params }) =>
    undoMovement(caller, params.id),
  ),

  memberRoute('GET /inventory/areas', 'member', listAreas),
  memberRoute('POST /inventory/areas', 'inventory', (caller, { body }) => createArea(caller, body)),
  memberRoute('PATCH /inventory/areas/:id', 'inventory', (caller, { params, body }) =>
    renameArea(caller, params.id, body.name),
  ),
  memberRoute('DELETE /inventory/areas/:id', 'inventory', (caller, { params }) =>
    removeArea(caller, params.id),
  ),
  memberRoute('PUT /inventory/areas/:id/shelf', 'inventory', (caller, { params, body }) =>
    arrangeShelf(caller, params.id, body),
  ),
];
