import type { Endpoints } from './endpoint';

export const kioskEndpoints = {} satisfies Endpoints;
