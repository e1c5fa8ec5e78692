import type { Questionnaire } from '@shift/domain/api/questionnaire';

export type Question = keyof Questionnaire;

/** The personnel questionnaire, in the order in which it is asked and shown. */
export const QUESTION_GROUPS = [
  { group: 'personal', questions: ['address', 'birthDate', 'emergencyContact'] },
  { group: 'payroll', questions: ['taxId', 'socialInsuranceNumber', 'healthInsurer', 'iban'] },
  { group: 'job', questions: ['employment', 'startDate', 'weeklyHours', 'hygieneBriefingDate'] },
] as const satisfies { group: string; questions: Question[] }[];

export const QUESTIONS: Question[] = QUESTION_GROUPS.flatMap(({ questions }) => questions);

export const asksForDate = (question: Question): boolean => question.endsWith('Date');
