import type { Endpoints } from './endpoint';

export const shiftEndpoints = {} satisfies Endpoints;
