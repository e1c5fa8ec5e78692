import type { Route } from '../http/route';

export const stocktakeRoutes: Route[] = [];
