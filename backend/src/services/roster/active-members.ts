import { inArray } from 'drizzle-orm';
import { members } from '../../data/tables/members';
import { notFound, Refusal } from '../refusal';
import type { Tenant } from '../scope';

/** Only those who work here now can be planned. The lock keeps an account from being deleted meanwhile. */
export async function requireActive({ db }: Tenant, memberIds: string[]): Promise<void> {
  const ids = [...new Set(memberIds)];
  const rows = await db
    .select({ status: members.status })
    .from(members)
    .where(inArray(members.id, ids))
    .for('share');
  if (rows.length < ids.length) throw notFound();
  if (rows.some(({ status }) => status !== 'active')) {
    throw new Refusal(422, 'not_on_team', 'That member is waiting or deactivated.').at('memberId');
  }
}
