import { memberRoute } from '../http/guards';
import { describeDashboard } from '../services/dashboard';

export const dashboardRoutes = [memberRoute('GET /dashboard', 'member', describeDashboard)];
