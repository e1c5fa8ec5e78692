import { z } from 'zod';
import { LIMITS } from '../limits';
import { NOTIFICATION_TOPICS } from '../notifications';
import { MEMBER_STATUSES, PERMISSIONS, ROLES, type Role } from '../permissions';
import { business } from './businesses';
import type { Endpoints } from './endpoint';
import { email, language, name, password, text, typedPassword } from './fields';
import { tokens } from './tokens';

/** What the access token says. The server reads role and status from the database on every call. */
export interface AccessClaims {
  sub: string;
  sessionId: string;
  businessId: string | null;
  role: Role | null;
  exp: number;
}

const joinWith = z.object({
  companyCode: text(LIMITS.typedCodeLength).optional(),
  inviteToken: text(200).optional(),
});

const me = z.object({
  user: z.object({ id: z.string(), email: z.string(), name: z.string(), language }),
  member: z
    .object({
      id: z.string(),
      businessId: z.string(),
      userId: z.string(),
      name: z.string(),
      email: z.string().nullable(),
      phone: z.string().nullable(),
      language,
      role: z.enum(ROLES),
      status: z.enum(MEMBER_STATUSES),
      permissions: z.array(z.enum(PERMISSIONS)),
      /** Today's wage. */
      hourlyWageCents: z.number().nullable(),
      joinedAt: z.string(),
      hasPin: z.boolean(),
      mutedTopics: z.array(z.enum(NOTIFICATION_TOPICS)),
    })
    .nullable(),
  /** Null until the member is active. */
  business: business.nullable(),
});
export type Me = z.output<typeof me>;

export const accountEndpoints = {
  'GET /health': {
    summary: 'Answers once the server can serve',
    answer: z.object({ status: z.literal('ok') }),
  },
  'GET /config': {
    summary: 'What the app must know about this server',
    answer: z.object({
      publicUrl: z.string(),
      mapTileUrl: z.string().nullable(),
      assistantUsesModel: z.boolean(),
    }),
  },
  'POST /auth/register': {
    summary: 'Create an account, and ask to join a business if a code or an invite comes with it',
    body: joinWith.extend({ email, password, name, language: language.default('en') }),
    answer: tokens,
    status: 201,
  },
  'POST /auth/login': {
    summary: 'Sign in',
    body: z.object({ email, password: typedPassword }),
    answer: tokens,
  },
  'POST /auth/refresh': {
    summary: 'Trade a refresh token for new tokens',
    body: z.object({ refreshToken: text(500).min(1) }),
    answer: tokens,
  },
  'POST /auth/logout': { summary: 'End this sign-in' },
  'POST /auth/reset-password': {
    summary: 'Choose a new password with a one-time link',
    body: z.object({ token: text(200).min(1), password }),
    answer: tokens,
  },
  'GET /me': { summary: 'The account, its membership and its business', answer: me },
  'PATCH /me': {
    summary: 'Change the language or the notification switches',
    body: z
      .object({ language, mutedTopics: z.array(z.enum(NOTIFICATION_TOPICS)).max(NOTIFICATION_TOPICS.length) })
      .partial(),
  },
  'POST /me/join': {
    summary: 'Ask to join a business with an existing account',
    body: joinWith,
    answer: tokens,
  },
  'PUT /me/password': {
    summary: 'Change the password, which ends every other sign-in',
    body: z.object({ currentPassword: typedPassword, password }),
  },
  'DELETE /me': {
    summary: 'Delete the account; time entries stay under a neutral label',
    body: z.object({ password: typedPassword }),
  },
} satisfies Endpoints;
