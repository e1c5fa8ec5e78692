import type { Route } from '../http/route';

export const itemRoutes: Route[] = [];
