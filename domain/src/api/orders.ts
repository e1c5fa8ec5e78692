import type { Endpoints } from './endpoint';

export const orderEndpoints = {} satisfies Endpoints;
