import type { Endpoints } from './endpoint';

export const shoppingEndpoints = {} satisfies Endpoints;
