import type { Route } from '../http/route';

export const timeEntryRoutes: Route[] = [];
