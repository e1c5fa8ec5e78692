import type { Endpoints } from './endpoint';

export const dashboardEndpoints = {} satisfies Endpoints;
