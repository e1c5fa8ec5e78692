import type { Endpoints } from './endpoint';

export const requestEndpoints = {} satisfies Endpoints;
