import { z } from 'zod';
import { EMPLOYMENT_KINDS, MAX_WEEKLY_HOURS } from '../staff/questionnaire';
import { date, text } from './fields';

const iban = text(50)
  .overwrite((typed) => typed.replace(/\s/g, '').toUpperCase())
  .refine((compact) => z.iban().safeParse(compact).success, 'invalid_iban');

/** Every answer is optional, and null clears one. */
export const questionnaire = z.object({
  address: text(300).nullish(),
  birthDate: date.nullish(),
  taxId: text(30).nullish(),
  socialInsuranceNumber: text(30).nullish(),
  healthInsurer: text(120).nullish(),
  iban: iban.nullish(),
  employment: z.enum(EMPLOYMENT_KINDS).nullish(),
  startDate: date.nullish(),
  weeklyHours: z.number().min(0).max(MAX_WEEKLY_HOURS).nullish(),
  hygieneBriefingDate: date.nullish(),
  emergencyContact: text(300).nullish(),
});
export type Questionnaire = z.output<typeof questionnaire>;
