import type { Route } from '../http/route';

export const clockRoutes: Route[] = [];
