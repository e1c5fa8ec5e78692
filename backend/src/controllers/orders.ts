import { memberRoute } from '../http/guards';
import { listOrders, placeOrder, receiveOrder } from '../services/shopping/orders';
import {
  changeSupplier,
  createSupplier,
  listSuppliers,
  removeSupplier,
} from '../services/shopping/suppliers';

export const orderRoutes = [
  memberRoute('GET /suppliers', 'inventory', listSuppliers),
  memberRoute('POST /suppliers', 'inventory', (caller, { body }) => createSupplier(caller, body)),
  memberRoute('PATCH /suppliers/:id', 'inventory', (caller, { params, body }) =>
    changeSupplier(caller, params.id, body),
  ),
  memberRoute('DELETE /suppliers/:id', 'inventory', (caller, { params }) =>
    removeSupplier(caller, params.id),
  ),
  memberRoute('GET /orders', 'inventory', listOrders),
  memberRoute('POST /orders', 'inventory', (caller, { body }) => placeOrder(caller, body)),
  memberRoute('POST /orders/:id/receive', 'inventory', (caller, { params, body }) =>
    receiveOrder(caller, params.id, body),
  ),
];
