import { addMs, DAY_MS } from '@shift/domain/calendar';
import { and, isNotNull, lt } from 'drizzle-orm';
import { passwordResets, sessions, throttles } from '../data/tables/accounts';
import { handledEdits } from '../data/tables/handled-edits';
import { invites } from '../data/tables/invites';
import { notifications } from '../data/tables/notifications';
import { SESSION_IDLE_MS } from '../services/accounts/sessions';
import type { Scope } from '../services/scope';
import { systemTransaction } from '../services/transactions';
import type { Job } from './job';

const KEPT_DAYS = { answers: 2, editIds: 400, notifications: 90 };

async function forgetWhatExpired({ db, now }: Scope): Promise<void> {
  const daysAgo = (days: number): string => addMs(now, -days * DAY_MS);
  await db.delete(throttles).where(lt(throttles.resetsAt, now));
  await db.delete(passwordResets).where(lt(passwordResets.expiresAt, now));
  await db.delete(invites).where(lt(invites.expiresAt, now));
  await db.delete(sessions).where(lt(sessions.refreshedAt, addMs(now, -SESSION_IDLE_MS)));
  await db.delete(notifications).where(lt(notifications.createdAt, daysAgo(KEPT_DAYS.notifications)));
  await db.delete(handledEdits).where(lt(handledEdits.handledAt, daysAgo(KEPT_DAYS.editIds)));
  await db
    .update(handledEdits)
    .set({ answer: null })
    .where(and(isNotNull(handledEdits.answer), lt(handledEdits.handledAt, daysAgo(KEPT_DAYS.answers))));
}

export const housekeepingJobs: Job[] = [
  {
    name: 'forget what expired',
    schedule: '15 3 * * *',
    run: (server) => systemTransaction(server, forgetWhatExpired),
  },
];
