import type { Route } from '../http/route';

export const checklistRoutes: Route[] = [];
