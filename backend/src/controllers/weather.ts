import type { Route } from '../http/route';

export const weatherRoutes: Route[] = [];
