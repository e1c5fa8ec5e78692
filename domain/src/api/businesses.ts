import { z } from 'zod';
import { BUSINESS_TYPES, FENCE_RADIUS_M } from '../business';
import type { Endpoints } from './endpoint';
import { id, latitude, longitude, name, text, typedPassword } from './fields';
import { tokens } from './tokens';

function isTimezone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

const businessFields = z.object({
  name,
  type: z.enum(BUSINESS_TYPES),
  address: text(300),
  lat: latitude,
  lng: longitude,
  radiusM: z.int().min(FENCE_RADIUS_M.min).max(FENCE_RADIUS_M.max),
  timezone: text(64).min(1).refine(isTimezone, 'invalid'),
});

export const business = z.object({
  id: z.string(),
  name: z.string(),
  type: z.enum(BUSINESS_TYPES),
  address: z.string(),
  lat: z.number(),
  lng: z.number(),
  radiusM: z.number(),
  timezone: z.string(),
  /** Null without the `staff` permission. */
  companyCode: z.string().nullable(),
  isDemo: z.boolean(),
  createdAt: z.string(),
  updatedAt: z.string(),
});
export type Business = z.output<typeof business>;

export const businessEndpoints = {
  'POST /businesses': {
    summary: 'Create a business with an access code',
    body: businessFields.extend({
      accessCode: text(100).min(1),
      radiusM: businessFields.shape.radiusM.default(FENCE_RADIUS_M.default),
    }),
    answer: tokens.extend({ business }),
    status: 201,
  },
  'PATCH /business': {
    summary: 'Change the business or its fence',
    body: businessFields.partial(),
    answer: business,
  },
  'POST /business/company-code': { summary: 'Replace the company code', answer: business },
  'POST /business/handover': {
    summary: 'Make another member the owner, and stay as a manager',
    body: z.object({ memberId: id }),
  },
  'GET /business/export': {
    summary: "All of the business's data, as a ZIP of CSV files and sick notes",
    answer: 'file',
  },
  'DELETE /business': {
    summary: 'Close the business and erase all its data; for an owner',
    body: z.object({ password: typedPassword }),
  },
  'POST /invites': {
    summary: 'Create a single-use invite, for anyone or for a member who has no login yet',
    body: z.object({ memberId: id.optional() }),
    answer: z.object({ id: z.string(), token: z.string(), url: z.string(), expiresAt: z.string() }),
    status: 201,
  },
} satisfies Endpoints;
