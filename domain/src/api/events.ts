import type { Endpoints } from './endpoint';

export const eventEndpoints = {} satisfies Endpoints;
