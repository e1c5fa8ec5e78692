import { LANGUAGES } from '@shift/domain/languages';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { generatedId, instant } from '../columns';

// These tables exist before and outside any business. Only the system handle reaches them.

export const users = pgTable('users', {
  id: generatedId().primaryKey(),
  email: text().notNull().unique('users_email'),
  name: text().notNull(),
  /** Null for the accounts of a sample business, which cannot sign in. */
  passwordHash: text(),
  language: text({ enum: LANGUAGES }).notNull(),
  createdAt: instant().notNull(),
});
export type UserRow = typeof users.$inferSelect;

const ownedByUser = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const sessions = pgTable(
  'sessions',
  {
    id: generatedId().primaryKey(),
    userId: ownedByUser(),
    /** The number of the newest refresh token that has been used. Older ones are refused. */
    generation: integer().notNull().default(0),
    pushToken: text(),
    pushPlatform: text(),
    refreshedAt: instant().notNull(),
  },
  (session) => [index('sessions_user').on(session.userId)],
);

export const passwordResets = pgTable('password_resets', {
  userId: ownedByUser().primaryKey(),
  tokenHash: text().notNull().unique('password_resets_token'),
  issuedByMemberId: uuid(),
  expiresAt: instant().notNull(),
});

export const accessCodes = pgTable('access_codes', {
  code: text().primaryKey(),
  usedAt: instant(),
});

export const throttles = pgTable('throttles', {
  keyHash: text().primaryKey(),
  attempts: integer().notNull(),
  resetsAt: instant().notNull(),
});

export const jobRuns = pgTable('job_runs', {
  name: text().primaryKey(),
  ranAt: instant().notNull(),
});
