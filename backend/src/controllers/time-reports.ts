import type { Route } from '../http/route';

export const timeReportRoutes: Route[] = [];
