import type { Job } from './job';

export const inventoryJobs: Job[] = [];
