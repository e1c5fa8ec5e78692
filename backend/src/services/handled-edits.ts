import type { LiveEventType } from '@shift/domain/live-events';
import { and, eq, sql } from 'drizzle-orm';
import { prepared } from '../data/queries';
import { handledEdits } from '../data/tables/handled-edits';
import type { Edit, Server, Tenant } from './scope';
import { tenantTransaction } from './transactions';

export interface EditKey {
  businessId: string;
  id: string;
  senderId: string;
  endpoint: string;
}

export interface EditOutcome {
  /** JSON, or null where there is no answer or it has been erased. */
  answer: string | null;
  conflict: Edit['conflict'] | null;
  changed: LiveEventType[];
  madeAt: Edit['madeAt'];
}

const insertEdit = prepared((db) =>
  db
    .insert(handledEdits)
    .values({
      id: sql.placeholder('id'),
      senderId: sql.placeholder('senderId'),
      endpoint: sql.placeholder('endpoint'),
      answer: sql.placeholder('answer'),
      conflict: sql.placeholder('conflict'),
      changed: sql.placeholder('changed'),
      madeAt: sql.placeholder('madeAt'),
      handledAt: sql.placeholder('now'),
    })
    .prepare('remember_edit'),
);

/** Fails on an edit that was handled before, which rolls its second run back. */
export function rememberEdit({ db, sendAhead, now }: Tenant, key: EditKey, outcome: EditOutcome): void {
  sendAhead(insertEdit(db).execute({ ...key, ...outcome, now }));
}

export async function recallEdit(
  server: Server,
  { businessId, id, senderId, endpoint }: EditKey,
): Promise<EditOutcome | undefined> {
  const [outcome] = await tenantTransaction(server, businessId, ({ db }) =>
    db
      .select({
        answer: handledEdits.answer,
        conflict: handledEdits.conflict,
        changed: handledEdits.changed,
        madeAt: handledEdits.madeAt,
      })
      .from(handledEdits)
      .where(
        and(
          eq(handledEdits.id, id),
          eq(handledEdits.senderId, senderId),
          eq(handledEdits.endpoint, endpoint),
        ),
      ),
  );
  return outcome;
}

/** Stored answers can name people, so deleting an account erases those of its business. */
export async function eraseStoredAnswers({ db }: Tenant): Promise<void> {
  await db.update(handledEdits).set({ answer: null });
}
