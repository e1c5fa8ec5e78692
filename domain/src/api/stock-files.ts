import type { Endpoints } from './endpoint';

export const stockFileEndpoints = {} satisfies Endpoints;
