import { z } from 'zod';
import { MEMBER_STATUSES, PERMISSIONS, ROLES } from '../permissions';
import { MAX_HOURLY_WAGE_CENTS } from '../staff/limits';
import type { Endpoints } from './endpoint';
import { byId, date, id, name, text } from './fields';
import { pin } from './kiosk';
import { questionnaire } from './questionnaire';

/** Everyone sees name, role and status. The rest is null unless the caller may see it. */
const member = z.object({
  id: z.string(),
  businessId: z.string(),
  name: z.string(),
  role: z.enum(ROLES),
  status: z.enum(MEMBER_STATUSES),
  /** The account was deleted, and `name` is a neutral label. */
  anonymised: z.boolean(),
  permissions: z.array(z.enum(PERMISSIONS)).nullable(),
  userId: z.string().nullable(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  personnelNumber: z.string().nullable(),
  hasLogin: z.boolean().nullable(),
  hasPin: z.boolean().nullable(),
  /** Today's wage. */
  hourlyWageCents: z.number().nullable(),
  joinedAt: z.string(),
  updatedAt: z.string(),
});
export type Member = z.output<typeof member>;

const staffFile = member.extend({
  questionnaire: questionnaire.nullable(),
  /** Oldest first. */
  wages: z.array(z.object({ validFrom: z.string(), hourlyWageCents: z.number() })).nullable(),
});
export type StaffFile = z.output<typeof staffFile>;

const hourlyWageCents = z
  .int()
  .min(0)
  .refine((cents) => cents <= MAX_HOURLY_WAGE_CENTS, 'wage_too_high');

const memberChanges = z
  .object({
    name,
    phone: text(40).nullable(),
    personnelNumber: text(20).nullable(),
    /** Only the answers that are sent change. */
    questionnaire,
    status: z.enum(['active', 'inactive']),
    role: z.enum(ROLES),
    permissions: z.array(z.enum(PERMISSIONS)).max(PERMISSIONS.length),
    hourlyWageCents,
    /** Today by default. Dated back, the wage reopens the confirmed entries that it reprices. */
    wageValidFrom: date,
  })
  .partial();
export type MemberChanges = z.output<typeof memberChanges>;

export const memberEndpoints = {
  'GET /members': {
    summary: 'The team, former members included; those who wait need the staff permission',
    answer: z.array(member),
  },
  'GET /members/:id': { summary: 'A staff file', params: byId, answer: staffFile },
  'POST /members': {
    summary: 'Add an employee who has no login, for the roster, the kiosk and payroll',
    body: z.object({
      id: id.optional(),
      name,
      hourlyWageCents: hourlyWageCents.optional(),
      pin: pin.optional(),
    }),
    answer: member,
    status: 201,
  },
  'PATCH /members/:id': {
    summary: 'Change a staff file, or approve, deactivate or reactivate its member',
    params: byId,
    body: memberChanges,
    answer: member,
  },
  'DELETE /members/:id': { summary: 'Reject someone who waits for approval', params: byId },
  'POST /members/:id/reset-link': {
    summary: 'Create a one-time link with which the member chooses a new password',
    params: byId,
    answer: z.object({ url: z.string(), expiresAt: z.string() }),
    status: 201,
  },
} satisfies Endpoints;
