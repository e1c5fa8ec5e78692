import type { Endpoints } from './endpoint';

export const memberEndpoints = {} satisfies Endpoints;
