import type { Route } from '../http/route';

export const shoppingRoutes: Route[] = [];
