import type { Route } from '../http/route';
import { accountRoutes } from './accounts';
import { assistantRoutes } from './assistant';
import { businessRoutes } from './businesses';
import { checklistRoutes } from './checklists';
import { clockRoutes } from './clock';
import { dashboardRoutes } from './dashboard';
import { demoRoutes } from './demo';
import { eventRoutes } from './events';
import { itemRoutes } from './items';
import { kioskRoutes } from './kiosk';
import { memberRoutes } from './members';
import { notificationRoutes } from './notifications';
import { orderRoutes } from './orders';
import { requestRoutes } from './requests';
import { shiftRoutes } from './shifts';
import { shoppingRoutes } from './shopping';
import { stockFileRoutes } from './stock-files';
import { stocktakeRoutes } from './stocktakes';
import { timeEntryRoutes } from './time-entries';
import { timeReportRoutes } from './time-reports';
import { weatherRoutes } from './weather';

export const routes: Route[] = [
  ...accountRoutes,
  ...businessRoutes,
  ...notificationRoutes,
  ...demoRoutes,
  ...memberRoutes,
  ...dashboardRoutes,
  ...itemRoutes,
  ...stocktakeRoutes,
  ...shoppingRoutes,
  ...orderRoutes,
  ...stockFileRoutes,
  ...clockRoutes,
  ...kioskRoutes,
  ...timeEntryRoutes,
  ...timeReportRoutes,
  ...shiftRoutes,
  ...requestRoutes,
  ...checklistRoutes,
  ...eventRoutes,
  ...weatherRoutes,
  ...assistantRoutes,
];
