import type { Endpoints } from './endpoint';

export const checklistEndpoints = {} satisfies Endpoints;
