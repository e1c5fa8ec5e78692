export const EMPLOYMENT_KINDS = [
  'fullTime',
  'partTime',
  'miniJob',
  'student',
  'apprentice',
  'seasonal',
] as const;

export const MAX_WEEKLY_HOURS = 80;
