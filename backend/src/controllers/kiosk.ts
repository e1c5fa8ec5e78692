import type { Route } from '../http/route';

export const kioskRoutes: Route[] = [];
