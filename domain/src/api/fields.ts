import { z } from 'zod';
import { toInstant } from '../calendar';
import { LANGUAGES } from '../languages';
import { LIMITS } from '../limits';

// A custom rule's message is a problem code, which the app translates.

/** PostgreSQL stores neither a NUL nor half of a surrogate pair. */
const isStorable = (value: string): boolean => !/[\0\p{Surrogate}]/u.test(value);

const isPlausibleYear = (value: string): boolean => value >= '1900' && value < '2200';

export const text = (maxLength: number): z.ZodString =>
  z.string().trim().max(maxLength).refine(isStorable, 'invalid');

export const id = z.guid().toLowerCase();
export const name = text(LIMITS.nameLength).min(1);
export const note = text(LIMITS.noteLength);
export const email = z.string().trim().toLowerCase().max(254).check(z.email());
export const password = z.string().min(LIMITS.minPasswordLength).max(LIMITS.maxPasswordLength);
/** A password that is being checked, not chosen. */
export const typedPassword = z.string().min(1).max(LIMITS.maxPasswordLength);
export const language = z.enum(LANGUAGES);
export const cents = z.int().min(0).max(LIMITS.cents);
export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);
export const date = z.iso.date({ abort: true }).refine(isPlausibleYear, 'invalid');
export const instant = z.iso
  .datetime({ offset: true, abort: true })
  .refine(isPlausibleYear, 'invalid')
  .overwrite(toInstant);

export const byId = z.object({ id });
export const dateRange = z.object({ from: date.optional(), to: date.optional() });
