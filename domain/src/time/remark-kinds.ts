/** What a manager should look at before confirming. A remark never blocks and never changes pay. */
export const REMARKS = [
  'open_too_long',
  'deactivated',
  'self_reported',
  'self_edited',
  'mocked_location',
  'correction_asked',
  'no_wage',
  'short_break',
  'long_day',
  'short_rest',
  'far_from_plan',
] as const;
export type Remark = (typeof REMARKS)[number];
