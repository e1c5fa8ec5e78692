import type { Job } from './job';

export const timeJobs: Job[] = [];
