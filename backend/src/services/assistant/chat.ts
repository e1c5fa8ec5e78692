import type { AssistantMessage } from '@shift/domain/api/assistant';
import { CHAT_LIMITS } from '@shift/domain/assistant/chat';
import { and, eq, lte, max } from 'drizzle-orm';
import { assistantMessages as messages } from '../../data/tables/assistant-messages';
import { members } from '../../data/tables/members';
import { found } from '../refusal';
import type { Caller, Tenant } from '../scope';

export function listMessages({ db, member }: Caller): Promise<AssistantMessage[]> {
  return db.select().from(messages).where(eq(messages.memberId, member.id)).orderBy(messages.position);
}

/** Adds a question and its answer to the caller's chat, and drops the oldest messages. */
export async function storeExchange(
  { db, member: { id: memberId }, now: createdAt }: Caller,
  question: string,
  answer: string,
): Promise<AssistantMessage> {
  // The lock puts parallel questions in order, and keeps the account from being deleted meanwhile.
  const isActiveAsker = and(eq(members.id, memberId), eq(members.status, 'active'));
  found(await db.select({ id: members.id }).from(members).where(isActiveAsker).for('no key update'));

  const isOwn = eq(messages.memberId, memberId);
  const last = found(
    await db
      .select({ position: max(messages.position) })
      .from(messages)
      .where(isOwn),
  );
  const position = (last.position ?? 0) + 2;
  await db.delete(messages).where(and(isOwn, lte(messages.position, position - CHAT_LIMITS.messagesKept)));
  const stored = await db
    .insert(messages)
    .values([
      { memberId, createdAt, position: position - 1, role: 'user', text: question },
      { memberId, createdAt, position, role: 'assistant', text: answer },
    ])
    .returning();
  return found(stored.filter(({ role }) => role === 'assistant'));
}

export async function eraseChat({ db }: Tenant, memberId: string): Promise<void> {
  await db.delete(messages).where(eq(messages.memberId, memberId));
}
