import { memberRoute } from '../http/guards';
import {
  discardStocktake,
  finishStocktake,
  lastStocktake,
  listParts,
  notePart,
} from '../services/inventory/stocktake';

export const stocktakeRoutes = [
  memberRoute('GET /inventory/stocktake/parts', 'inventory', listParts),
  memberRoute('PUT /inventory/stocktake/parts', 'inventory', (caller, { body }) => notePart(caller, body)),
  memberRoute('DELETE /inventory/stocktake/parts', 'inventory', discardStocktake),
  memberRoute('POST /inventory/stocktake/finish', 'inventory', async (caller, { body }) => ({
    last: await finishStocktake(caller, body.id),
  })),
  memberRoute('GET /inventory/stocktake/result', 'inventory', async (caller) => ({
    last: await lastStocktake(caller),
  })),
];
