import type { Permission } from '../permissions';

/** What a new business sets up, in this order. Each step is named after the permission that it needs. */
export const FIRST_STEPS = ['staff', 'roster', 'inventory', 'checklists'] as const satisfies Permission[];
export type FirstStep = (typeof FIRST_STEPS)[number];

/** A business that has skipped a step for this long does not want it. */
export const FIRST_STEPS_DAYS = 30;
