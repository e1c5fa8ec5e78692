export const CHECKLIST_KINDS = ['opening', 'hygiene', 'closing', 'custom'] as const;
export type ChecklistKind = (typeof CHECKLIST_KINDS)[number];

/** Due on every day that has no completed run. */
export const DAILY_KINDS: ChecklistKind[] = ['opening', 'hygiene', 'closing'];

export const ITEM_TYPES = ['check', 'temperature'] as const;

export const CHECKLIST_LIMITS = {
  templates: 200,
  items: 100,
  labelLength: 200,
  minC: -100,
  maxC: 500,
} as const;
