import { memberRoute } from '../http/guards';
import { addLines, addToList, fillList } from '../services/shopping/adding';
import { changeLine, clearLines, finishShopping, listLines } from '../services/shopping/list';

export const shoppingRoutes = [
  memberRoute('GET /shopping-list', 'inventory', listLines),
  memberRoute('POST /shopping-list', 'inventory', (caller, { body }) => addToList(caller, body)),
  memberRoute('POST /shopping-list/lines', 'inventory', (caller, { body }) => addLines(caller, body)),
  memberRoute('POST /shopping-list/fill', 'inventory', fillList),
  memberRoute('PATCH /shopping-list/:id', 'inventory', (caller, { params, body }) =>
    changeLine(caller, params.id, body),
  ),
  memberRoute('POST /shopping-list/clear', 'inventory', (caller, { body }) => clearLines(caller, body.lines)),
  memberRoute('POST /shopping-list/finish', 'inventory', (caller, { body }) =>
    finishShopping(caller, body.lines),
  ),
];
