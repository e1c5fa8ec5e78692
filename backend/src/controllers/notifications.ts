import { accountRoute, memberRoute } from '../http/guards';
import { storePushToken } from '../services/accounts/profile';
import { listNotifications, markNotificationsRead } from '../services/notifications';
import { systemTransaction } from '../services/transactions';

export const notificationRoutes = [
  memberRoute('GET /notifications', 'member', listNotifications),
  memberRoute('POST /notifications/read', 'member', (caller, { body }) =>
    markNotificationsRead(caller, body.ids),
  ),
  accountRoute('POST /devices', ({ server, account }, { body }) =>
    systemTransaction(server, (scope) => storePushToken(scope, account, body)),
  ),
];
