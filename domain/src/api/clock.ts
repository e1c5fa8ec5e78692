import type { Endpoints } from './endpoint';

export const clockEndpoints = {} satisfies Endpoints;
