import type { Endpoints } from './endpoint';

export const assistantEndpoints = {} satisfies Endpoints;
