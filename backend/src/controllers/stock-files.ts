import type { Route } from '../http/route';

export const stockFileRoutes: Route[] = [];
