import type { Endpoints } from './endpoint';

export const weatherEndpoints = {} satisfies Endpoints;
